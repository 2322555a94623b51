import { z } from 'zod';
import type { Schemas } from '../../api/types.js';
import { nameSchema } from './common.js';

export const alarmTypeSchema = z.enum([
  'fire',
  'nurse',
  'bms',
  'intrusion',
  'lift',
  'it',
  'emergency',
  'video',
  'other',
] satisfies Schemas['AlarmType'][]);

export const alarmRankSchema = z.int().min(1).max(5);

const patternsSchema = z.array(z.string().trim().min(1).max(200)).min(1);

export const routingSchema = z.strictObject({
  rules: z
    .array(
      z.strictObject({
        types: z.array(alarmTypeSchema).min(1).optional(),
        priorities: z.array(alarmRankSchema).min(1).optional(),
        sources: patternsSchema.optional(),
        locations: patternsSchema.optional(),
        policy: nameSchema,
      }),
    )
    .default([]),
  fallbackPolicy: nameSchema,
});
