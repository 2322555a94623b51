import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { waitUntil } from '../../../../test/waitUntil';
import { createAudioManager } from '..';

function createAudio() {
  const device = createFakeDevice();
  return { device, audio: createAudioManager(device) };
}

it('suspends a lease when a use of higher precedence acquires the session', async () => {
  const { audio } = createAudio();
  const onSuspend = jest.fn();
  const channel = audio.acquire('pushToTalk', { onSuspend });
  await channel.activation;

  expect(await audio.acquire('call').activation).toBe(true);

  expect(onSuspend).toHaveBeenCalledTimes(1);
  expect(channel.isActive()).toBe(false);
});

it('makes a lease of lower precedence wait, and resumes it after the release', async () => {
  const { audio } = createAudio();
  const call = audio.acquire('call');
  const onResume = jest.fn();
  expect(await audio.acquire('conference', { onResume }).activation).toBe(false);

  call.release();
  await waitUntil(() => onResume.mock.calls.length === 1);

  expect(audio.getActiveUse()).toBe('conference');
});

it('changes the session mode only after the suspended holder has stopped', async () => {
  const { audio, device } = createAudio();
  let modeWhenStopped: string | undefined;
  const onSuspend = async () => {
    await new Promise(setImmediate);
    modeWhenStopped = device.audioSession.mode;
  };
  await audio.acquire('babyPhone', { onSuspend }).activation;

  await audio.acquire('conference').activation;

  expect([modeWhenStopped, device.audioSession.mode]).toEqual(['recording', 'speaker']);
});

it('activates a call although the suspended holder throws', async () => {
  const { audio, device } = createAudio();
  device.crashReporter.reportError = jest.fn();
  await audio.acquire('babyPhone', { onSuspend: () => Promise.reject(new Error('busy')) })
    .activation;

  expect(await audio.acquire('call').activation).toBe(true);
});

it('never activates a lease that is released before its activation', async () => {
  const { audio, device } = createAudio();
  const call = audio.acquire('call');

  call.release();

  expect(await call.activation).toBe(false);
  expect(device.audioSession.mode).toBe('playback');
});

it('holds the microphone service type until the lease is released', () => {
  const { audio, device } = createAudio();
  const call = audio.acquire('call');
  expect(device.backgroundHost.capabilities).toEqual(['microphone']);

  call.release();

  expect(device.backgroundHost.isRunning).toBe(false);
});
