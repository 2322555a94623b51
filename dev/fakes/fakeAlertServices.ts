import { createBackgroundService, createPushGateway } from '../../src/shared/background';
import type {
  AppLifecycle,
  AudioSession,
  AudioSessionMode,
  BackgroundCapability,
  BackgroundHost,
  BackgroundStatus,
  Clock,
  LockScreen,
  SystemSettings,
  SystemSettingStates,
} from '../../src/shared/device';
import { createFakeAlarmPlayer } from './fakeAlarmPlayer';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePushGateway } from './fakePushGateway';

interface FakeBackgroundHost extends BackgroundHost {
  isRunning: boolean;
  capabilities: BackgroundCapability[];
  status?: BackgroundStatus;
}

function createFakeBackgroundHost(): FakeBackgroundHost {
  const host: FakeBackgroundHost = {
    isRunning: false,
    capabilities: [],
    start: (capabilities, status) => Object.assign(host, { isRunning: true, capabilities, status }),
    stop: () => Object.assign(host, { isRunning: false, capabilities: [] }),
  };
  return host;
}

function createFakeAudioSession() {
  const session: AudioSession & { mode: AudioSessionMode } = {
    mode: 'playback',
    setMode: async mode => void (session.mode = mode),
  };
  return session;
}

function createFakeSystemSettings() {
  const settings: SystemSettings & { states: SystemSettingStates } = {
    canRestartApp: true,
    states: {
      alarmChannel: true,
      fullScreen: true,
      exactAlarms: true,
      batteryExemption: true,
      alarmVolume: true,
      doNotDisturb: true,
    },
    getStates: async () => ({ ...settings.states }),
    requestChange: async name => void (settings.states[name] = true),
  };
  return settings;
}

function createFakeLockScreen() {
  const lockScreen: LockScreen & { isOpen: boolean; isLocked: boolean; isUnlockAccepted: boolean } =
    {
      isOpen: true,
      isLocked: false,
      isUnlockAccepted: true,
      isKeyguardLocked: () => lockScreen.isLocked,
      async unlockAndOpenApp() {
        if (!lockScreen.isUnlockAccepted) return false;
        lockScreen.isLocked = false;
        lockScreen.close();
        return true;
      },
      close: () => void (lockScreen.isOpen = false),
    };
  return lockScreen;
}

/** The stand-ins for sound, notifications and background execution. */
export function createFakeAlertServices(clock: Clock, appLifecycle: AppLifecycle) {
  const backgroundHost = createFakeBackgroundHost();
  const backgroundService = createBackgroundService(backgroundHost, appLifecycle);
  return {
    alarmPlayer: createFakeAlarmPlayer(clock),
    audioSession: createFakeAudioSession(),
    backgroundHost,
    backgroundService,
    lockScreen: createFakeLockScreen(),
    notifications: createFakeNotifications(clock),
    pushGateway: createFakePushGateway(createPushGateway(backgroundService)),
    systemSettings: createFakeSystemSettings(),
  };
}
