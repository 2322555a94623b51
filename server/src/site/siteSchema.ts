import { z } from 'zod';
import { nameSchema } from './sections/common.js';
import { connectorsSchema } from './sections/connectors.js';
import { directorySchema } from './sections/directory.js';
import { groupsSchema } from './sections/groups.js';
import { loneWorkerSchema } from './sections/loneWorker.js';
import { mapSchema } from './sections/map.js';
import { networksSchema } from './sections/networks.js';
import { policiesSchema } from './sections/policies.js';
import { retentionSchema } from './sections/retention.js';
import { routingSchema } from './sections/routing.js';
import { serversSchema } from './sections/servers.js';
import { soundRulesSchema } from './sections/soundRules.js';
import { telephonySchema } from './sections/telephony.js';
import { alarmTemplatesSchema, taskTemplatesSchema } from './sections/templates.js';
import { voiceSchema } from './sections/voice.js';
import { webhooksSchema } from './sections/webhooks.js';

/** One line per section. A new section is optional or has a default. */
export const siteSchema = z.strictObject({
  name: nameSchema,
  contactEmail: z.email().optional(),
  managerEmail: z.email().optional(),
  isBiometricsAllowed: z.boolean().default(true),
  servers: serversSchema,
  networks: networksSchema,
  retention: retentionSchema,
  groups: groupsSchema,
  policies: policiesSchema,
  routing: routingSchema,
  taskTemplates: taskTemplatesSchema,
  alarmTemplates: alarmTemplatesSchema,
  connectors: connectorsSchema,
  webhooks: webhooksSchema,
  telephony: telephonySchema,
  directory: directorySchema,
  voice: voiceSchema,
  loneWorker: loneWorkerSchema,
  map: mapSchema,
  soundRules: soundRulesSchema,
});

export type Site = z.output<typeof siteSchema>;
export type SiteInput = z.input<typeof siteSchema>;
