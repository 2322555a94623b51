import { monitorReceived } from '../../../entities/baby-monitor';
import { combineUnsubscribes } from '../../../shared/lib';
import type { ProcessThunk } from '../../../shared/store';
import { startListenerProcess } from './startListenerProcess';
import { startParentProcess } from './startParentProcess';

export function startBabyPhone(): ProcessThunk {
  return (dispatch, _getState, { realtime }) =>
    combineUnsubscribes(
      realtime.subscribe((systemId, frame) => {
        if (frame.type !== 'babyPhone.monitor') return;
        dispatch(monitorReceived({ systemId, monitor: frame.monitor }));
      }),
      dispatch(startListenerProcess()),
      dispatch(startParentProcess()),
    );
}
