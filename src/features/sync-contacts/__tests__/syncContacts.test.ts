import {
  refreshAllDirectories,
  refreshDeviceContacts,
  requestContactsAccess,
  setFavourite,
} from '..';
import { startCallingPhone, type CallingPhone } from '../../../../test/startCallingPhone';
import { waitUntil } from '../../../../test/waitUntil';
import {
  selectContactsAccess,
  selectFavourites,
  selectHasDirectoryFailed,
  selectIsContactOnDuty,
  selectPhoneBook,
} from '../../../entities/contact';

let phone: CallingPhone;
beforeEach(async () => (phone = await startCallingPhone()));
afterEach(() => phone.stop());

const listNames = () => selectPhoneBook(phone.getState()).map(({ contact }) => contact.name);

it("reads the phone's contacts again when the app returns to the foreground", async () => {
  phone.device.contacts.setContacts([
    { id: '1', name: 'Zoe', numbers: [{ label: '', number: '1' }] },
  ]);
  phone.device.appLifecycle.setForeground(true);
  await phone.advanceClock(0);
  expect(listNames()).toEqual(['Ana Costa', 'Zoe']);
});

it('does not index the phone book again if nothing has changed', async () => {
  const phoneBook = selectPhoneBook(phone.getState());
  phone.device.contacts.setContacts(structuredClone(await phone.device.contacts.readContacts()));
  await phone.runtime.dispatch(refreshDeviceContacts());
  await phone.runtime.dispatch(refreshAllDirectories());
  expect(selectPhoneBook(phone.getState())).toBe(phoneBook);
});

it("removes the phone's contacts when the permission is revoked", async () => {
  phone.device.permissions.setStatus('contacts', 'blocked');
  await phone.runtime.dispatch(refreshDeviceContacts());
  expect(listNames()).toEqual(['Ana Costa']);
});

it('reads the shared contacts with limited access', async () => {
  phone.device.permissions.setStatus('contacts', 'limited');
  await phone.runtime.dispatch(refreshDeviceContacts());
  expect(listNames()).toContain('Taxi');
});

it('stores a refusal that Android reports as requestable', async () => {
  phone.device.permissions.setStatus('contacts', 'requestable');
  await phone.runtime.dispatch(refreshDeviceContacts());
  expect(selectContactsAccess(phone.getState())).toBe('notAsked');

  phone.device.permissions.requestAccess = async () => 'requestable';
  await phone.runtime.dispatch(requestContactsAccess());
  await phone.restart();
  await waitUntil(() => selectContactsAccess(phone.getState()) !== 'unknown');
  expect(selectContactsAccess(phone.getState())).toBe('denied');
});

it('keeps the entries but not the duty status when the directory request fails', async () => {
  const colleague = { ...selectPhoneBook(phone.getState())[0].contact, userId: 'ana' };
  phone.directory.onDutyUserIds = ['ana'];
  await phone.runtime.dispatch(refreshAllDirectories());
  expect(selectIsContactOnDuty(phone.getState(), colleague)).toBe(true);

  phone.system.routes.delete('GET /directory');
  await phone.runtime.dispatch(refreshAllDirectories());
  expect(selectHasDirectoryFailed(phone.getState())).toBe(true);
  expect(selectIsContactOnDuty(phone.getState(), colleague)).toBeUndefined();
  expect(listNames()).toContain('Ana Costa');
});

it("keeps the user's favourites, which override the phone's stars", async () => {
  const [starredContact] = selectFavourites(phone.getState());
  await phone.runtime.dispatch(setFavourite(starredContact.id, false));
  await phone.runtime.dispatch(setFavourite(`${phone.system.id}:ana`, true));
  await phone.restart();
  expect(selectFavourites(phone.getState()).map(({ name }) => name)).toEqual(['Ana Costa']);
});
