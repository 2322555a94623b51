import fc from 'fast-check';
import { createIncrementalSort } from '../model/incrementalSort';

const compareNumbers = (first: number, second: number) => first - second;

it('returns the result of a full sort, whatever it sorted before', () => {
  const inputs = fc.array(fc.uniqueArray(fc.nat(60), { maxLength: 50, size: 'max' }));
  fc.assert(
    fc.property(inputs, lists => {
      const sortNumbers = createIncrementalSort(compareNumbers);
      for (const list of lists) expect(sortNumbers(list)).toEqual([...list].sort(compareNumbers));
    }),
  );
});

it('inserts one new item among 500 with a binary search', () => {
  const compare = jest.fn(compareNumbers);
  const sortNumbers = createIncrementalSort(compare);
  const numbers = Array.from({ length: 500 }, (_, index) => index * 2);
  sortNumbers(numbers);
  compare.mockClear();

  sortNumbers([...numbers, 301]);

  expect(compare.mock.calls.length).toBeLessThanOrEqual(9);
});
