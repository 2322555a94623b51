import { setTimeout as sleep } from 'node:timers/promises';

const MAX_BATCH_SIZE = 500;

interface Submission<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit. One batch per key is in flight; items submitted meanwhile form the next batch,
 * so an idle server adds no latency. Every submitter receives the result of its whole batch.
 * `pauseMs` after each batch makes the batches fewer and larger, for work that is not urgent.
 */
export function createBatcher<Item, Result>(
  processBatch: (items: Item[], key: string) => Promise<Result>,
  { pauseMs = 0 } = {},
): (item: Item, key?: string) => Promise<Result> {
  const queues = new Map<string, Submission<Item, Result>[]>();

  async function processQueue(key: string, queue: Submission<Item, Result>[]): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      try {
        const result = await processBatch(
          batch.map(submission => submission.item),
          key,
        );
        for (const submission of batch) submission.resolve(result);
      } catch (error) {
        for (const submission of batch) submission.reject(error);
      }
      if (pauseMs > 0 && queue.length < MAX_BATCH_SIZE) await sleep(pauseMs);
    }
    queues.delete(key);
  }

  return (item, key = '') =>
    new Promise((resolve, reject) => {
      const submission = { item, resolve, reject };
      const queue = queues.get(key);
      if (queue) {
        queue.push(submission);
        return;
      }
      const newQueue = [submission];
      queues.set(key, newQueue);
      void processQueue(key, newQueue);
    });
}

/** Combines concurrent lookups into one call of `findAll`, which starts after all of them. */
export function createBatchLookup<Key, Value>(
  findAll: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  const submitKey = createBatcher(findAll);
  return async key => (await submitKey(key)).get(key);
}
