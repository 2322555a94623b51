import type { ConnectorConfig } from '../site/sections/connectors.js';
import { createBacnetDriver } from './bacnet/driver.js';
import { createEspaDriver } from './espa/driver.js';
import { createModbusDriver } from './modbus/driver.js';
import { createMqttDriver } from './mqtt/driver.js';
import type { ConnectorDriver } from './sourceEvent.js';
import { listSupervisedPeers } from './supervision.js';

export function createDriver(config: ConnectorConfig): ConnectorDriver {
  switch (config.protocol) {
    case 'bacnet':
      return createBacnetDriver(config);
    case 'espa':
      return createEspaDriver(config);
    case 'modbus':
      return createModbusDriver(config);
    case 'mqtt':
      return createMqttDriver(config);
    case 'alertmanager':
      // Its events arrive over HTTP, so only its supervision needs starting.
      return {
        supervisedDevices: listSupervisedPeers(config),
        hasPoint: () => true,
        start: () => ({ stop: () => Promise.resolve() }),
      };
  }
}
