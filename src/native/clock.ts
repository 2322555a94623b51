import type { Clock } from '../shared/device';

export function createClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    setTimer: (delayMs, callback) => {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
