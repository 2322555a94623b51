import { setImmediate } from 'node:timers/promises';
import { createSerialQueue } from '../serialQueue';

it('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createSerialQueue(jest.fn());
  const finishedNames: string[] = [];

  void enqueueTask(() => setImmediate().then(() => finishedNames.push('first')));
  await enqueueTask(() => finishedNames.push('second'));

  expect(finishedNames).toEqual(['first', 'second']);
});

it('reports a failure and runs the next task', async () => {
  const error = new Error('Task failed');
  const [onError, nextTask] = [jest.fn(), jest.fn()];
  const enqueueTask = createSerialQueue(onError);

  void enqueueTask(() => Promise.reject(error));
  await enqueueTask(nextTask);

  expect(onError).toHaveBeenCalledWith(error);
  expect(nextTask).toHaveBeenCalled();
});
