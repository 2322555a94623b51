import { selectHeadAction } from '../../../entities/pending-action';
import {
  getTokenKey,
  listServerTargets,
  selectSystem,
  systemSignedOut,
} from '../../../entities/system';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { watchState, type ProcessThunk } from '../../../shared/store';
import { createConnectionDelegate } from './createConnectionDelegate';
import type { RecordOwner } from './records';
import type { SyncRecordsState } from './types';

const TOKEN_RETRY_DELAY_MS = 2000;

/** Keeps one system connected, and feeds its action queue to the connection manager. */
export function startSystemSync(owner: RecordOwner): ProcessThunk<SyncRecordsState> {
  return (dispatch, getState, { device, realtime }) => {
    const { systemId } = owner;
    let isStopped = false;
    let cancelRetry: Unsubscribe | undefined;

    const selectOwnSystem = (state: SyncRecordsState) => selectSystem(state, systemId);
    const selectHeadFrame = (state: SyncRecordsState) => selectHeadAction(state, systemId)?.frame;

    function connectWithToken(token: string | undefined): void {
      const system = selectOwnSystem(getState());
      if (isStopped || !system) return;
      if (token === undefined) {
        dispatch(systemSignedOut({ ...owner, reason: 'sessionRevoked' }));
        return;
      }
      const delegate = dispatch(createConnectionDelegate(owner));
      realtime.connect({ systemId, token, servers: listServerTargets(system), delegate });
      realtime.setHeadAction(systemId, selectHeadFrame(getState()));
    }

    function readTokenAndConnect(): void {
      device.secureStore
        .readSecret(getTokenKey(systemId))
        .then(connectWithToken)
        .catch(error => {
          // The keychain is unreadable before the first unlock, which is no reason to sign out.
          if (!cancelRetry) device.crashReporter.reportError(error);
          if (isStopped) return;
          cancelRetry = device.clock.setTimer(TOKEN_RETRY_DELAY_MS, readTokenAndConnect);
        });
    }

    readTokenAndConnect();
    return combineUnsubscribes(
      dispatch(watchState(selectHeadFrame, frame => realtime.setHeadAction(systemId, frame))),
      dispatch(
        watchState(selectOwnSystem, system => {
          if (system) realtime.setServers(systemId, listServerTargets(system));
        }),
      ),
      () => {
        isStopped = true;
        cancelRetry?.();
        realtime.disconnect(systemId);
      },
    );
  };
}
