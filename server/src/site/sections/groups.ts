import { z } from 'zod';
import { hasUniqueValues, nameSchema } from './common.js';

export const groupsSchema = z
  .array(z.strictObject({ name: nameSchema, isRequired: z.boolean().default(false) }))
  .min(1)
  .refine(groups => hasUniqueValues(groups.map(group => group.name)), 'names must be unique');
