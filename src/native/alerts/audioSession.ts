import InCallManager from 'react-native-incall-manager';
import type { AudioSession } from '../../shared/device';
import alarmModule from '../specs/NativeAlarmModule';
import { setPlaybackAudioMode } from './expoAudio';

type VoiceRoute = 'earpiece' | 'speaker';

/** `InCallManager.start` is idempotent, so this also changes the route of a running session. */
function startVoiceSession(route: VoiceRoute): void {
  InCallManager.start({ media: 'audio' });
  InCallManager.setForceSpeakerphoneOn(route === 'speaker');
  if (route === 'earpiece') InCallManager.startProximitySensor();
  else InCallManager.stopProximitySensor();
}

export function createAudioSession(): AudioSession {
  let voiceRoute: VoiceRoute | undefined;

  // The library stops its session when an activity is destroyed, although the call continues.
  alarmModule?.onActivityDestroy(() => {
    if (voiceRoute) startVoiceSession(voiceRoute);
  });

  return {
    async setMode(mode) {
      if (mode === 'earpiece' || mode === 'speaker') {
        voiceRoute = mode;
        return startVoiceSession(mode);
      }
      if (voiceRoute) InCallManager.stop();
      voiceRoute = undefined;
      // In `recording` mode, the recorder sets the session's category itself.
      if (mode === 'playback') await setPlaybackAudioMode();
    },
  };
}
