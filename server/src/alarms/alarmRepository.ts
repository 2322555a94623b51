import type { Schemas } from '../api/types.js';
import { USER_SUMMARY_JSON } from '../auth/users.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { getSearchText } from '../history/searchText.js';
import { serialiseJson } from '../lib/json.js';
import { sanitiseText } from '../lib/text.js';
import type { AlarmRecord } from './alarmRecord.js';

const COLUMNS = {
  id: 'id',
  version: 'version',
  type: 'type',
  category: 'category',
  level: 'level',
  priority: 'priority',
  message: 'message',
  messageText: 'message_text',
  location: 'location',
  source: 'source',
  lat: 'lat',
  lng: 'lng',
  bedTerminal: 'bed_terminal',
  conferenceRoom: 'conference_room',
  videoUrl: 'video_url',
  details: 'details',
  dedupeKey: 'dedupe_key',
  policy: 'policy',
  stepIndex: 'step_index',
  isEscalated: 'is_escalated',
  signalRound: 'signal_round',
  firstValidRound: 'first_valid_round',
  repeatCount: 'repeat_count',
  policyRepeatCount: 'policy_repeat_count',
  requiredResponderCount: 'required_responder_count',
  groupNames: 'group_names',
  recipientIds: 'recipient_ids',
  excludedUserIds: 'excluded_user_ids',
  acknowledgedIds: 'acknowledged_ids',
  rejectedIds: 'rejected_ids',
  deadlineAt: 'deadline_at',
  createdAt: 'created_at',
  ackAt: 'ack_at',
  clearedAt: 'cleared_at',
} satisfies Record<keyof AlarmRecord, string>;

const COLUMN_ENTRIES = Object.entries(COLUMNS);
const WRITTEN_COLUMNS = [...Object.values(COLUMNS), 'search_text'];
const COLUMN_LIST = WRITTEN_COLUMNS.join(', ');

