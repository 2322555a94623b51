import type { Schemas } from '../api/types.js';
import type { Queryable } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { isCovered } from './alarmRecord.js';
import { findAlarmSnapshot, type AlarmSnapshot } from './alarmRepository.js';

type Alarm = Schemas['Alarm'];
export type OwnResponse = Alarm['ownResponse'];

export function getOwnResponse(alarm: AlarmSnapshot, userId: string): OwnResponse {
  if (alarm.acknowledgedIds.includes(userId)) return 'acknowledged';
  return alarm.rejectedIds.includes(userId) ? 'rejected' : undefined;
}

function getRecipientState(alarm: AlarmSnapshot, ownResponse: OwnResponse): Alarm['state'] {
  if (alarm.clearedAt) return 'cleared';
  if (ownResponse) return ownResponse;
  if (alarm.policy.responseMode === 'first' && isCovered(alarm)) return 'acknowledged';
  return alarm.isEscalated ? 'escalated' : 'new';
}

function getEscalation(alarm: AlarmSnapshot): Alarm['escalation'] {
  const { policy, stepIndex, deadlineAt } = alarm;
  const step = policy.steps[stepIndex];
  const nextStep = policy.steps[(stepIndex + 1) % policy.steps.length];
  if (!deadlineAt || !step || !nextStep) return undefined;
  if (policy.responseMode === 'none' || isCovered(alarm)) return undefined;
  return { dueAt: deadlineAt, timeoutSec: step.timeoutSec, nextGroupNames: nextStep.groupNames };
}

/** The alarm as every recipient with this response sees it. */
export function createRecipientView(alarm: AlarmSnapshot, ownResponse: OwnResponse): Alarm {
  const { policy, acknowledgedIds } = alarm;
  return {
    id: alarm.id,
    version: alarm.version,
    type: alarm.type,
    category: alarm.category,
    level: alarm.level,
    priority: alarm.priority,
    message: alarm.message,
    messageText: alarm.messageText,
    location: alarm.location,
    source: alarm.source,
    lat: alarm.lat,
    lng: alarm.lng,
    bedTerminal: alarm.bedTerminal,
    conferenceRoom: alarm.conferenceRoom,
    videoUrl: alarm.videoUrl,
    details: alarm.details,
    signalRound: alarm.signalRound,
    repeatCount: alarm.repeatCount,
    requiredResponderCount: alarm.requiredResponderCount,
    recipientCount: alarm.recipientCount,
    responders: alarm.responders,
    createdAt: alarm.createdAt,
    ackAt: alarm.ackAt,
    clearedAt: alarm.clearedAt,
    state: getRecipientState(alarm, ownResponse),
    ownResponse,
    requiresPin: policy.requiresPin,
    responseMode: policy.responseMode,
    canResolve: policy.canResolve,
    isPersonal: policy.steps[0]?.userIds?.length ? true : undefined,
    responderCount: acknowledgedIds.length,
    escalation: getEscalation(alarm),
  };
}

/** The alarm for a recipient or, without `userId`, for an integration. */
export function createAlarmView(alarm: AlarmSnapshot, userId?: string): Alarm {
  if (userId) return createRecipientView(alarm, getOwnResponse(alarm, userId));
  const view = createRecipientView(alarm, undefined);
  return !alarm.clearedAt && isCovered(alarm) ? { ...view, state: 'acknowledged' } : view;
}

/** Returns undefined if the alarm does not exist or `userId` is not a recipient. */
export async function findAlarmView(
  db: Queryable,
  alarmId: string,
  userId?: string,
): Promise<Alarm | undefined> {
  const snapshot = await findAlarmSnapshot(db, alarmId, userId);
  return snapshot && createAlarmView(snapshot, userId);
}

/** Like `findAlarmView`, but throws a 404 Problem. */
export async function getAlarmView(
  db: Queryable,
  alarmId: string,
  userId?: string,
): Promise<Alarm> {
  const view = await findAlarmView(db, alarmId, userId);
  if (!view) throw new Problem(404, 'notFound', `No alarm has the id ${alarmId}`);
  return view;
}
