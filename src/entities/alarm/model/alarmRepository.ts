import { OWNER_CONDITION, queryJsonRows } from '../../../shared/db';
import type { SqlDatabase, SqlStatement } from '../../../shared/device';
import { getClearedAt, MAX_CLEARED_ALARM_COUNT, type AlarmChanges } from './alarmsSlice';
import type { Alarm, AlarmOwner } from './types';

export function readActiveAlarms(
  database: SqlDatabase,
  { systemId, userId }: AlarmOwner,
): Promise<Alarm[]> {
  const sql = `SELECT json FROM alarms WHERE ${OWNER_CONDITION} AND cleared_at IS NULL`;
  return queryJsonRows(database, sql, [systemId, userId]);
}

/** Reads the cache of recently cleared alarms, most recently cleared first. */
export function readClearedAlarms(
  database: SqlDatabase,
  { systemId, userId }: AlarmOwner,
): Promise<Alarm[]> {
  const sql = `SELECT json FROM alarms WHERE ${OWNER_CONDITION} AND cleared_at IS NOT NULL
    ORDER BY cleared_at DESC`;
  return queryJsonRows(database, sql, [systemId, userId]);
}

export function writeAlarmChanges(
  database: SqlDatabase,
  userId: string,
  { systemId, alarms, discardIds }: AlarmChanges,
): Promise<void> {
  const statements: SqlStatement[] = [
    ...alarms.map(alarm => ({
      sql: `INSERT OR REPLACE INTO alarms (system_id, user_id, id, cleared_at, json)
        VALUES (?, ?, ?, ?, ?)`,
      parameters: [systemId, userId, alarm.id, getClearedAt(alarm) ?? null, JSON.stringify(alarm)],
    })),
    ...discardIds.map(id => ({
      sql: `DELETE FROM alarms WHERE ${OWNER_CONDITION} AND id = ?`,
      parameters: [systemId, userId, id],
    })),
  ];
  if (alarms.some(alarm => alarm.state === 'cleared')) {
    statements.push({
      sql: `DELETE FROM alarms WHERE rowid IN (
        SELECT rowid FROM alarms WHERE ${OWNER_CONDITION} AND cleared_at IS NOT NULL
        ORDER BY cleared_at DESC LIMIT -1 OFFSET ?)`,
      parameters: [systemId, userId, MAX_CLEARED_ALARM_COUNT],
    });
  }
  return database.executeBatch(statements);
}

export function resetAlarmVersions(
  database: SqlDatabase,
  { systemId, userId }: AlarmOwner,
): Promise<void> {
  const sql = `UPDATE alarms SET json = json_set(json, '$.version', 0) WHERE ${OWNER_CONDITION}`;
  return database.executeBatch([{ sql, parameters: [systemId, userId] }]);
}

export function deleteAlarms(
  database: SqlDatabase,
  { systemId, userId }: AlarmOwner,
): Promise<void> {
  const sql = `DELETE FROM alarms WHERE ${OWNER_CONDITION}`;
  return database.executeBatch([{ sql, parameters: [systemId, userId] }]);
}
