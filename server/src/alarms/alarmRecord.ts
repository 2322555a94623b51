import type { z } from 'zod';
import type { Schemas } from '../api/types.js';
import type { Roster } from '../escalation/roster.js';
import type { policySettingsSchema } from '../site/sections/policies.js';

export interface PolicyStep {
  groupNames: string[];
  /** Recipients whether or not they are on duty. */
  userIds?: string[];
  timeoutSec: number;
}

export interface EscalationPolicy extends z.output<typeof policySettingsSchema> {
  steps: PolicyStep[];
  /** Clears the alarm once it has enough responders. */
  clearsOnAcknowledgement?: boolean;
  /** Clears the alarm after its last step, instead of repeating the policy. */
  clearsOnTimeout?: boolean;
}

/** What the source reports. */
export type AlarmContent = Pick<
  Schemas['Alarm'],
  | 'type'
  | 'category'
  | 'level'
  | 'priority'
  | 'message'
  | 'messageText'
  | 'location'
  | 'source'
  | 'lat'
  | 'lng'
  | 'bedTerminal'
  | 'conferenceRoom'
  | 'videoUrl'
  | 'details'
>;

export interface NewAlarm extends AlarmContent {
  dedupeKey?: string;
  requiresPin?: boolean;
  /** Replace the first step of the policy. */
  groupNames?: string[];
  /** Replace the first step of the policy. They receive the alarm off duty too. */
  recipientIds?: string[];
  /** Never become recipients, in any step. */
  excludedUserIds?: string[];
  /**
   * Overrides properties of the routed policy. With `steps`, routing is skipped and the other
   * properties have their defaults. A source that cannot clear sets `canResolve`.
   */
  policy?: Partial<EscalationPolicy>;
}

/** A row of `alarms`, whose migration describes the columns. Times are ISO 8601 in UTC. */
export interface AlarmRecord extends AlarmContent {
  id: string;
  version: number;
  dedupeKey?: string;
  policy: EscalationPolicy;
  stepIndex: number;
  isEscalated: boolean;
  signalRound: number;
  firstValidRound: number;
  repeatCount: number;
  policyRepeatCount: number;
  requiredResponderCount: number;
  groupNames: string[];
  recipientIds: string[];
  excludedUserIds: string[];
  acknowledgedIds: string[];
  rejectedIds: string[];
  deadlineAt?: string;
  createdAt: string;
  ackAt?: string;
  clearedAt?: string;
}

export type NewTimelineEntry = Omit<
  Schemas['TimelineEntry'],
  'id' | 'occurredAt' | 'recordedAt' | 'user'
> & {
  userId?: string;
  /** The phone's time of a user action. Defaults to the time of the transaction. */
  occurredAt?: string;
};

/** A locked alarm while rules are applied to it. The rules mutate `alarm` and add `entries`. */
export interface AlarmChange {
  alarm: AlarmRecord;
  entries: NewTimelineEntry[];
  readonly roster: Roster;
  readonly now: Date;
}

/** Whether enough recipients have acknowledged. */
export function isCovered(
  alarm: Pick<AlarmRecord, 'acknowledgedIds' | 'requiredResponderCount'>,
): boolean {
  return alarm.acknowledgedIds.length >= alarm.requiredResponderCount;
}
