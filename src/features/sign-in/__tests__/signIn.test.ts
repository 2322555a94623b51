import { CELLULAR_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { createProblemReply, STAND_IN_PIN } from '../../../../test/stand-in';
import { selectIsSignedIn } from '../../../entities/system';
import { signIn, type SignInInput } from '..';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance), { isSignedIn: false });

function submitForm(input: Partial<SignInInput> = {}) {
  const address = testBed.proxies.primary.url;
  return testBed.dispatch(signIn({ address, username: 'm.keller', pin: STAND_IN_PIN, ...input }));
}

it('learns the standby at sign-in', async () => {
  const outcome = await submitForm();
  await testBed.advanceUntil(() => testBed.getServerStatus('standby')?.state === 'connected');

  expect(outcome).toEqual({
    status: 'signedIn',
    systemId: testBed.system.id,
    userId: testBed.system.user.id,
  });
});

it('accepts a padded username and a full-width PIN', async () => {
  expect(await submitForm({ username: ' M.Keller ', pin: '２４６８' })).toMatchObject({
    status: 'signedIn',
  });
});

it.each(['/alarm', '/alarm/'])(
  'keeps the sub-path %s for sign-in, the socket and requests',
  async path => {
    testBed.system.primary.basePath = '/alarm';
    testBed.system.profile.servers = [];
    await submitForm({ address: ` ${new URL(testBed.system.primary.url).host}${path} ` });
    await testBed.advanceUntil(() => testBed.status.state === 'online');
    await testBed.runtime.services.api.request(testBed.system.id, 'post', '/test-alarms');

    expect(testBed.system.primary.requestLog).toEqual([
      'GET /alarm/system',
      'POST /alarm/auth/login',
      'GET /alarm/realtime',
      'POST /alarm/test-alarms',
    ]);
  },
);

it('keeps using the typed address when the listed ones are unreachable', async () => {
  Object.values(testBed.proxies).forEach(proxy => proxy.setFault('reset'));
  await submitForm({ address: testBed.system.primary.url });
  await testBed.advanceUntil(() => testBed.status.state === 'online');

  expect(testBed.getServerStatus('primary')?.url).toBe(testBed.system.primary.url);
});

it('reports wrong credentials', async () => {
  expect(await submitForm({ pin: '0000' })).toEqual({ status: 'wrongCredentials' });
});

it('reports an invalid licence and stays signed out', async () => {
  testBed.system.isLicenceValid = false;

  expect(await submitForm()).toEqual({ status: 'licenceInvalid' });
  expect(selectIsSignedIn(testBed.state)).toBe(false);
});

it('reports throttling with the delay', async () => {
  testBed.system.routes.set('POST /auth/login', () =>
    createProblemReply(429, 'throttled', { retryAfterSec: 30 }),
  );

  expect(await submitForm()).toEqual({ status: 'throttled', retryAfterSec: 30 });
});

it('reports a silent server as unreachable after 10 s in total', async () => {
  testBed.proxies.primary.shape = { latencyMs: 1000 };
  testBed.system.routes.set('POST /auth/login', () => new Promise(() => undefined));
  const onOutcome = jest.fn();
  const submission = submitForm().then(onOutcome);

  expect(await testBed.advanceUntil(() => onOutcome.mock.calls.length > 0)).toBe(10_000);
  await submission;
  expect(onOutcome).toHaveBeenCalledWith({ status: 'unreachable' });
});

it('sends no PIN to a server with a newer protocol', async () => {
  testBed.system.protocolVersion = 2;

  expect(await submitForm()).toEqual({ status: 'appTooOld' });
  expect(testBed.system.primary.requestLog).toEqual(['GET /system']);
});

it('asks for confirmation before it contacts a cleartext address', async () => {
  expect(await submitForm({ address: 'http://alarm.invalid' })).toEqual({
    status: 'unconfirmedCleartext',
  });
});

it("refuses a second sign-in through the same system's standby", async () => {
  await submitForm();

  expect(await submitForm({ address: testBed.proxies.standby.url })).toEqual({
    status: 'alreadySignedIn',
  });
});

it('signs in over a Wi-Fi that Android avoids', async () => {
  testBed.device.network.setState({ ...CELLULAR_STATE, wifiRoute: 'unused' });
  testBed.proxies.primary.setFault('reset');
  testBed.device.network.subscribe(({ wifiRoute }) =>
    testBed.proxies.primary.setFault(wifiRoute === 'bound' ? undefined : 'reset'),
  );

  expect(await submitForm()).toMatchObject({ status: 'signedIn' });
});
