import type { ApiSchemas } from '../../../shared/api';
import type { CallEndReason, CallProgress, CallQuality, LineStatus } from '../../../shared/device';
import type { DialPlan } from '../../../shared/dial-plan';

export type PartyKind = ApiSchemas['DirectoryEntryKind'];

export interface CallRequest {
  /** In any spelling; the dial plan normalises it. */
  number: string;
  /** Default: the first system whose line is registered. */
  systemId?: string;
  /** Default: the name in the phone book. */
  name?: string;
  /** Used if the phone book does not have the number. */
  fallbackName?: string;
  kind?: PartyKind;
  /** Records the call and its outcome on this alarm's timeline. Needs `systemId`. */
  alarmId?: string;
  /** A call to a conference bridge: on the speaker, with no call screen, bar or Recent entry. */
  isConference?: boolean;
}

/** What Recent keeps of a call. */
export interface CallRecord {
  id: string;
  systemId: string;
  direction: 'incoming' | 'outgoing';
  /** Dials the party again. Empty if the caller withheld it. */
  number: string;
  displayNumber: string;
  isInternal: boolean;
  name?: string;
  kind?: PartyKind;
  alarm?: { id: string; label: string };
  startedAtMs: number;
  connectedAtMs?: number;
  endedAtMs?: number;
  /** `mobileNetwork`: the phone's own dialler took the call, so its outcome is unknown. */
  endReason?: CallEndReason | 'mobileNetwork';
}

export type CallPhase = 'incoming' | 'calling' | CallProgress | 'ended';

export interface Call extends CallRecord {
  phase: CallPhase;
  dialledNumber: string;
  mobileNumber?: string;
  isConference: boolean;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isHeld: boolean;
  isHeldByRemote: boolean;
  quality?: CallQuality;
  /** The post-dial digits that are not sent yet. */
  pendingDigits: string;
  sentDigits: string;
}

export type NewCall = CallRecord &
  Pick<Call, 'dialledNumber' | 'mobileNumber'> &
  Partial<Pick<Call, 'isConference' | 'pendingDigits'>>;

export type CallBlockReason =
  | 'invalidNumber'
  | 'microphoneDenied'
  | 'callInProgress'
  | 'noDialler'
  | 'notConfigured'
  | 'unreachable'
  | 'refused';

/** A request that could not start, for as long as its explanation is shown. */
export interface BlockedCall {
  reason: CallBlockReason;
  request: CallRequest;
  mobileNumber?: string;
}

export interface Line {
  status: LineStatus;
  dialPlan: DialPlan;
}

export interface CallHistory {
  /** Newest first. */
  records: CallRecord[];
  unseenMissedCount: number;
}

export interface CallsState {
  /** An ended call remains until its outcome has been shown. */
  current?: Call;
  blockedCall?: BlockedCall;
  lineBySystemId: Record<string, Line>;
  historyBySystemId: Record<string, CallHistory>;
}

export interface CallsRootState {
  calls: CallsState;
}
