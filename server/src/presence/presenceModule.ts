import { lockActiveAlarmsOfUsers } from '../alarms/alarmRepository.js';
import { findReceiptKeys } from '../alarms/receipts.js';
import { renewSessions, type Session } from '../auth/sessions.js';
import { runTransaction, type Transaction } from '../db/database.js';
import { skipUnattendedSteps } from '../escalation/escalation.js';
import { createBatcher } from '../lib/batcher.js';
import { defineAction } from '../realtime/actions.js';
import { defineFrame } from '../realtime/frameHandlers.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { setDuty } from './duty.js';
import { markSilentUsersUnreachable, markUsersReachable, recordUptime } from './presence.js';

const HEARTBEAT_PAUSE_MS = 50;

export function createPresenceModule({ db, alarms }: ServerContext): ServerModule {
  const storePresence = (sessions: Session[]) =>
    runTransaction(db, async transaction => {
      await markUsersReachable(
        transaction,
        sessions.map(session => session.userId),
      );
      await renewSessions(
        transaction,
        sessions.map(session => session.id),
      );
    });
  const recordHandshake = createBatcher(storePresence);
  const recordHeartbeat = createBatcher(storePresence, { pauseMs: HEARTBEAT_PAUSE_MS });

  async function handleSilentUsers(transaction: Transaction): Promise<void> {
    const silentIds = await markSilentUsersUnreachable(transaction);
    if (silentIds.length === 0) return;
    const records = await lockActiveAlarmsOfUsers(transaction, silentIds);
    const alarmIds = records.map(record => record.id);
    const receiptKeys = await findReceiptKeys(transaction, alarmIds, silentIds);
    const silentIdSet = new Set(silentIds);
    await alarms.changeLocked(transaction, records, change => {
      const { id, recipientIds, acknowledgedIds, rejectedIds } = change.alarm;
      const respondedIds = new Set([...acknowledgedIds, ...rejectedIds]);
      const userCount = recipientIds
        .filter(userId => silentIdSet.has(userId) && !respondedIds.has(userId))
        .filter(userId => !receiptKeys.has(`${id}:${userId}`)).length;
      if (userCount > 0) change.entries.push({ type: 'undelivered', userCount });
      skipUnattendedSteps(change);
    });
  }

  return {
    frameHandlers: [
      defineFrame('AppHeartbeatFrame', (_frame, { session }) => recordHeartbeat(session)),
      defineAction(db, 'DutyFrame', {
        apply: (transaction, frame, { userId }) =>
          setDuty(transaction, alarms, userId, frame.isOnDuty),
      }),
    ],
    deadlineJobs: [
      { name: 'reachability', intervalMs: 500, run: () => runTransaction(db, handleSilentUsers) },
    ],
    // Part of the synchronisation, so that a user whose app shows "online" is already reachable.
    async getSyncRecords({ session }) {
      await recordHandshake(session);
      return {};
    },
    start: () => runTransaction(db, recordUptime),
  };
}
