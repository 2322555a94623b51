import {
  directoryLoaded,
  directoryRequestFailed,
  dutyStatusLoaded,
  type ContactsRootState,
  type Directory,
} from '../../../entities/contact';
import { selectSystem, selectSystems, type SystemsState } from '../../../entities/system';
import { ApiError } from '../../../shared/api';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { AppThunk } from '../../../shared/store';

export type DirectoryState = ContactsRootState & SystemsState;

export const getDirectoryKey = (systemId: string) => `directory.${systemId}`;

export function restoreDirectory(systemId: string): AppThunk<DirectoryState> {
  return async (dispatch, getState, { device }) => {
    const directory = await readStoredValue<Directory>(device.database, getDirectoryKey(systemId));
    const isNeeded =
      selectSystem(getState(), systemId) && !getState().contacts.directoryBySystemId[systemId];
    if (directory && isNeeded) dispatch(directoryLoaded({ systemId, directory }));
  };
}

/** Updates who is on duty, and the entries if their revision has changed. */
export function refreshDirectory(systemId: string): AppThunk<DirectoryState> {
  return async (dispatch, getState, { api, device }) => {
    if (selectSystem(getState(), systemId)?.user.isGuest) return;
    const knownRevision = getState().contacts.directoryBySystemId[systemId]?.revision;
    try {
      const { revision, entries, onDutyUserIds } = await api.request(
        systemId,
        'get',
        '/directory',
        {
          query: { revision: knownRevision },
          isLowPriority: true,
        },
      );
      if (!selectSystem(getState(), systemId)) return;
      dispatch(dutyStatusLoaded({ systemId, userIds: onDutyUserIds }));
      if (!entries) return;
      dispatch(directoryLoaded({ systemId, directory: { revision, entries } }));
      await writeStoredValue(device.database, getDirectoryKey(systemId), { revision, entries });
    } catch (error) {
      if (selectSystem(getState(), systemId)) dispatch(directoryRequestFailed(systemId));
      throw error;
    }
  };
}

/** For screens, which show a failed request from the store. */
export function refreshAllDirectories(): AppThunk<DirectoryState> {
  return async (dispatch, getState, { device }) => {
    await Promise.all(
      selectSystems(getState()).map(({ id }) =>
        dispatch(refreshDirectory(id)).catch(error => {
          if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
        }),
      ),
    );
  };
}
