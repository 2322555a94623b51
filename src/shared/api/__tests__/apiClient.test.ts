import { inspect } from 'node:util';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import type { ApiClient } from '../http/createApiClient';

let testBed: TestBed;
let api: ApiClient;
setUpTestBed(instance => (testBed = instance));
beforeEach(() => void (api = testBed.runtime.services.api));

function getUnknownAlarmError() {
  return api
    .request(testBed.system.id, 'get', '/alarms/{id}', { path: { id: 'unknown' } })
    .catch(reason => reason);
}

it("rejects with the problem's code", async () => {
  expect(await getUnknownAlarmError()).toMatchObject({
    name: 'ApiError',
    code: 'notFound',
    status: 404,
    isTransient: false,
  });
});

it('keeps the token out of an error', async () => {
  const error = await getUnknownAlarmError();

  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { depth: null })).not.toContain([...testBed.system.tokens][0]);
});

it('escapes path parameters', async () => {
  await expect(
    api.request(testBed.system.id, 'get', '/alarms/{id}', { path: { id: '../system' } }),
  ).rejects.toThrow();

  expect(testBed.system.primary.requestLog).toContain('GET /alarms/..%2Fsystem');
});

it("rejects a captive portal's page although its status is 200", async () => {
  testBed.proxies.primary.setFault('captivePortal');

  await expect(api.request(testBed.system.id, 'post', '/test-alarms')).rejects.toMatchObject({
    code: 'unexpectedResponse',
    isTransient: true,
  });
});

it('does not repeat a write on the other server', async () => {
  testBed.proxies.primary.setFault('noUpgrade');
  const outcome = api.request(testBed.system.id, 'post', '/test-alarms').catch(error => error);
  await testBed.advanceTime(10_000);

  expect(await outcome).toMatchObject({ code: 'unreachable' });
  expect(testBed.system.alarms.size).toBe(0);
});

it('rejects a cancelled request', async () => {
  const response = api.request(testBed.system.id, 'get', '/system', {
    signal: AbortSignal.abort(),
  });

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
});

it('gives the source of an image on the server in use', async () => {
  testBed.proxies.primary.setFault('reset');
  await testBed.flushSockets();

  expect(api.getSource(testBed.system.id, '/attachments/key')).toEqual({
    uri: `${testBed.proxies.standby.url}/attachments/key`,
    headers: { Authorization: `Bearer ${[...testBed.system.tokens][0]}` },
  });
});
