import {
  runForEachSystem,
  selectIsOnline,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { ApiError, systemSynchronised } from '../../../shared/api';
import { combineUnsubscribes, createSerialQueue, repeatOnClock } from '../../../shared/lib';
import { watchAction, type ProcessThunk } from '../../../shared/store';
import { listChecks, readDeviceChecks } from './readinessChecks';

/** The alarm volume and Do Not Disturb can change while the app stays in the background. */
const CHECK_INTERVAL_MS = 5 * 60_000;

type State = SystemsState & ConnectionsState;

function reportToSystem(systemId: string): ProcessThunk<State> {
  return (dispatch, getState, { api, device }) => {
    let reportedChecks: string | undefined;
    // One request at a time, so that an older report cannot overwrite a newer one.
    const enqueueTask = createSerialQueue(error => {
      // After a failed request, the next trigger sends the report again.
      if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
    });

    async function reportIfChanged(): Promise<void> {
      if (!selectIsOnline(getState(), systemId)) return;
      const failedChecks = listChecks(await readDeviceChecks(device), true)
        .filter(check => check.state === 'failed')
        .map(check => check.name);
      if (failedChecks.join() === reportedChecks) return;
      const body = { appVersion: device.deviceInfo.getAppVersion(), failedChecks };
      reportedChecks = undefined;
      await api.request(systemId, 'put', '/device-status', { body, isLowPriority: true });
      reportedChecks = failedChecks.join();
    }

    const enqueueReport = () => void enqueueTask(reportIfChanged);
    return combineUnsubscribes(
      dispatch(watchAction(systemSynchronised, enqueueReport)),
      device.appLifecycle.subscribe(enqueueReport),
      repeatOnClock(device.clock, CHECK_INTERVAL_MS, enqueueReport),
    );
  };
}

/** Tells each system the app version and the failed checks, which its administrators can list. */
export function startReadinessReports(): ProcessThunk<State> {
  return runForEachSystem<State>(({ id }) => reportToSystem(id));
}
