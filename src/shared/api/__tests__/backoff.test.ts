import { getRetryDelayMs } from '../realtime/backoff';

it('doubles the delay up to 10 s', () => {
  const delaysMs = [0, 1, 2, 3, 4, 5, 5000].map(failureCount => getRetryDelayMs(failureCount, 1));

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 10_000, 10_000]);
});

it('shortens the delay by up to half with jitter', () => {
  expect(getRetryDelayMs(9, 0)).toBe(5000);
});
