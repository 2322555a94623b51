import { describe, expect, it } from 'vitest';
import { createSchemaParser } from '../src/api/apiDocument.js';
import { runTransaction } from '../src/db/database.js';
import { createGuest, newGuestSchema } from '../src/guests/guests.js';
import { getAccount, setAccountDisabled } from '../src/staff/accounts.js';
import { createTestSystem } from './support/testSystem.js';

const parseSignIn = createSchemaParser('SignInSuccess');

async function signInGuest() {
  const system = await createTestSystem();
  const { username, pin } = await createGuest(system.db, { name: 'Room 214', hours: 24 });
  const signIn = () => system.request().post('/auth/login').send({ username, pin, deviceId: 'a' });
  const session = parseSignIn((await signIn()).body);
  return { system, signIn, session, client: await system.connect(session) };
}

describe('guest accounts', () => {
  it('can start the baby phone', async () => {
    const { system, session } = await signInGuest();

    const agent = system.request(session.token);
    const response = await agent.put('/baby-phone/listener').send({ location: '' });

    expect([session.user.isGuest, response.status]).toEqual([true, 200]);
  });

  it('gets 403 for other operations', async () => {
    const { system, session } = await signInGuest();

    for (const path of ['/voice/channels', '/directory', '/alarms']) {
      const response = await system.request(session.token).get(path);
      expect(response.body).toMatchObject({ status: 403, code: 'guestForbidden' });
    }
  });

  it('has other actions refused', async () => {
    const { client } = await signInGuest();

    const result = await client.sendAction({ type: 'duty.set', isOnDuty: false });

    expect(result).toMatchObject({ status: 'refused', code: 'guestForbidden' });
  });

  it('is signed out at its expiry, and cannot sign in again', async () => {
    const { system, signIn, client } = await signInGuest();

    await system.db.query(`UPDATE users SET guest_expires_at = guest_expires_at - interval '24 h'`);

    expect(await client.closed).toBe(4401);
    await signIn().expect(401);
  });

  it('cannot be enabled after its expiry', async () => {
    const { system, session } = await signInGuest();
    await system.db.query('UPDATE users SET guest_expires_at = now()');
    const account = await getAccount(system.db, session.user.username);

    const enabling = runTransaction(system.db, transaction =>
      setAccountDisabled(transaction, account, false),
    );

    await expect(enabling).rejects.toThrow('has expired');
  });

  it.each(['0', '1.5', '2161', 'two'])('refuses %s hours', hours => {
    expect(newGuestSchema.safeParse({ name: 'Room 214', hours }).success).toBe(false);
  });
});
