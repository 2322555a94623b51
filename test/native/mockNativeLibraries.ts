/**
 * Replaces the native half of each library that the phone entry loads. Import it first. Notifee's
 * own JS, with its validators, still runs.
 */
import { NativeModules, Platform } from 'react-native';
import WebSocket from 'ws';

function createNotifeeModule() {
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    setNotificationCategories: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    getDisplayedNotifications: jest.fn(async () => []),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ ios: { sound: 1, lockScreen: 1 } })),
    isChannelBlocked: jest.fn(async () => false),
  };
}

function createAlarmModule() {
  return {
    startService: jest.fn(),
    stopService: jest.fn(),
    playSound: jest.fn(() => new Promise(() => {})),
    vibrate: jest.fn(),
    stopPlayback: jest.fn(),
    getDeviceStatus: jest.fn(() => ({ canScheduleExactAlarms: true, hasLocalNetworkAccess: true })),
    isKeyguardLocked: jest.fn(() => false),
    getElapsedRealtimeMs: jest.fn(() => performance.now()),
    isCrashReportingConfigured: jest.fn(() => false),
    onTick: jest.fn(),
    onActivityDestroy: jest.fn(),
  };
}

export const notifeeModule = createNotifeeModule();
/** Installed on Android only, as on a phone. */
export const alarmModule = createAlarmModule();
/** The defaults that AppDelegate.swift registers. */
export const iosSettings = {
  KlaxaBackgroundAudio: true,
  KlaxaCriticalAlerts: false,
  KlaxaCrashReporting: false,
};

NativeModules.NotifeeApiModule = notifeeModule;
NativeModules.Vibration = { vibrate: jest.fn(), vibrateByPattern: jest.fn(), cancel: jest.fn() };
if (Platform.OS === 'android') {
  NativeModules.AlarmModule = alarmModule;
} else {
  NativeModules.ContinuousClock = { getElapsedRealtimeMs: () => performance.now() };
  NativeModules.SettingsManager = { getConstants: () => ({ settings: iosSettings }) };
}
Object.assign(globalThis, { WebSocket });

jest.mock('@bugsnag/react-native', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Klaxa.app',
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: async () => false,
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    const opening = require('../createTestDevice').createTestDatabase();
    return {
      executeSync: jest.fn(),
      execute: async (sql, parameters) => ({ rows: await (await opening).query(sql, parameters) }),
      executeBatch: async commands =>
        (await opening).executeBatch(commands.map(([sql, parameters]) => ({ sql, parameters }))),
    };
  },
}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn((_eventName, listener) => listener({ isLoaded: true })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: async () => [] }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {}, trigger: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getSupportedBiometryType: async () => null,
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: async (_account, password, { service }) => passwords.set(service, password),
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
