import { queryOne, type Queryable } from '../db/database.js';
import type { Site } from '../site/siteSchema.js';

const BATCH_SIZE = 200;
/** SQL for the end of the retention period. It is NULL, and matches no row, if `days` is null. */
const CUTOFF = 'now() - make_interval(days => $1)';

interface RetentionRule {
  table: string;
  days: number | null;
  /** SQL that selects the expired rows. It must exclude everything that is still active. */
  condition: string;
}

function listRules({ alarmDays, taskDays }: Site['retention']): RetentionRule[] {
  return [
    { table: 'tasks', days: taskDays, condition: `closed_at < ${CUTOFF}` },
    {
      table: 'alarms',
      days: alarmDays,
      condition: `cleared_at < ${CUTOFF}
        AND NOT EXISTS (SELECT FROM tasks WHERE alarm_id = alarms.id AND closed_at IS NULL)
        AND NOT EXISTS (SELECT FROM points WHERE alarm_id = alarms.id)`,
    },
    { table: 'shelvings', days: alarmDays, condition: `ended_at < ${CUTOFF}` },
    { table: 'mail_outbox', days: 7, condition: `sent_at < ${CUTOFF}` },
    // Without SMTP_URL, unsent mail would keep the text of deleted alarms.
    { table: 'mail_outbox', days: alarmDays, condition: `created_at < ${CUTOFF}` },
    // Longer than a session can stay unused, so that a queued action is still recognised.
    { table: 'action_results', days: 90, condition: `received_at < ${CUTOFF}` },
    {
      table: 'idempotency_keys',
      days: 30,
      condition: `used_at < ${CUTOFF}
        AND NOT EXISTS (SELECT FROM alarms WHERE id = record_id AND cleared_at IS NULL)
        AND NOT EXISTS (SELECT FROM tasks WHERE id = record_id AND closed_at IS NULL)`,
    },
    { table: 'sessions', days: 30, condition: `expires_at < ${CUTOFF}` },
    { table: 'enrolment_codes', days: 0, condition: `expires_at < ${CUTOFF}` },
    { table: 'server_instances', days: 7, condition: `last_seen_at < ${CUTOFF}` },
  ];
}

async function deleteRows(db: Queryable, { table, days, condition }: RetentionRule) {
  const { rowCount } = await db.query(
    `DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
       SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))`,
    [days],
  );
  return rowCount ?? 0;
}

/** The timeline keeps each `photoAdded` entry, without its image. */
async function deletePhotos(db: Queryable, photoDays: number | null): Promise<number> {
  const removeImageKeys = (parent: 'alarm' | 'task') =>
    `UPDATE ${parent}_timeline AS entry SET data = data - 'remoteKey' FROM deleted
     WHERE entry.${parent}_id = deleted.${parent}_id AND data ->> 'remoteKey' = deleted.id::text`;
  const { rowCount } = await queryOne<{ rowCount: number }>(
    db,
    `WITH deleted AS (
       DELETE FROM attachments WHERE id IN (
         SELECT attachments.id FROM attachments
         LEFT JOIN alarms ON alarms.id = attachments.alarm_id LEFT JOIN tasks ON tasks.id = task_id
         WHERE attachments.created_at < ${CUTOFF} AND coalesce(cleared_at, closed_at) < ${CUTOFF}
         LIMIT ${BATCH_SIZE} FOR UPDATE OF attachments SKIP LOCKED)
       RETURNING id, alarm_id, task_id
     ), alarm_entries AS (${removeImageKeys('alarm')}
     ), task_entries AS (${removeImageKeys('task')}
     ), photo_counts AS (
       UPDATE tasks SET version = version + 1,
         photo_count = photo_count - (SELECT count(*) FROM deleted WHERE task_id = tasks.id)
       WHERE id IN (SELECT task_id FROM deleted))
     SELECT count(*)::int AS "rowCount" FROM deleted`,
    [photoDays],
  );
  return rowCount;
}

/** Deletes in batches, so that no lock is held for long. Stops between batches on `signal`. */
export async function deleteExpiredRecords(
  db: Queryable,
  retention: Site['retention'],
  signal?: AbortSignal,
): Promise<void> {
  const batchDeleters = [
    () => deletePhotos(db, retention.photoDays),
    ...listRules(retention).map(rule => () => deleteRows(db, rule)),
  ];
  for (const deleteBatch of batchDeleters) {
    let rowCount = BATCH_SIZE;
    while (rowCount === BATCH_SIZE && !signal?.aborted) rowCount = await deleteBatch();
  }
}
