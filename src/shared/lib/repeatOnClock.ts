import type { Unsubscribe } from './emitter';
import type { TimerSource } from './Timer';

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
