import notifee, { IOSNotificationSetting } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { SystemSettings } from '../../shared/device';
import type { Spec as AlarmModule } from '../specs/NativeAlarmModule';
import { getChannelId } from './notificationPayload';
import { areCriticalAlertsEnabled } from './notifications';

const MIN_ALARM_VOLUME = 0.5;

export function createAndroidSystemSettings(alarmModule: AlarmModule): SystemSettings {
  const alarmChannelId = getChannelId('alarm');
  return {
    canRestartApp: true,
    async getStates() {
      const status = alarmModule.getDeviceStatus();
      return {
        alarmChannel: !(await notifee.isChannelBlocked(alarmChannelId)),
        fullScreen: status.canUseFullScreenIntent,
        exactAlarms: status.canScheduleExactAlarms,
        batteryExemption: status.isBatteryExempt && !status.isBackgroundRestricted,
        alarmVolume: status.alarmVolume >= MIN_ALARM_VOLUME,
        doNotDisturb: !status.isAlarmMutedByDoNotDisturb,
      };
    },
    requestChange: name =>
      name === 'alarmChannel'
        ? notifee.openNotificationSettings(alarmChannelId)
        : alarmModule.requestSettingChange(name),
  };
}

export function createIosSystemSettings(): SystemSettings {
  return {
    canRestartApp: false,
    async getStates() {
      const { ios } = await notifee.getNotificationSettings();
      return {
        alarmChannel:
          ios.sound === IOSNotificationSetting.ENABLED &&
          ios.lockScreen === IOSNotificationSetting.ENABLED,
        ...(areCriticalAlertsEnabled() && {
          criticalAlerts: ios.criticalAlert === IOSNotificationSetting.ENABLED,
        }),
      };
    },
    async requestChange(name) {
      if (name === 'criticalAlerts') {
        const { ios } = await notifee.requestPermission({ criticalAlert: true });
        if (ios.criticalAlert === IOSNotificationSetting.ENABLED) return;
      }
      await Linking.openSettings();
    },
  };
}
