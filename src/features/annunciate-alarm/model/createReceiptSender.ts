import { sendReceipts, type AlarmView } from '../../../entities/alarm';
import type { Unsubscribe } from '../../../shared/lib';
import type { AppThunk } from '../../../shared/store';

export const RECEIPT_INTERVAL_MS = 1000;

interface ReceiptSender {
  send(alarms: AlarmView[]): void;
  stop: Unsubscribe;
}

/** Sends a receipt at once. Those that follow within `RECEIPT_INTERVAL_MS` share one frame. */
export function createReceiptSender(): AppThunk<unknown, ReceiptSender> {
  return (dispatch, _getState, { device }) => {
    let pendingAlarms: AlarmView[] = [];
    let cancelTimer: Unsubscribe | undefined;

    function sendPendingReceipts() {
      const alarms = pendingAlarms;
      pendingAlarms = [];
      cancelTimer = undefined;
      if (alarms.length === 0) return;
      cancelTimer = device.clock.setTimer(RECEIPT_INTERVAL_MS, sendPendingReceipts);
      for (const systemId of new Set(alarms.map(alarm => alarm.systemId))) {
        const alarmIds = alarms.filter(alarm => alarm.systemId === systemId).map(alarm => alarm.id);
        dispatch(sendReceipts(systemId, alarmIds));
      }
    }

    return {
      send(alarms) {
        pendingAlarms.push(...alarms);
        if (!cancelTimer) sendPendingReceipts();
      },
      stop: () => cancelTimer?.(),
    };
  };
}
