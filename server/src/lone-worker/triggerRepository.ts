import { queryOne, queryRows, type Queryable, type Transaction } from '../db/database.js';
import type { Worker } from './timerRepository.js';

/** An SOS, or a missed check-in if it has `missedCheckInId`. */
export interface Trigger extends Worker {
  id: string;
  missedCheckInId?: string | null;
  occurredAt: Date;
}

export interface StoredTrigger extends Trigger {
  alarmId: string;
}

async function selectTrigger(db: Queryable, clauses: string, values: unknown[]) {
  const statement = `
    SELECT user_id AS "userId", device_id AS "deviceId", emergency_triggers.id,
           missed_check_in_id AS "missedCheckInId", occurred_at AS "occurredAt",
           alarm_id AS "alarmId"
    FROM emergency_triggers ${clauses} LIMIT 1`;
  return (await queryRows<StoredTrigger>(db, statement, values))[0];
}

export function findTrigger(db: Queryable, userId: string, id: string) {
  return selectTrigger(db, 'WHERE user_id = $1 AND id = $2', [userId, id]);
}

export function findMissedCheckInTrigger(db: Queryable, userId: string, checkInId: string) {
  return selectTrigger(db, 'WHERE user_id = $1 AND missed_check_in_id = $2', [userId, checkInId]);
}

/** The trigger that represents the device's active emergency: its last SOS, if it has one. */
export function findActiveTrigger(db: Queryable, { userId, deviceId }: Worker) {
  return selectTrigger(
    db,
    `JOIN alarms ON alarms.id = alarm_id AND alarms.cleared_at IS NULL
     WHERE user_id = $1 AND device_id = $2
     ORDER BY missed_check_in_id IS NULL DESC, sequence DESC`,
    [userId, deviceId],
  );
}

/** Whether an SOS followed `trigger`, or another check-in was missed after `cancelledAt`. */
export async function hasLaterTrigger(
  db: Queryable,
  trigger: StoredTrigger,
  cancelledAt: Date,
): Promise<boolean> {
  const laterTrigger = await selectTrigger(
    db,
    `WHERE alarm_id = $3
       AND sequence > (SELECT sequence FROM emergency_triggers WHERE user_id = $1 AND id = $2)
       AND (missed_check_in_id IS NULL
            OR missed_check_in_id IS DISTINCT FROM $4 AND occurred_at > $5)`,
    [trigger.userId, trigger.id, trigger.alarmId, trigger.missedCheckInId, cancelledAt],
  );
  return laterTrigger !== undefined;
}

export async function insertTrigger(db: Queryable, trigger: StoredTrigger): Promise<void> {
  const { userId, id, deviceId, missedCheckInId, occurredAt, alarmId } = trigger;
  await db.query(
    `INSERT INTO emergency_triggers
       (user_id, id, device_id, missed_check_in_id, occurred_at, alarm_id)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [userId, id, deviceId, missedCheckInId, occurredAt, alarmId],
  );
}

/** Marks one alarm that was cleared more than `retentionHours` ago, and returns its id. */
export async function claimAlarmToErase(
  transaction: Transaction,
  retentionHours: number,
): Promise<string | undefined> {
  const [row] = await queryRows<{ alarmId: string }>(
    transaction,
    `UPDATE emergency_triggers SET is_position_erased = true
     WHERE alarm_id = (
       SELECT alarms.id FROM emergency_triggers JOIN alarms ON alarms.id = alarm_id
       WHERE NOT is_position_erased AND cleared_at <= now() - make_interval(hours => $1)
       LIMIT 1 FOR NO KEY UPDATE OF alarms SKIP LOCKED)
     RETURNING alarm_id AS "alarmId"`,
    [retentionHours],
  );
  return row?.alarmId;
}

/** Counts the recipients whose phone has received the alarm. */
export async function countReceipts(db: Queryable, alarmId: string): Promise<number> {
  const statement = 'SELECT count(*)::integer AS count FROM alarm_receipts WHERE alarm_id = $1';
  return (await queryOne<{ count: number }>(db, statement, [alarmId])).count;
}
