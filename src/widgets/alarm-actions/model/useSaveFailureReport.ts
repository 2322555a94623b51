import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/store';
import { showBanner } from '../../../shared/ui';

/** Returns a function that tells the user that their response could not be stored. */
export function useSaveFailureReport(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useDevice();
  return error => {
    crashReporter.reportError(error);
    showBanner({
      icon: 'warning',
      title: t('alarms.action.saveFailed'),
      description: t('alarms.action.saveFailedDescription'),
    });
  };
}
