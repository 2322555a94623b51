import { z } from 'zod';
import { findAlarmSnapshot } from '../alarms/alarmRepository.js';
import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import { findMonitorRole } from '../baby-phone/monitorRepository.js';
import type { Queryable } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { listChannels, type RoomKey } from './roomRepository.js';

export interface RoomAccess extends RoomKey {
  isHub?: boolean;
  /** The number of users who may join a conference. */
  recipientCount?: number;
  /** The clearing of a conference's alarm. It gives no access to a room created later. */
  clearedAt?: string;
}

async function findRoomAccess(
  db: Queryable,
  { kind, subjectId }: Schemas['VoiceJoinRequest'],
  session: Session,
): Promise<RoomAccess | undefined> {
  if (kind === 'channel') {
    const channels = await listChannels(db, session.userId);
    return channels.some(({ name }) => name === subjectId) ? { kind, key: subjectId } : undefined;
  }
  if (!z.guid().safeParse(subjectId).success) return undefined;
  if (kind === 'babyPhone') {
    const role = await findMonitorRole(db, subjectId, session.id);
    return role && { kind, key: subjectId.toLowerCase(), isHub: role === 'listener' };
  }
  const alarm = await findAlarmSnapshot(db, subjectId, session.userId);
  if (!alarm?.conferenceRoom) return undefined;
  const { conferenceRoom: key, recipientCount, clearedAt } = alarm;
  return { kind, key, recipientCount, clearedAt };
}

/** Throws a 404 Problem unless the session may join the room that `request` names. */
export async function getRoomAccess(
  db: Queryable,
  request: Schemas['VoiceJoinRequest'],
  session: Session,
): Promise<RoomAccess> {
  const access = await findRoomAccess(db, request, session);
  if (access) return access;
  const detail = `No ${request.kind} room has the subjectId "${request.subjectId}"`;
  throw new Problem(404, 'notFound', detail);
}
