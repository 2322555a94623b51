import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { z } from 'zod';
import { generateAuditCsv } from '../../audit/auditExport.js';
import { useDatabase } from '../support.js';

const daySchema = z.iso.date('must be YYYY-MM-DD');

const optionsSchema = z
  .object({
    from: daySchema,
    to: daySchema,
    rows: z.enum(['alarms', 'recipients', 'events']),
    // PostgreSQL reads an offset such as UTC+2 with the opposite sign.
    timeZone: z.string().regex(/^[a-z_]+(\/[a-z_-]+)*$/i, 'must be a name such as Europe/Berlin'),
    delimiter: z.enum([',', ';']),
    output: z.string().optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before --from' });

async function exportAudit(rawOptions: unknown): Promise<void> {
  const { output, ...options } = optionsSchema.parse(rawOptions);
  await useDatabase(db =>
    pipeline(
      generateAuditCsv(db, options),
      output ? createWriteStream(output, { flags: 'wx', mode: 0o600 }) : process.stdout,
    ),
  );
}

export function createAuditCommand(): Command {
  const command = new Command('audit').description('Export the alarm history');
  command
    .command('export')
    .description('Write the alarms of a period as CSV, with delivery and response times')
    .requiredOption('--from <date>', 'the first day, YYYY-MM-DD')
    .requiredOption('--to <date>', 'the last day, YYYY-MM-DD')
    .option('--rows <kind>', 'one row per: alarms, recipients or events', 'alarms')
    .option('--time-zone <name>', 'the time zone of --from and --to', 'UTC')
    .option('--delimiter <character>', '"," or ";"', ',')
    .option('--output <file>', 'write to a new file instead of standard output')
    .action(exportAudit);
  return command;
}
