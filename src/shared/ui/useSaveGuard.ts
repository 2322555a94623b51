import { useTranslation } from 'react-i18next';
import { useDevice } from '../store';
import { showBanner } from './Banner';

/** Returns a function that awaits a local write. If it fails, it shows a banner and gives `undefined`. */
export function useSaveGuard() {
  const { t } = useTranslation();
  const { crashReporter } = useDevice();
  return async <Result>(save: Promise<Result>): Promise<Result | undefined> => {
    try {
      return await save;
    } catch (error) {
      crashReporter.reportError(error);
      showBanner({
        icon: 'warning',
        title: t('media.saveFailed'),
        description: t('media.saveFailedDescription'),
      });
      return undefined;
    }
  };
}
