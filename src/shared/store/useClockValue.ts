import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import type { Clock } from '../device';
import type { Unsubscribe } from '../lib';
import { useDevice } from './hooks';

const TICK_INTERVAL_MS = 1000;

/** One timer serves all subscribers, so that React commits their changes together. */
const getTickSubscriber = weakMapMemoize((clock: Clock) => {
  const listeners = new Set<() => void>();
  let cancelTimer: Unsubscribe | undefined;

  function scheduleTick() {
    cancelTimer = clock.setTimer(TICK_INTERVAL_MS - (clock.getNowMs() % TICK_INTERVAL_MS), () => {
      scheduleTick();
      listeners.forEach(listener => listener());
    });
  }

  return (onTick: () => void): Unsubscribe => {
    if (listeners.size === 0) scheduleTick();
    listeners.add(onTick);
    return () => {
      listeners.delete(onTick);
      if (listeners.size === 0) cancelTimer?.();
    };
  };
});

/**
 * Evaluates `computeValue` each second, and renders only when its result changes. `nowMs` is
 * rounded down to the second, so the result is stable within one render.
 */
export function useClockValue<Value extends string | number | boolean | undefined>(
  computeValue: (nowMs: number) => Value,
): Value {
  const { clock } = useDevice();
  return useSyncExternalStore(getTickSubscriber(clock), () =>
    computeValue(Math.floor(clock.getNowMs() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
