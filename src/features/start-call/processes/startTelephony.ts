import { combineUnsubscribes } from '../../../shared/lib';
import type { ProcessThunk } from '../../../shared/store';
import { startCallNotifications } from './startCallNotifications';
import { startCallRecording } from './startCallRecording';
import { startCallSignals } from './startCallSignals';
import { startLines } from './startLines';
import type { TelephonyState } from './types';

export function startTelephony(): ProcessThunk<TelephonyState> {
  return dispatch =>
    combineUnsubscribes(
      dispatch(startCallRecording()),
      dispatch(startCallSignals()),
      dispatch(startCallNotifications()),
      dispatch(startLines()),
    );
}
