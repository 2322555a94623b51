import { Router } from 'express';
import { getAlarmView } from '../alarms/alarmView.js';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import { runTransaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import type { ValidatedRequest } from '../http/route.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { deleteExpiredSamples, readPointHistory } from './pointHistory.js';
import { deleteUnusedPoints, findAlarmPoint } from './pointRepository.js';
import { PointService } from './pointService.js';
import { shelvePoint, unshelvePoint } from './shelving.js';
import { findShelving, listShelvings } from './shelvingRepository.js';

const CLEANUP_INTERVAL_MS = 3_600_000;

type ShelveRequest = ValidatedRequest<Schemas['ShelvingInput'], { id: string }>;

export function createPointModule({ db, alarms }: ServerContext): ServerModule {
  const points = new PointService(alarms);
  const router = Router();

  router.get('/alarms/:id/point', async (request, response) => {
    const history = await runTransaction(db, async transaction => {
      const alarm = await getAlarmView(transaction, request.params.id, getSession(request).userId);
      const point = await findAlarmPoint(transaction, alarm.id);
      if (!point) throw new Problem(404, 'notFound', `Alarm ${alarm.id} has no connector point`);
      return readPointHistory(transaction, point, { alarm, now: transaction.now });
    });
    response.json(history);
  });

  router.get('/shelvings', async (_request, response) => {
    response.json(await listShelvings(db));
  });

  router.put('/shelvings/:id', async (request: ShelveRequest, response) => {
    const shelving = { ...request.body, id: request.params.id, userId: getSession(request).userId };
    await runTransaction(db, transaction => shelvePoint(transaction, points, shelving));
    response.json(await findShelving(db, shelving.id));
  });

  router.delete('/shelvings/:id', async (request, response) => {
    const shelving = { id: request.params.id, userId: getSession(request).userId };
    await runTransaction(db, transaction => unshelvePoint(transaction, points, shelving));
    response.status(204).end();
  });

  return {
    router,
    deadlineJobs: [
      {
        name: 'sample cleanup',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteExpiredSamples(db),
      },
      { name: 'point cleanup', intervalMs: CLEANUP_INTERVAL_MS, run: () => deleteUnusedPoints(db) },
    ],
  };
}
