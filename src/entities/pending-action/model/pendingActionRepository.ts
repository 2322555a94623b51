import { OWNER_CONDITION, queryJsonRows } from '../../../shared/db';
import type { SqlDatabase } from '../../../shared/device';
import type { OwnedItem } from '../../../shared/store';
import type { PendingAction } from './types';

export function readPendingActions(
  database: SqlDatabase,
  { systemId, userId }: OwnedItem,
): Promise<PendingAction[]> {
  const sql = `SELECT json FROM pending_actions WHERE ${OWNER_CONDITION} ORDER BY sequence`;
  return queryJsonRows(database, sql, [systemId, userId]);
}

export function insertPendingAction(database: SqlDatabase, action: PendingAction): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT INTO pending_actions (system_id, user_id, action_id, json) VALUES (?, ?, ?, ?)',
      parameters: [action.systemId, action.userId, action.frame.actionId, JSON.stringify(action)],
    },
  ]);
}

export function deletePendingAction(database: SqlDatabase, actionId: string): Promise<void> {
  const sql = 'DELETE FROM pending_actions WHERE action_id = ?';
  return database.executeBatch([{ sql, parameters: [actionId] }]);
}

export function deletePendingActions(
  database: SqlDatabase,
  { systemId, userId }: OwnedItem,
): Promise<void> {
  const sql = `DELETE FROM pending_actions WHERE ${OWNER_CONDITION}`;
  return database.executeBatch([{ sql, parameters: [systemId, userId] }]);
}
