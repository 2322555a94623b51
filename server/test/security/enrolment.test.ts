import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { createEnrolmentCode } from '../../src/auth/enrolment.js';
import { runTransaction } from '../../src/db/database.js';
import { createGuest } from '../../src/guests/guests.js';
import { listDevices, revokeDevice } from '../../src/staff/devices.js';
import { createTestSystem, startTestSystem, TEST_PIN } from '../support/testSystem.js';

// The test client is the trusted proxy. Its header names documentation addresses, which nothing contacts.
const { system, stop } = await startTestSystem({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
afterAll(stop);
const standby = await system.startServer();

const INTERNET_ADDRESS = '203.0.113.7';
const SITE_ADDRESS = '10.1.2.3';

function postSignIn(forwardedFor: string, fields: object, server = system.server) {
  return system
    .request(undefined, server)
    .post('/auth/login')
    .set('X-Forwarded-For', forwardedFor)
    .send({ pin: TEST_PIN, deviceId: randomUUID(), ...fields });
}

async function addUserWithCode() {
  const { id, username } = await system.addUser();
  return { id, username, enrolmentCode: (await createEnrolmentCode(system.db, id, 1)).code };
}

describe("a device's first sign-in", () => {
  it.each([SITE_ADDRESS, '::ffff:192.168.0.9', 'fd12::1', '172.31.0.1:50312'])(
    'succeeds from %s',
    async address => {
      await postSignIn(address, { username: (await system.addUser()).username }).expect(200);
    },
  );

  it.each([
    INTERNET_ADDRESS,
    '172.32.0.1',
    '2001:db8::1',
    'unknown',
    `${SITE_ADDRESS}, ${INTERNET_ADDRESS}`,
    `${INTERNET_ADDRESS}, ${SITE_ADDRESS}`,
  ])('needs a code with X-Forwarded-For: %s', async forwardedFor => {
    const { username } = await system.addUser();
    await postSignIn(forwardedFor, { username }).expect(403, /enrolmentRequired/);
  });

  it.each(['X-Forwarded-For', 'X-Real-IP', 'Forwarded'])(
    'needs a code if a proxy outside TRUSTED_PROXIES sets %s',
    async header => {
      const directSystem = await createTestSystem();
      const body = {
        username: (await directSystem.addUser()).username,
        pin: TEST_PIN,
        deviceId: 'A',
      };
      await directSystem
        .request()
        .post('/auth/login')
        .set(header, SITE_ADDRESS)
        .send(body)
        .expect(403);
    },
  );

  it("follows the site file's networks", async () => {
    const campusSystem = await createTestSystem({ site: { networks: ['198.51.100.0/24'] } });
    const body = {
      username: (await campusSystem.addUser()).username,
      pin: TEST_PIN,
      deviceId: 'A',
    };
    await campusSystem.request().post('/auth/login').send(body).expect(403);
    await campusSystem.applySite({ networks: ['127.0.0.1'] });
    await campusSystem.request().post('/auth/login').send(body).expect(200);
  });

  it('neither tests a PIN nor throttles the account from outside', async () => {
    const { username } = await system.addUser();
    const correctPin = await postSignIn(INTERNET_ADDRESS, { username });
    for (let count = 0; count < 6; count++) {
      await postSignIn(INTERNET_ADDRESS, { username, pin: '0000' }).expect(403, correctPin.body);
    }
    await postSignIn(SITE_ADDRESS, { username }).expect(200);
  });
});

describe('an enrolment code', () => {
  it('stays valid after a wrong PIN', async () => {
    const { username, enrolmentCode } = await addUserWithCode();
    await postSignIn(INTERNET_ADDRESS, { username, enrolmentCode, pin: '0000' }).expect(401);
    await postSignIn(INTERNET_ADDRESS, { username, enrolmentCode }).expect(200);
  });

  it('is accepted in lower case, with spaces and with "o" for "0"', async () => {
    const { username, enrolmentCode } = await addUserWithCode();
    const typedCode = enrolmentCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o');
    await postSignIn(INTERNET_ADDRESS, { username, enrolmentCode: typedCode }).expect(200);
  });

  it('enrols one device when both servers receive it at once', async () => {
    const user = await addUserWithCode();
    const responses = await Promise.all(
      [system.server, standby].map(server => postSignIn('203.0.113.8', user, server)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it('is refused for another user', async () => {
    const { enrolmentCode } = await addUserWithCode();
    const { username } = await system.addUser();
    await postSignIn('203.0.113.9', { username, enrolmentCode }).expect(
      403,
      /enrolmentCodeInvalid/,
    );
  });

  it('is refused after its expiry', async () => {
    const user = await addUserWithCode();
    await system.db.query('UPDATE enrolment_codes SET expires_at = now() WHERE user_id = $1', [
      user.id,
    ]);
    await postSignIn('203.0.113.10', user).expect(403, /enrolmentCodeInvalid/);
  });

  it('is throttled after five failures from one IPv6 prefix, across both servers', async () => {
    const user = await addUserWithCode();
    for (let index = 1; index <= 5; index++) {
      const server = index % 2 ? standby : system.server;
      await postSignIn(`2001:db8:5::${index}`, { ...user, enrolmentCode: 'AAAA' }, server).expect(
        403,
      );
    }
    await postSignIn('2001:db8:5::99', user).expect(429);
  });
});

describe('an enrolled device', () => {
  async function enrolDevice() {
    const { id, username } = await system.addUser();
    const deviceId = randomUUID();
    await postSignIn(SITE_ADDRESS, { username, deviceId }).expect(200);
    return { id, colleagueFields: { username: (await system.addUser()).username, deviceId } };
  }

  it('signs in from outside, for a colleague too', async () => {
    await postSignIn(INTERNET_ADDRESS, (await enrolDevice()).colleagueFields).expect(200);
  });

  it('needs a code after it is revoked', async () => {
    const { id, colleagueFields } = await enrolDevice();
    const [device] = await listDevices(system.db, id);
    await runTransaction(system.db, transaction =>
      revokeDevice(transaction, device?.reference ?? ''),
    );
    await postSignIn(INTERNET_ADDRESS, colleagueFields).expect(403);
  });

  it('needs a code after its only user is disabled', async () => {
    const { id, colleagueFields } = await enrolDevice();
    await system.db.query('UPDATE users SET disabled_at = now() WHERE id = $1', [id]);
    await postSignIn(INTERNET_ADDRESS, colleagueFields).expect(403);
  });

  it("is not enrolled for staff by a guest's sign-in", async () => {
    const guest = { ...(await createGuest(system.db, { name: 'Guest', hours: 1 })), deviceId: 'G' };
    await postSignIn(SITE_ADDRESS, guest).expect(200);
    await postSignIn(INTERNET_ADDRESS, guest).expect(200);
    const { username } = await system.addUser();
    await postSignIn(INTERNET_ADDRESS, { username, deviceId: 'G' }).expect(403);
  });
});

it('throttles the address that the proxy saw, whatever the client prepends', async () => {
  const { username } = await system.addUser();
  await postSignIn('10.9.9.9', { username: 'first' }).expect(401);
  await system.db.query(
    `UPDATE sign_in_failures SET failure_count = 99 WHERE key = 'address:10.9.9.9'`,
  );
  await postSignIn('10.9.9.9:40000', { username: 'second' }).expect(401);

  await postSignIn('10.1.1.1, 10.9.9.9', { username }, standby).expect(429);
  await postSignIn('10.1.1.1', { username }, standby).expect(200);
});
