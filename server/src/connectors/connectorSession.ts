import { z } from 'zod';
import { runTransaction } from '../db/database.js';
import { startDeadlineJobs } from '../lib/deadlineJobs.js';
import { findAbnormalPoints } from '../points/pointRepository.js';
import type { PointService } from '../points/pointService.js';
import type { ServerContext } from '../serverModule.js';
import type { ConnectorConfig } from '../site/sections/connectors.js';
import { createDriver } from './createDriver.js';
import { createEventQueue } from './eventQueue.js';
import { verifyLease } from './lease.js';
import { sendDueMessages } from './outbox.js';
import type { SupervisedDevice } from './sourceEvent.js';
import { createHeartbeatEvent } from './supervision.js';

/** Heartbeats are stored at most this many times per silence timeout. */
const HEARTBEAT_WRITES_PER_TIMEOUT = 10;

const writeBackSchema = z.object({
  reference: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  userName: z.string(),
});

export type WriteBack = z.infer<typeof writeBackSchema>;

export function getWriteBackTarget(source: string): string {
  return `connector:${source}`;
}

/** One run of a connector, from acquiring its lease to losing it. */
export interface ConnectorSession {
  config: ConnectorConfig;
  /** New for each session, so that a regained lease does not validate events read before. */
  holderId: string;
  stop: () => Promise<void>;
}

export async function startConnectorSession(
  context: ServerContext,
  points: PointService,
  { config, holderId }: Pick<ConnectorSession, 'config' | 'holderId'>,
): Promise<ConnectorSession> {
  const { db } = context;
  const source = config.name;
  const logger = context.logger.child({ connector: source });
  const driver = createDriver(config);
  const lastHeartbeatAtMs = new Map<SupervisedDevice, number>();
  let isStopped = false;

  const reportEvent = createEventQueue(async event => {
    if (isStopped) throw new Error(`The connector ${source} was stopped`);
    await runTransaction(db, async transaction => {
      await verifyLease(transaction, source, holderId);
      await points.processEvent(transaction, source, event);
    });
  });

  function recordHeartbeat(deviceKey: string): void {
    const device = driver.supervisedDevices.find(({ key }) => key === deviceKey);
    if (!device) return;
    const minIntervalMs = (device.silenceTimeoutSec * 1000) / HEARTBEAT_WRITES_PER_TIMEOUT;
    if (performance.now() - (lastHeartbeatAtMs.get(device) ?? -Infinity) < minIntervalMs) return;
    lastHeartbeatAtMs.set(device, performance.now());
    reportEvent(createHeartbeatEvent(config, device)).catch((error: unknown) => {
      lastHeartbeatAtMs.delete(device);
      logger.warn({ err: error, device: device.name }, 'Heartbeat was not stored');
    });
  }

  // Each silence timeout restarts, because no server was receiving heartbeats until now.
  for (const device of driver.supervisedDevices) {
    await reportEvent({ ...createHeartbeatEvent(config, device), condition: 'unchanged' });
  }
  const listAbnormalPoints = () => findAbnormalPoints(db, source);
  const connector = driver.start({ logger, reportEvent, recordHeartbeat, listAbnormalPoints });

  const { acknowledgeReport } = connector;
  const target = getWriteBackTarget(source);
  const sendWriteBacks = () =>
    sendDueMessages(context, target, async ({ payload }) => {
      const { reference, userName } = writeBackSchema.parse(JSON.parse(payload));
      await acknowledgeReport?.(reference, userName);
    });
  const jobs = acknowledgeReport ? [{ name: target, run: sendWriteBacks }] : [];
  const stopWriteBacks = startDeadlineJobs(jobs, logger);

  logger.info('Connector started');
  return {
    config,
    holderId,
    async stop() {
      isStopped = true;
      await Promise.all([stopWriteBacks(), connector.stop()]);
      logger.info('Connector stopped');
    },
  };
}
