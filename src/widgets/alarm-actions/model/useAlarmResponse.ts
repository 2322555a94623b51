import { useTranslation } from 'react-i18next';
import type { AlarmActionType, AlarmView } from '../../../entities/alarm';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { showBanner } from '../../../shared/ui';
import { verifyAndRespond } from './verifyAndRespond';

type SendResponse = (alarm: AlarmView, type: AlarmActionType, comment?: string) => Promise<boolean>;

/**
 * Returns a function that opens PIN Verify where the alarm requires it and then queues the response.
 * It resolves to whether the response was saved.
 */
export function useAlarmResponse(): SendResponse {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { crashReporter } = useDevice();

  return async (alarm, type, comment) => {
    try {
      const outcome = await dispatch(verifyAndRespond(alarm, type, comment));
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
