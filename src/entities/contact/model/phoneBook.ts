import type { DeviceContact } from '../../../shared/device';
import { parseDialString, resolveDialTarget, type DialPlan } from '../../../shared/dial-plan';
import { extractDigits, foldSearchText, toKeypadDigits } from './searchText';
import { getSortKey } from './sections';
import type { Contact, ContactNumber, Directory, DirectoryEntry, IndexedContact } from './types';

/** Every spelling of one public number ends in the same digits. */
const SUFFIX_LENGTH = 6;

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
  const numbers = deviceContact.numbers.filter(({ number }) => parseDialString(number));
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

// Parsing a number is about a hundred times slower than comparing its digits, so that comes first.
function isSameNumber(first: string, second: string, plan: DialPlan): boolean {
  const [firstDigits, secondDigits] = [extractDigits(first), extractDigits(second)];
  const areBothPublic = Math.min(firstDigits.length, secondDigits.length) > plan.maxExtensionLength;
  if (areBothPublic && !firstDigits.endsWith(secondDigits.slice(-SUFFIX_LENGTH))) return false;
  return getNumberKey(first, plan) === getNumberKey(second, plan);
}

function removeDuplicateNumbers(numbers: ContactNumber[], plan: DialPlan): ContactNumber[] {
  return numbers.filter(({ number }, index) =>
    numbers.slice(0, index).every(earlier => !isSameNumber(earlier.number, number, plan)),
  );
}

/**
 * Merges a device contact into an earlier contact with the same name and a number in common. Two
 * people can share a name, so the name alone merges nothing.
 */
function mergeDuplicates(namesakes: Contact[], plan: DialPlan): Contact[] {
  const mergedContacts: Contact[] = [];
  for (const contact of namesakes) {
    const original =
      contact.systemId === undefined &&
      mergedContacts.find(({ numbers }) =>
        numbers.some(first =>
          contact.numbers.some(second => isSameNumber(first.number, second.number, plan)),
        ),
      );
    if (original) {
      original.numbers = removeDuplicateNumbers([...original.numbers, ...contact.numbers], plan);
      original.isDefaultFavourite ||= contact.isDefaultFavourite;
    } else {
      mergedContacts.push({ ...contact, numbers: removeDuplicateNumbers(contact.numbers, plan) });
    }
  }
  return mergedContacts;
}

function indexContact(contact: Contact, foldedName: string): IndexedContact {
  const details = [contact.department, contact.room].filter(Boolean).join(' ');
  return {
    contact,
    nameText: ` ${foldedName}`,
    fullText: details ? `${foldedName} ${foldSearchText(details)}` : foldedName,
    digitText: ` ${contact.numbers.map(({ number }) => extractDigits(number)).join(' ')} `,
    keypadText: ` ${toKeypadDigits(foldedName)}`,
  };
}

/** Merges, sorts and indexes the directories and the device's contacts that have a number. */
export function buildPhoneBook(
  directoryBySystemId: Record<string, Directory>,
  deviceContacts: DeviceContact[],
  plan: DialPlan,
): IndexedContact[] {
  const directoryContacts = Object.entries(directoryBySystemId).flatMap(([systemId, { entries }]) =>
    entries.map(entry => fromDirectoryEntry(systemId, entry)),
  );
  const contactsByName = new Map<string, Contact[]>();
  for (const contact of [...directoryContacts, ...deviceContacts.flatMap(fromDeviceContact)]) {
    const foldedName = foldSearchText(contact.name);
    const namesakes = contactsByName.get(foldedName);
    if (namesakes) namesakes.push(contact);
    else contactsByName.set(foldedName, [contact]);
  }
  return [...contactsByName]
    .map(([foldedName, namesakes]) => ({ foldedName, namesakes, sortKey: getSortKey(foldedName) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .flatMap(({ foldedName, namesakes }) =>
      mergeDuplicates(namesakes, plan).map(contact => indexContact(contact, foldedName)),
    );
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
  const suffixes = [target.displayNumber, target.mobileNumber ?? target.displayNumber].map(
    spelling => `${extractDigits(spelling).slice(-SUFFIX_LENGTH)} `,
  );
  const matches = phoneBook
    .filter(({ digitText }) => suffixes.some(suffix => digitText.includes(suffix)))
    .map(({ contact }) => contact)
    .filter(contact =>
      contact.numbers.some(other => getNumberKey(other.number, plan) === target.displayNumber),
    );
  return (
    matches.find(contact => contact.systemId === systemId) ??
    // Another site's extension is a different telephone.
    matches.find(contact => contact.systemId === undefined || target.route === 'external')
  );
}
