import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isLocationAllowed, selectActiveEmergency } from '../../../features/protect-lone-worker';
import { EdgedScrollView, LoadingState, Notice, PageFooter } from '../../../shared/ui';
import { SosButton } from '../../../widgets/lone-worker';
import { useLocationAccess } from '../model/useLocationAccess';
import { EmergencyActions, EmergencyView } from './EmergencyView';
import { MonitoringView } from './MonitoringView';

export function LoneWorkerSection() {
  const { t } = useTranslation();
  const emergency = useSelector(selectActiveEmergency);
  const { access, requestAccess } = useLocationAccess();

  const accessNotice = access && access !== 'full' && (
    <Notice
      icon="locationPin"
      title={t(`loneWorker.access.${access}.title`)}
      description={t(`loneWorker.access.${access}.description`)}
      onPress={requestAccess}
    />
  );
  const monitoringView = access ? (
    <MonitoringView canStart={isLocationAllowed(access)} accessNotice={accessNotice} />
  ) : (
    <LoadingState />
  );

  return (
    <>
      {/* The key resets the scroll position, so that a new emergency's status is in view. */}
      <EdgedScrollView key={emergency ? 'emergency' : 'monitoring'}>
        {emergency ? (
          <EmergencyView emergency={emergency} accessNotice={accessNotice} />
        ) : (
          monitoringView
        )}
      </EdgedScrollView>

      <PageFooter>
        {emergency ? <EmergencyActions emergency={emergency} /> : <SosButton />}
      </PageFooter>
    </>
  );
}
