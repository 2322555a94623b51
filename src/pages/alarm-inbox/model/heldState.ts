import { createContext, useCallback, useContext, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import type { AlarmViewsState } from '../../../entities/alarm';

/** The store's state from when a finger went down on a row, or `undefined` if none is down. */
export const HeldStateContext = createContext<AlarmViewsState | undefined>(undefined);

export function useHeldState() {
  const store = useStore<AlarmViewsState>();
  const [heldState, setHeldState] = useState<AlarmViewsState>();
  const setIsHeld = useCallback(
    (isHeld: boolean) => setHeldState(state => (isHeld ? (state ?? store.getState()) : undefined)),
    [store],
  );
  return { heldState, setIsHeld };
}

/** Like `useSelector`, but changes wait while a finger is down, so that the pressed row does not move. */
export function useHeldSelector<Value>(
  selectValue: (state: AlarmViewsState) => Value,
  isEqual?: (first: Value, second: Value) => boolean,
): Value {
  const heldState = useContext(HeldStateContext);
  return useSelector((state: AlarmViewsState) => selectValue(heldState ?? state), isEqual);
}
