import {
  queryOne,
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../db/database.js';
import { Problem } from '../http/problem.js';
import { getSubscriberPrefix } from '../lib/networks.js';
import { hashSecret } from './secrets.js';
import { normaliseUsername } from './users.js';

const ACCOUNT_LIMIT = { failureCount: 5, windowSec: 24 * 3600 };
/** Many staff share one address, so its limit is higher and its window shorter. */
const ADDRESS_LIMIT = { failureCount: 100, windowSec: 3600 };
const FIRST_DELAY_SEC = 30;
const MAX_DELAY_SEC = 900;

export interface ThrottleKeys {
  account: string;
  address: string;
}

export function getAccountThrottleKey(username: string): string {
  // Hashed, because a mistyped username can be a PIN.
  const usernameHash = hashSecret(normaliseUsername(username)).toString('hex');
  return `account:${usernameHash}`;
}

export function getThrottleKeys(username: string, address: string): ThrottleKeys {
  return {
    account: getAccountThrottleKey(username),
    address: `address:${getSubscriberPrefix(address)}`,
  };
}

export async function assertNotThrottled(db: Queryable, keys: ThrottleKeys): Promise<void> {
  const { delaySec } = await queryOne<{ delaySec: number | null }>(
    db,
    `SELECT ceil(extract(epoch FROM max(blocked_until) - now()))::int AS "delaySec"
     FROM sign_in_failures WHERE key IN ($1, $2) AND blocked_until > now()`,
    [keys.account, keys.address],
  );
  if (delaySec) {
    throw new Problem(429, 'throttled', `Too many failures; retry in ${delaySec} s`, delaySec);
  }
}

/**
 * Records the outcome of a PIN check, or throws if a limit was reached meanwhile. Parallel
 * guesses therefore reveal no more outcomes than sequential ones.
 */
export function recordAttempt(db: Database, keys: ThrottleKeys, isSuccess: boolean): Promise<void> {
  return runTransaction(db, async transaction => {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [keys.account]);
    await assertNotThrottled(transaction, keys);
    if (isSuccess) {
      await resetFailures(transaction, keys);
    } else {
      await recordFailure(transaction, keys.account, ACCOUNT_LIMIT);
      await recordFailure(transaction, keys.address, ADDRESS_LIMIT);
    }
  });
}

/** Limits guesses at another secret, such as a pairing code. `attempt` fails with undefined. */
export function runThrottled<Result>(
  db: Database,
  key: string,
  attempt: (transaction: Transaction) => Promise<Result | undefined>,
): Promise<Result | undefined> {
  return runTransaction(db, async transaction => {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [key]);
    await assertNotThrottled(transaction, { account: key, address: key });
    const result = await attempt(transaction);
    if (result === undefined) await recordFailure(transaction, key, ACCOUNT_LIMIT);
    return result;
  });
}

/** A user's own typing errors stop counting against the address once that user signs in. */
async function resetFailures(db: Queryable, keys: ThrottleKeys): Promise<void> {
  await db.query(
    `WITH account AS (DELETE FROM sign_in_failures WHERE key = $1 RETURNING failure_count)
     UPDATE sign_in_failures
     SET failure_count = greatest(0, sign_in_failures.failure_count - account.failure_count)
     FROM account WHERE key = $2`,
    [keys.account, keys.address],
  );
}

async function recordFailure(
  db: Queryable,
  key: string,
  limit: typeof ACCOUNT_LIMIT,
): Promise<void> {
  const { failureCount } = await queryOne<{ failureCount: number }>(
    db,
    `INSERT INTO sign_in_failures AS stored (key, failure_count, expires_at)
     VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (key) DO UPDATE SET
       failure_count = CASE WHEN stored.expires_at > now() THEN stored.failure_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at
                         ELSE excluded.expires_at END
     RETURNING failure_count AS "failureCount"`,
    [key, limit.windowSec],
  );
  if (failureCount < limit.failureCount) return;
  const delaySec = FIRST_DELAY_SEC * 2 ** (failureCount - limit.failureCount);
  await db.query(
    `UPDATE sign_in_failures SET blocked_until = now() + make_interval(secs => $2),
       expires_at = now() + make_interval(secs => $3)
     WHERE key = $1`,
    [key, Math.min(delaySec, MAX_DELAY_SEC), limit.windowSec],
  );
}

export async function deleteExpiredFailures(db: Queryable): Promise<void> {
  await db.query('DELETE FROM sign_in_failures WHERE expires_at < now()');
}
