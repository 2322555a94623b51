import { combineUnsubscribes } from '../../../shared/lib';
import { repeatEvery, watchLanguage, type ProcessThunk } from '../../../shared/store';

const WATCHDOG_ID = 'watchdog';
export const WATCHDOG_DELAY_MS = 120_000;
const POSTPONE_INTERVAL_MS = 30_000;

/** Keeps postponing a notification, which the OS posts once the app is suspended or killed. */
export function startWatchdog(): ProcessThunk {
  return (dispatch, _getState, { device, i18n }) => {
    const { clock, notifications, crashReporter } = device;
    let dueAtMs = 0;

    function cancelWatchdog() {
      notifications.cancel(WATCHDOG_ID).catch(crashReporter.reportError);
    }

    function postponeWatchdog() {
      // The OS schedules by the wall clock. If that time has passed, the notification is showing.
      if (clock.getNowMs() >= dueAtMs) cancelWatchdog();
      dueAtMs = clock.getNowMs() + WATCHDOG_DELAY_MS;
      return notifications.schedule(
        {
          id: WATCHDOG_ID,
          channel: 'warning',
          sound: 'warning',
          isCritical: true,
          title: i18n.t('annunciation.watchdog.title'),
          body: i18n.t('annunciation.watchdog.body'),
        },
        WATCHDOG_DELAY_MS,
      );
    }

    return combineUnsubscribes(
      dispatch(repeatEvery(POSTPONE_INTERVAL_MS, postponeWatchdog)),
      dispatch(watchLanguage(postponeWatchdog)),
      cancelWatchdog,
    );
  };
}
