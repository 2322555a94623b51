import type { Action } from '@reduxjs/toolkit';
import type { ProcessThunk } from './types';

/** Calls `onChange` after each action that changes the selected value. */
export function watchState<State, Value>(
  selectValue: (state: State) => Value,
  onChange: (value: Value, previousValue: Value) => unknown,
): ProcessThunk<State> {
  return (_dispatch, getState, { listeners }) => {
    let currentValue = selectValue(getState());
    return listeners.startListening({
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
    listeners.startListening({
      predicate: action => actionCreator.match(action),
      effect: async action => {
        if (actionCreator.match(action)) await onAction(action);
      },
    });
}
