import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { getApiKey } from '../auth/authentication.js';
import { runTransaction, type Queryable } from '../db/database.js';
import { claimIdempotencyKey, completeIdempotencyKey } from '../db/idempotencyKeys.js';
import { Problem } from '../http/problem.js';
import type { ValidatedRequest } from '../http/route.js';
import type { ServerContext } from '../serverModule.js';
import { resolveGroupNames } from '../site/siteStore.js';
import { createTask, findTaskView, getTaskView } from './taskService.js';
import { readTaskTimeline } from './taskTimeline.js';

async function assertAssigneeExists(db: Queryable, assigneeId: string): Promise<void> {
  const statement = 'SELECT FROM users WHERE id = $1 AND disabled_at IS NULL';
  if ((await db.query(statement, [assigneeId])).rowCount === 0) {
    throw new Problem(400, 'invalidRequest', `No active user has the assigneeId ${assigneeId}`);
  }
}

export function createTaskRouter({ db, alarms, licence, site }: ServerContext): Router {
  const router = Router();

  router.post('/tasks', async (request: ValidatedRequest<Schemas['TaskInput']>, response) => {
    licence.assertValid();
    const { body } = request;
    const title = body.title.trim();
    if (title === '') throw new Problem(400, 'invalidRequest', 'title must not be blank');
    const groupNames = resolveGroupNames(site.current, body.groupNames);
    const apiKey = getApiKey(request);
    const key = request.get('Idempotency-Key');
    const idempotencyKey = key ? { scope: `tasks:${apiKey.id}`, key } : undefined;

    const { task, isNew } = await runTransaction(db, async transaction => {
      const existingId = idempotencyKey && (await claimIdempotencyKey(transaction, idempotencyKey));
      const existingTask = existingId && (await findTaskView(transaction, existingId));
      if (existingTask) return { task: existingTask, isNew: false };

      const id = randomUUID();
      if (body.assigneeId) await assertAssigneeExists(transaction, body.assigneeId);
      await createTask(transaction, alarms, {
        ...body,
        id,
        title,
        groupNames,
        source: body.source ?? apiKey.name,
      });
      if (idempotencyKey) await completeIdempotencyKey(transaction, idempotencyKey, id);
      return { task: await getTaskView(transaction, id), isNew: true };
    });
    response.status(isNew ? 201 : 200).json(task);
  });

  router.get('/tasks/:id', async (request, response) => {
    const task = await getTaskView(db, request.params.id, request.session?.userId);
    const timeline = await readTaskTimeline(db, task.id);
    response.json({ ...task, timeline } satisfies Schemas['TaskWithTimeline']);
  });

  return router;
}
