import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { generateAuditCsv, type AuditOptions } from '../../src/audit/auditExport.js';
import { createTestSystem, type TestSystem } from '../support/testSystem.js';
import { createWardSystem } from '../support/wardSystem.js';

async function exportRows(system: TestSystem, options: Partial<AuditOptions> = {}) {
  const defaults = {
    rows: 'alarms',
    from: '2000-01-01',
    to: '2999-01-01',
    timeZone: 'UTC',
    delimiter: ',',
  } as const;
  const csv = await text(generateAuditCsv(system.db, { ...defaults, ...options }));
  return parse<Record<string, string>>(csv, { columns: true, bom: true });
}

/** Anna receives the alarm after 1.5 s and acknowledges it after 12 s. Ben does neither. */
async function createAnsweredAlarm() {
  const { system, anna } = await createWardSystem();
  const { id } = await system.raiseAlarm();
  await system.db.query(`UPDATE alarms SET created_at = '2020-03-01 08:00Z'`);
  await system.db.query(
    `INSERT INTO alarm_receipt_batches (alarm_id, user_ids, delivered_at)
     VALUES ($1, ARRAY[$2::uuid], '2020-03-01 08:00:01.5Z')`,
    [id, anna.id],
  );
  await anna.client.respond('ack', id, { occurredAt: '2020-03-01T08:00:12Z' });
  return system;
}

it('exports the first delivery and the first acknowledgement of each alarm', async () => {
  expect(await exportRows(await createAnsweredAlarm())).toMatchObject([
    {
      created_at: '2020-03-01T08:00:00.000Z',
      recipient_count: '2',
      delivered_count: '1',
      delivery_ms: '1500',
      acknowledged_by: 'Anna',
      response_ms: '12000',
      cleared_at: '',
    },
  ]);
});

it('exports each recipient, also one who never received the alarm', async () => {
  const rows = await exportRows(await createAnsweredAlarm(), { rows: 'recipients' });
  expect(
    rows.map(row => [row.name, row.delivery_ms, row.response, row.response_ms]).sort(),
  ).toEqual([
    ['Anna', '1500', 'acknowledged', '12000'],
    ['Ben', '', '', ''],
  ]);
});

it('exports each timeline event', async () => {
  expect(await exportRows(await createAnsweredAlarm(), { rows: 'events' })).toMatchObject([
    { event: 'created', groups: 'ward' },
    { event: 'acknowledged', name: 'Anna', elapsed_ms: '12000' },
  ]);
});

it('exports a formula as text, and other text unchanged', async () => {
  const system = await createTestSystem();
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'];
  const plainText = 'Zimmer "Süd", 3\nBett 2';
  for (const message of [...formulas, plainText]) await system.raiseAlarm({ message });

  const messages = (await exportRows(system)).map(row => row.message);

  expect(new Set(messages)).toEqual(
    new Set([...formulas.map(formula => `'${formula}`), plainText]),
  );
});

it('includes both days, in the given time zone', async () => {
  const system = await createTestSystem();
  for (const message of [
    '2020-02-29 22:59Z',
    '2020-02-29 23:00Z',
    '2020-03-01 22:59Z',
    '2020-03-01 23:00Z',
  ]) {
    await system.raiseAlarm({ message });
  }
  await system.db.query('UPDATE alarms SET created_at = message::timestamptz');

  const rows = await exportRows(system, {
    from: '2020-03-01',
    to: '2020-03-01',
    timeZone: 'Europe/Berlin',
  });

  expect(rows.map(row => row.message)).toEqual(['2020-02-29 23:00Z', '2020-03-01 22:59Z']);
});
