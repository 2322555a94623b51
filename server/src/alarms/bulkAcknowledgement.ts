import { defineAction } from '../realtime/actions.js';
import type { FrameHandler } from '../realtime/frameHandlers.js';
import type { ServerContext } from '../serverModule.js';
import { findAlarmDeliveries, lockAlarmsById } from './alarmRepository.js';
import { createAlarmView } from './alarmView.js';
import { applyAlarmAction } from './responses.js';

/**
 * Acknowledges a flood with few actions, so that it does not delay the user's next response in the
 * app's queue. An alarm that a single `ack` would be refused for is left unchanged.
 */
export function createBulkAcknowledgementHandler({ db, alarms }: ServerContext): FrameHandler {
  return defineAction(db, 'AcknowledgeAllFrame', {
    async apply(transaction, { actionId, occurredAt, targets }, { userId }) {
      const rounds = new Map(
        targets.map(target => [target.alarmId.toLowerCase(), target.signalRound]),
      );
      const records = await lockAlarmsById(transaction, [...rounds.keys()]);
      await alarms.changeLocked(transaction, records, change => {
        const alarmId = change.alarm.id;
        const signalRound = rounds.get(alarmId) ?? 0;
        applyAlarmAction(
          change,
          { type: 'ack', actionId, occurredAt, alarmId, signalRound },
          userId,
        );
      });
    },
    async getRecords(queryable, { targets }, { userId }) {
      const alarmIds = targets.map(target => target.alarmId);
      const deliveries = await findAlarmDeliveries(queryable, alarmIds);
      return {
        alarms: deliveries
          .filter(({ recipientIds }) => recipientIds.includes(userId))
          .map(({ snapshot }) => createAlarmView(snapshot, userId)),
      };
    },
  });
}
