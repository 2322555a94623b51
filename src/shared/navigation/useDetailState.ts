import { createContext, useContext, useState } from 'react';

/** The values of `useDetailState`, by key. It outlives the detail's components. */
export type DetailState = Map<string, unknown>;

export const DetailStateContext = createContext<DetailState | undefined>(undefined);

/**
 * `useState` for input and open sheets in a detail. A rotation remounts the detail when it moves
 * between the side pane and its own screen, and the value under `key` is then restored.
 */
export function useDetailState<Value>(key: string, initialValue: Value) {
  const detailState = useContext(DetailStateContext);
  const [value, setValue] = useState(() =>
    detailState?.has(key) ? (detailState.get(key) as Value) : initialValue,
  );

  function storeValue(nextValue: Value) {
    detailState?.set(key, nextValue);
    setValue(nextValue);
  }
  return [value, storeValue] as const;
}
