import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createSchemaParser } from '../../src/api/apiDocument.js';
import type { Schemas } from '../../src/api/types.js';
import { storeApiKey } from '../../src/auth/apiKeys.js';
import { generateSecret } from '../../src/auth/secrets.js';
import { hashPin, insertUser, type NewUser } from '../../src/auth/users.js';
import { loadConfig } from '../../src/config.js';
import { createDatabase, runTransaction, type Database } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { storeLicence } from '../../src/licence/licenceMonitor.js';
import {
  DAY_MS,
  generateLicenceKeys,
  issueLicence,
  type Licence,
} from '../../src/licence/licenceToken.js';
import { createLogger, type Logger } from '../../src/logger.js';
import { startServer, type RunningServer } from '../../src/server.js';
import type { SiteInput } from '../../src/site/siteSchema.js';
import { applySiteFile } from '../../src/site/siteStore.js';
import { TestClient } from './testClient.js';
import { createTestDatabase } from './testDatabase.js';
import { testSite } from './testSite.js';

export const TEST_PIN = '4711';

const parseAlarm = createSchemaParser('Alarm');
const parseAlarmWithTimeline = createSchemaParser('AlarmWithTimeline');
const parseSignIn = createSchemaParser('SignInSuccess');

export interface TestSystemOptions {
  /** Replaces sections of `testSite`. */
  site?: Partial<SiteInput>;
  environment?: Record<string, string>;
  logger?: Logger;
}

export type TestUser = Schemas['UserProfile'] & { token: string };
type UserFields = Partial<Omit<NewUser, 'pin'>>;

/** A temporary database with a site, a licence and an API key, and in-process servers on it. */
export class TestSystem {
  readonly apiKey = generateSecret();
  /** The running servers, in the order in which they were started. */
  readonly servers: RunningServer[] = [];
  private readonly clients: TestClient[] = [];
  private readonly pinHash = hashPin(TEST_PIN);

  constructor(
    readonly db: Database,
    readonly environment: Record<string, string>,
    private readonly privateKey: string,
    private readonly logger: Logger,
  ) {}

  get server(): RunningServer {
    const [server] = this.servers;
    if (!server) throw new Error('No server is running');
    return server;
  }

  async startServer(): Promise<RunningServer> {
    const config = loadConfig(this.environment);
    const server = await startServer(config, this.logger, { validateResponses: true });
    this.servers.push(server);
    return server;
  }

  async stopServer(server = this.server): Promise<void> {
    this.servers.splice(this.servers.indexOf(server), 1);
    await server.stop();
  }

  /** Resolves when every server has processed all that was committed before the call. */
  async flushDelivery(): Promise<void> {
    await Promise.all(this.servers.map(server => server.context.bus.probe()));
  }

  async applySite(sections: Partial<SiteInput> = {}): Promise<void> {
    const text = JSON.stringify({ ...testSite, ...sections });
    await runTransaction(this.db, transaction => applySiteFile(transaction, text));
    await this.flushDelivery();
  }

  async installLicence(fields: Partial<Licence> = {}): Promise<void> {
    const expiresAt = new Date(Date.now() + 365 * DAY_MS);
    const defaults = { organisation: 'Test Hospital', expiresAt, deviceLimit: 9999, graceDays: 0 };
    const token = await issueLicence({ ...defaults, ...fields }, this.privateKey);
    await runTransaction(this.db, transaction => storeLicence(transaction, token));
    await this.flushDelivery();
  }

  /** A supertest agent that sends `credential` (a session token or an API key) as the bearer. */
  request(credential?: string, server = this.server) {
    const agent = supertest.agent(server.url);
    return credential ? agent.auth(credential, { type: 'bearer' }) : agent;
  }

  /** Adds a user whose PIN is TEST_PIN, without signing in. */
  async addUser(fields: UserFields = {}): Promise<Schemas['UserProfile']> {
    const { username = `user-${randomUUID()}` } = fields;
    const defaults = { username, name: username, groupNames: [], pinHash: await this.pinHash };
    return insertUser(this.db, { ...defaults, ...fields });
  }

  async signIn(username: string, deviceId: string = randomUUID()): Promise<TestUser> {
    const body = { username, pin: TEST_PIN, deviceId };
    const response = await this.request().post('/auth/login').send(body).expect(200);
    const { user, token } = parseSignIn(response.body);
    return { ...user, token };
  }

