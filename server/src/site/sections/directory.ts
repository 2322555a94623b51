import { z } from 'zod';
import type { Schemas } from '../../api/types.js';
import { phoneNumberSchema } from '../../telephony/phoneNumbers.js';
import { hasUniqueValues, nameSchema } from './common.js';

const entryKindSchema = z.enum([
  'person',
  'room',
  'bedTerminal',
  'lift',
  'service',
] satisfies Schemas['DirectoryEntryKind'][]);

const entrySchema = z.strictObject({
  name: nameSchema,
  kind: entryKindSchema.default('service'),
  numbers: z.array(phoneNumberSchema).min(1).max(5),
  department: nameSchema.optional(),
  room: z.union([nameSchema, z.int().transform(String)]).optional(),
  isFavourite: z.boolean().optional(),
});

export type DirectoryInput = z.output<typeof entrySchema>;

export const directorySchema = z
  .array(entrySchema)
  .max(10_000)
  .refine(
    entries => hasUniqueValues(entries.map(({ name, numbers }) => `${name}/${numbers[0]}`)),
    'an entry is listed twice',
  )
  .default([]);
