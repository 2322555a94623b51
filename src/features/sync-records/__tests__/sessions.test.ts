import { OFFLINE_STATE, WIFI_STATE } from '../../../../dev/fakes/phone';
import { createApiUser } from '../../../../test/apiFactories';
import { setUpTestBed, type ProxiedSystem, type TestBed } from '../../../../test/link';
import {
  getTokenKey,
  selectForcedSignOuts,
  selectIsOnline,
  selectIsSignedIn,
  selectSystemLabel,
} from '../../../entities/system';
import { respondToAlarm } from '../../respond-to-alarm';

let testBed: TestBed;
setUpTestBed(instance => (testBed = instance));

const listReasons = () => selectForcedSignOuts(testBed.state).map(({ reason }) => reason);

async function revokeSessionWithPendingAction() {
  const alarm = testBed.system.raiseAlarm();
  await testBed.flushSockets();
  testBed.device.network.setState(OFFLINE_STATE);
  await testBed.acknowledgeAlarm(alarm.id);
  testBed.system.tokens.clear();
  testBed.device.network.setState(WIFI_STATE);
  await testBed.advanceUntil(() => !selectIsSignedIn(testBed.state));
}

it('signs out when a heartbeat reports an invalid licence', async () => {
  testBed.system.isLicenceValid = false;
  await testBed.advanceTime(5500);

  expect(listReasons()).toEqual(['licenceInvalid']);
});

it('deletes the token and the alarms of a revoked session, and keeps the reason', async () => {
  await revokeSessionWithPendingAction();
  await testBed.restartApp();

  expect(listReasons()).toEqual(['sessionRevoked']);
  expect(
    await testBed.device.secureStore.readSecret(getTokenKey(testBed.system.id)),
  ).toBeUndefined();
  expect(await testBed.device.database.query('SELECT id FROM alarms')).toEqual([]);
});

it('sends the kept queue when the same user signs in again', async () => {
  await revokeSessionWithPendingAction();
  await testBed.signIn();

  expect(testBed.system.appliedActions).toMatchObject([{ type: 'ack' }]);
  expect(listReasons()).toEqual([]);
});

it('never sends the kept queue as another user', async () => {
  await revokeSessionWithPendingAction();
  testBed.system.user = createApiUser({ username: 'j.weber' });
  await testBed.signIn();
  await testBed.restartApp();

  expect(testBed.system.appliedActions).toEqual([]);
});

it('stays signed in while another server accepts the session', async () => {
  testBed.system.primary.refuseSockets(4402);
  await testBed.advanceTime(30_000);

  expect(testBed.status.roleInUse).toBe('standby');
  expect(testBed.getServerStatus('primary')?.problem).toBe('licenceInvalid');
});

it('stays signed in when the refusing server is the first to answer at a start', async () => {
  testBed.system.primary.refuseSockets(4401);
  testBed.proxies.standby.shape = { latencyMs: 500 };
  await testBed.restartApp();
  await testBed.advanceTime(5000);

  expect(testBed.status.state).toBe('online');
});

it('stays signed in when another system refuses the token at the same address', async () => {
  const systemId = testBed.system.id;
  testBed.system.profile = { ...testBed.system.profile, id: 'another-system' };
  testBed.system.tokens.clear();
  await testBed.restartApp();
  await testBed.advanceTime(5000);

  expect(testBed.state.connections.statusBySystemId[systemId].problem).toBe('otherSystem');
});

it('stays signed in and names the cause when the app is too old', async () => {
  testBed.system.protocolVersion = 2;
  await testBed.restartApp();
  await testBed.advanceTime(5000);

  expect(testBed.status).toMatchObject({ state: 'offline', problem: 'appTooOld' });
});

it('connects when a locked secure store becomes readable', async () => {
  jest.spyOn(testBed.device.secureStore, 'readSecret').mockRejectedValueOnce(new Error('Locked'));
  await testBed.restartApp();
  await testBed.advanceTime(2000);

  expect(testBed.status.state).toBe('online');
  expect(testBed.device.crashReporter.errors.splice(0)).toHaveLength(1);
});

it('keeps the token out of the store and the database', async () => {
  const [token] = testBed.system.tokens;
  const rows = await testBed.device.database.query('SELECT json FROM stored_values');

  expect(JSON.stringify([testBed.state, testBed.actions, rows])).not.toContain(token);
});

it('opens no connection to a learned cleartext address that the user has not confirmed', async () => {
  const openedUrls: string[] = [];
  testBed.device.openSocket = url => {
    openedUrls.push(url);
    return { send: () => undefined, close: () => undefined };
  };
  const [primary] = testBed.system.profile.servers;
  testBed.system.updateProfile({
    servers: [primary, { name: 'Standby', role: 'standby', url: 'http://alarm2.invalid' }],
  });
  await testBed.flushSockets();

  expect(openedUrls).toEqual([]);
  expect(testBed.getServerStatus('standby')?.problem).toBe('unconfirmedCleartext');
});

describe('with a second, standalone system', () => {
  let clinic: ProxiedSystem;

  beforeEach(async () => {
    clinic = await testBed.addSystem({ name: 'Lakeside Clinic', hasStandby: false });
    await testBed.signIn(clinic.system);
  });

  it('merges both into one inbox, also when their alarm ids are equal', async () => {
    const { id } = testBed.system.raiseAlarm({ priority: 3 });
    clinic.system.raiseAlarm({ id, priority: 1 });
    await testBed.flushSockets();
    await testBed.acknowledgeAlarm(id);

    expect(testBed.alarmIds).toEqual([id, id]);
    expect(testBed.state.alarms[clinic.system.id][id].state).toBe('new');
    expect(selectSystemLabel(testBed.state, clinic.system.id)).toBe('Lakeside Clinic');
  });

  it("sends one system's actions while the other's queue is blocked", async () => {
    const clinicAlarm = clinic.system.raiseAlarm();
    const hospitalAlarm = testBed.system.raiseAlarm();
    await testBed.flushSockets();
    clinic.proxies.primary.setFault('reset');
    await testBed.dispatch(
      respondToAlarm({ systemId: clinic.system.id, alarmId: clinicAlarm.id, type: 'ack' }),
    );
    await testBed.acknowledgeAlarm(hospitalAlarm.id);

    expect(testBed.state.pendingActions).toMatchObject([{ systemId: clinic.system.id }]);
  });

  it('keeps one system online when the other loses its licence', async () => {
    clinic.system.isLicenceValid = false;
    await testBed.advanceTime(5500);

    expect(listReasons()).toEqual(['licenceInvalid']);
    expect(selectIsOnline(testBed.state, testBed.system.id)).toBe(true);
  });
});
