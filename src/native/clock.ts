import type { Clock } from '../shared/device';
import alarmModule from './specs/NativeAlarmModule';
import continuousClock from './specs/NativeContinuousClockIOS';

interface Timer {
  deadlineMs: number;
  fire(): void;
}

export function createClock(): Clock {
  const timers = new Set<Timer>();
  // On both platforms, performance.now() stops while the CPU sleeps.
  const nativeClock = alarmModule ?? continuousClock;
  if (!nativeClock) throw new Error('Neither AlarmModule nor ContinuousClock is linked');
  const getMonotonicMs = () => nativeClock.getElapsedRealtimeMs();

  // Android can pause JS timers with the screen off. The native tick then fires them, up to 1 s late.
  alarmModule?.onTick(() => {
    const nowMs = getMonotonicMs();
    [...timers]
      .filter(timer => timer.deadlineMs <= nowMs)
      .sort((first, second) => first.deadlineMs - second.deadlineMs)
      .forEach(timer => timer.fire());
  });

  return {
    getNowMs: () => Date.now(),
    getMonotonicMs,
    setTimer(delayMs, callback) {
      const timer: Timer = {
        deadlineMs: getMonotonicMs() + delayMs,
        fire() {
          if (!timers.has(timer)) return;
          cancelTimer();
          callback();
        },
      };
      const timeout = setTimeout(timer.fire, delayMs);
      function cancelTimer() {
        timers.delete(timer);
        clearTimeout(timeout);
      }
      timers.add(timer);
      return cancelTimer;
    },
  };
}
