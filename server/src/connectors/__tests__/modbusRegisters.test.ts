import { expect, it } from 'vitest';
import {
  createReadRange,
  decodeRawValue,
  planReadRanges,
  toSourceEvent,
} from '../modbus/registers.js';
import { modbusSchema, type ModbusPoint } from '../modbus/schema.js';

function createPoint(settings: object): ModbusPoint {
  return modbusSchema.shape.points.element.parse({
    name: 'Point',
    table: 'holdingRegister',
    address: 0,
    ...settings,
  });
}

it.each([
  [{ dataType: 'int16' }, [0xffe7], -25],
  [{ dataType: 'uint32' }, [0x0001, 0x0002], 65_538],
  [{ dataType: 'int32', wordOrder: 'lowFirst' }, [0xfffe, 0xffff], -2],
  [{ dataType: 'float32', wordOrder: 'lowFirst' }, [0x0000, 0x4148], 12.5],
  [{ dataType: 'float64' }, [0x4029, 0, 0, 0], 12.5],
  [{ bit: 3 }, [0b1000], 1],
  [{ dataType: 'float32' }, [0x4148], NaN],
])('decodes %o from %j', (settings, words, expectedValue) => {
  const point = createPoint(settings);

  expect(decodeRawValue(point, createReadRange(point), words)).toBe(expectedValue);
});

it('merges adjacent addresses, but never across a gap or a table', () => {
  const settings = [
    { address: 2 },
    { address: 0, dataType: 'float32' },
    { address: 4 },
    { table: 'coil', address: 5 },
  ];

  expect(planReadRanges(settings.map(createPoint))).toMatchObject([
    { table: 'coil', address: 5, count: 1 },
    { address: 0, count: 3 },
    { address: 4, count: 1 },
  ]);
});

it('reads at most 125 registers at once', () => {
  const points = Array.from({ length: 130 }, (_, address) => createPoint({ address }));

  expect(planReadRanges(points).map(range => range.count)).toEqual([125, 5]);
});

it('applies the scale and then the offset', () => {
  expect(toSourceEvent(createPoint({ scale: 0.5, offset: -40, highLimit: 8 }), 100).value).toBe(10);
});

it('reports the fault value as a fault, not as a measurement', () => {
  const event = toSourceEvent(createPoint({ faultValue: 65_535, highLimit: 8 }), 65_535);

  expect([event.condition, event.value]).toEqual(['fault', undefined]);
});
