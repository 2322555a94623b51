import { enqueueAction } from '../../../entities/pending-action';
import type { AppThunk } from '../../../shared/store';
import { isLocationAllowed, readLocationAccess } from './locationAccess';
import {
  emergencyRaised,
  intervalSelected,
  phaseChanged,
  timerStarted,
  timerStopped,
} from './loneWorkerSlice';
import {
  selectActiveEmergency,
  selectEmergency,
  selectIntervalMin,
  selectLastFix,
  selectSignOutObstacle,
  selectTimer,
  selectWorkerSettings,
  selectWorkerSystemId,
} from './selectors';
import type { CheckInTimer, Emergency, LoneWorkerState } from './types';

type WorkerThunk = AppThunk<LoneWorkerState>;

function restartTimer(): WorkerThunk {
  return async (dispatch, getState, { device }) => {
    const systemId = selectWorkerSystemId(getState());
    const intervalMin = selectIntervalMin(getState());
    const nextCheckAtMonotonicMs = device.clock.getMonotonicMs() + intervalMin * 60_000;
    const frame = await dispatch(
      enqueueAction(systemId, { type: 'loneWorker.checkIn', intervalMin }),
    );
    const timer: CheckInTimer = {
      checkInId: frame.actionId,
      intervalMin,
      graceMs: selectWorkerSettings(getState()).graceSec * 1000,
      nextCheckAtMonotonicMs,
      phase: 'running',
      isHeldByServer: false,
    };
    dispatch(timerStarted({ systemId, timer }));
  };
}

/** Does nothing without the location permission. */
export function startMonitoring(): WorkerThunk {
  return async dispatch => {
    if (isLocationAllowed(await dispatch(readLocationAccess()))) await dispatch(restartTimer());
  };
}

/** Does nothing unless monitoring is on, and never ends an emergency. */
export function checkIn(): WorkerThunk {
  return async (dispatch, getState) => {
    if (selectTimer(getState())) await dispatch(restartTimer());
  };
}

export function stopMonitoring(): WorkerThunk {
  return async (dispatch, getState) => {
    await dispatch(enqueueAction(selectWorkerSystemId(getState()), { type: 'loneWorker.stop' }));
    dispatch(timerStopped());
  };
}

/** During monitoring this also counts as a check-in. */
export function changeInterval(intervalMin: number): WorkerThunk {
  return async dispatch => {
    dispatch(intervalSelected(intervalMin));
    await dispatch(checkIn());
  };
}

/** Waits for nothing but the queue: the position and the battery level follow. */
function raiseEmergency(missedCheckInId?: string): WorkerThunk {
  return async (dispatch, getState, { device }) => {
    const systemId = selectWorkerSystemId(getState());
    const fix = selectLastFix(getState());
    const frame = await dispatch(
      enqueueAction(systemId, { type: 'emergency', fix, missedCheckInId }),
    );
    // The server adds a check-in that is missed during an emergency to that emergency.
    if (missedCheckInId && selectActiveEmergency(getState())) return;
    const emergency: Emergency = {
      id: frame.actionId,
      cause: missedCheckInId ? 'missedCheckIn' : 'sos',
      raisedAtMonotonicMs: device.clock.getMonotonicMs(),
      status: 'sending',
      reachedCount: 0,
      responders: [],
    };
    dispatch(emergencyRaised({ systemId, emergency }));
  };
}

export function sendSos(): WorkerThunk {
  return raiseEmergency();
}

export function reportMissedCheckIn(checkInId: string): WorkerThunk {
  return async dispatch => {
    await dispatch(raiseEmergency(checkInId));
    dispatch(phaseChanged({ checkInId, phase: 'expired' }));
  };
}

/** Monitoring continues afterwards, with a full interval. */
export function reportFalseAlarm(): WorkerThunk {
  return async (dispatch, getState) => {
    const emergency = selectEmergency(getState());
    if (!emergency) return;
    // The check-in comes first: the cancellation's result would remove an expired timer.
    await dispatch(checkIn());
    await dispatch(
      enqueueAction(selectWorkerSystemId(getState()), {
        type: 'emergency.cancel',
        emergencyActionId: emergency.id,
      }),
    );
  };
}

export function getSignOutObstacle(
  systemId: string,
): AppThunk<LoneWorkerState, ReturnType<typeof selectSignOutObstacle>> {
  return (_dispatch, getState) => selectSignOutObstacle(getState(), systemId);
}
