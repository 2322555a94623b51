import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { booleanCellSchema, toKeyword } from '../csv/cells.js';
import type { CsvFormat } from '../csv/types.js';
import { nameSchema } from '../site/sections/common.js';
import type { DirectoryInput } from '../site/sections/directory.js';
import type { Site } from '../site/siteSchema.js';
import { getEmergencyNumbers } from './dialPlan.js';
import { phoneNumberSchema, removeSeparators } from './phoneNumbers.js';

const COLUMNS = {
  name: { headings: ['name', 'full name', 'display name', 'Bezeichnung', 'nom'] },
  firstName: { headings: ['first name', 'given name', 'Vorname', 'prénom'] },
  lastName: { headings: ['last name', 'surname', 'family name', 'Nachname'] },
  extension: { headings: ['extension', 'ext', 'internal', 'Durchwahl', 'Nebenstelle', 'poste'] },
  phone: { headings: ['phone', 'number', 'phone number', 'telephone', 'tel', 'Telefon', 'Nummer'] },
  mobile: { headings: ['mobile', 'mobile phone', 'cell', 'Mobil', 'Handy', 'portable'] },
  kind: { headings: ['kind', 'type', 'Typ'] },
  department: { headings: ['department', 'dept', 'Abteilung'] },
  room: { headings: ['room', 'location', 'Raum', 'Zimmer'] },
  isFavourite: { headings: ['favourite', 'favorite', 'Favorit'] },
} satisfies CsvFormat<string, unknown>['columns'];

const KIND_BY_KEYWORD = new Map<string, DirectoryInput['kind']>([
  ['person', 'person'],
  ['room', 'room'],
  ['bed', 'bedTerminal'],
  ['bedterminal', 'bedTerminal'],
  ['bedsideterminal', 'bedTerminal'],
  ['lift', 'lift'],
  ['elevator', 'lift'],
  ['service', 'service'],
]);

const kindCellSchema = z.string().transform((text, context) => {
  const kind = KIND_BY_KEYWORD.get(toKeyword(text));
  if (kind) return kind;
  context.addIssue({
    code: 'custom',
    message: 'must be person, room, bed terminal, lift or service',
  });
  return z.NEVER;
});

/** Names the damage if a spreadsheet has treated the phone number `text` as a quantity. */
function findSpreadsheetDamage(
  text: string,
  { telephony: { dialPlan } }: Site,
): string | undefined {
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(text)) return 'the spreadsheet has rounded the number';
  if (/^\d{1,3}(,\d{3})+$/.test(text)) return 'the comma can be a thousands separator or a pause';
  if (text.length <= dialPlan.maxExtensionLength || !/^[1-9]\d+$/.test(text)) return undefined;
  const phoneNumber = parsePhoneNumberFromString(text, dialPlan.country);
  const isComplete = phoneNumber?.isPossible() && !phoneNumber.formatNational().startsWith('0');
  return isComplete ? undefined : 'it is longer than maxExtensionLength and has no leading 0 or +';
}

export function createNumberCellSchema(site: Site) {
  return (
    z
      .string()
      // 4100.0 and 4100,00 are what a numeric column makes of an extension.
      .transform(text => text.replace(/^(\d+)[.,]0{1,2}$/, '$1'))
      .superRefine((text, context) => {
        const damage = findSpreadsheetDamage(text, site);
        const message = `${damage}; format the column as text and enter the number again`;
        if (damage) context.addIssue({ code: 'custom', message });
      })
      .pipe(phoneNumberSchema)
      .transform(number => {
        const digits = removeSeparators(number);
        return digits.length <= site.telephony.dialPlan.maxExtensionLength ? digits : number;
      })
      .optional()
  );
}

export function createDirectoryFormat(site: Site): CsvFormat<keyof typeof COLUMNS, DirectoryInput> {
  const numberCellSchema = createNumberCellSchema(site);
  const emergencyNumbers = getEmergencyNumbers(site);
  const rowSchema = z
    .object({
      name: nameSchema.optional(),
      firstName: nameSchema.optional(),
      lastName: nameSchema.optional(),
      extension: numberCellSchema,
      phone: numberCellSchema,
      mobile: numberCellSchema,
      kind: kindCellSchema.optional(),
      department: nameSchema.optional(),
      room: nameSchema.optional(),
      isFavourite: booleanCellSchema.optional(),
    })
    .transform((row, context): DirectoryInput => {
      const { firstName, lastName, department, room } = row;
      // Beside a first name, German and French lists use "Name" and "Nom" for the last name.
      const isFullName = row.name && (!firstName || lastName || row.name.includes(firstName));
      const name = isFullName
        ? row.name
        : [firstName, lastName ?? row.name].filter(Boolean).join(' ');
      const numbers = [...new Set([row.extension, row.phone, row.mobile])].filter(
        number => number !== undefined,
      );
      const kind = row.kind ?? (firstName || lastName ? 'person' : 'service');
      const emergencyNumber = (kind === 'service' ? [row.extension] : numbers).find(
        number => number && emergencyNumbers.includes(number),
      );
      const addError = (message: string) => context.addIssue({ code: 'custom', message });
      if (!name) addError('has no name');
      if (numbers.length === 0) addError('has no number');
      if (emergencyNumber) {
        addError(
          `${emergencyNumber} is a public emergency number; if it is an extension here, list it under telephony.dialPlan.extensions`,
        );
      }
      return {
        name: name ?? '',
        kind,
        numbers,
        department,
        room,
        isFavourite: row.isFavourite || undefined,
      };
    });
  return {
    columns: COLUMNS,
    requiredColumns: [
      ['name', 'lastName'],
      ['extension', 'phone', 'mobile'],
    ],
    rowSchema,
  };
}
