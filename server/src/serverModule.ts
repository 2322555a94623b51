import type { Router } from 'express';
import type { AlarmService } from './alarms/alarmService.js';
import type { Schemas } from './api/types.js';
import type { Session } from './auth/sessions.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { DeadlineJob } from './lib/deadlineJobs.js';
import type { LicenceMonitor } from './licence/licenceMonitor.js';
import type { Logger } from './logger.js';
import type { Bus } from './realtime/bus.js';
import type { Connection, ConnectionRegistry } from './realtime/connections.js';
import type { FrameHandler } from './realtime/frameHandlers.js';
import type { SiteStore } from './site/siteStore.js';

/** The services that every domain receives. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  db: Database;
  /** Reserved for intake and for the reads of bus subscribers. Never wait for a row lock on it. */
  deliveryDb: Database;
  site: SiteStore;
  licence: LicenceMonitor;
  /** Messages between the servers. To send a frame to users, see `sendToUsers`. */
  bus: Bus;
  /** The sockets of this server only. */
  connections: ConnectionRegistry;
  alarms: AlarmService;
}

export interface SyncRequest {
  session: Session;
  /** The records that the app holds as active. All versions are 0 if its epoch differs. */
  alarmVersions: Record<string, number>;
  taskVersions: Record<string, number>;
}

export type SyncRecords = Partial<Pick<Schemas['SyncFrame'], 'alarms' | 'tasks' | 'discardIds'>>;

/** What a domain contributes to the server. modules.ts lists the domains. */
export interface ServerModule {
  /** Runs after authentication and validation against openapi.yaml. */
  router?: Router;
  /** Made with `defineAction` or `defineFrame`. */
  frameHandlers?: FrameHandler[];
  deadlineJobs?: DeadlineJob[];
  getSyncRecords?(request: SyncRequest): Promise<SyncRecords>;
  /** Runs once the socket is authenticated and synchronised. */
  onConnect?(connection: Connection): Promise<void> | void;
  onDisconnect?(connection: Connection): Promise<void> | void;
  start?(): Promise<void> | void;
  stop?(): Promise<void> | void;
}

export type ServerModuleFactory = (context: ServerContext) => ServerModule;
