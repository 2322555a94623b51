import { expect, it } from 'vitest';
import { createEventQueue } from '../eventQueue.js';
import type { SourceEvent } from '../sourceEvent.js';

function createEvent(pointKey: string, priority?: number): SourceEvent {
  return { pointKey, condition: 'alarm', description: { name: pointKey, priority } };
}

async function listStoredIndexes(events: SourceEvent[]): Promise<number[]> {
  const storedIndexes: number[] = [];
  const enqueue = createEventQueue(event =>
    Promise.resolve(void storedIndexes.push(events.indexOf(event))),
  );
  await Promise.all(events.map(enqueue));
  return storedIndexes;
}

it('stores an urgent event before the waiting events of other points', async () => {
  const events = [createEvent('a'), createEvent('b'), createEvent('c'), createEvent('fire', 1)];

  expect(await listStoredIndexes(events)).toEqual([0, 3, 1, 2]);
});

it('keeps the order of the events of one point', async () => {
  const events = [createEvent('a'), createEvent('b', 5), createEvent('b', 1)];

  expect(await listStoredIndexes(events)).toEqual([0, 1, 2]);
});

it('continues after an event fails', async () => {
  const enqueue = createEventQueue(({ pointKey }) =>
    pointKey === 'a' ? Promise.reject(new Error('Database is down')) : Promise.resolve(),
  );

  const results = await Promise.allSettled([createEvent('a'), createEvent('b')].map(enqueue));

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
