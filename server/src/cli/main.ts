import { Command } from 'commander';
import { z } from 'zod';
import { getErrorMessage } from '../lib/errors.js';
import { createApiKeyCommand } from './commands/apiKey.js';
import { createAuditCommand } from './commands/audit.js';
import { createDeviceCommand } from './commands/device.js';
import { createDirectoryCommand } from './commands/directory.js';
import { createGuestCommand } from './commands/guest.js';
import { createLicenceCommand } from './commands/licence.js';
import { createMigrateCommand } from './commands/migrate.js';
import { createRouteCommand } from './commands/route.js';
import { createSipAccountCommand } from './commands/sipAccount.js';
import { createSiteCommand } from './commands/site.js';
import { createStatusCommand } from './commands/status.js';
import { createUserCommand } from './commands/user.js';

const commands = [
  createStatusCommand(),
  createMigrateCommand(),
  createLicenceCommand(),
  createSiteCommand(),
  createRouteCommand(),
  createUserCommand(),
  createDeviceCommand(),
  createGuestCommand(),
  createApiKeyCommand(),
  createDirectoryCommand(),
  createSipAccountCommand(),
  createAuditCommand(),
];

const program = new Command('klaxa').description('Administers the database of DATABASE_URL');
for (const command of commands) program.addCommand(command);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error));
  process.exitCode = 1;
});
