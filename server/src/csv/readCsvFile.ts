import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parseCsv } from './parseCsv.js';
import type { CsvFormat, CsvTable } from './types.js';

const MAX_FILE_BYTES = 5_000_000;

export async function readCsvFile<Column extends string, Value>(
  path: string,
  format: CsvFormat<Column, Value>,
  encoding = 'utf-8',
): Promise<CsvTable<Value>> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(`${path} is larger than the limit of ${MAX_FILE_BYTES} bytes`);
  }
  let text: string;
  try {
    text = decoder.decode(bytes);
  } catch (cause) {
    const advice = 'Save it as "CSV UTF-8", or name its encoding, e.g. --encoding windows-1252';
    throw new Error(`${path} is not ${decoder.encoding} text. ${advice}`, { cause });
  }
  return parseCsv(text, format);
}
