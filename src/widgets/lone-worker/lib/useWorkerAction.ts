import { useTranslation } from 'react-i18next';
import type { LoneWorkerState } from '../../../features/protect-lone-worker';
import { useAppDispatch, useDevice, type AppThunk } from '../../../shared/store';
import { showBanner } from '../../../shared/ui';

/** Returns a function that runs a lone worker action, and tells the user if it was not stored. */
export function useWorkerAction(): (action: AppThunk<LoneWorkerState>) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter } = useDevice();
  return action => {
    dispatch(action).catch((error: unknown) => {
      crashReporter.reportError(error);
      showBanner({
        icon: 'warning',
        title: t('loneWorker.saveFailed.title'),
        description: t('loneWorker.saveFailed.description'),
      });
    });
  };
}
