import type { ApiSchemas } from '../../../shared/api';

export type VoiceRoom = ApiSchemas['VoiceRoom'];
export type VoiceRoomKind = ApiSchemas['VoiceRoomKind'];
export type VoiceParticipant = ApiSchemas['VoiceParticipant'];
export type SignalFrame = ApiSchemas['VoiceSignalFrame'];

export interface RoomTarget {
  systemId: string;
  kind: VoiceRoomKind;
  /** The fire alarm's id, the group's name or the baby monitor's id. */
  subjectId: string;
  /** The alarm's location, the group's name or the monitor's location. */
  title: string;
  /** Alarms with the same value share a conference. */
  conferenceRoom?: string;
}

export interface PeerStatus {
  state: 'connecting' | 'connected' | 'reconnecting';
  isSpeaking: boolean;
}

/** The last three are the reasons why a press is not, or no longer, transmitted. */
export type FloorState = 'idle' | 'requesting' | 'granted' | 'busy' | 'expired' | 'unreachable';

export type VoiceFailure = 'microphoneDenied' | 'microphoneUnavailable' | 'refused';

/** What the user has chosen. */
export interface VoiceControls {
  isPressed: boolean;
  /** "Open mic": transmits with no press. */
  isMicrophoneLatched: boolean;
  isSpeakerOn: boolean;
}

/** What the running session reports. */
export interface VoiceStatus {
  /** A call or a conference has taken over the audio session. */
  isSuspended: boolean;
  isServerReachable: boolean;
  /** The call to the PBX bridge, for a room that has one. */
  bridge: 'connecting' | 'connected' | 'failed';
  isTransmitting: boolean;
  floor: FloorState;
  peers: Record<string, PeerStatus>;
  participantId?: string;
  room?: VoiceRoom;
  failure?: VoiceFailure;
}

export interface VoiceSessionState {
  target: RoomTarget;
  controls: VoiceControls;
  status: VoiceStatus;
}

export interface VoiceState {
  voice: {
    sessions: Partial<Record<VoiceRoomKind, VoiceSessionState>>;
    /** A conference that the user can join, but that the app did not join for them. */
    offer?: RoomTarget;
  };
}
