import type { AudioPlayer } from 'expo-audio';
import { AppRegistry, Settings } from 'react-native';
import type { BackgroundHost, CrashReporter } from '../../shared/device';
import type { Spec as AlarmModule } from '../specs/NativeAlarmModule';
import { createSessionPlayer, disposePlayer, getBundledSoundUri } from './expoAudio';

/** Must equal `AlarmConnectionService.TASK_KEY`. */
const HEADLESS_TASK_KEY = 'AlarmConnection';
const RESUME_INTERVAL_MS = 2000;

export function createAndroidBackgroundHost(alarmModule: AlarmModule): BackgroundHost {
  // Loading the bundle starts the runtime. The task only keeps JS timers running, until the
  // service finishes it natively.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));
  return {
    start: (capabilities, status) =>
      alarmModule.startService(
        status?.title ?? '',
        status?.text ?? '',
        capabilities.includes('microphone'),
        capabilities.includes('location'),
      ),
    stop: () => alarmModule.stopService(),
  };
}

/** Keeps the process running by looping silence, in builds with `KLAXA_BACKGROUND_AUDIO = YES`. */
export function createIosBackgroundHost(crashReporter: CrashReporter): BackgroundHost {
  let player: AudioPlayer | undefined;
  let resumeTimer: ReturnType<typeof setInterval> | undefined;

  // A route change, an interruption or another library's deactivation pauses the player.
  function resumePlayer() {
    try {
      if (player && !player.playing) player.play();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  return {
    start() {
      if (player || !Settings.get('KlaxaBackgroundAudio')) return;
      player = createSessionPlayer(getBundledSoundUri('silence'));
      player.loop = true;
      resumePlayer();
      resumeTimer = setInterval(resumePlayer, RESUME_INTERVAL_MS);
    },
    stop() {
      clearInterval(resumeTimer);
      if (player) disposePlayer(player);
      player = undefined;
    },
  };
}
