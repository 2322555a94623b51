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

let bed: TestBed;
setUpTestBed(newBed => (bed = newBed));

const listReasons = () => selectForcedSignOuts(bed.state).map(({ reason }) => reason);

async function revokeSessionWithPendingAction() {
  const alarm = bed.system.raiseAlarm();
  await bed.settle();
  bed.device.network.setState(OFFLINE_STATE);
  await bed.acknowledgeAlarm(alarm.id);
  bed.system.tokens.clear();
  bed.device.network.setState(WIFI_STATE);
  await bed.advanceUntil(() => !selectIsSignedIn(bed.state));
}

it('signs out when a heartbeat reports an invalid licence', async () => {
  bed.system.isLicenceValid = false;
  await bed.advanceTime(5500);

  expect(listReasons()).toEqual(['licenceInvalid']);
});

it('deletes the token and the alarms of a revoked session, and keeps the reason', async () => {
  await revokeSessionWithPendingAction();
  await bed.restartApp();

  expect(listReasons()).toEqual(['sessionRevoked']);
  expect(await bed.device.secureStore.readSecret(getTokenKey(bed.system.id))).toBeUndefined();
  expect(await bed.device.database.query('SELECT id FROM alarms')).toEqual([]);
});

it('sends the kept queue when the same user signs in again', async () => {
  await revokeSessionWithPendingAction();
  await bed.signIn();

  expect(bed.system.appliedActions).toMatchObject([{ type: 'ack' }]);
  expect(listReasons()).toEqual([]);
});

it('never sends the kept queue as another user', async () => {
  await revokeSessionWithPendingAction();
  bed.system.user = createApiUser({ username: 'j.weber' });
  await bed.signIn();
  await bed.restartApp();

  expect(bed.system.appliedActions).toEqual([]);
});

it('stays signed in while another server accepts the session', async () => {
  bed.system.primary.refuseSockets(4402);
  await bed.advanceTime(30_000);

  expect(bed.status.roleInUse).toBe('standby');
  expect(bed.getServerStatus('primary')?.problem).toBe('licenceInvalid');
});

it('stays signed in when the refusing server is the first to answer at a start', async () => {
  bed.system.primary.refuseSockets(4401);
  bed.proxies.standby.shape = { latencyMs: 500 };
  await bed.restartApp();
  await bed.advanceTime(5000);

  expect(bed.status.state).toBe('online');
});

it('stays signed in when another system refuses the token at the same address', async () => {
  const systemId = bed.system.id;
  bed.system.profile = { ...bed.system.profile, id: 'another-system' };
  bed.system.tokens.clear();
  await bed.restartApp();
  await bed.advanceTime(5000);

  expect(bed.state.connections.statusBySystemId[systemId].problem).toBe('otherSystem');
});

it('stays signed in and names the cause when the app is too old', async () => {
  bed.system.protocolVersion = 2;
  await bed.restartApp();
  await bed.advanceTime(5000);

  expect(bed.status).toMatchObject({ state: 'offline', problem: 'appTooOld' });
});

it('connects when a locked secure store becomes readable', async () => {
  jest.spyOn(bed.device.secureStore, 'readSecret').mockRejectedValueOnce(new Error('Locked'));
  await bed.restartApp();
  await bed.advanceTime(2000);

  expect(bed.status.state).toBe('online');
  expect(bed.device.crashReporter.errors.splice(0)).toHaveLength(1);
});

it('keeps the token out of the store and the database', async () => {
  const [token] = bed.system.tokens;
  const rows = await bed.device.database.query('SELECT json FROM stored_values');

  expect(JSON.stringify([bed.state, bed.actions, rows])).not.toContain(token);
});

it('opens no connection to a learned cleartext address that the user has not confirmed', async () => {
  const openedUrls: string[] = [];
  bed.device.openSocket = url => {
    openedUrls.push(url);
    return { send: () => undefined, close: () => undefined };
  };
  const [primary] = bed.system.profile.servers;
  bed.system.updateProfile({
    servers: [primary, { name: 'Standby', role: 'standby', url: 'http://alarm2.invalid' }],
  });
  await bed.settle();

  expect(openedUrls).toEqual([]);
  expect(bed.getServerStatus('standby')?.problem).toBe('unconfirmedCleartext');
});

describe('with a second, standalone system', () => {
  let clinic: ProxiedSystem;

  beforeEach(async () => {
    clinic = await bed.addSystem({ name: 'Lakeside Clinic', hasStandby: false });
    await bed.signIn(clinic.system);
  });

  it('merges both into one inbox, also when their alarm ids are equal', async () => {
    const { id } = bed.system.raiseAlarm({ priority: 3 });
    clinic.system.raiseAlarm({ id, priority: 1 });
    await bed.settle();
    await bed.acknowledgeAlarm(id);

    expect(bed.alarmIds).toEqual([id, id]);
    expect(bed.state.alarms[clinic.system.id][id].state).toBe('new');
    expect(selectSystemLabel(bed.state, clinic.system.id)).toBe('Lakeside Clinic');
  });

  it("sends one system's actions while the other's queue is blocked", async () => {
    const clinicAlarm = clinic.system.raiseAlarm();
    const hospitalAlarm = bed.system.raiseAlarm();
    await bed.settle();
    clinic.proxies.primary.setFault('reset');
    await bed.dispatch(
      respondToAlarm({ systemId: clinic.system.id, alarmId: clinicAlarm.id, type: 'ack' }),
    );
    await bed.acknowledgeAlarm(hospitalAlarm.id);

    expect(bed.state.pendingActions).toMatchObject([{ systemId: clinic.system.id }]);
  });

  it('keeps one system online when the other loses its licence', async () => {
    clinic.system.isLicenceValid = false;
    await bed.advanceTime(5500);

    expect(listReasons()).toEqual(['licenceInvalid']);
    expect(selectIsOnline(bed.state, bed.system.id)).toBe(true);
  });
});
