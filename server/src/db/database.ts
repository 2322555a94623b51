import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../logger.js';

export type Database = pg.Pool;

/** A pool or a transaction. */
export interface Queryable {
  query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

export interface Transaction extends Queryable {
  /** The database clock at the start of the transaction. */
  readonly now: Date;
}

const RETRY_TIMEOUT_MS = 8000;
const MAX_RETRY_DELAY_MS = 50;
/** lock_not_available, deadlock_detected, serialization_failure */
const LOCK_ERROR_CODES = ['55P03', '40P01', '40001'];

/** The timeouts release the locks of a frozen or unreachable server process. */
export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'klaxa',
    connectionTimeoutMillis: 10_000,
    query_timeout: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5000,
    options: [
      '-c idle_in_transaction_session_timeout=2000',
      '-c tcp_user_timeout=2000',
      '-c lock_timeout=500',
      '-c jit=off',
    ].join(' '),
  };
}

/**
 * During a failover, `DATABASE_URL` can still resolve to the former primary, which has become a
 * replica. A pool would keep such a connection after the address has moved.
 */
async function assertWritable(client: Queryable): Promise<void> {
  const { isReadOnly } = await queryOne<{ isReadOnly: boolean }>(
    client,
    `SELECT current_setting('transaction_read_only')::boolean AS "isReadOnly"`,
  );
  if (isReadOnly) throw new Error('DATABASE_URL points to a read-only database');
}

export function createDatabase(databaseUrl: string, logger: Logger, maxConnections = 10): Database {
  const pool = new pg.Pool({
    ...getClientConfig(databaseUrl),
    max: maxConnections,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it; its type says void
    onConnect: assertWritable,
  });
  pool.on('error', error => logger.warn({ err: error }, 'Idle database connection failed'));
  return pool;
}

/** Returns the SQLSTATE of an error that PostgreSQL reported. */
export function getSqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

/** Whether PostgreSQL refused a value (SQLSTATE class 22), so that a retry cannot succeed. */
export function isDataError(error: unknown): boolean {
  return getSqlState(error)?.startsWith('22') ?? false;
}

/**
 * Whether PostgreSQL rolled back because of a lock. COMMIT can do so too: NOTIFY takes one global
 * lock, which an earlier commit holds while it waits for the synchronous replica.
 */
export function isLockError(error: unknown): boolean {
  return LOCK_ERROR_CODES.includes(getSqlState(error) ?? '');
}

export async function queryRows<Row extends pg.QueryResultRow>(
  db: Queryable,
  statement: string | pg.QueryConfig,
  values?: unknown[],
): Promise<Row[]> {
  return (await db.query<Row>(statement, values)).rows;
}

/** For statements that always return a row. */
export async function queryOne<Row extends pg.QueryResultRow>(
  db: Queryable,
  statement: string | pg.QueryConfig,
  values?: unknown[],
): Promise<Row> {
  const [row] = await queryRows<Row>(db, statement, values);
  if (!row) throw new Error('Expected one row, received none');
  return row;
}

/**
 * Runs `work` in a transaction. After a lock timeout, a deadlock or a connection lost before
 * COMMIT, `work` runs again, so it must have no effect outside the database.
 */
export async function runTransaction<Result>(
  db: Database,
  work: (transaction: Transaction) => Promise<Result>,
  { retryTimeoutMs = RETRY_TIMEOUT_MS } = {},
): Promise<Result> {
  const retryDeadlineMs = performance.now() + retryTimeoutMs;
  for (;;) {
    const attempt = await attemptTransaction(db, work);
    if ('result' in attempt) return attempt.result;
    if (!attempt.isRetryable || performance.now() >= retryDeadlineMs) throw attempt.error;
    await sleep(Math.random() * MAX_RETRY_DELAY_MS);
  }
}

async function attemptTransaction<Result>(
  db: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<{ result: Result } | { error: unknown; isRetryable: boolean }> {
  const client = await db.connect();
  let isConnectionLost = false;
  let isCommitSent = false;
  // The pool does not listen on a checked-out client, and an unhandled 'error' ends the process.
  const markConnectionLost = () => {
    isConnectionLost = true;
  };
  client.on('error', markConnectionLost);
  try {
    const now = await beginTransaction(client);
    const result = await work({ now, query: (text, values) => client.query(text, values) });
    isCommitSent = !isConnectionLost;
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') throw new Error('COMMIT rolled back after an ignored SQL error');
    return { result };
  } catch (error) {
    await client.query('ROLLBACK').catch(markConnectionLost);
    return { error, isRetryable: isLockError(error) || (isConnectionLost && !isCommitSent) };
  } finally {
    client.release(isConnectionLost);
    client.off('error', markConnectionLost);
  }
}

async function beginTransaction(client: pg.PoolClient): Promise<Date> {
  // Two statements in one round trip. pg then returns an array, which its types do not declare.
  const results = [await client.query<{ now: Date }>('BEGIN; SELECT now()')].flat();
  const now = results.at(-1)?.rows[0]?.now;
  if (!now) throw new Error('SELECT now() returned no row');
  return now;
}
