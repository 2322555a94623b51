import type { AlarmSource } from './AlarmSource';
import type { Cluster } from './Cluster';
import { checkConvergence } from './convergence';
import { mapInBatches } from './mapInBatches';
import { createAlarmInput } from './Workload';

const CONCURRENT_REQUEST_COUNT = 25;

/**
 * Restores a backup under running servers and connected phones. Each phone must then show a cleared
 * alarm again, take back the lower version of an acknowledged one, and discard a newer one.
 */
export async function checkRestore(cluster: Cluster, source: AlarmSource): Promise<string[]> {
  const { phones, postgres } = cluster;
  const raiseAlarms = (label: string) =>
    mapInBatches(phones, CONCURRENT_REQUEST_COUNT, async phone => {
      const input = createAlarmInput(`${label} for ${phone.username}`, phone);
      return { phone, alarmId: await source.raiseAlarm(input) };
    });

  const alarmsToClear = await raiseAlarms('Cleared after the backup');
  const alarmsToAcknowledge = await raiseAlarms('Acknowledged after the backup');
  await postgres.createBackup();

  await mapInBatches(alarmsToClear, CONCURRENT_REQUEST_COUNT, ({ alarmId }) =>
    source.clearAlarm(alarmId),
  );
  for (const { phone, alarmId } of alarmsToAcknowledge) {
    await phone.queueAction({ type: 'ack', alarmId, signalRound: 1 });
  }
  await raiseAlarms('Raised after the backup');
  const problems = await checkConvergence(cluster);
  if (problems.length > 0) return problems.map(problem => `Before the restore: ${problem}`);

  await postgres.restoreBackup();
  await raiseAlarms('Raised after the restore');
  return checkConvergence(cluster);
}
