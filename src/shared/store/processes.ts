import { combineUnsubscribes, repeatOnClock, type Unsubscribe } from '../lib';
import type { ProcessThunk } from './types';
import { watchState } from './watchers';

/** Runs one process for each defined value, and stops it when the value changes. */
export function runForValue<State, Value>(
  selectValue: (state: State) => Value | undefined,
  createProcess: (value: Value) => ProcessThunk<State>,
): ProcessThunk<State> {
  return (dispatch, getState) => {
    let stopProcess: Unsubscribe | undefined;
    function applyValue(value: Value | undefined) {
      stopProcess?.();
      stopProcess = value === undefined ? undefined : dispatch(createProcess(value));
    }
    applyValue(selectValue(getState()));
    return combineUnsubscribes(dispatch(watchState(selectValue, applyValue)), () =>
      applyValue(undefined),
    );
  };
}

/** Starts a new process each time the condition becomes true, and stops it when it becomes false. */
export function runWhile<State>(
  selectCondition: (state: State) => boolean,
  createProcess: () => ProcessThunk<State>,
): ProcessThunk<State> {
  return runForValue(
    state => selectCondition(state) || undefined,
    () => createProcess(),
  );
}

/** Runs `task` now and then every `intervalMs`. A failure is reported and does not end the process. */
export function repeatEvery(intervalMs: number, task: () => Promise<unknown>): ProcessThunk {
  return (_dispatch, _getState, { device }) => {
    const runTask = () => void task().catch(device.crashReporter.reportError);
    const stopRepeating = repeatOnClock(device.clock, intervalMs, runTask);
    runTask();
    return stopRepeating;
  };
}
