import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../src/db/database.js';
import { sendHeartbeat } from '../src/realtime/heartbeat.js';
import { sendToUsers } from '../src/realtime/topics.js';
import { createTestSystem, testAlarmInput } from './support/testSystem.js';

describe('delivery', () => {
  it('shows an acknowledgement to a recipient on the other server', async () => {
    const system = await createTestSystem();
    const standby = await system.startServer();
    const anna = await system.addConnectedUser({ name: 'Anna', groupNames: ['ward'] });
    const ben = await system.addConnectedUser({ groupNames: ['ward'] }, standby);

    const { id } = await system.raiseAlarm();
    await ben.client.waitForFrame('alarm.new', frame => frame.id === id);
    const result = await anna.client.respond('ack', id);

    expect(result).toMatchObject({ status: 'applied', alarm: { ownResponse: 'acknowledged' } });
    const alarm = await ben.client.waitForAlarm(id, ({ state }) => state === 'acknowledged');
    expect(alarm.responders).toEqual([{ id: anna.id, name: 'Anna' }]);
    expect(alarm.ownResponse).toBeUndefined();
  });

  it.each([
    ['fits into a notification', 'Smoke in "Lab 2"\nKeep \\ out\u0000'],
    ['exceeds the NOTIFY limit', '火'.repeat(2000)],
  ])('sends a new alarm that %s as it is stored', async (_size, message) => {
    const system = await createTestSystem();
    const user = await system.addConnectedUser(
      { groupNames: ['ward'] },
      await system.startServer(),
    );
    const plant = { instructions: Array(3).fill(message.slice(0, 500)) };

    const { id } = await system.raiseAlarm({ message, plant, lat: 47.3769, lng: 8.5417 });
    const { alarm } = await user.client.waitForFrame('alarm.new');

    const { timeline, ...storedAlarm } = (await system.request(user.token).get(`/alarms/${id}`))
      .body;
    expect(alarm).toEqual(storedAlarm);
  });

  it('sends an alarm that is raised and cleared in one transaction as cleared', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser({ groupNames: ['ward'] });
    const { alarms } = system.server.context;

    await runTransaction(system.db, async transaction => {
      const { alarm } = await alarms.raise(transaction, { ...testAlarmInput, source: 'Test' });
      await alarms.clear(transaction, alarm.id);
    });

    expect((await client.waitForFrame('alarm.cleared')).alarm.version).toBe(2);
  });

  it('sends nothing to a user outside the groups', async () => {
    const system = await createTestSystem();
    await system.addConnectedUser({ groupNames: ['ward'] });
    const guard = await system.addConnectedUser({ groupNames: ['security'] });

    const nurseCall = await system.raiseAlarm();
    const fire = await system.raiseAlarm({ type: 'fire' });
    await guard.client.waitForAlarm(fire.id);

    expect(guard.client.getAlarm(nurseCall.id)).toBeUndefined();
    await system.request(guard.token).get(`/alarms/${nurseCall.id}`).expect(404);
  });

  it('sends nothing for a transaction that rolls back', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser({ groupNames: ['ward'] });

    const failure = runTransaction(system.db, async transaction => {
      await system.server.context.alarms.raise(transaction, { ...testAlarmInput, source: 'Test' });
      throw new Error('rollback');
    });
    await expect(failure).rejects.toThrow('rollback');
    const { id } = await system.raiseAlarm();
    await client.waitForAlarm(id);

    expect(client.getFrames('alarm.new').map(frame => frame.id)).toEqual([id]);
  });

  it('aggregates receipts from recipients without changing the version', async () => {
    const system = await createTestSystem();
    const users = await Promise.all(
      [['security'], ['ward'], ['ward']].map(groupNames => system.addConnectedUser({ groupNames })),
    );
    const { id, version } = await system.raiseAlarm();

    for (const { client } of [...users, ...users]) {
      client.send({ type: 'receipt', alarmIds: [id, randomUUID()] });
    }
    for (const { client } of users) client.send({ type: 'ping', sequence: 1 });
    await Promise.all(users.map(({ client }) => client.waitForFrame('pong')));

    const alarm = await system.getAlarm(id);
    const entries = alarm.timeline.filter(entry => entry.type === 'delivered');
    expect(entries.reduce((sum, entry) => sum + (entry.userCount ?? 0), 0)).toBe(2);
    expect(alarm.version).toBe(version);
  });

  it('sends a frame above the NOTIFY limit to the other server', async () => {
    const system = await createTestSystem();
    const user = await system.addConnectedUser({}, await system.startServer());
    const frame = { type: 'error', code: 'large', detail: 'ü'.repeat(20_000) } as const;

    await sendToUsers(system.db, [user.id], frame);

    expect(await user.client.waitForFrame('error')).toEqual(frame);
  });

  it('delivers a test alarm to its caller only, and clears it on acknowledgement', async () => {
    const system = await createTestSystem();
    const { client, token } = await system.addConnectedUser({ groupNames: ['ward'] });
    await system.addConnectedUser({ groupNames: ['ward'] });

    await system.request(token).post('/test-alarms').expect(201);
    const { alarm } = await client.waitForFrame('alarm.new');

    expect(alarm).toMatchObject({ details: { isTest: true }, recipientCount: 1 });
    expect((await client.respond('ack', alarm.id)).alarm?.state).toBe('cleared');
  });
});

describe('heartbeat', () => {
  it('is sent without a request', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser();

    expect(await client.waitForFrame('heartbeat')).toMatchObject({ licenceValid: true });
  });

  it('fails, like /health, while the LISTEN connection is down', async () => {
    const system = await createTestSystem();
    await system.request().get('/health').expect(200, { status: 'ok' });

    await system.server.context.bus.stop();

    await expect(sendHeartbeat(system.server.context)).rejects.toThrow('LISTEN');
    await system.request().get('/health').expect(503);
  });

  it('closes sockets after a lost database connection, and then recovers', async () => {
    const system = await createTestSystem();
    const user = await system.addConnectedUser({ groupNames: ['ward'] });

    await system.db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );

    expect(await user.client.closed).toBe(1013);
    const missed = await system.raiseAlarm();
    await expect.poll(async () => (await system.request().get('/health')).status).toBe(200);
    const client = await system.connect(user);
    expect(client.getAlarm(missed.id)).toBeDefined();
    await client.waitForAlarm((await system.raiseAlarm()).id);
  });
});
