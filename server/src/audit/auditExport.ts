import { stringify, type Options } from 'csv-stringify/sync';
import { queryRows, type Queryable } from '../db/database.js';
import { splitIntoChunks } from '../lib/collections.js';
import { AUDIT_QUERIES, type AuditRowKind } from './auditQueries.js';

const ALARMS_PER_QUERY = 200;

export interface AuditOptions {
  rows: AuditRowKind;
  /** The first and the last day, as YYYY-MM-DD in `timeZone`. */
  from: string;
  to: string;
  timeZone: string;
  delimiter: string;
}

/** Yields the CSV text in chunks, so that a long period needs little memory. */
export async function* generateAuditCsv(db: Queryable, options: AuditOptions) {
  const csvOptions: Options = {
    delimiter: options.delimiter,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { date: date => date.toISOString() },
  };
  const text = AUDIT_QUERIES[options.rows];
  const { fields } = await db.query(text, [[]]);
  const columns = fields.map(field => field.name);
  // Excel needs the byte order mark to read UTF-8.
  yield stringify([columns], { ...csvOptions, bom: true });

  const alarms = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM alarms
     WHERE created_at >= $1::date::timestamp AT TIME ZONE $3
       AND created_at < ($2::date + 1)::timestamp AT TIME ZONE $3
     ORDER BY created_at, id`,
    [options.from, options.to, options.timeZone],
  );
  for (const chunk of splitIntoChunks(alarms, ALARMS_PER_QUERY)) {
    const rows = await queryRows(db, text, [chunk.map(alarm => alarm.id)]);
    yield stringify(rows, { ...csvOptions, columns });
  }
}
