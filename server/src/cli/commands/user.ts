import { Command } from 'commander';
import { hashPin, insertUser, newUserSchema } from '../../auth/users.js';
import { readSite, resolveGroupNames } from '../../site/siteStore.js';
import { readStandardInput, useDatabase } from '../support.js';

interface AddOptions {
  name: string;
  pin?: string;
  group?: string[];
  extension?: string;
  department?: string;
}

async function addUser(username: string, options: AddOptions): Promise<void> {
  if (options.pin === undefined && process.stdin.isTTY) console.error('Type the PIN, then Ctrl-D:');
  const { pin, ...user } = newUserSchema.parse({
    ...options,
    username,
    pin: options.pin ?? (await readStandardInput()),
    groupNames: options.group,
  });
  const profile = await useDatabase(async db => {
    const groupNames = resolveGroupNames((await readSite(db)).site, user.groupNames);
    return insertUser(db, { ...user, groupNames, pinHash: await hashPin(pin) });
  });
  console.log(`Added user ${profile.username} (${profile.id})`);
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
  return command;
}
