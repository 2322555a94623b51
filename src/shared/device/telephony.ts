import type { ApiSchemas } from '../api';
import type { Unsubscribe } from '../lib';
import type { IceConfiguration } from './webRtc';

export interface DeviceContact {
  id: string;
  /** Empty if the contact has no name. */
  name: string;
  company?: string;
  department?: string;
  isStarred?: boolean;
  numbers: { label: string; number: string }[];
}

export interface ContactsProvider {
  /** Needs the `contacts` permission. With limited access, it returns the shared contacts only. */
  readContacts(): Promise<DeviceContact[]>;
  /** iOS limited access: opens the system picker in which the user shares further contacts. */
  chooseSharedContacts(): Promise<void>;
}

/** Opens the phone's own dialler with `number`. Resolves to `false` if the device has none. */
export type OpenSystemDialler = (number: string) => Promise<boolean>;

export type ReadClipboardText = () => Promise<string>;

/** `refused`: the PBX rejected the user's SIP credentials. */
export type LineStatus = 'notConfigured' | 'connecting' | 'registered' | 'unreachable' | 'refused';

export type CallProgress = 'ringing' | 'earlyMedia' | 'connecting' | 'connected' | 'reconnecting';

export type CallQuality = 'good' | 'fair' | 'poor';

export type CallEndReason =
  | 'hungUp'
  | 'remoteHungUp'
  | 'answeredElsewhere'
  | 'busy'
  | 'noAnswer'
  | 'unknownNumber'
  | 'declined'
  | 'noConnection'
  | 'microphoneUnavailable';

export type CallEvent =
  | { type: 'progress'; progress: CallProgress }
  | { type: 'quality'; quality: CallQuality }
  | { type: 'remoteHold'; isHeld: boolean }
  | { type: 'ended'; reason: CallEndReason };

/** One call. `ended` is its last event, after which every method does nothing. */
export interface TelephonyCall {
  subscribe(listener: (event: CallEvent) => void): Unsubscribe;
  /** Opens the microphone, then dials an outgoing call or answers an incoming one. */
  connect(): void;
  /** Cancels, refuses as busy, or ends the call, according to its state. */
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  setHeld(isHeld: boolean): void;
  /** `digits` consists of 0-9, `*`, `#`, and `,` for a pause of 2 s. */
  sendDtmf(digits: string): void;
}

export interface Caller {
  /** Empty if the caller withholds it. */
  number: string;
  name?: string;
}

export interface TelephonyClientOptions {
  /** Absent if the site has no PBX or the user has no account on it. */
  account: ApiSchemas['SipAccount'] | undefined;
  getIceConfiguration(): Promise<IceConfiguration>;
  onStatusChange(status: LineStatus): void;
  onIncomingCall(call: TelephonyCall, caller: Caller): void;
}

/** The user's line on one PBX. It registers when it is created. */
export interface TelephonyClient {
  createCall(number: string): TelephonyCall;
  stop(): void;
}

export type CreateTelephonyClient = (options: TelephonyClientOptions) => TelephonyClient;