/** SQL that formats a timestamptz as `Date.toISOString` does. */
export function formatSqlTimestamp(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function listJsonProperties(entries: [string, string][]): string {
  return entries
    .map(([property, column]) => {
      const value = `alarms.${column}`;
      return `'${property}', ${column.endsWith('_at') ? formatSqlTimestamp(value) : value}`;
    })
    .join(', ');
}

// Rows are read as JSON: V8 parses a large array many times faster than pg's array parser does.
const RECORD_JSON = `json_strip_nulls(json_build_object(${listJsonProperties(COLUMN_ENTRIES)}))`;

/** SQL for an AlarmSnapshot, from a row of `alarms`. */
export const ALARM_SNAPSHOT_JSON = `json_strip_nulls(json_build_object(
  ${listJsonProperties(COLUMN_ENTRIES.filter(([property]) => property !== 'recipientIds'))},
  'recipientCount', cardinality(alarms.recipient_ids),
  'responders', (
    SELECT coalesce(json_agg(${USER_SUMMARY_JSON} ORDER BY responder.position), '[]')
    FROM unnest(alarms.acknowledged_ids[1:5]) WITH ORDINALITY AS responder (id, position)
    JOIN users ON users.id = responder.id)))`;

/** What a view of the alarm needs: the recipient list is replaced by its length. */
export interface AlarmSnapshot extends Omit<AlarmRecord, 'recipientIds'> {
  recipientCount: number;
  responders: Schemas['UserSummary'][];
}

/** The snapshot of a new alarm, which has no responders yet. */
export function createInitialSnapshot({ recipientIds, ...fields }: AlarmRecord): AlarmSnapshot {
  return Object.assign(fields, { recipientCount: recipientIds.length, responders: [] });
}

const COLUMN_BY_PROPERTY = new Map(COLUMN_ENTRIES);

function serialiseRows(records: AlarmRecord[]): string {
  const rows = records.map(record => {
    const row: Record<string, unknown> = { search_text: getSearchText(record) };
    for (const [property, value] of Object.entries(record)) {
      const column = COLUMN_BY_PROPERTY.get(property);
      if (column) row[column] = value;
    }
    return row;
  });
  return serialiseJson(rows);
}

/** Returns the ids that were inserted: a record whose `dedupeKey` is active is not. */
export async function insertAlarms(db: Queryable, records: AlarmRecord[]): Promise<Set<string>> {
  const rows = await queryRows<{ id: string }>(db, {
    name: 'insert_alarms',
    text: `INSERT INTO alarms (${COLUMN_LIST})
           SELECT ${COLUMN_LIST} FROM json_populate_recordset(NULL::alarms, $1)
           ON CONFLICT (dedupe_key) WHERE cleared_at IS NULL AND dedupe_key IS NOT NULL DO NOTHING
           RETURNING id`,
    values: [serialiseRows(records)],
  });
  return new Set(rows.map(row => row.id));
}

export async function updateAlarms(db: Queryable, records: AlarmRecord[]): Promise<void> {
  const assignments = WRITTEN_COLUMNS.filter(column => column !== 'id').map(
    column => `${column} = changed.${column}`,
  );
  await db.query(
    `UPDATE alarms SET ${assignments.join(', ')}
     FROM json_populate_recordset(NULL::alarms, $1) AS changed
     WHERE alarms.id = changed.id AND alarms.id = ANY ($2)`,
    [serialiseRows(records), records.map(record => record.id)],
  );
}

async function selectRecords(
  db: Queryable,
  clauses: string,
  values: unknown[],
): Promise<AlarmRecord[]> {
  const statement = `SELECT ${RECORD_JSON} AS record FROM alarms ${clauses}`;
  return (await queryRows<{ record: AlarmRecord }>(db, statement, values)).map(row => row.record);
}

/** An id, or the `dedupeKey` of an active alarm. */
export type AlarmReference = string | { dedupeKey: string };

function selectByReference(db: Queryable, reference: AlarmReference, lockClause: string) {
  return typeof reference === 'string'
    ? selectRecords(db, `WHERE id = $1 ${lockClause}`, [reference])
    : selectRecords(db, `WHERE dedupe_key = $1 AND cleared_at IS NULL ${lockClause}`, [
        sanitiseText(reference.dedupeKey),
      ]);
}

export async function findAlarm(
  db: Queryable,
  reference: AlarmReference,
): Promise<AlarmRecord | undefined> {
  return (await selectByReference(db, reference, ''))[0];
}

export async function lockAlarm(
  transaction: Transaction,
  reference: AlarmReference,
): Promise<AlarmRecord | undefined> {
  return (await selectByReference(transaction, reference, 'FOR NO KEY UPDATE'))[0];
}

export function lockDueAlarms(transaction: Transaction, limit: number): Promise<AlarmRecord[]> {
  return selectRecords(
    transaction,
    'WHERE deadline_at <= now() ORDER BY deadline_at LIMIT $1 FOR NO KEY UPDATE SKIP LOCKED',
    [limit],
  );
}

// `id::text` gives a fixed lock order without inviting a scan of the whole primary key.
const ORDERED_LOCK = 'ORDER BY id::text FOR NO KEY UPDATE';

export function lockAlarmsById(transaction: Transaction, ids: string[]): Promise<AlarmRecord[]> {
  return selectRecords(transaction, `WHERE id = ANY ($1) ${ORDERED_LOCK}`, [ids]);
}

export function lockActiveAlarmsOfUsers(
  transaction: Transaction,
  userIds: string[],
): Promise<AlarmRecord[]> {
  const clauses = `WHERE cleared_at IS NULL AND recipient_ids && $1::uuid[] ${ORDERED_LOCK}`;
  return selectRecords(transaction, clauses, [userIds]);
}

/** The active alarms that have reached one of the groups, but not the user. */
export function lockActiveAlarmsOfGroups(
  transaction: Transaction,
  groupNames: string[],
  userId: string,
): Promise<AlarmRecord[]> {
  return selectRecords(
    transaction,
    `WHERE cleared_at IS NULL AND group_names && $1::text[] AND $2 <> ALL (recipient_ids)
     ${ORDERED_LOCK}`,
    [groupNames, userId],
  );
}

export interface AlarmDelivery {
  snapshot: AlarmSnapshot;
  recipientIds: string[];
}

export function findAlarmDeliveries(db: Queryable, alarmIds: string[]): Promise<AlarmDelivery[]> {
  return queryRows<AlarmDelivery>(db, {
    name: 'find_alarm_deliveries',
    text: `SELECT ${ALARM_SNAPSHOT_JSON} AS snapshot, to_json(recipient_ids) AS "recipientIds"
           FROM alarms WHERE id = ANY ($1) ORDER BY priority, created_at`,
    values: [alarmIds],
  });
}

/** With `userId`, finds the alarm only if that user is a recipient. */
export async function findAlarmSnapshot(
  db: Queryable,
  alarmId: string,
  userId?: string,
): Promise<AlarmSnapshot | undefined> {
  const [row] = await queryRows<{ snapshot: AlarmSnapshot }>(
    db,
    `SELECT ${ALARM_SNAPSHOT_JSON} AS snapshot FROM alarms
     WHERE id = $1 AND ($2::uuid IS NULL OR $2 = ANY (recipient_ids))`,
    [alarmId, userId],
  );
  return row?.snapshot;
}
