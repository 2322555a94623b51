import type { TFunction } from 'i18next';
import type { CallRequest } from '../../../entities/call';
import type { Contact } from '../../../entities/contact';

export function getContactRequest({ systemId, name, kind }: Contact, number: string): CallRequest {
  return { number, systemId, name, kind };
}

export function describeDuty(t: TFunction, isOnDuty: boolean): string {
  return t(isOnDuty ? 'calls.phoneBook.onDuty' : 'calls.phoneBook.offDuty');
}

const NUMBER_LABELS = ['mobile', 'home', 'work'] as const;

/** Android reports the standard labels in English. Any other label is shown as stored. */
export function describeNumberLabel(t: TFunction, label?: string): string | undefined {
  const standardLabel = NUMBER_LABELS.find(name => name === label?.toLowerCase());
  return standardLabel ? t(`calls.phoneBook.numberLabel.${standardLabel}`) : label;
}

/** Shows the extension parameter of a `tel:` URI as the pause that dials it. */
export function formatContactNumber(number: string): string {
  return number.replace(/;ext=/i, ', ');
}

/** Where the contact belongs, and its number: `Security · 4127`. */
export function describeContact(t: TFunction, contact: Contact, isInternal: boolean): string {
  const { kind, department, numbers } = contact;
  const category = isInternal && kind ? t(`calls.kind.${kind}`) : t('calls.route.external');
  const origin = kind ? (department ?? category) : t('calls.phoneBook.thisPhone');
  const number =
    numbers.length > 1
      ? t('calls.phoneBook.numberCount', { count: numbers.length })
      : formatContactNumber(numbers[0]?.number ?? '');
  // A non-breaking number wraps as a whole.
  return number === contact.name ? origin : `${origin} · ${number.replaceAll(' ', '\u00a0')}`;
}
