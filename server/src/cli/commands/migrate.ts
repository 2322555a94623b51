import { Command } from 'commander';
import { migrateDatabase } from '../../db/migrate.js';
import { createLogger } from '../../logger.js';
import { getDatabaseUrl } from '../support.js';

export function createMigrateCommand(): Command {
  return new Command('migrate').description('Create or update the schema').action(async () => {
    const names = await migrateDatabase(getDatabaseUrl(), createLogger('silent'));
    console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The schema is up to date');
  });
}
