import { getAlarmMessage, type AlarmActionType, type AlarmView } from '../../../entities/alarm';
import { respondToAlarm, type AlarmResponseOutcome } from '../../../features/respond-to-alarm';
import { verifyIdentity } from '../../../features/verify-pin';
import type { AppThunk } from '../../../shared/store';

/** Opens PIN Verify where the alarm requires it, and then queues the response. */
export function verifyAndRespond(
  alarm: AlarmView,
  type: AlarmActionType,
  comment?: string,
): AppThunk<unknown, Promise<AlarmResponseOutcome>> {
  return async (dispatch, _getState, { i18n }) => {
    const { systemId, id: alarmId } = alarm;
    const verificationMethod = alarm.requiresPin
      ? await dispatch(verifyIdentity({ systemId, subject: getAlarmMessage(i18n, alarm) }))
      : undefined;
    return dispatch(respondToAlarm({ systemId, alarmId, type, comment, verificationMethod }));
  };
}
