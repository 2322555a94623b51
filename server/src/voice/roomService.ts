import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import type { Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { getUnique } from '../lib/collections.js';
import { sendToSessions } from '../realtime/sessionFrames.js';
import { getRoomAccess } from './roomAccess.js';
import * as repository from './roomRepository.js';

/** Each speaker uploads one stream per other participant, which limits a mesh. */
const MAX_MESH_SIZE = 8;

type Room = Schemas['VoiceRoom'];

export interface ParticipantReference {
  participantId: string;
  session: Session;
}

/** Sends a changed room to its participants, or deletes it if it has none. */
async function publishRoom(transaction: Transaction, roomId: string): Promise<Room | undefined> {
  await repository.incrementRoomVersion(transaction, roomId);
  const snapshot = await repository.findRoom(transaction, roomId);
  if (!snapshot) {
    await repository.deleteRoom(transaction, roomId);
    return undefined;
  }
  const { room, recipients } = snapshot;
  await sendToSessions(transaction, recipients, { type: 'voice.room', room });
  return room;
}

export async function joinRoom(
  transaction: Transaction,
  { participantId, session }: ParticipantReference,
  request: Schemas['VoiceJoinRequest'],
  bridgeExtensions: string[],
): Promise<Room | undefined> {
  const access = await getRoomAccess(transaction, request, session);
  const { clearedAt, recipientCount = 0, isHub = false } = access;
  const room = await repository.lockOrCreateRoom(transaction, access);
  if (clearedAt && (room.isNew || room.createdAt > new Date(clearedAt))) {
    throw new Problem(409, 'conferenceEnded', `The conference of ${request.subjectId} has ended`);
  }

  if (request.isBridgeUnreachable) {
    await repository.assignBridge(transaction, room.id, []);
  } else if (room.isNew && recipientCount > MAX_MESH_SIZE) {
    await repository.assignBridge(transaction, room.id, bridgeExtensions);
  }

  const participant = { id: participantId, roomId: room.id, isHub };
  if (!(await repository.upsertParticipant(transaction, participant, session))) {
    throw new Problem(409, 'participantIdTaken', `id ${participantId} is in use`);
  }
  return publishRoom(transaction, room.id);
}

export async function leaveRoom(
  transaction: Transaction,
  { participantId, session }: ParticipantReference,
): Promise<void> {
  const room = await repository.lockRoomOfParticipant(transaction, participantId, session);
  if (!room) return;
  await repository.deleteParticipant(transaction, participantId);
  await publishRoom(transaction, room.id);
}

export async function requestFloor(
  transaction: Transaction,
  { participantId, session }: ParticipantReference,
): Promise<Room | undefined> {
  const room = await repository.lockRoomOfParticipant(transaction, participantId, session);
  if (room?.kind !== 'channel') {
    throw new Problem(404, 'notFound', `No channel has the participant ${participantId}`);
  }
  if (!(await repository.takeFloor(transaction, room.id, participantId))) {
    throw new Problem(409, 'floorBusy', 'Another participant holds the floor');
  }
  return publishRoom(transaction, room.id);
}

export async function releaseFloor(
  transaction: Transaction,
  { participantId, session }: ParticipantReference,
): Promise<void> {
  const room = await repository.lockRoomOfParticipant(transaction, participantId, session);
  if (!room) return;
  await repository.clearFloor(transaction, participantId);
  await publishRoom(transaction, room.id);
}

/** Returns the frame that answers the presence. */
export async function handlePresence(
  transaction: Transaction,
  frame: Schemas['VoicePresenceFrame'],
  session: Session,
): Promise<Schemas['ServerFrame']> {
  const presence = await repository.recordPresence(transaction, frame, session);
  if (presence?.hasChanged) await publishRoom(transaction, presence.roomId);
  const snapshot = presence && (await repository.findRoom(transaction, presence.roomId));
  return snapshot
    ? { type: 'voice.room', room: snapshot.room }
    : { type: 'voice.removed', participantId: frame.participantId };
}

export async function removeExpiredParticipants(transaction: Transaction): Promise<void> {
  const roomIds = await repository.deleteExpiredParticipants(transaction);
  for (const roomId of getUnique(roomIds)) await publishRoom(transaction, roomId);
}
