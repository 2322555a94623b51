import type { Clock } from '../../src/shared/device';

export interface FakeClock extends Clock {
  /** Moves both clocks forward, firing each due timer at its own deadline. */
  advance(durationMs: number): void;
  /** Moves only the wall clock, as when the user changes the phone's time. */
  shiftWallClock(offsetMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  deadlineMs: number;
  callback(): void;
}

/** A clock that tests can move. With `isRunning` it also follows real time. */
export function createFakeClock({ isRunning = false } = {}): FakeClock {
  const timers = new Set<Timer>();
  const originMs = performance.now();
  let wallOriginMs = Date.now();
  let advancedMs = 0;
  let realTimer: ReturnType<typeof setTimeout> | undefined;

  const getMonotonicMs = () => advancedMs + (isRunning ? performance.now() - originMs : 0);
  const findNextTimer = () => [...timers].sort((a, b) => a.deadlineMs - b.deadlineMs)[0];

  function scheduleRealTimer(): void {
    clearTimeout(realTimer);
    const timer = findNextTimer();
    if (isRunning && timer) {
      realTimer = setTimeout(() => advance(0), timer.deadlineMs - getMonotonicMs());
    }
  }

  function advance(durationMs: number): void {
    const targetAdvancedMs = advancedMs + durationMs;
    const targetMs = getMonotonicMs() + durationMs;
    for (
      let timer = findNextTimer();
      timer && timer.deadlineMs <= targetMs;
      timer = findNextTimer()
    ) {
      timers.delete(timer);
      advancedMs += Math.max(0, timer.deadlineMs - getMonotonicMs());
      timer.callback();
    }
    advancedMs = targetAdvancedMs;
    scheduleRealTimer();
  }

  return {
    getMonotonicMs,
    getNowMs: () => Math.round(wallOriginMs + getMonotonicMs()),
    setTimer: (delayMs, callback) => {
      const timer = { deadlineMs: getMonotonicMs() + delayMs, callback };
      timers.add(timer);
      scheduleRealTimer();
      return () => {
        timers.delete(timer);
        scheduleRealTimer();
      };
    },
    advance,
    shiftWallClock: offsetMs => {
      wallOriginMs += offsetMs;
    },
    getTimerCount: () => timers.size,
  };
}
