import { text } from 'node:stream/consumers';
import { databaseConfigSchema, parseEnvironment } from '../config.js';
import {
  createDatabase,
  getSqlState,
  runTransaction,
  type Database,
  type Transaction,
} from '../db/database.js';
import { createLogger } from '../logger.js';

const UNDEFINED_TABLE = '42P01';

export function getDatabaseUrl(): string {
  return parseEnvironment(databaseConfigSchema, process.env).DATABASE_URL;
}

/** Opens the database of DATABASE_URL for the duration of `work`. */
export async function useDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = createDatabase(getDatabaseUrl(), createLogger('silent'), 2);
  try {
    return await work(db);
  } catch (cause) {
    if (getSqlState(cause) !== UNDEFINED_TABLE) throw cause;
    throw new Error('The database schema is missing or outdated. Run the command: migrate', {
      cause,
    });
  } finally {
    await db.end();
  }
}

export function useTransaction<Result>(
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return useDatabase(db => runTransaction(db, work));
}

export async function readStandardInput(): Promise<string> {
  return (await text(process.stdin)).trim();
}
