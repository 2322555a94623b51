import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { repeatEvery, type ProcessThunk } from '../../../shared/store';
import { raiseWarning } from './raiseWarning';
import type { DeliveryState } from './types';

export const BATTERY_POLL_INTERVAL_MS = 60_000;
/** Ascending. Each level warns once, until the phone is charged. */
const WARNING_LEVELS = [0.05, 0.15];

export function startBatteryWarnings(): ProcessThunk<DeliveryState> {
  return (dispatch, _getState, { device, i18n }) => {
    let lastWarning: { level: number; withdraw: Unsubscribe } | undefined;

    function withdrawWarning() {
      lastWarning?.withdraw();
      lastWarning = undefined;
    }

    async function checkBattery() {
      const { level, isCharging } = await device.deviceInfo.getBatteryState();
      if (isCharging || level === undefined) return withdrawWarning();
      const warningLevel = WARNING_LEVELS.find(candidate => level <= candidate);
      if (warningLevel === undefined || (lastWarning && lastWarning.level <= warningLevel)) return;
      withdrawWarning();
      const withdraw = dispatch(
        raiseWarning(() => ({
          id: 'lowBattery',
          title: i18n.t('annunciation.lowBattery.title'),
          body: i18n.t('annunciation.lowBattery.body', { percent: Math.round(level * 100) }),
        })),
      );
      lastWarning = { level: warningLevel, withdraw };
    }

    return combineUnsubscribes(
      dispatch(repeatEvery(BATTERY_POLL_INTERVAL_MS, checkBattery)),
      withdrawWarning,
    );
  };
}
