import { Command } from 'commander';
import type { Schemas } from '../../api/types.js';
import { findDuplicateRows, throwRowErrors } from '../../csv/rowErrors.js';
import { runTransaction } from '../../db/database.js';
import { readSite } from '../../site/siteStore.js';
import {
  getEntryIdentity,
  listEntries,
  replaceImportedEntries,
  serialiseEntries,
} from '../../telephony/directory.js';
import { createDirectoryFormat } from '../../telephony/directoryCsv.js';
import { createEncodingOption, readImportFile, type CsvOptions } from '../csvImport.js';
import { useDatabase, useTransaction } from '../support.js';

function printEntries(entries: Omit<Schemas['DirectoryEntry'], 'id'>[]): void {
  for (const { name, kind, numbers, department, room, isFavourite } of entries) {
    const cells = [
      name,
      kind,
      numbers.join(' | '),
      department,
      room,
      isFavourite ? 'favourite' : '',
    ];
    console.log(cells.join('\t').trimEnd());
  }
}

function importDirectory(path: string, options: CsvOptions & { dryRun?: boolean }): Promise<void> {
  return useDatabase(async db => {
    const format = createDirectoryFormat((await readSite(db)).site);
    const rows = await readImportFile(path, format, options);
    throwRowErrors(findDuplicateRows(rows, 'the entry', getEntryIdentity));
    const entries = rows.map(({ value }) => value);
    if (options.dryRun) return printEntries(entries);
    // Serialised beforehand, because a transaction may be idle for 2 s at most.
    const entriesJson = serialiseEntries(entries);
    await runTransaction(db, transaction => replaceImportedEntries(transaction, entriesJson));
    console.log(`Imported ${entries.length} directory entries`);
  });
}

export function createDirectoryCommand(): Command {
  const command = new Command('directory').description("Manage the site's phone book");
  command
    .command('import <file>')
    .description('Replace the imported entries with those of a CSV file')
    .option('--dry-run', 'check the file and print its entries')
    .addOption(createEncodingOption())
    .action(importDirectory);
  command
    .command('clear')
    .description('Remove the imported entries; users and the site file keep theirs')
    .action(async () => {
      await useTransaction(transaction => replaceImportedEntries(transaction, '[]'));
      console.log('Removed the imported directory entries');
    });
  command
    .command('list')
    .description('Print the directory as the app receives it')
    .action(() =>
      useDatabase(async db => printEntries(await listEntries(db, (await readSite(db)).site))),
    );
  return command;
}
