import { queryOne, type Queryable } from './database.js';

/** Changes with a restart, a promotion or a restore, after which version numbers can repeat. */
export const DATABASE_EPOCH_SQL = `extract(epoch FROM pg_postmaster_start_time()) || ':' || 'alarms'::regclass::oid`;

export async function readDatabaseEpoch(db: Queryable): Promise<string> {
  return (await queryOne<{ epoch: string }>(db, `SELECT ${DATABASE_EPOCH_SQL} AS epoch`)).epoch;
}
