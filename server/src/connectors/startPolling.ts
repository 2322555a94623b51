import { startDeadlineJobs } from '../lib/deadlineJobs.js';
import type { Logger } from '../logger.js';

interface PollingOptions {
  intervalMs: number;
  logger: Logger;
  poll: () => Promise<void>;
}

/** Polls a source. Of consecutive failures, only the first is logged. */
export function startPolling({ intervalMs, logger, poll }: PollingOptions): {
  stop(): Promise<void>;
} {
  let isFailing = false;

  async function pollOnce(): Promise<void> {
    try {
      await poll();
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.warn({ err: error }, 'Source poll failed');
      isFailing = true;
    }
  }

  return { stop: startDeadlineJobs([{ name: 'source poll', intervalMs, run: pollOnce }], logger) };
}
