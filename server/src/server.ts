import { AlarmService } from './alarms/alarmService.js';
import { attributeToSettings, type Config } from './config.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createApp, type AppOptions } from './http/createApp.js';
import {
  closeHttpServer,
  createHttpServer,
  readTlsOptions,
  reloadCertificate,
  startListening,
} from './http/httpServer.js';
import { warmUpApp } from './http/warmUp.js';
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

export interface RunningServer {
  url: string;
  context: ServerContext;
  reloadCertificate(): Promise<void>;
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
    const tlsOptions = await readTlsOptions(config);
    const migrationNames = await attributeToSettings('DATABASE_URL', () =>
      migrateDatabase(config.DATABASE_URL, logger),
    );
    if (migrationNames.length > 0) logger.info({ migrationNames }, 'Migrations applied');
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

    // Before any transaction starts: loading the validator blocks the event loop.
    const routers = modules.flatMap(module => module.router ?? []);
    const app = createApp(context, routers, options);
    await warmUpApp(app);

    await bus.start();
    await Promise.all([site.refresh(), licence.refresh()]);
    for (const module of modules) {
      await module.start?.();
      stopSteps.push(() => module.stop?.());
    }
    const jobs = modules.flatMap(module => module.deadlineJobs ?? []);
    stopSteps.push(startDeadlineJobs(jobs, logger));

    const httpServer = createHttpServer(config, tlsOptions, app);
    const closeGateway = attachGateway(httpServer, context, modules);
    const url = await startListening(httpServer, config);
    stopSteps.push(async () => {
      await Promise.all([closeHttpServer(httpServer), closeGateway()]);
    });
    return { url, context, stop, reloadCertificate: () => reloadCertificate(httpServer, config) };
  } catch (error) {
    await stop();
    throw error;
  }
}
