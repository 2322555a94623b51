import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut } from '../../../shared/api';
import type { AlarmSystem, SystemsState } from './types';

type State = SystemsState['systems'];

const initialState: State = { items: [], forcedSignOuts: [] };

function removeForcedSignOut(state: State, systemId: string): void {
  state.forcedSignOuts = state.forcedSignOuts.filter(({ system }) => system.id !== systemId);
}

export const systemsSlice = createSlice({
  name: 'systems',
  initialState,
  reducers: {
    systemsLoaded: (_state, { payload }: PayloadAction<State>) => payload,
    systemSignedIn(state, { payload: system }: PayloadAction<AlarmSystem>) {
      state.items = [...state.items.filter(({ id }) => id !== system.id), system];
      removeForcedSignOut(state, system.id);
    },
    systemUpdated(
      state,
      { payload }: PayloadAction<Pick<AlarmSystem, 'id'> & Partial<AlarmSystem>>,
    ) {
      const system = state.items.find(({ id }) => id === payload.id);
      if (system) Object.assign(system, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(systemSignedOut, (state, { payload: { systemId, reason } }) => {
      const system = state.items.find(({ id }) => id === systemId);
      state.items = state.items.filter(({ id }) => id !== systemId);
      removeForcedSignOut(state, systemId);
      if (system && reason !== 'user') state.forcedSignOuts.push({ system, reason });
    });
  },
});

export const { systemsLoaded, systemSignedIn, systemUpdated } = systemsSlice.actions;
