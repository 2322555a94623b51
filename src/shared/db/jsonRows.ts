import type { SqlDatabase, SqlValue } from '../device';

/** Runs a query that selects a `json` column, which this app wrote from values of type `Value`. */
export async function queryJsonRows<Value>(
  database: SqlDatabase,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await database.query(sql, parameters);
  return rows.map((row): Value => JSON.parse(String(row.json)));
}
