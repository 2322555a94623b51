import { CELLULAR_STATE } from '../../../../dev/fakes/phone';
import { setUpTestBed, type TestBed } from '../../../../test/link';
import { createProblemReply, STAND_IN_PIN } from '../../../../test/stand-in';
import { selectIsSignedIn } from '../../../entities/system';
import { signIn, type SignInInput } from '..';

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed), { isSignedIn: false });

function submitForm(input: Partial<SignInInput> = {}) {
  const address = bed.proxies.primary.url;
  return bed.dispatch(signIn({ address, username: 'm.keller', pin: STAND_IN_PIN, ...input }));
}

it('learns the standby at sign-in', async () => {
  const outcome = await submitForm();
  await bed.advanceUntil(() => bed.getServerStatus('standby')?.state === 'connected');

  expect(outcome).toEqual({
    status: 'signedIn',
    systemId: bed.system.id,
    userId: bed.system.user.id,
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
    bed.system.primary.basePath = '/alarm';
    bed.system.profile.servers = [];
    await submitForm({ address: ` ${new URL(bed.system.primary.url).host}${path} ` });
    await bed.advanceUntil(() => bed.status.state === 'online');
    await bed.runtime.services.api.request(bed.system.id, 'post', '/test-alarms');

    expect(bed.system.primary.requestLog).toEqual([
      'GET /alarm/system',
      'POST /alarm/auth/login',
      'GET /alarm/realtime',
      'POST /alarm/test-alarms',
    ]);
  },
);

it('keeps using the typed address when the listed ones are unreachable', async () => {
  Object.values(bed.proxies).forEach(proxy => proxy.setFault('reset'));
  await submitForm({ address: bed.system.primary.url });
  await bed.advanceUntil(() => bed.status.state === 'online');

  expect(bed.getServerStatus('primary')?.url).toBe(bed.system.primary.url);
});

it('reports wrong credentials', async () => {
  expect(await submitForm({ pin: '0000' })).toEqual({ status: 'wrongCredentials' });
});

it('reports an invalid licence and stays signed out', async () => {
  bed.system.isLicenceValid = false;

  expect(await submitForm()).toEqual({ status: 'licenceInvalid' });
  expect(selectIsSignedIn(bed.state)).toBe(false);
});

it('reports throttling with the delay', async () => {
  bed.system.routes.set('POST /auth/login', () =>
    createProblemReply(429, 'throttled', { retryAfterSec: 30 }),
  );

  expect(await submitForm()).toEqual({ status: 'throttled', retryAfterSec: 30 });
});

it('reports a silent server as unreachable after 10 s in total', async () => {
  bed.proxies.primary.shape = { latencyMs: 1000 };
  bed.system.routes.set('POST /auth/login', () => new Promise(() => undefined));
  const onOutcome = jest.fn();
  const submission = submitForm().then(onOutcome);

  expect(await bed.advanceUntil(() => onOutcome.mock.calls.length > 0)).toBe(10_000);
  await submission;
  expect(onOutcome).toHaveBeenCalledWith({ status: 'unreachable' });
});

it('sends no PIN to a server with a newer protocol', async () => {
  bed.system.protocolVersion = 2;

  expect(await submitForm()).toEqual({ status: 'appTooOld' });
  expect(bed.system.primary.requestLog).toEqual(['GET /system']);
});

it('asks for confirmation before it contacts a cleartext address', async () => {
  expect(await submitForm({ address: 'http://alarm.invalid' })).toEqual({
    status: 'unconfirmedCleartext',
  });
});

it("refuses a second sign-in through the same system's standby", async () => {
  await submitForm();

  expect(await submitForm({ address: bed.proxies.standby.url })).toEqual({
    status: 'alreadySignedIn',
  });
});

it('signs in over a Wi-Fi that Android avoids', async () => {
  bed.device.network.setState({ ...CELLULAR_STATE, wifiRoute: 'unused' });
  bed.proxies.primary.setFault('reset');
  bed.device.network.subscribe(({ wifiRoute }) =>
    bed.proxies.primary.setFault(wifiRoute === 'bound' ? undefined : 'reset'),
  );

  expect(await submitForm()).toMatchObject({ status: 'signedIn' });
});
