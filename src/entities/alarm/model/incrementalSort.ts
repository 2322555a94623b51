type Compare<Item> = (first: Item, second: Item) => number;

/** With more new items than this, one full sort is cheaper than inserting each. */
const MAX_INSERTION_COUNT = 20;

function findInsertionIndex<Item>(sortedItems: Item[], item: Item, compare: Compare<Item>): number {
  let [startIndex, endIndex] = [0, sortedItems.length];
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (compare(sortedItems[middleIndex] as Item, item) < 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/**
 * Returns a sort that reuses the order of its previous result, and compares only the items that are
 * new by identity. The items must be immutable and distinct, and `compare` must be a total order.
 */
export function createIncrementalSort<Item>(compare: Compare<Item>): (items: Item[]) => Item[] {
  let previousItems: Item[] = [];
  return items => {
    const newItems = new Set(items);
    const sortedItems = previousItems.filter(item => newItems.delete(item));
    if (newItems.size > MAX_INSERTION_COUNT) return (previousItems = [...items].sort(compare));
    for (const item of newItems) {
      sortedItems.splice(findInsertionIndex(sortedItems, item, compare), 0, item);
    }
    return (previousItems = sortedItems);
  };
}
