import { Command } from 'commander';
import { throwRowErrors } from '../../csv/rowErrors.js';
import type { CsvFormat, CsvRow } from '../../csv/types.js';
import {
  deleteSipAccount,
  sipAccountInputSchema,
  storeSipAccounts,
  type SipAccountInput,
} from '../../telephony/sipAccounts.js';
import { createEncodingOption, readImportFile, type CsvOptions } from '../csvImport.js';
import { readStandardInput, useTransaction } from '../support.js';

const SIP_ACCOUNT_FORMAT: CsvFormat<keyof SipAccountInput, SipAccountInput> = {
  columns: {
    username: { headings: ['username', 'user', 'login'] },
    password: { headings: ['password', 'SIP password', 'secret'], isSecret: true },
    sipUsername: { headings: ['SIP username', 'SIP user', 'extension'] },
    authUsername: { headings: ['auth username', 'auth user', 'auth ID'] },
  },
  requiredColumns: [['username'], ['password']],
  rowSchema: sipAccountInputSchema,
};

function storeRows(rows: CsvRow<SipAccountInput>[]) {
  return useTransaction(transaction => storeSipAccounts(transaction, rows));
}

async function setAccount(username: string, options: Partial<SipAccountInput>): Promise<void> {
  if (process.stdin.isTTY) console.error('Type the SIP password, then Ctrl-D:');
  const value = sipAccountInputSchema.parse({
    ...options,
    username,
    password: await readStandardInput(),
  });
  const [error] = await storeRows([{ rowNumber: 1, value }]);
  if (error) throw new Error(`The account was not stored: ${error.message}`);
  console.log(`Stored the SIP account of ${value.username}`);
}

async function importAccounts(path: string, options: CsvOptions): Promise<void> {
  const rows = await readImportFile(path, SIP_ACCOUNT_FORMAT, options);
  throwRowErrors(await storeRows(rows));
  console.log(`Stored ${rows.length} SIP accounts`);
}

export function createSipAccountCommand(): Command {
  const command = new Command('sip-account').description("Manage the users' accounts on the PBX");
  command
    .command('set <username>')
    .description("Store a user's account; the password is read from standard input")
    .option('--sip-username <name>', "default: the user's extension")
    .option('--auth-username <name>', 'default: the SIP username')
    .action(setAccount);
  command
    .command('import <file>')
    .description('Store the accounts of a CSV file with the columns username and password')
    .addOption(createEncodingOption())
    .action(importAccounts);
  command
    .command('remove <username>')
    .description("Remove a user's account")
    .action(async (username: string) => {
      await useTransaction(transaction => deleteSipAccount(transaction, username));
      console.log(`Removed the SIP account of ${username}`);
    });
  return command;
}
