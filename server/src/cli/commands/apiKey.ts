import { Command } from 'commander';
import { storeApiKey } from '../../auth/apiKeys.js';
import { generateSecret } from '../../auth/secrets.js';
import { readStandardInput, useDatabase } from '../support.js';

export function createApiKeyCommand(): Command {
  const command = new Command('api-key').description('Manage the API keys of integrations');
  command
    .command('create <name>')
    .description('Create a key and print it. Only its hash is stored')
    .option('--stdin', 'store the key given on standard input instead of a random one')
    .action(async (name: string, options: { stdin?: boolean }) => {
      const key = options.stdin ? await readStandardInput() : generateSecret();
      await useDatabase(db => storeApiKey(db, name, key));
      console.log(key);
    });
  return command;
}
