import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createLimiter } from '../limiter.js';

it('runs at most `concurrency` jobs at once, in order', async () => {
  const runLimited = createLimiter(2);
  const events: string[] = [];
  async function runJob(name: string): Promise<void> {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  }

  await Promise.all(['a', 'b', 'c'].map(name => runLimited(() => runJob(name))));

  expect(events).toEqual(['start a', 'start b', 'end a', 'start c', 'end b', 'end c']);
});

it('frees the slot of a job that fails', async () => {
  const runLimited = createLimiter(1);

  await expect(runLimited(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await runLimited(() => Promise.resolve('next'))).toBe('next');
});
