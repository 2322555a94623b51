import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Schemas } from '../api/types.js';
import type { Queryable } from '../db/database.js';
import { serialiseJson } from '../lib/json.js';

export const BUS_CHANNEL = 'klaxa';
/** PostgreSQL limits a NOTIFY payload to 8,000 bytes. */
const MAX_NOTIFY_BYTES = 7900;

export interface Topic<Payload> {
  name: string;
  schema: z.ZodType<Payload>;
}

export function defineTopic<Payload>(name: string, schema: z.ZodType<Payload>): Topic<Payload> {
  return { name, schema };
}

/**
 * Sends a message to the topic's subscribers on every server, this one included. In a
 * transaction, it is sent on commit and never after a rollback.
 */
export function publishMessage<Payload>(
  db: Queryable,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  return publishMessages(db, topic, [payload]);
}

/** Like `publishMessage` for each payload, in one statement. Oversized payloads are sent last. */
export async function publishMessages<Payload>(
  db: Queryable,
  topic: Topic<Payload>,
  payloads: Payload[],
): Promise<void> {
  const messages: string[] = [];
  const oversizedPayloads: Payload[] = [];
  for (const payload of payloads) {
    const message = serialiseJson({ topic: topic.name, payload });
    if (Buffer.byteLength(message) <= MAX_NOTIFY_BYTES) messages.push(message);
    else oversizedPayloads.push(payload);
  }
  if (messages.length > 0) {
    await db.query({
      name: 'publish_messages',
      // JSON.stringify escapes every line feed inside a message.
      text: `SELECT count(pg_notify($1, message)) FROM string_to_table($2, E'\\n') AS message`,
      values: [BUS_CHANNEL, messages.join('\n')],
    });
  }
  for (const payload of oversizedPayloads) await publishStoredMessage(db, topic, payload);
}

/** Stores the payload in a row, and sends the row's id. */
export async function publishStoredMessage<Payload>(
  db: Queryable,
  topic: Topic<Payload>,
  payload: Payload,
): Promise<void> {
  const storedId = randomUUID();
  await db.query(
    `WITH stored AS (INSERT INTO bus_messages (id, payload) VALUES ($3, $4))
     SELECT pg_notify($1, $2)`,
    [
      BUS_CHANNEL,
      JSON.stringify({ topic: topic.name, storedId }),
      storedId,
      serialiseJson(payload),
    ],
  );
}

export const userFrameTopic = defineTopic(
  'userFrame',
  z.object({ userIds: z.array(z.string()), text: z.string() }),
);

/** Sends a frame to every socket of the users, on both servers. Offline users miss it. */
export async function sendToUsers(
  db: Queryable,
  userIds: string[],
  frame: Schemas['ServerFrame'],
): Promise<void> {
  if (userIds.length === 0) return;
  await publishMessage(db, userFrameTopic, { userIds, text: JSON.stringify(frame) });
}
