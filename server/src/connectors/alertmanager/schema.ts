import { z } from 'zod';
import { alarmRankSchema } from '../../site/sections/routing.js';
import { connectorShape, silenceTimeoutSchema } from '../pointSchema.js';

export const alertmanagerSchema = z.strictObject({
  ...connectorShape,
  protocol: z.literal('alertmanager'),
  /** Restricts the connector to one API key. Needed only to tell several senders apart. */
  apiKeyName: z.string().min(1).optional(),
  /** By the alert's `severity` label, in any letter case. */
  priorities: z
    .record(z.string().toLowerCase(), alarmRankSchema)
    .default({ critical: 2, error: 3, warning: 4, info: 5 }),
  /** The first of these labels that an alert has is its location. */
  locationLabels: z.array(z.string()).default(['location', 'host', 'instance']),
  /** An alert that always fires. It raises no alarm, and only counts as a heartbeat. */
  heartbeatAlertName: z.string().default('Watchdog'),
  silenceTimeoutSec: silenceTimeoutSchema.optional(),
});

export type AlertmanagerConfig = z.infer<typeof alertmanagerSchema>;
