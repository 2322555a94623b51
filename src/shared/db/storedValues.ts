import type { SqlDatabase } from '../device';
import { queryJsonRows } from './jsonRows';

export async function readStoredValue<Value>(
  database: SqlDatabase,
  key: string,
): Promise<Value | undefined> {
  const sql = 'SELECT json FROM stored_values WHERE key = ?';
  const [value] = await queryJsonRows<Value>(database, sql, [key]);
  return value;
}

export async function writeStoredValue(
  database: SqlDatabase,
  key: string,
  value: NonNullable<unknown>,
): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO stored_values (key, json) VALUES (?, ?)';
  // op-sqlite queues batches but runs a query at once, so a query could overtake earlier writes.
  await database.executeBatch([{ sql, parameters: [key, JSON.stringify(value)] }]);
}

export async function deleteStoredValue(database: SqlDatabase, key: string): Promise<void> {
  await database.executeBatch([
    { sql: 'DELETE FROM stored_values WHERE key = ?', parameters: [key] },
  ]);
}
