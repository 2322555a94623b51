import { z } from 'zod';
import { groupNamesSchema, hasUniqueValues, nameSchema } from './common.js';
import { alarmRankSchema, alarmTypeSchema } from './routing.js';

const MINUTES_PER_YEAR = 365 * 24 * 60;

function hasUniqueIds(templates: { id: string }[]): boolean {
  return hasUniqueValues(templates.map(template => template.id));
}

export const taskTemplatesSchema = z
  .array(
    z.strictObject({
      id: nameSchema,
      title: z.string().trim().min(1).max(200),
      description: z.string().trim().max(2000).default(''),
      groupNames: groupNamesSchema,
      requiresPin: z.boolean().default(false),
      dueInMin: z.int().min(1).max(MINUTES_PER_YEAR).optional(),
    }),
  )
  .refine(hasUniqueIds, 'ids must be unique')
  .default([]);

export const alarmTemplatesSchema = z
  .array(
    z.strictObject({
      id: nameSchema,
      message: z.string().trim().min(1).max(2000),
      type: alarmTypeSchema,
      level: alarmRankSchema.default(1),
      priority: alarmRankSchema,
      raisedBy: z.strictObject({ groupNames: groupNamesSchema }),
      /** Replace the first step of the routed policy. */
      groupNames: groupNamesSchema.optional(),
    }),
  )
  .refine(hasUniqueIds, 'ids must be unique')
  .default([]);
