import { describe, expect, it } from 'vitest';
import { queryOne, queryRows } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { createTestSystem, TEST_PIN, type TestSystem } from './support/testSystem.js';

function postSignIn(system: TestSystem, username: string, pin: string, server = system.server) {
  return system
    .request(undefined, server)
    .post('/auth/login')
    .send({ username, pin, deviceId: 'A' });
}

describe('sign-in', () => {
  it('returns the user and the system with its servers', async () => {
    const servers = [
      { name: 'A', role: 'primary', url: 'https://a.example/alarm' },
      { name: 'B', role: 'standby', url: 'https://b.example', externalUrl: 'https://c.example' },
    ] as const;
    const system = await createTestSystem({ site: { servers: [...servers] } });
    await system.addUser({ username: 'jürgen', groupNames: ['ward'] });

    const { body } = await postSignIn(system, 'jürgen', TEST_PIN).expect(200);

    expect(body.user).toMatchObject({ username: 'jürgen', groupNames: ['ward'], isOnDuty: true });
    expect(body.system).toMatchObject({ name: 'Test Hospital', servers });
    expect((await system.request().get('/system')).body.systemId).toBe(body.system.id);
  });

  it('ignores the letter case, padding and Unicode form of a username', async () => {
    const system = await createTestSystem();
    await system.addUser({ username: 'jürgen' });

    const { body } = await postSignIn(system, ' JU\u0308RGEN ', TEST_PIN).expect(200);

    expect(body.user.username).toBe('jürgen');
  });

  it('gives the same 401 for a wrong PIN and an unknown username', async () => {
    const system = await createTestSystem();
    await system.addUser({ username: 'anna' });
    const wrongPin = await postSignIn(system, 'anna', '0000').expect(401);
    const unknownUser = await postSignIn(system, 'nobody', TEST_PIN).expect(401);
    expect(unknownUser.body).toEqual(wrongPin.body);
  });

  it('stores no secret in the database in plain text', async () => {
    const system = await createTestSystem();
    const { token } = await system.addConnectedUser();

    const rows = await queryRows(system.db, 'SELECT * FROM users, sessions, api_keys');

    expect(rows[0]?.pin_hash).toMatch(/^\$argon2id\$/);
    for (const secret of [token, system.apiKey, `"${TEST_PIN}"`]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });

  it('logs requests without their secrets and alarm text', async () => {
    const lines: string[] = [];
    const logger = createLogger('trace', { write: line => lines.push(line) });
    const system = await createTestSystem({ logger });

    const { token } = await system.addConnectedUser({ groupNames: ['ward'] });
    await system.raiseAlarm({ message: 'Confidential' });
    await system.request(token).get('/unknown?query=Confidential').expect(404);

    expect(lines.join()).toContain('/auth/login');
    for (const secret of [token, system.apiKey, `"${TEST_PIN}"`, 'Confidential']) {
      expect(lines.join()).not.toContain(secret);
    }
  });
});

describe('throttling', () => {
  it('reveals five outcomes of parallel guesses across both servers', async () => {
    const system = await createTestSystem();
    const servers = [system.server, await system.startServer()];
    await system.addUser({ username: 'anna' });

    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        postSignIn(system, 'anna', String(1000 + index), servers[index % 2]),
      ),
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
    await postSignIn(system, 'Anna', TEST_PIN).expect(429).expect('Retry-After', /^\d+$/);
  });

  async function throttleSignIn() {
    const system = await createTestSystem();
    const { token } = await system.addSignedInUser({ username: 'anna' });
    const endDelay = () => system.db.query('UPDATE sign_in_failures SET blocked_until = now()');
    for (let count = 0; count < 5; count++) await postSignIn(system, 'anna', '0000').expect(401);
    return { system, token, endDelay };
  }

  it('increases the delay after a further failure', async () => {
    const { system, endDelay } = await throttleSignIn();
    await endDelay();
    await postSignIn(system, 'anna', '0000').expect(401);

    const { body } = await postSignIn(system, 'anna', TEST_PIN).expect(429);

    expect(body.retryAfterSec).toBeGreaterThan(30);
  });

  it("keeps the user's existing session", async () => {
    const { system, token } = await throttleSignIn();

    await system.request(token).get('/templates').expect(200);
  });

  it('resets the failure count on success', async () => {
    const { system, endDelay } = await throttleSignIn();
    await endDelay();
    await postSignIn(system, 'anna', TEST_PIN).expect(200);

    await postSignIn(system, 'anna', '0000').expect(401);

    await postSignIn(system, 'anna', TEST_PIN).expect(200);
  });

  it('blocks an address after 100 failures, whatever X-Forwarded-For says', async () => {
    const system = await createTestSystem();
    await postSignIn(system, 'first', '0000').expect(401);
    await system.db.query(`UPDATE sign_in_failures SET failure_count = 99 WHERE key ~ '^address'`);
    await postSignIn(system, 'second', '0000').expect(401);

    const response = await postSignIn(system, 'third', '0000').set('X-Forwarded-For', '192.0.2.1');

    expect(response.status).toBe(429);
  });

  it('signs in 200 staff behind one address at once', async () => {
    const system = await createTestSystem();
    const { id } = await system.raiseAlarm();
    const users = await Promise.all(
      Array.from({ length: 200 }, () => system.addUser({ groupNames: ['ward'] })),
    );

    await Promise.all(users.map(user => system.signIn(user.username)));

    expect((await system.getAlarm(id)).recipientCount).toBe(200);
  });
});

describe('sessions', () => {
  it('closes the sockets on both servers with 4401 on sign-out', async () => {
    const system = await createTestSystem();
    const user = await system.addConnectedUser();
    const standbyClient = await system.connect(user, { server: await system.startServer() });

    await system.request(user.token).post('/auth/logout').expect(204);

    expect(await Promise.all([user.client.closed, standbyClient.closed])).toEqual([4401, 4401]);
    await system.request(user.token).post('/test-alarms').expect(401);
  });

  it('renews a session while its socket answers heartbeats', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser();
    await system.db.query(
      `UPDATE sessions SET last_used_at = now() - interval '29 days',
         expires_at = now() + interval '1 day'`,
    );

    client.send({ type: 'heartbeat' });

    const statement = `SELECT expires_at > now() + interval '29 days' AS "isRenewed" FROM sessions`;
    await expect.poll(() => queryOne(system.db, statement)).toEqual({ isRenewed: true });
  });

  it('refuses an expired session', async () => {
    const system = await createTestSystem();
    const { token } = await system.addSignedInUser();
    await system.db.query('UPDATE sessions SET expires_at = now()');
    expect((await system.request(token).post('/test-alarms')).status).toBe(401);
  });

  it('does not report a database error as a refused session', async () => {
    const system = await createTestSystem({ logger: createLogger('silent') });
    const { token } = await system.addSignedInUser();
    await system.db.query('ALTER VIEW live_sessions RENAME TO unavailable');
    const client = await system.openSocket();

    client.sendHello(token);

    expect(await client.closed).toBe(1013);
    await system.request(token).post('/test-alarms').expect(500);
  });
});

describe('CORS', () => {
  it('allows only the configured origins', async () => {
    const system = await createTestSystem({
      environment: { CORS_ORIGINS: 'http://localhost:5173/' },
    });
    const getAllowedOrigin = async (origin: string) =>
      (await system.request().options('/auth/login').set('Origin', origin)).get(
        'Access-Control-Allow-Origin',
      );
    expect(await getAllowedOrigin('http://localhost:5173')).toBe('http://localhost:5173');
    expect(await getAllowedOrigin('http://other.example')).toBeUndefined();
  });
});
