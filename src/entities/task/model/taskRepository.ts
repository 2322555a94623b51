import { OWNER_CONDITION, queryJsonRows } from '../../../shared/db';
import type { SqlDatabase } from '../../../shared/device';
import type { OwnedItem } from '../../../shared/store';
import type { TaskChanges } from './tasksSlice';
import type { Task } from './types';

export function readTasks(database: SqlDatabase, owner: OwnedItem): Promise<Task[]> {
  const sql = `SELECT json FROM tasks WHERE ${OWNER_CONDITION}`;
  return queryJsonRows(database, sql, [owner.systemId, owner.userId]);
}

export function writeTaskChanges(
  database: SqlDatabase,
  userId: string,
  { systemId, tasks, discardIds }: TaskChanges,
): Promise<void> {
  return database.executeBatch([
    ...tasks.map(task => ({
      sql: 'INSERT OR REPLACE INTO tasks (system_id, user_id, id, json) VALUES (?, ?, ?, ?)',
      parameters: [systemId, userId, task.id, JSON.stringify(task)],
    })),
    ...discardIds.map(id => ({
      sql: `DELETE FROM tasks WHERE ${OWNER_CONDITION} AND id = ?`,
      parameters: [systemId, userId, id],
    })),
  ]);
}

export function resetTaskVersions(database: SqlDatabase, owner: OwnedItem): Promise<void> {
  const sql = `UPDATE tasks SET json = json_set(json, '$.version', 0) WHERE ${OWNER_CONDITION}`;
  return database.executeBatch([{ sql, parameters: [owner.systemId, owner.userId] }]);
}

export function deleteTasks(database: SqlDatabase, owner: OwnedItem): Promise<void> {
  const sql = `DELETE FROM tasks WHERE ${OWNER_CONDITION}`;
  return database.executeBatch([{ sql, parameters: [owner.systemId, owner.userId] }]);
}
