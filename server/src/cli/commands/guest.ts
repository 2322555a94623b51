import { Command } from 'commander';
import { createGuest, newGuestSchema } from '../../guests/guests.js';
import { useDatabase } from '../support.js';

async function addGuest(name: string, options: { hours: string }): Promise<void> {
  const guest = newGuestSchema.parse({ name, ...options });
  const { username, pin, expiresAt } = await useDatabase(db => createGuest(db, guest));
  console.log(`Username: ${username}\nPIN: ${pin}\nExpires: ${expiresAt.toISOString()}`);
}

export function createGuestCommand(): Command {
  const command = new Command('guest').description(
    'Manage guests, who can use only the baby phone',
  );
  command
    .command('add <name>')
    .description('Add a guest account and print its username and PIN')
    .option('--hours <count>', 'the time until the account expires', '24')
    .action(addGuest);
  return command;
}
