import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';
import type { ApiSchemas } from '../api';
import { parseDialString } from './parseDialString';

export type DialPlan = ApiSchemas['DialPlan'];

/** Applies until a system's plan has loaded. The numbers are those of 3GPP TS 22.101. */
export const FALLBACK_DIAL_PLAN: DialPlan = {
  trunkPrefix: '',
  maxExtensionLength: 5,
  externalFormat: 'national',
  numberRanges: [],
  emergencyNumbers: ['112', '911', '000', '08', '110', '118', '119', '999'],
};

export interface DialTarget {
  route: 'internal' | 'external' | 'emergency';
  /** What the PBX receives, or for an emergency the phone's own dialler. */
  dialledNumber: string;
  /** The same for every spelling of a valid number. */
  displayNumber: string;
  /** Present if the mobile network reaches the same telephone. */
  mobileNumber?: string;
  postDialDigits: string;
}

type RoutedNumber = Omit<DialTarget, 'postDialDigits'>;

/** Maps `value` from the range that starts at `sourceStart` to the one that starts at `targetStart`. */
function mapBetweenRanges(
  value: string,
  sourceStart: string,
  targetStart: string,
  numberCount: number,
): string | undefined {
  const offset = Number(value) - Number(sourceStart);
  if (value.length !== sourceStart.length || !(offset >= 0 && offset < numberCount)) {
    return undefined;
  }
  return String(Number(targetStart) + offset).padStart(targetStart.length, '0');
}

function findOwnExtension(e164Number: string, plan: DialPlan): string | undefined {
  return plan.numberRanges
    .map(({ firstNumber, firstExtension, count }) =>
      mapBetweenRanges(e164Number.slice(1), firstNumber.slice(1), firstExtension, count),
    )
    .find(Boolean);
}

function routeInternally(extension: string, plan: DialPlan): RoutedNumber {
  const publicDigits = plan.numberRanges
    .map(({ firstNumber, firstExtension, count }) =>
      mapBetweenRanges(extension, firstExtension, firstNumber.slice(1), count),
    )
    .find(Boolean);
  return {
    route: 'internal',
    dialledNumber: extension,
    displayNumber: extension,
    mobileNumber: publicDigits && `+${publicDigits}`,
  };
}

/** Tries `number` as typed, with `00` for `+`, and without a trunk prefix typed out of habit. */
function parsePublicNumber(number: string, trunkPrefix: string, country?: CountryCode) {
  const spellings = [number, number.replace(/^00/, '+')];
  if (number.startsWith(trunkPrefix)) spellings.push(number.slice(trunkPrefix.length));
  const candidates = spellings.map(spelling => ({
    spelling,
    phoneNumber: parsePhoneNumberFromString(spelling, country),
  }));
  return (
    candidates.find(({ phoneNumber }) => phoneNumber?.isValid()) ??
    candidates.find(({ phoneNumber }) => phoneNumber?.isPossible())
  );
}

function formatForTrunk(phoneNumber: PhoneNumber, country?: CountryCode): string {
  // The result is undefined for a country with several international prefixes.
  const formattedNumber: string | undefined =
    country && phoneNumber.format('IDD', { fromCountry: country });
  return (formattedNumber ?? phoneNumber.number.replace('+', '00')).replace(/\D/g, '');
}

function routePublicNumber(number: string, plan: DialPlan): RoutedNumber {
  const country = plan.country && isSupportedCountry(plan.country) ? plan.country : undefined;
  const { spelling = number, phoneNumber } =
    parsePublicNumber(number, plan.trunkPrefix, country) ?? {};
  const extension = findOwnExtension(phoneNumber?.number ?? number, plan);
  if (extension) return routeInternally(extension, plan);

  const isE164 = plan.externalFormat === 'e164';
  const validNumber = phoneNumber?.isValid() ? phoneNumber : undefined;
  // National spellings stay as typed: a local number without its area code can look complete.
  let trunkNumber = isE164 ? (validNumber?.number ?? spelling) : spelling.replace('+', '00');
  if (!isE164 && phoneNumber && spelling.startsWith('+')) {
    trunkNumber = formatForTrunk(phoneNumber, country);
  }
  return {
    route: 'external',
    dialledNumber: plan.trunkPrefix + trunkNumber,
    displayNumber: validNumber?.formatInternational() ?? spelling,
    mobileNumber: spelling,
  };
}

function routeNumber(number: string, plan: DialPlan): RoutedNumber {
  if (plan.emergencyNumbers.includes(number)) {
    return {
      route: 'emergency',
      dialledNumber: number,
      displayNumber: number,
      mobileNumber: number,
    };
  }
  const isExtension = !number.startsWith('+') && number.length <= plan.maxExtensionLength;
  return isExtension || /[*#]/.test(number)
    ? routeInternally(number, plan)
    : routePublicNumber(number, plan);
}

/** Decides how `input` is dialled. Returns `undefined` if it is not a telephone number. */
export function resolveDialTarget(input: string, plan: DialPlan): DialTarget | undefined {
  const dialString = parseDialString(input);
  if (!dialString) return undefined;
  return { ...routeNumber(dialString.number, plan), postDialDigits: dialString.postDialDigits };
}
