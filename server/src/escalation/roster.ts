import type { PolicyStep } from '../alarms/alarmRecord.js';
import { queryRows, type Queryable } from '../db/database.js';
import { getUnique } from '../lib/collections.js';

/** Who could receive the alarms of a transaction. */
export interface Roster {
  /** The users of a step: the on-duty members of its groups, and its enabled `userIds`. */
  getMemberIds(step: Pick<PolicyStep, 'groupNames' | 'userIds'>): string[];
  /** Defined for the ids that `getMemberIds` returns. */
  isReachable(userId: string): boolean;
}

/** Users who are on duty in the same groups and equally reachable. A user is in one cohort. */
interface Cohort {
  /** Empty for users who are off duty. */
  groupNames: string[];
  isReachable: boolean;
  userIds: string[];
}

export async function loadRoster(db: Queryable, steps: PolicyStep[]): Promise<Roster> {
  const cohorts = await queryRows<Cohort>(db, {
    name: 'load_roster',
    text: `SELECT to_json(duty_group_names) AS "groupNames", is_reachable AS "isReachable",
             json_agg(id) AS "userIds"
           FROM (
             SELECT id, is_reachable IS TRUE AS is_reachable,
               CASE WHEN is_on_duty THEN group_names ELSE '{}' END AS duty_group_names
             FROM users LEFT JOIN user_presence ON user_id = id
             WHERE disabled_at IS NULL AND (is_on_duty AND group_names && $1 OR id = ANY ($2))
           ) AS members
           GROUP BY duty_group_names, is_reachable`,
    values: [
      getUnique(steps.flatMap(step => step.groupNames)),
      getUnique(steps.flatMap(step => step.userIds ?? [])),
    ],
  });
  const unreachableIds = new Set(
    cohorts.flatMap(cohort => (cohort.isReachable ? [] : cohort.userIds)),
  );
  return {
    getMemberIds({ groupNames, userIds }) {
      const namedIds = new Set(userIds);
      return cohorts.flatMap(cohort => {
        if (cohort.groupNames.some(name => groupNames.includes(name))) return cohort.userIds;
        return namedIds.size > 0 ? cohort.userIds.filter(userId => namedIds.has(userId)) : [];
      });
    },
    isReachable: userId => !unreachableIds.has(userId),
  };
}
