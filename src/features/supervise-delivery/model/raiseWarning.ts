import { selectSettings, type SettingsRootState } from '../../../entities/settings';
import type { NotificationRequest } from '../../../shared/device';
import type { Unsubscribe } from '../../../shared/lib';
import { keepNotificationTranslated, type AppThunk } from '../../../shared/store';

/** Above priority 2 alarms, which repeat and would otherwise hold a warning back indefinitely. */
const WARNING_PRIORITY = 1.5;

type Warning = Pick<NotificationRequest, 'id' | 'title' | 'body' | 'route'>;

/**
 * Sounds once and posts a notification, and returns the function that withdraws both. It ignores
 * the night volume, because each of these faults also stops priority 1 alarms.
 */
export function raiseWarning(
  buildWarning: () => Warning,
): AppThunk<SettingsRootState, Unsubscribe> {
  return (dispatch, getState, { audio, device, i18n }) => {
    const { notifications, crashReporter } = device;
    const { loudspeaker } = selectSettings(getState());
    const warning = buildWarning();
    const stopSignal = audio.startSignal({
      priority: WARNING_PRIORITY,
      sound: 'warning',
      speech: loudspeaker ? { text: warning.title, languageTag: i18n.language } : undefined,
    });
    const channel = audio.getSignalMode() === 'vibrationOnly' ? 'status' : 'warning';
    notifications.post({ ...warning, channel }).catch(crashReporter.reportError);
    const stopTranslating = dispatch(
      keepNotificationTranslated(() => ({ ...buildWarning(), channel })),
    );
    return () => {
      stopSignal();
      stopTranslating();
      notifications.cancel(warning.id).catch(crashReporter.reportError);
    };
  };
}
