export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  query(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs all statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface SecureStore {
  /** Resolves to `undefined` if `key` is absent, and rejects if the store cannot be read. */
  readSecret(key: string): Promise<string | undefined>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
