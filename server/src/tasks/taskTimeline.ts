import type { NewTimelineEntry } from '../alarms/alarmRecord.js';
import { TIMELINE_ENTRY_JSON } from '../alarms/timeline.js';
import type { Schemas } from '../api/types.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { serialiseJson } from '../lib/json.js';

/** A phone's clock can be wrong, so no entry is later than the server's time. */
export async function insertTaskEntries(
  transaction: Transaction,
  taskId: string,
  entries: NewTimelineEntry[],
): Promise<void> {
  for (const { type, userId, occurredAt, ...data } of entries) {
    await transaction.query(
      `INSERT INTO task_timeline (task_id, type, user_id, occurred_at, data)
       VALUES ($1, $2, $3, least($4, now()), $5)`,
      [taskId, type, userId, occurredAt, serialiseJson(data)],
    );
  }
}

/** Returns the entries in the order in which the server learned of them. */
export async function readTaskTimeline(
  db: Queryable,
  taskId: string,
): Promise<Schemas['TimelineEntry'][]> {
  const rows = await queryRows<{ entry: Schemas['TimelineEntry'] }>(
    db,
    `SELECT jsonb_strip_nulls(${TIMELINE_ENTRY_JSON}) AS entry
     FROM task_timeline AS timeline LEFT JOIN users ON users.id = user_id
     WHERE task_id = $1 ORDER BY timeline.id`,
    [taskId],
  );
  return rows.map(row => row.entry);
}
