import type { ApiSchemas } from '../../../shared/api';
import { OWNER_CONDITION, queryJsonRows } from '../../../shared/db';
import type { SqlDatabase } from '../../../shared/device';
import type { OwnedItem } from '../../../shared/store';

type TimelineEntry = ApiSchemas['TimelineEntry'];

const MAX_TIMELINE_COUNT = 200;

export async function readTimeline(
  database: SqlDatabase,
  { systemId, userId }: OwnedItem,
  recordId: string,
): Promise<TimelineEntry[] | undefined> {
  const sql = `SELECT json FROM timelines WHERE ${OWNER_CONDITION} AND record_id = ?`;
  const [entries] = await queryJsonRows<TimelineEntry[]>(database, sql, [
    systemId,
    userId,
    recordId,
  ]);
  return entries;
}

/** Keeps the most recently written timelines. */
export function writeTimeline(
  database: SqlDatabase,
  { systemId, userId }: OwnedItem,
  recordId: string,
  entries: TimelineEntry[],
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT OR REPLACE INTO timelines (system_id, user_id, record_id, json) VALUES (?, ?, ?, ?)',
      parameters: [systemId, userId, recordId, JSON.stringify(entries)],
    },
    {
      sql: `DELETE FROM timelines WHERE rowid IN (
        SELECT rowid FROM timelines ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
      parameters: [MAX_TIMELINE_COUNT],
    },
  ]);
}

export function deleteTimelines(database: SqlDatabase, owner: OwnedItem): Promise<void> {
  const sql = `DELETE FROM timelines WHERE ${OWNER_CONDITION}`;
  return database.executeBatch([{ sql, parameters: [owner.systemId, owner.userId] }]);
}
