export interface DialString {
  /** Digits, `*`, `#` and an optional leading `+`. */
  number: string;
  /** Sent as DTMF after the answer. `,` pauses, and `;` waits for the user. */
  postDialDigits: string;
}

const MAX_INPUT_LENGTH = 200;
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Includes the Unicode dashes, the minus sign, and U+30FC, which Japanese keyboards type for a hyphen.
const SEPARATORS = /[\s()[\]./\u00b7\u2010-\u2015\u2212\u30fb\u30fc-]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const EXTENSION_MARKER = /[;,]?(?:extension|ext|x|доб|内線|转|轉)[=:]?/;

/** Converts full-width and Arabic-Indic digits to ASCII, and removes direction marks. */
export function normaliseDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

function unwrapTelUri(text: string): string {
  if (!text.startsWith('tel:')) return text;
  const decodedText = text
    .slice('tel:'.length)
    .replace(/%([0-7][0-9a-f])/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const globalContext = /;phone-context=(\+[^;]+)/.exec(decodedText)?.[1] ?? '';
  return globalContext + decodedText.replace(/;(?!ext=)[a-z-]+=[^;]*/g, '');
}

/** Reads a number as people type, paste or store it. Returns `undefined` if it is not a number. */
export function parseDialString(input: string): DialString | undefined {
  if (input.length > MAX_INPUT_LENGTH) return undefined;
  const compactText = unwrapTelUri(normaliseDigits(input).trim().toLowerCase())
    // "(0)" after a country code marks the national prefix, which international dialling omits.
    .replace(/^(\(?(?:\+|00)\s*\d{1,3}\)?[\s.-]*)\(\s*0\s*\)/, '$1')
    .replace(SEPARATORS, '')
    .replace(EXTENSION_MARKER, ',')
    .replaceAll('p', ',')
    .replaceAll('w', ';');
  const [, number, postDialDigits = ''] =
    /^(\+\d+|[\d*#]+)([,;][\d*#,;]*)?$/.exec(compactText) ?? [];
  return number ? { number, postDialDigits: postDialDigits.replace(/[,;]+$/, '') } : undefined;
}
