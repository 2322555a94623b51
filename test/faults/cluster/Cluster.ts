import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePorts, ServerCli } from '../../../dev/installation';
import { ServerProcess } from '../../../dev/installation/ServerProcess';
import type { ServerRole } from '../../../src/shared/api';
import type { History } from './History';
import { mapInBatches } from './mapInBatches';
import { Phone } from './Phone';
import { PostgresPair } from './PostgresPair';
import { createSite, createStaffCsv, listUsernames } from './site';

const CONCURRENT_SIGN_IN_COUNT = 4;
/** Sound, notifications and receipts cost a third of a phone's CPU time, so every tenth has them. */
const ANNUNCIATION_INTERVAL = 10;

/** Two servers, PostgreSQL with a replica, and the signed-in phones. */
export class Cluster {
  apiKey = '';

  private constructor(
    readonly postgres: PostgresPair,
    readonly servers: Record<ServerRole, ServerProcess>,
    readonly phones: Phone[],
    private readonly cli: ServerCli,
    private readonly directory: string,
  ) {}

  static async create(phoneCount: number, history: History): Promise<Cluster> {
    const [primaryPort = 0, standbyPort = 0, databasePort = 0, replicaPort = 0] =
      await findFreePorts(4);
    const directory = await mkdtemp(join(tmpdir(), 'klaxa-faults-'));
    const postgres = new PostgresPair(databasePort, replicaPort);
    const cli = new ServerCli(postgres.url, directory);
    const createServer = (role: ServerRole, port: number) =>
      new ServerProcess(port, {
        ...cli.environment,
        // Identifies each server's connections in pg_stat_activity.
        DATABASE_URL: `${postgres.url}?application_name=${role}`,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      });
    const servers = {
      primary: createServer('primary', primaryPort),
      standby: createServer('standby', standbyPort),
    };
    const phones = listUsernames(phoneCount).map(
      (username, index) =>
        new Phone(username, history, { hasAnnunciation: index % ANNUNCIATION_INTERVAL === 0 }),
    );
    return new Cluster(postgres, servers, phones, cli, directory);
  }

  async start(): Promise<void> {
    const { cli, phones } = this;
    const { primary, standby } = this.servers;
    const usernames = phones.map(phone => phone.username);
    const staffPath = join(this.directory, 'staff.csv');
    await writeFile(staffPath, createStaffCsv(usernames));

    await this.postgres.start();
    await cli.run(['migrate']);
    await Promise.all([
      cli.installLicence('valid'),
      cli.applySite(createSite(usernames, primary.url, standby.url)),
    ]);
    [this.apiKey] = await Promise.all([
      cli.run(['api-key', 'create', 'Fault test']),
      cli.run(['user', 'import', staffPath]),
      primary.start(),
      standby.start(),
    ]);
    await mapInBatches(phones, CONCURRENT_SIGN_IN_COUNT, phone =>
      phone.signIn(primary.url, standby.url),
    );
  }

  async stop(): Promise<void> {
    this.phones.forEach(phone => phone.stopApp());
    await Promise.all(Object.values(this.servers).map(server => server.kill()));
    await this.postgres.stop();
    await rm(this.directory, { recursive: true, force: true });
  }
}
