import { selectAcknowledgedAlarmCount, type AlarmViewsState } from '../../../entities/alarm';
import { readPendingActions } from '../../../entities/pending-action';
import {
  selectIsOnline,
  selectSystem,
  type AlarmSystem,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { selectUnsentUploadCount, type UploadsState } from '../../../entities/upload';
import type { AppThunk } from '../../../shared/store';

export interface SignOutImpact {
  lostActionCount: number;
  /** The acknowledgements that the server will withdraw. */
  withdrawalCount: number;
  /** The session is live but offline, so the server will not learn of the sign-out. */
  isServerUninformed: boolean;
}

export function getSignOutImpact({
  id: systemId,
  user,
}: AlarmSystem): AppThunk<
  AlarmViewsState & ConnectionsState & SystemsState & UploadsState,
  Promise<SignOutImpact>
> {
  return async (_dispatch, getState, { device }) => {
    // After a forced sign-out the queue is only in the database.
    const actions = await readPendingActions(device.database, { systemId, userId: user.id });
    const state = getState();
    const isOnline = selectIsOnline(state, systemId);
    return {
      lostActionCount:
        actions.length + selectUnsentUploadCount(state, { systemId, userId: user.id }),
      withdrawalCount: isOnline ? selectAcknowledgedAlarmCount(state, systemId) : 0,
      isServerUninformed: !isOnline && selectSystem(state, systemId) !== undefined,
    };
  };
}
