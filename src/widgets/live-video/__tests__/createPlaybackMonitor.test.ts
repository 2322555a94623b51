import { createFakeClock } from '../../../../dev/fakes/clock';
import {
  createPlaybackMonitor,
  FAILURE_TIMEOUT_MS,
  STALL_TIMEOUT_MS,
  type PlaybackStatus,
} from '../model/createPlaybackMonitor';

function startMonitor(...positionsSec: number[]) {
  const clock = createFakeClock();
  const statuses: PlaybackStatus[] = [];
  const monitor = createPlaybackMonitor(clock, status => statuses.push(status));
  positionsSec.forEach(monitor.handleProgress);
  return { clock, monitor, statuses };
}

it('does not report live while the position stands still or jumps back', () => {
  expect(startMonitor(8, 8, 6).statuses).toEqual([]);
});

it('reports a stall without progress, and live again with it', () => {
  const { clock, monitor, statuses } = startMonitor(1, 2);

  clock.advance(STALL_TIMEOUT_MS);
  monitor.handleProgress(3);

  expect(statuses).toEqual(['live', 'stalled', 'live']);
});

it('reports an error for a stall that does not end', () => {
  const { clock, statuses } = startMonitor(1, 2);

  clock.advance(FAILURE_TIMEOUT_MS);

  expect(statuses).toEqual(['live', 'stalled', 'error']);
});

it('reports an error for a stream that never starts', () => {
  const { clock, statuses } = startMonitor();

  clock.advance(FAILURE_TIMEOUT_MS);

  expect(statuses).toEqual(['error']);
});

it('leaves no timer after it is stopped', () => {
  const { clock, monitor } = startMonitor(1, 2);

  monitor.stop();

  expect(clock.getTimerCount()).toBe(0);
});
