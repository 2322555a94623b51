import { enqueueAction } from '../../../entities/pending-action';
import { selectIsOnDuty, selectSystems, type DutyState } from '../../../entities/system';
import type { AppThunk } from '../../../shared/store';

/** Queues a duty change for `systemId`, or for every signed-in system. */
export function setDuty(isOnDuty: boolean, systemId?: string): AppThunk<DutyState> {
  return async (dispatch, getState) => {
    const systemIds = systemId ? [systemId] : selectSystems(getState()).map(system => system.id);
    await Promise.all(
      systemIds
        .filter(id => selectIsOnDuty(getState(), id) !== isOnDuty)
        .map(id => dispatch(enqueueAction(id, { type: 'duty.set', isOnDuty }))),
    );
  };
}
