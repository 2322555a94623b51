import InCallManager from 'react-native-incall-manager';
import { createAudioSession } from '../alerts/audioSession';
import alarmModule from '../specs/NativeAlarmModule';

jest.mock('../alerts/expoAudio', () => ({ setPlaybackAudioMode: jest.fn() }));
jest.mock('../specs/NativeAlarmModule', () => ({ onActivityDestroy: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  startProximitySensor: jest.fn(),
  stopProximitySensor: jest.fn(),
}));

/** Also clears the recorded calls, so that only the reaction to the event remains. */
function emitActivityDestroy() {
  const [listener] = jest.mocked(alarmModule.onActivityDestroy).mock.lastCall;
  jest.clearAllMocks();
  listener();
}

it('restores the route of a call after the activity is destroyed', async () => {
  const session = createAudioSession();
  await session.setMode('earpiece');
  await session.setMode('speaker');

  emitActivityDestroy();

  expect(InCallManager.start).toHaveBeenCalledTimes(1);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(true);
});

it('starts no voice session if the activity is destroyed after the call', async () => {
  const session = createAudioSession();
  await session.setMode('earpiece');
  await session.setMode('playback');

  emitActivityDestroy();

  expect(InCallManager.start).not.toHaveBeenCalled();
});
