import type { Action, ListenerMiddlewareInstance } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../lib';
import type { ProcessThunk } from './types';

// The middleware notifies a copy of its list, which includes listeners that an earlier one removed.
function startListening(
  listeners: ListenerMiddlewareInstance,
  {
    predicate,
    effect,
  }: { predicate(action: Action): boolean; effect(action: Action): Promise<void> },
): Unsubscribe {
  let isStopped = false;
  const stopListening = listeners.startListening({
    predicate: action => !isStopped && predicate(action),
    effect,
  });
  return () => {
    isStopped = true;
    stopListening();
  };
}

/** Calls `onChange` after each action that changes the selected value. */
export function watchState<State, Value>(
  selectValue: (state: State) => Value,
  onChange: (value: Value, previousValue: Value) => unknown,
): ProcessThunk<State> {
  return (_dispatch, getState, { listeners }) => {
    let currentValue = selectValue(getState());
    return startListening(listeners, {
      predicate: () => selectValue(getState()) !== currentValue,
      effect: async () => {
        const previousValue = currentValue;
        currentValue = selectValue(getState());
        await onChange(currentValue, previousValue);
      },
    });
  };
}

/** Calls `onAction` after each matching action has been reduced. */
export function watchAction<MatchedAction extends Action>(
  actionCreator: { match(action: unknown): action is MatchedAction },
  onAction: (action: MatchedAction) => unknown,
): ProcessThunk {
  return (_dispatch, _getState, { listeners }) =>
    startListening(listeners, {
      predicate: action => actionCreator.match(action),
      effect: async action => {
        if (actionCreator.match(action)) await onAction(action);
      },
    });
}
