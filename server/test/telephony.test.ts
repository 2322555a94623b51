import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSchemaParser } from '../src/api/apiDocument.js';
import { runTransaction } from '../src/db/database.js';
import type { DirectoryInput } from '../src/site/sections/directory.js';
import { siteSchema, type SiteInput } from '../src/site/siteSchema.js';
import { getEmergencyNumbers } from '../src/telephony/dialPlan.js';
import { replaceImportedEntries, serialiseEntries } from '../src/telephony/directory.js';
import {
  deleteSipAccount,
  storeSipAccounts,
  type SipAccountInput,
} from '../src/telephony/sipAccounts.js';
import { testSite } from './support/testSite.js';
import { createTestSystem, type TestSystem } from './support/testSystem.js';

const pbx = { webSocketUrls: ['wss://pbx.example.org/ws'], domain: 'pbx.example.org' };
const site = {
  telephony: { pbx, dialPlan: { country: 'DE' } },
  directory: [{ name: 'Bed 2', kind: 'bedTerminal', numbers: ['2104'] }],
} satisfies Partial<SiteInput>;

const parseSite = (sections: object) => siteSchema.parse({ ...testSite, ...sections });
const parseSettings = createSchemaParser('TelephonySettings');
const parseDirectory = createSchemaParser('Directory');

async function getSettings(system: TestSystem, token: string) {
  return parseSettings((await system.request(token).get('/telephony/settings').expect(200)).body);
}

async function getDirectory(system: TestSystem, token: string, revision?: string) {
  return parseDirectory(
    (await system.request(token).get('/directory').query({ revision }).expect(200)).body,
  );
}

function storeAccounts(system: TestSystem, accounts: SipAccountInput[]) {
  const rows = accounts.map((value, index) => ({ rowNumber: index + 2, value }));
  return runTransaction(system.db, transaction => storeSipAccounts(transaction, rows));
}

async function importEntries(system: TestSystem, entries: DirectoryInput[]) {
  await runTransaction(system.db, transaction =>
    replaceImportedEntries(transaction, serialiseEntries(entries)),
  );
  await system.flushDelivery();
}

describe('dial plan', () => {
  it("has the country's emergency numbers", () => {
    const plan = { country: 'ch', emergencyNumbers: ['143'] };
    expect(getEmergencyNumbers(parseSite({ telephony: { dialPlan: plan } }))).toEqual(
      expect.arrayContaining(['112', '117', '144', '143']),
    );
  });

  it.each([
    { telephony: { dialPlan: { country: 'DE', extensions: ['110'] } } },
    { ...site, directory: [{ name: 'Room 110', kind: 'room', numbers: ['110'] }] },
  ])('omits an emergency number that the site file defines as an extension (%#)', sections => {
    expect(getEmergencyNumbers(parseSite(sections))).toEqual(['112', '911']);
  });

  it('keeps an emergency number that the directory lists as a service', () => {
    const directory = [{ name: 'Police', numbers: ['110'] }];
    expect(getEmergencyNumbers(parseSite({ ...site, directory }))).toContain('110');
  });

  it.each([
    [{ dialPlan: { trunkPrefix: 0 } }, /must be in quotes/],
    [{ dialPlan: { country: 'UK' } }, /ISO 3166/],
    [{ pbx }, /required with a pbx/],
    [{ pbx: { ...pbx, webSocketUrls: ['ws://pbx.example.org'] } }, /must use wss/],
    [
      {
        dialPlan: {
          numberRanges: [
            { firstNumber: '+4930999', lastNumber: '+4930000', firstExtension: '100' },
          ],
        },
      },
      /must not be lower/,
    ],
  ])('refuses %j', (telephony, expectedError) => {
    expect(() => parseSite({ telephony })).toThrow(expectedError);
  });
});

