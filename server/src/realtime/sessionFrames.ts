import { z } from 'zod';
import type { Schemas } from '../api/types.js';
import type { Queryable } from '../db/database.js';
import type { ConnectionRegistry } from './connections.js';
import { defineTopic, publishMessage } from './topics.js';

const recipientSchema = z.object({ userId: z.string(), sessionId: z.string() });
const messageSchema = z.object({ recipients: z.array(recipientSchema), text: z.string() });

export type SessionRecipient = z.infer<typeof recipientSchema>;

export const sessionFrameTopic = defineTopic('sessionFrame', messageSchema);

/** Like `sendToUsers`, but for single devices of the users. */
export async function sendToSessions(
  db: Queryable,
  recipients: SessionRecipient[],
  frame: Schemas['ServerFrame'],
): Promise<void> {
  if (recipients.length === 0) return;
  await publishMessage(db, sessionFrameTopic, { recipients, text: JSON.stringify(frame) });
}

export function deliverSessionFrames(
  connections: ConnectionRegistry,
  messages: z.infer<typeof messageSchema>[],
): void {
  for (const { recipients, text } of messages) {
    const data = Buffer.from(text);
    for (const { userId, sessionId } of recipients) {
      for (const connection of connections.listByUser(userId)) {
        if (connection.session.id === sessionId) connection.sendEncoded(data);
      }
    }
  }
}
