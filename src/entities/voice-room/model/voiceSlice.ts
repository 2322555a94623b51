import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut } from '../../../shared/api';
import type { RoomTarget, VoiceControls, VoiceRoomKind, VoiceState, VoiceStatus } from './types';

export const VOICE_ROOM_KINDS = ['conference', 'channel', 'babyPhone'] as const;

export const INITIAL_VOICE_STATUS: VoiceStatus = {
  isSuspended: false,
  isServerReachable: true,
  bridge: 'connecting',
  isTransmitting: false,
  floor: 'idle',
  peers: {},
  participantId: undefined,
  room: undefined,
  failure: undefined,
};

const INITIAL_CONTROLS: VoiceControls = {
  isPressed: false,
  isMicrophoneLatched: false,
  isSpeakerOn: true,
};

const initialState: VoiceState['voice'] = { sessions: {} };

type SessionChange<Fields> = PayloadAction<{ kind: VoiceRoomKind; changes: Partial<Fields> }>;

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    /** Replaces the session of the same kind, so it also retries a failed one. */
    voiceRoomJoined(state, { payload: target }: PayloadAction<RoomTarget>) {
      state.sessions[target.kind] = {
        target: { ...target },
        controls: INITIAL_CONTROLS,
        status: INITIAL_VOICE_STATUS,
      };
      if (target.kind === 'conference') state.offer = undefined;
    },
    voiceRoomLeft(state, { payload: kind }: PayloadAction<VoiceRoomKind>) {
      delete state.sessions[kind];
    },
    voiceControlsChanged(state, { payload }: SessionChange<VoiceControls>) {
      const session = state.sessions[payload.kind];
      if (session) Object.assign(session.controls, payload.changes);
    },
    voiceStatusChanged(state, { payload }: SessionChange<VoiceStatus>) {
      const session = state.sessions[payload.kind];
      if (session) Object.assign(session.status, payload.changes);
    },
    conferenceOfferChanged(state, { payload }: PayloadAction<RoomTarget | undefined>) {
      state.offer = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(systemSignedOut, (state, { payload: { systemId } }) => {
      for (const kind of VOICE_ROOM_KINDS) {
        if (state.sessions[kind]?.target.systemId === systemId) delete state.sessions[kind];
      }
      if (state.offer?.systemId === systemId) state.offer = undefined;
    });
  },
});

export const {
  conferenceOfferChanged,
  voiceControlsChanged,
  voiceRoomJoined,
  voiceRoomLeft,
  voiceStatusChanged,
} = voiceSlice.actions;

export const selectVoiceSession = (state: VoiceState, kind: VoiceRoomKind) =>
  state.voice.sessions[kind];

export const selectConferenceOffer = (state: VoiceState) => state.voice.offer;
