import {
  buildPhoneBook,
  findContactByNumber,
  groupIntoSections,
  matchKeypadInput,
  searchContacts,
  type DirectoryEntry,
} from '..';
import { FICTIONAL_CONTACTS } from '../../../../dev/fakes/fictionalContacts';
import type { DeviceContact } from '../../../shared/device';
import { FALLBACK_DIAL_PLAN } from '../../../shared/dial-plan';

const PLAN = {
  ...FALLBACK_DIAL_PLAN,
  country: 'DE',
  numberRanges: [{ firstNumber: '+496990009000', firstExtension: '4000', count: 1000 }],
};
const ENTRIES: DirectoryEntry[] = [
  { id: '1', kind: 'person', name: 'Ana Costa', numbers: ['4127'], department: 'Security' },
  { id: '2', kind: 'bedTerminal', name: 'Bed 10', numbers: ['2110'], room: 'Room 104' },
  { id: '3', kind: 'bedTerminal', name: 'Bed 9', numbers: ['2109'], room: 'Room 104' },
  { id: '4', kind: 'service', name: 'ナースステーション', numbers: ['41270'] },
];

function createPhoneBook(deviceContacts = FICTIONAL_CONTACTS, entries = ENTRIES) {
  const directoryBySystemId = { site: { revision: '1', entries } };
  const steps = buildPhoneBook({ directoryBySystemId, deviceContacts, plan: PLAN });
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
function createDeviceContact(name: string, ...numbers: string[]): DeviceContact {
  return { id: name + numbers[0], name, numbers: numbers.map(number => ({ label: '', number })) };
}
const getNames = (contacts: { name: string }[]) => contacts.map(({ name }) => name);
const listNumbers = (phoneBook: ReturnType<typeof createPhoneBook>) =>
  phoneBook.map(({ contact }) => contact.numbers.map(({ number }) => number));

describe('buildPhoneBook', () => {
  it('omits a contact without a dialable number', () => {
    expect(
      createPhoneBook([createDeviceContact('Nobody'), createDeviceContact('Note', 'ask Ben')], []),
    ).toEqual([]);
  });

  it('names a nameless contact by its company or its number', () => {
    const names = getNames(createPhoneBook().map(({ contact }) => contact));
    expect(names).toEqual(expect.arrayContaining(['Ventilation support', '+49 171 3920015']));
  });

  it('merges contacts with the same name and a number in common', () => {
    const duplicates = [
      createDeviceContact('Jo', '0171 3920011', '030 23125101'),
      createDeviceContact('JO', '+49 171 3920011', '030 23125102'),
    ];
    expect(listNumbers(createPhoneBook(duplicates, []))).toEqual([
      ['0171 3920011', '030 23125101', '030 23125102'],
    ]);
  });

  it('merges a device contact into the colleague whose public number it has', () => {
    const phoneBook = createPhoneBook(
      [createDeviceContact('Ana Costa', '069 90009127', '0171 3920011')],
      [ENTRIES[0]],
    );
    expect(listNumbers(phoneBook)).toEqual([['4127', '0171 3920011']]);
  });

  it('does not merge contacts that share only their name', () => {
    expect(
      createPhoneBook([createDeviceContact('Ana Costa', '0171 3920011')], [ENTRIES[0]]),
    ).toHaveLength(2);
  });

  it('sorts numbers within names by value', () => {
    expect(getNames(searchContacts(createPhoneBook([]), 'bed'))).toEqual(['Bed 9', 'Bed 10']);
  });

  it('has sections by script and letter, with # last', () => {
    const contacts = ['3M', '山田', 'Ольга', 'Émile', 'Øystein', 'ana'].map(name =>
      createDeviceContact(name, '123'),
    );
    const titles = groupIntoSections(createPhoneBook(contacts, [ENTRIES[3]])).map(
      ({ title }) => title,
    );
    expect(titles).toEqual(['A', 'E', 'O', 'О', 'な', '漢', '#']);
  });
});

describe('searchContacts', () => {
  it.each([
    ['MULLER', 'Dr. Jürgen Müller'],
    ['müller jür', 'Dr. Jürgen Müller'],
    ['sonder', 'Hanna Søndergaard'],
    ["o'brien", 'Seán O’Brien'],
    ['ИВАН', 'Ольга Иванова'],
    ['山田太郎', '山田 太郎'],
    ['太', '山田 太郎'],
    ['ﾅｰｽ', 'ナースステーション'],
    ['なーす', 'ナースステーション'],
    ['security', 'Ana Costa'],
    ['104 bed 9', 'Bed 9'],
    ['ana 4127', 'Ana Costa'],
    ['2109', 'Bed 9'],
    ['0171 3920012', 'Hanna Søndergaard'],
    ['+49 30 23125 104', 'Taxi'],
    ['030 23125 100', 'Atlas Lift Service'],
  ])('finds by %s only %s', (query, expectedName) => {
    expect(getNames(searchContacts(createPhoneBook(), query))).toEqual([expectedName]);
  });

  it('ranks the start of a name above a match inside it', () => {
    const contacts = [createDeviceContact('Adriana', '1'), createDeviceContact('Zoe Anand', '2')];
    expect(getNames(searchContacts(createPhoneBook(contacts, []), 'ana'))).toEqual([
      'Zoe Anand',
      'Adriana',
    ]);
  });

  it.each(['.*', '(', '\\', '%'])('treats %s as text', query => {
    expect(searchContacts(createPhoneBook(), query)).toEqual([]);
  });
});

describe('matchKeypadInput', () => {
  it('lists the whole number before a longer one', () => {
    expect(getNames(matchKeypadInput(createPhoneBook([]), '4127'))).toEqual([
      'Ana Costa',
      'ナースステーション',
    ]);
  });

  it("matches a name by the keys' letters", () => {
    expect(getNames(matchKeypadInput(createPhoneBook(), '26782'))).toEqual(['Ana Costa']);
  });
});

describe('findContactByNumber', () => {
  it.each([
    ['4127', 'Ana Costa'],
    ['+496990009127', 'Ana Costa'],
    ['00493023125104', 'Taxi'],
    ['tel:+1-418-555-0154;ext=102', 'Ventilation support'],
    ['127', undefined],
    ['+41 44 23125104', undefined],
  ])('identifies %s as %s', (number, expectedName) => {
    expect(findContactByNumber(createPhoneBook(), number, 'site', PLAN)?.name).toBe(expectedName);
  });

  it("does not take another site's extension for the caller", () => {
    expect(findContactByNumber(createPhoneBook(), '2109', 'otherSite', PLAN)).toBeUndefined();
  });
});
