import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { PointSettings } from '../../src/connectors/pointSchema.js';
import { createMqttSystem, isActive, isCleared } from '../support/plantSystem.js';

async function createAlarmedSystem(settings: PointSettings = {}) {
  const plant = await createMqttSystem([
    { name: 'Pump', topic: 'pump', valuePath: 'state', priorityPath: 'priority', ...settings },
  ]);
  await plant.broker.publish('pump', { state: 'alarm' });
  const alarm = await plant.waitForAlarm();
  const agent = plant.system.request(plant.technician.token);
  const path = `/shelvings/${randomUUID()}`;
  const input = { alarmId: alarm.id, durationMin: 60, reason: 'Seal replacement' };
  return {
    ...plant,
    alarm,
    path,
    input,
    shelvePoint: (fields = {}) => agent.put(path).send({ ...input, ...fields }),
    unshelve: () => agent.delete(path),
    listShelvings: async () => (await agent.get('/shelvings').expect(200)).body,
    waitForNewAlarm: () => plant.waitForAlarm(({ id }) => id !== alarm.id),
  };
}

describe('shelving', () => {
  it('clears the alarm and records who shelved the point and why', async () => {
    const { system, alarm, shelvePoint, listShelvings } = await createAlarmedSystem();

    await shelvePoint().expect(200);

    const user = { name: 'Jonas Weber' };
    expect((await system.getAlarm(alarm.id)).timeline.at(-1)).toMatchObject({
      type: 'cleared',
      cause: 'shelved',
      text: 'Seal replacement',
      user,
    });
    expect((await listShelvings()).active).toMatchObject([
      { pointName: 'Pump', reason: 'Seal replacement', shelvedBy: user },
    ]);
  });

  it('raises no alarm while the point is shelved', async () => {
    const { system, broker, shelvePoint, waitForPoint } = await createAlarmedSystem();
    await shelvePoint();

    await broker.publish('pump', { state: 'alarm' });
    await broker.publish('pump', { state: 'ok' });

    await waitForPoint(`key LIKE 'Pump%' AND condition = 'normal'`);
    expect((await system.db.query('SELECT FROM alarms')).rowCount).toBe(1);
  });

  it('raises a priority 1 report of a shelved point', async () => {
    const { broker, shelvePoint, waitForNewAlarm } = await createAlarmedSystem();
    await shelvePoint();

    await broker.publish('pump', { state: 'alarm', priority: 1 });

    expect((await waitForNewAlarm()).priority).toBe(1);
  });

  it('returns the point by itself, and raises its standing alarm', async () => {
    const { shelvePoint, expireDeadline, waitForNewAlarm, listShelvings } =
      await createAlarmedSystem();
    await shelvePoint();

    await expireDeadline('shelved_until');

    expect((await waitForNewAlarm()).state).toBe('new');
    expect(await listShelvings()).toMatchObject({ active: [], ended: [{ pointName: 'Pump' }] });
  });

  it('records who ended a shelving early', async () => {
    const { shelvePoint, unshelve, waitForNewAlarm, listShelvings } = await createAlarmedSystem();
    await shelvePoint();

    await unshelve().expect(204);

    await waitForNewAlarm();
    expect((await listShelvings()).ended).toMatchObject([{ endedBy: { name: 'Jonas Weber' } }]);
  });

  it('applies a repeated request once', async () => {
    const { shelvePoint } = await createAlarmedSystem();

    const { body } = await shelvePoint().expect(200);

    await shelvePoint().expect(200, body);
  });

  it.each<PointSettings>([
    { type: 'fire' },
    { type: 'nurse' },
    { type: 'emergency' },
    { priority: 1 },
  ])('refuses an alarm with %o', async settings => {
    const { shelvePoint, listAlarms } = await createAlarmedSystem(settings);

    expect((await shelvePoint().expect(409)).body.code).toBe('notShelvable');
    expect(listAlarms().filter(isActive)).toHaveLength(1);
  });

  it('requires verification for an alarm that requires a PIN', async () => {
    const { shelvePoint, waitForAlarm } = await createAlarmedSystem({ requiresPin: true });

    await shelvePoint().expect(403);
    await shelvePoint({ verificationMethod: 'pin' }).expect(200);

    await waitForAlarm(isCleared);
  });

  it('refuses a blank reason', async () => {
    const { shelvePoint } = await createAlarmedSystem();

    await shelvePoint({ reason: '  ' }).expect(400);
  });

  it('returns 404 to a user who is not a recipient', async () => {
    const { system, path, input } = await createAlarmedSystem();

    await system
      .request((await system.addSignedInUser()).token)
      .put(path)
      .send(input)
      .expect(404);
  });
});
