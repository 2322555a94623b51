/** Like `Promise.all` over `items`, with at most `batchSize` operations at a time. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  batchSize: number,
  operation: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    results.push(...(await Promise.all(items.slice(index, index + batchSize).map(operation))));
  }
  return results;
}
