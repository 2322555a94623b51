const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/** Exponential backoff. `jitter`, from 0 to 1, spreads phones over the second half of the delay. */
export function getRetryDelayMs(previousFailureCount: number, jitter: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** previousFailureCount);
  return (delayMs * (1 + jitter)) / 2;
}
