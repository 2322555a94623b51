import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import { USER_SUMMARY_JSON } from '../auth/users.js';
import { queryOne, queryRows, type Queryable, type Transaction } from '../db/database.js';
import type { SessionRecipient } from '../realtime/sessionFrames.js';

/** Four missed presence frames. The participant counts as reconnecting, and loses the floor. */
export const PRESENCE_TIMEOUT = `interval '12 seconds'`;
const REMOVAL_TIMEOUT = `interval '45 seconds'`;
const FLOOR_LIMIT = `interval '60 seconds'`;

/** SQL for the id of the participant who holds the floor of a row of `voice_rooms`, or NULL. */
const FLOOR_HOLDER_ID = `(
  SELECT holder.id FROM voice_participants AS holder
  WHERE holder.id = floor_participant_id AND holder.room_id = voice_rooms.id
    AND floor_expires_at > now() AND holder.last_seen_at > now() - ${PRESENCE_TIMEOUT})`;

export interface RoomKey {
  kind: Schemas['VoiceRoomKind'];
  key: string;
}

export interface RoomSnapshot {
  room: Schemas['VoiceRoom'];
  recipients: SessionRecipient[];
}

/** Returns undefined for a room with no participant. */
export async function findRoom(db: Queryable, roomId: string): Promise<RoomSnapshot | undefined> {
  const [snapshot] = await queryRows<RoomSnapshot>(
    db,
    `SELECT json_strip_nulls(json_build_object(
         'id', voice_rooms.id, 'version', version, 'createdAt', voice_rooms.created_at,
         'bridgeExtension', bridge_extension, 'floorParticipantId', ${FLOOR_HOLDER_ID},
         'hubParticipantId', min(participant.id::text) FILTER (WHERE is_hub),
         'participants', json_agg(json_build_object(
           'id', participant.id, 'user', ${USER_SUMMARY_JSON}, 'department', users.department,
           'isMicrophoneOn', is_microphone_on,
           'isReconnecting', last_seen_at <= now() - ${PRESENCE_TIMEOUT}
         ) ORDER BY joined_at))) AS room,
       json_agg(json_build_object('userId', user_id, 'sessionId', session_id)) AS recipients
     FROM voice_rooms
     JOIN voice_participants AS participant ON participant.room_id = voice_rooms.id
     JOIN users ON users.id = user_id
     WHERE voice_rooms.id = $1 GROUP BY voice_rooms.id`,
    [roomId],
  );
  return snapshot;
}

/** Locks the room, after creating it if necessary. Every change to a room holds this lock. */
export function lockOrCreateRoom(
  transaction: Transaction,
  { kind, key }: RoomKey,
): Promise<{ id: string; createdAt: Date; isNew: boolean }> {
  return queryOne(
    transaction,
    `INSERT INTO voice_rooms (kind, key) VALUES ($1, $2)
     ON CONFLICT (kind, key) DO UPDATE SET version = voice_rooms.version + 1
     RETURNING id, created_at AS "createdAt", version = 1 AS "isNew"`,
    [kind, key],
  );
}

/** Locks the room of one of the session's participants. */
export async function lockRoomOfParticipant(
  transaction: Transaction,
  participantId: string,
  session: Session,
): Promise<{ id: string; kind: RoomKey['kind'] } | undefined> {
  const [room] = await queryRows<{ id: string; kind: RoomKey['kind'] }>(
    transaction,
    `SELECT id, kind FROM voice_rooms
     WHERE id = (SELECT room_id FROM voice_participants WHERE id = $1 AND session_id = $2)
     FOR NO KEY UPDATE`,
    [participantId, session.id],
  );
  return room;
}

export async function incrementRoomVersion(db: Queryable, roomId: string): Promise<void> {
  await db.query('UPDATE voice_rooms SET version = version + 1 WHERE id = $1', [roomId]);
}

export async function deleteRoom(db: Queryable, roomId: string): Promise<void> {
  await db.query('DELETE FROM voice_rooms WHERE id = $1', [roomId]);
}

