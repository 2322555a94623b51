import { weakMapMemoize } from '@reduxjs/toolkit';
import type { DeviceContact } from '../../../shared/device';
import { parseDialString, resolveDialTarget, type DialPlan } from '../../../shared/dial-plan';
import { extractDigits, foldSearchText, toKeypadDigits } from './searchText';
import { getSortKey } from './sections';
import type { Contact, Directory, DirectoryEntry, IndexedContact } from './types';

/** Every spelling of one public number ends in the same digits. */
const SUFFIX_LENGTH = 6;
/** Most stored numbers match this, which spares them the full parser. */
const PLAIN_NUMBER = /^\+?\d[\d ()-]{0,30}$/;

function fromDirectoryEntry(systemId: string, entry: DirectoryEntry): Contact {
  return {
    id: `${systemId}:${entry.id}`,
    name: entry.name,
    numbers: entry.numbers.map(number => ({ number })),
    systemId,
    kind: entry.kind,
    userId: entry.userId,
    department: entry.department,
    room: entry.room,
    isDefaultFavourite: entry.isFavourite ?? false,
  };
}

function fromDeviceContact(deviceContact: DeviceContact): Contact[] {
  const numbers = deviceContact.numbers.filter(
    ({ number }) => PLAIN_NUMBER.test(number) || parseDialString(number),
  );
  if (!numbers[0]) return [];
  const name = deviceContact.name.trim() || deviceContact.company?.trim() || numbers[0].number;
  const affiliations = [deviceContact.company, deviceContact.department];
  return [
    {
      id: `device:${deviceContact.id}`,
      name,
      numbers,
      department: affiliations.filter(text => text && text !== name).join(', ') || undefined,
      isDefaultFavourite: deviceContact.isStarred ?? false,
    },
  ];
}

function getNumberKey(number: string, plan: DialPlan): string {
  const target = resolveDialTarget(number, plan);
  return target ? target.displayNumber + target.postDialDigits : number;
}

/** The last digits of the public number, if there is one. It needs no libphonenumber-js. */
function getNumberSuffix(number: string, plan: DialPlan): string {
  const digits = extractDigits(number);
  const isExtension = digits.length <= plan.maxExtensionLength && plan.numberRanges.length > 0;
  const publicNumber = isExtension ? resolveDialTarget(digits, plan)?.mobileNumber : undefined;
  return (publicNumber ?? digits).slice(-SUFFIX_LENGTH);
}

/**
 * Drops repeated numbers, and merges a device contact into an earlier one with the same name and a
 * number in common. Two people can share a name, so the name alone merges nothing.
 */
function mergeDuplicates(namesakes: Contact[], plan: DialPlan): Contact[] {
  if (namesakes.length === 1 && namesakes[0]?.numbers.length === 1) return namesakes;
  const mergedContacts: Contact[] = [];
  // Parsing is slow, so only numbers with an equal suffix are parsed and compared.
  const ownersBySuffix = new Map<string, { number: string; owner: Contact }[]>();
  const listOwners = (number: string, suffix: string) =>
    (ownersBySuffix.get(suffix) ?? [])
      .filter(
        other =>
          other.number === number ||
          getNumberKey(other.number, plan) === getNumberKey(number, plan),
      )
      .map(({ owner }) => owner);

  for (const contact of namesakes) {
    const numbers = contact.numbers.map(entry => ({
      entry,
      suffix: getNumberSuffix(entry.number, plan),
    }));
    const [original] = contact.systemId
      ? []
      : numbers.flatMap(({ entry, suffix }) => listOwners(entry.number, suffix));
    const owner: Contact = original ?? { ...contact, numbers: [] };
    if (!original) mergedContacts.push(owner);
    owner.isDefaultFavourite ||= contact.isDefaultFavourite;
    for (const { entry, suffix } of numbers) {
      if (listOwners(entry.number, suffix).includes(owner)) continue;
      owner.numbers.push(entry);
      ownersBySuffix.set(suffix, [
        ...(ownersBySuffix.get(suffix) ?? []),
        { number: entry.number, owner },
      ]);
    }
  }
  return mergedContacts;
}

function indexContact(
  contact: Contact,
  foldedName: string,
  foldDetail: (text: string) => string,
): IndexedContact {
  const { department = '', room = '' } = contact;
  return {
    contact,
    nameText: ` ${foldedName}`,
    fullText: `${foldedName} ${foldDetail(department)} ${foldDetail(room)}`,
    digitText: ` ${contact.numbers.map(({ number }) => extractDigits(number)).join(' ')} `,
    keypadText: ` ${toKeypadDigits(foldedName)}`,
  };
}

export interface PhoneBookSources {
  directoryBySystemId: Record<string, Directory>;
  deviceContacts: DeviceContact[];
  plan: DialPlan;
}

function* listContacts({ directoryBySystemId, deviceContacts }: PhoneBookSources) {
  for (const [systemId, { entries }] of Object.entries(directoryBySystemId)) {
    for (const entry of entries) yield fromDirectoryEntry(systemId, entry);
  }
  for (const deviceContact of deviceContacts) yield* fromDeviceContact(deviceContact);
}

/**
 * Merges, sorts and indexes the directories and the device's contacts that have a number. It yields
 * after each contact, so that the caller can let other work run.
 */
export function* buildPhoneBook(sources: PhoneBookSources): Generator<void, IndexedContact[]> {
  const groupByName = new Map<
    string,
    { foldedName: string; sortKey: string; namesakes: Contact[] }
  >();
  for (const contact of listContacts(sources)) {
    const foldedName = foldSearchText(contact.name);
    const group = groupByName.get(foldedName);
    if (group) group.namesakes.push(contact);
    else
      groupByName.set(foldedName, {
        foldedName,
        sortKey: getSortKey(foldedName),
        namesakes: [contact],
      });
    yield;
  }

  const groups = [...groupByName.values()].sort((first, second) =>
    first.sortKey < second.sortKey ? -1 : 1,
  );
  // Departments and rooms repeat.
  const foldDetail = weakMapMemoize(foldSearchText);
  const phoneBook: IndexedContact[] = [];
  for (const { foldedName, namesakes } of groups) {
    for (const contact of mergeDuplicates(namesakes, sources.plan)) {
      phoneBook.push(indexContact(contact, foldedName, foldDetail));
      yield;
    }
  }
  return phoneBook;
}

/** Finds who has `number`, in any spelling. The system's own directory takes precedence. */
export function findContactByNumber(
  phoneBook: IndexedContact[],
  number: string,
  systemId: string,
  plan: DialPlan,
): Contact | undefined {
  const target = resolveDialTarget(number, plan);
  if (!target) return undefined;
  // The end of a stored number must match, or a short extension would select thousands to parse.
  const suffixes = [target.displayNumber, target.mobileNumber ?? target.displayNumber].map(
    spelling => `${extractDigits(spelling + target.postDialDigits).slice(-SUFFIX_LENGTH)} `,
  );
  const numberKey = getNumberKey(number, plan);
  const matches = phoneBook
    .filter(({ digitText }) => suffixes.some(suffix => digitText.includes(suffix)))
    .map(({ contact }) => contact)
    .filter(contact =>
      contact.numbers.some(other => getNumberKey(other.number, plan) === numberKey),
    );
  return (
    matches.find(contact => contact.systemId === systemId) ??
    // Another site's extension is a different telephone.
    matches.find(contact => contact.systemId === undefined || target.route === 'external')
  );
}
