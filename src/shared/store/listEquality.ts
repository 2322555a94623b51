/** Compares two lists by the identity of their items. `shallowEqual` would list every index as a string. */
export function haveSameItems<Item>(first: Item[], second: Item[]): boolean {
  if (first === second) return true;
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Options for a list selector that keeps its result while the items are the same, so that its dependents do not run. */
export const STABLE_LIST_OPTIONS = { memoizeOptions: { resultEqualityCheck: haveSameItems } };
