import {
  getEmergencyProgress,
  reportFalseAlarm,
  selectActiveEmergency,
  selectEmergency,
  selectLoneWorker,
  selectTimer,
  sendSos,
  startMonitoring,
  type Emergency,
} from '..';
import { LOCATION_SCENARIOS } from '../../../../dev/fakes/fakeLocation';
import { startWorkerPhone, type WorkerPhone } from '../../../../test/startWorkerPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { NOTIFICATION_IDS } from '../model/notifications';

describe('on a phone', () => {
  let phone: WorkerPhone;
  const waitUntilReceived = () =>
    waitUntil(() => selectEmergency(phone.getState())?.status === 'received');

  beforeEach(async () => {
    phone = await startWorkerPhone();
  });
  afterEach(async () => {
    await phone.stop();
    expect(phone.device.crashReporter.errors).toEqual([]);
  });

  it('sends an SOS without a fix while location is off, and the position follows', async () => {
    phone.device.location.setScenario(LOCATION_SCENARIOS.noSignal);
    await phone.runtime.dispatch(sendSos());
    await waitUntilReceived();
    expect(phone.listActions('emergency')).toEqual([
      { type: 'emergency', actionId: expect.any(String), occurredAt: expect.any(String) },
    ]);

    phone.device.location.setScenario(LOCATION_SCENARIOS.outdoors);
    await phone.advanceClock(10_000);

    await waitUntil(() => phone.reports.at(-1)?.fix);
    expect(phone.reports.at(-1)).toMatchObject({
      fix: LOCATION_SCENARIOS.outdoors.gps,
      batteryLevel: 0.82,
    });
  });

  it('sends an SOS with location denied, and reads no position', async () => {
    phone.device.permissions.setStatus('location', 'blocked');

    await phone.runtime.dispatch(sendSos());

    await waitUntilReceived();
    expect(phone.device.location.requests).toEqual([]);
  });

  it("sends the notification's SOS ahead of the queue", async () => {
    await phone.goOffline();
    await phone.runtime.dispatch(startMonitoring());
    await phone.advanceClock(1);

    await phone.device.notifications.press(NOTIFICATION_IDS.status, 'sos');
    await phone.goOnline();

    await waitUntil(() => phone.system.appliedActions.length === 2);
    expect(phone.system.appliedActions.map(frame => frame.type)).toEqual([
      'emergency',
      'loneWorker.checkIn',
    ]);
  });

  it('only vibrates during the SOS, also after a restart', async () => {
    await phone.runtime.dispatch(sendSos());
    await waitUntilReceived();

    await phone.restart(1000);

    expect(phone.runtime.services.audio.getSignalMode()).toBe('vibrationOnly');
  });

  it('ends the emergency and deletes the fix when a responder has resolved it', async () => {
    await phone.runtime.dispatch(sendSos());
    await waitUntil(() => phone.reports.at(-1)?.fix);

    phone.setServerStatus({});
    await phone.advanceClock(2000);

    await waitUntil(() => !selectEmergency(phone.getState()));
    expect(selectLoneWorker(phone.getState())).toMatchObject({ outcome: 'resolved' });
    expect(selectLoneWorker(phone.getState()).lastFix).toBeUndefined();
    expect(phone.runtime.services.audio.getSignalMode()).toBe('full');
  });

  it('continues monitoring after a false alarm', async () => {
    await phone.runtime.dispatch(startMonitoring());
    await phone.advanceClock(360_000);
    await waitUntilReceived();

    await phone.runtime.dispatch(reportFalseAlarm());

    await waitUntil(() => selectLoneWorker(phone.getState()).outcome === 'cancelled');
    expect(selectTimer(phone.getState())).toMatchObject({ phase: 'running', isHeldByServer: true });
    expect(phone.listActions('emergency.cancel')).toMatchObject([
      { emergencyActionId: phone.listActions('emergency')[0]?.actionId },
    ]);
  });

  it('keeps an SOS that follows a false alarm made offline', async () => {
    await phone.goOffline();
    for (const action of [sendSos, reportFalseAlarm, sendSos])
      await phone.runtime.dispatch(action());

    await phone.goOnline();

    await waitUntil(() => phone.getState().pendingActions.length === 0);
    expect(selectActiveEmergency(phone.getState())?.id).toBe(
      phone.listActions('emergency')[1]?.actionId,
    );
  });
});

it.each<[string, Partial<Emergency>, boolean, number]>([
  ['sending', { status: 'sending' }, true, 9999],
  ['notSent', { status: 'sending' }, true, 10_000],
  ['notSent', { status: 'sending' }, false, 0],
  ['refused', { status: 'refused' }, true, 0],
  ['received', {}, true, 9999],
  ['nobodyReached', {}, true, 10_000],
  ['received', { reachedCount: 1 }, true, 10_000],
  ['answered', { responders: [{ id: 'a', name: 'Ana Costa' }] }, true, 10_000],
])(
  'reports %s for %j with isOnline %s after %i ms',
  (expectedProgress, fields, isOnline, nowMs) => {
    const emergency: Emergency = {
      id: 'first',
      cause: 'sos',
      status: 'received',
      raisedAtMonotonicMs: 0,
      reachedCount: 0,
      responders: [],
      ...fields,
    };

    expect(getEmergencyProgress(emergency, isOnline, nowMs)).toBe(expectedProgress);
  },
);
