import { expect, it } from 'vitest';
import { queryRows } from '../../src/db/database.js';
import { deleteExpiredRecords } from '../../src/retention/retention.js';
import { SAMPLE_IMAGE } from '../security/sendSamples.js';
import { createTestSystem, testAlarmInput, type TestSystem } from '../support/testSystem.js';

const RETENTION = { alarmDays: 30, taskDays: 30, photoDays: 10 };

async function listIds(system: TestSystem, table: string, column = 'id'): Promise<Set<string>> {
  const rows = await queryRows<{ id: string }>(system.db, `SELECT ${column} AS id FROM ${table}`);
  return new Set(rows.map(row => row.id));
}

/** Creates a 1,000-day-old record with a photo. It stays active if `daysSinceEnd` is null. */
async function createRecord(
  system: TestSystem,
  type: 'alarm' | 'task',
  daysSinceEnd: number | null,
  fields = {},
) {
  const source = system.request(system.apiKey);
  const input =
    type === 'alarm' ? testAlarmInput : { title: 'Repair', description: '', groupNames: ['ward'] };
  const { body } = await source
    .post(`/${type}s`)
    .send({ ...input, ...fields })
    .expect(201);
  const id = String(body.id);
  await source
    .post('/attachments')
    .field({ parentType: type, parentId: id })
    .attach('file', SAMPLE_IMAGE, 'photo.jpg')
    .expect(201);
  await system.db.query(`UPDATE attachments SET created_at = now() - interval '1000 days'`);
  await system.db.query(
    `UPDATE ${type}s SET created_at = now() - interval '1000 days',
       ${type === 'alarm' ? 'cleared_at' : 'closed_at'} = now() - make_interval(days => $2) WHERE id = $1`,
    [id, daysSinceEnd],
  );
  return id;
}

it.each(['alarm', 'task'] as const)(
  'counts the periods of a record of type %s and its photos from its end',
  async type => {
    const system = await createTestSystem();
    const activeId = await createRecord(system, type, null);
    const recentId = await createRecord(system, type, 9);
    const olderId = await createRecord(system, type, 29);
    await createRecord(system, type, 31);

    await deleteExpiredRecords(system.db, RETENTION);

    expect(await listIds(system, `${type}s`)).toEqual(new Set([activeId, recentId, olderId]));
    expect(await listIds(system, 'attachments', `${type}_id`)).toEqual(
      new Set([activeId, recentId]),
    );
    const { text } = await system.request(system.apiKey).get(`/${type}s/${olderId}`).expect(200);
    expect(text).toContain('photoAdded');
    expect(text).not.toMatch(/remoteKey|"photoCount":1/);
  },
);

it('keeps an expired alarm while a task for it is open', async () => {
  const system = await createTestSystem();
  const alarmId = await createRecord(system, 'alarm', 31);
  await createRecord(system, 'task', null, { alarmId });
  await deleteExpiredRecords(system.db, RETENTION);
  expect(await listIds(system, 'alarms')).toEqual(new Set([alarmId]));
});

it('keeps everything whose period is null', async () => {
  const system = await createTestSystem();
  const alarmId = await createRecord(system, 'alarm', 999);
  await deleteExpiredRecords(system.db, { alarmDays: null, taskDays: null, photoDays: null });
  expect(await listIds(system, 'attachments', 'alarm_id')).toEqual(new Set([alarmId]));
});

it("runs with the site's periods when a server starts", async () => {
  const system = await createTestSystem({ site: { retention: { alarmDays: 5 } } });
  await createRecord(system, 'alarm', 6);
  await system.startServer();
  await expect.poll(() => listIds(system, 'alarms')).toEqual(new Set());
});

it('keeps the Idempotency-Key of an active alarm only', async () => {
  const system = await createTestSystem();
  const source = system.request(system.apiKey);
  const postAlarm = (key: string) =>
    source.post('/alarms').set('Idempotency-Key', key).send(testAlarmInput);
  await postAlarm('active');
  await source.post(`/alarms/${(await postAlarm('cleared')).body.id}/clear`).expect(200);
  await system.db.query(`UPDATE idempotency_keys SET used_at = now() - interval '31 days'`);

  await deleteExpiredRecords(system.db, RETENTION);

  expect(await listIds(system, 'idempotency_keys', 'key')).toEqual(new Set(['active']));
});

it('deletes sessions that expired over 30 days ago', async () => {
  const system = await createTestSystem();
  const [currentUser, formerUser] = [
    await system.addSignedInUser(),
    await system.addSignedInUser(),
  ];
  await system.db.query(
    `UPDATE sessions SET expires_at = now() - interval '31 days' WHERE user_id = $1`,
    [formerUser.id],
  );

  await deleteExpiredRecords(system.db, RETENTION);

  expect(await listIds(system, 'sessions', 'user_id')).toEqual(new Set([currentUser.id]));
});

it('deletes more old action results than one batch holds', async () => {
  const system = await createTestSystem();
  const { id, client } = await system.addConnectedUser();
  const { actionId } = await client.sendAction({ type: 'duty.set', isOnDuty: true });
  await system.db.query(
    `INSERT INTO action_results (user_id, action_id, received_at)
     SELECT $1, gen_random_uuid(), now() - interval '91 days' FROM generate_series(1, 450)`,
    [id],
  );

  await deleteExpiredRecords(system.db, RETENTION);

  expect(await listIds(system, 'action_results', 'action_id')).toEqual(new Set([actionId]));
});

it('deletes old mail only if it was sent', async () => {
  const system = await createTestSystem();
  await system.db.query(
    `INSERT INTO mail_outbox (recipient, subject, body, sent_at)
     VALUES ('', 'sent', '', now() - interval '8 days'), ('', 'unsent', '', NULL)`,
  );

  await deleteExpiredRecords(system.db, RETENTION);

  expect(await listIds(system, 'mail_outbox', 'subject')).toEqual(new Set(['unsent']));
});
