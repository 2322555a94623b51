import {
  endedCallDismissed,
  hasCallFailed,
  selectCurrentCall,
  type Call,
} from '../../../entities/call';
import { selectIsOnDuty } from '../../../entities/system';
import { selectCurrentRouteName } from '../../../shared/navigation';
import { repeatEvery, runForValue, type ProcessThunk } from '../../../shared/store';
import type { TelephonyState } from './types';

/** Alarms of priority 1 and 2 sound instead of the ringtone; the others wait for it. */
const RINGTONE_PRIORITY = 2.5;
const RINGTONE_PAUSE_MS = 1500;
const RINGBACK_INTERVAL_MS = 4000;
const ENDED_CALL_DISPLAY_MS = 2000;
const FAILED_CALL_DISPLAY_MS = 8000;

function signalEnd(call: Call): ProcessThunk<TelephonyState> {
  return (dispatch, getState, { audio, device }) => {
    const hasFailed = hasCallFailed(call);
    const wasRingingOnly = call.direction === 'incoming' && call.connectedAtMs === undefined;
    if (!wasRingingOnly) audio.playTone(hasFailed ? 'busy' : 'ended');
    // The conference screen shows the end of a bridge call, and dismisses it.
    if (call.isConference) return () => undefined;
    return device.clock.setTimer(hasFailed ? FAILED_CALL_DISPLAY_MS : ENDED_CALL_DISPLAY_MS, () => {
      // The call screen keeps a failure, with its retry, until the user leaves.
      const isRetryOffered = hasFailed && selectCurrentRouteName(getState()) === 'ActiveCall';
      if (!isRetryOffered) dispatch(endedCallDismissed());
    });
  };
}

function signalPhase(call: Call): ProcessThunk<TelephonyState> {
  return (dispatch, getState, { audio, device }) => {
    switch (call.phase) {
      case 'incoming':
        return audio.startSignal({
          priority: RINGTONE_PRIORITY,
          sound: 'ringtone',
          stream: selectIsOnDuty(getState(), call.systemId) ? 'alarm' : 'media',
          repeatDelayMs: RINGTONE_PAUSE_MS,
        });
      case 'ringing':
        return dispatch(repeatEvery(RINGBACK_INTERVAL_MS, async () => audio.playTone('ringback')));
      case 'ended':
        return dispatch(signalEnd(call));
      default:
        if (call.phase === 'connected') device.haptics.play('success');
        if (call.phase === 'reconnecting') device.haptics.play('warning');
        return () => undefined;
    }
  };
}

/** Makes each phase of a call audible, since the phone is at the user's ear or in their pocket. */
export function startCallSignals(): ProcessThunk<TelephonyState> {
  return runForValue(
    (state: TelephonyState) => selectCurrentCall(state)?.phase,
    () => (dispatch, getState) => {
      const call = selectCurrentCall(getState());
      return call ? dispatch(signalPhase(call)) : () => undefined;
    },
  );
}
