import { runInTimeSlices } from '../runInTimeSlices';

/** Starts `stepCount` steps that take 0.1 ms each, on a clock whose timers the test fires. */
function startSteps(stepCount: number) {
  const timers = new Set<() => void>();
  let completedCount = 0;
  function* runSteps() {
    for (; completedCount < stepCount; completedCount += 1) yield;
    return 'result';
  }
  const clock = {
    getMonotonicMs: () => completedCount / 10,
    setTimer(_delayMs: number, callback: () => void) {
      timers.add(callback);
      return () => void timers.delete(callback);
    },
  };
  const onResult = jest.fn();
  const cancelSteps = runInTimeSlices(clock, runSteps(), onResult);
  function fireTimers() {
    for (const callback of timers) {
      timers.delete(callback);
      callback();
    }
  }
  return { onResult, cancelSteps, fireTimers, getElapsedMs: clock.getMonotonicMs };
}

it('returns the result of short work synchronously', () => {
  expect(startSteps(50).onResult.mock.calls).toEqual([['result']]);
});

it('interrupts long work within a frame, and finishes it in later tasks', () => {
  const { onResult, fireTimers, getElapsedMs } = startSteps(5000);
  expect(getElapsedMs()).toBeLessThan(16);
  expect(onResult).not.toHaveBeenCalled();

  fireTimers();

  expect(onResult.mock.calls).toEqual([['result']]);
});

it('returns no result after it is cancelled', () => {
  const { onResult, cancelSteps, fireTimers } = startSteps(5000);

  cancelSteps();
  fireTimers();

  expect(onResult).not.toHaveBeenCalled();
});
