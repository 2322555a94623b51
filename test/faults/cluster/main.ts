import { parseArgs } from 'node:util';
import { buildServer } from '../../../dev/installation';
import { AlarmSource } from './AlarmSource';
import { checkHistory, listActiveAlarms, summariseHistory, type Violations } from './checkHistory';
import { checkRestore } from './checkRestore';
import { Cluster } from './Cluster';
import { checkConvergence, waitForNoProblems } from './convergence';
import { FaultInjector } from './FaultInjector';
import { History } from './History';
import { createRandom } from './random';
import { createSchedule, type ScheduleSize } from './schedule';
import { Workload } from './Workload';

const PROGRESS_INTERVAL_MS = 30_000;
const MAX_PRINTED_VIOLATION_COUNT = 5;

interface RunSize extends ScheduleSize {
  alarmsPerSec: number;
  /** After the last fault, the load continues up to this count or to `maxDurationSec`. */
  targetAlarmCount: number;
  maxDurationSec: number;
}

const SHORT_RUN: RunSize = {
  durationSec: 30,
  phoneCount: 200,
  serverFaultCount: 5,
  databaseFaultCount: 3,
  phoneFaultCount: 60,
  alarmsPerSec: 60,
  targetAlarmCount: 1000,
  maxDurationSec: 45,
};

const LONG_RUN: RunSize = {
  durationSec: 990,
  phoneCount: 200,
  serverFaultCount: 50,
  databaseFaultCount: 12,
  phoneFaultCount: 960,
  alarmsPerSec: 110,
  targetAlarmCount: 100_000,
  maxDurationSec: 1080,
};

function logProgress(text: string): void {
  console.log(`${Math.round(process.uptime())} s: ${text}`);
}

async function runFaults(cluster: Cluster, history: History, size: RunSize, seed: string) {
  const source = new AlarmSource(cluster, history);
  const workload = new Workload(source, cluster.phones, history, createRandom(`load ${seed}`));
  const injector = new FaultInjector(cluster, history);
  const progressTimer = setInterval(() => {
    const { startedCount, unfinishedCount } = workload;
    const { length: errorCount } = history.errors;
    logProgress(`${startedCount} alarms, ${unfinishedCount} unfinished, ${errorCount} errors`);
  }, PROGRESS_INTERVAL_MS);

  let hasScheduleEnded = false;
  const deadlineMs = performance.now() + size.maxDurationSec * 1000;
  const isDone = () =>
    hasScheduleEnded &&
    (workload.startedCount >= size.targetAlarmCount || performance.now() > deadlineMs);
  const schedule = createSchedule(size, createRandom(`faults ${seed}`));
  await Promise.all([
    injector.runSchedule(schedule).then(() => (hasScheduleEnded = true)),
    workload.run(size.alarmsPerSec, isDone),
  ]);
  await Promise.all([
    injector.checkServerRunning('primary'),
    injector.checkServerRunning('standby'),
  ]);
  clearInterval(progressTimer);
  logProgress('The faults and the load have ended');

  const violations: Violations = {
    'Each alarm was delivered, escalated if unanswered, and cleared': await waitForNoProblems(() =>
      workload.unfinishedCount > 0
        ? [`${workload.unfinishedCount} alarms are unfinished`]
        : listActiveAlarms(cluster.postgres),
    ),
    'The phones converged after the faults': await checkConvergence(cluster),
    ...(await checkHistory(history, cluster.postgres)),
  };
  console.table({ ...history.faultCounts, ...(await summariseHistory(history, cluster.postgres)) });
  printViolations(violations);

  const finalViolations: Violations = {
    'The phones converged after a restore': await checkRestore(cluster, source),
    'Nobody was signed out': history.signOuts,
    'No app, request or server failed unexpectedly': history.errors,
  };
  printViolations(finalViolations);
  return Object.values({ ...violations, ...finalViolations }).flat().length;
}

function printViolations(violations: Violations): void {
  for (const [invariant, messages] of Object.entries(violations)) {
    if (messages.length === 0) console.log(`PASS ${invariant}`);
    else console.log(`FAIL ${invariant}: ${messages.length} violations`);
    messages.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach(text => console.log(`     ${text}`));
  }
}

async function runSuite(): Promise<number> {
  const { values } = parseArgs({
    options: { long: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
  });
  const size = values.long ? LONG_RUN : SHORT_RUN;
  await buildServer();
  const history = new History();
  const cluster = await Cluster.create(size.phoneCount, history);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void cluster.stop().finally(() => process.exit(1)));
  }
  try {
    await cluster.start();
    logProgress(`${size.phoneCount} phones are signed in; seed ${values.seed}`);
    const violationCount = await runFaults(cluster, history, size, values.seed);
    logProgress(`${violationCount} violations`);
    return violationCount === 0 ? 0 : 1;
  } finally {
    await cluster.stop();
  }
}

// The exit also closes the proxies, and ends the retries that a failed run leaves.
runSuite().then(
  exitCode => process.exit(exitCode),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
