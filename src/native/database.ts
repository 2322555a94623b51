import { open } from '@op-engineering/op-sqlite';
import type { SqlDatabase } from '../shared/device';

export function openDatabase(): SqlDatabase {
  const connection = open({ name: 'klaxa.sqlite' });
  connection.executeSync('PRAGMA journal_mode = WAL');
  // Removed alarms can hold patient details, so their pages are overwritten.
  connection.executeSync('PRAGMA secure_delete = ON');
  return {
    query: async (sql, parameters) => (await connection.execute(sql, parameters)).rows,
    executeBatch: async statements => {
      // op-sqlite rejects an empty batch.
      if (statements.length === 0) return;
      await connection.executeBatch(
        statements.map(({ sql, parameters = [] }) => [sql, parameters]),
      );
    },
  };
}
