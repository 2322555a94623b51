import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getErrorMessage } from '../../src/lib/errors.js';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://klaxa:klaxa@127.0.0.1:5432/postgres';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(ADMIN_URL);
  await client.connect().catch((cause: unknown) => {
    const hint = 'Set DATABASE_URL to a PostgreSQL role that has CREATEDB';
    throw new Error(`Cannot connect to PostgreSQL: ${getErrorMessage(cause)}. ${hint}`, { cause });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

// WITH (FORCE) fails for an ordinary role while autovacuum is connected; a plain DROP ends it.
async function dropDatabase(name: string): Promise<void> {
  await runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${name}' AND usename = current_user`,
  );
  await runAdminStatement(`DROP DATABASE ${name}`);
}

/** Creates an empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `klaxa_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return { url: url.href, drop: () => dropDatabase(name) };
}
