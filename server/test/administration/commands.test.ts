import { describe, expect, it, vi } from 'vitest';
import { stringify } from 'yaml';
import { listSiteChanges } from '../../src/site/siteChanges.js';
import { readSite } from '../../src/site/siteStore.js';
import { runCli, writeTemporaryFile } from '../support/processes.js';
import { testSite } from '../support/testSite.js';
import { createTestSystem, TEST_PIN, type TestSystem } from '../support/testSystem.js';
import { createWardSystem } from '../support/wardSystem.js';

vi.setConfig({ testTimeout: 120_000 });

describe('accounts', () => {
  it('signs a disabled user out and returns their acknowledged alarm to colleagues', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);

    await runCli(system.environment, ['user', 'disable', anna.username]);

    expect(await anna.client.closed).toBe(4401);
    expect(
      (await ben.client.waitForAlarm(id, alarm => alarm.signalRound === 2)).responders,
    ).toEqual([]);
    await expect(system.signIn(anna.username)).rejects.toThrow('401');
  });

  it('resets the PIN of a throttled user, and ends their sessions', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser({ username: 'anna' });
    const postSignIn = (pin: string) =>
      system.request().post('/auth/login').send({ username: 'anna', pin, deviceId: 'A' });
    for (let count = 0; count < 5; count++) await postSignIn('9999').expect(401);

    await runCli(system.environment, ['user', 'reset-pin', 'Anna'], '0077\n');

    expect(await client.closed).toBe(4401);
    await postSignIn(TEST_PIN).expect(401);
    await postSignIn('0077').expect(200);
  });

  it('adds a user on duty to the active alarms of their new group', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser({ username: 'anna', extension: '410' });
    const { id } = await system.raiseAlarm();

    await runCli(system.environment, ['user', 'update', 'anna', '--group', 'Ward']);

    await client.waitForAlarm(id);
    expect(client.getFrames('profile').at(-1)?.user).toMatchObject({
      groupNames: ['ward'],
      extension: '410',
      isOnDuty: true,
    });
  });

  function reportAppVersion(system: TestSystem, token: string, appVersion: string) {
    return system
      .request(token)
      .put('/device-status')
      .send({ appVersion, failedChecks: [] })
      .expect(204);
  }

  it("replaces control characters in a device's app version", async () => {
    const system = await createTestSystem();
    const { token } = await system.addSignedInUser({ username: 'anna' });
    await reportAppVersion(system, token, '0.9\u001b[2J');

    const listing = await runCli(system.environment, ['device', 'list', 'anna']);

    expect(listing).toContain('0.9 [2J');
  });

  it("revokes one device, frees its licence count and keeps the user's other device", async () => {
    const system = await createTestSystem();
    await system.installLicence({ deviceLimit: 2 });
    const lostPhone = await system.addConnectedUser({ username: 'anna' });
    const otherPhone = await system.signIn('anna');
    await reportAppVersion(system, lostPhone.token, '0.9-lost');
    const listing = await runCli(system.environment, ['device', 'list', 'anna']);
    const lostDeviceId = /^(\w+) .*0\.9-lost/m.exec(listing)?.[1] ?? '';

    await runCli(system.environment, ['device', 'revoke', lostDeviceId]);

    expect(await lostPhone.client.closed).toBe(4401);
    await system.connect(otherPhone);
    await system.signIn('anna');
  });

  it('revokes an API key by its name', async () => {
    const system = await createTestSystem();
    await runCli(system.environment, ['api-key', 'revoke', 'Test source']);
    await expect(system.raiseAlarm()).rejects.toThrow('401');
  });
});

describe('site apply --dry-run', () => {
  it('shows the changes and applies nothing', async () => {
    const system = await createTestSystem();
    const file = await writeTemporaryFile(
      stringify({ ...testSite, name: 'Clinic', groups: [{ name: 'icu' }, ...testSite.groups] }),
    );

    const output = await runCli(system.environment, ['site', 'apply', '--dry-run', file]);

    expect(output.split('\n').slice(0, -1).sort()).toEqual([
      '+ groups.icu',
      '~ name: "Test Hospital" -> "Clinic"',
    ]);
    expect((await readSite(system.db)).site.name).toBe('Test Hospital');
  });

  it('hides secrets', () => {
    const createSite = (secret: string) => ({
      voice: { turn: { secret } },
      connectors: [
        { name: 'Bus', password: secret, url: `mqtts://user:${secret}@bus.example?key=${secret}` },
      ],
    });
    const changes = listSiteChanges(createSite('hunter1'), createSite('hunter2'));
    expect(changes).toHaveLength(3);
    expect(changes.join()).not.toContain('hunter');
  });
});

it('shows the recipients of each step in route test, and raises nothing', async () => {
  const system = await createTestSystem();
  await system.addUser({ username: 'anna', groupNames: ['ward'] });
  await system.addConnectedUser({ username: 'sam', groupNames: ['supervisors'] });

  const output = await runCli(system.environment, [
    'route',
    'test',
    '--type',
    'nurse',
    '--priority',
    '3',
  ]);

  expect(output).toMatch(
    /nurse, selected by rule 1[^]*anna +off duty[^]*escalates at once[^]*Step 2, after 0 s[^]*sam +receives it/,
  );
  expect((await system.db.query('SELECT FROM alarms')).rowCount).toBe(0);
});

describe('monitoring', () => {
  async function createMonitoredSystem() {
    const system = await createTestSystem({
      environment: { SERVER_NAME: 'klaxa-1' },
      site: { connectors: [{ name: 'Monitoring', protocol: 'alertmanager' }] },
    });
    const anna = await system.addConnectedUser({ username: 'anna', groupNames: ['ward'] });
    await system.addSignedInUser({ username: 'ben', groupNames: ['ward'] });
    await system
      .request(anna.token)
      .put('/device-status')
      .send({ appVersion: '1.2.3', failedChecks: ['alarmVolume'] })
      .expect(204);
    await system.raiseAlarm();
    await system.db.query(
      `INSERT INTO server_instances VALUES ('klaxa-2', now(), now() - interval '16 s', 7, true)`,
    );
    return system;
  }

  it('shows servers, sources, groups and devices in status', async () => {
    const output = await runCli((await createMonitoredSystem()).environment, ['status']);

    expect(output).toMatch(/klaxa-1 +up.*\nklaxa-2 +DOWN/);
    expect(output).toMatch(/Monitoring +alertmanager +running/);
    expect(output).toMatch(/Test source +\S+Z +\S+Z/);
    expect(output).toMatch(/ward +- +2 +anna +ben/);
    expect(output).toMatch(/anna +signed in +1\.2\.3 .*alarmVolume/);
  });

  it('serves the same state as Prometheus metrics', async () => {
    const system = await createMonitoredSystem();

    const { text } = await system
      .request(system.apiKey)
      .get('/metrics')
      .expect('Content-Type', /^text\/plain/)
      .expect(200);

    expect(text.split('\n')).toEqual(
      expect.arrayContaining([
        'klaxa_connections 1',
        'klaxa_alarms_unanswered{type="nurse"} 1',
        'klaxa_alarms_active{type="fire"} 0',
        'klaxa_group_on_duty_users{group="ward",reachable="false"} 1',
        'klaxa_server_up{server="klaxa-2"} 0',
        'klaxa_devices_not_ready 1',
        expect.stringMatching(/^process_cpu_seconds_total /),
      ]),
    );
  });
});
