import type { CountryCode } from 'libphonenumber-js';
import type { Schemas } from '../api/types.js';
import type { Site } from '../site/siteSchema.js';
import { removeSeparators } from './phoneNumbers.js';

/** Every mobile phone treats these as emergency numbers (3GPP TS 22.101, 10.1.1). */
const UNIVERSAL_NUMBERS = ['112', '911'];
/** The same clause adds these when the phone does not know its country. */
const UNKNOWN_COUNTRY_NUMBERS = ['000', '08', '110', '118', '119', '999'];

/**
 * The emergency numbers of libphonenumber's short number metadata, which libphonenumber-js omits,
 * and some further rescue services.
 */
const NATIONAL_NUMBERS: Partial<Record<CountryCode, string[]>> = {
  AR: ['100', '101', '107'],
  AT: ['122', '133', '140', '144'],
  AU: ['000', '106'],
  BE: ['100', '101'],
  BR: ['128', '190', '192', '193'],
  CA: [],
  CH: ['117', '118', '144', '145', '1414'],
  CN: ['110', '119', '120', '122'],
  DE: ['110'],
  ES: ['061', '062', '080', '085', '088', '091', '092'],
  FR: ['15', '17', '18', '114', '115', '119'],
  GB: ['999'],
  HK: ['992', '999'],
  IE: ['999'],
  IT: ['113', '115', '118'],
  JP: ['110', '118', '119'],
  LI: ['117', '118', '144'],
  LU: ['113'],
  MX: ['060', '065', '066', '068', '080'],
  NL: [],
  NZ: ['111'],
  PT: ['115'],
  RU: ['01', '02', '03', '04', '101', '102', '103', '104'],
  SG: ['993', '995', '999'],
  TW: ['110', '119'],
  US: [],
};

/** The public emergency numbers, without those that the site file defines as extensions. */
export function getEmergencyNumbers({ telephony: { dialPlan }, directory }: Site): string[] {
  const nationalNumbers = dialPlan.country && NATIONAL_NUMBERS[dialPlan.country];
  const extensions = new Set([
    ...dialPlan.extensions,
    // A service such as "Police, 110" is the public number itself, so it defines no extension.
    ...directory
      .filter(({ kind }) => kind !== 'service')
      .flatMap(({ numbers }) => numbers.map(removeSeparators)),
  ]);
  const numbers = new Set([
    ...UNIVERSAL_NUMBERS,
    ...(nationalNumbers ?? UNKNOWN_COUNTRY_NUMBERS),
    ...dialPlan.emergencyNumbers,
  ]);
  return [...numbers].filter(number => !extensions.has(number));
}

export function getDialPlan(site: Site): Schemas['DialPlan'] {
  const { country, trunkPrefix, maxExtensionLength, externalFormat, numberRanges } =
    site.telephony.dialPlan;
  const emergencyNumbers = getEmergencyNumbers(site);
  return {
    country,
    trunkPrefix,
    maxExtensionLength,
    externalFormat,
    numberRanges,
    emergencyNumbers,
  };
}
