import type { PolicyStep } from '../alarms/alarmRecord.js';
import { queryOne, type Queryable } from '../db/database.js';
import { getUnique } from '../lib/collections.js';

/** Who could receive the alarms of a transaction. */
export interface Roster {
  /** The users of a step: the on-duty members of its groups, and its enabled `userIds`. */
  getMemberIds(step: Pick<PolicyStep, 'groupNames' | 'userIds'>): string[];
  /** Defined for the ids that `getMemberIds` returns. */
  isReachable(userId: string): boolean;
}

export async function loadRoster(db: Queryable, steps: PolicyStep[]): Promise<Roster> {
  const row = await queryOne<{
    groups: [name: string, memberIds: string[]][];
    namedIds: string[];
    unreachableIds: string[];
  }>(db, {
    name: 'load_roster',
    text: `WITH members AS (
             SELECT id, group_names, is_on_duty, is_reachable
             FROM users LEFT JOIN user_presence ON user_id = id
             WHERE disabled_at IS NULL AND (is_on_duty AND group_names && $1 OR id = ANY ($2))
           )
           SELECT
             to_json(ARRAY(
               SELECT json_build_array(name, json_agg(id)) FROM members, unnest(group_names) AS name
               WHERE is_on_duty AND name = ANY ($1) GROUP BY name)) AS groups,
             to_json(ARRAY(SELECT id FROM members WHERE id = ANY ($2))) AS "namedIds",
             to_json(ARRAY(SELECT id FROM members WHERE is_reachable IS NOT TRUE))
               AS "unreachableIds"`,
    values: [
      getUnique(steps.flatMap(step => step.groupNames)),
      getUnique(steps.flatMap(step => step.userIds ?? [])),
    ],
  });
  const memberIdsByGroup = new Map(row.groups);
  const namedIds = new Set(row.namedIds);
  const unreachableIds = new Set(row.unreachableIds);
  return {
    getMemberIds: ({ groupNames, userIds = [] }) =>
      getUnique([
        ...groupNames.flatMap(name => memberIdsByGroup.get(name) ?? []),
        ...userIds.filter(userId => namedIds.has(userId)),
      ]),
    isReachable: userId => !unreachableIds.has(userId),
  };
}
