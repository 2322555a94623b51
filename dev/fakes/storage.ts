import type { Database } from 'sql.js';
import type { SecureStore, SqlDatabase, SqlRow, SqlValue } from '../../src/shared/device';

/** Real SQLite, compiled to WebAssembly. */
export function createSqlJsDatabase(database: Database): SqlDatabase {
  function readRows(sql: string, parameters: SqlValue[] = []): SqlRow[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    query: async (sql, parameters) => readRows(sql, parameters),
    executeBatch: async statements => {
      database.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) => readRows(sql, parameters));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}

export function createFakeSecureStore(secrets = new Map<string, string>()): SecureStore {
  return {
    readSecret: async key => secrets.get(key),
    writeSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async key => void secrets.delete(key),
  };
}
