import { deletePendingActions, loadPendingActions } from '../../../entities/pending-action';
import {
  getTokenKey,
  loadSystems,
  networkChanged,
  selectSystems,
  startSavingSystems,
  systemSignedIn,
  systemSignedOut,
  type AlarmSystem,
  type SystemsState,
} from '../../../entities/system';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { watchAction, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { deleteRecords, loadRecords } from './records';
import { startSystemSync } from './startSystemSync';

/** Loads the signed-in systems with their active records and queues. Runs before the processes. */
export function restoreSessions(): AppThunk<SystemsState> {
  return async (dispatch, getState) => {
    await dispatch(loadSystems());
    for (const system of selectSystems(getState())) {
      const owner = { systemId: system.id, userId: system.user.id };
      await Promise.all([dispatch(loadPendingActions(owner)), dispatch(loadRecords(owner))]);
    }
  };
}

/** Connects each signed-in system, and deletes a user's data when they are signed out. */
export function startRecordSync(): ProcessThunk<SystemsState> {
  return (dispatch, getState, { device, realtime }) => {
    const stopFunctionsBySystemId = new Map<string, Unsubscribe>();

    function stopSystem(systemId: string): void {
      stopFunctionsBySystemId.get(systemId)?.();
      stopFunctionsBySystemId.delete(systemId);
    }

    function startSystem({ id, user }: AlarmSystem): void {
      stopSystem(id);
      stopFunctionsBySystemId.set(id, dispatch(startSystemSync({ systemId: id, userId: user.id })));
    }

    async function handleSignOut({ payload }: ReturnType<typeof systemSignedOut>): Promise<void> {
      stopSystem(payload.systemId);
      await Promise.all([
        device.secureStore.deleteSecret(getTokenKey(payload.systemId)),
        deleteRecords(device.database, payload),
        payload.reason === 'user' && deletePendingActions(device.database, payload),
      ]);
    }

    dispatch(networkChanged(device.network.getState()));
    selectSystems(getState()).forEach(startSystem);
    return combineUnsubscribes(
      device.network.subscribe(network => dispatch(networkChanged(network))),
      realtime.start(),
      dispatch(startSavingSystems()),
      dispatch(watchAction(systemSignedIn, ({ payload }) => startSystem(payload))),
      dispatch(watchAction(systemSignedOut, handleSignOut)),
      () => [...stopFunctionsBySystemId.keys()].forEach(stopSystem),
    );
  };
}
