import { createFakeClock } from '../../../../dev/fakes/clock';
import { createFakeAlertServices } from '../../../../dev/fakes/fakeAlertServices';
import { createFakeAppLifecycle } from '../../../../dev/fakes/phone';
import { advanceClock } from '../../../../test/advanceClock';
import { createAudioManager, type Signal } from '..';

const FIRE: Signal = { priority: 1, sound: 'fire', repeatDelayMs: 0 };
const NURSE_CALL: Signal = { priority: 2, sound: 'medium', repeatDelayMs: 5000 };

function createAudio() {
  const clock = createFakeClock();
  const services = createFakeAlertServices(clock, createFakeAppLifecycle());
  const player = services.alarmPlayer;
  return {
    audio: createAudioManager({ ...services, clock, crashReporter: { reportError: jest.fn() } }),
    player,
    advanceTime: (durationMs: number) => advanceClock(clock, durationMs),
    listSounds: () =>
      player.playedSounds.map(source => ('name' in source ? source.name : source.fileUri)),
  };
}

it('repeats a signal until it is stopped', async () => {
  const { audio, advanceTime, listSounds } = createAudio();
  const stopSignal = audio.startSignal(NURSE_CALL);
  await advanceTime(15_000);

  stopSignal();
  await advanceTime(60_000);

  expect(listSounds()).toEqual(['medium', 'medium', 'medium']);
});

it('plays a signal without repeatDelayMs once', async () => {
  const { audio, advanceTime, listSounds } = createAudio();

  audio.startSignal({ priority: 3, sound: 'reminder' });
  await advanceTime(60_000);

  expect(listSounds()).toEqual(['reminder']);
});

it('interrupts a signal for a more urgent one, and returns to it afterwards', () => {
  const { audio, listSounds } = createAudio();
  audio.startSignal(NURSE_CALL);

  const stopFire = audio.startSignal(FIRE);
  stopFire();

  expect(listSounds()).toEqual(['medium', 'fire', 'medium']);
});

it('does not speak for a signal that was stopped during its sound', async () => {
  const { audio, advanceTime, player } = createAudio();
  const stopSignal = audio.startSignal({ ...FIRE, speech: { text: 'Fire', languageTag: 'en' } });

  stopSignal();
  await advanceTime(10_000);

  expect(player.spokenTexts).toEqual([]);
});

it('plays the bundled sound if the file is unreadable', async () => {
  const { audio, advanceTime, player, listSounds } = createAudio();
  player.unreadableSources.add('file:///missing.wav');

  audio.startSignal({ ...FIRE, fileUri: 'file:///missing.wav' });
  await advanceTime(0);

  expect(listSounds()).toEqual(['fire']);
});

it('retries at intervals if no sound can be played', async () => {
  const { audio, advanceTime, player } = createAudio();
  player.unreadableSources.add('fire');
  const onPlaybackFailure = jest.fn();

  audio.startSignal({ ...FIRE, onPlaybackFailure });
  await advanceTime(10_000);

  expect(onPlaybackFailure).toHaveBeenCalledTimes(3);
});

it('repeats a signal whose completion the player never reports', async () => {
  const { audio, advanceTime, player } = createAudio();
  player.playSound = jest.fn(() => new Promise<void>(() => {}));

  audio.startSignal(FIRE);
  await advanceTime(31_000);

  expect(player.playSound).toHaveBeenCalledTimes(2);
});

it.each([
  { use: 'call', signal: FIRE, toneCount: 3 },
  { use: 'call', signal: NURSE_CALL, toneCount: 1 },
  { use: 'conference', signal: FIRE, toneCount: 1 },
] as const)(
  'reduces priority $signal.priority to $toneCount tones in 10 s of a $use',
  async ({ use, signal, toneCount }) => {
    const { audio, advanceTime, player } = createAudio();
    await audio.acquire(use).activation;

    audio.startSignal(signal);
    await advanceTime(10_000);

    expect(player.playedSounds).toEqual([]);
    expect(player.playedTones).toHaveLength(toneCount);
  },
);

it('plays the full sound when the call ends', async () => {
  const { audio, advanceTime, listSounds } = createAudio();
  const call = audio.acquire('call');
  await call.activation;
  audio.startSignal(FIRE);

  call.release();
  await advanceTime(0);

  expect(listSounds()).toEqual(['fire']);
});

it('plays the full sound over push to talk', async () => {
  const { audio, listSounds } = createAudio();
  await audio.acquire('pushToTalk').activation;

  audio.startSignal(NURSE_CALL);

  expect(listSounds()).toEqual(['medium']);
});

it('only vibrates while holdVibrationOnly is held', async () => {
  const { audio, advanceTime, player } = createAudio();
  audio.holdVibrationOnly();

  audio.startSignal(FIRE);
  audio.playTone('granted');
  await advanceTime(5000);

  expect([player.playedSounds, player.playedTones]).toEqual([[], []]);
  expect(player.vibrationPatterns).toHaveLength(2);
});
