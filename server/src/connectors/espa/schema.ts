import { z } from 'zod';
import {
  connectorShape,
  labelSchema,
  pointSettingsShape,
  portSchema,
  silenceTimeoutSchema,
} from '../pointSchema.js';

export function compileRulePattern(pattern: string): RegExp {
  return new RegExp(pattern, 'i');
}

const patternSchema = z.string().superRefine((pattern, context) => {
  try {
    compileRulePattern(pattern);
  } catch (error) {
    context.addIssue({ code: 'custom', message: String(error) });
  }
});

const ruleSchema = z.strictObject({
  ...pointSettingsShape,
  /** A regular expression over the display text. Its named groups fill `{placeholders}`. */
  pattern: patternSchema.default(''),
  callAddress: labelSchema.optional(),
  beepCode: labelSchema.optional(),
  /** Calls with the same key are one alarm. Default: the display text. */
  key: z.string().min(1).max(200).optional(),
  action: z.enum(['raise', 'reset', 'ignore']).default('raise'),
});

export const espaSchema = z.strictObject({
  ...connectorShape,
  protocol: z.literal('espa'),
  host: z.string().min(1),
  port: portSchema,
  /** Klaxa's station address. The calling system is the control station, normally 1. */
  address: z.int().min(0).max(9).default(2),
  /** The calling system selects Klaxa without polling itself first. */
  selectsWithoutPoll: z.boolean().default(false),
  /** The calling system resets its calls. Otherwise responders resolve them. */
  sendsResets: z.boolean().default(false),
  encoding: z.enum(['latin1', 'utf-8']).default('latin1'),
  /** `traffic` needs a calling system that polls the line while idle. */
  supervision: z.enum(['connection', 'traffic']).default('connection'),
  silenceTimeoutSec: silenceTimeoutSchema.default(60),
  rules: z.array(ruleSchema).default([]),
});

export type EspaConfig = z.infer<typeof espaSchema>;
