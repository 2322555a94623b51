import { Router } from 'express';
import type { NewAlarm } from '../alarms/alarmRecord.js';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import { getUserProfile } from '../auth/users.js';
import { queryOne, queryRows, runTransaction, type Transaction } from '../db/database.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { findUncoveredGroups } from './groupMembers.js';

const DEDUPE_KEY_PREFIX = 'klaxa:coverage:';
const CHECK_INTERVAL_MS = 2000;

function createCoverageAlarm(groupName: string): NewAlarm {
  return {
    type: 'it',
    level: 3,
    priority: 2,
    source: 'Klaxa',
    location: groupName,
    message: `Nobody in ${groupName} is on duty and reachable.`,
    messageText: { key: 'groupUncovered', parameters: { group: groupName } },
    dedupeKey: DEDUPE_KEY_PREFIX + groupName,
    policy: { canResolve: false },
  };
}

async function listAlarmedGroups(transaction: Transaction): Promise<string[]> {
  const rows = await queryRows<{ key: string }>(
    transaction,
    'SELECT dedupe_key AS key FROM alarms WHERE cleared_at IS NULL AND starts_with(dedupe_key, $1)',
    [DEDUPE_KEY_PREFIX],
  );
  return rows.map(({ key }) => key.slice(DEDUPE_KEY_PREFIX.length));
}

/** Keeps one alarm active for each required group that has no reachable member on duty. */
export function createCoverageModule({ db, site, alarms }: ServerContext): ServerModule {
  function getRequiredGroupNames(): string[] {
    return site.current.groups.filter(group => group.isRequired).map(group => group.name);
  }

  async function updateCoverageAlarms(transaction: Transaction): Promise<void> {
    const requiredNames = getRequiredGroupNames();
    // A server with an outdated site file would undo the other server's result.
    const { isClaimed } = await queryOne<{ isClaimed: boolean }>(
      transaction,
      `SELECT site_version = $1 AND pg_try_advisory_xact_lock(hashtext('coverage')) AS "isClaimed"
       FROM system_state`,
      [site.version],
    );
    if (!isClaimed) return;

    const uncoveredNames = await findUncoveredGroups(transaction, requiredNames);
    const alarmedNames = await listAlarmedGroups(transaction);
    for (const name of uncoveredNames) {
      if (!alarmedNames.includes(name)) await alarms.raise(transaction, createCoverageAlarm(name));
    }
    for (const name of alarmedNames) {
      const dedupeKey = DEDUPE_KEY_PREFIX + name;
      if (!uncoveredNames.includes(name)) await alarms.clear(transaction, { dedupeKey });
    }
  }

  const router = Router().get('/duty-coverage', async (request, response) => {
    const user = await getUserProfile(db, getSession(request).userId);
    const groupNames = getRequiredGroupNames().filter(name => user.groupNames.includes(name));
    response.json({
      soleGroupNames: user.isOnDuty ? await findUncoveredGroups(db, groupNames, user.id) : [],
    } satisfies Schemas['DutyCoverage']);
  });

  const run = () => runTransaction(db, updateCoverageAlarms);
  return { router, deadlineJobs: [{ name: 'coverage', intervalMs: CHECK_INTERVAL_MS, run }] };
}
