import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  findFreePorts,
  getDatabaseUrl,
  Installation,
  ServerCli,
} from '../../dev/installation';

export { findFreePorts };

/** Runs `runTest` with two real servers on a copy of the template database. */
export async function runTestInstallation(
  { siteSections = {}, serverEnvironment = {} },
  runTest: (installation: Installation) => Promise<void>,
) {
  const databaseName = `klaxa_e2e_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName, process.env.E2E_TEMPLATE_DATABASE);
  const [primaryPort, standbyPort] = await findFreePorts(2);
  const installation = new Installation({
    cli: new ServerCli(getDatabaseUrl(databaseName), process.env.E2E_STATE_DIRECTORY),
    primaryPort,
    standbyPort,
    environment: {
      LOG_LEVEL: 'error',
      CORS_ORIGINS: process.env.E2E_PREVIEW_URL,
      ...serverEnvironment,
    },
  });
  try {
    await installation.applySite(siteSections);
    await installation.start();
    await runTest(installation);
  } finally {
    await installation.stop();
    await dropDatabase(databaseName);
  }
}

/** Moves an alarm's next deadline (escalation, clearing limit or expiry) earlier. */
export async function advanceAlarmDeadline(
  installation: Installation,
  alarmId: string,
  seconds: number,
) {
  await installation.query(
    'UPDATE alarms SET deadline_at = deadline_at - make_interval(secs => $2) WHERE id = $1',
    [alarmId, seconds],
  );
}
