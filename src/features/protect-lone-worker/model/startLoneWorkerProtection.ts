import type { Signal } from '../../../shared/audio';
import type { NotificationRequest } from '../../../shared/device';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { routeRequested } from '../../../shared/navigation';
import {
  keepNotificationTranslated,
  runForValue,
  runWhile,
  watchState,
  type ProcessThunk,
} from '../../../shared/store';
import { phaseChanged } from './loneWorkerSlice';
import { LONE_WORKER_ROUTE, startNotifications } from './notifications';
import { getPhase, getPhaseStarts } from './rules';
import {
  selectActiveEmergency,
  selectCountingTimer,
  selectIsInGrace,
  selectIsProtectionActive,
  selectIsWorkerOffline,
  selectTimer,
} from './selectors';
import { startServerSync } from './startServerSync';
import { startTracking } from './startTracking';
import { startSavingLoneWorker } from './storage';
import { reportMissedCheckIn } from './thunks';
import type { Emergency, LoneWorkerState } from './types';

type WorkerProcess = ProcessThunk<LoneWorkerState>;

// These sound before a priority 1 alarm, whose repeats would otherwise hold them back.
const REMINDER_SIGNAL: Signal = { priority: 0.5, sound: 'reminder' };
const MISSED_CHECK_IN_SIGNAL: Signal = { priority: 0.5, sound: 'warning' };
const GRACE_SIGNAL: Signal = { priority: 0, sound: 'emergency', repeatDelayMs: 500 };

const OFFLINE_WARNING_ID = 'loneWorker.offline';
const OFFLINE_WARNING_DELAY_MS = 15_000;

function selectDeadlineKey(state: LoneWorkerState) {
  const timer = selectTimer(state);
  if (!timer || timer.phase === 'expired') return undefined;
  return `${timer.checkInId} ${timer.nextCheckAtMonotonicMs}`;
}

/** Moves the current timer through its phases, and reports the missed check-in at the end. */
function startDeadline(): WorkerProcess {
  return (dispatch, getState, { device: { clock, crashReporter } }) => {
    let cancelTimer: Unsubscribe;
    function advancePhase() {
      const timer = selectTimer(getState());
      if (!timer) return;
      const { checkInId } = timer;
      const nowMs = clock.getMonotonicMs();
      const phase = getPhase(timer, nowMs);
      if (phase === 'expired') {
        dispatch(reportMissedCheckIn(checkInId)).catch(crashReporter.reportError);
        return;
      }
      const laterStartsMs = Object.values(getPhaseStarts(timer)).filter(startMs => startMs > nowMs);
      cancelTimer = clock.setTimer(Math.min(...laterStartsMs) - nowMs, advancePhase);
      dispatch(phaseChanged({ checkInId, phase }));
    }
    cancelTimer = clock.setTimer(0, advancePhase);
    return () => cancelTimer();
  };
}

function startOfflineWarning(): WorkerProcess {
  return (dispatch, _getState, { device: { clock, crashReporter, notifications }, i18n }) => {
    const buildWarning = (): NotificationRequest => ({
      id: OFFLINE_WARNING_ID,
      channel: 'warning',
      title: i18n.t('loneWorker.offline.title'),
      body: i18n.t('loneWorker.offline.description'),
      route: LONE_WORKER_ROUTE,
    });
    return combineUnsubscribes(
      clock.setTimer(OFFLINE_WARNING_DELAY_MS, () =>
        notifications.post(buildWarning()).catch(crashReporter.reportError),
      ),
      dispatch(keepNotificationTranslated(buildWarning)),
      () => notifications.cancel(OFFLINE_WARNING_ID).catch(crashReporter.reportError),
    );
  };
}

/** An SOS must not give the worker away, whereas a missed check-in must be noticed. */
function startEmergencyMode(cause: Emergency['cause']): WorkerProcess {
  return (dispatch, _getState, { audio }) => {
    dispatch(routeRequested(LONE_WORKER_ROUTE));
    return cause === 'sos' ? audio.holdVibrationOnly() : audio.startSignal(MISSED_CHECK_IN_SIGNAL);
  };
}

const selectIsInReminder = (state: LoneWorkerState) =>
  selectCountingTimer(state)?.phase === 'reminder';
const selectEmergencyCause = (state: LoneWorkerState) => selectActiveEmergency(state)?.cause;
const selectIsCountingOffline = (state: LoneWorkerState) =>
  selectCountingTimer(state) !== undefined && selectIsWorkerOffline(state);
const selectIsAnswered = (state: LoneWorkerState) =>
  (selectActiveEmergency(state)?.responders.length ?? 0) > 0;

export function startLoneWorkerProtection(): WorkerProcess {
  return (dispatch, _getState, { audio, device }) => {
    const processes: WorkerProcess[] = [
      startSavingLoneWorker(),
      startNotifications(),
      startServerSync(),
      runWhile(selectIsProtectionActive, () => () => device.backgroundService.acquire()),
      startTracking(),
      runForValue(selectDeadlineKey, startDeadline),
      runWhile(selectIsInReminder, () => () => audio.startSignal(REMINDER_SIGNAL)),
      runWhile(selectIsInGrace, () => () => audio.startSignal(GRACE_SIGNAL)),
      runForValue(selectEmergencyCause, startEmergencyMode),
      runWhile(selectIsCountingOffline, startOfflineWarning),
      watchState(selectIsAnswered, isAnswered => isAnswered && device.haptics.play('success')),
    ];
    return combineUnsubscribes(...processes.map(process => dispatch(process)));
  };
}
