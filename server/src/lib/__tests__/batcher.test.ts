import { expect, it } from 'vitest';
import { createBatcher } from '../batcher.js';

it('combines the items that arrive while a batch is in flight', async () => {
  const submitItem = createBatcher((items: string[]) => Promise.resolve(items));

  const batches = await Promise.all(['a', 'b', 'c'].map(item => submitItem(item)));

  expect(batches).toEqual([['a'], ['b', 'c'], ['b', 'c']]);
});

it('combines the items that arrive during the pause after a batch', async () => {
  const submitItem = createBatcher((items: string[]) => Promise.resolve(items), { pauseMs: 10 });
  await submitItem('a');

  const [batch] = await Promise.all([submitItem('b'), submitItem('c')]);

  expect(batch).toEqual(['b', 'c']);
});
