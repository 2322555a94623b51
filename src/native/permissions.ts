import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../shared/device';
import alarmModule from './specs/NativeAlarmModule';

type RuntimePermissionName = Exclude<PermissionName, 'notifications' | 'localNetwork'>;

const { ANDROID, IOS } = PERMISSIONS;

/** All are requested together, and the first one decides the status. */
const ANDROID_PERMISSIONS: Record<RuntimePermissionName, [Permission, ...Permission[]]> = {
  // Without BLUETOOTH_CONNECT, InCallManager ignores Bluetooth headsets from Android 12.
  microphone: [ANDROID.RECORD_AUDIO, ANDROID.BLUETOOTH_CONNECT],
  contacts: [ANDROID.READ_CONTACTS],
  camera: [ANDROID.CAMERA],
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  backgroundLocation: [ANDROID.ACCESS_BACKGROUND_LOCATION],
};

const IOS_PERMISSIONS: typeof ANDROID_PERMISSIONS = {
  microphone: [IOS.MICROPHONE],
  contacts: [IOS.CONTACTS],
  camera: [IOS.CAMERA],
  location: [IOS.LOCATION_WHEN_IN_USE],
  backgroundLocation: [IOS.LOCATION_ALWAYS],
};

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

// iOS has no API for this permission: it prompts at the first connection.
function getLocalNetworkStatus(): PermissionStatus {
  return !alarmModule || alarmModule.getDeviceStatus().hasLocalNetworkAccess
    ? 'granted'
    : 'requestable';
}

async function requestLocalNetworkAccess(): Promise<PermissionStatus> {
  return !alarmModule || (await alarmModule.requestLocalNetworkAccess()) ? 'granted' : 'blocked';
}

export function createPermissions(): Permissions {
  const platformPermissions = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
  return {
    getStatus: async name => {
      if (name === 'localNetwork') return getLocalNetworkStatus();
      if (name === 'notifications') return STATUSES[(await checkNotifications()).status];
      return STATUSES[await check(platformPermissions[name][0])];
    },
    requestAccess: async name => {
      if (name === 'localNetwork') return requestLocalNetworkAccess();
      if (name === 'notifications') {
        return STATUSES[(await requestNotifications(['alert', 'sound', 'badge'])).status];
      }
      const statuses = await requestMultiple(platformPermissions[name]);
      return STATUSES[statuses[platformPermissions[name][0]]];
    },
    openSettings: () => openSettings('application'),
  };
}
