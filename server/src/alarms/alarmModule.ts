import { runTransaction } from '../db/database.js';
import { createBatcher } from '../lib/batcher.js';
import { defineFrame } from '../realtime/frameHandlers.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { createAlarmActionHandler } from './alarmActions.js';
import { startAlarmDelivery } from './alarmDelivery.js';
import { findAlarmsToSync } from './alarmRepository.js';
import { createAlarmRouter } from './alarmRoutes.js';
import { createAlarmView } from './alarmView.js';
import { createBulkAcknowledgementHandler } from './bulkAcknowledgement.js';
import { insertReceipts, type Receipt } from './receipts.js';

export function createAlarmModule(context: ServerContext): ServerModule {
  const { db } = context;
  const storeReceipts = createBatcher((receiptLists: Receipt[][]) =>
    runTransaction(db, transaction => insertReceipts(transaction, receiptLists.flat())),
  );

  return {
    router: createAlarmRouter(context),
    frameHandlers: [
      createAlarmActionHandler(context),
      createBulkAcknowledgementHandler(context),
      defineFrame('ReceiptFrame', ({ alarmIds }, { session: { userId } }) =>
        storeReceipts(alarmIds.map(alarmId => ({ alarmId, userId }))),
      ),
    ],
    async getSyncRecords({ session, alarmVersions }) {
      const { userId } = session;
      const rows = await findAlarmsToSync(db, session, alarmVersions);
      const existingIds = new Set(rows.map(row => row.id));
      return {
        alarms: rows.flatMap(({ snapshot }) => (snapshot ? createAlarmView(snapshot, userId) : [])),
        discardIds: Object.keys(alarmVersions).filter(id => !existingIds.has(id)),
      };
    },
    stop: startAlarmDelivery(context),
  };
}
