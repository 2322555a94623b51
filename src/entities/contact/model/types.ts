import type { ApiSchemas } from '../../../shared/api';
import type { DeviceContact } from '../../../shared/device';

export type DirectoryEntry = ApiSchemas['DirectoryEntry'];

export interface ContactNumber {
  number: string;
  /** The label in the phone's contacts. */
  label?: string;
}

/** A row of the phone book: a directory entry, a device contact, or the two merged. */
export interface Contact {
  /** Unique across sources, and stable across reloads. */
  id: string;
  name: string;
  /** Never empty. */
  numbers: ContactNumber[];
  /** Absent for a contact that is only on the phone. */
  systemId?: string;
  kind?: DirectoryEntry['kind'];
  /** Present for a colleague. */
  userId?: string;
  department?: string;
  room?: string;
  /** Marked by the site, or starred in the phone's contacts. The user can override it. */
  isDefaultFavourite: boolean;
}

/** A contact with the strings that search scans, which are computed once. */
export interface IndexedContact {
  contact: Contact;
  /** The folded name after a space, so that ` ${word}` matches the start of any word. */
  nameText: string;
  /** The folded name, department and room. */
  fullText: string;
  /** The digits of each number, each between spaces. */
  digitText: string;
  /** The name's words as keypad digits, each after a space. */
  keypadText: string;
}

export interface Directory {
  revision: string;
  entries: DirectoryEntry[];
}

/** `denied` follows a refusal, whether or not the system would ask again. */
export type ContactsAccess = 'unknown' | 'notAsked' | 'granted' | 'limited' | 'denied';

export interface ContactsState {
  access: ContactsAccess;
  deviceContacts: DeviceContact[];
  hasDeviceReadFailed: boolean;
  directoryBySystemId: Record<string, Directory>;
  /** The index of `deviceContacts` and the directories. It follows a change to them with a delay. */
  phoneBook: IndexedContact[];
  /** Absent until a request has succeeded, and after one has failed. */
  onDutyUserIdsBySystemId: Record<string, string[]>;
  failedSystemIds: string[];
  favouriteOverrides: Record<string, boolean>;
}

export interface ContactsRootState {
  contacts: ContactsState;
}
