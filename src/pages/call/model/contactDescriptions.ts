import type { TFunction } from 'i18next';
import type { CallRequest } from '../../../entities/call';
import type { Contact } from '../../../entities/contact';

export function getContactRequest({ systemId, name, kind }: Contact, number: string): CallRequest {
  return { number, systemId, name, kind };
}

export function describeDuty(t: TFunction, isOnDuty: boolean): string {
  return t(isOnDuty ? 'calls.phoneBook.onDuty' : 'calls.phoneBook.offDuty');
}

/** Where the contact belongs, and its number: `Security · 4127`. */
export function describeContact(t: TFunction, contact: Contact, isInternal: boolean): string {
  const { kind, department, numbers } = contact;
  const category = isInternal && kind ? t(`calls.kind.${kind}`) : t('calls.route.external');
  const origin = kind ? (department ?? category) : t('calls.phoneBook.thisPhone');
  const number =
    numbers.length > 1
      ? t('calls.phoneBook.numberCount', { count: numbers.length })
      : numbers[0]?.number;
  // A non-breaking number wraps as a whole.
  return number === contact.name ? origin : `${origin} · ${number?.replaceAll(' ', '\u00a0')}`;
}
