import { z } from 'zod';
import { requireUnique } from '../../site/sections/common.js';
import {
  connectorShape,
  pointNameSchema,
  pointSettingsShape,
  pollIntervalSchema,
  portSchema,
  silenceTimeoutSchema,
  validateLimits,
  validatePollInterval,
} from '../pointSchema.js';

const pointSchema = z
  .strictObject({
    ...pointSettingsShape,
    name: pointNameSchema,
    table: z.enum(['coil', 'discreteInput', 'holdingRegister', 'inputRegister']),
    /** The zero-based address on the wire: register 40001 has address 0. */
    address: z.int().min(0).max(65_535),
    dataType: z
      .enum(['int16', 'uint16', 'int32', 'uint32', 'float32', 'float64'])
      .default('uint16'),
    wordOrder: z.enum(['highFirst', 'lowFirst']).default('highFirst'),
    bit: z.int().min(0).max(15).optional(),
    scale: z.number().default(1),
    offset: z.number().default(0),
    /** For a point without limits. Every other value is an alarm. */
    normalValue: z.number().default(0),
    /** The raw value by which the device reports a broken sensor. */
    faultValue: z.number().optional(),
  })
  .superRefine(validateLimits);

export const modbusSchema = z
  .strictObject({
    ...connectorShape,
    protocol: z.literal('modbus'),
    host: z.string().min(1),
    port: portSchema.default(502),
    unitId: z.int().min(0).max(255).default(1),
    pollIntervalSec: pollIntervalSchema.default(2),
    silenceTimeoutSec: silenceTimeoutSchema.default(60),
    points: z
      .array(pointSchema)
      .min(1)
      .superRefine(requireUnique('name', point => point.name)),
  })
  .superRefine(validatePollInterval);

export type ModbusConfig = z.infer<typeof modbusSchema>;
export type ModbusPoint = ModbusConfig['points'][number];
