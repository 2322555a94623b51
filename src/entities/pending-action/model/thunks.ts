import { v4 as createUuid } from 'uuid';
import type { ActionFrame } from '../../../shared/api';
import type { AppThunk, OwnedItem } from '../../../shared/store';
import { insertPendingAction, readPendingActions } from './pendingActionRepository';
import { actionsQueued, isUrgentAction } from './pendingActionsSlice';
import type { ActionInput } from './types';

interface SessionsState {
  systems: { items: { id: string; user: { id: string }; clockOffsetMs: number }[] };
}

/**
 * Stores an action and then queues it for the system's signed-in user. Resolves to the frame, with
 * its `actionId`. Rejects, with nothing queued, if the action cannot be stored.
 */
export function enqueueAction(
  systemId: string,
  input: ActionInput,
): AppThunk<SessionsState, Promise<ActionFrame>> {
  return async (dispatch, getState, { device, realtime }) => {
    const findSystem = () => getState().systems.items.find(({ id }) => id === systemId);
    const system = findSystem();
    if (!system) throw new Error(`No user is signed in to systemId ${systemId}`);

    const serverNowMs = realtime.getServerNowMs(systemId, system.clockOffsetMs);
    const occurredAt = new Date(serverNowMs).toISOString();
    const frame: ActionFrame = { ...input, actionId: createUuid(), occurredAt };
    const action = { systemId, userId: system.user.id, frame };
    try {
      await insertPendingAction(device.database, action);
    } catch (error) {
      // A full disk must not stop an emergency.
      if (!isUrgentAction(action)) throw error;
      device.crashReporter.reportError(error);
    }
    // After a sign-out during the write, the action waits in the database for this user.
    if (findSystem()?.user.id === action.userId) dispatch(actionsQueued([action]));
    return frame;
  };
}

export function loadPendingActions(owner: OwnedItem): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(actionsQueued(await readPendingActions(device.database, owner)));
  };
}
