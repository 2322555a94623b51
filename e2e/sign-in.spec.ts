import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from './support';

test('acceptance check 1: an invalid licence is refused and the user stays on Sign-in', async ({
  installation,
  openPhone,
}) => {
  await installation.cli.installLicence('expired');
  const phone = await openPhone();

  await phone.submitSignIn();

  await expect(phone.getText('Licence invalid')).toBeVisible();
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('a wrong PIN shows "Wrong credentials"', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.submitSignIn({ pin: '0000' });

  await expect(phone.getText('Wrong credentials')).toBeVisible();
});

test('a server that never answers shows "Server unreachable" after 10 s', async ({ openPhone }) => {
  const silentServer = createServer().listen(0, '127.0.0.1').unref();
  await once(silentServer, 'listening');
  const phone = await openPhone();
  const connection = once(silentServer, 'connection');

  await phone.submitSignIn({ address: `127.0.0.1:${silentServer.address().port}` });
  await connection;
  await phone.advanceClock(10_000);

  await expect(phone.getText('Server unreachable')).toBeVisible();
  silentServer.close();
});

test('an address and a username in upper case with spaces sign in', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.submitSignIn({
    address: ` ${installation.primary.url.toUpperCase()}/ `,
    username: ' M.Keller ',
  });

  await expect(phone.getText('No active alarms')).toBeVisible();
});

test('an empty form names each missing field', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.press('Sign in');

  await expect(phone.page.getByRole('alert')).toHaveText([
    /Enter the address/,
    /Enter your username/,
    /4 to 6 digits/,
  ]);
});

test('a licence that becomes invalid signs the user out with the reason', async ({
  installation,
  openPhone,
}) => {
  const phone = await openPhone('m.keller');

  await installation.cli.installLicence('expired');

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect(phone.getText('Licence invalid')).toBeVisible();
});
