import type { Clock } from '../../../shared/device';
import type { CheckInTimer, Emergency, TimerPhase } from './types';

export const SOS_HOLD_MS = 3000;
const REMINDER_LEAD_MS = 60_000;

const INTERVAL_STEPS_MIN = [5, 10, 15, 20, 30, 45, 60];
/** The time that a send or a delivery may take before the worker is offered a mobile call. */
const DELIVERY_TIMEOUT_MS = 10_000;

export function listIntervalOptions(maxIntervalMin: number): number[] {
  return [...INTERVAL_STEPS_MIN.filter(stepMin => stepMin < maxIntervalMin), maxIntervalMin];
}

/** The monotonic time at which each phase begins. */
export function getPhaseStarts({ nextCheckAtMonotonicMs, graceMs }: CheckInTimer) {
  return {
    reminder: nextCheckAtMonotonicMs - REMINDER_LEAD_MS,
    grace: nextCheckAtMonotonicMs,
    expired: nextCheckAtMonotonicMs + graceMs,
  };
}

/** The phone's wall-clock times of the timer's start and deadline, for display. */
export function getWallClockTimes(timer: CheckInTimer, clock: Clock) {
  const dueAtMs = clock.getNowMs() + timer.nextCheckAtMonotonicMs - clock.getMonotonicMs();
  return { checkedInAtMs: dueAtMs - timer.intervalMin * 60_000, dueAtMs };
}

export function getPhase(timer: CheckInTimer, monotonicMs: number): TimerPhase {
  const starts = getPhaseStarts(timer);
  const phases = ['expired', 'grace', 'reminder'] as const;
  return phases.find(phase => monotonicMs >= starts[phase]) ?? 'running';
}

export type EmergencyProgress =
  'sending' | 'notSent' | 'refused' | 'received' | 'nobodyReached' | 'answered';

export function getEmergencyProgress(
  emergency: Emergency,
  isOnline: boolean,
  monotonicMs: number,
): EmergencyProgress {
  const isOverdue = monotonicMs - emergency.raisedAtMonotonicMs >= DELIVERY_TIMEOUT_MS;
  if (emergency.status === 'refused') return 'refused';
  if (emergency.status === 'sending') return isOnline && !isOverdue ? 'sending' : 'notSent';
  if (emergency.responders.length > 0) return 'answered';
  return emergency.reachedCount === 0 && isOverdue ? 'nobodyReached' : 'received';
}
