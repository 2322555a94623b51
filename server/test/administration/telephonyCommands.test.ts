import { expect, it, vi } from 'vitest';
import { runCli, writeTemporaryFile } from '../support/processes.js';
import { createTestSystem } from '../support/testSystem.js';

vi.setConfig({ testTimeout: 120_000 });

it('stores a SIP account with `set` and deletes it with `remove`', async () => {
  const pbx = { webSocketUrls: ['wss://pbx.example.org/ws'], domain: 'pbx.example.org' };
  const telephony = { pbx, dialPlan: { country: 'DE' } };
  const system = await createTestSystem({ site: { telephony } });
  const { token } = await system.addSignedInUser({ username: 'ana', extension: '4127' });
  const getSettings = () => system.request(token).get('/telephony/settings').expect(200);

  await runCli(system.environment, ['sip-account', 'set', 'ana'], 'secret\n');
  expect((await getSettings()).body).toMatchObject({ sipAccount: { username: '4127' } });

  await runCli(system.environment, ['sip-account', 'remove', 'ana']);
  expect((await getSettings()).body).not.toHaveProperty('sipAccount');
});

it('removes the imported directory entries with `clear`', async () => {
  const { environment } = await createTestSystem();
  const path = await writeTemporaryFile('Name,Extension\nPharmacy,4300');
  await runCli(environment, ['directory', 'import', path]);
  expect(await runCli(environment, ['directory', 'list'])).toContain('Pharmacy');

  await runCli(environment, ['directory', 'clear']);

  expect(await runCli(environment, ['directory', 'list'])).not.toContain('Pharmacy');
});
