import { favouritesChanged, type ContactsRootState } from '../../../entities/contact';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { AppThunk } from '../../../shared/store';

const STORAGE_KEY = 'contacts.favourites';

export function loadFavourites(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const overrides = await readStoredValue<Record<string, boolean>>(device.database, STORAGE_KEY);
    dispatch(favouritesChanged(overrides ?? {}));
  };
}

export function setFavourite(contactId: string, isFavourite: boolean): AppThunk<ContactsRootState> {
  return async (dispatch, getState, { device }) => {
    dispatch(favouritesChanged({ [contactId]: isFavourite }));
    await writeStoredValue(device.database, STORAGE_KEY, getState().contacts.favouriteOverrides);
  };
}