  /** Adds a user and signs in: on duty, but unreachable until `connect`. */
  async addSignedInUser(fields: UserFields = {}): Promise<TestUser> {
    return this.signIn((await this.addUser(fields)).username);
  }

  async openSocket(server = this.server): Promise<TestClient> {
    const client = await TestClient.open(server.url);
    this.clients.push(client);
    return client;
  }

  /** Opens a socket and waits for the end of the synchronisation. */
  async connect(
    { token }: { token: string },
    options: { server?: RunningServer; hello?: Partial<Schemas['HelloFrame']> } = {},
  ): Promise<TestClient> {
    const client = await this.openSocket(options.server);
    client.sendHello(token, options.hello);
    await client.waitForFrame('sync', frame => frame.isComplete);
    return client;
  }

  /** Adds a user who is on duty and connected. */
  async addConnectedUser(
    fields: UserFields = {},
    server = this.server,
  ): Promise<TestUser & { client: TestClient }> {
    const user = await this.addSignedInUser(fields);
    return { ...user, client: await this.connect(user, { server }) };
  }

  /** Posts a nurse call, unless `fields` says otherwise. */
  async raiseAlarm(
    fields: Partial<Schemas['AlarmInput']> = {},
    server = this.server,
  ): Promise<Schemas['Alarm']> {
    const body = { ...testAlarmInput, ...fields };
    const response = await this.request(this.apiKey, server).post('/alarms').send(body);
    if (!response.ok) throw new Error(`POST /alarms returned ${response.status}: ${response.text}`);
    return parseAlarm(response.body);
  }

  /** Reads an alarm and its timeline with the API key. */
  async getAlarm(alarmId: string): Promise<Schemas['AlarmWithTimeline']> {
    const response = await this.request(this.apiKey).get(`/alarms/${alarmId}`).expect(200);
    return parseAlarmWithTimeline(response.body);
  }

  /** Simulates the passing of time by moving the alarm's deadline back. */
  async advanceAlarm(alarmId: string, durationSec: number): Promise<void> {
    await runTransaction(this.db, transaction =>
      transaction.query(
        'UPDATE alarms SET deadline_at = deadline_at - make_interval(secs => $2) WHERE id = $1',
        [alarmId, durationSec],
      ),
    );
  }

  async stop(): Promise<void> {
    await Promise.all(this.clients.map(client => client.close()));
    await Promise.all(this.servers.splice(0).map(server => server.stop()));
    await this.db.end();
  }
}

export const testAlarmInput = {
  type: 'nurse',
  level: 2,
  priority: 3,
  message: 'Patient call',
  location: 'Ward 3, room 12',
} satisfies Schemas['AlarmInput'];

/** Starts a system with one server. The caller calls `stop`, e.g. in `afterAll`. */
export async function startTestSystem(
  options: TestSystemOptions = {},
): Promise<{ system: TestSystem; stop: () => Promise<void> }> {
  const { logger = createLogger(process.env.LOG_LEVEL ?? 'error') } = options;
  const database = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'klaxa-test-'));
  const publicKeyFile = join(directory, 'licence-public.pem');
  const { privateKey, publicKey } = await generateLicenceKeys();
  const environment = {
    DATABASE_URL: database.url,
    LICENCE_PUBLIC_KEY_FILE: publicKeyFile,
    PORT: '0',
    ...options.environment,
  };
  const db = createDatabase(database.url, logger);
  const system = new TestSystem(db, environment, privateKey, logger);
  async function stop(): Promise<void> {
    await system.stop();
    await Promise.all([database.drop(), rm(directory, { recursive: true })]);
  }

  try {
    await writeFile(publicKeyFile, publicKey);
    await migrateDatabase(database.url, logger);
    await system.applySite(options.site);
    await system.installLicence();
    await storeApiKey(db, 'Test source', system.apiKey);
    await system.startServer();
  } catch (error) {
    await stop();
    throw error;
  }
  return { system, stop };
}

/** Starts a system with one server, for the current test only. */
export async function createTestSystem(options: TestSystemOptions = {}): Promise<TestSystem> {
  const { system, stop } = await startTestSystem(options);
  onTestFinished(stop);
  return system;
}
