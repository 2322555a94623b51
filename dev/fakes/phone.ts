import type {
  AppLifecycle,
  BatteryState,
  Biometrics,
  DeviceInfo,
  HapticPattern,
  NetworkMonitor,
  NetworkState,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/device';
import { createEmitter } from '../../src/shared/lib';

export const WIFI_STATE: NetworkState = { type: 'wifi', ipAddress: '10.0.0.20', isMetered: false };
export const CELLULAR_STATE: NetworkState = { type: 'cellular', isMetered: true };
export const OFFLINE_STATE: NetworkState = { type: 'none', isMetered: false };

export function createFakeNetwork() {
  const emitter = createEmitter<NetworkState>();
  let state = WIFI_STATE;
  function setState(nextState: NetworkState): void {
    state = nextState;
    emitter.emit(state);
  }
  const monitor: NetworkMonitor = {
    getState: () => state,
    subscribe: emitter.subscribe,
    setWifiBinding: isBound => {
      if (!state.wifiRoute) return;
      setState(
        isBound
          ? { ...WIFI_STATE, wifiRoute: 'bound' }
          : { ...CELLULAR_STATE, wifiRoute: 'unused' },
      );
    },
  };
  return { ...monitor, setState };
}

export function createFakeAppLifecycle() {
  const emitter = createEmitter<boolean>();
  let isInForeground = true;
  const lifecycle: AppLifecycle = {
    isInForeground: () => isInForeground,
    subscribe: emitter.subscribe,
  };
  return {
    ...lifecycle,
    setForeground(nextIsInForeground: boolean) {
      isInForeground = nextIsInForeground;
      emitter.emit(isInForeground);
    },
  };
}

/** Every permission starts granted. Requesting a `requestable` one grants it. */
export function createFakePermissions() {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const permissions: Permissions = {
    getStatus: async name => statuses.get(name) ?? 'granted',
    requestAccess: async name => {
      if (statuses.get(name) === 'requestable') statuses.delete(name);
      return permissions.getStatus(name);
    },
    openSettings: async () => statuses.clear(),
  };
  return {
    ...permissions,
    setStatus: (name: PermissionName, status: PermissionStatus) => void statuses.set(name, status),
  };
}

export function createFakeBiometrics() {
  let outcome: 'unavailable' | 'match' | 'mismatch' = 'unavailable';
  const biometrics: Biometrics = {
    isAvailable: async () => outcome !== 'unavailable',
    verifyUser: async () => outcome === 'match',
  };
  return {
    ...biometrics,
    setOutcome(nextOutcome: typeof outcome) {
      outcome = nextOutcome;
    },
  };
}

export function createFakeDeviceInfo(languageTag = 'en-GB') {
  let batteryState: BatteryState = { level: 0.82, isCharging: false };
  const deviceInfo: DeviceInfo = {
    getModelName: () => 'Development phone',
    getAppVersion: () => '1.0.0',
    getLanguageTag: () => languageTag,
    getBatteryState: async () => batteryState,
  };
  return {
    ...deviceInfo,
    setBatteryState(nextState: BatteryState) {
      batteryState = nextState;
    },
  };
}

export function createFakeHaptics() {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, play: (pattern: HapticPattern) => void playedPatterns.push(pattern) };
}

export function createFakeCrashReporter() {
  const errors: unknown[] = [];
  return {
    errors,
    reportError(error: unknown) {
      errors.push(error);
      console.error(error);
    },
  };
}
