import type { Schemas } from '../api/types.js';
import { isLockError, queryRows, runTransaction, type Transaction } from '../db/database.js';
import {
  claimIdempotencyKey,
  completeIdempotencyKey,
  type IdempotencyKey,
} from '../db/idempotencyKeys.js';
import { createBatcher } from '../lib/batcher.js';
import type { ServerContext } from '../serverModule.js';
import type { AlarmRecord, NewAlarm } from './alarmRecord.js';
import { createInitialSnapshot } from './alarmRepository.js';
import { findAlarmView, createAlarmView, getAlarmView } from './alarmView.js';

export interface IntakeRequest {
  input: NewAlarm;
  idempotencyKey?: IdempotencyKey;
}

interface IntakeResult {
  alarm: Schemas['Alarm'];
  isNew: boolean;
}

/** Returns the requests whose keys are neither stored nor used by an earlier one of `requests`. */
async function selectNewRequests(
  transaction: Transaction,
  requests: IntakeRequest[],
): Promise<IntakeRequest[]> {
  const getKeys = ({ input, idempotencyKey }: IntakeRequest) => [
    ...(input.dedupeKey ? [`dedupe ${input.dedupeKey}`] : []),
    ...(idempotencyKey ? [`${idempotencyKey.scope} ${idempotencyKey.key}`] : []),
  ];
  if (requests.every(request => getKeys(request).length === 0)) return requests;

  const idempotencyKeys = requests.flatMap(request => request.idempotencyKey ?? []);
  const rows = await queryRows<{ key: string }>(
    transaction,
    `SELECT 'dedupe ' || dedupe_key AS key FROM alarms
     WHERE dedupe_key = ANY ($1) AND cleared_at IS NULL
     UNION ALL
     SELECT scope || ' ' || key FROM idempotency_keys
     WHERE (scope, key) IN (SELECT * FROM unnest($2::text[], $3::text[]))`,
    [
      requests.flatMap(request => request.input.dedupeKey ?? []),
      idempotencyKeys.map(({ scope }) => scope),
      idempotencyKeys.map(({ key }) => key),
    ],
  );
  const usedKeys = new Set(rows.map(row => row.key));
  return requests.filter(request => {
    const keys = getKeys(request);
    const isNew = keys.every(key => !usedKeys.has(key));
    for (const key of keys) usedKeys.add(key);
    return isNew;
  });
}

async function insertIdempotencyKeys(
  transaction: Transaction,
  records: Map<IntakeRequest, AlarmRecord>,
): Promise<void> {
  const rows = [...records].flatMap(([{ idempotencyKey }, { id }]) =>
    idempotencyKey ? [{ ...idempotencyKey, id }] : [],
  );
  if (rows.length === 0) return;
  await transaction.query(
    `INSERT INTO idempotency_keys (scope, key, record_id)
     SELECT * FROM json_to_recordset($1) AS item (scope text, key text, id uuid)`,
    [JSON.stringify(rows)],
  );
}

/**
 * Accepts alarms from HTTP. New alarms are committed in batches on the delivery pool. Repeats,
 * which wait for a row lock, and the members of a failed batch each get their own transaction.
 */
export function createAlarmIntake({
  db,
  deliveryDb,
  alarms,
  logger,
}: ServerContext): (request: IntakeRequest) => Promise<IntakeResult> {
  async function insertBatch(transaction: Transaction, requests: IntakeRequest[]) {
    const newRequests = await selectNewRequests(transaction, requests);
    const recordsByRequest = new Map<IntakeRequest, AlarmRecord>();
    if (newRequests.length === 0) return recordsByRequest;
    const records = await alarms.createAlarms(
      transaction,
      newRequests.map(request => request.input),
    );
    newRequests.forEach((request, index) => {
      const record = records[index];
      if (record) recordsByRequest.set(request, record);
    });
    await insertIdempotencyKeys(transaction, recordsByRequest);
    return recordsByRequest;
  }

  const submitToBatch = createBatcher(async (requests: IntakeRequest[]) => {
    let isCommitStarted = false;
    try {
      return await runTransaction(
        deliveryDb,
        async transaction => {
          const records = await insertBatch(transaction, requests);
          isCommitStarted = true;
          return records;
        },
        { retryTimeoutMs: 0 },
      );
    } catch (error) {
      // After any other failure of COMMIT the outcome is unknown, and a retry could duplicate alarms.
      if (isCommitStarted && !isLockError(error)) throw error;
      logger.warn({ err: error, alarmCount: requests.length }, 'Intake batch rolled back');
      return undefined;
    }
  });

  async function acceptSingle(
    transaction: Transaction,
    { input, idempotencyKey }: IntakeRequest,
  ): Promise<IntakeResult> {
    const existingId = idempotencyKey && (await claimIdempotencyKey(transaction, idempotencyKey));
    const existingAlarm = existingId && (await findAlarmView(transaction, existingId));
    if (existingAlarm) return { alarm: existingAlarm, isNew: false };
    const { alarm, isNew } = await alarms.raise(transaction, input);
    if (idempotencyKey) await completeIdempotencyKey(transaction, idempotencyKey, alarm.id);
    return { alarm: await getAlarmView(transaction, alarm.id), isNew };
  }

  return async request => {
    const record = (await submitToBatch(request))?.get(request);
    if (!record) return runTransaction(db, transaction => acceptSingle(transaction, request));
    return { alarm: createAlarmView(createInitialSnapshot(record)), isNew: true };
  };
}
