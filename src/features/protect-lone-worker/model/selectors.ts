import { createSelector } from '@reduxjs/toolkit';
import { selectPendingActions } from '../../../entities/pending-action';
import { selectLoneWorkerSettings } from '../../../entities/site-data';
import { selectConnectionStatus, selectSystems } from '../../../entities/system';
import type { ActionFrame } from '../../../shared/api';
import type { LoneWorkerState } from './types';

const WORKER_FRAME_TYPES: ActionFrame['type'][] = [
  'loneWorker.checkIn',
  'loneWorker.stop',
  'emergency',
  'emergency.cancel',
];

export const selectLoneWorker = (state: LoneWorkerState) => state.loneWorker;
export const selectTimer = (state: LoneWorkerState) => state.loneWorker.timer;
export const selectEmergency = (state: LoneWorkerState) => state.loneWorker.emergency;
export const selectLastFix = (state: LoneWorkerState) => state.loneWorker.lastFix;

/** A guest has no lone worker protection. */
export const selectWorkerSystems = createSelector(selectSystems, systems =>
  systems.filter(({ user }) => !user.isGuest),
);

/** The system that holds the timer and receives an SOS. Empty if no user is signed in. */
export function selectWorkerSystemId(state: LoneWorkerState): string {
  const systems = selectWorkerSystems(state);
  return (systems.find(({ id }) => id === state.loneWorker.systemId) ?? systems[0])?.id ?? '';
}

export function selectWorkerSettings(state: LoneWorkerState) {
  return selectLoneWorkerSettings(state, selectWorkerSystemId(state));
}

export function selectIntervalMin(state: LoneWorkerState): number {
  return Math.min(state.loneWorker.intervalMin, selectWorkerSettings(state).maxIntervalMin);
}

export function selectIsWorkerOffline(state: LoneWorkerState): boolean {
  return selectConnectionStatus(state, selectWorkerSystemId(state)).state === 'offline';
}

/** Whether a timer or an emergency exists, which is when the position is collected. */
export function selectIsProtectionActive(state: LoneWorkerState): boolean {
  return selectTimer(state) !== undefined || selectEmergency(state) !== undefined;
}

/** The timer, unless it has expired or an emergency has taken its place on the screen. */
export function selectCountingTimer(state: LoneWorkerState) {
  const timer = selectTimer(state);
  return selectActiveEmergency(state) || timer?.phase === 'expired' ? undefined : timer;
}

export function selectIsInGrace(state: LoneWorkerState): boolean {
  return selectCountingTimer(state)?.phase === 'grace';
}

function selectPendingFrames(state: LoneWorkerState, systemId = selectWorkerSystemId(state)) {
  return selectPendingActions(state)
    .filter(action => action.systemId === systemId)
    .map(action => action.frame)
    .filter(frame => WORKER_FRAME_TYPES.includes(frame.type));
}

export function selectHasPendingWorkerAction(state: LoneWorkerState): boolean {
  return selectPendingFrames(state).length > 0;
}

export function selectIsCancellationPending(state: LoneWorkerState): boolean {
  return selectPendingFrames(state).some(
    frame =>
      frame.type === 'emergency.cancel' && frame.emergencyActionId === selectEmergency(state)?.id,
  );
}

/** The emergency, unless the worker has reported it as a false alarm. */
export function selectActiveEmergency(state: LoneWorkerState) {
  return selectIsCancellationPending(state) ? undefined : selectEmergency(state);
}

export type MonitoringStatus =
  | 'off'
  | 'stopPending'
  | 'stopConfirmed'
  | 'pending'
  | 'confirmed'
  | 'confirmedOffline'
  | 'unconfirmed';

/** What the server knows about the timer. */
export function selectMonitoringStatus(state: LoneWorkerState): MonitoringStatus {
  const { timer, outcome } = state.loneWorker;
  const frames = selectPendingFrames(state);
  if (timer?.isHeldByServer) return selectIsWorkerOffline(state) ? 'confirmedOffline' : 'confirmed';
  if (timer)
    return frames.some(frame => frame.actionId === timer.checkInId) ? 'pending' : 'unconfirmed';
  if (frames.some(frame => frame.type === 'loneWorker.stop')) return 'stopPending';
  return outcome === 'stopped' ? 'stopConfirmed' : 'off';
}

/** `monitoring` and `emergency` prevent a sign-out. `unconfirmed` is a risk to warn about. */
export function selectSignOutObstacle(state: LoneWorkerState, systemId: string) {
  if (selectWorkerSystemId(state) === systemId) {
    if (selectActiveEmergency(state)) return 'emergency';
    if (selectTimer(state)) return 'monitoring';
  }
  return selectPendingFrames(state, systemId).length > 0 ? 'unconfirmed' : undefined;
}
