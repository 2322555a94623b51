import { Command } from 'commander';
import { hashPin, insertUser, newUserSchema } from '../../auth/users.js';
import { runTransaction } from '../../db/database.js';
import { readSite, resolveGroupNames } from '../../site/siteStore.js';
import {
  getAccount,
  listAccounts,
  resetPin,
  setAccountDisabled,
  updateAccounts,
  type Account,
  type AccountDetails,
} from '../../staff/accounts.js';
import { createStaffFormat } from '../../staff/staffCsv.js';
import { applyStaffImport, planStaffImport } from '../../staff/staffImport.js';
import { createEncodingOption, readImportFile, type CsvOptions } from '../csvImport.js';
import { printTable } from '../printTable.js';
import { readStandardInput, useDatabase, useTransaction } from '../support.js';

interface AddOptions {
  name: string;
  pin?: string;
  group?: string[];
  extension?: string;
  department?: string;
}

async function readPin({ pin }: { pin?: string }): Promise<string> {
  if (pin === undefined && process.stdin.isTTY) console.error('Type the PIN, then Ctrl-D:');
  return pin ?? (await readStandardInput());
}

function formatDetails(account: AccountDetails) {
  const { username, name, groupNames, extension, department } = account;
  return {
    USER: username,
    NAME: name,
    GROUPS: groupNames,
    EXTENSION: extension,
    DEPARTMENT: department,
  };
}

function describeState({ isDisabled, isGuest, isOnDuty }: Account): string {
  if (isDisabled) return 'disabled';
  if (isGuest) return 'guest';
  return isOnDuty ? 'on duty' : 'off duty';
}

async function addUser(username: string, options: AddOptions): Promise<void> {
  const { pin, ...user } = newUserSchema.parse({
    ...options,
    username,
    pin: await readPin(options),
    groupNames: options.group,
  });
  const profile = await useDatabase(async db => {
    const groupNames = resolveGroupNames((await readSite(db)).site, user.groupNames);
    return insertUser(db, { ...user, groupNames, pinHash: await hashPin(pin) });
  });
  console.log(`Added user ${profile.username} (${profile.id})`);
}

/** An omitted option keeps its value, and an empty one clears it. */
async function updateUser(username: string, options: Partial<AddOptions>): Promise<void> {
  await useDatabase(async db => {
    const { site } = await readSite(db);
    const account = await getAccount(db, username);
    const {
      extension = null,
      department = null,
      ...user
    } = newUserSchema.omit({ pin: true }).parse({
      username,
      name: options.name ?? account.name,
      groupNames: options.group
        ? resolveGroupNames(site, options.group.filter(Boolean))
        : account.groupNames,
      extension: (options.extension ?? account.extension) || undefined,
      department: (options.department ?? account.department) || undefined,
    });
    const details = { ...user, extension, department };
    await runTransaction(db, transaction => updateAccounts(transaction, [details]));
    printTable([formatDetails(details)]);
  });
}

async function changeDisabled(username: string, isDisabled: boolean): Promise<void> {
  await useTransaction(async transaction =>
    setAccountDisabled(transaction, await getAccount(transaction, username), isDisabled),
  );
  console.log(`${isDisabled ? 'Disabled' : 'Enabled'} user ${username}`);
}

async function resetUserPin(username: string, options: { pin?: string }): Promise<void> {
  const { pin } = newUserSchema.pick({ pin: true }).parse({ pin: await readPin(options) });
  const pinHash = await hashPin(pin);
  await useTransaction(async transaction =>
    resetPin(transaction, await getAccount(transaction, username), pinHash),
  );
  console.log(`Reset the PIN of ${username}, who must sign in again`);
}

function importUsers(path: string, options: CsvOptions & { dryRun?: boolean }): Promise<void> {
  return useDatabase(async db => {
    const format = createStaffFormat((await readSite(db)).site);
    const plan = await planStaffImport(db, await readImportFile(path, format, options));
    const { additions, updates, unchangedCount } = plan;
    if (options.dryRun) {
      printTable([
        ...additions.map(user => ({
          CHANGE: 'add',
          ...formatDetails(user),
          'PIN DIGITS': user.pin.length,
        })),
        ...updates.map(user => ({ CHANGE: 'update', ...formatDetails(user) })),
      ]);
    } else {
      await applyStaffImport(db, plan);
    }
    const counts = `${additions.length} new, ${updates.length} changed, ${unchangedCount} unchanged`;
    console.log(options.dryRun ? `Dry run: ${counts}` : `Imported users: ${counts}`);
  });
}

export function createUserCommand(): Command {
  const command = new Command('user').description('Manage users');
  command
    .command('add <username>')
    .description('Add a user')
    .requiredOption('--name <name>', 'the name that colleagues see')
    .option('--pin <digits>', '4 to 6 digits; read from standard input if omitted')
    .option('--group <name...>', 'a group of the site file; repeatable')
    .option('--extension <number>', 'the telephone extension')
    .option('--department <name>', 'the department')
    .action(addUser);
  command
    .command('update <username>')
    .description("Change a user's details. An empty value clears one")
    .option('--name <name>', 'the name that colleagues see')
    .option('--group <name...>', 'replaces all groups; repeatable')
    .option('--extension <number>', 'the telephone extension')
    .option('--department <name>', 'the department')
    .action(updateUser);
  command
    .command('import <file>')
    .description('Add and update the users of a CSV file, all or nothing')
    .option('--dry-run', 'check the file and show the changes only')
    .addOption(createEncodingOption())
    .action(importUsers);
  command
    .command('list')
    .description('List the users')
    .action(async () => {
      const accounts = await useDatabase(listAccounts);
      printTable(accounts.map(user => ({ ...formatDetails(user), STATE: describeState(user) })));
    });
  command
    .command('disable <username>')
    .description('Sign a user out everywhere and refuse their sign-ins. Their history stays')
    .action((username: string) => changeDisabled(username, true));
  command
    .command('enable <username>')
    .description('Allow a disabled user to sign in again')
    .action((username: string) => changeDisabled(username, false));
  command
    .command('reset-pin <username>')
    .description("Set a new PIN, end the account's throttling and sign the user out everywhere")
    .option('--pin <digits>', '4 to 6 digits; read from standard input if omitted')
    .action(resetUserPin);
  return command;
}
