import { z } from 'zod';

const TRUE_WORDS = [
  '1',
  'true',
  'yes',
  'y',
  'x',
  '✓',
  'ja',
  'wahr',
  'oui',
  'vrai',
  'si',
  'vero',
  'verdadero',
  'sim',
  'verdadeiro',
  'да',
  'истина',
  '是',
  'はい',
];
const FALSE_WORDS = [
  '0',
  'false',
  'no',
  'n',
  'nein',
  'falsch',
  'non',
  'faux',
  'falso',
  'nao',
  'нет',
  'ложь',
  '否',
  'いいえ',
];
/** What people and database exports write for "no value". */
const PLACEHOLDER = /^([-\u2013\u2014]+|n\/a|#n\/a|null|\\n)$/i;

/** Reduces a heading or a keyword to its letters and digits: `Phone no.` gives `phoneno`. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Removes what a spreadsheet adds around a value. Returns `undefined` for an empty cell. */
export function cleanCell(cell: string): string | undefined {
  const text = cell
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu, '')
    .trim()
    // Both forms keep a number as text: ="0123" and '0123.
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+=*#-])/, '');
  return text === '' || PLACEHOLDER.test(text) ? undefined : text;
}

/** Yes or no, as people and each language's spreadsheet write it. */
export const booleanCellSchema = z.string().transform((text, context) => {
  const word = toKeyword(text) || text;
  if (TRUE_WORDS.includes(word) || FALSE_WORDS.includes(word)) return TRUE_WORDS.includes(word);
  context.addIssue({ code: 'custom', message: 'must be yes or no' });
  return z.NEVER;
});
