import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { databaseEpochChanged, systemSignedOut } from '../../../shared/api';
import type { Alarm, AlarmsState } from './types';

export const MAX_CLEARED_ALARM_COUNT = 500;

export interface AlarmChanges {
  systemId: string;
  alarms: Alarm[];
  discardIds: string[];
}

const initialState: AlarmsState['alarms'] = {};

export function getClearedAt(alarm: Alarm): string | undefined {
  return alarm.state === 'cleared' ? (alarm.clearedAt ?? alarm.receivedAt) : undefined;
}

function listExcessClearedAlarms(alarms: Alarm[]): Alarm[] {
  return alarms
    .filter(alarm => alarm.state === 'cleared')
    .sort((first, second) => (`${getClearedAt(first)}` < `${getClearedAt(second)}` ? 1 : -1))
    .slice(MAX_CLEARED_ALARM_COUNT);
}

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    /** Carries only records that are newer than the stored ones. */
    alarmsChanged(state, { payload }: PayloadAction<AlarmChanges>) {
      // A plain copy avoids one Immer proxy for each stored alarm.
      const alarmsById = { ...current(state)[payload.systemId] };
      for (const alarm of payload.alarms) alarmsById[alarm.id] = alarm;
      for (const id of payload.discardIds) delete alarmsById[id];
      if (payload.alarms.some(alarm => alarm.state === 'cleared')) {
        for (const { id } of listExcessClearedAlarms(Object.values(alarmsById))) {
          delete alarmsById[id];
        }
      }
      state[payload.systemId] = alarmsById;
    },
  },
  extraReducers: builder => {
    builder.addCase(databaseEpochChanged, (state, { payload }) => {
      for (const alarm of Object.values(state[payload.systemId] ?? {})) alarm.version = 0;
    });
    builder.addCase(systemSignedOut, (state, { payload }) => {
      delete state[payload.systemId];
    });
  },
});

export const { alarmsChanged } = alarmsSlice.actions;
