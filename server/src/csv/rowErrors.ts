import type { CsvRow, CsvRowError } from './types.js';

const MAX_REPORTED_ERROR_COUNT = 50;

/** Also for the checks that an importer makes across rows or against the database. */
export function throwRowErrors(errors: CsvRowError[]): void {
  if (errors.length === 0) return;
  const lines = errors
    .slice(0, MAX_REPORTED_ERROR_COUNT)
    .map(({ rowNumber, message }) => `row ${rowNumber}: ${message}`);
  if (errors.length > lines.length) lines.push(`and ${errors.length - lines.length} more errors`);
  throw new Error(`Nothing was imported:\n${lines.join('\n')}`);
}

export function findDuplicateRows<Value>(
  rows: CsvRow<Value>[],
  heading: string,
  getKey: (value: Value) => string,
): CsvRowError[] {
  const firstRowNumbers = new Map<string, number>();
  return rows.flatMap(({ rowNumber, value }) => {
    const key = getKey(value);
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber) {
      return [{ rowNumber, message: `${heading} "${key}" is also in row ${firstRowNumber}` }];
    }
    firstRowNumbers.set(key, rowNumber);
    return [];
  });
}
