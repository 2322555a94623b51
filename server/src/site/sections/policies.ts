import { z } from 'zod';
import { groupNamesSchema, nameSchema } from './common.js';

const MAX_DURATION_SEC = 7 * 24 * 3600;
export const DEFAULT_STEP_TIMEOUT_SEC = 60;

const durationSchema = z.int().min(1).max(MAX_DURATION_SEC);

export const policySettingsSchema = z.strictObject({
  responseMode: z.enum(['first', 'all', 'none']).default('first'),
  requiredResponderCount: z.int().min(1).max(1000).default(1),
  requiresPin: z.boolean().default(false),
  canResolve: z.boolean().default(false),
  clearTimeoutSec: durationSchema.nullable().default(1800),
  expirySec: durationSchema.default(3600),
});

const stepSchema = z.strictObject({
  groupNames: groupNamesSchema,
  timeoutSec: durationSchema.default(DEFAULT_STEP_TIMEOUT_SEC),
});

export const policiesSchema = z.record(
  nameSchema,
  policySettingsSchema.extend({ steps: z.array(stepSchema).min(1).max(20) }),
);
