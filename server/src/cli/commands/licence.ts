import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import { z } from 'zod';
import { licenceConfigSchema, parseEnvironment } from '../../config.js';
import { LicenceMonitor, storeLicence } from '../../licence/licenceMonitor.js';
import {
  generateLicenceKeys,
  isLicenceValid,
  issueLicence,
  readPublicKey,
  verifyLicence,
} from '../../licence/licenceToken.js';
import { listDevices } from '../../staff/devices.js';
import { useDatabase, useTransaction } from '../support.js';

const issueOptionsSchema = z.object({
  privateKey: z.string(),
  organisation: z.string().trim().min(1).max(200),
  expires: z.union([z.iso.date(), z.iso.datetime({ offset: true })], 'must be YYYY-MM-DD'),
  devices: z.coerce.number().int().min(1),
  graceDays: z.coerce.number().int().min(0).max(365),
  output: z.string().optional(),
});

async function writeKeyPair(directory: string): Promise<void> {
  const { privateKey, publicKey } = await generateLicenceKeys();
  const privateKeyPath = join(directory, 'licence-private.pem');
  const publicKeyPath = join(directory, 'licence-public.pem');
  await mkdir(directory, { recursive: true });
  // 'wx' refuses to overwrite: a replaced key would invalidate every issued licence.
  await writeFile(privateKeyPath, privateKey, { flag: 'wx', mode: 0o600 });
  await writeFile(publicKeyPath, publicKey, { flag: 'wx' });
  console.log(`Wrote ${privateKeyPath} and ${publicKeyPath}`);
}

async function writeLicence(rawOptions: unknown): Promise<void> {
  const options = issueOptionsSchema.parse(rawOptions);
  const { organisation, devices: deviceLimit, graceDays } = options;
  const token = await issueLicence(
    { organisation, expiresAt: new Date(options.expires), deviceLimit, graceDays },
    await readFile(options.privateKey, 'utf8'),
  );
  if (options.output) await writeFile(options.output, `${token}\n`);
  else console.log(token);
}

function readConfiguredPublicKey() {
  return readPublicKey(parseEnvironment(licenceConfigSchema, process.env).LICENCE_PUBLIC_KEY_FILE);
}

async function printLicence(): Promise<void> {
  const publicKey = await readConfiguredPublicKey();
  await useDatabase(async db => {
    const monitor = new LicenceMonitor(db, publicKey);
    const isValid = await monitor.refresh();
    if (!monitor.current)
      throw new Error('No licence signed for LICENCE_PUBLIC_KEY_FILE is installed');
    const { organisation, expiresAt, graceDays, deviceLimit } = monitor.current;
    console.log(`Organisation: ${organisation}\nState: ${isValid ? 'valid' : 'EXPIRED'}`);
    console.log(`Expires: ${expiresAt.toISOString()}, then ${graceDays} days of grace`);
    console.log(`Devices: ${(await listDevices(db)).length} of ${deviceLimit}`);
  });
}

async function installLicence(file: string, { force }: { force?: boolean }): Promise<void> {
  // Mail clients wrap long lines, and a token contains no whitespace.
  const token = (await readFile(file, 'utf8')).replace(/\s/g, '');
  const licence = await verifyLicence(token, await readConfiguredPublicKey());
  if (!licence) throw new Error(`${file} is not a licence signed for LICENCE_PUBLIC_KEY_FILE`);
  const expiry = licence.expiresAt.toISOString();
  await useTransaction(async transaction => {
    if (!force && !isLicenceValid(licence, transaction.now)) {
      throw new Error(`${file} expired at ${expiry}. --force installs it and signs everyone out`);
    }
    await storeLicence(transaction, token);
  });
  console.log(
    `Installed the licence of ${licence.organisation}: ${licence.deviceLimit} devices, expires ${expiry}`,
  );
}

export function createLicenceCommand(): Command {
  const command = new Command('licence').description('Issue and install licences');
  command
    .command('keys <directory>')
    .description('Generate the Ed25519 key pair that signs and verifies licences')
    .action(writeKeyPair);
  command
    .command('issue')
    .description('Sign a licence')
    .requiredOption('--private-key <file>', 'licence-private.pem')
    .requiredOption('--organisation <name>', 'the licensee')
    .requiredOption('--expires <date>', 'YYYY-MM-DD (00:00 UTC) or an ISO 8601 time')
    .requiredOption('--devices <count>', 'the device limit')
    .option('--grace-days <count>', 'days for which the licence works after its expiry', '14')
    .option('--output <file>', 'write the licence to a file instead of standard output')
    .action(writeLicence);
  command
    .command('install <file>')
    .description('Verify and store a licence; running servers load it at once')
    .option('--force', 'install an expired licence')
    .action(installLicence);
  command
    .command('show')
    .description('Show the installed licence and its device count')
    .action(printLicence);
  return command;
}
