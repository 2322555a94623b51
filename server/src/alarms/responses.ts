import type { Schemas } from '../api/types.js';
import {
  clearAlarm,
  escalateAlarm,
  hasNextStep,
  reopenAlarm,
  resetDeadline,
  skipUnattendedSteps,
  type Origin,
} from '../escalation/escalation.js';
import { isCovered, type AlarmChange } from './alarmRecord.js';
import { getEntryTime } from './timeline.js';

type AlarmActionFrame = Schemas['AlarmActionFrame'];
type UserOrigin = Origin & { userId: string };
type RefusalCode =
  | 'alarmNotFound'
  | 'verificationRequired'
  | 'alarmCleared'
  | 'notResponder'
  | 'resolveNotAllowed'
  | 'commentRequired';

function acknowledgeAlarm(change: AlarmChange, origin: UserOrigin, signalRound: number): void {
  const { alarm } = change;
  const { userId } = origin;
  if (alarm.acknowledgedIds.includes(userId)) return;
  change.entries.push({ type: 'acknowledged', ...origin });
  if (alarm.clearedAt || signalRound < alarm.firstValidRound) return;

  const wasCovered = isCovered(alarm);
  alarm.acknowledgedIds = [...alarm.acknowledgedIds, userId];
  alarm.rejectedIds = alarm.rejectedIds.filter(id => id !== userId);
  alarm.ackAt ??= getEntryTime(change, origin.occurredAt);
  if (wasCovered) return;
  if (!isCovered(alarm)) skipUnattendedSteps(change);
  else if (alarm.policy.clearsOnAcknowledgement) clearAlarm(change, { cause: 'resolved', userId });
  else if (alarm.policy.responseMode !== 'none') resetDeadline(change);
}

function rejectAlarm(change: AlarmChange, origin: UserOrigin, signalRound: number): void {
  const { alarm } = change;
  const { userId } = origin;
  const isCurrent = !alarm.clearedAt && signalRound >= alarm.signalRound;
  if (isCurrent && alarm.rejectedIds.includes(userId)) return;
  change.entries.push({ type: 'rejected', ...origin });
  if (!isCurrent) return;

  withdrawAcknowledgement(change, { userId, occurredAt: origin.occurredAt });
  alarm.rejectedIds = [...alarm.rejectedIds, userId];
  const isUnansweredNurseCall =
    alarm.type === 'nurse' &&
    alarm.policy.responseMode !== 'none' &&
    alarm.acknowledgedIds.length === 0;
  if (isUnansweredNurseCall && hasNextStep(alarm)) escalateAlarm(change, { cause: 'rejected' });
  else skipUnattendedSteps(change);
}

/** Reopens the alarm if that leaves it without enough responders. */
export function withdrawAcknowledgement(change: AlarmChange, origin: UserOrigin): void {
  const { alarm } = change;
  if (alarm.clearedAt || !alarm.acknowledgedIds.includes(origin.userId)) return;
  const wasCovered = isCovered(alarm);
  alarm.acknowledgedIds = alarm.acknowledgedIds.filter(id => id !== origin.userId);
  change.entries.push({ type: 'withdrawn', ...origin });
  if (alarm.acknowledgedIds.length === 0) {
    alarm.requiredResponderCount = alarm.policy.requiredResponderCount;
  }
  if (wasCovered && !isCovered(alarm) && alarm.policy.responseMode !== 'none') {
    reopenAlarm(change, {}, alarm.acknowledgedIds);
  }
}

function requestHelp(change: AlarmChange, origin: UserOrigin): RefusalCode | undefined {
  const { alarm } = change;
  if (alarm.clearedAt) return 'alarmCleared';
  const isResponder = alarm.acknowledgedIds.includes(origin.userId);
  if (!isResponder || alarm.policy.responseMode === 'none') return 'notResponder';
  // The alarm needs one more responder; otherwise the next step would see it as covered.
  const responderCount = alarm.acknowledgedIds.length;
  alarm.requiredResponderCount = Math.max(alarm.requiredResponderCount, responderCount + 1);
  escalateAlarm(change, { ...origin, cause: 'helpRequested' });
  return undefined;
}

function resolveAlarm(change: AlarmChange, origin: UserOrigin): RefusalCode | undefined {
  const { alarm } = change;
  if (alarm.clearedAt) {
    // The responder's note is kept although the source cleared first.
    if (origin.text) change.entries.push({ type: 'commented', ...origin });
    return undefined;
  }
  if (!alarm.policy.canResolve) return 'resolveNotAllowed';
  if (!alarm.acknowledgedIds.includes(origin.userId)) return 'notResponder';
  if (alarm.type === 'emergency' && !origin.text) return 'commentRequired';
  clearAlarm(change, { ...origin, cause: 'resolved' });
  return undefined;
}

/** Applies a recipient's action, or returns why it is refused. A refusal changes nothing. */
export function applyAlarmAction(
  change: AlarmChange,
  frame: AlarmActionFrame,
  userId: string,
): RefusalCode | undefined {
  const { alarm } = change;
  if (!alarm.recipientIds.includes(userId)) return 'alarmNotFound';
  if (alarm.policy.requiresPin && !frame.verificationMethod) return 'verificationRequired';
  const { actionId, occurredAt, signalRound } = frame;
  const origin = { userId, actionId, occurredAt, text: frame.comment?.trim() || undefined };
  switch (frame.type) {
    case 'ack':
      acknowledgeAlarm(change, origin, signalRound);
      return undefined;
    case 'reject':
      rejectAlarm(change, origin, signalRound);
      return undefined;
    case 'withdraw':
      withdrawAcknowledgement(change, origin);
      return undefined;
    case 'requestHelp':
      return requestHelp(change, origin);
    case 'resolve':
      return resolveAlarm(change, origin);
  }
}
