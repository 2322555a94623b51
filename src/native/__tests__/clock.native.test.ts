import { createClock } from '../clock';
import alarmModule from '../specs/NativeAlarmModule';

jest.mock('../specs/NativeAlarmModule', () => ({
  onTick: jest.fn(),
  getElapsedRealtimeMs: jest.fn(),
}));

/** JS timers are fake and never advanced, as when Android has paused them. */
function createPausedClock() {
  jest.useFakeTimers();
  jest.mocked(alarmModule.getElapsedRealtimeMs).mockReturnValue(0);
  const clock = createClock();
  const [emitTick] = jest.mocked(alarmModule.onTick).mock.lastCall;
  function tickAt(elapsedMs: number) {
    jest.mocked(alarmModule.getElapsedRealtimeMs).mockReturnValue(elapsedMs);
    emitTick();
  }
  return { clock, tickAt };
}

afterEach(() => jest.useRealTimers());

it('fires a due timer on the native tick, and only once', () => {
  const { clock, tickAt } = createPausedClock();
  const callback = jest.fn();
  clock.setTimer(15_000, callback);

  tickAt(14_999);
  expect(callback).not.toHaveBeenCalled();
  tickAt(15_000);
  tickAt(16_000);
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not fire a timer that an earlier timer of the same tick cancelled', () => {
  const { clock, tickAt } = createPausedClock();
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(200, callback);
  clock.setTimer(100, cancelTimer);

  tickAt(1000);

  expect(callback).not.toHaveBeenCalled();
});
