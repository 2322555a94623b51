import { getServerNowMs, selectSystem } from '../../../entities/system';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import { watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { loneWorkerLoaded } from './loneWorkerSlice';
import { selectLoneWorker } from './selectors';
import type { LoneWorker, LoneWorkerState } from './types';

interface StoredLoneWorker extends LoneWorker {
  /** The server's time at monotonic time 0, which differs between runs of the app. */
  monotonicOriginMs: number;
}

const STORAGE_KEY = 'loneWorker';

function getMonotonicOriginMs(systemId = ''): AppThunk<LoneWorkerState, number> {
  return (dispatch, _getState, { device }) =>
    dispatch(getServerNowMs(systemId)) - device.clock.getMonotonicMs();
}

/** Must run after the sessions are restored. */
export function loadLoneWorker(): AppThunk<LoneWorkerState> {
  return async (dispatch, getState, { device }) => {
    const stored = await readStoredValue<StoredLoneWorker>(device.database, STORAGE_KEY);
    if (!stored) return;
    const { monotonicOriginMs, ...loneWorker } = stored;
    const { systemId, intervalMin, timer, emergency } = loneWorker;
    const shiftMs = monotonicOriginMs - dispatch(getMonotonicOriginMs(systemId));
    if (timer) timer.nextCheckAtMonotonicMs += shiftMs;
    if (emergency) emergency.raisedAtMonotonicMs += shiftMs;
    const isSignedIn = systemId && selectSystem(getState(), systemId);
    dispatch(loneWorkerLoaded(isSignedIn ? loneWorker : { systemId, intervalMin }));
  };
}

export function startSavingLoneWorker(): ProcessThunk<LoneWorkerState> {
  return (dispatch, _getState, { device }) =>
    dispatch(
      watchState(selectLoneWorker, loneWorker => {
        const monotonicOriginMs = dispatch(getMonotonicOriginMs(loneWorker.systemId));
        const stored: StoredLoneWorker = { ...loneWorker, monotonicOriginMs };
        return writeStoredValue(device.database, STORAGE_KEY, stored);
      }),
    );
}
