import { createSelector } from '@reduxjs/toolkit';
import { groupIntoSections } from './sections';
import type { Contact, ContactsRootState } from './types';

export const selectContactsAccess = (state: ContactsRootState) => state.contacts.access;

export const selectPhoneBook = (state: ContactsRootState) => state.contacts.phoneBook;

export const selectContactSections = createSelector(selectPhoneBook, groupIntoSections);

function isFavourite(contact: Contact, overrides: Record<string, boolean>): boolean {
  return overrides[contact.id] ?? contact.isDefaultFavourite;
}

export function selectIsFavourite(state: ContactsRootState, contact: Contact): boolean {
  return isFavourite(contact, state.contacts.favouriteOverrides);
}

export const selectFavourites = createSelector(
  selectPhoneBook,
  (state: ContactsRootState) => state.contacts.favouriteOverrides,
  (phoneBook, overrides) =>
    phoneBook.map(({ contact }) => contact).filter(contact => isFavourite(contact, overrides)),
);

/** `undefined` if the contact is not a colleague, or if the status is not current. */
export function selectIsContactOnDuty(
  state: ContactsRootState,
  { systemId, userId }: Contact,
): boolean | undefined {
  if (!systemId || !userId) return undefined;
  return state.contacts.onDutyUserIdsBySystemId[systemId]?.includes(userId);
}

export function selectHasDirectoryFailed(state: ContactsRootState): boolean {
  return state.contacts.failedSystemIds.length > 0;
}

export function selectHasDeviceReadFailed(state: ContactsRootState): boolean {
  return state.contacts.hasDeviceReadFailed;
}

export function selectHasDirectory(state: ContactsRootState): boolean {
  return Object.keys(state.contacts.directoryBySystemId).length > 0;
}

export const selectContact = createSelector(
  selectPhoneBook,
  (_state: ContactsRootState, contactId: string | undefined) => contactId,
  (phoneBook, contactId) =>
    contactId ? phoneBook.find(({ contact }) => contact.id === contactId)?.contact : undefined,
);
