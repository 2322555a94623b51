import { isSameDay } from 'date-fns/isSameDay';
import type { CallRecord } from '../../../entities/call';
import type { Contact, ContactSection } from '../../../entities/contact';

export type PhoneBookItem = { key: string } & (
  { type: 'heading'; title: string; indexLabel: string } | { type: 'contact'; contact: Contact }
);

export type RecentItem = { key: string } & (
  { type: 'heading'; timeMs: number } | { type: 'call'; record: CallRecord }
);

const FAVOURITES_INDEX_LABEL = '*';

export function listContacts(contacts: Contact[], keyPrefix = ''): PhoneBookItem[] {
  return contacts.map(contact => ({ type: 'contact', key: keyPrefix + contact.id, contact }));
}

export function listSections(
  favourites: ContactSection,
  sections: ContactSection[],
): PhoneBookItem[] {
  return [favourites, ...sections]
    .filter(({ contacts }) => contacts.length > 0)
    .flatMap(section => {
      const { title, contacts } = section;
      const indexLabel = section === favourites ? FAVOURITES_INDEX_LABEL : title;
      return [
        { type: 'heading', key: indexLabel, title, indexLabel },
        ...listContacts(contacts, indexLabel),
      ];
    });
}

export function listRecentCalls(records: CallRecord[]): RecentItem[] {
  return records.flatMap((record, index): RecentItem[] => {
    const item: RecentItem = { type: 'call', key: record.id, record };
    const newerRecord = records[index - 1];
    if (newerRecord && isSameDay(record.startedAtMs, newerRecord.startedAtMs)) return [item];
    return [{ type: 'heading', key: `day:${record.id}`, timeMs: record.startedAtMs }, item];
  });
}
