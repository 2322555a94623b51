import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect as connectTls } from 'node:tls';
import { generate as generateCertificate } from 'selfsigned';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { loadConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { startServerProcess, writeTemporaryFile } from '../support/processes.js';
import { TestClient } from '../support/testClient.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createTestSystem, startTestSystem, testAlarmInput } from '../support/testSystem.js';

const { system, stop } = await startTestSystem();
afterAll(stop);

function createCertificate() {
  return generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
}

async function createTlsSettings() {
  const { cert, private: key } = await createCertificate();
  const settings = {
    TLS_CERT_FILE: await writeTemporaryFile(cert),
    TLS_KEY_FILE: await writeTemporaryFile(key),
  };
  return { cert, settings };
}

async function startServerWith(settings: Record<string, string>) {
  const config = loadConfig({ ...system.environment, ...settings });
  const server = await startServer(config, createLogger('silent'));
  onTestFinished(() => server.stop());
  return server;
}

/** Rejects unless the server's certificate is one of `trustedCertificates`. */
async function readFingerprint(url: string, trustedCertificates: string[]): Promise<string> {
  const socket = connectTls({
    host: '127.0.0.1',
    port: Number(new URL(url).port),
    ca: trustedCertificates,
  });
  await once(socket, 'secureConnect');
  const { fingerprint } = socket.getPeerCertificate();
  socket.destroy();
  return fingerprint;
}

describe('TLS', () => {
  it('serves HTTP and the socket at a sub-path', async () => {
    const { cert, settings } = await createTlsSettings();
    const server = await startServerWith({ ...settings, BASE_PATH: '/klaxa/' });
    expect(server.url).toMatch(/^https:.*\/klaxa$/);

    await system.request(undefined, server).get('/health').ca(cert).expect(200);
    const socket = new WebSocket(`${server.url}/realtime`, { ca: cert });
    await once(socket, 'open');
    socket.send('{"type":"ping"}');
    expect(String(await once(socket, 'message'))).toContain('helloRequired');
  });

  it('loads a renewed certificate on SIGHUP', async () => {
    const { cert, settings } = await createTlsSettings();
    const { child, url } = await startServerProcess({ ...system.environment, ...settings });
    const renewed = await createCertificate();
    await writeFile(settings.TLS_CERT_FILE, renewed.cert);
    await writeFile(settings.TLS_KEY_FILE, renewed.private);
    expect(await readFingerprint(url, [cert])).toBe(new X509Certificate(cert).fingerprint);

    child.kill('SIGHUP');

    await expect
      .poll(() => readFingerprint(url, [renewed.cert]))
      .toBe(new X509Certificate(renewed.cert).fingerprint);
  });

  it('keeps the old certificate if the new one does not match the key', async () => {
    const { cert, settings } = await createTlsSettings();
    const server = await startServerWith(settings);
    await writeFile(settings.TLS_CERT_FILE, (await createCertificate()).cert);

    await expect(server.reloadCertificate()).rejects.toThrow('TLS_CERT_FILE, TLS_KEY_FILE');

    expect(await readFingerprint(server.url, [cert])).toBe(new X509Certificate(cert).fingerprint);
  });
});

describe('BASE_PATH', () => {
  it('authenticates, validates and delivers below it', async () => {
    const server = await startServerWith({ BASE_PATH: '/it/alarm' });
    const { client } = await system.addConnectedUser({ groupNames: ['ward'] }, server);

    await system.request(undefined, server).post('/alarms').send(testAlarmInput).expect(401);
    await system.request(system.apiKey, server).post('/alarms').send({}).expect(400);
    await client.waitForAlarm((await system.raiseAlarm({}, server)).id);
  });

  it('also answers without it, for a proxy that removes the prefix', async () => {
    const server = await startServerWith({ BASE_PATH: '/he' });
    await system
      .request(undefined, { ...server, url: new URL(server.url).origin })
      .get('/health')
      .expect(200);
  });
});

it.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL: is required'],
  [{ DATABASE_URL: `${system.environment.DATABASE_URL}_missing` }, 'DATABASE_URL: database'],
  [{ PORT: '70000' }, 'PORT'],
  [{ PORT: new URL(system.server.url).port }, 'HOST, PORT: listen EADDRINUSE'],
  [{ LICENCE_PUBLIC_KEY_FILE: 'package.json' }, 'LICENCE_PUBLIC_KEY_FILE'],
  [{ TLS_CERT_FILE: 'package.json' }, 'TLS_KEY_FILE: is required'],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'package.json' }, 'TLS_CERT_FILE: ENOENT'],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, 'TLS_CERT_FILE, TLS_KEY_FILE'],
  [{ BASE_PATH: 'klaxa' }, 'BASE_PATH'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ TRUSTED_PROXIES: '10.0.0.1, 0.0.0.0/0' }, 'TRUSTED_PROXIES'],
])('refuses to start and names the setting in case %#', async (settings, expectedMessage) => {
  await expect(startServerWith(settings)).rejects.toThrow(expectedMessage);
});

it('applies each migration once when two servers migrate together', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const runMigrations = () => migrateDatabase(database.url, createLogger('silent'));

  const appliedNames = await Promise.all([runMigrations(), runMigrations()]);

  expect(appliedNames.filter(names => names.length > 0)).toHaveLength(1);
});

it('closes its sockets with 1001 and exits with 0 on SIGTERM', async () => {
  const { token } = await system.addSignedInUser();
  const { child, url } = await startServerProcess(system.environment);
  const client = await TestClient.open(url);
  client.sendHello(token);
  await client.waitForFrame('sync');

  child.kill('SIGTERM');

  expect(await Promise.all([client.closed, once(child, 'exit')])).toEqual([1001, [0, null]]);
});

it('sends a renewed licence to connected phones', async () => {
  const ownSystem = await createTestSystem();
  const { client } = await ownSystem.addConnectedUser();
  await ownSystem.installLicence({ organisation: 'Renewed' });
  await client.waitForFrame('profile', frame => frame.system.licence?.organisation === 'Renewed');
  expect(client.socket.readyState).toBe(client.socket.OPEN);
});
