import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Cluster } from './Cluster';

const CONVERGENCE_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 500;

/** Returns the problems that `listProblems` still finds after the timeout, or none. */
export async function waitForNoProblems(
  listProblems: () => string[] | Promise<string[]>,
): Promise<string[]> {
  const deadlineMs = performance.now() + CONVERGENCE_TIMEOUT_MS;
  for (;;) {
    const problems = await listProblems();
    if (problems.length === 0 || performance.now() > deadlineMs) return problems;
    await delay(POLL_INTERVAL_MS);
  }
}

async function listDivergentPhones({ postgres, phones }: Cluster): Promise<string[]> {
  const rows = await postgres.query(
    `SELECT username, json_object_agg(alarms.id, version) AS versions
     FROM alarms JOIN users ON users.id = ANY (recipient_ids)
     WHERE cleared_at IS NULL GROUP BY username`,
  );
  const versionsByUsername = new Map(rows.map(row => [row.username, row.versions]));
  return phones.flatMap(phone => {
    const { username, pendingActionCount, activeAlarmVersions } = phone;
    const expectedVersions = versionsByUsername.get(username) ?? {};
    if (!phone.isConnectedToBothServers) return `${username} is not connected to both servers`;
    if (pendingActionCount > 0) return `${username} has ${pendingActionCount} pending actions`;
    if (isDeepStrictEqual(activeAlarmVersions, expectedVersions)) return [];
    return `${username} has ${JSON.stringify(activeAlarmVersions)}, expected ${JSON.stringify(expectedVersions)}`;
  });
}

/** Waits until each phone has two sockets, an empty queue, and the database's active alarms. */
export function checkConvergence(cluster: Cluster): Promise<string[]> {
  return waitForNoProblems(() => listDivergentPhones(cluster));
}
