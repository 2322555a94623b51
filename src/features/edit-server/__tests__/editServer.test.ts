import { setUpTestBed, type TestBed } from '../../../../test/link';
import { listServers } from '../../../entities/system';
import { deleteServer, restoreServer, saveServer, serverFormSchema } from '..';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

async function saveStandby(addresses: { url: string; externalUrl?: string }) {
  const server = { name: 'Standby', role: 'standby', ...addresses } as const;
  const result = await testBed.dispatch(saveServer(testBed.storedSystem, server));
  await testBed.flushSockets();
  return result;
}

it("connects to an edited address and keeps the other server's socket", async () => {
  const { connectionCount } = testBed.proxies.primary;
  await saveStandby({ url: testBed.system.standby.url });

  expect(testBed.getServerStatus('standby')?.url).toBe(testBed.system.standby.url);
  expect(testBed.proxies.primary.connectionCount).toBe(connectionCount);
});

it('refuses a standby from another system and sends it no token', async () => {
  const { system: otherSystem } = await testBed.addSystem();

  expect(await saveStandby({ url: otherSystem.standby.url })).toEqual({
    isSaved: false,
    checks: { url: { problem: 'otherSystem' } },
  });
  expect(otherSystem.standby.requestLog).toEqual(['GET /system']);
});

it("refuses the primary's address for the standby", async () => {
  expect(await saveStandby({ url: testBed.proxies.primary.url })).toMatchObject({
    checks: { url: { problem: 'duplicate' } },
  });
});

it('adds an external address while the on-site one is unreachable', async () => {
  testBed.proxies.standby.setFault('reset');
  await saveStandby({ url: testBed.proxies.standby.url, externalUrl: testBed.system.standby.url });
  await testBed.advanceTime(1000);

  expect(testBed.getServerStatus('standby')?.url).toBe(testBed.system.standby.url);
});

it('keeps a server deleted across a restart, until it is restored', async () => {
  testBed.dispatch(deleteServer(testBed.storedSystem, 'standby'));
  await testBed.restartApp();
  expect(listServers(testBed.storedSystem)).toMatchObject([{ role: 'primary' }]);
  expect(testBed.system.standby.socketCount).toBe(0);

  testBed.dispatch(restoreServer(testBed.storedSystem, 'standby'));
  await testBed.flushSockets();

  expect(testBed.getServerStatus('standby')?.state).toBe('connected');
});

it('refuses to delete the only server', () => {
  testBed.dispatch(deleteServer(testBed.storedSystem, 'standby'));

  expect(() => deleteServer(testBed.storedSystem, 'primary')).toThrow('only server');
});

it('normalises the addresses of the form', () => {
  expect(serverFormSchema.parse({ name: ' B ', url: 'HOST/', externalUrl: ' ' })).toEqual({
    name: 'B',
    url: 'https://host',
  });
});
