import type { Schemas } from '../api/types.js';
import { queryOne, queryRows, type Queryable, type Transaction } from '../db/database.js';
import { publishMessage } from '../realtime/topics.js';
import { generateSecret, hashSecret } from './secrets.js';
import { userTopic } from './users.js';

const SESSION_LIFETIME = `interval '30 days'`;
const RENEWAL_INTERVAL = `interval '1 minute'`;

export interface Session {
  id: string;
  userId: string;
  deviceId: string;
  isGuest: boolean;
}

type Device = Pick<Schemas['SignInRequest'], 'deviceId' | 'deviceName' | 'appVersion'>;

export async function createSession(
  db: Queryable,
  userId: string,
  device: Device,
): Promise<{ token: string; expiresAt: Date }> {
  const token = generateSecret();
  const { expiresAt } = await queryOne<{ expiresAt: Date }>(
    db,
    `INSERT INTO sessions (token_hash, user_id, device_id, device_name, app_version, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + ${SESSION_LIFETIME}) RETURNING expires_at AS "expiresAt"`,
    [hashSecret(token), userId, device.deviceId, device.deviceName, device.appVersion],
  );
  return { token, expiresAt };
}

/** Finds the live sessions of the tokens, and renews them. Returns them by token. */
export async function findSessions(db: Queryable, tokens: string[]): Promise<Map<string, Session>> {
  const tokensByHash = new Map(tokens.map(token => [hashSecret(token).toString('hex'), token]));
  const rows = await queryRows<Session & { tokenHash: string; isRenewalDue: boolean }>(db, {
    name: 'find_sessions',
    text: `SELECT id, user_id AS "userId", device_id AS "deviceId",
             (SELECT guest_expires_at IS NOT NULL FROM users WHERE id = user_id) AS "isGuest",
             last_used_at < now() - ${RENEWAL_INTERVAL} AS "isRenewalDue", hash AS "tokenHash"
           FROM unnest($1::text[]) AS hash JOIN live_sessions ON token_hash = decode(hash, 'hex')`,
    values: [[...tokensByHash.keys()]],
  });
  const dueIds = rows.filter(row => row.isRenewalDue).map(row => row.id);
  if (dueIds.length > 0) await renewSessions(db, dueIds);
  return new Map(
    rows.flatMap(({ tokenHash, isRenewalDue, ...session }) => {
      const token = tokensByHash.get(tokenHash);
      return token === undefined ? [] : [[token, session]];
    }),
  );
}

export async function renewSessions(db: Queryable, sessionIds: string[]): Promise<void> {
  await db.query(
    `UPDATE sessions SET last_used_at = now(), expires_at = now() + ${SESSION_LIFETIME}
     WHERE id IN (
       SELECT id FROM sessions
       WHERE id = ANY ($1) AND revoked_at IS NULL AND last_used_at < now() - ${RENEWAL_INTERVAL}
       FOR NO KEY UPDATE SKIP LOCKED)`,
    [sessionIds],
  );
}

/** Revokes the user's sessions on one device, or on all. Their sockets close on both servers. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  deviceId?: string,
): Promise<void> {
  await transaction.query(
    `UPDATE sessions SET revoked_at = now()
     WHERE user_id = $1 AND revoked_at IS NULL AND ($2::text IS NULL OR device_id = $2)`,
    [userId, deviceId],
  );
  await publishMessage(transaction, userTopic, userId);
}

export async function findLiveSessionIds(db: Queryable, ids: string[]): Promise<Set<string>> {
  const statement = 'SELECT id FROM live_sessions WHERE id = ANY ($1)';
  return new Set((await queryRows<{ id: string }>(db, statement, [ids])).map(row => row.id));
}

export async function hasSessionInUse(db: Queryable, userId: string): Promise<boolean> {
  const rows = await queryRows(
    db,
    `SELECT FROM live_sessions
     WHERE user_id = $1 AND last_used_at > now() - 2 * ${RENEWAL_INTERVAL} LIMIT 1`,
    [userId],
  );
  return rows.length > 0;
}

/** A device counts against the limit until its last session expires, signed out or not. */
export async function isDeviceAllowed(
  transaction: Transaction,
  deviceId: string,
  deviceLimit: number,
): Promise<boolean> {
  const knownRows = await queryRows(
    transaction,
    'SELECT FROM sessions WHERE device_id = $1 AND expires_at > now() LIMIT 1',
    [deviceId],
  );
  if (knownRows.length > 0) return true;
  // Serialises new devices, so that concurrent sign-ins cannot exceed deviceLimit.
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('device limit'))`);
  const { deviceCount } = await queryOne<{ deviceCount: number }>(
    transaction,
    `SELECT count(DISTINCT device_id)::int AS "deviceCount" FROM sessions
     WHERE expires_at > now() AND device_id <> $1`,
    [deviceId],
  );
  return deviceCount < deviceLimit;
}
