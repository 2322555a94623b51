import { z } from 'zod';
import type { Schemas } from '../../api/types.js';
import { hasUniqueValues } from './common.js';
import { alarmRankSchema, alarmTypeSchema } from './routing.js';

const MAX_RULE_COUNT = 100;

const soundNameSchema = z.enum([
  'fire',
  'emergency',
  'intrusion',
  'high',
  'medium',
  'low',
  'information',
] satisfies Schemas['AlarmSoundName'][]);

const ruleSchema = z
  .strictObject({
    type: alarmTypeSchema,
    level: alarmRankSchema.optional(),
    priority: alarmRankSchema.optional(),
    sound: soundNameSchema.optional(),
    file: z.string().trim().min(1).max(500).optional(),
  })
  .refine(
    ({ level, priority }) => (level === undefined) === (priority === undefined),
    'level and priority must be given together',
  )
  .refine(({ sound, file }) => sound ?? file, 'needs sound or file');

export const soundRulesSchema = z
  .array(ruleSchema)
  .max(MAX_RULE_COUNT)
  .refine(
    rules => hasUniqueValues(rules.map(rule => [rule.type, rule.level, rule.priority].join())),
    'two rules have the same type, level and priority',
  )
  .default([]);
