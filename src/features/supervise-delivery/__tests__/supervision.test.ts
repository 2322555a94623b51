import { startSignallingPhone, type SignallingPhone } from '../../../../test/startSignallingPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { CELLULAR_STATE, OFFLINE_STATE } from '../../../../dev/fakes/phone';
import { selectIsOnline, selectIsSignedIn } from '../../../entities/system';
import { setDuty } from '../../set-duty';
import { signOut } from '../../sign-out';
import { OUTAGE_WARNING_DELAY_MS } from '../model/connectionWarnings';
import { BATTERY_POLL_INTERVAL_MS } from '../model/startBatteryWarnings';
import { WATCHDOG_DELAY_MS } from '../model/startWatchdog';

let phone: SignallingPhone;
beforeEach(async () => {
  phone = await startSignallingPhone();
});
afterEach(() => phone.stop());

const isOnline = () => selectIsOnline(phone.runtime.store.getState(), phone.system.id);
const listTitles = () => phone.listNotifications().map(({ title }) => title);

async function startOutage() {
  phone.device.network.setState(OFFLINE_STATE);
  await phone.system.primary.stop();
  await phone.system.standby.stop();
  await waitUntil(() => !isOnline());
}

async function endOutage() {
  await phone.system.primary.start();
  phone.device.network.setState(CELLULAR_STATE);
  await waitUntil(isOnline);
}

it('runs the background service on duty, with the connection state', async () => {
  expect(phone.device.backgroundHost).toMatchObject({
    isRunning: true,
    status: { title: 'On duty: ready for alarms', text: 'St. Anna Hospital' },
  });

  await startOutage();
  await phone.advanceClock(20_000);

  expect(phone.device.backgroundHost.status?.title).toBe("Offline: alarms can't arrive");
});

it('stops the background service off duty', async () => {
  await phone.runtime.dispatch(setDuty(false));

  expect(phone.device.backgroundHost.isRunning).toBe(false);
});

it('a sustained outage sounds once', async () => {
  await startOutage();

  await phone.advanceClock(3 * OUTAGE_WARNING_DELAY_MS);

  expect(phone.listSounds()).toEqual(['warning']);
  expect(listTitles()).toEqual(["Offline: alarms can't arrive"]);
});

it('a hand-over of 3 s does not sound', async () => {
  await startOutage();
  await phone.advanceClock(3000);
  await endOutage();

  await phone.advanceClock(2 * OUTAGE_WARNING_DELAY_MS);

  expect(phone.listSounds()).toEqual([]);
});

it('withdraws the outage warning after the reconnect', async () => {
  await startOutage();
  await phone.advanceClock(OUTAGE_WARNING_DELAY_MS);

  await endOutage();

  expect(listTitles()).toEqual([]);
});

it('withdraws the outage warning of an earlier process', async () => {
  const id = `outage:${phone.system.id}`;
  await phone.device.notifications.post({ id, channel: 'warning', title: 'Offline', body: '' });

  await phone.restart();

  expect(listTitles()).toEqual([]);
});

it('does not warn of an outage off duty', async () => {
  await phone.runtime.dispatch(setDuty(false));
  await startOutage();

  await phone.advanceClock(2 * WATCHDOG_DELAY_MS);

  expect([phone.listSounds(), listTitles()]).toEqual([[], []]);
});

it('postpones the watchdog notification while the app runs', async () => {
  await phone.advanceClock(2 * WATCHDOG_DELAY_MS);

  expect(listTitles()).toEqual([]);
});

it('posts the watchdog notification once it is no longer postponed', async () => {
  phone.device.notifications.schedule = async () => {};
  phone.device.notifications.cancel = async () => {};

  await phone.advanceClock(WATCHDOG_DELAY_MS);

  expect(listTitles()).toEqual(['Not receiving alarms']);
});

it('warns once at 15 % battery and once at 5 %', async () => {
  for (const level of [0.16, 0.15, 0.1, 0.05, 0.04]) {
    phone.device.deviceInfo.setBatteryState({ level, isCharging: false });
    await phone.advanceClock(BATTERY_POLL_INTERVAL_MS);
  }

  expect(phone.listSounds()).toEqual(['warning', 'warning']);
});

it('does not warn of a low battery that is charging', async () => {
  phone.device.deviceInfo.setBatteryState({ level: 0.05, isCharging: true });

  await phone.advanceClock(BATTERY_POLL_INTERVAL_MS);

  expect(phone.listSounds()).toEqual([]);
});

it('a revoked session is reported audibly', async () => {
  phone.system.primary.refuseSockets(4401);
  phone.system.standby.refuseSockets(4401);

  await waitUntil(() => !selectIsSignedIn(phone.runtime.store.getState()));

  expect(phone.listSounds()).toEqual(['warning']);
  expect(listTitles()).toEqual(["Signed out: alarms can't arrive"]);
});

it('does not warn when the user signs out', async () => {
  await phone.runtime.dispatch(signOut(phone.system.id));

  expect(phone.listSounds()).toEqual([]);
});
