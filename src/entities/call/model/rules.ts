import type { ApiSchemas } from '../../../shared/api';
import type { Call, CallRecord } from './types';

export type CallOutcome = ApiSchemas['CallOutcome'];

export function getCallOutcome({ direction, connectedAtMs, endReason }: CallRecord): CallOutcome {
  if (connectedAtMs !== undefined) return 'answered';
  if (direction === 'incoming') {
    if (endReason === 'answeredElsewhere') return 'answeredElsewhere';
    return endReason === 'hungUp' ? 'declined' : 'missed';
  }
  switch (endReason) {
    case 'hungUp':
      return 'cancelled';
    case 'remoteHungUp':
      return 'declined';
    case 'microphoneUnavailable':
    case undefined:
      return 'noConnection';
    default:
      return endReason;
  }
}

/** The time for which the call has been connected. */
export function getTalkDurationMs({ connectedAtMs, endedAtMs }: CallRecord, nowMs = 0): number {
  if (connectedAtMs === undefined) return 0;
  return Math.max(0, Math.floor(((endedAtMs ?? nowMs) - connectedAtMs) / 1000) * 1000);
}

/** Whether the call ended in a way that the user may want to retry. */
export function hasCallFailed(call: Call): boolean {
  if (call.phase !== 'ended' || call.endReason === 'hungUp') return false;
  if (call.endReason === 'noConnection' || call.endReason === 'microphoneUnavailable') return true;
  return call.direction === 'outgoing' && call.connectedAtMs === undefined;
}

/** The post-dial digits up to the next wait. */
export function getNextDigitGroup(pendingDigits: string): string {
  return /^;*[^;]*/.exec(pendingDigits)?.[0] ?? '';
}

/** Drops the live state, and above all the keyed digits, which can be a PIN. */
export function toCallRecord(call: Call): CallRecord {
  const { id, systemId, direction, number, displayNumber, isInternal, name, kind, alarm } = call;
  const { startedAtMs, connectedAtMs, endedAtMs, endReason } = call;
  const party = { number, displayNumber, isInternal, name, kind };
  return {
    id,
    systemId,
    direction,
    ...party,
    alarm,
    startedAtMs,
    connectedAtMs,
    endedAtMs,
    endReason,
  };
}
