import { z } from 'zod';
import { newUserSchema } from '../auth/users.js';
import { cleanCell } from '../csv/cells.js';
import { getFullName } from '../csv/fullName.js';
import type { CsvFormat } from '../csv/types.js';
import { getUnique } from '../lib/collections.js';
import type { Site } from '../site/siteSchema.js';
import { findGroupName } from '../site/siteStore.js';
import { createNumberCellSchema } from '../telephony/numberCell.js';

const PIN_ERROR =
  'must have 4 to 6 digits. If the spreadsheet has removed leading zeros, format the column as text and enter it again';

export interface StaffRow {
  username: string;
  name: string;
  pin?: string;
  groupNames?: string[];
  extension?: string;
  department?: string;
}

const pinCellSchema = z
  .string()
  // 4711.0 is what a numeric column makes of a PIN.
  .transform(cell => cleanCell(cell.normalize('NFKC'))?.replace(/[.,]0{1,2}$/, ''))
  .refine(pin => pin === undefined || newUserSchema.shape.pin.safeParse(pin).success, PIN_ERROR);

function createGroupsCellSchema(site: Site) {
  return z.string().transform((cell, context) => {
    // A group's name can contain a comma, so commas separate only what is not a name.
    const names = cell
      .split(/[;|]/)
      .flatMap(part => (findGroupName(site, part) ? [part] : part.split(',')))
      .filter(name => name.trim() !== '');
    const groupNames = names.flatMap(name => {
      const groupName = findGroupName(site, name);
      const message = `"${name.trim()}" is not a group of the site file`;
      if (!groupName) context.addIssue({ code: 'custom', message });
      return groupName ?? [];
    });
    return getUnique(groupNames);
  });
}

export function createStaffFormat(site: Site) {
  const { username, name, department } = newUserSchema.shape;
  const cellsSchema = z.object({
    username,
    name: name.optional(),
    firstName: name.optional(),
    lastName: name.optional(),
    pin: pinCellSchema.optional(),
    groupNames: createGroupsCellSchema(site).optional(),
    extension: createNumberCellSchema(site).pipe(z.string().max(50).optional()).optional(),
    department,
  });
  const format: CsvFormat<keyof z.input<typeof cellsSchema>, StaffRow> = {
    columns: {
      username: { headings: ['username', 'user', 'login', 'user ID', 'Benutzername'] },
      name: { headings: ['name', 'full name', 'display name'] },
      firstName: { headings: ['first name', 'given name', 'forename', 'Vorname'] },
      lastName: { headings: ['last name', 'surname', 'family name', 'Nachname'] },
      pin: { headings: ['PIN', 'PIN code', 'initial PIN'], isSecret: true },
      groupNames: { headings: ['groups', 'group', 'group names', 'Gruppen', 'Gruppe'] },
      extension: { headings: ['extension', 'ext', 'Durchwahl', 'Nebenstelle'] },
      department: { headings: ['department', 'dept', 'Abteilung'] },
    },
    requiredColumns: [['username'], ['name', 'lastName']],
    rowSchema: cellsSchema
      .transform(({ firstName, lastName, ...row }) => ({
        ...row,
        name: getFullName({ name: row.name, firstName, lastName }),
      }))
      .refine(row => row.name !== '', { path: ['name'], error: 'the name is empty' }),
  };
  return format;
}
