import { ApiError, siteVersionChanged, systemSynchronised } from '../../../shared/api';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { watchAction, watchState, type ProcessThunk } from '../../../shared/store';
import { selectIsOnline, selectSystems } from './selectors';
import type { AlarmSystem, ConnectionsState, SystemsState } from './types';

const SITE_DATA_RETRY_DELAY_MS = 15_000;

/** Runs a process for each signed-in system and user, from their sign-in to their sign-out. */
export function runForEachSystem<State extends SystemsState>(
  createProcess: (system: AlarmSystem) => ProcessThunk<State>,
): ProcessThunk<State> {
  return (dispatch, getState) => {
    const stopBySessionKey = new Map<string, Unsubscribe>();

    function updateProcesses(systems: AlarmSystem[]): void {
      const systemByKey = new Map(
        systems.map(system => [`${system.id}/${system.user.id}`, system]),
      );
      for (const [key, stop] of stopBySessionKey) {
        if (!systemByKey.has(key) && stopBySessionKey.delete(key)) stop();
      }
      for (const [key, system] of systemByKey) {
        if (!stopBySessionKey.has(key)) stopBySessionKey.set(key, dispatch(createProcess(system)));
      }
    }

    updateProcesses(selectSystems(getState()));
    return combineUnsubscribes(dispatch(watchState(selectSystems, updateProcesses)), () =>
      updateProcesses([]),
    );
  };
}

/** Calls `refresh` when the system comes online or its site changes, and again after a failure. */
export function watchSiteData(
  systemId: string,
  refresh: () => Promise<void>,
): ProcessThunk<ConnectionsState> {
  return (dispatch, getState, { device }) => {
    let cancelRetry: Unsubscribe | undefined;
    let isStopped = false;

    function runRefresh(): void {
      refresh().catch(error => {
        if (!(error instanceof ApiError)) return device.crashReporter.reportError(error);
        cancelRetry?.();
        if (isStopped || !error.isTransient || !selectIsOnline(getState(), systemId)) return;
        cancelRetry = device.clock.setTimer(SITE_DATA_RETRY_DELAY_MS, runRefresh);
      });
    }

    const handleEvent = ({ payload }: { payload: { systemId: string } }) =>
      payload.systemId === systemId && runRefresh();
    return combineUnsubscribes(
      dispatch(watchAction(systemSynchronised, handleEvent)),
      dispatch(watchAction(siteVersionChanged, handleEvent)),
      () => {
        isStopped = true;
        cancelRetry?.();
      },
    );
  };
}
