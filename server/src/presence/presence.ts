import { queryRows, type Queryable, type Transaction } from '../db/database.js';

const REACHABILITY_TIMEOUT = `interval '30 seconds'`;
/** Heartbeats are 5 s apart, so a longer gap than this means that no server could deliver. */
const DOWNTIME_THRESHOLD = `interval '8 seconds'`;

export async function markUsersReachable(db: Queryable, userIds: string[]): Promise<void> {
  await db.query(
    `INSERT INTO user_presence (user_id) SELECT id FROM users WHERE id = ANY ($1) ORDER BY id
     ON CONFLICT (user_id) DO UPDATE SET last_seen_at = now(), is_reachable = true`,
    [userIds],
  );
}

/** Marks users who have been silent for too long, and returns their ids. */
export async function markSilentUsersUnreachable(transaction: Transaction): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    transaction,
    `UPDATE user_presence SET is_reachable = false
     WHERE user_id IN (
       SELECT user_id FROM user_presence
       WHERE is_reachable AND last_seen_at < now() - ${REACHABILITY_TIMEOUT}
         AND (SELECT last_heartbeat_at FROM service_uptime) > now() - ${DOWNTIME_THRESHOLD}
       FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING user_id AS "userId"`,
  );
  return rows.map(row => row.userId);
}

/** Records that a server can deliver. After downtime, adds its duration to every `last_seen_at`. */
export async function recordUptime(transaction: Transaction): Promise<void> {
  await transaction.query(
    `WITH previous AS (
       SELECT now() - last_heartbeat_at AS gap FROM service_uptime FOR NO KEY UPDATE
     ), shifted AS (
       UPDATE user_presence SET last_seen_at = least(now(), last_seen_at + gap)
       FROM previous WHERE is_reachable AND gap > ${DOWNTIME_THRESHOLD}
     )
     UPDATE service_uptime SET last_heartbeat_at = now() FROM previous`,
  );
}
