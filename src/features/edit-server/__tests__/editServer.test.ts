import { setUpTestBed, type TestBed } from '../../../../test/link';
import { listServers } from '../../../entities/system';
import { deleteServer, restoreServer, saveServer, serverFormSchema } from '..';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

async function saveStandby(addresses: { url: string; externalUrl?: string }) {
  const server = { name: 'Standby', role: 'standby', ...addresses } as const;
  const result = await bed.dispatch(saveServer(bed.storedSystem, server));
  await bed.settle();
  return result;
}

it("connects to an edited address and keeps the other server's socket", async () => {
  const { connectionCount } = bed.proxies.primary;
  await saveStandby({ url: bed.system.standby.url });

  expect(bed.getServerStatus('standby')?.url).toBe(bed.system.standby.url);
  expect(bed.proxies.primary.connectionCount).toBe(connectionCount);
});

it('refuses a standby from another system and sends it no token', async () => {
  const { system: otherSystem } = await bed.addSystem();

  expect(await saveStandby({ url: otherSystem.standby.url })).toEqual({
    isSaved: false,
    checks: { url: { problem: 'otherSystem' } },
  });
  expect(otherSystem.standby.requestLog).toEqual(['GET /system']);
});

it("refuses the primary's address for the standby", async () => {
  expect(await saveStandby({ url: bed.proxies.primary.url })).toMatchObject({
    checks: { url: { problem: 'duplicate' } },
  });
});

it('adds an external address while the on-site one is unreachable', async () => {
  bed.proxies.standby.setFault('reset');
  await saveStandby({ url: bed.proxies.standby.url, externalUrl: bed.system.standby.url });
  await bed.advanceTime(1000);

  expect(bed.getServerStatus('standby')?.url).toBe(bed.system.standby.url);
});

it('keeps a server deleted across a restart, until it is restored', async () => {
  bed.dispatch(deleteServer(bed.storedSystem, 'standby'));
  await bed.restartApp();
  expect(listServers(bed.storedSystem)).toMatchObject([{ role: 'primary' }]);
  expect(bed.system.standby.socketCount).toBe(0);

  bed.dispatch(restoreServer(bed.storedSystem, 'standby'));
  await bed.settle();

  expect(bed.getServerStatus('standby')?.state).toBe('connected');
});

it('refuses to delete the only server', () => {
  bed.dispatch(deleteServer(bed.storedSystem, 'standby'));

  expect(() => deleteServer(bed.storedSystem, 'primary')).toThrow('only server');
});

it('normalises the addresses of the form', () => {
  expect(serverFormSchema.parse({ name: ' B ', url: 'HOST/', externalUrl: ' ' })).toEqual({
    name: 'B',
    url: 'https://host',
  });
});
