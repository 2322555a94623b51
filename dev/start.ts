/**
 * `npm run dev`: starts both servers, Metro and the browser preview. `--reset` seeds again, and
 * `--pbx` starts a real PBX in place of the stand-in.
 */
import { spawn } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import credentials from './credentials.json';
import {
  buildServer,
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  Installation,
  ServerCli,
} from './installation';
import { startMailListener } from './installation/mailListener';
import { createPanelApi } from './panel/panelApi';
import { createServerSections } from './panel/serverSections';
import { TestPbx } from './pbx/TestPbx';
import { createPlantSection } from './plant/plantSection';
import { seedPlant } from './plant/seedPlant';
import { SimulatedPlant } from './plant/SimulatedPlant';
import { seedHospital } from './seed/seedHospital';

const DATABASE_NAME = 'klaxa_dev';
const STATE_DIRECTORY = join(__dirname, '.state');
const PORTS = { primary: 4000, standby: 4001, metro: 8081, preview: 5173 };

async function startInstallation(installation: Installation, plant: SimulatedPlant): Promise<void> {
  if (process.argv.includes('--reset')) await dropDatabase(DATABASE_NAME);
  const isNewDatabase = !(await hasDatabase(DATABASE_NAME));
  if (isNewDatabase) await createDatabase(DATABASE_NAME);
  try {
    await mkdir(STATE_DIRECTORY, { recursive: true });
    await installation.cli.run(['migrate']);
    await Promise.all([
      installation.cli.installLicence('valid'),
      installation.applySite(plant.siteSections),
    ]);
    if (isNewDatabase) await installation.cli.addTestLogins();
    await installation.start();
    if (isNewDatabase) {
      await seedHospital(installation);
      await seedPlant(installation, plant);
    }
  } catch (error) {
    // A partly seeded database would be taken for a complete one at the next start.
    if (isNewDatabase) await dropDatabase(DATABASE_NAME);
    throw error;
  }
}

async function startPreview(installation: Installation, plant: SimulatedPlant): Promise<void> {
  const { createServer } = await import('vite');
  const panelApi = createPanelApi([
    ...createServerSections(installation),
    createPlantSection(plant),
  ]);
  const server = await createServer({
    configFile: join(__dirname, 'preview/vite.config.mts'),
    logLevel: 'warn',
    server: { host: '127.0.0.1', port: PORTS.preview, strictPort: true },
    plugins: [
      {
        name: 'dev-panel',
        configureServer: ({ middlewares }) => {
          middlewares.use('/dev-panel', panelApi);
          middlewares.use('/never-answers', () => undefined);
        },
      },
    ],
  });
  // Vite watches a file outside its root singly, and misses its replacement by git or an editor.
  server.watcher.add([join(__dirname, '../src'), join(__dirname, 'fakes')]);
  await server.listen();
}

function startMetro() {
  const options = ['--dev-client', '--offline', '--port', String(PORTS.metro)];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...options], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function printAddresses({ primary, standby }: Installation): void {
  const [login] = credentials.users;
  console.log(`
  Preview   http://localhost:${PORTS.preview}
  Primary   ${primary.url}
  Standby   ${standby.url}
  Metro     http://localhost:${PORTS.metro}

  Sign in to 127.0.0.1:${PORTS.primary} as ${login?.username} with PIN ${login?.pin}.
  More logins and the API key are in dev/credentials.json.
`);
}

async function main(): Promise<void> {
  const mailListener = await startMailListener(message => console.log(`\nE-mail\n${message}`));
  const installation = new Installation({
    cli: new ServerCli(getDatabaseUrl(DATABASE_NAME), STATE_DIRECTORY),
    primaryPort: PORTS.primary,
    standbyPort: PORTS.standby,
    environment: {
      ...mailListener.environment,
      CORS_ORIGINS: `http://localhost:${PORTS.preview},http://127.0.0.1:${PORTS.preview}`,
    },
  });
  const metro = startMetro();
  const pbx = process.argv.includes('--pbx') ? new TestPbx() : undefined;
  async function stopProcesses(exitCode: number): Promise<void> {
    metro.kill();
    await Promise.all([installation.stop(), pbx?.stop()]);
    process.exit(exitCode);
  }
  process.on('SIGINT', () => stopProcesses(0)).on('SIGTERM', () => stopProcesses(0));

  try {
    console.log('Building the server and preparing the database…');
    await buildServer();
    // It exits when this process does.
    const plant = await SimulatedPlant.start(installation);
    await startInstallation(installation, plant);
    await pbx?.start();
    await pbx?.connectInstallation(installation);
    await startPreview(installation, plant);
    printAddresses(installation);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    await stopProcesses(1);
  }
}

void main();
