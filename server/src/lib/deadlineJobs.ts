import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from '../logger.js';

const DEFAULT_INTERVAL_MS = 250;
const FAILURE_DELAY_MS = 500;

/**
 * Work that both servers poll for. `run` claims due rows with `FOR NO KEY UPDATE SKIP LOCKED`
 * against `now()`. It returns true if more rows may be due, and then runs again without delay.
 */
export interface DeadlineJob {
  name: string;
  intervalMs?: number;
  /** `signal` aborts when the server stops. */
  run(signal: AbortSignal): Promise<unknown>;
}

/** Runs each job in its own loop. Returns a function that waits for the loops to end. */
export function startDeadlineJobs(jobs: DeadlineJob[], logger: Logger): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  setMaxListeners(jobs.length + 1, signal);

  async function runLoop(job: DeadlineJob): Promise<void> {
    const intervalMs = job.intervalMs ?? DEFAULT_INTERVAL_MS;
    while (!signal.aborted) {
      const delayMs = await job.run(signal).then(
        hasMore => (hasMore === true ? 0 : intervalMs),
        (error: unknown) => {
          logger.error({ err: error, job: job.name }, 'Deadline job failed');
          return Math.max(intervalMs, FAILURE_DELAY_MS);
        },
      );
      // sleep() rejects only on abort, which the loop condition handles.
      await Promise.allSettled([sleep(delayMs, undefined, { signal })]);
    }
  }

  const loops = jobs.map(runLoop);
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
