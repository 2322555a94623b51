import { createHash } from 'node:crypto';

export interface Random {
  /** From `minimum` up to, and excluding, `maximum`. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: string): Random {
  let callCount = 0;

  function getInteger(minimum: number, maximum: number): number {
    const digest = createHash('sha256').update(`${seed}:${callCount++}`).digest();
    return minimum + Math.floor((digest.readUInt32BE() / 2 ** 32) * (maximum - minimum));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { getInteger, pickItem };
}
