import { describe, expect, it } from 'vitest';
import { createPlantSystem, isCleared } from '../support/plantSystem.js';
import { createTestSystem, type TestSystem } from '../support/testSystem.js';

const DISK_ALERT = {
  status: 'firing',
  labels: { alertname: 'DiskFull', severity: 'Critical', instance: 'pacs-1' },
  annotations: { summary: 'Disk 97 % full' },
  fingerprint: '0123456789abcdef',
};

function postAlerts(system: TestSystem, ...alerts: object[]) {
  return system
    .request(system.apiKey)
    .post('/webhooks/alertmanager')
    .send({ version: '4', alerts });
}

const CONNECTOR = { name: 'Monitoring', protocol: 'alertmanager' } as const;

describe('POST /webhooks/alertmanager', () => {
  it('raises an IT alarm for a firing alert and clears it when it is resolved', async () => {
    const { system, waitForAlarm } = await createPlantSystem(CONNECTOR);

    await postAlerts(system, DISK_ALERT).expect(204);
    expect(await waitForAlarm()).toMatchObject({
      type: 'it',
      priority: 2,
      message: 'Disk 97 % full',
      location: 'pacs-1',
    });
    await postAlerts(system, { ...DISK_ALERT, status: 'resolved' }).expect(204);

    await waitForAlarm(isCleared);
  });

  it('identifies an alert without a fingerprint by its labels in any order', async () => {
    const { system, waitForAlarm } = await createPlantSystem(CONNECTOR);

    await postAlerts(system, { status: 'firing', labels: { a: '1', b: '2' }, annotations: null });
    await postAlerts(system, { status: 'resolved', labels: { b: '2', a: '1' } });

    await waitForAlarm(isCleared);
  });

  it.each([
    ['the heartbeat alert', { status: 'firing', labels: { alertname: 'Watchdog' } }],
    ['an unknown resolved alert', { ...DISK_ALERT, status: 'resolved' }],
  ])('raises no alarm for %s', async (_description, alert) => {
    const { system } = await createPlantSystem(CONNECTOR);

    await postAlerts(system, alert).expect(204);

    expect((await system.db.query('SELECT FROM alarms')).rowCount).toBe(0);
  });

  it('returns 404 unless the site file has the connector', async () => {
    const response = await postAlerts(await createTestSystem(), DISK_ALERT).expect(404);

    expect(response.body.code).toBe('connectorNotConfigured');
  });

  it('returns 401 without an API key', async () => {
    const { system } = await createPlantSystem(CONNECTOR);

    await system.request().post('/webhooks/alertmanager').send({ alerts: [] }).expect(401);
  });
});
