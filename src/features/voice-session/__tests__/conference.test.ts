import { createFakeClock } from '../../../../dev/fakes/clock';
import { createTestDevice } from '../../../../test/createTestDevice';
import { linkReducer } from '../../../../test/link/startLinkRuntime';
import { signInToStandIn, StandInSystem } from '../../../../test/stand-in';
import { waitUntil } from '../../../../test/waitUntil';
import { startRuntime } from '../../../app/runtime/startRuntime';
import { selectAlarm } from '../../../entities/alarm';
import { selectVoiceSession } from '../../../entities/voice-room';
import { respondToAlarm } from '../../respond-to-alarm';
import { restoreSessions, startRecordSync } from '../../sync-records';
import { startConferenceJoining } from '..';

const PARTS = {
  reducer: linkReducer,
  loaders: [restoreSessions],
  processes: [startRecordSync, startConferenceJoining],
};

async function startPhone() {
  const clock = createFakeClock();
  const device = await createTestDevice({ clock });
  const system = await StandInSystem.start({ clock });
  const runtime = await startRuntime(device, PARTS);
  await signInToStandIn(runtime, system);
  return { device, system, runtime };
}

let phone: Awaited<ReturnType<typeof startPhone>>;
beforeEach(async () => {
  phone = await startPhone();
});
afterEach(async () => {
  phone.runtime.stop();
  await phone.system.stop();
});

const getSession = () => selectVoiceSession(phone.runtime.store.getState(), 'conference');

async function acknowledgeFireAlarm(): Promise<void> {
  const { runtime, system } = phone;
  const { id } = system.raiseAlarm({ type: 'fire', priority: 1, conferenceRoom: 'kitchen' });
  await waitUntil(() => selectAlarm(runtime.store.getState(), system.id, id) !== undefined);
  await runtime.dispatch(respondToAlarm({ systemId: system.id, alarmId: id, type: 'ack' }));
}

it('joins the conference after an acknowledgement in the app', async () => {
  await acknowledgeFireAlarm();

  await waitUntil(() => getSession() !== undefined);
  expect(getSession()?.target.conferenceRoom).toBe('kitchen');
});

it('only offers the conference after an acknowledgement above the keyguard', async () => {
  phone.device.lockScreen.isLocked = true;

  await acknowledgeFireAlarm();

  await waitUntil(() => phone.device.notifications.posted.has('conference-offer'));
  expect(getSession()).toBeUndefined();
});
