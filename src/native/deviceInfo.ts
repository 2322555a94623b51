import { getModel, getPowerState, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../shared/device';

export function createDeviceInfo(): DeviceInfo {
  return {
    getModelName: getModel,
    getAppVersion: getVersion,
    getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    getBatteryState: async () => {
      const { batteryLevel = -1, batteryState } = await getPowerState();
      return {
        level: batteryLevel < 0 ? undefined : batteryLevel,
        isCharging: batteryState === 'charging' || batteryState === 'full',
      };
    },
  };
}
