import { expect, it } from 'vitest';
import { evaluateLimits, roundValue } from '../point.js';

it.each([
  [8, 'normal', 'normal'],
  [8.1, 'normal', 'high'],
  [7.8, 'high', 'high'],
  [7.7, 'high', 'normal'],
  [1.9, 'high', 'low'],
  [2.2, 'low', 'low'],
  [2.3, 'low', 'normal'],
] as const)('evaluates %d after %s as %s', (value, previousCondition, expectedCondition) => {
  const limits = { lowLimit: 2, highLimit: 8, deadband: 0.3 };

  expect(evaluateLimits(value, limits, previousCondition)).toBe(expectedCondition);
});

it('removes floating-point noise, but keeps every digit of a counter', () => {
  expect([Math.fround(9.4), 3 * 0.1, 123_456_789].map(roundValue)).toEqual([9.4, 0.3, 123_456_789]);
});
