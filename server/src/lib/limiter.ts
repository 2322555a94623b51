/** Returns a function that runs at most `concurrency` jobs at once, in the order of submission. */
export function createLimiter(concurrency: number) {
  const waitingJobs: (() => void)[] = [];
  let runningCount = 0;

  return async <Result>(job: () => Promise<Result>): Promise<Result> => {
    if (runningCount < concurrency) runningCount++;
    else await new Promise<void>(resolve => waitingJobs.push(resolve));
    try {
      return await job();
    } finally {
      // The slot passes directly to the next job, so that a later submission cannot take it.
      const startNextJob = waitingJobs.shift();
      if (startNextJob) startNextJob();
      else runningCount--;
    }
  };
}
