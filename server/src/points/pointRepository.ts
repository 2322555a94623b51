import { createHash } from 'node:crypto';
import type { AbnormalPoint, SourceEvent } from '../connectors/sourceEvent.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { serialiseJson } from '../lib/json.js';
import { sanitiseText } from '../lib/text.js';
import { DEFAULT_PRIORITY, type Point } from './point.js';

const MAX_KEY_LENGTH = 500;
const DEADLINE = 'least(alarm_update_due_at, transition_due_at, silence_due_at, shelved_until)';

function selectPoints(db: Queryable, clauses: string, values: unknown[]): Promise<Point[]> {
  return queryRows<Point>(
    db,
    `SELECT id, source, key, description, condition, value, value_at AS "valueAt",
       report_id AS "reportId", reference, alarm_id AS "alarmId", alarm_kind AS "alarmKind",
       alarm_updated_at AS "alarmUpdatedAt", alarm_update_due_at AS "alarmUpdateDueAt",
       transition_due_at AS "transitionDueAt", silence_due_at AS "silenceDueAt",
       shelved_until AS "shelvedUntil"
     FROM points ${clauses}`,
    values,
  );
}

/** Keeps a key within the size of an index entry, and keeps its prefix. */
function normaliseKey(pointKey: string): string {
  const key = sanitiseText(pointKey);
  if (key.length <= MAX_KEY_LENGTH) return key;
  const digest = createHash('sha256').update(key).digest('hex');
  return sanitiseText(key.slice(0, MAX_KEY_LENGTH - digest.length)) + digest;
}

/** Creates the point if the event describes it. Returns `undefined` for an unknown point. */
export async function lockEventPoint(
  transaction: Transaction,
  source: string,
  { pointKey, description }: SourceEvent,
): Promise<Point | undefined> {
  const identity = [source, normaliseKey(pointKey)];
  const lockPoint = async () =>
    (
      await selectPoints(transaction, 'WHERE source = $1 AND key = $2 FOR NO KEY UPDATE', identity)
    )[0];
  const point = await lockPoint();
  if (point || !description) return point;
  await transaction.query(
    'INSERT INTO points (source, key, description) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [...identity, serialiseJson(description)],
  );
  return lockPoint();
}

export async function lockPointById(
  transaction: Transaction,
  id: string,
): Promise<Point | undefined> {
  return (await selectPoints(transaction, 'WHERE id = $1 FOR NO KEY UPDATE', [id]))[0];
}

export async function lockDuePoint(transaction: Transaction): Promise<Point | undefined> {
  const clauses = `WHERE ${DEADLINE} <= now()
    ORDER BY coalesce((description ->> 'priority')::int, ${DEFAULT_PRIORITY}), ${DEADLINE}
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`;
  return (await selectPoints(transaction, clauses, []))[0];
}

export async function findAlarmPoint(db: Queryable, alarmId: string): Promise<Point | undefined> {
  const clauses = 'WHERE id = (SELECT point_id FROM point_alarms WHERE alarm_id = $1)';
  return (await selectPoints(db, clauses, [alarmId]))[0];
}

/** The points that have an alarm or can still raise one without a new event. */
export function findActivePoints(db: Queryable): Promise<Point[]> {
  return selectPoints(db, `WHERE condition <> 'normal' OR silence_due_at IS NOT NULL`, []);
}

export function findAbnormalPoints(db: Queryable, source: string): Promise<AbnormalPoint[]> {
  return queryRows<AbnormalPoint>(
    db,
    `SELECT key AS "pointKey", reference FROM points
     WHERE source = $1 AND condition NOT IN ('normal', 'silent')`,
    [source],
  );
}

export async function updatePoint(transaction: Transaction, point: Point): Promise<void> {
  await transaction.query(
    `UPDATE points SET description = $2, condition = $3, value = $4, value_at = $5, report_id = $6,
       reference = $7, alarm_id = $8, alarm_kind = $9, alarm_updated_at = $10,
       alarm_update_due_at = $11, transition_due_at = $12, silence_due_at = $13,
       shelved_until = $14, updated_at = now()
     WHERE id = $1`,
    [
      point.id,
      serialiseJson(point.description),
      point.condition,
      point.value,
      point.valueAt,
      point.reportId,
      point.reference && serialiseJson(point.reference),
      point.alarmId,
      point.alarmKind,
      point.alarmUpdatedAt,
      point.alarmUpdateDueAt,
      point.transitionDueAt,
      point.silenceDueAt,
      point.shelvedUntil,
    ],
  );
}

export async function linkAlarm(transaction: Transaction, point: Point): Promise<void> {
  await transaction.query('INSERT INTO point_alarms (alarm_id, point_id) VALUES ($1, $2)', [
    point.alarmId,
    point.id,
  ]);
}

/** Deletes idle points to which no alarm and no shelving refers any more. */
export async function deleteUnusedPoints(db: Queryable): Promise<void> {
  await db.query(
    `DELETE FROM points
     WHERE updated_at < now() - interval '7 days' AND silence_due_at IS NULL
       AND NOT EXISTS (SELECT FROM point_alarms WHERE point_id = points.id)
       AND NOT EXISTS (SELECT FROM shelvings WHERE point_id = points.id)`,
  );
}
