import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Resolves when `condition` holds, and rejects with its source text after `timeoutMs`. */
export async function waitUntil(
  condition: () => unknown,
  timeoutMs = 20_000,
  intervalMs = POLL_INTERVAL_MS,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Condition still false after ${timeoutMs} ms: ${condition}`);
    }
    await delay(intervalMs);
  }
}
