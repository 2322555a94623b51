import { setTimeout as delay } from 'node:timers/promises';

const RETRY_TIMEOUT_MS = 120_000;
const RETRY_INTERVAL_MS = 250;

/** For an operation that an overlapping fault can reject. Rethrows after `RETRY_TIMEOUT_MS`. */
export async function retryUntilResolved<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  const deadlineMs = performance.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (performance.now() > deadlineMs) throw error;
      await delay(RETRY_INTERVAL_MS);
    }
  }
}
