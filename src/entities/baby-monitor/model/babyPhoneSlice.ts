import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut, type ApiSchemas } from '../../../shared/api';

export const LEVEL_HISTORY_LENGTH = 24;

export type BabyMonitor = ApiSchemas['BabyMonitor'];

export interface MonitorReference {
  systemId: string;
  monitor: BabyMonitor;
}

export interface ListenerState extends MonitorReference {
  /** Oldest first. */
  levelsDb: number[];
  isMicrophoneActive: boolean;
}

export interface ParentState extends MonitorReference {
  levelsDb: number[];
  /** `lost` sounds an alarm on this phone; `lostSilenced` follows the user's answer. */
  connection: 'connected' | 'lost' | 'lostSilenced';
}

export interface BabyPhoneState {
  babyPhone: { listener?: ListenerState; parent?: ParentState };
}

const initialState: BabyPhoneState['babyPhone'] = {};

function appendLevel(levelsDb: number[], levelDb: number): void {
  levelsDb.push(levelDb);
  if (levelsDb.length > LEVEL_HISTORY_LENGTH) levelsDb.shift();
}

function isNewer(received: MonitorReference, stored: MonitorReference): boolean {
  return (
    received.systemId === stored.systemId &&
    received.monitor.id === stored.monitor.id &&
    received.monitor.version > stored.monitor.version
  );
}

export const babyPhoneSlice = createSlice({
  name: 'babyPhone',
  initialState,
  reducers: {
    listeningStarted(state, { payload }: PayloadAction<MonitorReference>) {
      state.listener = { ...payload, levelsDb: [], isMicrophoneActive: true };
    },
    listeningStopped(state) {
      state.listener = undefined;
    },
    levelMeasured({ listener }, { payload: levelDb }: PayloadAction<number>) {
      if (listener) appendLevel(listener.levelsDb, levelDb);
    },
    microphoneActivityChanged({ listener }, { payload }: PayloadAction<boolean>) {
      if (listener) listener.isMicrophoneActive = payload;
    },
    monitorPaired(state, { payload }: PayloadAction<MonitorReference>) {
      state.parent = { ...payload, levelsDb: [], connection: 'connected' };
    },
    monitorUnpaired(state) {
      state.parent = undefined;
    },
    /** The server no longer knows the paired monitor. */
    monitorEnded({ parent }) {
      if (parent) parent.monitor.state = 'stopped';
    },
    monitorReceived({ listener, parent }, { payload }: PayloadAction<MonitorReference>) {
      const { monitor } = payload;
      if (listener && isNewer(payload, listener)) listener.monitor = monitor;
      if (parent && isNewer(payload, parent)) {
        parent.monitor = monitor;
        parent.connection = 'connected';
        if (monitor.state !== 'listening') parent.levelsDb = [];
        else if (monitor.reading) appendLevel(parent.levelsDb, monitor.reading.levelDb);
      }
    },
    parentConnectionChanged({ parent }, { payload }: PayloadAction<'lost' | 'lostSilenced'>) {
      if (!parent) return;
      parent.connection = payload;
      parent.levelsDb = [];
    },
  },
  extraReducers: builder => {
    builder.addCase(systemSignedOut, (state, { payload: { systemId } }) => {
      if (state.listener?.systemId === systemId) state.listener = undefined;
      if (state.parent?.systemId === systemId) state.parent = undefined;
    });
  },
});

export const {
  levelMeasured,
  listeningStarted,
  listeningStopped,
  microphoneActivityChanged,
  monitorEnded,
  monitorPaired,
  monitorReceived,
  monitorUnpaired,
  parentConnectionChanged,
} = babyPhoneSlice.actions;

export const selectBabyListener = (state: BabyPhoneState) => state.babyPhone.listener;

export const selectBabyParent = (state: BabyPhoneState) => state.babyPhone.parent;

export function selectIsListenedIn(state: BabyPhoneState): boolean {
  return state.babyPhone.listener?.monitor.parents.some(parent => parent.isListening) ?? false;
}
