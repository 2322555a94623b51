import { queryRows, type Queryable } from '../db/database.js';
import { groupBy } from '../lib/collections.js';

export interface Receipt {
  alarmId: string;
  userId: string;
}

/** Stores the first receipt per alarm and user. Receipts from non-recipients are ignored. */
export async function insertReceipts(db: Queryable, receipts: Receipt[]): Promise<void> {
  const receiptsByAlarm = groupBy(receipts, receipt => receipt.alarmId);
  const rows = [...receiptsByAlarm].map(([id, group]) => ({
    id,
    user_ids: group.map(receipt => receipt.userId),
  }));
  await db.query(
    `INSERT INTO alarm_receipt_batches (alarm_id, user_ids)
     SELECT alarms.id, new_ids
     FROM json_to_recordset($1) AS receipt (id uuid, user_ids uuid[])
     JOIN alarms ON alarms.id = receipt.id AND alarms.id = ANY ($2),
     LATERAL (
       SELECT array_agg(user_id) AS new_ids FROM (
         SELECT unnest(receipt.user_ids) INTERSECT SELECT unnest(recipient_ids)
         EXCEPT SELECT unnest(user_ids) FROM alarm_receipt_batches WHERE alarm_id = alarms.id
       ) AS recipient (user_id)
     ) AS recipients
     WHERE new_ids IS NOT NULL`,
    [JSON.stringify(rows), [...receiptsByAlarm.keys()]],
  );
}

/** Returns `<alarm id>:<user id>` for each stored receipt. */
export async function findReceiptKeys(
  db: Queryable,
  alarmIds: string[],
  userIds: string[],
): Promise<Set<string>> {
  const rows = await queryRows<{ key: string }>(
    db,
    `SELECT alarm_id || ':' || user_id AS key FROM alarm_receipts
     WHERE alarm_id = ANY ($1) AND user_id = ANY ($2)`,
    [alarmIds, userIds],
  );
  return new Set(rows.map(row => row.key));
}
