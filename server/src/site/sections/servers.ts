import { z } from 'zod';
import { hasUniqueValues, nameSchema } from './common.js';

const serverUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform(url => url.replace(/\/+$/, ''));

export const serversSchema = z
  .array(
    z.strictObject({
      name: nameSchema,
      role: z.enum(['primary', 'standby']),
      url: serverUrlSchema,
      externalUrl: serverUrlSchema.optional(),
    }),
  )
  .refine(servers => hasUniqueValues(servers.map(server => server.role)), 'roles must be unique')
  .refine(
    servers => servers.length === 0 || servers.some(server => server.role === 'primary'),
    'one server must have the role primary',
  )
  .default([]);
