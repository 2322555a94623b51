import { describe, expect, it } from 'vitest';
import { runTransaction } from '../src/db/database.js';
import { storeLicence } from '../src/licence/licenceMonitor.js';
import { DAY_MS, generateLicenceKeys, issueLicence } from '../src/licence/licenceToken.js';
import { createTestSystem, TEST_PIN, testAlarmInput } from './support/testSystem.js';

const signInBody = { username: 'anna', pin: TEST_PIN, deviceId: 'new device' };

function addDays(dayCount: number): Date {
  return new Date(Date.now() + dayCount * DAY_MS);
}

describe('licence', () => {
  it('refuses sign-in, intake and /health once it has expired', async () => {
    const system = await createTestSystem();
    await system.addUser({ username: 'anna' });

    await system.installLicence({ expiresAt: addDays(-1) });

    const { body } = await system.request().post('/auth/login').send(signInBody).expect(200);
    expect(body).toEqual({ licenceValid: false });
    await system.request(system.apiKey).post('/alarms').send(testAlarmInput).expect(503);
    await system.request().get('/health').expect(503);
  });

  it('reports expiry in a heartbeat, then closes sockets with 4402', async () => {
    const system = await createTestSystem();
    const { client, token } = await system.addConnectedUser();

    await system.installLicence({ expiresAt: addDays(-1) });

    expect(await client.closed).toBe(4402);
    expect(client.getFrames('heartbeat').at(-1)?.licenceValid).toBe(false);
    const nextClient = await system.openSocket();
    nextClient.sendHello(token);
    expect(await nextClient.closed).toBe(4402);
  });

  it('works during the grace period', async () => {
    const system = await createTestSystem();
    await system.installLicence({ expiresAt: addDays(-1), graceDays: 2 });
    expect((await system.request().get('/health')).status).toBe(200);
  });

  it('is invalid if another key signed it', async () => {
    const system = await createTestSystem();
    const { privateKey } = await generateLicenceKeys();
    const licence = { organisation: 'Other', expiresAt: addDays(99), deviceLimit: 1, graceDays: 0 };
    const token = await issueLicence(licence, privateKey);

    await runTransaction(system.db, transaction => storeLicence(transaction, token));

    expect((await system.request().get('/health')).body.code).toBe('licenceInvalid');
  });

  it('refuses only new devices at the device limit', async () => {
    const system = await createTestSystem();
    await system.installLicence({ deviceLimit: 1 });
    await system.addUser({ username: 'anna' });
    await system.signIn('anna', 'known device');

    const { body } = await system.request().post('/auth/login').send(signInBody).expect(403);

    expect(body.code).toBe('deviceLimitReached');
    await system.signIn('anna', 'known device');
  });

  it('raises one alarm 30 days before expiry, and clears it on renewal', async () => {
    const system = await createTestSystem();
    await system.startServer();
    const { client } = await system.addConnectedUser({ groupNames: ['technicians'] });

    await system.installLicence({ expiresAt: addDays(29) });
    const { alarm } = await client.waitForFrame('alarm.new');
    await system.installLicence();
    await client.waitForFrame('alarm.cleared');

    expect(alarm).toMatchObject({ type: 'it', messageText: { key: 'licenceExpiring' } });
    expect(client.getFrames('alarm.new')).toHaveLength(1);
  });
});
