import { afterAll, expect, it } from 'vitest';
import { createSchemaParser } from '../src/api/apiDocument.js';
import type { Schemas } from '../src/api/types.js';
import { startTestSystem, type TestUser } from './support/testSystem.js';

const parsePage = createSchemaParser('AlarmPage');
const { system, stop } = await startTestSystem();
afterAll(stop);

const addNurse = () => system.addSignedInUser({ groupNames: ['ward'] });

async function addPastAlarm(fields: Partial<Schemas['AlarmInput']>, createdAt?: string) {
  const { id } = await system.raiseAlarm({ groupNames: ['ward'], ...fields });
  await system.request(system.apiKey).post(`/alarms/${id}/clear`).expect(200);
  if (createdAt) {
    await system.db.query('UPDATE alarms SET created_at = $2 WHERE id = $1', [id, createdAt]);
  }
  return id;
}

async function getPage({ token }: TestUser, query: object = {}) {
  return parsePage((await system.request(token).get('/alarms').query(query).expect(200)).body);
}

async function listIds(user: TestUser, query?: object) {
  return (await getPage(user, query)).items.map(alarm => alarm.id);
}

it.each([
  ['KUHLRAUM', 'Kühlraum zu warm', 'Kühlung'],
  ['melder', 'Brandmelder', 'Brand'],
  ['strasse', 'Straße', 'Strand'],
  ['ПОЖАР', 'пожар', 'жар'],
  ['火災', '三階で火災が発生', '火の災い'],
  ['火', '火災', '災害'],
  ['５０％', 'Tank at 50%', 'Tank at 500'],
  ['%', '50%', '50'],
  ['a_b', 'a_b', 'axb'],
  ["\\'", "a\\'b", "a'b"],
  [' door   open ', 'Open fridge door', 'Door locked'],
  ['abcd', 'abcd', 'abc bcd'],
])('query %j finds %j and not %j', async (query, matchingMessage, otherMessage) => {
  const nurse = await addNurse();
  const expectedId = await addPastAlarm({ message: matchingMessage, location: '' });
  await addPastAlarm({ message: otherMessage, location: '' });

  expect(await listIds(nurse, { query })).toEqual([expectedId]);
});

it('filters by location, type and a time range that excludes its end', async () => {
  const nurse = await addNurse();
  const fields = { type: 'lift', location: 'Tower' } as const;
  const [from, to] = ['2020-03-01T00:00:00+01:00', '2020-03-02T00:00:00+01:00'];
  const expectedId = await addPastAlarm(fields, from);
  await addPastAlarm(fields, to);
  await addPastAlarm(fields, '2020-02-29T23:59:59+01:00');
  await addPastAlarm({ ...fields, type: 'fire' }, from);
  await addPastAlarm({ ...fields, location: 'Annex' }, from);

  expect(await listIds(nurse, { query: 'tower', type: 'lift', from, to })).toEqual([expectedId]);
});

it('returns each alarm once and newest first, across equal times and long gaps', async () => {
  const nurse = await addNurse();
  const expectedIds = [];
  for (let index = 0; index < 105; index++) {
    const ageMs = Math.round(1.8 ** Math.floor(index / 3) * 1000);
    expectedIds.push(await addPastAlarm({}, new Date(Date.UTC(2025, 0) - ageMs).toISOString()));
  }

  const items = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page = await getPage(nurse, { cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }

  const times = items.map(alarm => alarm.createdAt);
  expect(items.map(alarm => alarm.id).sort()).toEqual(expectedIds.sort());
  expect(times).toEqual([...times].sort().reverse());
});

it('omits alarms of which the user was no recipient', async () => {
  const outsider = await system.addSignedInUser();
  await addPastAlarm({});

  expect(await getPage(outsider)).toEqual({ items: [], nextCursor: null });
});

it.each([{ cursor: 'x' }, { from: 'yesterday' }, { type: 'flood' }, { query: 'a'.repeat(201) }])(
  'returns 400 for %j',
  async query => {
    const { token } = await addNurse();
    const { status } = await system.request(token).get('/alarms').query(query);
    expect(status).toBe(400);
  },
);

it('includes active alarms unless isCleared is true', async () => {
  const nurse = await addNurse();
  const clearedId = await addPastAlarm({});
  const { id } = await system.raiseAlarm({ groupNames: ['ward'] });

  expect(await listIds(nurse, { isCleared: false })).toEqual([id, clearedId]);
  expect(await listIds(nurse, { isCleared: true })).toEqual([clearedId]);
});
