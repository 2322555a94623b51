import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Keeps only fields that cannot hold row data: a PostgreSQL error's `detail` quotes the row. */
export function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  // These messages quote the input: JSON.parse() errors, and PostgreSQL's data errors (class 22).
  if (error instanceof SyntaxError || /^22\w{3}$/.test(String(code)))
    return { type: error.name, code };
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serialiseError } },
    destination,
  );
}
