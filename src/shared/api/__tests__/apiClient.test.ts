import { inspect } from 'node:util';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import type { ApiClient } from '../http/createApiClient';

let bed: TestBed;
let api: ApiClient;
setUpTestBed(newBed => (bed = newBed));
beforeEach(() => void (api = bed.runtime.services.api));

it("rejects with the problem's code and without the token", async () => {
  const error = await api
    .request(bed.system.id, 'get', '/alarms/{id}', { path: { id: 'unknown' } })
    .catch(reason => reason);

  expect(error).toMatchObject({
    name: 'ApiError',
    code: 'notFound',
    status: 404,
    isTransient: false,
  });
  expect(inspect(error, { depth: null })).not.toContain([...bed.system.tokens][0]);
});

it('escapes path parameters', async () => {
  await expect(
    api.request(bed.system.id, 'get', '/alarms/{id}', { path: { id: '../system' } }),
  ).rejects.toThrow();

  expect(bed.system.primary.requestLog).toContain('GET /alarms/..%2Fsystem');
});

it("rejects a captive portal's page although its status is 200", async () => {
  bed.proxies.primary.setFault('captivePortal');

  await expect(api.request(bed.system.id, 'post', '/test-alarms')).rejects.toMatchObject({
    code: 'unexpectedResponse',
    isTransient: true,
  });
});

it('does not repeat a write on the other server', async () => {
  bed.proxies.primary.setFault('noUpgrade');
  const outcome = api.request(bed.system.id, 'post', '/test-alarms').catch(error => error);
  await bed.advanceTime(10_000);

  expect(await outcome).toMatchObject({ code: 'unreachable' });
  expect(bed.system.alarms.size).toBe(0);
});

it('rejects a cancelled request', async () => {
  const response = api.request(bed.system.id, 'get', '/system', { signal: AbortSignal.abort() });

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
});

it('gives the source of an image on the server in use', async () => {
  bed.proxies.primary.setFault('reset');
  await bed.settle();

  expect(api.getSource(bed.system.id, '/attachments/key')).toEqual({
    uri: `${bed.proxies.standby.url}/attachments/key`,
    headers: { Authorization: `Bearer ${[...bed.system.tokens][0]}` },
  });
});
