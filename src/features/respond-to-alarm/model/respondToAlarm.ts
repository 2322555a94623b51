import { selectAlarm, type AlarmActionType, type AlarmViewsState } from '../../../entities/alarm';
import { enqueueAction } from '../../../entities/pending-action';
import type { ApiSchemas } from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';

export const MAX_RESPONSE_COMMENT_LENGTH = 1000;

export interface AlarmResponse {
  systemId: string;
  alarmId: string;
  type: AlarmActionType;
  comment?: string;
  verificationMethod?: ApiSchemas['VerificationMethod'];
}

/** `duplicate` means that the same response is already pending or applied. */
export type AlarmResponseOutcome =
  'queued' | 'duplicate' | 'verificationRequired' | 'alarmNotFound';

export function respondToAlarm({
  systemId,
  alarmId,
  type,
  comment,
  verificationMethod,
}: AlarmResponse): AppThunk<AlarmViewsState, Promise<AlarmResponseOutcome>> {
  return async (dispatch, getState) => {
    const text = comment?.trim() || undefined;
    if (text && text.length > MAX_RESPONSE_COMMENT_LENGTH) {
      throw new RangeError(
        `comment must have at most ${MAX_RESPONSE_COMMENT_LENGTH} characters, received ${text.length}`,
      );
    }
    const alarm = selectAlarm(getState(), systemId, alarmId);
    if (!alarm) return 'alarmNotFound';
    if (alarm.requiresPin && !verificationMethod) return 'verificationRequired';
    const isDuplicate =
      (type === 'ack' && alarm.ownResponse === 'acknowledged') ||
      (type === 'reject' && alarm.ownResponse === 'rejected') ||
      (type !== 'ack' && type !== 'reject' && alarm.pendingActionType === type);
    if (isDuplicate && !text) return 'duplicate';

    const { signalRound } = alarm;
    await dispatch(
      enqueueAction(systemId, { type, alarmId, signalRound, comment: text, verificationMethod }),
    );
    return 'queued';
  };
}
