import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut, type SystemStatus } from '../../../shared/api';
import type { NetworkState } from '../../../shared/device';
import type { ConnectionLogEntry, ConnectionsState } from './types';

const MAX_LOG_ENTRY_COUNT = 50;

const initialState: ConnectionsState['connections'] = {
  statusBySystemId: {},
  network: { type: 'other', isMetered: false },
  log: [],
};

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState,
  reducers: {
    connectionStatusChanged(
      state,
      { payload }: PayloadAction<{ systemId: string; status: SystemStatus }>,
    ) {
      state.statusBySystemId[payload.systemId] = payload.status;
    },
    connectionEventLogged(state, { payload }: PayloadAction<Omit<ConnectionLogEntry, 'id'>>) {
      state.log.unshift({ ...payload, id: (state.log[0]?.id ?? 0) + 1 });
      state.log.splice(MAX_LOG_ENTRY_COUNT);
    },
    networkChanged(state, { payload }: PayloadAction<NetworkState>) {
      state.network = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(systemSignedOut, (state, { payload: { systemId } }) => {
      delete state.statusBySystemId[systemId];
      state.log = state.log.filter(entry => entry.systemId !== systemId);
    });
  },
});

export const { connectionStatusChanged, connectionEventLogged, networkChanged } =
  connectionsSlice.actions;
