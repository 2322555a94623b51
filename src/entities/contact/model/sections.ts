import type { Contact, IndexedContact } from './types';

/** The first kana of each row of the syllabary, which Japanese phone books use as headings. */
const KANA_ROWS = [...'あかさたなはまやらわ'];
const HAN_SECTION = '漢';
const HANGUL_SECTION = '가';
const OTHER_SECTION = '#';
const NUMBER_WIDTH = 6;

function getSectionTitle(foldedName: string): string {
  const initial = foldedName.charAt(0);
  if (initial !== initial.toUpperCase()) return initial.toUpperCase();
  if (/[\u3041-\u3096]/.test(initial))
    return KANA_ROWS.filter(row => row <= initial).at(-1) ?? 'あ';
  if (/[\u3400-\u9fff]/.test(initial)) return HAN_SECTION;
  if (/[\uac00-\ud7af]/.test(initial)) return HANGUL_SECTION;
  return OTHER_SECTION;
}

/**
 * Orders names by script and letter, with "Room 9" before "Room 10" and the `#` section last. Plain
 * string comparison replaces `Intl.Collator`, which on Hermes calls into the platform for each pair.
 */
export function getSortKey(foldedName: string): string {
  const sectionRank = getSectionTitle(foldedName) === OTHER_SECTION ? '1' : '0';
  return sectionRank + foldedName.replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

export interface ContactSection {
  title: string;
  contacts: Contact[];
}

export function groupIntoSections(phoneBook: IndexedContact[]): ContactSection[] {
  const contactsByTitle = new Map<string, Contact[]>();
  for (const { contact, nameText } of phoneBook) {
    const title = getSectionTitle(nameText.slice(1));
    const contacts = contactsByTitle.get(title);
    if (contacts) contacts.push(contact);
    else contactsByTitle.set(title, [contact]);
  }
  return [...contactsByTitle].map(([title, contacts]) => ({ title, contacts }));
}
