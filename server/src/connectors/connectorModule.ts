import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { AlarmEvent } from '../alarms/alarmService.js';
import { queryOne, runTransaction, type Transaction } from '../db/database.js';
import { findAlarmPoint } from '../points/pointRepository.js';
import { PointService } from '../points/pointService.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import type { ConnectorConfig } from '../site/sections/connectors.js';
import { createAlertmanagerRouter } from './alertmanager/router.js';
import {
  getWriteBackTarget,
  startConnectorSession,
  type ConnectorSession,
  type WriteBack,
} from './connectorSession.js';
import { claimLease, releaseLease } from './lease.js';
import { enqueueMessage } from './outbox.js';
import { retireUnconfiguredPoints } from './retirePoints.js';

const LEASE_RENEWAL_INTERVAL_MS = 1000;

async function enqueueWriteBack(transaction: Transaction, { alarm, entry }: AlarmEvent) {
  if (entry.type !== 'acknowledged' || !alarm.details?.plant?.pointId) return;
  const point = await findAlarmPoint(transaction, alarm.id);
  // A late acknowledgement of an earlier alarm must not acknowledge the point's newer report.
  if (!point?.reference?.isAckRequired || point.alarmId !== alarm.id) return;
  const user = await queryOne<{ name: string }>(
    transaction,
    'SELECT name FROM users WHERE id = $1',
    [entry.userId],
  );
  const payload: WriteBack = { reference: point.reference, userName: user.name };
  await enqueueMessage(transaction, { target: getWriteBackTarget(point.source), alarm, payload });
}

/** Runs each configured connector on whichever server holds its lease. */
export function createConnectorModule(context: ServerContext): ServerModule {
  const { db, site, licence, alarms, logger } = context;
  const points = new PointService(alarms);
  const sessions = new Map<string, ConnectorSession>();
  const pendingStops = new Map<string, Promise<void>>();
  let reconciledSiteVersion: number | undefined;

  /** Stopping can wait for a device, which must not delay the renewal of other leases. */
  function stopSession({ config: { name }, holderId, stop }: ConnectorSession): void {
    sessions.delete(name);
    const stopped = stop()
      .then(() => releaseLease(db, name, holderId))
      .catch((error: unknown) => logger.warn({ err: error, connector: name }, 'Stop failed'))
      .finally(() => pendingStops.delete(name));
    pendingStops.set(name, stopped);
  }

  async function runIfLeased(config: ConnectorConfig): Promise<void> {
    if (pendingStops.has(config.name)) return;
    const session = sessions.get(config.name);
    const holderId = session?.holderId ?? randomUUID();
    const isHeld = await runTransaction(db, transaction =>
      claimLease(transaction, config.name, holderId),
    );
    if (session && !isHeld) stopSession(session);
    if (!session && isHeld) {
      sessions.set(config.name, await startConnectorSession(context, points, { config, holderId }));
    }
  }

  async function reconcileSessions(): Promise<void> {
    const configs = licence.isValid ? site.current.connectors : [];
    for (const session of sessions.values()) {
      if (!configs.some(config => isDeepStrictEqual(config, session.config))) stopSession(session);
    }
    for (const config of configs) {
      await runIfLeased(config).catch((error: unknown) => {
        logger.error({ err: error, connector: config.name }, 'Connector lease was not renewed');
      });
    }
  }

  async function processDeadlines(): Promise<boolean> {
    if (!licence.isValid) return false;
    const { version, current } = site;
    if (version !== reconciledSiteVersion) {
      await retireUnconfiguredPoints(db, points, current.connectors);
      reconciledSiteVersion = version;
    }
    return runTransaction(db, transaction => points.processDeadline(transaction));
  }

  alarms.addListener(enqueueWriteBack);
  return {
    router: createAlertmanagerRouter(context, points),
    // Runs before the deadline jobs, so that the server's own downtime raises no silence alarm.
    start: reconcileSessions,
    deadlineJobs: [
      { name: 'connector leases', intervalMs: LEASE_RENEWAL_INTERVAL_MS, run: reconcileSessions },
      { name: 'point deadlines', run: processDeadlines },
    ],
    async stop() {
      sessions.forEach(stopSession);
      await Promise.all(pendingStops.values());
    },
  };
}
