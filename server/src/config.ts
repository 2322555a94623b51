import { z } from 'zod';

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
    CORS_ORIGINS: z
      .string()
      .transform(list => list.split(',').map(origin => origin.trim()))
      .pipe(z.array(z.url({ protocol: /^https?$/ }).transform(url => new URL(url).origin)))
      .default([]),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(config => !config.SMTP_URL || config.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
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
