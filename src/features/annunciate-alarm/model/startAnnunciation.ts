import { isAwaitingResponse, type AlarmView } from '../../../entities/alarm';
import { systemSynchronised } from '../../../entities/system';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, watchState, type ProcessThunk } from '../../../shared/store';
import { alarmsArrived } from './annunciationSlice';
import { createAlarmNotifier } from './createAlarmNotifier';
import { createReceiptSender } from './createReceiptSender';
import {
  getSignalKey,
  selectAnnouncedAlarms,
  selectSignalledAlarms,
  type AnnunciationState,
} from './selectors';
import { startAlarmSound } from './startAlarmSound';

/** Signals each alarm and round once, whichever paths delivered it, and then sends its receipt. */
export function startAnnunciation(): ProcessThunk<AnnunciationState> {
  return (dispatch, getState) => {
    const stopSound = dispatch(startAlarmSound());
    const notifier = dispatch(createAlarmNotifier());
    const receiptSender = dispatch(createReceiptSender());
    // A stored information alarm has already sounded. A stored unanswered alarm must sound again.
    let signalledKeys = new Set(
      selectSignalledAlarms(getState())
        .filter(alarm => !isAwaitingResponse(alarm))
        .map(getSignalKey),
    );

    function handleAlarms(alarms: AlarmView[]) {
      const arrivedAlarms = alarms.filter(alarm => !signalledKeys.has(getSignalKey(alarm)));
      signalledKeys = new Set(alarms.map(getSignalKey));
      const announcedAlarms = new Set(selectAnnouncedAlarms(getState()));
      const announcedArrivals = arrivedAlarms.filter(alarm => announcedAlarms.has(alarm));
      notifier.update(announcedArrivals);
      if (announcedArrivals.length > 0) dispatch(alarmsArrived(announcedArrivals));
      receiptSender.send(arrivedAlarms);
    }

    handleAlarms(selectSignalledAlarms(getState()));
    return combineUnsubscribes(
      dispatch(watchState(selectSignalledAlarms, handleAlarms)),
      // A receipt has no confirmation, so one that a dying socket lost is sent again.
      dispatch(
        watchAction(systemSynchronised, ({ payload }) =>
          receiptSender.send(
            selectSignalledAlarms(getState()).filter(alarm => alarm.systemId === payload.systemId),
          ),
        ),
      ),
      receiptSender.stop,
      notifier.stop,
      stopSound,
    );
  };
}
