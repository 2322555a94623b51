import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlarmView } from '../../../entities/alarm';

/** Both lists hold signal keys, so neither affects a later alarm or a later round. */
export interface Annunciation {
  silencedKeys: string[];
  /** Alarms that still need an answer, but whose incoming alarm screen the user has left. */
  dismissedKeys: string[];
}

const initialState: Annunciation = { silencedKeys: [], dismissedKeys: [] };

export const annunciationSlice = createSlice({
  name: 'annunciation',
  initialState,
  reducers: {
    silenceStarted(state, action: PayloadAction<string[]>) {
      state.silencedKeys = action.payload;
    },
    silenceEnded(state) {
      state.silencedKeys = [];
    },
    incomingAlarmsDismissed(state, action: PayloadAction<string[]>) {
      state.dismissedKeys = action.payload;
    },
  },
});

export const { silenceStarted, silenceEnded, incomingAlarmsDismissed } = annunciationSlice.actions;

/** Alarms that this phone signals for the first time in their round, most urgent first. */
export const alarmsArrived = createAction<AlarmView[]>('annunciation/alarmsArrived');

/** Not even the default sound of this alarm could be played. */
export const alarmSoundFailed = createAction<AlarmView>('annunciation/alarmSoundFailed');
