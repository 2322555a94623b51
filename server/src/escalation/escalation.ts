import {
  isCovered,
  type AlarmChange,
  type AlarmRecord,
  type NewTimelineEntry,
  type PolicyStep,
} from '../alarms/alarmRecord.js';
import { getUnique } from '../lib/collections.js';

/** Why and by whom a transition was made. It becomes part of the timeline entry. */
export type Origin = Omit<NewTimelineEntry, 'type'>;

function getCurrentStep({ id, policy, stepIndex }: AlarmRecord): PolicyStep {
  const step = policy.steps[stepIndex];
  if (!step) throw new RangeError(`Alarm ${id} has no step at stepIndex ${stepIndex}`);
  return step;
}

export function hasNextStep(alarm: AlarmRecord): boolean {
  return alarm.stepIndex < alarm.policy.steps.length - 1;
}

function isEscalating(alarm: AlarmRecord): boolean {
  return !alarm.clearedAt && alarm.policy.responseMode !== 'none' && !isCovered(alarm);
}

/** Starts the timer that the alarm's state calls for: expiry, clearing limit or step timeout. */
export function resetDeadline({ alarm, now }: AlarmChange): void {
  const { responseMode, expirySec, clearTimeoutSec } = alarm.policy;
  let durationSec = isCovered(alarm) ? clearTimeoutSec : getCurrentStep(alarm).timeoutSec;
  if (responseMode === 'none') durationSec = expirySec;
  alarm.deadlineAt = durationSec
    ? new Date(now.getTime() + durationSec * 1000).toISOString()
    : undefined;
}

/** Returns the ids that were added. */
export function addRecipients({ alarm }: AlarmChange, userIds: string[]): string[] {
  const knownIds = new Set([...alarm.recipientIds, ...alarm.excludedUserIds]);
  const newIds = userIds.filter(userId => !knownIds.has(userId));
  alarm.recipientIds = [...alarm.recipientIds, ...newIds];
  return newIds;
}

function enterStep(change: AlarmChange, stepIndex: number, entry: NewTimelineEntry): void {
  const { alarm, roster } = change;
  alarm.stepIndex = stepIndex;
  const { groupNames, userIds } = getCurrentStep(alarm);
  change.entries.push({ ...entry, groupNames });
  alarm.groupNames = getUnique([...alarm.groupNames, ...groupNames]);
  // Includes earlier steps' groups, in case a user came on duty while the alarm was uncommitted.
  const memberIds = roster.getMemberIds({ groupNames: alarm.groupNames, userIds });
  const userCount = addRecipients(change, memberIds).filter(id => !roster.isReachable(id)).length;
  if (userCount > 0) change.entries.push({ type: 'undelivered', userCount });
  resetDeadline(change);
}

/** Returns why nobody in the current step can still acknowledge, if that is so. */
function findUnattendedCause({ alarm, roster }: AlarmChange): Origin['cause'] {
  const unavailableIds = new Set([...alarm.excludedUserIds, ...alarm.acknowledgedIds]);
  const rejectedIds = new Set(alarm.rejectedIds);
  const candidateIds = roster
    .getMemberIds(getCurrentStep(alarm))
    .filter(userId => !unavailableIds.has(userId));
  if (candidateIds.some(id => roster.isReachable(id) && !rejectedIds.has(id))) return undefined;
  return candidateIds.some(id => rejectedIds.has(id)) ? 'rejected' : 'unreachable';
}

/** Escalates past steps in which nobody can answer. The last step always runs its full timeout. */
export function skipUnattendedSteps(change: AlarmChange): void {
  if (!isEscalating(change.alarm) || !hasNextStep(change.alarm)) return;
  const cause = findUnattendedCause(change);
  if (cause) escalateAlarm(change, { cause });
}

export function startPolicy(change: AlarmChange): void {
  enterStep(change, 0, { type: 'created' });
  skipUnattendedSteps(change);
}

/** Runs the next step or, after the last one, repeats the policy in a new signal round. */
export function escalateAlarm(change: AlarmChange, origin: Origin): void {
  const { alarm } = change;
  alarm.isEscalated = true;
  if (hasNextStep(alarm)) {
    enterStep(change, alarm.stepIndex + 1, { type: 'escalated', ...origin });
  } else {
    alarm.signalRound += 1;
    alarm.rejectedIds = [];
    const cause = origin.cause === 'timeout' ? 'policyRepeated' : origin.cause;
    if (cause === 'policyRepeated') alarm.policyRepeatCount += 1;
    enterStep(change, 0, { type: 'escalated', ...origin, cause });
  }
  skipUnattendedSteps(change);
}

/** Starts a new signal round from the first step, in which only `keptIds` have acknowledged. */
export function reopenAlarm(change: AlarmChange, origin: Origin, keptIds: string[] = []): void {
  const { alarm } = change;
  alarm.signalRound += 1;
  alarm.firstValidRound = alarm.signalRound;
  alarm.acknowledgedIds = keptIds;
  alarm.rejectedIds = [];
  alarm.isEscalated = false;
  if (keptIds.length === 0) alarm.requiredResponderCount = alarm.policy.requiredResponderCount;
  enterStep(change, 0, { type: 'reopened', ...origin });
  skipUnattendedSteps(change);
}

export function clearAlarm(change: AlarmChange, origin: Origin): void {
  if (change.alarm.clearedAt) return;
  change.alarm.clearedAt = change.now.toISOString();
  change.alarm.deadlineAt = undefined;
  change.entries.push({ type: 'cleared', ...origin });
}

export function handleDeadline(change: AlarmChange): void {
  const { alarm } = change;
  const { responseMode, clearsOnTimeout } = alarm.policy;
  const isExpired = responseMode === 'none' || (clearsOnTimeout && !hasNextStep(alarm));
  if (alarm.clearedAt) alarm.deadlineAt = undefined;
  else if (isExpired) clearAlarm(change, { cause: 'expired' });
  else if (isCovered(alarm)) reopenAlarm(change, { cause: 'notCleared' });
  else escalateAlarm(change, { cause: 'timeout' });
}
