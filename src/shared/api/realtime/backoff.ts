const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;
const OPEN_TIMEOUT_MS = 10_000;
const SLOW_LINK_OPEN_TIMEOUT_MS = 20_000;

/** Exponential backoff. `jitter`, from 0 to 1, spreads phones over the second half of the delay. */
export function getRetryDelayMs(previousFailureCount: number, jitter: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** previousFailureCount);
  return (delayMs * (1 + jitter)) / 2;
}

/** Every third attempt waits longer: TCP, TLS and the upgrade take 12 s at a 4 s round trip. */
export function getOpenTimeoutMs(previousFailureCount: number): number {
  return previousFailureCount % 3 === 2 ? SLOW_LINK_OPEN_TIMEOUT_MS : OPEN_TIMEOUT_MS;
}
