import type { DeviceContact } from '../../src/shared/device';

function createContact(
  name: string,
  numberByLabel: Record<string, string>,
  details: Partial<DeviceContact> = {},
): DeviceContact {
  const numbers = Object.entries(numberByLabel).map(([label, number]) => ({ label, number }));
  return { id: `${name}/${numbers[0]?.number}`, name, numbers, ...details };
}

/** The numbers are from the ranges that regulators reserve for fiction. */
export const FICTIONAL_CONTACTS: DeviceContact[] = [
  createContact('Atlas Lift Service', { work: '+49 (0)30 23125-100', '24 h': '+49 171 3920010' }),
  createContact('Chloé Dubois', { mobile: '+33 6 39 98 12 34' }, { company: 'Medisupply' }),
  createContact('Dr. Jürgen Müller', { mobile: '0171 3920011', home: '030 23125 101' }),
  createContact('Dr. Jürgen Müller', { mobile: '+49 171 3920011' }),
  createContact('Gas emergency line', { work: '030 23125 102,,2' }),
  createContact('Hanna Søndergaard', { mobile: '+49 171 3920012' }),
  createContact('Night locksmith', { work: '030 23125 486' }),
  createContact('Patient transport', { work: '030 23125 103' }, { isStarred: true }),
  createContact('Seán O’Brien', { work: '+44 20 7946 0018' }, { company: 'Northgate Fire' }),
  createContact('Taxi', { work: '030 23125 104' }),
  createContact('Ольга Иванова', { mobile: '+49 171 3920013' }, { company: 'Interpreter' }),
  createContact('山田 太郎', { mobile: '+49 171 3920014' }, { company: 'Interpreter' }),
  createContact('', { work: '+1 418 555 0154;ext=102' }, { company: 'Ventilation support' }),
  createContact('', { mobile: '+49 171 3920015' }),
  createContact('Without a number', {}),
];
