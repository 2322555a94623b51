import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../../entities/settings';
import { setBackgroundLocation } from '../../../features/protect-lone-worker';
import { ToggleRow } from '../../../shared/ui';
import { useWorkerAction } from '../lib/useWorkerAction';

export function BackgroundLocationRow() {
  const { t } = useTranslation();
  const runAction = useWorkerAction();
  const { backgroundLocation } = useSelector(selectSettings);
  return (
    <ToggleRow
      icon="locationPin"
      title={t('loneWorker.backgroundLocation.title')}
      subtitle={t('loneWorker.backgroundLocation.description')}
      isOn={backgroundLocation}
      onChange={isOn => runAction(setBackgroundLocation(isOn))}
    />
  );
}
