import { z } from 'zod';
import { nameSchema } from '../site/sections/common.js';
import { alarmRankSchema, alarmTypeSchema } from '../site/sections/routing.js';

export const portSchema = z.int().min(1).max(65_535);
/** YAML reads an unquoted extension, car or floor as a number. */
export const labelSchema = z.union([z.string().trim().min(1).max(100), z.int()]).transform(String);

const delaySecSchema = z.number().min(0).max(86_400);

/** The site file's settings for the alarm of one point. */
export const pointSettingsShape = {
  type: alarmTypeSchema.optional(),
  category: z
    .enum(['heating', 'ventilation', 'airConditioning', 'cooling', 'technical'])
    .optional(),
  priority: alarmRankSchema.optional(),
  level: alarmRankSchema.optional(),
  message: z.string().min(1).max(2000).optional(),
  location: z.string().max(200).optional(),
  lat: z.number().min(-90).max(90).optional(),
  lng: z.number().min(-180).max(180).optional(),
  requiresPin: z.boolean().optional(),
  bedTerminal: labelSchema.optional(),
  videoUrl: z
    .url({ protocol: /^https?$/ })
    .max(2000)
    .optional(),
  equipment: z.string().max(200).optional(),
  instructions: z.array(z.string().min(1).max(500)).max(20).optional(),
  zone: labelSchema.optional(),
  lift: z
    .strictObject({
      car: labelSchema,
      floor: labelSchema.optional(),
      extension: labelSchema.optional(),
    })
    .optional(),
  unit: z.string().max(20).optional(),
  lowLimit: z.number().optional(),
  highLimit: z.number().optional(),
  deadband: z.number().min(0).optional(),
  onDelaySec: delaySecSchema.optional(),
  offDelaySec: delaySecSchema.optional(),
};

export const pointNameSchema = z.string().trim().min(1).max(200);

export type PointSettings = z.infer<z.ZodObject<typeof pointSettingsShape>>;

export const connectorShape = {
  /** Also the `source` of the connector's alarms, which routing rules can match. */
  name: nameSchema,
  /** The priority of the alarm that reports a silent source. */
  silencePriority: alarmRankSchema.default(2),
};

export const pollIntervalSchema = z.number().min(0.1).max(3600);
export const silenceTimeoutSchema = z.int().min(5).max(604_800);

export function hasLimits({ lowLimit, highLimit }: PointSettings): boolean {
  return lowLimit !== undefined || highLimit !== undefined;
}

/** Refuses limits between which no value could ever return to normal. */
export function validateLimits(point: PointSettings, context: z.RefinementCtx): void {
  const { lowLimit = -Infinity, highLimit = Infinity, deadband = 0 } = point;
  if (lowLimit + deadband < highLimit) return;
  context.addIssue({
    code: 'custom',
    path: ['highLimit'],
    message: `highLimit (${highLimit}) must exceed lowLimit (${lowLimit}) plus deadband (${deadband})`,
  });
}

export function validatePollInterval(
  { pollIntervalSec, silenceTimeoutSec }: { pollIntervalSec: number; silenceTimeoutSec: number },
  context: z.RefinementCtx,
): void {
  if (silenceTimeoutSec >= 2 * pollIntervalSec) return;
  context.addIssue({
    code: 'custom',
    path: ['silenceTimeoutSec'],
    message: `silenceTimeoutSec (${silenceTimeoutSec}) must be at least twice pollIntervalSec (${pollIntervalSec})`,
  });
}
