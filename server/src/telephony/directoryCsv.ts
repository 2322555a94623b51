import { z } from 'zod';
import { booleanCellSchema, toKeyword } from '../csv/cells.js';
import { getFullName } from '../csv/fullName.js';
import type { CsvFormat } from '../csv/types.js';
import { nameSchema } from '../site/sections/common.js';
import type { DirectoryInput } from '../site/sections/directory.js';
import type { Site } from '../site/siteSchema.js';
import { getEmergencyNumbers } from './dialPlan.js';
import { createNumberCellSchema } from './numberCell.js';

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
      const name = getFullName(row);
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
        name,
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
