import type { SqlDatabase } from '../device';
import { MIGRATIONS } from './migrations';

/** Applies each missing migration in its own transaction, in name order. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: Record<string, string[]> = MIGRATIONS,
): Promise<void> {
  await database.query('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');
  const rows = await database.query('SELECT name FROM migrations');
  const appliedNames = new Set(rows.map(row => row.name));
  const pendingMigrations = Object.entries(migrations)
    .filter(([name]) => !appliedNames.has(name))
    .sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1));

  for (const [name, statements] of pendingMigrations) {
    await database.executeBatch([
      ...statements.map(sql => ({ sql })),
      { sql: 'INSERT INTO migrations (name) VALUES (?)', parameters: [name] },
    ]);
  }
}
