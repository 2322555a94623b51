import InCallManager from 'react-native-incall-manager';
import type { AudioSession } from '../../shared/device';
import { setPlaybackAudioMode } from './expoAudio';

export function createAudioSession(): AudioSession {
  let isVoiceSessionActive = false;
  return {
    async setMode(mode) {
      if (mode === 'earpiece' || mode === 'speaker') {
        // start() is idempotent. On Android the library stops itself when the current activity,
        // such as LockScreenActivity, is destroyed, so isVoiceSessionActive can be stale.
        InCallManager.start({ media: 'audio' });
        isVoiceSessionActive = true;
        InCallManager.setForceSpeakerphoneOn(mode === 'speaker');
        if (mode === 'earpiece') InCallManager.startProximitySensor();
        else InCallManager.stopProximitySensor();
        return;
      }
      if (isVoiceSessionActive) InCallManager.stop();
      isVoiceSessionActive = false;
      // In `recording` mode, the recorder sets the session's category itself.
      if (mode === 'playback') await setPlaybackAudioMode();
    },
  };
}
