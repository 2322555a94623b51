import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { AlarmService } from './alarms/alarmService.js';
import type { Config } from './config.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createApp, type AppOptions } from './http/createApp.js';
import { startDeadlineJobs } from './lib/deadlineJobs.js';
import { LicenceMonitor } from './licence/licenceMonitor.js';
import { readPublicKey } from './licence/licenceToken.js';
import type { Logger } from './logger.js';
import { moduleFactories } from './modules.js';
import { Bus } from './realtime/bus.js';
import { ConnectionRegistry } from './realtime/connections.js';
import { attachGateway } from './realtime/gateway.js';
import type { ServerContext } from './serverModule.js';
import { SiteStore } from './site/siteStore.js';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** Longer than the 60 s of common proxies, so that a request never meets a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Every phone reconnects at once after a restart. */
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  url: string;
  context: ServerContext;
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  logger: Logger,
  options: AppOptions = {},
): Promise<RunningServer> {
  const stopSteps: (() => Promise<void> | void)[] = [];
  async function stop(): Promise<void> {
    for (const stopStep of stopSteps.splice(0).reverse()) await stopStep();
  }

  try {
    const publicKey = await readPublicKey(config.LICENCE_PUBLIC_KEY_FILE);
    await migrateDatabase(config.DATABASE_URL, logger);
    const db = createDatabase(config.DATABASE_URL, logger);
    const deliveryDb = createDatabase(config.DATABASE_URL, logger, 6);
    const bus = new Bus(config.DATABASE_URL, deliveryDb, logger);
    stopSteps.push(
      () => db.end(),
      () => deliveryDb.end(),
      () => bus.stop(),
    );

    const site = await SiteStore.load(deliveryDb);
    const licence = new LicenceMonitor(deliveryDb, publicKey);
    const context: ServerContext = {
      config,
      logger,
      db,
      deliveryDb,
      site,
      licence,
      bus,
      connections: new ConnectionRegistry(),
      alarms: new AlarmService(site),
    };
    const modules = moduleFactories.map(createModule => createModule(context));

    await bus.start();
    await Promise.all([site.refresh(), licence.refresh()]);
    for (const module of modules) {
      await module.start?.();
      stopSteps.push(() => module.stop?.());
    }
    const jobs = modules.flatMap(module => module.deadlineJobs ?? []);
    stopSteps.push(startDeadlineJobs(jobs, logger));

    const routers = modules.flatMap(module => module.router ?? []);
    const httpServer = createServer(
      { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
      createApp(context, routers, options),
    );
    const closeGateway = attachGateway(httpServer, context, modules);
    httpServer.listen({ port: config.PORT, host: config.HOST, backlog: LISTEN_BACKLOG });
    await once(httpServer, 'listening');
    stopSteps.push(async () => {
      await Promise.all([closeHttpServer(httpServer), closeGateway()]);
    });
    return { url: getServerUrl(httpServer), context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Lets requests in flight finish, up to SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const forceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(forceTimer);
}

function getServerUrl(httpServer: Server): string {
  const address = httpServer.address();
  if (!address || typeof address === 'string') throw new Error('The server has no TCP address');
  const host = address.family === 'IPv6' ? `[${address.address}]` : address.address;
  return `http://${host}:${address.port}`;
}
