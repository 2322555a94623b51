import { useTranslation } from 'react-i18next';
import { getAlarmMessage, type AlarmActionType, type AlarmView } from '../../../entities/alarm';
import { respondToAlarm } from '../../../features/respond-to-alarm';
import { verifyIdentity } from '../../../features/verify-pin';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { showBanner } from '../../../shared/ui';

type SendResponse = (alarm: AlarmView, type: AlarmActionType, comment?: string) => Promise<boolean>;

/**
 * Returns a function that opens PIN Verify where the alarm requires it and then queues the response.
 * It resolves to whether the response was saved.
 */
export function useAlarmResponse(): SendResponse {
  const dispatch = useAppDispatch();
  const { t, i18n } = useTranslation();
  const { crashReporter } = useDevice();

  return async (alarm, type, comment) => {
    const { systemId, id: alarmId } = alarm;
    const verificationMethod = alarm.requiresPin
      ? await dispatch(verifyIdentity({ systemId, subject: getAlarmMessage(i18n, alarm) }))
      : undefined;
    try {
      const outcome = await dispatch(
        respondToAlarm({ systemId, alarmId, type, comment, verificationMethod }),
      );
      return outcome === 'queued' || outcome === 'duplicate';
    } catch (error) {
      crashReporter.reportError(error);
      showBanner({
        icon: 'warning',
        title: t('alarms.action.saveFailed'),
        description: t('alarms.action.saveFailedDescription'),
      });
      return false;
    }
  };
}
