import Contacts, { type Contact } from 'react-native-contacts';
import { openContactPicker } from 'react-native-permissions';
import type { ContactsProvider, DeviceContact } from '../../shared/device';

const CJK_NAME = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+$/;

/** Android supplies `displayName`; iOS supplies only its parts. */
function getContactName({ displayName, givenName, middleName, familyName }: Contact): string {
  if (displayName) return displayName;
  const familyFirstName = `${familyName ?? ''}${givenName ?? ''}`;
  if (CJK_NAME.test(familyFirstName)) return familyFirstName;
  return [givenName, middleName, familyName].filter(Boolean).join(' ');
}

function toDeviceContact(contact: Contact): DeviceContact {
  return {
    id: contact.recordID,
    name: getContactName(contact),
    company: contact.company || undefined,
    department: contact.department || undefined,
    isStarred: contact.isStarred,
    numbers: contact.phoneNumbers.map(({ label, number }) => ({ label: label ?? '', number })),
  };
}

export function createContactsProvider(): ContactsProvider {
  return {
    readContacts: async () => (await Contacts.getAllWithoutPhotos()).map(toDeviceContact),
    chooseSharedContacts: openContactPicker,
  };
}
