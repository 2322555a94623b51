import type { AlarmRecord } from '../alarms/alarmRecord.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import { serialiseJson } from '../lib/json.js';
import type { Logger } from '../logger.js';

const BATCH_SIZE = 10;
/** Longer than any send, so that the other server does not repeat a message in flight. */
const CLAIM_DURATION_SEC = 15;
const MAX_RETRY_DELAY_SEC = 300;

export interface OutgoingMessage {
  id: string;
  target: string;
  /** JSON. */
  payload: string;
  attemptCount: number;
}

export async function enqueueMessage(
  transaction: Transaction,
  { target, alarm, payload }: { target: string; alarm: AlarmRecord; payload: object },
): Promise<void> {
  await transaction.query(
    'INSERT INTO outgoing_messages (target, alarm_id, priority, payload) VALUES ($1, $2, $3, $4)',
    [target, alarm.id, alarm.priority, serialiseJson(payload)],
  );
}

/** A message waits for the earlier messages about the same alarm, so they arrive in order. */
function claimDueMessages(db: Queryable, target: string): Promise<OutgoingMessage[]> {
  return queryRows<OutgoingMessage>(
    db,
    `WITH due AS MATERIALIZED (
       SELECT position FROM outgoing_messages AS message
       WHERE target = $1 AND next_attempt_at <= now() AND NOT EXISTS (
         SELECT FROM outgoing_messages AS earlier
         WHERE earlier.target = $1 AND earlier.alarm_id = message.alarm_id
           AND earlier.position < message.position)
       ORDER BY priority, next_attempt_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED)
     UPDATE outgoing_messages
     SET attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $3)
     FROM due WHERE outgoing_messages.position = due.position
     RETURNING id, target, payload::text, attempt_count AS "attemptCount"`,
    [target, BATCH_SIZE, CLAIM_DURATION_SEC],
  );
}

/** Sends one batch, holding no lock meanwhile. Returns whether more messages may be due. */
export async function sendDueMessages(
  { db, logger }: { db: Queryable; logger: Logger },
  target: string,
  sendMessage: (message: OutgoingMessage) => Promise<void>,
): Promise<boolean> {
  async function attemptSend(message: OutgoingMessage): Promise<void> {
    const { id, attemptCount } = message;
    try {
      await sendMessage(message);
    } catch (error) {
      logger.warn({ err: error, target, attemptCount }, 'Outgoing message was not accepted');
      await db.query(
        `UPDATE outgoing_messages SET next_attempt_at = now() + make_interval(secs => $2)
         WHERE id = $1`,
        [id, Math.min(2 ** (attemptCount - 1), MAX_RETRY_DELAY_SEC)],
      );
      return;
    }
    await db.query('DELETE FROM outgoing_messages WHERE id = $1', [id]);
  }

  const messages = await claimDueMessages(db, target);
  await Promise.all(messages.map(attemptSend));
  return messages.length > 0;
}

export async function deleteExpiredMessages(db: Queryable, logger: Logger): Promise<void> {
  const messages = await queryRows(
    db,
    `DELETE FROM outgoing_messages WHERE created_at < now() - interval '24 hours'
     RETURNING target, alarm_id AS "alarmId"`,
  );
  for (const message of messages) logger.error(message, 'Outgoing message expired unsent');
}
