import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Command } from 'commander';
import { stringify } from 'yaml';
import { queryOne, runTransaction, type Queryable } from '../../db/database.js';
import { listSiteChanges } from '../../site/siteChanges.js';
import { parseSiteFile } from '../../site/siteFile.js';
import { siteSchema, type Site } from '../../site/siteSchema.js';
import { applySiteFile } from '../../site/siteStore.js';
import { readSoundFiles, replaceSoundFiles } from '../../sounds/soundFiles.js';
import { listAccounts } from '../../staff/accounts.js';
import { useDatabase } from '../support.js';

async function readSiteDocument(db: Queryable): Promise<unknown> {
  const statement = 'SELECT site_document AS document FROM system_state';
  return (await queryOne<{ document: unknown }>(db, statement)).document;
}

/** A renamed group does not take its members with it, and its alarms would reach nobody. */
async function warnOfUnlistedGroups(db: Queryable, site: Site): Promise<void> {
  const listedNames = new Set(site.groups.map(group => group.name));
  const accounts = (await listAccounts(db)).filter(account => !account.isDisabled);
  for (const name of new Set(accounts.flatMap(account => account.groupNames))) {
    if (listedNames.has(name)) continue;
    const members = accounts.filter(account => account.groupNames.includes(name));
    const usernames = members.map(member => member.username).join(', ');
    console.error(`Warning: the group "${name}" is not in the file, but has members: ${usernames}`);
  }
}

async function applySite(file: string, { dryRun }: { dryRun?: boolean }): Promise<void> {
  const text = await readFile(file, 'utf8');
  const document = parseSiteFile(text);
  const site = siteSchema.parse(document);
  const soundFiles = await readSoundFiles(site, dirname(file));
  await useDatabase(async db => {
    const changes = listSiteChanges((await readSiteDocument(db)) ?? {}, document);
    console.log(changes.join('\n') || 'No changes');
    await warnOfUnlistedGroups(db, site);
    if (dryRun) return console.log('Dry run: the file is valid, and nothing was applied');
    const version = await runTransaction(db, async transaction => {
      await replaceSoundFiles(transaction, soundFiles);
      return applySiteFile(transaction, text);
    });
    console.log(`Applied site version ${version}`);
  });
}

export function createSiteCommand(): Command {
  const command = new Command('site').description('Manage the site file');
  command
    .command('apply <file>')
    .description('Validate and store a site file; running servers load it at once')
    .option('--dry-run', 'validate the file and show the changes only')
    .action(applySite);
  command
    .command('show')
    .description('Print the applied site file, with its secrets')
    .action(async () => {
      const document = await useDatabase(readSiteDocument);
      if (!document) throw new Error('No site file has been applied');
      process.stdout.write(stringify(document));
    });
  return command;
}
