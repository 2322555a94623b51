import { hasLimits } from '../pointSchema.js';
import type { SourceEvent } from '../sourceEvent.js';
import type { ModbusPoint } from './schema.js';

const DATA_TYPES = {
  int16: { wordCount: 1, read: (bytes: Buffer) => bytes.readInt16BE() },
  uint16: { wordCount: 1, read: (bytes: Buffer) => bytes.readUInt16BE() },
  int32: { wordCount: 2, read: (bytes: Buffer) => bytes.readInt32BE() },
  uint32: { wordCount: 2, read: (bytes: Buffer) => bytes.readUInt32BE() },
  float32: { wordCount: 2, read: (bytes: Buffer) => bytes.readFloatBE() },
  float64: { wordCount: 4, read: (bytes: Buffer) => bytes.readDoubleBE() },
};

/** The protocol's limit for registers, and well within its limit for coils. */
const MAX_READ_COUNT = 125;

export interface ReadRange {
  table: ModbusPoint['table'];
  address: number;
  count: number;
  points: ModbusPoint[];
}

function isBitTable(table: ModbusPoint['table']): boolean {
  return table === 'coil' || table === 'discreteInput';
}

function countAddresses(point: ModbusPoint): number {
  return isBitTable(point.table) ? 1 : DATA_TYPES[point.dataType].wordCount;
}

export function createReadRange(point: ModbusPoint): ReadRange {
  const { table, address } = point;
  return { table, address, count: countAddresses(point), points: [point] };
}

/** Merges adjacent points only, because many devices refuse a read that spans an unmapped address. */
export function planReadRanges(points: ModbusPoint[]): ReadRange[] {
  const ranges: ReadRange[] = [];
  const sortedPoints = points.toSorted(
    (left, right) => left.table.localeCompare(right.table) || left.address - right.address,
  );
  for (const point of sortedPoints) {
    const range = ranges.at(-1);
    const mergedCount = point.address + countAddresses(point) - (range?.address ?? 0);
    if (
      range?.table === point.table &&
      point.address <= range.address + range.count &&
      mergedCount <= MAX_READ_COUNT
    ) {
      range.count = Math.max(range.count, mergedCount);
      range.points.push(point);
    } else {
      ranges.push(createReadRange(point));
    }
  }
  return ranges;
}

/** `values` holds one bit or one 16-bit word per address of `range`. */
export function decodeRawValue(point: ModbusPoint, range: ReadRange, values: number[]): number {
  const startIndex = point.address - range.address;
  const words = values.slice(startIndex, startIndex + countAddresses(point));
  if (words.length < countAddresses(point)) return NaN;
  if (isBitTable(point.table)) return Number(words[0]);
  if (point.wordOrder === 'lowFirst') words.reverse();

  const bytes = Buffer.from(words.flatMap(word => [word >> 8, word & 0xff]));
  const value = DATA_TYPES[point.dataType].read(bytes);
  return point.bit === undefined ? value : (value >> point.bit) & 1;
}

/** A `rawValue` of NaN stands for a point that could not be read. */
export function toSourceEvent(point: ModbusPoint, rawValue: number): SourceEvent {
  const identity = { pointKey: point.name, description: point };
  if (!Number.isFinite(rawValue) || rawValue === point.faultValue) {
    return { ...identity, condition: 'fault' };
  }
  const value = rawValue * point.scale + point.offset;
  if (hasLimits(point)) return { ...identity, condition: 'byLimits', value };
  return { ...identity, condition: value === point.normalValue ? 'normal' : 'alarm' };
}
