import type { Schemas } from '../api/types.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { serialiseJson } from '../lib/json.js';

/** A user on one phone. */
export interface Worker {
  userId: string;
  deviceId: string;
}

export interface Timer extends Worker {
  checkInId: string;
  intervalMin: number;
  graceSec: number;
  deadlineAt: Date;
  report: Schemas['WorkerReport'];
}

const SELECT_TIMERS = `
  SELECT user_id AS "userId", device_id AS "deviceId", check_in_id AS "checkInId",
         interval_min AS "intervalMin", grace_sec AS "graceSec", deadline_at AS "deadlineAt", report
  FROM lone_worker_timers`;

const WORKER_CONDITION = 'WHERE user_id = $1 AND device_id = $2';

async function selectTimer(db: Queryable, worker: Worker, lockClause: string) {
  const statement = `${SELECT_TIMERS} ${WORKER_CONDITION} ${lockClause}`;
  return (await queryRows<Timer>(db, statement, [worker.userId, worker.deviceId]))[0];
}

export function findTimer(db: Queryable, worker: Worker): Promise<Timer | undefined> {
  return selectTimer(db, worker, '');
}

export function lockTimer(transaction: Transaction, worker: Worker): Promise<Timer | undefined> {
  return selectTimer(transaction, worker, 'FOR NO KEY UPDATE');
}

export async function lockNextDueTimer(transaction: Transaction): Promise<Timer | undefined> {
  const statement = `${SELECT_TIMERS} WHERE deadline_at <= now()
                     ORDER BY deadline_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`;
  return (await queryRows<Timer>(transaction, statement))[0];
}

/** An existing timer keeps its report. */
export async function upsertTimer(db: Queryable, timer: Omit<Timer, 'report'>): Promise<void> {
  const { userId, deviceId, checkInId, intervalMin, graceSec, deadlineAt } = timer;
  await db.query(
    `INSERT INTO lone_worker_timers
       (user_id, device_id, check_in_id, interval_min, grace_sec, deadline_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, device_id) DO UPDATE
     SET check_in_id = $3, interval_min = $4, grace_sec = $5, deadline_at = $6`,
    [userId, deviceId, checkInId, intervalMin, graceSec, deadlineAt],
  );
}

export async function updateTimerReport(
  db: Queryable,
  worker: Worker,
  report: Schemas['WorkerReport'],
): Promise<void> {
  await db.query(`UPDATE lone_worker_timers SET report = $3 ${WORKER_CONDITION}`, [
    worker.userId,
    worker.deviceId,
    serialiseJson(report),
  ]);
}

export async function deleteTimer(db: Queryable, { userId, deviceId }: Worker): Promise<void> {
  await db.query(`DELETE FROM lone_worker_timers ${WORKER_CONDITION}`, [userId, deviceId]);
}
