import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Groups the digits of an international number. Any other `number` is returned unchanged. */
export function formatPublicNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
