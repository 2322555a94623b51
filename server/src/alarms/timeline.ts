import type { Schemas } from '../api/types.js';
import { USER_SUMMARY_JSON } from '../auth/users.js';
import { queryRows, type Queryable } from '../db/database.js';
import { serialiseJson } from '../lib/json.js';
import type { AlarmChange, NewTimelineEntry } from './alarmRecord.js';
import { formatSqlTimestamp } from './alarmRepository.js';

/** SQL for the API's TimelineEntry, from a row aliased `timeline` and its row of `users`. */
export const TIMELINE_ENTRY_JSON = `data || jsonb_build_object(
  'id', timeline.id::text,
  'type', type,
  'occurredAt', ${formatSqlTimestamp('occurred_at')},
  'recordedAt', CASE WHEN recorded_at > occurred_at + interval '2 seconds'
                     THEN ${formatSqlTimestamp('recorded_at')} END,
  'user', CASE WHEN users.id IS NOT NULL THEN ${USER_SUMMARY_JSON} END)`;

/** A phone's clock can be wrong, so its time is limited to the alarm's lifetime so far. */
export function getEntryTime(change: AlarmChange, occurredAt: string | undefined): string {
  const reportedMs = Date.parse(occurredAt ?? '');
  const nowMs = change.now.getTime();
  const timeMs = Number.isNaN(reportedMs) ? nowMs : Math.min(reportedMs, nowMs);
  return new Date(Math.max(timeMs, Date.parse(change.alarm.createdAt))).toISOString();
}

function createRow(change: AlarmChange, { type, userId, occurredAt, ...data }: NewTimelineEntry) {
  return {
    alarm_id: change.alarm.id,
    type,
    user_id: userId,
    occurred_at: getEntryTime(change, occurredAt),
    data,
  };
}

export async function insertTimelineEntries(db: Queryable, changes: AlarmChange[]): Promise<void> {
  const rows = changes.flatMap(change => change.entries.map(entry => createRow(change, entry)));
  if (rows.length === 0) return;
  await db.query({
    name: 'insert_timeline_entries',
    text: `INSERT INTO alarm_timeline (alarm_id, type, user_id, occurred_at, data)
           SELECT alarm_id, type, user_id, occurred_at, data
           FROM json_populate_recordset(NULL::alarm_timeline, $1)`,
    values: [serialiseJson(rows)],
  });
}

/**
 * Returns the entries in the order in which the server learned of them. Receipts are aggregated
 * into one `delivered` entry per 10 s. `recordedAt` is set if an action arrived over 2 s late.
 */
export async function readTimeline(
  db: Queryable,
  alarmId: string,
): Promise<Schemas['TimelineEntry'][]> {
  const rows = await queryRows<{ entry: Schemas['TimelineEntry'] }>(
    db,
    `SELECT jsonb_strip_nulls(entry) AS entry FROM (
       SELECT recorded_at, timeline.id AS position, ${TIMELINE_ENTRY_JSON} AS entry
       FROM alarm_timeline AS timeline LEFT JOIN users ON users.id = user_id WHERE alarm_id = $1
       UNION ALL
       SELECT min(delivered_at), NULL, jsonb_build_object(
         'id', 'delivered-' || bucket,
         'type', 'delivered',
         'occurredAt', ${formatSqlTimestamp('min(delivered_at)')},
         'userCount', count(*))
       FROM alarm_receipts JOIN alarms ON alarms.id = alarm_id,
         floor(extract(epoch FROM delivered_at - created_at) / 10) AS bucket
       WHERE alarm_id = $1 GROUP BY bucket
     ) AS entries ORDER BY recorded_at, position`,
    [alarmId],
  );
  return rows.map(row => row.entry);
}
