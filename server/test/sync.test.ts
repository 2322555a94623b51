import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../src/db/database.js';
import { createTestSystem, testAlarmInput } from './support/testSystem.js';

describe('sync', () => {
  it('returns changed listed alarms and unlisted active ones', async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser({ groupNames: ['ward'] });
    const unchanged = await system.raiseAlarm();
    const cleared = await system.raiseAlarm();
    const unlisted = await system.raiseAlarm();
    const unlistedCleared = await system.raiseAlarm();
    for (const { id } of [cleared, unlistedCleared]) {
      await system.request(system.apiKey).post(`/alarms/${id}/clear`).expect(200);
    }

    const alarmVersions = { [unchanged.id]: unchanged.version, [cleared.id]: cleared.version };
    const client = await system.connect(user, { hello: { alarmVersions } });

    const { alarms, discardIds } = await client.waitForFrame('sync');
    expect(alarms.map(alarm => alarm.id).sort()).toEqual([cleared.id, unlisted.id].sort());
    expect(client.getAlarm(cleared.id)?.state).toBe('cleared');
    expect(discardIds).toEqual([]);
  });

  it('gives each of several concurrent handshakes its own records', async () => {
    const system = await createTestSystem();
    const groupNames = ['ward', 'security', 'technicians'];
    const members = await Promise.all(
      groupNames.map(async groupName => {
        const user = await system.addSignedInUser({ groupNames: [groupName] });
        const audience = { groupNames: [groupName] };
        const alarm = await system.raiseAlarm(audience);
        const taskInput = { title: groupName, description: 'Check', ...audience };
        await system.request(system.apiKey).post('/tasks').send(taskInput).expect(201);
        return { user, alarm, groupName, client: await system.openSocket() };
      }),
    );
    const alarmVersions = Object.fromEntries(members.map(({ alarm }) => [alarm.id, 0]));

    for (const { client, user } of members) client.sendHello(user.token, { alarmVersions });

    for (const { client, user, alarm, groupName } of members) {
      expect((await client.waitForFrame('profile')).user.id).toBe(user.id);
      expect(await client.waitForFrame('sync')).toMatchObject({
        alarms: [{ id: alarm.id }],
        tasks: [{ title: groupName }],
        discardIds: Object.keys(alarmVersions).filter(id => id !== alarm.id),
      });
    }
  });

  it('discards listed alarms that do not exist for the user', async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser({ groupNames: ['security'] });
    const listedIds = [(await system.raiseAlarm()).id, randomUUID()];

    const alarmVersions = Object.fromEntries(listedIds.map(id => [id, 1]));
    const client = await system.connect(user, { hello: { alarmVersions } });

    expect(await client.waitForFrame('sync')).toMatchObject({ alarms: [], discardIds: listedIds });
  });

  it('returns every listed alarm if databaseEpoch differs', async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser({ groupNames: ['ward'] });
    const { id, version } = await system.raiseAlarm();

    const hello = { databaseEpoch: 'before restore', alarmVersions: { [id]: version } };
    const client = await system.connect(user, { hello });

    expect(client.getAlarm(id)?.version).toBe(version);
  });

  it('sends the profile before the first page', async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser({ groupNames: ['ward'] });
    await system.raiseAlarm();
    await system.flushDelivery();

    const client = await system.connect(user);

    expect(client.frames.find(frame => frame.type !== 'heartbeat')?.type).toBe('profile');
  });

  it('sends pages with the most urgent alarm first', async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser({ groupNames: ['ward'] });
    const inputs = Array.from({ length: 450 }, (_, index) => ({
      ...testAlarmInput,
      source: 'Test',
      priority: index === 300 ? 1 : 3,
    }));
    await runTransaction(system.db, transaction =>
      system.server.context.alarms.createAlarms(transaction, inputs),
    );
    await system.flushDelivery();

    const client = await system.connect(user);

    const pages = client.getFrames('sync');
    expect(pages.map(page => page.isComplete)).toEqual([false, false, true]);
    expect(pages.flatMap(page => page.alarms)).toHaveLength(450);
    expect(pages[0]?.alarms[0]?.priority).toBe(1);
  });

  it('misses no alarm that is raised during the handshake', async () => {
    const system = await createTestSystem();
    const user = await system.addSignedInUser({ groupNames: ['ward'] });

    const [client, ...alarms] = await Promise.all([
      system.connect(user),
      ...Array.from({ length: 30 }, () => system.raiseAlarm()),
    ]);

    await expect.poll(() => alarms.filter(({ id }) => !client.getAlarm(id))).toEqual([]);
  });
});
