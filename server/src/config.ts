import { z } from 'zod';
import { networkSchema } from './lib/networks.js';
import { getErrorMessage } from './lib/errors.js';

const listSchema = z.string().transform(list => list.split(',').map(item => item.trim()));

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const licenceConfigSchema = z.object({
  LICENCE_PUBLIC_KEY_FILE: z.string('is required'),
});

const configSchema = z
  .object({
    ...databaseConfigSchema.shape,
    ...licenceConfigSchema.shape,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LOG_LEVEL: z
      .enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'])
      .default('info'),
    SERVER_NAME: z.string().max(100).optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    BASE_PATH: z
      .string()
      .regex(/^(\/[\w.~-]+)*\/?$/, 'must be a path such as /klaxa')
      .transform(path => path.replace(/\/$/, ''))
      .default(''),
    TRUSTED_PROXIES: listSchema
      .pipe(z.array(networkSchema.refine(range => !range.endsWith('/0'), 'must not be a /0 range')))
      .default([]),
    CORS_ORIGINS: listSchema
      .pipe(z.array(z.url({ protocol: /^https?$/ }).transform(url => new URL(url).origin)))
      .default([]),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(config => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
  })
  .refine(config => !config.TLS_CERT_FILE || config.TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'is required when TLS_CERT_FILE is set',
  })
  .refine(config => !config.TLS_KEY_FILE || config.TLS_CERT_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'is required when TLS_KEY_FILE is set',
  });

export type Config = z.infer<typeof configSchema>;
type Environment = Record<string, string | undefined>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  // Values are omitted from the message because URLs can contain passwords.
  const lines = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

/** Rethrows the failure of `work` with the names of the settings that caused it. */
export async function attributeToSettings<Result>(
  names: string,
  work: () => Result | Promise<Result>,
) {
  try {
    return await work();
  } catch (cause) {
    throw new Error(`${names}: ${getErrorMessage(cause)}`, { cause });
  }
}
