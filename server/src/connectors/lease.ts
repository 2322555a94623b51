import { queryRows, type Queryable, type Transaction } from '../db/database.js';

const LEASE_DURATION_SEC = 6;

/** Acquires the lease if it is free or expired, or renews it. Returns whether it is now held. */
export async function claimLease(
  db: Queryable,
  source: string,
  holderId: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO connector_leases AS lease (source, holder_id, expires_at)
     SELECT $1, $2, now() + make_interval(secs => $3)
     WHERE NOT EXISTS (
       SELECT FROM connector_leases WHERE source = $1 AND holder_id <> $2 AND expires_at > now())
     ON CONFLICT (source) DO UPDATE SET holder_id = $2, expires_at = excluded.expires_at
     WHERE lease.holder_id = $2 OR lease.expires_at <= now()`,
    [source, holderId, LEASE_DURATION_SEC],
  );
  return rowCount === 1;
}

/**
 * Throws unless the lease is held. The row lock blocks a takeover until the transaction ends, so a
 * server that resumes after a freeze cannot write what it read before.
 */
export async function verifyLease(
  transaction: Transaction,
  source: string,
  holderId: string,
): Promise<void> {
  const rows = await queryRows(
    transaction,
    'SELECT FROM connector_leases WHERE source = $1 AND holder_id = $2 FOR SHARE',
    [source, holderId],
  );
  if (rows.length === 0) throw new Error(`Another server runs the connector ${source}`);
}

export async function releaseLease(db: Queryable, source: string, holderId: string): Promise<void> {
  await db.query('DELETE FROM connector_leases WHERE source = $1 AND holder_id = $2', [
    source,
    holderId,
  ]);
}
