import { z } from 'zod';
import { requireUnique } from '../../site/sections/common.js';
import {
  connectorShape,
  pointNameSchema,
  pointSettingsShape,
  silenceTimeoutSchema,
  validateLimits,
} from '../pointSchema.js';

const TOPIC_FILTER_PATTERN = /^(([^+#/]*|\+)\/)*([^+#/]*|\+|#)$/;

const payloadValuesSchema = z.array(z.union([z.string(), z.number(), z.boolean()])).min(1);

const pointSchema = z
  .strictObject({
    ...pointSettingsShape,
    name: pointNameSchema,
    topic: z
      .string()
      .min(1)
      .max(200)
      .regex(TOPIC_FILTER_PATTERN, '"+" and "#" must each be a whole level, and "#" the last'),
    /** A dotted path into a JSON payload. Without it, the whole payload is the value. */
    valuePath: z.string().min(1).optional(),
    priorityPath: z.string().min(1).optional(),
    scale: z.number().default(1),
    alarmValues: payloadValuesSchema.default([1, true, 'on', 'alarm', 'active', 'open']),
    normalValues: payloadValuesSchema.default([
      0,
      false,
      'off',
      'ok',
      'normal',
      'inactive',
      'closed',
    ]),
    silenceTimeoutSec: silenceTimeoutSchema.optional(),
  })
  .superRefine(validateLimits)
  .refine(point => point.silenceTimeoutSec === undefined || !/[+#]/.test(point.topic), {
    path: ['silenceTimeoutSec'],
    message: 'silenceTimeoutSec requires a topic without wildcards',
  });

export const mqttSchema = z.strictObject({
  ...connectorShape,
  protocol: z.literal('mqtt'),
  url: z.url({ protocol: /^(mqtts?|wss?)$/ }),
  username: z.string().optional(),
  password: z.string().optional(),
  /** Both servers use it, so that the standby resumes the primary's session. */
  clientId: z.string().min(1).max(100).optional(),
  silenceTimeoutSec: silenceTimeoutSchema.default(60),
  points: z
    .array(pointSchema)
    .min(1)
    .superRefine(requireUnique('name', point => point.name)),
});

export type MqttConfig = z.infer<typeof mqttSchema>;
export type MqttPoint = MqttConfig['points'][number];
