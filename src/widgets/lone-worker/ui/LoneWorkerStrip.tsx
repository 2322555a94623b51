import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  LONE_WORKER_ROUTE,
  selectActiveEmergency,
  selectCountingTimer,
  type CheckInTimer,
} from '../../../features/protect-lone-worker';
import { formatTimer } from '../../../shared/lib';
import {
  routeRequested,
  selectCurrentRouteName,
  selectCurrentSection,
} from '../../../shared/navigation';
import { useAppDispatch, useRemainingMs } from '../../../shared/store';
import { StatusStrip } from '../../../shared/ui';

function TimerStrip({ timer, onPress }: { timer: CheckInTimer; onPress(): void }) {
  const { t } = useTranslation();
  const time = formatTimer(useRemainingMs(timer.nextCheckAtMonotonicMs) ?? 0, 2);
  return <StatusStrip icon="stopwatch" title={t('loneWorker.strip', { time })} onPress={onPress} />;
}

/** Shows the timer, or the worker's own emergency, above every other screen. */
export function LoneWorkerStrip() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timer = useSelector(selectCountingTimer);
  const emergencyCause = useSelector(selectActiveEmergency)?.cause;
  const routeName = useSelector(selectCurrentRouteName);
  const section = useSelector(selectCurrentSection);
  const openScreen = () => dispatch(routeRequested(LONE_WORKER_ROUTE));

  if (routeName === 'Safety' && section !== 'babyPhone') return null;
  if (emergencyCause) {
    const title = t(`loneWorker.emergency.cause.${emergencyCause}`);
    return <StatusStrip isAlert icon="siren" title={title} onPress={openScreen} />;
  }
  return timer && <TimerStrip timer={timer} onPress={openScreen} />;
}
