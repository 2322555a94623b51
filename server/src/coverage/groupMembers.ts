import { queryRows, type Queryable } from '../db/database.js';

export interface GroupMember {
  id: string;
  username: string;
  name: string;
  groupNames: string[];
  isOnDuty: boolean;
  isReachable: boolean;
}

/** The enabled users who belong to at least one of `groupNames`. */
export function listGroupMembers(db: Queryable, groupNames: string[]): Promise<GroupMember[]> {
  return queryRows<GroupMember>(
    db,
    `SELECT id, username, name, group_names AS "groupNames", is_on_duty AS "isOnDuty",
       is_reachable IS TRUE AS "isReachable"
     FROM users LEFT JOIN user_presence ON user_id = id
     WHERE disabled_at IS NULL AND group_names && $1 ORDER BY username`,
    [groupNames],
  );
}

/** Returns those of `groupNames` with no reachable member on duty, other than `excludedUserId`. */
export async function findUncoveredGroups(
  db: Queryable,
  groupNames: string[],
  excludedUserId?: string,
): Promise<string[]> {
  const rows = await queryRows<{ groupName: string }>(
    db,
    `SELECT group_name AS "groupName" FROM unnest($1::text[]) AS group_name
     WHERE NOT EXISTS (
       SELECT FROM users JOIN user_presence ON user_id = id
       WHERE group_names @> ARRAY[group_name] AND is_on_duty AND is_reachable
         AND disabled_at IS NULL AND id IS DISTINCT FROM $2)`,
    [groupNames, excludedUserId],
  );
  return rows.map(row => row.groupName);
}
