import { Client } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://klaxa:klaxa@127.0.0.1:5432/postgres';

function getMaintenanceUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** The address of the database `name` on the PostgreSQL server that `DATABASE_URL` names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(getMaintenanceUrl());
  url.pathname = name;
  return url.href;
}

export async function queryDatabase(databaseUrl: string, sql: string, parameters?: unknown[]) {
  const client = new Client({ connectionString: databaseUrl });
  try {
    await client.connect();
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}". Start it, or set DATABASE_URL to ` +
        `a role that may create databases (default: ${DEFAULT_DATABASE_URL}).`,
      { cause: error },
    );
  }
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const rows = await queryDatabase(
    getMaintenanceUrl(),
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  return rows.length > 0;
}

export async function createDatabase(name: string, templateName = 'template1'): Promise<void> {
  await queryDatabase(getMaintenanceUrl(), `CREATE DATABASE "${name}" TEMPLATE "${templateName}"`);
}

// WITH (FORCE) fails for an ordinary role while autovacuum is connected; a plain DROP ends it.
export async function dropDatabase(name: string): Promise<void> {
  await queryDatabase(
    getMaintenanceUrl(),
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await queryDatabase(getMaintenanceUrl(), `DROP DATABASE IF EXISTS "${name}"`);
}
