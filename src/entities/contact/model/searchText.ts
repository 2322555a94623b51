import { normaliseDigits } from '../../../shared/dial-plan';
import { foldText } from '../../../shared/lib';

/** Letters whose stroke or ligature Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const KATAKANA_OFFSET = 0x60;
const PUNCTUATION = /[\s!-"$-)+-/:-@[-`{-~«»\u2010-\u2027\u3000-\u3003\u30fb]+/g;
const SPACE_INSIDE_CJK = /([\u3040-\u9fff\uac00-\ud7af]) (?=[\u3040-\u9fff\uac00-\ud7af])/g;

// ITU-T E.161 for Latin, and the usual Russian layout. Folding has turned й into и, and ё into е.
const KEYPAD_LETTERS = [
  '',
  '',
  'abcабвг',
  'defдежз',
  'ghiикл',
  'jklмноп',
  'mnoрсту',
  'pqrsфхцч',
  'tuvшщъы',
  'wxyzьэюя',
];
const KEYPAD_DIGITS = new Map(
  KEYPAD_LETTERS.flatMap((letters, digit) => [...letters].map(letter => [letter, String(digit)])),
);

/** Folds case, accents, width and kana, and leaves words that single spaces separate. */
export function foldSearchText(text: string): string {
  if (/^[a-z\d]+( [a-z\d]+)*$/i.test(text)) return text.toLowerCase();
  return foldText(normaliseDigits(text))
    .replace(/[æđðıłøœþς]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\u30a1-\u30f6]/g, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/['’ʼ]/g, '')
    .replace(PUNCTUATION, ' ')
    .replace(SPACE_INSIDE_CJK, '$1')
    .trim();
}

export function extractDigits(number: string): string {
  const asciiNumber = /[^ -~]/.test(number) ? normaliseDigits(number) : number;
  return asciiNumber.replace(/\(0\)|[^\d*#]/g, '');
}

export function toKeypadDigits(foldedText: string): string {
  let digits = '';
  for (const character of foldedText) digits += KEYPAD_DIGITS.get(character) ?? character;
  return digits;
}
