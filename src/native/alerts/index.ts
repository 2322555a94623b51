import { createBackgroundService, createPushGateway } from '../../shared/background';
import type { AppLifecycle, CrashReporter, LockScreen } from '../../shared/device';
import alarmModule from '../specs/NativeAlarmModule';
import { createAndroidAlarmPlayer, createIosAlarmPlayer } from './alarmPlayer';
import { createAudioSession } from './audioSession';
import { createAndroidBackgroundHost, createIosBackgroundHost } from './backgroundHost';
import { setPlaybackAudioMode } from './expoAudio';
import { createNotificationPresenter } from './notifications';
import { createAndroidSystemSettings, createIosSystemSettings } from './systemSettings';

/** The adapters for sound, notifications and background execution. */
export function createAlertServices(appLifecycle: AppLifecycle, crashReporter: CrashReporter) {
  setPlaybackAudioMode().catch(crashReporter.reportError);

  const backgroundService = createBackgroundService(
    alarmModule ? createAndroidBackgroundHost(alarmModule) : createIosBackgroundHost(crashReporter),
    appLifecycle,
  );
  // iOS shows no app above its lock screen, so the app is open whenever these are called.
  const lockScreen: LockScreen = {
    isKeyguardLocked: () => alarmModule?.isKeyguardLocked() ?? false,
    unlockAndOpenApp: async () => alarmModule?.unlockAndOpenApp() ?? true,
    close: () => alarmModule?.closeLockScreen(),
  };

  return {
    alarmPlayer: alarmModule
      ? createAndroidAlarmPlayer(alarmModule)
      : createIosAlarmPlayer(crashReporter),
    audioSession: createAudioSession(),
    backgroundService,
    lockScreen,
    notifications: createNotificationPresenter(crashReporter),
    pushGateway: createPushGateway(backgroundService),
    systemSettings: alarmModule
      ? createAndroidSystemSettings(alarmModule)
      : createIosSystemSettings(),
  };
}
