import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import { queryOne, queryRows, type Queryable, type Transaction } from '../db/database.js';
import type { SessionRecipient } from '../realtime/sessionFrames.js';
import { PRESENCE_TIMEOUT } from '../voice/roomRepository.js';

const REPORT_TIMEOUT = `interval '20 seconds'`;
const RETENTION_PERIOD = `interval '24 hours'`;
const PAIRING_CODE_LIFETIME = `interval '5 minutes'`;

export interface MonitorRecord extends Omit<Schemas['BabyMonitor'], 'parents' | 'reading'> {
  sessionId: string;
  userId: string;
  reading: Schemas['BabyReading'] | null;
  isBatteryLow: boolean;
}

export type Parent = SessionRecipient & Schemas['BabyMonitor']['parents'][number];

const RECORD_COLUMNS = `id, version, location, state, reading, session_id AS "sessionId",
  user_id AS "userId", noise_count AS "noiseCount", report_sequence AS "reportSequence",
  is_battery_low AS "isBatteryLow"`;

async function lockMonitor(transaction: Transaction, condition: string, value: string) {
  const [record] = await queryRows<MonitorRecord>(
    transaction,
    `SELECT ${RECORD_COLUMNS} FROM baby_monitors WHERE ${condition} FOR NO KEY UPDATE`,
    [value],
  );
  return record;
}

export function lockMonitorOfListener(transaction: Transaction, sessionId: string) {
  return lockMonitor(transaction, `session_id = $1 AND state <> 'stopped'`, sessionId);
}

export function lockMonitorOfParent(transaction: Transaction, sessionId: string) {
  const condition = 'id = (SELECT monitor_id FROM baby_parents WHERE session_id = $1)';
  return lockMonitor(transaction, condition, sessionId);
}

export function lockMonitorByCode(transaction: Transaction, code: string) {
  const condition = `pairing_code = $1 AND pairing_expires_at > now() AND state <> 'stopped'`;
  return lockMonitor(transaction, condition, code);
}

export function lockDueMonitors(transaction: Transaction): Promise<MonitorRecord[]> {
  return queryRows(
    transaction,
    `SELECT ${RECORD_COLUMNS} FROM baby_monitors WHERE deadline_at <= now()
     LIMIT 20 FOR NO KEY UPDATE SKIP LOCKED`,
  );
}

/** Creates the session's monitor, or locks the existing one and sets its location. */
export function upsertMonitor(
  transaction: Transaction,
  session: Session,
  location: string,
): Promise<MonitorRecord> {
  return queryOne(
    transaction,
    `INSERT INTO baby_monitors (session_id, user_id, location, deadline_at)
     VALUES ($1, $2, $3, now() + ${REPORT_TIMEOUT})
     ON CONFLICT (session_id) WHERE state <> 'stopped' DO UPDATE SET location = $3
     RETURNING ${RECORD_COLUMNS}`,
    [session.id, session.userId, location],
  );
}

/** Stores a new state of the listener, and starts the deadline that belongs to it. */
export async function updateMonitor(db: Queryable, monitor: MonitorRecord): Promise<void> {
  const { id, state, reading, noiseCount, reportSequence, isBatteryLow } = monitor;
  await db.query(
    `UPDATE baby_monitors SET state = $2, reading = $3, noise_count = $4, report_sequence = $5,
       is_battery_low = $6,
       deadline_at = now() + CASE WHEN $2 IN ('disconnected', 'stopped')
                                  THEN ${RETENTION_PERIOD} ELSE ${REPORT_TIMEOUT} END
     WHERE id = $1`,
    [id, state, reading, noiseCount, reportSequence, isBatteryLow],
  );
}

export function incrementMonitorVersion(db: Queryable, monitorId: string): Promise<MonitorRecord> {
  return queryOne(
    db,
    `UPDATE baby_monitors SET version = version + 1 WHERE id = $1 RETURNING ${RECORD_COLUMNS}`,
    [monitorId],
  );
}

export async function deleteMonitor(db: Queryable, monitorId: string): Promise<void> {
  await db.query('DELETE FROM baby_monitors WHERE id = $1', [monitorId]);
}

/** Returns the expiry, or undefined if another monitor has the code. */
export async function storePairingCode(
  db: Queryable,
  monitorId: string,
  code: string,
): Promise<Date | undefined> {
  const [row] = await queryRows<{ expiresAt: Date }>(
    db,
    `UPDATE baby_monitors
     SET pairing_code = $2, pairing_expires_at = now() + ${PAIRING_CODE_LIFETIME}
     WHERE id = $1 AND NOT EXISTS (SELECT FROM baby_monitors WHERE pairing_code = $2)
     RETURNING pairing_expires_at AS "expiresAt"`,
    [monitorId, code],
  );
  return row?.expiresAt;
}

/** Pairs the session and uses up the monitor's code. */
export async function insertParent(
  db: Queryable,
  monitorId: string,
  sessionId: string,
): Promise<void> {
  await db.query(
    `WITH used AS (UPDATE baby_monitors SET pairing_code = NULL WHERE id = $1)
     INSERT INTO baby_parents (monitor_id, session_id) VALUES ($1, $2)`,
    [monitorId, sessionId],
  );
}

export async function deleteParent(db: Queryable, sessionId: string): Promise<void> {
  await db.query('DELETE FROM baby_parents WHERE session_id = $1', [sessionId]);
}

export function listParents(db: Queryable, monitorId: string): Promise<Parent[]> {
  return queryRows(
    db,
    `SELECT session.id AS "sessionId", users.id AS "userId", users.name,
       EXISTS (
         SELECT FROM voice_participants AS participant JOIN voice_rooms ON voice_rooms.id = room_id
         WHERE kind = 'babyPhone' AND key = monitor_id::text AND participant.session_id = session.id
           AND last_seen_at > now() - ${PRESENCE_TIMEOUT}) AS "isListening"
     FROM baby_parents JOIN live_sessions AS session ON session.id = baby_parents.session_id
     JOIN users ON users.id = session.user_id
     WHERE monitor_id = $1 ORDER BY paired_at`,
    [monitorId],
  );
}

export async function findMonitorRole(
  db: Queryable,
  monitorId: string,
  sessionId: string,
): Promise<'listener' | 'parent' | undefined> {
  const [row] = await queryRows<{ isListener: boolean }>(
    db,
    `SELECT session_id = $2 AS "isListener" FROM baby_monitors
     WHERE id = $1 AND state <> 'stopped' AND (session_id = $2 OR EXISTS (
       SELECT FROM baby_parents WHERE monitor_id = $1 AND baby_parents.session_id = $2))`,
    [monitorId, sessionId],
  );
  return row && (row.isListener ? 'listener' : 'parent');
}
