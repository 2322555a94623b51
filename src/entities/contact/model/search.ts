import { parseDialString } from '../../../shared/dial-plan';
import { extractDigits, foldSearchText } from './searchText';
import type { Contact, ContactNumber, IndexedContact } from './types';

const MAX_QUERY_LENGTH = 100;
const MAX_COUNTRY_CODE_LENGTH = 3;
/** A shorter remainder, after a prefix is removed, would match unrelated numbers. */
const MIN_REMAINDER_LENGTH = 4;

/** `030 123456` must find `+49 30 123456` and the reverse, so a long number loses its prefix. */
function getSearchDigits(number: string): string {
  const digits = extractDigits(number);
  const countryCodeLength = /^(\+|00)/.test(number) ? MAX_COUNTRY_CODE_LENGTH : 0;
  const remainder = digits.replace(/^0+/, '').slice(countryCodeLength);
  return remainder.length >= MIN_REMAINDER_LENGTH ? remainder : digits;
}

/** Returns the matches by rank, from 0 to 2, and in phone book order within a rank. */
function collectByRank(
  phoneBook: IndexedContact[],
  getRank: (entry: IndexedContact) => number | undefined,
): Contact[] {
  const [best, good, other]: [Contact[], Contact[], Contact[]] = [[], [], []];
  const ranks = [best, good, other];
  phoneBook.forEach(entry => {
    const rank = getRank(entry);
    if (rank !== undefined) ranks[rank]?.push(entry.contact);
  });
  return best.concat(good, other);
}

/**
 * Every word of `query` must occur in the name, department, room or a number. A whole number comes
 * first, then names with a word that starts like the query.
 */
export function searchContacts(phoneBook: IndexedContact[], query: string): Contact[] {
  const limitedQuery = query.slice(0, MAX_QUERY_LENGTH);
  const words = foldSearchText(limitedQuery).split(' ').filter(Boolean);
  const number = parseDialString(limitedQuery)?.number;
  if (words.length === 0) return [];
  const digits = number && getSearchDigits(number);
  const wholeNumber = ` ${digits} `;
  const wordStart = ` ${words[0]}`;
  const terms = words.map(text => ({ text, isNumeric: /^[\d*#]+$/.test(text) }));

  return collectByRank(phoneBook, ({ nameText, fullText, digitText }) => {
    if (digits && digitText.includes(digits)) {
      if (digitText.includes(wholeNumber)) return 0;
    } else {
      for (const { text, isNumeric } of terms) {
        // The groups of a typed number must not match separately, each in a different position.
        const canMatchDigits = isNumeric && !digits;
        if (!fullText.includes(text) && !(canMatchDigits && digitText.includes(text))) {
          return undefined;
        }
      }
    }
    return nameText.includes(wordStart) ? 1 : 2;
  });
}

/** Matches keypad input against numbers, and against names spelled with the keys' letters. */
export function matchKeypadInput(phoneBook: IndexedContact[], input: string): Contact[] {
  const number = parseDialString(input)?.number;
  if (!number) return [];
  const digits = getSearchDigits(number);
  const wholeNumber = ` ${digits} `;
  const numberStart = ` ${digits}`;
  const wordStart = ` ${number}`;
  return collectByRank(phoneBook, ({ digitText, keypadText }) => {
    if (digitText.includes(numberStart)) return digitText.includes(wholeNumber) ? 0 : 1;
    return keypadText.includes(wordStart) || digitText.includes(digits) ? 2 : undefined;
  });
}

/** The number of `contact` that keypad `input` matched, or all of them if the name matched. */
export function getMatchingNumbers(contact: Contact, input: string): ContactNumber[] {
  const digits = getSearchDigits(parseDialString(input)?.number ?? input);
  const numbers = contact.numbers.filter(({ number }) => extractDigits(number).includes(digits));
  return numbers.length > 0 ? numbers : contact.numbers;
}
