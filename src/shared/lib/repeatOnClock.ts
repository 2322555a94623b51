import type { Unsubscribe } from './emitter';

interface TimerSource {
  setTimer(delayMs: number, callback: () => void): Unsubscribe;
}

/** Like `setInterval`, on `device.clock`. */
export function repeatOnClock(
  clock: TimerSource,
  intervalMs: number,
  callback: () => void,
): Unsubscribe {
  const scheduleCall = (): Unsubscribe =>
    clock.setTimer(intervalMs, () => {
      cancelTimer = scheduleCall();
      callback();
    });
  let cancelTimer = scheduleCall();
  return () => cancelTimer();
}
