import { ObjectType } from '@bacnet-js/client';
import { z } from 'zod';
import { requireUnique } from '../../site/sections/common.js';
import {
  connectorShape,
  pointNameSchema,
  pointSettingsShape,
  pollIntervalSchema,
  portSchema,
  silenceTimeoutSchema,
  validatePollInterval,
} from '../pointSchema.js';
import type { ObjectId } from './tags.js';

const BACNET_PORT = 47_808;
const MAX_INSTANCE = 4_194_302;

/** Formats an object as the standard's type name and the instance: `analog-input:3`. */
export function formatObjectId({ type, instance }: ObjectId): string {
  const typeName = ObjectType[type]?.toLowerCase().replaceAll('_', '-') ?? type;
  return `${typeName}:${instance}`;
}

/** Accepts `analog-input:3`, `analogInput 3`, `ANALOG_INPUT,3` and, for vendor types, `130:3`. */
export function parseObjectId(text: string): ObjectId | undefined {
  const [, typeText = '', instanceText] = /^(.+?)\s*[:, ]\s*(\d+)$/.exec(text.trim()) ?? [];
  const normaliseName = (name: string) => name.replace(/[-_ ]/g, '').toLowerCase();
  const type = /^\d+$/.test(typeText)
    ? Number(typeText)
    : Object.entries(ObjectType).find(
        ([name]) => normaliseName(name) === normaliseName(typeText),
      )?.[1];
  const instance = Number(instanceText);
  return typeof type === 'number' && type < 1024 && instance <= MAX_INSTANCE
    ? { type, instance }
    : undefined;
}

const objectSchema = z.string().transform((text, context) => {
  const objectId = parseObjectId(text);
  if (objectId) return formatObjectId(objectId);
  const message = `expected an object such as "analog-input:3", received "${text}"`;
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

const deviceSchema = z.strictObject({
  instance: z.int().min(0).max(MAX_INSTANCE),
  name: pointNameSchema,
  host: z.ipv4(),
  port: portSchema.default(BACNET_PORT),
  route: z
    .strictObject({
      network: z.int().min(1).max(65_534),
      mac: z.string().regex(/^([0-9a-f]{2}){1,7}$/i, 'expected hexadecimal bytes such as "0c"'),
    })
    .optional(),
  /** Applies to every object of the device. */
  defaults: z.strictObject(pointSettingsShape).default({}),
  points: z
    .array(z.strictObject({ ...pointSettingsShape, object: objectSchema, name: pointNameSchema }))
    .superRefine(requireUnique('object', point => point.object))
    .default([]),
});

export const bacnetSchema = z
  .strictObject({
    ...connectorShape,
    protocol: z.literal('bacnet'),
    listenHost: z.ipv4(),
    listenPort: portSchema.default(BACNET_PORT),
    processId: z.int().min(0).max(4_294_967_295).default(1),
    pollIntervalSec: pollIntervalSchema.default(30),
    silenceTimeoutSec: silenceTimeoutSchema.default(120),
    /** The highest BACnet priority of Klaxa's priorities 1 to 4. */
    priorityBands: z
      .array(z.int().min(0).max(255))
      .length(4)
      .refine(
        bands => bands.every((bound, index) => bound >= (bands[index - 1] ?? 0)),
        'priorityBands must be in ascending order',
      )
      .default([63, 127, 191, 223]),
    devices: z
      .array(deviceSchema)
      .min(1)
      .superRefine(requireUnique('instance', device => device.instance)),
  })
  .superRefine(validatePollInterval);

export type BacnetConfig = z.infer<typeof bacnetSchema>;
export type BacnetDevice = BacnetConfig['devices'][number];
