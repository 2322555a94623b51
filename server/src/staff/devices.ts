import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { getUnique } from '../lib/collections.js';
import { signOutAccount } from './accounts.js';

/** `deviceId` proves enrolment, so the CLI shows and accepts only this digest of it. */
const DEVICE_REFERENCE = `left(encode(sha256(convert_to(device_id, 'UTF8')), 'hex'), 12)`;

export interface Device {
  reference: string;
  name: string | null;
  username: string;
  isSignedIn: boolean;
  appVersion: string | null;
  /** null until the app has reported. */
  failedChecks: string[] | null;
  lastUsedAt: Date;
}

/** The devices that count against the licence, each with its current or else its last session. */
export function listDevices(db: Queryable, userId?: string): Promise<Device[]> {
  return queryRows<Device>(
    db,
    `SELECT * FROM (
       SELECT DISTINCT ON (device_id) ${DEVICE_REFERENCE} AS reference, device_name AS name,
         username, revoked_at IS NULL AS "isSignedIn", app_version AS "appVersion",
         failed_checks AS "failedChecks", last_used_at AS "lastUsedAt"
       FROM sessions JOIN users ON users.id = user_id
       WHERE expires_at > now() AND ($1::uuid IS NULL OR user_id = $1)
       ORDER BY device_id, revoked_at IS NULL DESC, sessions.created_at DESC
     ) AS devices ORDER BY username, reference`,
    [userId],
  );
}

/** Ends the device's sessions and its enrolment, and removes it from the licence's count. */
export async function revokeDevice(transaction: Transaction, reference: string): Promise<void> {
  const sessions = await queryRows<{ userId: string; deviceId: string }>(
    transaction,
    `UPDATE sessions SET expires_at = now() WHERE ${DEVICE_REFERENCE} = $1 AND expires_at > now()
     RETURNING user_id AS "userId", device_id AS "deviceId"`,
    [reference.trim().toLowerCase()],
  );
  const deviceId = sessions[0]?.deviceId;
  if (deviceId === undefined) throw new Error(`"${reference}" is not listed by: device list`);
  for (const userId of getUnique(sessions.map(session => session.userId))) {
    await signOutAccount(transaction, userId, deviceId);
  }
}
