import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import { getUserProfile } from '../auth/users.js';
import type { Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { defineAction } from '../realtime/actions.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import type { Site } from '../site/siteSchema.js';

function listPermittedAlarmTemplates(site: Site, user: Schemas['UserProfile']) {
  return site.alarmTemplates.filter(({ raisedBy }) =>
    raisedBy.groupNames.some(name => user.groupNames.includes(name)),
  );
}

export function createTemplateModule({ db, alarms, site }: ServerContext): ServerModule {
  const router = Router();
  router.get('/templates', async (request, response) => {
    const user = await getUserProfile(db, getSession(request).userId);
    response.json({
      taskTemplates: site.current.taskTemplates,
      alarmTemplates: listPermittedAlarmTemplates(site.current, user).map(
        ({ id, message, type, priority }) => ({ id, message, type, priority }),
      ),
    } satisfies Schemas['Templates']);
  });

  async function raiseAlarm(
    transaction: Transaction,
    { templateId, location }: Schemas['AlarmRaiseFrame'],
    { userId }: Session,
  ): Promise<void> {
    const user = await getUserProfile(transaction, userId);
    const template = listPermittedAlarmTemplates(site.current, user).find(
      ({ id }) => id === templateId,
    );
    if (!template) {
      throw new Problem(403, 'raiseNotAllowed', `This user cannot raise templateId ${templateId}`);
    }
    if (location.trim() === '') {
      throw new Problem(400, 'locationRequired', 'location must not be blank');
    }
    const { id, raisedBy, ...content } = template;
    await alarms.raise(transaction, {
      ...content,
      location: location.trim(),
      source: user.name,
      policy: { canResolve: true },
    });
  }

  return { router, frameHandlers: [defineAction(db, 'AlarmRaiseFrame', { apply: raiseAlarm })] };
}
