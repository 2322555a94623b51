import { startSignallingPhone, type SignallingPhone } from '../../../../test/startSignallingPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { updateSettings } from '../../../entities/settings';
import { updateSoundRules } from '../../../entities/sound-rule';
import { selectIsOnline } from '../../../entities/system';
import { respondToAlarm } from '../../respond-to-alarm';
import { setDuty } from '../../set-duty';
import { SILENCE_DURATION_MS, silenceAlarms } from '..';

const FIRE = { type: 'fire', priority: 1, responseMode: 'all', location: 'Kitchen' } as const;
const INFORMATION = { type: 'other', priority: 5, responseMode: 'none' } as const;

let phone: SignallingPhone;
beforeEach(async () => {
  phone = await startSignallingPhone();
});
afterEach(() => phone.stop());

const waitUntilOnline = () =>
  waitUntil(() => selectIsOnline(phone.runtime.store.getState(), phone.system.id));

it('speaks the type and the location after the sound, but not the message', async () => {
  await phone.raiseAlarm({ message: 'Mrs Meier has fallen', location: 'Room 104' });

  await phone.advanceClock(3000);

  expect(phone.device.alarmPlayer.spokenTexts).toEqual(['Nurse call. Room 104']);
});

it('sounds the most urgent alarm first, and the next one after the answer', async () => {
  const fire = await phone.raiseAlarm(FIRE);
  await phone.raiseAlarm({ priority: 2 });

  await phone.runtime.dispatch(
    respondToAlarm({ systemId: phone.system.id, alarmId: fire.id, type: 'ack' }),
  );

  expect(phone.listSounds()).toEqual(['fire', 'medium']);
});

it('does not restart the sound for an update of the alarm', async () => {
  const { id } = await phone.raiseAlarm(FIRE);

  await phone.updateAlarm(id, { responderCount: 1, state: 'escalated' });

  expect(phone.listSounds()).toEqual(['fire']);
});

it('stops when a colleague has covered the alarm', async () => {
  const { id } = await phone.raiseAlarm();

  await phone.updateAlarm(id, { state: 'acknowledged' });

  expect(phone.device.alarmPlayer.isPlaying()).toBe(false);
});

it('resumes when the silence ends', async () => {
  await phone.raiseAlarm(FIRE);
  phone.runtime.dispatch(silenceAlarms());

  await phone.advanceClock(SILENCE_DURATION_MS - 1);
  expect(phone.listSounds()).toEqual(['fire']);
  await phone.advanceClock(1);

  expect(phone.listSounds()).toEqual(['fire', 'fire']);
});

it('sounds a new alarm during the silence', async () => {
  await phone.raiseAlarm(FIRE);
  phone.runtime.dispatch(silenceAlarms());

  await phone.raiseAlarm({ priority: 3 });

  expect(phone.listSounds()).toEqual(['fire', 'low']);
});

it('sounds a new round during the silence', async () => {
  const { id } = await phone.raiseAlarm(FIRE);
  phone.runtime.dispatch(silenceAlarms());

  await phone.updateAlarm(id, { signalRound: 2 });

  expect(phone.device.alarmPlayer.isPlaying()).toBe(true);
});

it('sounds a burst of information alarms once', async () => {
  for (let index = 0; index < 3; index++) await phone.raiseAlarm(INFORMATION);

  await phone.advanceClock(60_000);

  expect(phone.listSounds()).toEqual(['information']);
});

it('does not sound a stored information alarm again after a restart', async () => {
  await phone.raiseAlarm(INFORMATION);

  await phone.restart();
  await waitUntilOnline();

  expect(phone.listSounds()).toEqual([]);
});

it('plays the file of a stored sound rule', async () => {
  await phone.runtime.dispatch(
    updateSoundRules({ userRules: [{ type: 'fire', fileUri: 'file:///code-red.wav' }] }),
  );
  await phone.restart();

  await phone.raiseAlarm(FIRE);

  expect(phone.listSounds()).toEqual(['file:///code-red.wav']);
});

