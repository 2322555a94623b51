import { selectSettings } from '../../../entities/settings';
import { getServerNowMs } from '../../../entities/system';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { repeatEvery, runForValue, runWhile, type ProcessThunk } from '../../../shared/store';
import { locateByAccessPoint, locateWorker } from './locateWorker';
import { isLocationAllowed, readLocationAccess } from './locationAccess';
import { fixMeasured } from './loneWorkerSlice';
import {
  selectEmergency,
  selectIsProtectionActive,
  selectLastFix,
  selectWorkerSettings,
  selectWorkerSystemId,
} from './selectors';
import type { LoneWorkerState, PositionFix } from './types';

const MONITORING_FIX_INTERVAL_MS = 30_000;
const EMERGENCY_FIX_INTERVAL_MS = 10_000;

function selectScheduleKey(state: LoneWorkerState): string {
  return [selectEmergency(state) !== undefined, selectSettings(state).backgroundLocation].join();
}

function startMeasuring(): ProcessThunk<LoneWorkerState> {
  return (dispatch, getState, { device }) => {
    const { appLifecycle, backgroundService, crashReporter, location } = device;
    let releaseBackgroundAccess: Unsubscribe | undefined;
    let isMeasuring = false;
    let isStopped = false;

    function setBackgroundAccess(isAllowed: boolean) {
      if (isAllowed) {
        releaseBackgroundAccess ??= combineUnsubscribes(
          backgroundService.acquire('location'),
          location.holdBackgroundAccess(),
        );
      } else {
        releaseBackgroundAccess?.();
        releaseBackgroundAccess = undefined;
      }
    }

    function storeFix(fix: PositionFix | undefined) {
      if (!fix) return;
      const serverNowMs = dispatch(getServerNowMs(selectWorkerSystemId(getState())));
      dispatch(fixMeasured({ ...fix, measuredAt: new Date(serverNowMs).toISOString() }));
    }

    async function measurePosition() {
      const access = await dispatch(readLocationAccess());
      if (isStopped) return;
      setBackgroundAccess(access === 'full');
      const isAllowedNow = appLifecycle.isInForeground()
        ? isLocationAllowed(access)
        : access === 'full';
      if (!isAllowedNow || isMeasuring) return;

      isMeasuring = true;
      try {
        const { accessPoints } = selectWorkerSettings(getState());
        // The room is known at once, whereas GPS can take its whole timeout indoors.
        if (!selectLastFix(getState())) storeFix(await locateByAccessPoint(location, accessPoints));
        storeFix(await locateWorker(location, accessPoints));
      } finally {
        isMeasuring = false;
      }
    }

    // The schedule restarts inside this process, because Android does not grant background access
    // again once it has been released in the background.
    const startSchedule = () =>
      repeatEvery(
        selectEmergency(getState()) ? EMERGENCY_FIX_INTERVAL_MS : MONITORING_FIX_INTERVAL_MS,
        measurePosition,
      );
    return combineUnsubscribes(
      dispatch(runForValue(selectScheduleKey, startSchedule)),
      appLifecycle.subscribe(isInForeground => {
        if (isInForeground) measurePosition().catch(crashReporter.reportError);
      }),
      () => {
        isStopped = true;
        setBackgroundAccess(false);
      },
    );
  };
}

/** Measures the position during monitoring or an emergency, and at no other time. */
export function startTracking(): ProcessThunk<LoneWorkerState> {
  return runWhile(selectIsProtectionActive, startMeasuring);
}
