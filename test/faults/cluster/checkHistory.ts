import type { History } from './History';
import type { PostgresPair } from './PostgresPair';
import { ESCALATING_STEP_TIMEOUT_SEC } from './site';

/** The violations of each invariant. */
export type Violations = Record<string, string[]>;

async function checkIntake(history: History, postgres: PostgresPair): Promise<string[]> {
  const rows = await postgres.query('SELECT message, array_agg(id) AS ids FROM alarms GROUP BY 1');
  const idsByMessage = new Map(rows.map(row => [row.message, row.ids.join()]));
  return history.acceptedAlarms
    .filter(({ id, message }) => idsByMessage.get(message) !== id)
    .map(({ id, message }) => `${message}: accepted ${id}, stored ${idsByMessage.get(message)}`);
}

function checkDelivery(history: History): string[] {
  return history.acceptedAlarms
    .filter(({ id }) => !history.deliveredAlarmIds.has(id))
    .map(({ id, message }) => `${message} (${id}) never arrived`);
}

async function checkActions(history: History, postgres: PostgresPair) {
  const rows = await postgres.query(
    `SELECT data->>'actionId' AS id, count(*)::int AS count, min(id)::float AS position
     FROM alarm_timeline WHERE type IN ('acknowledged', 'commented') GROUP BY 1
     UNION ALL
     SELECT id::text, count(*)::int, NULL FROM emergency_triggers GROUP BY 1`,
  );
  const effectsByActionId = new Map(rows.map(row => [row.id, row]));
  const lastPositions = new Map<string, number>();
  const countViolations: string[] = [];
  const orderViolations: string[] = [];

  for (const { username, frame } of history.actions) {
    const name = `${frame.type} ${frame.actionId} of ${username}`;
    const result = history.resultsByActionId.get(frame.actionId);
    // A second emergency arrives before the cancellation of the first, which is then refused.
    if (result?.status !== 'applied' && result?.code !== 'laterEmergency') {
      countViolations.push(`${name} has the result ${result?.code ?? 'none'}`);
    }
    if (frame.type === 'emergency.cancel') continue;
    const { count = 0, position } = effectsByActionId.get(frame.actionId) ?? {};
    if (count !== 1) countViolations.push(`${name} was applied ${count} times`);
    if (!position) continue;
    if (position < (lastPositions.get(username) ?? 0)) {
      orderViolations.push(`${name} was applied before an earlier action`);
    }
    lastPositions.set(username, position);
  }
  return { countViolations, orderViolations };
}

/** A timeout that fires twice gives an entry sooner than the step's timeout, or after clearing. */
async function checkEscalations(postgres: PostgresPair): Promise<string[]> {
  const rows = await postgres.query(
    `SELECT alarm_id, previous_type, extract(epoch FROM gap) AS gap_sec
     FROM (
       SELECT alarm_id, type, data, lag(type) OVER steps AS previous_type,
              occurred_at - lag(occurred_at) OVER steps AS gap
       FROM alarm_timeline WHERE type IN ('created', 'escalated', 'cleared')
       WINDOW steps AS (PARTITION BY alarm_id ORDER BY id)
     ) AS entries
     WHERE type = 'escalated' AND (previous_type = 'cleared'
       OR data->>'cause' IN ('timeout', 'policyRepeated') AND gap < make_interval(secs => $1))`,
    [ESCALATING_STEP_TIMEOUT_SEC],
  );
  return rows.map(row => `${row.alarm_id} escalated ${row.gap_sec} s after ${row.previous_type}`);
}

/** The workload clears each of its alarms, some of them through a deadline. */
export async function listActiveAlarms(postgres: PostgresPair): Promise<string[]> {
  const rows = await postgres.query(
    `SELECT message FROM alarms WHERE cleared_at IS NULL AND type <> 'emergency'`,
  );
  return rows.map(row => `${row.message} is still active`);
}

export async function checkHistory(history: History, postgres: PostgresPair): Promise<Violations> {
  const { countViolations, orderViolations } = await checkActions(history, postgres);
  return {
    'Each accepted alarm is stored once': await checkIntake(history, postgres),
    'Each accepted alarm reached its recipient': checkDelivery(history),
    'Each action was applied once': countViolations,
    'Actions were applied in order': orderViolations,
    'No escalation fired twice': await checkEscalations(postgres),
  };
}

export async function summariseHistory(history: History, postgres: PostgresPair) {
  const [{ escalationCount }] = await postgres.query(
    `SELECT count(*)::int AS "escalationCount" FROM alarm_timeline WHERE type = 'escalated'`,
  );
  return {
    faultCount: Object.values(history.faultCounts).reduce((sum, count) => sum + count, 0),
    alarmCount: history.acceptedAlarms.length,
    repeatedIntakeCount: history.repeatedIntakeCount,
    actionCount: history.actions.length,
    emergencyCount: history.actions.filter(({ frame }) => frame.type === 'emergency').length,
    escalationCount,
  };
}
