import type { Clock } from '../../../shared/device';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';

export type PlaybackStatus = 'loading' | 'live' | 'stalled' | 'error';

export const STALL_TIMEOUT_MS = 3000;
export const FAILURE_TIMEOUT_MS = 20_000;

export interface PlaybackMonitor {
  handleProgress(positionSec: number): void;
  handleFailure(): void;
  stop(): void;
}

/**
 * Derives the status from the playback position alone. Players do not report every stall, and a
 * frozen picture must never be labelled live.
 */
export function createPlaybackMonitor(
  clock: Clock,
  onStatusChange: (status: PlaybackStatus) => void,
): PlaybackMonitor {
  let lastPositionSec: number | undefined;
  let cancelTimers: Unsubscribe = clock.setTimer(FAILURE_TIMEOUT_MS, handleFailure);

  function handleFailure() {
    cancelTimers();
    onStatusChange('error');
  }

  function handleProgress(positionSec: number) {
    // The position of a live stream also jumps back, each time its playlist window moves.
    const hasAdvanced = lastPositionSec !== undefined && positionSec > lastPositionSec;
    lastPositionSec = positionSec;
    if (!hasAdvanced) return;
    cancelTimers();
    cancelTimers = combineUnsubscribes(
      clock.setTimer(STALL_TIMEOUT_MS, () => onStatusChange('stalled')),
      clock.setTimer(FAILURE_TIMEOUT_MS, handleFailure),
    );
    onStatusChange('live');
  }

  return { handleProgress, handleFailure, stop: () => cancelTimers() };
}
