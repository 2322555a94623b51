import type { Clock } from '../device';
import type { Unsubscribe } from '../lib';

const SLICE_DURATION_MS = 10;
/** Reading the clock is a native call on Android. */
const STEPS_PER_CLOCK_READ = 25;

/** Runs `steps` to its end, and lets other tasks run between slices. The first slice is synchronous. */
export function runInTimeSlices<Result>(
  clock: Pick<Clock, 'getMonotonicMs' | 'setTimer'>,
  steps: Iterator<void, Result>,
  onResult: (result: Result) => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function runSlice() {
    const deadlineMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
    do {
      for (let index = 0; index < STEPS_PER_CLOCK_READ; index += 1) {
        const step = steps.next();
        if (step.done) return onResult(step.value);
      }
    } while (clock.getMonotonicMs() < deadlineMs);
    cancelTimer = clock.setTimer(0, runSlice);
  }

  runSlice();
  return () => cancelTimer?.();
}
