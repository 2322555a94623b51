import { queryOne, type Transaction } from './database.js';

export interface IdempotencyKey {
  /** The operation and the caller, e.g. `alarms:<API key id>`. */
  scope: string;
  key: string;
}

/**
 * Locks the key until the transaction ends, and returns the id stored under it, if any.
 * A repeat writes the row again, so that its success also proves a replicated commit.
 */
export async function claimIdempotencyKey(
  transaction: Transaction,
  { scope, key }: IdempotencyKey,
): Promise<string | undefined> {
  const { recordId } = await queryOne<{ recordId: string | null }>(
    transaction,
    `INSERT INTO idempotency_keys (scope, key) VALUES ($1, $2)
     ON CONFLICT (scope, key) DO UPDATE SET used_at = now()
     RETURNING record_id AS "recordId"`,
    [scope, key],
  );
  return recordId ?? undefined;
}

export async function completeIdempotencyKey(
  transaction: Transaction,
  { scope, key }: IdempotencyKey,
  recordId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE idempotency_keys SET record_id = $3 WHERE scope = $1 AND key = $2',
    [scope, key, recordId],
  );
}
