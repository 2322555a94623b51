import {
  checkIn,
  selectEmergency,
  selectIsInGrace,
  selectMonitoringStatus,
  selectSignOutObstacle,
  selectTimer,
  startMonitoring,
  stopMonitoring,
} from '..';
import { LOCATION_SCENARIOS } from '../../../../dev/fakes/fakeLocation';
import { startWorkerPhone, type WorkerPhone } from '../../../../test/startWorkerPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { NOTIFICATION_IDS } from '../model/notifications';

const INTERVAL_MS = 300_000;
const GRACE_MS = 60_000;

let phone: WorkerPhone;

const getStatus = () => selectMonitoringStatus(phone.getState());
const getRemainingMs = () =>
  (selectTimer(phone.getState())?.nextCheckAtMonotonicMs ?? NaN) -
  phone.device.clock.getMonotonicMs();

beforeEach(async () => {
  phone = await startWorkerPhone();
  await phone.runtime.dispatch(startMonitoring());
  await waitUntil(() => getStatus() === 'confirmed');
});

afterEach(async () => {
  await phone.stop();
  expect(phone.device.crashReporter.errors).toEqual([]);
});

it('reminds the worker one minute before the deadline', async () => {
  await phone.advanceClock(INTERVAL_MS - 60_001);
  expect(phone.listSounds()).toEqual([]);

  await phone.advanceClock(1);

  expect(phone.listSounds()).toEqual(['reminder']);
  expect(phone.device.notifications.posted.has(NOTIFICATION_IDS.reminder)).toBe(true);
});

it('sounds the grace alarm for 60 s and then sends one emergency with the last fix', async () => {
  const missedCheckInId = selectTimer(phone.getState())?.checkInId;
  await phone.advanceClock(INTERVAL_MS + GRACE_MS - 1);
  expect(selectIsInGrace(phone.getState())).toBe(true);
  expect(phone.listSounds()).toContain('emergency');
  expect(phone.device.notifications.posted.get(NOTIFICATION_IDS.grace)?.isFullScreen).toBe(true);

  await phone.advanceClock(GRACE_MS);

  await waitUntil(() => selectEmergency(phone.getState())?.status === 'received');
  expect(phone.listActions('emergency')).toMatchObject([
    { missedCheckInId, fix: LOCATION_SCENARIOS.outdoors.gps },
  ]);
});

it('sends no emergency after a check-in during grace', async () => {
  await phone.advanceClock(INTERVAL_MS + GRACE_MS - 1000);

  await phone.device.notifications.press(NOTIFICATION_IDS.grace, 'checkIn');

  expect(getRemainingMs()).toBe(INTERVAL_MS);
  await phone.advanceClock(GRACE_MS);
  expect(phone.device.alarmPlayer.isPlaying()).toBe(false);
  expect([...phone.device.notifications.posted.keys()]).toEqual([NOTIFICATION_IDS.status]);
  expect(selectEmergency(phone.getState())).toBeUndefined();
});

it('continues the countdown after a restart', async () => {
  await phone.advanceClock(10_000);

  await phone.restart(100_000);

  expect(getRemainingMs()).toBeCloseTo(INTERVAL_MS - 110_000, -2);
});

it('reports a check-in that was missed while the app was closed', async () => {
  await phone.restart(INTERVAL_MS + GRACE_MS);

  await waitUntil(() => phone.listActions('emergency').length > 0);
  expect(selectEmergency(phone.getState())?.cause).toBe('missedCheckIn');
});

it('has the OS post the grace alarm if the app is killed', async () => {
  await phone.advanceClock(1000);
  phone.runtime.stop();

  await phone.advanceClock(INTERVAL_MS + 2000);

  expect(phone.device.notifications.posted.get(NOTIFICATION_IDS.grace)?.sound).toBe('emergency');
});

it("ignores a change of the phone's time", async () => {
  phone.device.clock.shiftWallClock(3_600_000);

  await phone.advanceClock(1000);

  expect(getRemainingMs()).toBe(INTERVAL_MS - 1000);
});

it('marks an offline check-in as pending, and shows the emergency that it was too late for', async () => {
  await phone.goOffline();
  await phone.runtime.dispatch(checkIn());
  expect(getStatus()).toBe('pending');
  const checkInId = selectTimer(phone.getState())?.checkInId ?? '';
  const raisedAt = phone.system.getTimestamp();
  const nextCheckAt = new Date(Date.parse(raisedAt) + INTERVAL_MS).toISOString();
  phone.setServerStatus({
    timer: { checkInId, intervalMin: 5, nextCheckAt },
    emergency: { id: 'first', cause: 'missedCheckIn', raisedAt, reachedCount: 1, responders: [] },
  });

  await phone.goOnline();

  await waitUntil(() => selectEmergency(phone.getState()));
  expect(getStatus()).toBe('confirmed');
  expect(phone.listActions('emergency')).toEqual([]);
});

it('reports a timer that the server has lost', async () => {
  phone.setServerStatus({});

  await phone.advanceClock(30_000);

  await waitUntil(() => getStatus() !== 'confirmed');
  expect(getStatus()).toBe('unconfirmed');
});

it('warns after 15 s offline', async () => {
  await phone.goOffline();

  await phone.advanceClock(15_000);

  expect(phone.device.notifications.posted.get('loneWorker.offline')?.channel).toBe('warning');
});

it('prevents a sign-out until the stop, and warns until the server confirms it', async () => {
  const getObstacle = () => selectSignOutObstacle(phone.getState(), phone.system.id);
  expect(getObstacle()).toBe('monitoring');
  await phone.goOffline();

  await phone.runtime.dispatch(stopMonitoring());
  expect([getStatus(), getObstacle()]).toEqual(['stopPending', 'unconfirmed']);

  await phone.goOnline();
  await waitUntil(() => getStatus() === 'stopConfirmed');
  expect(getObstacle()).toBeUndefined();
  expect(phone.device.backgroundHost.isRunning).toBe(false);
});
