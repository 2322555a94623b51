import { z } from 'zod';

/** Digits after a comma, or after an extension marker, are sent as DTMF. */
const NUMBER_PATTERN =
  /^\(?\+?[\d*#(][\d*# ()./-]*(?:(?:,+|;|;ext=|x ?|ext\.? ?)[\d*#][\d*#,;]*)?$/i;

/** YAML would read an unquoted number as an integer, without its leading zero or plus sign. */
export const numberTextSchema = z.string('must be in quotes, such as "0123"');

export const phoneNumberSchema = numberTextSchema
  .transform(text =>
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/[\p{Pd}\u2212\u30fc]/gu, '-')
      .trim()
      .replace(/^tel:/i, ''),
  )
  .pipe(
    z.string().max(60).regex(NUMBER_PATTERN, 'is not a phone number').regex(/\d/, 'has no digit'),
  );

export function removeSeparators(number: string): string {
  return number.replace(/[\s()./-]/g, '');
}
