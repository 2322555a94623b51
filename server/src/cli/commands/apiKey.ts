import { Command } from 'commander';
import { listApiKeys, revokeApiKey, storeApiKey } from '../../auth/apiKeys.js';
import { generateSecret } from '../../auth/secrets.js';
import type { Queryable } from '../../db/database.js';
import { printTable } from '../printTable.js';
import { readStandardInput, useDatabase, useTransaction } from '../support.js';

export async function printApiKeys(db: Queryable): Promise<void> {
  printTable(
    (await listApiKeys(db)).map(({ id, name, createdAt, lastUsedAt }) => ({
      ID: id,
      NAME: name,
      CREATED: createdAt,
      'LAST USED': lastUsedAt ?? 'never',
    })),
  );
}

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
  command
    .command('list')
    .description('List the keys that are not revoked')
    .action(() => useDatabase(printApiKeys));
  command
    .command('revoke <id-or-name>')
    .description('Refuse a key from now on')
    .action(async (reference: string) => {
      const { name } = await useTransaction(transaction => revokeApiKey(transaction, reference));
      console.log(`Revoked the API key of ${name}`);
    });
  return command;
}
