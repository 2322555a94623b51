/** Resolves when `task` has finished. It never rejects. */
export type EnqueueTask = (task: () => unknown) => Promise<void>;

/** Runs tasks one at a time, in order. A failure goes to `onError` and does not stop the queue. */
export function createSerialQueue(onError: (error: unknown) => void): EnqueueTask {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(async () => void (await task())).catch(onError);
    return lastTask;
  };
}
