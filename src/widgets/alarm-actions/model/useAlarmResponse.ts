import type { AlarmActionType, AlarmView } from '../../../entities/alarm';
import { useAppDispatch } from '../../../shared/store';
import { useSaveFailureReport } from './useSaveFailureReport';
import { verifyAndRespond } from './verifyAndRespond';

type SendResponse = (alarm: AlarmView, type: AlarmActionType, comment?: string) => Promise<boolean>;

/**
 * Returns a function that opens PIN Verify where the alarm requires it and then queues the response.
 * It resolves to whether the response was saved.
 */
export function useAlarmResponse(): SendResponse {
  const dispatch = useAppDispatch();
  const reportSaveFailure = useSaveFailureReport();

  return async (alarm, type, comment) => {
    try {
      const outcome = await dispatch(verifyAndRespond(alarm, type, comment));
      return outcome === 'queued' || outcome === 'duplicate';
    } catch (error) {
      reportSaveFailure(error);
      return false;
    }
  };
}
