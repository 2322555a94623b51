import { Router } from 'express';
import { getAlarmView } from '../alarms/alarmView.js';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import { defineAction } from '../realtime/actions.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { getDialPlan } from './dialPlan.js';
import { findEntryName, listEntries, readDirectoryStatus } from './directory.js';
import { findSipAccount } from './sipAccounts.js';

export function createTelephonyModule({ db, site, alarms }: ServerContext): ServerModule {
  const router = Router();

  router.get('/telephony/settings', async (request, response) => {
    response.set('Cache-Control', 'no-store').json({
      dialPlan: getDialPlan(site.current),
      sipAccount: await findSipAccount(db, site.current, getSession(request).userId),
    } satisfies Schemas['TelephonySettings']);
  });

  router.get('/directory', async (request, response) => {
    // The revision is read first: after a concurrent change it is stale, and the app asks again.
    const status = await readDirectoryStatus(db, site.version);
    const isCurrent = request.query.revision === status.revision;
    const entries = isCurrent ? undefined : await listEntries(db, site.current);
    response.json({ ...status, entries } satisfies Schemas['Directory']);
  });

  const callReportHandler = defineAction(db, 'CallReportFrame', {
    async apply(transaction, frame, { userId }) {
      const { alarmId, actionId, occurredAt, number, outcome, durationSec } = frame;
      // Refuses a user who is not a recipient.
      await getAlarmView(transaction, alarmId, userId);
      const name = await findEntryName(transaction, site.current, number);
      await alarms.appendEntry(transaction, alarmId, {
        type: outcome ? 'callEnded' : 'callStarted',
        userId,
        actionId,
        occurredAt,
        call: { number, name, outcome, durationSec },
      });
    },
  });

  return { router, frameHandlers: [callReportHandler] };
}
