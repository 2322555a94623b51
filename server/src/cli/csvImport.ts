import { Option } from 'commander';
import { readCsvFile } from '../csv/readCsvFile.js';
import type { CsvFormat, CsvRow } from '../csv/types.js';

export interface CsvOptions {
  encoding: string;
}

export function createEncodingOption(): Option {
  return new Option('--encoding <name>', 'e.g. windows-1252, utf-16le or shift_jis').default(
    'utf-8',
  );
}

/** Reads the file of an import command, and warns of the columns that it does not use. */
export async function readImportFile<Column extends string, Value>(
  path: string,
  format: CsvFormat<Column, Value>,
  { encoding }: CsvOptions,
): Promise<CsvRow<Value>[]> {
  const { rows, ignoredHeadings } = await readCsvFile(path, format, encoding);
  if (ignoredHeadings.length > 0) console.error(`Ignored columns: ${ignoredHeadings.join(', ')}`);
  return rows;
}
