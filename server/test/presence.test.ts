import { describe, expect, it } from 'vitest';
import { queryOne, runTransaction } from '../src/db/database.js';
import { markSilentUsersUnreachable, recordUptime } from '../src/presence/presence.js';
import type { TestClient } from './support/testClient.js';
import { createTestSystem, type TestSystem } from './support/testSystem.js';
import { createWardSystem, listTimeline } from './support/wardSystem.js';

async function isReachable(system: TestSystem, userId: string): Promise<boolean> {
  const statement = 'SELECT is_reachable AS value FROM user_presence WHERE user_id = $1';
  return (await queryOne<{ value: boolean }>(system.db, statement, [userId])).value;
}

/** Leaves the socket open, stops its heartbeats, and lets 31 s pass for this user. */
async function silenceUser(system: TestSystem, user: { id: string; client: TestClient }) {
  user.client.answersHeartbeats = false;
  user.client.send({ type: 'ping', sequence: 1 });
  await user.client.waitForFrame('pong');
  await system.db.query(
    `UPDATE user_presence SET last_seen_at = now() - interval '31 seconds' WHERE user_id = $1`,
    [user.id],
  );
  await expect.poll(() => isReachable(system, user.id)).toBe(false);
}

describe('reachability', () => {
  it('records the missed delivery and escalates at once if nobody is reachable', async () => {
    const { system, anna, ben, supervisor } = await createWardSystem();
    await Promise.all([silenceUser(system, anna), silenceUser(system, ben)]);

    const { id } = await system.raiseAlarm();

    expect((await supervisor.client.waitForAlarm(id)).recipientCount).toBe(3);
    expect((await system.getAlarm(id)).timeline).toMatchObject([
      { type: 'created' },
      { type: 'undelivered', userCount: 2 },
      { type: 'escalated', cause: 'unreachable' },
    ]);
  });

  it('escalates when the last reachable user of the step stops sending heartbeats', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    anna.client.send({ type: 'receipt', alarmIds: [id] });

    await silenceUser(system, anna);
    expect(await listTimeline(system, id)).toEqual(['created', 'delivered']);
    await silenceUser(system, ben);

    const expectedTimeline = ['created', 'delivered', 'undelivered', 'escalated:unreachable'];
    expect(await listTimeline(system, id)).toEqual(expectedTimeline);
  });

  it('marks a user reachable again on the next heartbeat', async () => {
    const system = await createTestSystem();
    const user = await system.addConnectedUser();
    await silenceUser(system, user);

    user.client.send({ type: 'heartbeat' });

    await expect.poll(() => isReachable(system, user.id)).toBe(true);
  });

  it('does not count server downtime', async () => {
    const system = await createTestSystem();
    const [recent, silent] = await Promise.all([
      system.addConnectedUser(),
      system.addConnectedUser(),
    ]);
    await system.stopServer();
    await system.db.query(`UPDATE service_uptime SET last_heartbeat_at = now() - interval '600 s'`);
    const statement = `UPDATE user_presence SET last_seen_at = now() - $2::interval WHERE user_id = $1`;
    await system.db.query(statement, [recent.id, '601 s']);
    await system.db.query(statement, [silent.id, '640 s']);

    expect(await runTransaction(system.db, markSilentUsersUnreachable)).toEqual([]);
    await runTransaction(system.db, recordUptime);
    expect(await runTransaction(system.db, markSilentUsersUnreachable)).toEqual([silent.id]);
  });
});

describe('duty', () => {
  it('sends no new alarm off duty, and the active ones on coming on duty', async () => {
    const { system, anna } = await createWardSystem();
    await anna.client.sendAction({ type: 'duty.set', isOnDuty: false });
    await anna.client.waitForFrame('profile', frame => !frame.user.isOnDuty);
    const { id, recipientCount } = await system.raiseAlarm();
    expect(recipientCount).toBe(1);

    await anna.client.sendAction({ type: 'duty.set', isOnDuty: true });

    const { alarm } = await anna.client.waitForFrame('alarm.new');
    expect(alarm).toMatchObject({ id, version: 2, recipientCount: 2 });
  });

  it('adds a user who signs in to the active alarms of their groups', async () => {
    const system = await createTestSystem();
    const { id } = await system.raiseAlarm();
    const { client } = await system.addConnectedUser({ groupNames: ['ward'] });
    expect(client.getAlarm(id)).toBeDefined();
  });

  it('withdraws acknowledgements on going off duty', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);

    await anna.client.sendAction({ type: 'duty.set', isOnDuty: false });

    expect((await ben.client.waitForAlarm(id, alarm => alarm.signalRound === 2)).state).toBe('new');
  });

  it('escalates when the last user of the step signs out', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);

    for (const { token } of [ben, anna])
      await system.request(token).post('/auth/logout').expect(204);

    const expectedEntries = ['withdrawn', 'reopened', 'escalated:unreachable'];
    expect((await listTimeline(system, id)).slice(2)).toEqual(expectedEntries);
  });

  it('keeps a user on duty who signs out of one of two devices', async () => {
    const system = await createTestSystem();
    const phone = await system.addConnectedUser({ groupNames: ['ward'] });
    const tablet = await system.signIn(phone.username);

    await system.request(tablet.token).post('/auth/logout').expect(204);

    expect((await system.raiseAlarm()).recipientCount).toBe(1);
  });
});
