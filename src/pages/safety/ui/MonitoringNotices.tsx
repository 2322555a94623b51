import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  outcomeDismissed,
  selectIsCancellationPending,
  selectIsWorkerOffline,
  selectLoneWorker,
  selectMonitoringStatus,
} from '../../../features/protect-lone-worker';
import { useAppDispatch } from '../../../shared/store';
import { Notice } from '../../../shared/ui';

/** Says what the server does not know yet, and how the last emergency ended. */
export function MonitoringNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { outcome, timer } = useSelector(selectLoneWorker);
  const isOffline = useSelector(selectIsWorkerOffline);
  const isStopPending = useSelector(selectMonitoringStatus) === 'stopPending';
  const isCancellationPending = useSelector(selectIsCancellationPending);

  if (isCancellationPending || isOffline) {
    const offlineKey = isStopPending ? 'stopPending' : 'offline';
    const key = isCancellationPending ? 'emergency.cancellationPending' : offlineKey;
    return (
      <Notice
        tone="danger"
        icon="offline"
        title={t(`loneWorker.${key}.title`)}
        description={t(`loneWorker.${key}.description`)}
      />
    );
  }
  if (outcome !== 'cancelled' && outcome !== 'resolved') return null;
  return (
    <Notice
      tone="success"
      icon="check"
      title={t(`loneWorker.outcome.${outcome}`)}
      description={t(
        timer ? 'loneWorker.outcome.monitoringOn' : 'loneWorker.outcome.monitoringOff',
      )}
      onPress={() => dispatch(outcomeDismissed())}
    />
  );
}
