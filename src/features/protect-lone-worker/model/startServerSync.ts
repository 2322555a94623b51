import { ApiError, systemSynchronised } from '../../../shared/api';
import { combineUnsubscribes } from '../../../shared/lib';
import {
  repeatEvery,
  runForValue,
  watchAction,
  watchState,
  type ProcessThunk,
} from '../../../shared/store';
import { statusReceived } from './loneWorkerSlice';
import {
  selectEmergency,
  selectHasPendingWorkerAction,
  selectIsProtectionActive,
  selectIsWorkerOffline,
  selectLastFix,
  selectTimer,
  selectWorkerSettings,
  selectWorkerSystemId,
} from './selectors';
import type { LoneWorkerState } from './types';

const MONITORING_POLL_INTERVAL_MS = 30_000;
const EMERGENCY_POLL_INTERVAL_MS = 2000;

/** Changes with each of the worker's actions, and again when the server confirms it. */
function selectActionKey(state: LoneWorkerState): string {
  return [
    selectWorkerSystemId(state),
    selectTimer(state)?.checkInId,
    selectEmergency(state)?.id,
    selectHasPendingWorkerAction(state),
  ].join();
}

/** Uploads the position and the battery level, and reads the server's timer and emergency. */
export function startServerSync(): ProcessThunk<LoneWorkerState> {
  return (dispatch, getState, { api, device }) => {
    let uploadedKey: string | undefined;
    let isSyncing = false;
    let isSyncRequested = false;

    async function uploadReport(systemId: string) {
      const { level: batteryLevel } = await device.deviceInfo.getBatteryState();
      const body = { fix: selectLastFix(getState()), batteryLevel };
      // The server discards a report that arrives before the timer or the emergency.
      const key = JSON.stringify([selectActionKey(getState()), body]);
      if (key === uploadedKey) return;
      await api.request(systemId, 'put', '/lone-worker/position', { body });
      uploadedKey = key;
    }

    async function downloadStatus(systemId: string) {
      if (selectHasPendingWorkerAction(getState())) return;
      const actionKey = selectActionKey(getState());
      const status = await api.request(systemId, 'get', '/lone-worker');
      if (selectActionKey(getState()) !== actionKey) return;
      const receivedAtMonotonicMs = device.clock.getMonotonicMs();
      const graceMs = selectWorkerSettings(getState()).graceSec * 1000;
      dispatch(statusReceived({ systemId, status, receivedAtMonotonicMs, graceMs }));
    }

    function handleFailure(error: unknown) {
      // The next poll repeats a failed request.
      if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
    }

    /** Runs one exchange at a time, so that an older status never replaces a newer one. */
    async function requestSync() {
      isSyncRequested = true;
      if (isSyncing) return;
      isSyncing = true;
      while (isSyncRequested) {
        isSyncRequested = false;
        const systemId = selectWorkerSystemId(getState());
        if (selectIsProtectionActive(getState())) await uploadReport(systemId).catch(handleFailure);
        if (systemId) await downloadStatus(systemId).catch(handleFailure);
      }
      isSyncing = false;
    }

    const selectPollingKey = (state: LoneWorkerState) =>
      selectIsProtectionActive(state) && !selectIsWorkerOffline(state)
        ? selectActionKey(state)
        : undefined;
    const startPolling = () =>
      repeatEvery(
        selectEmergency(getState()) ? EMERGENCY_POLL_INTERVAL_MS : MONITORING_POLL_INTERVAL_MS,
        requestSync,
      );

    return combineUnsubscribes(
      dispatch(runForValue(selectPollingKey, startPolling)),
      dispatch(watchAction(systemSynchronised, requestSync)),
      dispatch(watchState(selectLastFix, fix => fix && requestSync())),
      // A late check-in or stop can reveal an emergency that the server raised in the meantime.
      dispatch(watchState(selectHasPendingWorkerAction, isPending => isPending || requestSync())),
    );
  };
}
