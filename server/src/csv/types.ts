import type { z } from 'zod';

export interface CsvColumn {
  /** The first is the documented one. Case, accents, spaces and punctuation do not matter. */
  headings: [string, ...string[]];
  /** A secret reaches the schema without `cleanCell`, and no error quotes it. */
  isSecret?: boolean;
}

export interface CsvFormat<Column extends string, Value> {
  columns: Record<Column, CsvColumn>;
  /** The header must have at least one column of each list. */
  requiredColumns: Column[][];
  /** Receives an object with the row's non-empty cells, as strings. */
  rowSchema: z.ZodType<Value>;
}

export interface CsvRow<Value> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  value: Value;
}

export interface CsvTable<Value> {
  rows: CsvRow<Value>[];
  ignoredHeadings: string[];
}

export interface CsvRowError {
  rowNumber: number;
  message: string;
}
