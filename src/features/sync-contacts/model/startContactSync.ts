import { startPhoneBookIndexing } from '../../../entities/contact';
import { runForEachSystem, systemSignedOut, watchSiteData } from '../../../entities/system';
import { deleteStoredValue } from '../../../shared/db';
import { combineUnsubscribes } from '../../../shared/lib';
import { watchAction, type ProcessThunk } from '../../../shared/store';
import { refreshDeviceContacts } from './deviceContacts';
import {
  getDirectoryKey,
  refreshDirectory,
  restoreDirectory,
  type DirectoryState,
} from './directory';

function syncDirectory(systemId: string): ProcessThunk<DirectoryState> {
  return (dispatch, _getState, { device }) => {
    const restoration = dispatch(restoreDirectory(systemId)).catch(
      device.crashReporter.reportError,
    );
    return dispatch(
      watchSiteData(systemId, () => restoration.then(() => dispatch(refreshDirectory(systemId)))),
    );
  };
}

/** Keeps the phone book current with no screen mounted, because incoming calls need its names. */
export function startContactSync(): ProcessThunk<DirectoryState> {
  return (dispatch, _getState, { device }) => {
    void dispatch(refreshDeviceContacts());
    return combineUnsubscribes(
      dispatch(startPhoneBookIndexing()),
      dispatch(runForEachSystem(system => syncDirectory(system.id))),
      // The contacts library has no change event; the user edits contacts in another app.
      device.appLifecycle.subscribe(isInForeground => {
        if (isInForeground) void dispatch(refreshDeviceContacts());
      }),
      dispatch(
        watchAction(systemSignedOut, ({ payload }) =>
          deleteStoredValue(device.database, getDirectoryKey(payload.systemId)),
        ),
      ),
    );
  };
}
