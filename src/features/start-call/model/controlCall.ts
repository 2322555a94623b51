import {
  blockedCallDismissed,
  callAnswered,
  callBlocked,
  digitGroupConsumed,
  digitsSent,
  getNextDigitGroup,
  hangUpRequested,
  selectActiveCall,
  type CallRequest,
  type CallsRootState,
} from '../../../entities/call';
import { ensurePermission, type AppThunk } from '../../../shared/store';
import { startCall, type StartCallResult, type StartCallState } from './startCall';

export function answerCall(): AppThunk<CallsRootState> {
  return async (dispatch, getState) => {
    const call = selectActiveCall(getState());
    if (call?.phase !== 'incoming') return;
    const isMicrophoneAllowed = await dispatch(ensurePermission('microphone'));
    const currentCall = selectActiveCall(getState());
    if (currentCall?.id !== call.id || currentCall.phase !== 'incoming') return;
    dispatch(
      isMicrophoneAllowed
        ? callAnswered()
        : callBlocked({ reason: 'microphoneDenied', request: { number: call.number } }),
    );
  };
}

/** Sends the post-dial digits up to the next wait. */
export function sendNextDigitGroup(): AppThunk<CallsRootState, void> {
  return (dispatch, getState) => {
    const digits = getNextDigitGroup(selectActiveCall(getState())?.pendingDigits ?? '');
    if (!digits) return;
    dispatch(digitGroupConsumed());
    dispatch(digitsSent(digits.replaceAll(';', '')));
  };
}

export function replaceActiveCall(
  request: CallRequest,
): AppThunk<StartCallState, Promise<StartCallResult>> {
  return dispatch => {
    dispatch(blockedCallDismissed());
    dispatch(hangUpRequested());
    return dispatch(startCall(request));
  };
}
