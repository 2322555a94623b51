import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { systemSignedOut } from '../../../shared/api';
import type { DeviceContact } from '../../../shared/device';
import type { ContactsAccess, ContactsState, Directory, IndexedContact } from './types';

const initialState: ContactsState = {
  access: 'unknown',
  deviceContacts: [],
  hasDeviceReadFailed: false,
  directoryBySystemId: {},
  phoneBook: [],
  onDutyUserIdsBySystemId: {},
  failedSystemIds: [],
  favouriteOverrides: {},
};

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    contactsAccessChanged(state, { payload }: PayloadAction<ContactsAccess>) {
      state.access = payload;
    },
    deviceContactsLoaded(state, { payload }: PayloadAction<DeviceContact[]>) {
      state.deviceContacts = payload;
      state.hasDeviceReadFailed = false;
    },
    deviceContactsFailed(state) {
      state.hasDeviceReadFailed = true;
    },
    directoryLoaded(state, { payload }: PayloadAction<{ systemId: string; directory: Directory }>) {
      state.directoryBySystemId[payload.systemId] = payload.directory;
    },
    phoneBookIndexed(state, { payload }: PayloadAction<IndexedContact[]>) {
      state.phoneBook = payload;
    },
    dutyStatusLoaded(state, { payload }: PayloadAction<{ systemId: string; userIds: string[] }>) {
      state.onDutyUserIdsBySystemId[payload.systemId] = payload.userIds;
      state.failedSystemIds = state.failedSystemIds.filter(id => id !== payload.systemId);
    },
    directoryRequestFailed(state, { payload: systemId }: PayloadAction<string>) {
      delete state.onDutyUserIdsBySystemId[systemId];
      if (!state.failedSystemIds.includes(systemId)) state.failedSystemIds.push(systemId);
    },
    favouritesChanged(state, { payload }: PayloadAction<Record<string, boolean>>) {
      Object.assign(state.favouriteOverrides, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(systemSignedOut, (state, { payload }) => {
      delete state.directoryBySystemId[payload.systemId];
      delete state.onDutyUserIdsBySystemId[payload.systemId];
      state.failedSystemIds = state.failedSystemIds.filter(id => id !== payload.systemId);
    }),
});

export const {
  contactsAccessChanged,
  deviceContactsFailed,
  deviceContactsLoaded,
  directoryLoaded,
  directoryRequestFailed,
  dutyStatusLoaded,
  favouritesChanged,
  phoneBookIndexed,
} = contactsSlice.actions;
