import type { AlarmFlood } from '../../../entities/alarm';
import { acknowledgeFlood } from '../../../features/respond-to-alarm';
import { useAppDispatch } from '../../../shared/store';
import { useSaveFailureReport } from './useSaveFailureReport';

export function useFloodAcknowledgement(): (flood: AlarmFlood) => Promise<void> {
  const dispatch = useAppDispatch();
  const reportSaveFailure = useSaveFailureReport();
  return flood => dispatch(acknowledgeFlood(flood)).catch(reportSaveFailure);
}
