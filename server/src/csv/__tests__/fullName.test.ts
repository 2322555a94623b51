import { expect, it } from 'vitest';
import { getFullName } from '../fullName.js';

it.each([
  [{ firstName: 'Ana', lastName: 'Costa' }, 'Ana Costa'],
  [{ firstName: 'Ana', name: 'Costa' }, 'Ana Costa'],
  [{ firstName: 'Martin', name: 'Martinez' }, 'Martin Martinez'],
  [{ firstName: 'ANN', name: 'HERMANN' }, 'ANN HERMANN'],
])('joins the cells %j', (cells, expectedName) => {
  expect(getFullName(cells)).toBe(expectedName);
});

it.each([
  { name: 'Ana Costa' },
  { firstName: 'Ana Maria', name: 'Costa, Ana Maria' },
  { firstName: '太郎', name: '山田太郎' },
  { firstName: 'Ana', lastName: 'Costa', name: 'Dr Costa' },
])('returns the name cell of %j unchanged', cells => {
  expect(getFullName(cells)).toBe(cells.name);
});
