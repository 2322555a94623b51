import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from './hooks';

const TICK_INTERVAL_MS = 1000;

/**
 * Evaluates `computeValue` each second, and renders only when its result changes. `nowMs` is
 * rounded down to the second, so the result is stable within one render.
 */
export function useClockValue<Value extends string | number | boolean | undefined>(
  computeValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDevice();
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const scheduleTick = () =>
        clock.setTimer(TICK_INTERVAL_MS - (clock.getNowMs() % TICK_INTERVAL_MS), () => {
          cancelTick = scheduleTick();
          onTick();
        });
      let cancelTick = scheduleTick();
      return () => cancelTick();
    },
    [clock],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    computeValue(Math.floor(clock.getNowMs() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
