import type { DeviceServices, PermissionStatus, SystemSettingName } from '../../../shared/device';
import { requestOrOpenSettings } from '../../../shared/store';

export type DeviceCheckName = 'notifications' | 'localNetwork' | SystemSettingName;

export interface ReadinessCheck {
  name: DeviceCheckName | 'connection';
  state: 'passed' | 'failed' | 'unknown';
}

/** `true` if the check passes. A check that does not apply to this device is absent. */
export type DeviceCheckResults = Partial<Record<DeviceCheckName, boolean>>;

type ReadinessDevice = Pick<DeviceServices, 'permissions' | 'systemSettings'>;

/** Exact alarms precede the battery exemption, because Android hides their switch once it is given. */
const DEVICE_CHECK_NAMES: DeviceCheckName[] = [
  'notifications',
  'alarmChannel',
  'criticalAlerts',
  'fullScreen',
  'exactAlarms',
  'batteryExemption',
  'alarmVolume',
  'doNotDisturb',
  'localNetwork',
];

const isGranted = (status: PermissionStatus) => status === 'granted';

export async function readDeviceChecks({
  permissions,
  systemSettings,
}: ReadinessDevice): Promise<DeviceCheckResults> {
  return {
    ...(await systemSettings.getStates()),
    notifications: isGranted(await permissions.getStatus('notifications')),
    localNetwork: isGranted(await permissions.getStatus('localNetwork')),
  };
}

export function listChecks(results: DeviceCheckResults, isOnline: boolean): ReadinessCheck[] {
  const deviceChecks = DEVICE_CHECK_NAMES.flatMap((name): ReadinessCheck[] => {
    if (results[name] === undefined) return [];
    if (!results[name]) return [{ name, state: 'failed' }];
    // iOS does not report this permission, so only a working connection confirms it.
    return [{ name, state: name === 'localNetwork' && !isOnline ? 'unknown' : 'passed' }];
  });
  return [{ name: 'connection', state: isOnline ? 'passed' : 'failed' }, ...deviceChecks];
}

export function countFailedChecks(checks: ReadinessCheck[]): number {
  return checks.filter(check => check.state === 'failed').length;
}

/** Shows the system's prompt if it still can, and its settings otherwise. */
export async function fixDeviceCheck(
  { permissions, systemSettings }: ReadinessDevice,
  name: DeviceCheckName,
): Promise<void> {
  if (name !== 'notifications' && name !== 'localNetwork')
    return systemSettings.requestChange(name);
  // iOS always reports `localNetwork` as granted, so only its settings show the real state.
  if (isGranted(await permissions.getStatus(name))) await permissions.openSettings();
  else await requestOrOpenSettings(permissions, name);
}
