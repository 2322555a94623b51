import { combineUnsubscribes, type Unsubscribe } from '../lib';
import type { ProcessThunk } from './types';
import { watchState } from './watchers';

/** Starts a new process each time the condition becomes true, and stops it when it becomes false. */
export function runWhile<State>(
  selectCondition: (state: State) => boolean,
  createProcess: () => ProcessThunk<State>,
): ProcessThunk<State> {
  return (dispatch, getState) => {
    let stopProcess: Unsubscribe | undefined;
    function applyCondition(isMet: boolean) {
      stopProcess?.();
      stopProcess = isMet ? dispatch(createProcess()) : undefined;
    }
    applyCondition(selectCondition(getState()));
    return combineUnsubscribes(dispatch(watchState(selectCondition, applyCondition)), () =>
      applyCondition(false),
    );
  };
}

/** Runs `task` now and then every `intervalMs`. A failure is reported and does not end the process. */
export function repeatEvery(intervalMs: number, task: () => Promise<unknown>): ProcessThunk {
  return (_dispatch, _getState, { device }) => {
    let cancelTimer: Unsubscribe;
    function runTask() {
      cancelTimer = device.clock.setTimer(intervalMs, runTask);
      task().catch(device.crashReporter.reportError);
    }
    runTask();
    return () => cancelTimer();
  };
}
