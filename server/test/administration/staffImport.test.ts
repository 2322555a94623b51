import { afterAll, beforeEach, expect, it } from 'vitest';
import { parseCsv } from '../../src/csv/parseCsv.js';
import { listAccounts } from '../../src/staff/accounts.js';
import { createStaffFormat } from '../../src/staff/staffCsv.js';
import { applyStaffImport, planStaffImport } from '../../src/staff/staffImport.js';
import { testSite } from '../support/testSite.js';
import { startTestSystem } from '../support/testSystem.js';

const { system, stop } = await startTestSystem({
  site: { groups: [...testSite.groups, { name: 'Nights, east' }] },
});
afterAll(stop);
beforeEach(() => system.db.query('DELETE FROM users'));

async function importStaff(...lines: string[]): Promise<void> {
  const { rows } = parseCsv(
    lines.join('\r\n'),
    createStaffFormat(system.server.context.site.current),
  );
  await applyStaffImport(system.db, await planStaffImport(system.db, rows));
}

function postSignIn(username: string, pin: string) {
  return system.request().post('/auth/login').send({ username, pin, deviceId: 'A' });
}

it.each(['0042', "'0042", '"=""0042"""', ' 0042 ', '００４２'])(
  'keeps the leading zeros of the cell %s',
  async cell => {
    await importStaff('Username;Name;PIN;Extension', `Anna;Anna Weber;${cell};${cell}`);
    const { body } = await postSignIn('anna', '0042').expect(200);
    expect(body.user).toMatchObject({ name: 'Anna Weber', extension: '0042' });
  },
);

it.each([
  ['"Ward, SECURITY"', ['ward', 'security']],
  ['ward; security;', ['ward', 'security']],
  ['"Nights, east | ward"', ['Nights, east', 'ward']],
])('reads the groups %s', async (cell, expectedNames) => {
  await importStaff('username,name,pin,groups', `anna,Anna,1234,${cell}`);
  expect(await listAccounts(system.db)).toMatchObject([{ groupNames: expectedNames }]);
});

it.each(['Surname,First name', 'Name,Vorname'])('joins the columns %s', async headings => {
  await importStaff(`Login,PIN,${headings}`, 'anna,1234,Weber,Anna');
  expect(await listAccounts(system.db)).toMatchObject([{ name: 'Anna Weber' }]);
});

it('lists every invalid row without quoting a PIN, and imports nothing', async () => {
  const result = importStaff(
    'username,name,pin,groups',
    'anna,Anna,1234,ward',
    'ben,Ben,97,ward',
    'cem,,1234,ward',
    'dan,Dan,1234,icu',
  );
  await expect(result).rejects.toThrow(
    /row 3: pin: .*leading zeros.*\nrow 4: name is empty\nrow 5: .*"icu"/,
  );
  await expect(result).rejects.not.toThrow('97');
  expect(await listAccounts(system.db)).toEqual([]);
});

it('refuses a repeated username', async () => {
  const result = importStaff('username,name,pin', 'anna,Anna,1234', 'ANNA,Anne,1234');
  await expect(result).rejects.toThrow(/row 3: .*also in row 2/);
  expect(await listAccounts(system.db)).toEqual([]);
});

it('refuses a new user without a PIN', async () => {
  const result = importStaff('username,name,pin', 'anna,Anna,1234', 'ben,Ben,');
  await expect(result).rejects.toThrow(/row 3: .*needs a PIN/);
  expect(await listAccounts(system.db)).toEqual([]);
});

it('updates an existing user, except for the PIN and the absent columns', async () => {
  await importStaff('username,name,pin,groups,extension', 'anna,Anna,1234,ward,410');

  await importStaff('username,name,pin,extension', 'anna,Anna Roth,9999,', 'ben,Ben,1234,411');

  const { body } = await postSignIn('anna', '1234').expect(200);
  expect(body.user).toMatchObject({ name: 'Anna Roth', groupNames: ['ward'] });
  expect(body.user.extension).toBeUndefined();
});
