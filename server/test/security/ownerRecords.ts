import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { queryRows } from '../../src/db/database.js';
import type { SiteInput } from '../../src/site/siteSchema.js';
import type { TestSystem } from '../support/testSystem.js';
import { SAMPLE_IMAGE } from './sendSamples.js';

/** Part of the text of every record of the owner. */
export const CONFIDENTIAL_TEXT = 'Patient Quillfeather';

/** A field named `<kind>Id` takes a record of that kind. */
export interface OwnerRecord {
  kind: string;
  id: string;
}

/** Everything goes to the owner's group, and no deadline passes during the test. */
export const ownerSite = {
  policies: { only: { canResolve: true, steps: [{ groupNames: ['ward'], timeoutSec: 86_400 }] } },
  routing: { fallbackPolicy: 'only' },
  connectors: [{ name: 'Monitoring', protocol: 'alertmanager' }],
} satisfies Partial<SiteInput>;

/** Creates one record of each kind that only a member of `ward` may read or change. */
export async function createOwnerRecords(system: TestSystem) {
  const owner = await system.addConnectedUser({ groupNames: ['ward'] });
  const source = system.request(system.apiKey);
  const phone = system.request(owner.token);

  const alarm = await system.raiseAlarm({ type: 'fire', message: CONFIDENTIAL_TEXT });
  const alerts = [{ status: 'firing', labels: { alertname: CONFIDENTIAL_TEXT } }];
  await source.post('/webhooks/alertmanager').send({ alerts }).expect(204);
  const pointAlarm = await owner.client.waitForFrame('alarm.new', ({ id }) => id !== alarm.id);
  const taskInput = { title: CONFIDENTIAL_TEXT, description: '', groupNames: ['ward'] };
  const task = await source.post('/tasks').send(taskInput).expect(201);
  const attachment = await phone
    .post('/attachments')
    .field({ parentType: 'alarm', parentId: alarm.id })
    .attach('file', SAMPLE_IMAGE, 'photo.jpg')
    .expect(201);
  const emergency = await owner.client.sendAction({ type: 'emergency' });
  expect(emergency.status).toBe('applied');

  const participantId = randomUUID();
  const channel = { kind: 'channel', subjectId: 'ward' };
  await phone.put(`/voice/participants/${participantId}`).send(channel).expect(200);
  await system.db.query(`UPDATE voice_participants SET expires_at = now() + interval '1 day'`);
  const monitor = await phone
    .put('/baby-phone/listener')
    .send({ location: CONFIDENTIAL_TEXT })
    .expect(200);
  await system.db.query(`UPDATE baby_monitors SET deadline_at = now() + interval '1 day'`);

  const records: OwnerRecord[] = [
    { kind: 'alarm', id: alarm.id },
    { kind: 'alarm', id: pointAlarm.id },
    { kind: 'task', id: task.body.id },
    { kind: 'attachment', id: attachment.body.remoteKey },
    { kind: 'emergencyAction', id: emergency.actionId },
    { kind: 'participant', id: participantId },
    { kind: 'monitor', id: monitor.body.id },
  ];
  return { owner, records };
}

/** Reads the rows of every table that mention one of `records`. */
export async function readRecordRows(
  system: TestSystem,
  records: OwnerRecord[],
): Promise<string[]> {
  const tables = await queryRows<{ name: string }>(
    system.db,
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'bus_messages'`,
  );
  const allRows = tables.map(
    ({ name }) => `SELECT '${name} ' || to_jsonb(item)::text AS text FROM ${name} AS item`,
  );
  const rows = await queryRows<{ text: string }>(
    system.db,
    `SELECT text FROM (${allRows.join(' UNION ALL ')}) AS rows WHERE text ~ $1 ORDER BY text`,
    [records.map(record => record.id).join('|')],
  );
  return rows.map(row => row.text);
}
