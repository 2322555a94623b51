import { runTransaction, type Database } from '../db/database.js';
import type { Point } from '../points/point.js';
import { findActivePoints, lockPointById } from '../points/pointRepository.js';
import type { PointService } from '../points/pointService.js';
import type { ConnectorConfig } from '../site/sections/connectors.js';
import { createDriver } from './createDriver.js';
import type { ConnectorDriver } from './sourceEvent.js';
import { getSupervisionPointKey, isSupervisionPointKey } from './supervision.js';

function isConfigured({ key }: Point, driver?: ConnectorDriver): boolean {
  if (!driver) return false;
  return isSupervisionPointKey(key)
    ? driver.supervisedDevices.some(device => getSupervisionPointKey(device) === key)
    : driver.hasPoint(key);
}

/** Clears the alarms of points that left the site file, because no source would ever clear them. */
export async function retireUnconfiguredPoints(
  db: Database,
  points: PointService,
  configs: ConnectorConfig[],
): Promise<void> {
  const drivers = new Map(configs.map(config => [config.name, createDriver(config)]));
  for (const candidate of await findActivePoints(db)) {
    if (isConfigured(candidate, drivers.get(candidate.source))) continue;
    await runTransaction(db, async transaction => {
      const point = await lockPointById(transaction, candidate.id);
      if (!point) return;
      await points.clearAlarm(transaction, point, { cause: 'expired' });
      point.condition = 'normal';
      point.silenceDueAt = null;
      await points.reconcileAlarm(transaction, point, 'none');
    });
  }
}
