import { runTransaction } from '../db/database.js';
import { createBatcher } from '../lib/batcher.js';
import { defineFrame } from '../realtime/frameHandlers.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { createAlarmActionHandler } from './alarmActions.js';
import { startAlarmDelivery } from './alarmDelivery.js';
import { createAlarmRouter } from './alarmRoutes.js';
import { createAlarmSync } from './alarmSync.js';
import { createBulkAcknowledgementHandler } from './bulkAcknowledgement.js';
import { insertReceipts, type Receipt } from './receipts.js';

const RECEIPT_PAUSE_MS = 50;

export function createAlarmModule(context: ServerContext): ServerModule {
  const { db } = context;
  const storeReceipts = createBatcher(
    (receiptLists: Receipt[][]) =>
      runTransaction(db, transaction => insertReceipts(transaction, receiptLists.flat())),
    { pauseMs: RECEIPT_PAUSE_MS },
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
    getSyncRecords: createAlarmSync(db),
    stop: startAlarmDelivery(context),
  };
}
