import { z } from 'zod';
import { hasUniqueValues } from './common.js';

const turnSchema = z.strictObject({
  urls: z
    .array(z.string().regex(/^turns?:[^\s/]+$/, 'must look like turn:turn.example.org:3478'))
    .min(1)
    .max(4),
  /** coturn's `static-auth-secret`. */
  secret: z.string().min(16),
  /** Sends all audio through the TURN server. */
  isRelayOnly: z.boolean().default(false),
});

const extensionSchema = z
  .union([z.string().trim(), z.int()])
  .transform(String)
  .pipe(z.string().regex(/^[0-9*#]{1,20}$/, 'must be an extension such as "8900"'));

export const voiceSchema = z
  .strictObject({
    turn: turnSchema.optional(),
    /** Conference rooms of the PBX. Each serves one fire conference at a time. */
    bridgeExtensions: z
      .array(extensionSchema)
      .refine(hasUniqueValues, 'extensions must be unique')
      .default([]),
  })
  .prefault({});
