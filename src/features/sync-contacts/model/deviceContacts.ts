import {
  contactsAccessChanged,
  deviceContactsFailed,
  deviceContactsLoaded,
  type ContactsAccess,
  type ContactsRootState,
} from '../../../entities/contact';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { DeviceServices } from '../../../shared/device';
import type { AppThunk } from '../../../shared/store';

// Android reports a refused permission as requestable, so the refusal itself is stored.
const WAS_REFUSED_KEY = 'contacts.wasAccessRefused';

async function readAccess({ permissions, database }: DeviceServices): Promise<ContactsAccess> {
  const status = await permissions.getStatus('contacts');
  if (status === 'granted' || status === 'limited') return status;
  const wasRefused = status === 'blocked' || (await readStoredValue(database, WAS_REFUSED_KEY));
  return wasRefused ? 'denied' : 'notAsked';
}

/** Checks the permission and reads the phone's contacts, which stay in memory only. */
export function refreshDeviceContacts(): AppThunk<ContactsRootState> {
  return async (dispatch, getState, { device }) => {
    try {
      const access = await readAccess(device);
      dispatch(contactsAccessChanged(access));
      const canRead = access === 'granted' || access === 'limited';
      const contacts = canRead ? await device.contacts.readContacts() : [];
      const { deviceContacts } = getState().contacts;
      // An equal list keeps its reference, so that the phone book is not indexed again.
      const isUnchanged = JSON.stringify(contacts) === JSON.stringify(deviceContacts);
      dispatch(deviceContactsLoaded(isUnchanged ? deviceContacts : contacts));
    } catch (error) {
      device.crashReporter.reportError(error);
      dispatch(deviceContactsFailed());
    }
  };
}

export function requestContactsAccess(): AppThunk<ContactsRootState> {
  return async (dispatch, _getState, { device }) => {
    const status = await device.permissions.requestAccess('contacts');
    const wasRefused = status === 'blocked' || status === 'requestable';
    await writeStoredValue(device.database, WAS_REFUSED_KEY, wasRefused);
    await dispatch(refreshDeviceContacts());
  };
}

export function openContactsSettings(): AppThunk<ContactsRootState> {
  return async (dispatch, _getState, { device }) => {
    await device.permissions.openSettings();
    await dispatch(refreshDeviceContacts());
  };
}

export function shareMoreContacts(): AppThunk<ContactsRootState> {
  return async (dispatch, _getState, { device }) => {
    await device.contacts.chooseSharedContacts().catch(() => device.permissions.openSettings());
    await dispatch(refreshDeviceContacts());
  };
}