describe('SIP accounts', () => {
  it('gives each user the digest of their own account only', async () => {
    const system = await createTestSystem({ site });
    const ana = await system.addSignedInUser({ username: 'ana', extension: '4127' });
    const ben = await system.addSignedInUser({ username: 'ben', extension: '4233' });
    await storeAccounts(system, [{ username: 'ana', password: 'secret' }]);

    expect((await getSettings(system, ana.token)).sipAccount).toMatchObject({
      ...pbx,
      username: '4127',
      ha1: createHash('md5').update('4127:pbx.example.org:secret').digest('hex'),
    });
    expect((await getSettings(system, ben.token)).sipAccount).toBeUndefined();
    await system.request(system.apiKey).get('/telephony/settings').expect(403);
  });

  it('stores nothing if one row is invalid', async () => {
    const system = await createTestSystem({ site });
    const ana = await system.addSignedInUser({ username: 'ana', extension: '4127' });
    await system.addUser({ username: 'ben' });

    const errors = await storeAccounts(
      system,
      ['ana', 'ben', 'eve'].map(username => ({ username, password: 'secret' })),
    );

    expect(errors.map(({ rowNumber }) => rowNumber)).toEqual([3, 4]);
    expect((await getSettings(system, ana.token)).sipAccount).toBeUndefined();
  });

  const createAccount = (username: string, sipUsername: string) => ({
    username,
    password: 'secret',
    sipUsername,
  });

  async function createSystemWithTwoAccounts() {
    const system = await createTestSystem({ site });
    await system.addUser({ username: 'ana' });
    await system.addUser({ username: 'ben' });
    await storeAccounts(system, [createAccount('ana', '1'), createAccount('ben', '2')]);
    return system;
  }

  it('lets two users swap accounts', async () => {
    const system = await createSystemWithTwoAccounts();

    expect(
      await storeAccounts(system, [createAccount('ana', '2'), createAccount('ben', '1')]),
    ).toEqual([]);
  });

  it("refuses another user's account", async () => {
    const system = await createSystemWithTwoAccounts();

    expect(await storeAccounts(system, [createAccount('ana', '2')])).toHaveLength(1);
  });

  it('tells connected apps when an account is removed', async () => {
    const system = await createTestSystem({ site });
    await system.addUser({ username: 'ana', extension: '4127' });
    await storeAccounts(system, [{ username: 'ana', password: 'secret' }]);
    await system.flushDelivery();
    const ana = await system.signIn('ana');
    const client = await system.connect(ana);
    const { siteVersion } = (await client.waitForFrame('profile')).system;

    await runTransaction(system.db, transaction => deleteSipAccount(transaction, 'Ana'));

    await client.waitForFrame('profile', frame => frame.system.siteVersion > siteVersion);
    expect((await getSettings(system, ana.token)).sipAccount).toBeUndefined();
  });
});

describe('GET /directory', () => {
  it('joins users with an extension, the site file and the import', async () => {
    const system = await createTestSystem({ site });
    const ana = await system.addSignedInUser({ name: 'Ana', extension: '4127' });
    await system.addUser({ name: 'No extension' });
    await importEntries(system, [
      { name: 'Ana', kind: 'person', numbers: ['4127', '0171 3920011'], room: '12' },
      { name: 'Lift 3', kind: 'lift', numbers: ['4803'] },
    ]);

    expect(await getDirectory(system, ana.token)).toMatchObject({
      onDutyUserIds: [ana.id],
      entries: [
        { name: 'Ana', userId: ana.id, numbers: ['4127', '0171 3920011'], room: '12' },
        { name: 'Bed 2' },
        { name: 'Lift 3' },
      ],
    });
  });

  it('omits the entries until they change', async () => {
    const system = await createTestSystem({ site });
    const { token } = await system.addSignedInUser();
    const { revision } = await getDirectory(system, token);
    expect((await getDirectory(system, token, revision)).entries).toBeUndefined();

    await system.addUser({ extension: '4233' });
    expect((await getDirectory(system, token, revision)).entries).toHaveLength(2);
  });
});

describe('call.report', () => {
  it('adds the start and the outcome to the timeline once each, with the name', async () => {
    const system = await createTestSystem({ site });
    const { client, id } = await system.addConnectedUser({ groupNames: ['ward'] });
    const alarm = await system.raiseAlarm();
    const report = { type: 'call.report', alarmId: alarm.id, number: '2104' };

    const { actionId } = await client.sendAction(report);
    await client.sendAction({ ...report, actionId });
    await client.sendAction({ ...report, outcome: 'answered', durationSec: 42 });

    expect((await system.getAlarm(alarm.id)).timeline.filter(entry => entry.call)).toMatchObject([
      { type: 'callStarted', user: { id }, call: { number: '2104', name: 'Bed 2' } },
      { type: 'callEnded', call: { outcome: 'answered', durationSec: 42 } },
    ]);
  });

  it('names an imported number', async () => {
    const system = await createTestSystem({ site });
    const { client } = await system.addConnectedUser({ groupNames: ['ward'] });
    await importEntries(system, [{ name: 'Lift 3', kind: 'lift', numbers: ['4803'] }]);
    const alarm = await system.raiseAlarm();

    await client.sendAction({ type: 'call.report', alarmId: alarm.id, number: '4803' });

    expect((await system.getAlarm(alarm.id)).timeline.at(-1)?.call?.name).toBe('Lift 3');
  });

  it('is refused for a user who is not a recipient', async () => {
    const system = await createTestSystem({ site });
    await system.addConnectedUser({ groupNames: ['ward'] });
    const { client } = await system.addConnectedUser({ groupNames: ['security'] });
    const alarm = await system.raiseAlarm();

    const result = await client.sendAction({
      type: 'call.report',
      alarmId: alarm.id,
      number: '2104',
    });

    expect(result).toMatchObject({ status: 'refused', code: 'notFound' });
  });
});
