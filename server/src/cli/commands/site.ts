import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { runTransaction } from '../../db/database.js';
import { applySiteFile } from '../../site/siteStore.js';
import { useDatabase } from '../support.js';

export function createSiteCommand(): Command {
  const command = new Command('site').description('Manage the site file');
  command
    .command('apply <file>')
    .description('Validate and store a site file; running servers load it at once')
    .action(async (file: string) => {
      const text = await readFile(file, 'utf8');
      const version = await useDatabase(db =>
        runTransaction(db, transaction => applySiteFile(transaction, text)),
      );
      console.log(`Applied site version ${version}`);
    });
  return command;
}
