import { z } from 'zod';
import { nameSchema, requireUnique } from './common.js';
import { alarmTypeSchema } from './routing.js';

const WEBHOOK_EVENTS = ['acknowledged', 'escalated', 'cleared'] as const;

const webhookSchema = z.strictObject({
  name: nameSchema,
  url: z
    .url({ protocol: /^https?$/ })
    .refine(url => !/^[^/]*\/\/[^/]*@/.test(url), 'url must not contain credentials'),
  secret: z.string().min(24),
  events: z
    .array(z.enum(WEBHOOK_EVENTS))
    .min(1)
    .default([...WEBHOOK_EVENTS]),
  types: z.array(alarmTypeSchema).min(1).optional(),
  sources: z.array(z.string().min(1)).min(1).optional(),
});

export const webhooksSchema = z
  .array(webhookSchema)
  .superRefine(requireUnique('name', webhook => webhook.name))
  .default([]);

export type WebhookConfig = z.infer<typeof webhookSchema>;
