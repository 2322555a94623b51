import { z } from 'zod';
import { alertmanagerSchema } from '../../connectors/alertmanager/schema.js';
import { bacnetSchema } from '../../connectors/bacnet/schema.js';
import { espaSchema } from '../../connectors/espa/schema.js';
import { modbusSchema } from '../../connectors/modbus/schema.js';
import { mqttSchema } from '../../connectors/mqtt/schema.js';
import { requireUnique } from './common.js';

const connectorSchema = z.discriminatedUnion('protocol', [
  alertmanagerSchema,
  bacnetSchema,
  espaSchema,
  modbusSchema,
  mqttSchema,
]);

export const connectorsSchema = z
  .array(connectorSchema)
  .superRefine(requireUnique('name', connector => connector.name))
  .default([]);

export type ConnectorConfig = z.infer<typeof connectorSchema>;
