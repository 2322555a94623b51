import { useDevice } from './hooks';
import { useClockValue } from './useClockValue';

/** The time until a deadline on the monotonic clock, rounded up to whole seconds. */
export function useRemainingMs(deadlineMonotonicMs: number | undefined): number | undefined {
  const { clock } = useDevice();
  return useClockValue(() => {
    if (deadlineMonotonicMs === undefined) return undefined;
    return Math.max(0, Math.ceil((deadlineMonotonicMs - clock.getMonotonicMs()) / 1000) * 1000);
  });
}