it.each([
  { settings: { nightVolume: 'quiet' }, expected: [{ volume: 0.2, stream: 'alarm' }] },
  { settings: { nightVolume: 'vibrate' }, expected: [] },
  { settings: { loudspeaker: false }, expected: [{ volume: 1, stream: 'media' }] },
] as const)('applies $settings to priority 2', async ({ settings, expected }) => {
  await phone.runtime.dispatch(updateSettings(settings));

  await phone.raiseAlarm({ priority: 2 });

  expect(phone.device.alarmPlayer.playedSounds).toMatchObject(expected);
  expect(phone.device.alarmPlayer.vibrationPatterns).toHaveLength(1);
});

it('plays one tone for each further alarm during a conference', async () => {
  await phone.runtime.services.audio.acquire('conference').activation;

  await phone.raiseAlarm(FIRE);
  await phone.raiseAlarm(FIRE);
  await phone.advanceClock(20_000);

  expect(phone.device.alarmPlayer.playedTones).toEqual(['attention', 'attention']);
});

it('after a cold start, an unanswered alarm sounds and a cleared one does not', async () => {
  await phone.restart(() => {
    phone.system.clearAlarm(phone.system.raiseAlarm(FIRE).id);
    phone.system.raiseAlarm({ priority: 2 });
  });

  await waitUntilOnline();

  expect(phone.listSounds()).toEqual(['medium']);
});

it('a stored unanswered alarm sounds after a cold start with no server', async () => {
  await phone.raiseAlarm(FIRE);
  await phone.system.stop();

  await phone.restart();

  expect(phone.listSounds()).toEqual(['fire']);
});

it('an alarm from both servers and the push gateway sounds and notifies once', async () => {
  const post = jest.spyOn(phone.device.notifications, 'post');
  const alarm = await phone.raiseAlarm(FIRE);

  phone.device.pushGateway.emitAlarm(phone.system.id, alarm);
  await phone.updateAlarm(alarm.id, {});

  expect(phone.listSounds()).toEqual(['fire']);
  expect(post).toHaveBeenCalledTimes(1);
});

it('priority 1 plays loud on the alarm stream whatever the settings', async () => {
  await phone.runtime.dispatch(updateSettings({ nightVolume: 'vibrate', loudspeaker: false }));

  await phone.raiseAlarm(FIRE);

  expect(phone.device.alarmPlayer.playedSounds).toEqual([
    { name: 'fire', stream: 'alarm', volume: 1 },
  ]);
});

it('the sound continues after its notification is dismissed', async () => {
  await phone.raiseAlarm(FIRE);

  phone.device.notifications.posted.clear();
  phone.device.appLifecycle.setForeground(true);
  await phone.advanceClock(10_000);

  expect(phone.listSounds().length).toBeGreaterThan(2);
});

it('an acknowledgement at 59 s ends the sound, also with no server', async () => {
  const { id } = await phone.raiseAlarm();
  await phone.advanceClock(59_000);
  await phone.system.stop();

  await phone.runtime.dispatch(
    respondToAlarm({ systemId: phone.system.id, alarmId: id, type: 'ack' }),
  );
  const soundCount = phone.listSounds().length;
  await phone.advanceClock(20_000);

  expect(phone.listSounds()).toHaveLength(soundCount);
});

it('stays silent off duty when an earlier alarm starts a new round', async () => {
  const { id } = await phone.raiseAlarm({ state: 'acknowledged', ownResponse: 'acknowledged' });
  await phone.runtime.dispatch(setDuty(false));

  await phone.updateAlarm(id, { state: 'new', ownResponse: undefined, signalRound: 2 });

  expect(phone.listSounds()).toEqual([]);
});

it('sounds a personal alarm off duty', async () => {
  await phone.runtime.dispatch(setDuty(false));

  await phone.raiseAlarm({ type: 'other', priority: 2, isPersonal: true });

  expect(phone.listSounds()).toEqual(['medium']);
});
