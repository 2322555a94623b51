import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { getApiKey, getSession } from '../auth/authentication.js';
import { runTransaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import type { ValidatedRequest } from '../http/route.js';
import type { ServerContext } from '../serverModule.js';
import { resolveGroupNames } from '../site/siteStore.js';
import { createAlarmIntake } from './alarmIntake.js';
import type { NewAlarm } from './alarmRecord.js';
import { getAlarmView } from './alarmView.js';
import { readTimeline } from './timeline.js';

const TEST_ALARM_EXPIRY_SEC = 120;

function createTestAlarm(userId: string): NewAlarm & { dedupeKey: string } {
  return {
    type: 'other',
    level: 1,
    priority: 3,
    source: 'Klaxa',
    location: '',
    message: 'Test alarm. This phone receives alarms.',
    messageText: { key: 'testAlarm' },
    details: { isTest: true },
    dedupeKey: `klaxa:test:${userId}`,
    policy: {
      steps: [{ groupNames: [], userIds: [userId], timeoutSec: TEST_ALARM_EXPIRY_SEC }],
      clearsOnAcknowledgement: true,
      clearsOnTimeout: true,
    },
  };
}

export function createAlarmRouter(context: ServerContext): Router {
  const { db, alarms, licence, site } = context;
  const acceptAlarm = createAlarmIntake(context);
  const router = Router();

  router.post('/alarms', async (request: ValidatedRequest<Schemas['AlarmInput']>, response) => {
    licence.assertValid();
    const { plant, ...body } = request.body;
    if ((body.lat === undefined) !== (body.lng === undefined)) {
      throw new Problem(400, 'invalidRequest', 'lat and lng must be given together');
    }
    if (body.message.trim() === '') {
      throw new Problem(400, 'invalidRequest', 'message must not be blank');
    }
    if (body.dedupeKey?.startsWith('klaxa:')) {
      throw new Problem(
        400,
        'invalidRequest',
        'dedupeKey must not start with the reserved "klaxa:"',
      );
    }
    const apiKey = getApiKey(request);
    const key = request.get('Idempotency-Key');
    const { alarm, isNew } = await acceptAlarm({
      input: {
        ...body,
        details: plant && { plant },
        source: body.source ?? apiKey.name,
        groupNames: body.groupNames && resolveGroupNames(site.current, body.groupNames),
      },
      idempotencyKey: key ? { scope: `alarms:${apiKey.id}`, key } : undefined,
    });
    response.status(isNew ? 201 : 200).json(alarm);
  });

  router.get('/alarms/:id', async (request, response) => {
    const alarm = await getAlarmView(db, request.params.id, request.session?.userId);
    const timeline = await readTimeline(db, alarm.id);
    response.json({ ...alarm, timeline } satisfies Schemas['AlarmWithTimeline']);
  });

  router.post('/alarms/:id/clear', async (request, response) => {
    const { id } = request.params;
    // The row lock is a write, so a repeated request also waits for a synchronous replica.
    await runTransaction(db, transaction => alarms.clear(transaction, id));
    response.json(await getAlarmView(db, id));
  });

  router.post('/test-alarms', async (request, response) => {
    licence.assertValid();
    const { userId } = getSession(request);
    const input = createTestAlarm(userId);
    const { alarm } = await runTransaction(db, async transaction => {
      await alarms.clear(transaction, { dedupeKey: input.dedupeKey }, { cause: 'expired' });
      return alarms.raise(transaction, input);
    });
    response.status(201).json(await getAlarmView(db, alarm.id, userId));
  });

  return router;
}
