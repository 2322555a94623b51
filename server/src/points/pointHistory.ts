import { formatSqlTimestamp } from '../alarms/alarmRepository.js';
import type { Schemas } from '../api/types.js';
import { queryRows, type Queryable } from '../db/database.js';
import { addSeconds, type Point } from './point.js';

const TREND_MARGIN_SEC = 3600;
const MAX_SAMPLE_COUNT = 120;
const MAX_EARLIER_ALARM_COUNT = 5;
const DELETE_BATCH_SIZE = 5000;

export async function storeSample(db: Queryable, point: Point): Promise<void> {
  await db.query(
    `INSERT INTO point_samples (point_id, sampled_at, value)
     VALUES ($1, date_bin('10 seconds', now(), 'epoch'), $2)
     ON CONFLICT (point_id, sampled_at) DO UPDATE SET value = excluded.value`,
    [point.id, point.value],
  );
}

/** Returns whether more samples may have expired. */
export async function deleteExpiredSamples(db: Queryable): Promise<boolean> {
  const { rowCount } = await db.query(
    `DELETE FROM point_samples WHERE (point_id, sampled_at) IN (
       SELECT point_id, sampled_at FROM point_samples WHERE sampled_at < now() - interval '7 days'
       LIMIT $1 FOR UPDATE SKIP LOCKED)`,
    [DELETE_BATCH_SIZE],
  );
  return rowCount === DELETE_BATCH_SIZE;
}

/** Of each interval it keeps the sample farthest from the mean, so that a short peak stays visible. */
function readSamples(db: Queryable, pointId: string, from: Date, to: Date) {
  return queryRows<Schemas['PointSample']>(
    db,
    `WITH samples AS (
       SELECT sampled_at, value, abs(value - avg(value) OVER ()) AS deviation,
         date_bin(($3::timestamptz - $2::timestamptz) / $4, sampled_at, $2) AS bucket
       FROM point_samples WHERE point_id = $1 AND sampled_at >= $2 AND sampled_at < $3)
     SELECT DISTINCT ON (bucket) ${formatSqlTimestamp('sampled_at')} AS "sampledAt", value
     FROM samples ORDER BY bucket, deviation DESC`,
    [pointId, from, to, MAX_SAMPLE_COUNT],
  );
}

/** Includes alarms that went to other shifts, but none of what their responders wrote. */
async function readEarlierAlarms(db: Queryable, pointId: string, createdAt: string) {
  const rows = await queryRows<{ alarm: Schemas['EarlierAlarm']; totalCount: number }>(
    db,
    `SELECT count(*) OVER ()::int AS "totalCount", json_strip_nulls(json_build_object(
       'id', id,
       'createdAt', ${formatSqlTimestamp('created_at')},
       'clearedAt', ${formatSqlTimestamp('cleared_at')},
       'isAcknowledged', ack_at IS NOT NULL)) AS alarm
     FROM point_alarms JOIN alarms ON id = alarm_id
     WHERE point_id = $1 AND created_at < $2 ORDER BY created_at DESC LIMIT $3`,
    [pointId, createdAt, MAX_EARLIER_ALARM_COUNT],
  );
  return { earlierAlarms: rows.map(row => row.alarm), earlierAlarmCount: rows[0]?.totalCount ?? 0 };
}

/** The trend runs from an hour before the alarm until now, or until an hour after its clearing. */
export async function readPointHistory(
  db: Queryable,
  point: Point,
  { alarm, now }: { alarm: Schemas['Alarm']; now: Date },
): Promise<Schemas['PointHistory']> {
  const from = addSeconds(new Date(alarm.createdAt), -TREND_MARGIN_SEC);
  const trendEnd = alarm.clearedAt ? addSeconds(new Date(alarm.clearedAt), TREND_MARGIN_SEC) : now;
  const to = trendEnd < now ? trendEnd : now;
  const { value, valueAt } = point;
  return {
    trendEndAt: to.toISOString(),
    latestSample:
      value !== null && valueAt ? { value, sampledAt: valueAt.toISOString() } : undefined,
    samples: await readSamples(db, point.id, from, to),
    ...(await readEarlierAlarms(db, point.id, alarm.createdAt)),
  };
}
