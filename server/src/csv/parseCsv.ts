import { parse } from 'csv-parse/sync';
import { cleanCell, toKeyword } from './cells.js';
import { throwRowErrors } from './rowErrors.js';
import type { CsvFormat, CsvRow, CsvRowError, CsvTable } from './types.js';

const MAX_ROW_COUNT = 20_000;
/** The header can follow a title, a date and empty rows. */
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_QUOTED_LENGTH = 60;
const DELIMITERS = [',', ';', '\t', '|'];

function parseRecords(text: string, delimiter: string): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // Allows spaces outside the quotes of a cell.
    trim: true,
  });
}

function createHeaderReader<Column extends string>(format: CsvFormat<Column, unknown>) {
  const columnByKeyword = new Map<string, Column>();
  for (const column in format.columns) {
    format.columns[column].headings.forEach(name => columnByKeyword.set(toKeyword(name), column));
  }
  const getColumns = (record: string[]) => record.map(cell => columnByKeyword.get(toKeyword(cell)));
  function isHeader(record: string[]): boolean {
    const columns = getColumns(record);
    return format.requiredColumns.every(choices => choices.some(name => columns.includes(name)));
  }
  return { getColumns, isHeader };
}

function createMissingHeaderError<Column extends string>(
  format: CsvFormat<Column, unknown>,
): Error {
  const expectedHeadings = format.requiredColumns
    .map(choices => choices.map(column => `"${format.columns[column].headings[0]}"`).join(' or '))
    .join(', and ');
  return new Error(
    `The first ${MAX_HEADER_ROW_NUMBER} rows have no header row with ${expectedHeadings}`,
  );
}

function parseRow<Column extends string, Value>(
  record: string[],
  header: string[],
  columns: (Column | undefined)[],
  format: CsvFormat<Column, Value>,
): { value: Value } | { messages: string[] } {
  if (record.slice(header.length).some(cleanCell)) {
    return {
      messages: [
        'has more cells than the header; put quotes around a value that contains the delimiter',
      ],
    };
  }
  const cells = columns.map((column, index) =>
    column && format.columns[column].isSecret
      ? record[index] || undefined
      : cleanCell(record[index] ?? ''),
  );
  const input = columns.flatMap((column, index) =>
    column && cells[index] ? [[column, cells[index]]] : [],
  );
  const result = format.rowSchema.safeParse(Object.fromEntries(input));
  if (result.success) return { value: result.data };

  const messages = result.error.issues.map(({ path, message }) => {
    const index = columns.findIndex(column => column !== undefined && column === path[0]);
    const column = columns[index];
    if (!column) return message;
    const heading = cleanCell(header[index] ?? '');
    if (cells[index] === undefined) return `${heading} is empty`;
    if (format.columns[column].isSecret) return `${heading}: ${message}`;
    return `${heading} "${cells[index].slice(0, MAX_QUOTED_LENGTH)}": ${message}`;
  });
  return { messages };
}

/** Reads a table as a spreadsheet saves it. Throws one error that lists every invalid row. */
export function parseCsv<Column extends string, Value>(
  text: string,
  format: CsvFormat<Column, Value>,
): CsvTable<Value> {
  const { getColumns, isHeader } = createHeaderReader(format);
  // The delimiter is the one that splits a line into the required headings.
  const firstLines = text.split(/\r\n|\n|\r/, MAX_HEADER_ROW_NUMBER);
  const delimiter = DELIMITERS.find(candidate =>
    firstLines.some(line => isHeader(line.split(candidate))),
  );
  // Excel hides its "sep=;" line, so that line has no row number.
  const records = delimiter ? parseRecords(text.replace(/^sep=.\r?\n/i, ''), delimiter) : [];
  const headerIndex = records.findIndex(isHeader);
  const header = records[headerIndex];
  if (!header) throw createMissingHeaderError(format);
  const columns = getColumns(header);
  const repeatedIndex = columns.findIndex(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (repeatedIndex >= 0) {
    const firstHeading = header[columns.indexOf(columns[repeatedIndex])];
    const message = `the columns "${firstHeading}" and "${header[repeatedIndex]}" mean the same; rename or remove one`;
    throwRowErrors([{ rowNumber: headerIndex + 1, message }]);
  }

  const dataRecords = records
    .map((record, index) => ({ record, rowNumber: index + 1 }))
    .slice(headerIndex + 1)
    // A printed or concatenated list repeats its header.
    .filter(({ record }) => record.some(cleanCell) && record.join() !== header.join());
  if (dataRecords.length === 0) throw new Error('The file has no rows below its header');
  if (dataRecords.length > MAX_ROW_COUNT) {
    throw new Error(`The file has ${dataRecords.length} rows; the limit is ${MAX_ROW_COUNT}`);
  }

  const rows: CsvRow<Value>[] = [];
  const errors: CsvRowError[] = [];
  for (const { record, rowNumber } of dataRecords) {
    const result = parseRow(record, header, columns, format);
    if ('value' in result) rows.push({ rowNumber, value: result.value });
    else errors.push(...result.messages.map(message => ({ rowNumber, message })));
  }
  throwRowErrors(errors);
  const ignoredHeadings = header.flatMap((cell, index) =>
    columns[index] ? [] : (cleanCell(cell) ?? []),
  );
  return { rows, ignoredHeadings };
}