/** Assigns the first of `extensions` that no other room uses, or none. */
export async function assignBridge(
  transaction: Transaction,
  roomId: string,
  extensions: string[],
): Promise<void> {
  await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('conference bridges'))`);
  await transaction.query(
    `UPDATE voice_rooms SET bridge_extension = (
       SELECT extension FROM unnest($2::text[]) WITH ORDINALITY AS bridge (extension, position)
       WHERE NOT EXISTS (SELECT FROM voice_rooms WHERE bridge_extension = extension)
       ORDER BY position LIMIT 1)
     WHERE id = $1`,
    [roomId, extensions],
  );
}

/** Replaces the session's earlier participant. Returns false if `id` belongs to another one. */
export async function upsertParticipant(
  transaction: Transaction,
  participant: { id: string; roomId: string; isHub: boolean },
  session: Session,
): Promise<boolean> {
  const { id, roomId, isHub } = participant;
  await transaction.query(
    'DELETE FROM voice_participants WHERE room_id = $1 AND session_id = $2 AND id <> $3',
    [roomId, session.id, id],
  );
  const { rowCount } = await transaction.query(
    `INSERT INTO voice_participants AS stored (id, room_id, session_id, user_id, is_hub, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + ${REMOVAL_TIMEOUT})
     ON CONFLICT (id) DO UPDATE SET last_seen_at = now(), expires_at = excluded.expires_at
     WHERE (stored.room_id, stored.session_id) = ($2, $3)`,
    [id, roomId, session.id, session.userId, isHub],
  );
  return rowCount === 1;
}

/** Returns undefined if the participant is gone, or has left the channel's group. */
export async function recordPresence(
  db: Queryable,
  { participantId, isMicrophoneOn }: Schemas['VoicePresenceFrame'],
  session: Session,
): Promise<{ roomId: string; hasChanged: boolean } | undefined> {
  const [row] = await queryRows<{ roomId: string; hasChanged: boolean }>(
    db,
    `UPDATE voice_participants
     SET last_seen_at = now(), expires_at = now() + ${REMOVAL_TIMEOUT}, is_microphone_on = $3
     FROM voice_participants AS previous
     JOIN voice_rooms ON voice_rooms.id = previous.room_id
     JOIN users ON users.id = previous.user_id
     WHERE voice_participants.id = $1 AND previous.id = $1 AND previous.session_id = $2
       AND (kind <> 'channel' OR key = ANY (users.group_names))
     RETURNING previous.room_id AS "roomId", previous.is_microphone_on <> $3 AS "hasChanged"`,
    [participantId, session.id, isMicrophoneOn],
  );
  return row;
}

export async function findParticipantId(
  db: Queryable,
  { kind, key }: RoomKey,
  session: Session,
): Promise<string | undefined> {
  const [row] = await queryRows<{ id: string }>(
    db,
    `SELECT voice_participants.id FROM voice_participants JOIN voice_rooms ON voice_rooms.id = room_id
     WHERE kind = $1 AND key = $2 AND session_id = $3`,
    [kind, key, session.id],
  );
  return row?.id;
}

export async function deleteParticipant(db: Queryable, participantId: string): Promise<void> {
  await db.query('DELETE FROM voice_participants WHERE id = $1', [participantId]);
}

/** Returns the ids of the rooms that lost a participant, which the transaction has locked. */
export async function deleteExpiredParticipants(transaction: Transaction): Promise<string[]> {
  const rows = await queryRows<{ roomId: string }>(
    transaction,
    `DELETE FROM voice_participants WHERE expires_at <= now() AND room_id IN (
       SELECT id FROM voice_rooms
       WHERE id IN (SELECT room_id FROM voice_participants WHERE expires_at <= now())
       FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING room_id AS "roomId"`,
  );
  return rows.map(row => row.roomId);
}

export async function extendAllParticipants(db: Queryable): Promise<void> {
  await db.query(`UPDATE voice_participants SET expires_at = now() + ${REMOVAL_TIMEOUT}`);
}

/** Returns false if another participant holds the floor. */
export async function takeFloor(
  db: Queryable,
  roomId: string,
  participantId: string,
): Promise<boolean> {
  await db.query('UPDATE voice_participants SET last_seen_at = now() WHERE id = $1', [
    participantId,
  ]);
  const { rowCount } = await db.query(
    `UPDATE voice_rooms SET floor_participant_id = $2, floor_expires_at = now() + ${FLOOR_LIMIT}
     WHERE id = $1 AND coalesce(${FLOOR_HOLDER_ID}, $2) = $2`,
    [roomId, participantId],
  );
  return rowCount === 1;
}

export async function clearFloor(db: Queryable, participantId: string): Promise<void> {
  await db.query(
    'UPDATE voice_rooms SET floor_participant_id = NULL WHERE floor_participant_id = $1',
    [participantId],
  );
}

/** Finds the recipient only if the sender is the session's participant in the same room. */
export function findSignalRecipients(
  db: Queryable,
  { senderId, recipientId }: Schemas['VoiceSignalFrame'],
  session: Session,
): Promise<SessionRecipient[]> {
  return queryRows(
    db,
    `SELECT recipient.user_id AS "userId", recipient.session_id AS "sessionId"
     FROM voice_participants AS sender JOIN voice_participants AS recipient USING (room_id)
     WHERE sender.id = $1 AND sender.session_id = $2 AND recipient.id = $3`,
    [senderId, session.id, recipientId],
  );
}

export function listChannels(
  db: Queryable,
  userId: string,
): Promise<Schemas['VoiceChannelList']['items']> {
  return queryRows(
    db,
    `SELECT group_name AS name, count(voice_participants.id)::int AS "participantCount"
     FROM users CROSS JOIN unnest(users.group_names) AS group_name
     LEFT JOIN voice_rooms ON kind = 'channel' AND key = group_name
     LEFT JOIN voice_participants ON room_id = voice_rooms.id
     WHERE users.id = $1 GROUP BY group_name ORDER BY group_name`,
    [userId],
  );
}
