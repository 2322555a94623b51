import { combineUnsubscribes } from '../../../shared/lib';
import type { ProcessThunk } from '../../../shared/store';
import { startCallHistory } from './startCallHistory';
import { startCallNotifications } from './startCallNotifications';
import { startCallSignals } from './startCallSignals';
import { startLines } from './startLines';
import type { TelephonyState } from './types';

export function startTelephony(): ProcessThunk<TelephonyState> {
  return dispatch =>
    combineUnsubscribes(
      dispatch(startCallHistory()),
      dispatch(startCallSignals()),
      dispatch(startCallNotifications()),
      dispatch(startLines()),
    );
}
