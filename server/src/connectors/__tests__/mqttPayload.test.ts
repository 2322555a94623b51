import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mqttSchema } from '../mqtt/schema.js';
import { matchTopic, toSourceEvent } from '../mqtt/toSourceEvent.js';

function createTranslator(settings: object) {
  const [point] = mqttSchema.shape.points.parse([{ name: 'Point', topic: 'a', ...settings }]);
  return (payload: string | Uint8Array) =>
    point && toSourceEvent(point, { topic: 'a', payload: Buffer.from(payload), isReplay: false });
}

it.each([
  ['9.4', 9.4],
  ['9,4', 9.4],
  [' -3 °C\n', -3],
  ['"1e2"', 100],
  ['412 m3/h', 412],
])('reads the measurement %j', (payload, value) => {
  expect(createTranslator({ highLimit: 8 })(payload)).toMatchObject({
    condition: 'byLimits',
    value,
  });
});

it.each(['unavailable', 'null', '1.234,5', '1 200', '{"a":1}'])(
  'treats the measurement %j as a fault',
  payload => {
    expect(createTranslator({ highLimit: 8 })(payload)?.condition).toBe('fault');
  },
);

it.each([
  ['ON', 'alarm'],
  ['true', 'alarm'],
  ['1.0', 'alarm'],
  ['Closed', 'normal'],
  ['0', 'normal'],
])('reads the state %j as %s', (payload, condition) => {
  expect(createTranslator({})(payload)?.condition).toBe(condition);
});

it.each(['', '{"battery":80}'])('ignores the payload %j, which has no value', payload => {
  expect(createTranslator({ valuePath: 'contact' })(payload)).toBeUndefined();
});

it.each([
  ['a/+/c', 'a/b/c', ['b']],
  ['a/#', 'a/b/c', ['b/c']],
  ['a/+', 'a/b/c', undefined],
  ['a/b', 'a', undefined],
])('matches the filter %s against %s', (filter, topic, expectedValues) => {
  expect(matchTopic(filter, topic)).toEqual(expectedValues);
});

it('gives no event or a finite value for any payload', () => {
  const translate = createTranslator({
    valuePath: 'a.0',
    highLimit: 8,
    message: '{a.constructor}',
  });
  const documents = fc.jsonValue().map(value => JSON.stringify({ a: [value] }));

  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), fc.json(), documents), payload =>
      Number.isFinite(translate(payload)?.value ?? 0),
    ),
    { seed: 1883, numRuns: 3000 },
  );
});
