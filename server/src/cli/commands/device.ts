import { Command } from 'commander';
import { z } from 'zod';
import { createEnrolmentCode } from '../../auth/enrolment.js';
import type { Queryable } from '../../db/database.js';
import { readSite } from '../../site/siteStore.js';
import { getAccount } from '../../staff/accounts.js';
import { listDevices, revokeDevice, type Device } from '../../staff/devices.js';
import { printTable } from '../printTable.js';
import { useDatabase, useTransaction } from '../support.js';

const enrolOptionsSchema = z.object({ hours: z.coerce.number().int().min(1).max(720) });

function describeChecks({ failedChecks }: Device): string {
  return failedChecks ? failedChecks.join(', ') || 'none' : 'not reported';
}

export async function printDevices(db: Queryable, username?: string): Promise<void> {
  const account = username === undefined ? undefined : await getAccount(db, username);
  printTable(
    (await listDevices(db, account?.id)).map(device => ({
      DEVICE: device.reference,
      MODEL: device.name,
      USER: device.username,
      STATE: device.isSignedIn ? 'signed in' : 'signed out',
      'APP VERSION': device.appVersion,
      'LAST USED': device.lastUsedAt,
      'FAILED CHECKS': describeChecks(device),
    })),
  );
}

async function printEnrolmentCode(username: string, options: unknown): Promise<void> {
  const { hours } = enrolOptionsSchema.parse(options);
  const { code, expiresAt } = await useDatabase(async db => {
    const account = await getAccount(db, username);
    if (account.isDisabled) throw new Error(`The user "${account.username}" is disabled`);
    return createEnrolmentCode(db, account.id, hours);
  });
  console.log(code);
  console.error(`Valid for one sign-in of ${username}, until ${expiresAt.toISOString()}`);
}

async function printSetupLink({ external }: { external?: boolean }): Promise<void> {
  const { site } = await useDatabase(readSite);
  const primary = site.servers.find(server => server.role === 'primary');
  const key = external ? 'externalUrl' : 'url';
  const address = primary?.[key];
  if (!address) throw new Error(`The site file's servers have no primary with ${key}`);
  console.log(`klaxa://setup?address=${encodeURIComponent(address)}`);
}

export function createDeviceCommand(): Command {
  const command = new Command('device').description('Manage phones');
  command
    .command('list [username]')
    .description('List the devices that count against the licence')
    .action((username?: string) => useDatabase(db => printDevices(db, username)));
  command
    .command('revoke <device>')
    .description('Sign a device out, end its enrolment and remove it from the licence count')
    .action(async (reference: string) => {
      await useTransaction(transaction => revokeDevice(transaction, reference));
      console.log(`Revoked device ${reference}`);
    });
  command
    .command('enrol <username>')
    .description("Print a one-time code for a first sign-in from outside the site's networks")
    .option('--hours <count>', 'the time until the code expires', '24')
    .action(printEnrolmentCode);
  command
    .command('link')
    .description('Print the set-up link, which fills in the server address on a phone')
    .option('--external', "use the primary's externalUrl")
    .action(printSetupLink);
  return command;
}
