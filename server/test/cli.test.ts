import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { runCli, startServerProcess } from './support/processes.js';
import { TestClient } from './support/testClient.js';
import { createTestDatabase } from './support/testDatabase.js';
import { testSite } from './support/testSite.js';
import { createTestSystem, testAlarmInput } from './support/testSystem.js';

describe('CLI', { timeout: 240_000 }, () => {
  it('sets up a site from an empty database, through to an acknowledged alarm', async () => {
    const database = await createTestDatabase();
    const directory = await mkdtemp(join(tmpdir(), 'klaxa-cli-'));
    onTestFinished(() => database.drop());
    onTestFinished(() => rm(directory, { recursive: true }));
    const getPath = (name: string) => join(directory, name);
    const environment = {
      DATABASE_URL: database.url,
      LICENCE_PUBLIC_KEY_FILE: getPath('licence-public.pem'),
      PORT: '0',
    };
    await writeFile(getPath('site.yaml'), stringify(testSite));

    await Promise.all([runCli(environment, ['migrate']), runCli(environment, ['migrate'])]);
    await runCli({}, ['licence', 'keys', directory]);
    await runCli({}, [
      ...['licence', 'issue', '--private-key', getPath('licence-private.pem')],
      ...['--organisation', 'Clinic', '--expires', '2999-01-01', '--devices', '5'],
      ...['--output', getPath('licence.jwt')],
    ]);
    await runCli(environment, ['licence', 'install', getPath('licence.jwt')]);
    await runCli(environment, ['site', 'apply', getPath('site.yaml')]);
    await runCli(
      environment,
      ['user', 'add', 'Anna', '--name', 'Anna', '--group', 'Ward'],
      '0042\n',
    );
    const apiKey = await runCli(environment, ['api-key', 'create', 'Nurse call']);
    const { url } = await startServerProcess(environment);

    const credentials = { username: 'anna', pin: '0042', deviceId: 'phone' };
    const session = await supertest(url).post('/auth/login').send(credentials).expect(200);
    const client = await TestClient.open(url);
    client.sendHello(session.body.token);
    const alarm = await supertest(url)
      .post('/alarms')
      .auth(apiKey, { type: 'bearer' })
      .send(testAlarmInput)
      .expect(201);
    expect((await client.respond('ack', alarm.body.id)).alarm?.state).toBe('acknowledged');
  });

  it('stores an API key from standard input, repeatably', async () => {
    const system = await createTestSystem();
    const key = 'a-given-key-of-sufficient-length';
    const args = ['api-key', 'create', 'Panel', '--stdin'];
    await runCli(system.environment, args, `${key}\r\n`);
    await runCli(system.environment, args, key);

    const { body } = await system.request(key).post('/alarms').send(testAlarmInput).expect(201);

    expect(body.source).toBe('Panel');
  });

  it.each([
    [['user', 'add', 'ben', '--name', 'Ben', '--pin', '12'], '4 to 6 digits'],
    [['user', 'add', 'ben', '--name', 'Ben', '--pin', '1234', '--group', 'icu'], '"icu"'],
    [['user', 'add', 'ANNA', '--name', 'Anna', '--pin', '1234'], 'already exists'],
    [['licence', 'install', 'package.json'], 'not a licence'],
  ])('fails with the cause for %j', async (args, expectedMessage) => {
    const system = await createTestSystem();
    await system.addUser({ username: 'anna' });
    await expect(runCli(system.environment, args)).rejects.toThrow(expectedMessage);
  });
});
