import { isAwaitingResponse, type AlarmFlood } from '../../../entities/alarm';
import { enqueueAction } from '../../../entities/pending-action';
import type { AppThunk } from '../../../shared/store';

/** The limit of `AcknowledgeAllFrame.targets`. */
const MAX_TARGET_COUNT = 100;

/** Acknowledges the unanswered alarms of `flood` as the user saw it, and none that arrive later. */
export function acknowledgeFlood({ systemId, alarms }: AlarmFlood): AppThunk {
  return async dispatch => {
    const remainingTargets = alarms
      .filter(isAwaitingResponse)
      .map(({ id, signalRound }) => ({ alarmId: id, signalRound }));
    while (remainingTargets.length > 0) {
      const targets = remainingTargets.splice(0, MAX_TARGET_COUNT);
      await dispatch(enqueueAction(systemId, { type: 'ackAll', targets }));
    }
  };
}
