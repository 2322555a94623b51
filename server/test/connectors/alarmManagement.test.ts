import { describe, expect, it } from 'vitest';
import { createMqttSystem, isActive, isCleared } from '../support/plantSystem.js';
import { createTestSystem } from '../support/testSystem.js';

const PUMP = { name: 'Pump', topic: 'pump', offDelaySec: 3600 };
const FRIDGE = { name: 'Fridge', topic: 'fridge', highLimit: 8, offDelaySec: 0 };
const SMOKE = { name: 'Smoke', topic: 'smoke', type: 'fire', priority: 1 } as const;

describe('repeats', () => {
  /** Acknowledges a priority 3 alarm, repeats it with `priority`, and resolves to the result. */
  async function repeatAcknowledgedAlarm(priority: number) {
    const { broker, technician, waitForAlarm } = await createMqttSystem([
      { ...PUMP, valuePath: 'state', priorityPath: 'priority' },
    ]);
    await broker.publish('pump', { state: 'alarm', priority: 3 });
    await technician.client.respond('ack', (await waitForAlarm()).id);
    await broker.publish('pump', { state: 'alarm', priority });
    return waitForAlarm(alarm => alarm.repeatCount === 1);
  }

  it('only counts a repeat at the same priority', async () => {
    const alarm = await repeatAcknowledgedAlarm(3);

    expect(alarm).toMatchObject({ state: 'acknowledged', signalRound: 1 });
  });

  it('signals again for a repeat at a higher priority', async () => {
    const alarm = await repeatAcknowledgedAlarm(2);

    expect(alarm).toMatchObject({ state: 'new', priority: 2, signalRound: 2 });
  });

  it('updates the value of an API alarm that is repeated', async () => {
    const system = await createTestSystem();
    await system.raiseAlarm({ dedupeKey: 'boiler', plant: { value: 91, unit: '°C' } });

    const alarm = await system.raiseAlarm({
      dedupeKey: 'boiler',
      plant: { value: 95, unit: '°C' },
    });

    expect(alarm).toMatchObject({ repeatCount: 1, details: { plant: { value: 95 } } });
  });

  it('delivers the last of a burst of values', async () => {
    const { broker, waitForAlarm } = await createMqttSystem([FRIDGE]);

    for (let value = 10; value <= 40; value++) await broker.publish('fridge', String(value));

    const alarm = await waitForAlarm(({ details }) => details?.plant?.value === 40);
    expect(alarm.version).toBeLessThan(30);
  });
});

describe('chattering', () => {
  it('gives one alarm for a point that toggles 1,000 times', async () => {
    const { broker, waitForAlarm, waitForPoint, expireDeadline, listAlarms } =
      await createMqttSystem([PUMP]);

    for (let index = 0; index < 1000; index++)
      await broker.publish('pump', String(1 - (index % 2)));
    await expect.poll(() => listAlarms()[0]?.repeatCount, { timeout: 100_000 }).toBe(499);
    await waitForPoint('transition_due_at IS NOT NULL');
    await expireDeadline('transition_due_at');

    expect((await waitForAlarm(isCleared)).signalRound).toBe(1);
    expect(listAlarms()).toHaveLength(1);
  }, 120_000);

  it('raises no alarm for an excursion shorter than the on-delay', async () => {
    const { system, broker, waitForPoint } = await createMqttSystem([
      { ...PUMP, onDelaySec: 3600 },
    ]);

    await broker.publish('pump', 'on');
    await waitForPoint('transition_due_at IS NOT NULL');
    await broker.publish('pump', 'off');

    await waitForPoint(`key LIKE 'Pump%' AND transition_due_at IS NULL`);
    expect((await system.db.query('SELECT FROM alarms')).rowCount).toBe(0);
  });

  it('raises the alarm when the on-delay ends', async () => {
    const { broker, waitForPoint, expireDeadline, waitForAlarm } = await createMqttSystem([
      { ...PUMP, onDelaySec: 3600 },
    ]);
    await broker.publish('pump', 'on');
    await waitForPoint('transition_due_at IS NOT NULL');

    await expireDeadline('transition_due_at');

    expect((await waitForAlarm()).message).toBe('Pump');
  });
});

describe('return to normal', () => {
  it.each([
    ['returnedUnanswered', false],
    ['source', true],
  ])('records the cause %s if isAcknowledged is %s', async (cause, isAcknowledged) => {
    const { system, broker, technician, waitForAlarm } = await createMqttSystem([FRIDGE]);
    await broker.publish('fridge', '9');
    const { id } = await waitForAlarm();
    if (isAcknowledged) await technician.client.respond('ack', id);

    await broker.publish('fridge', '5');

    await waitForAlarm(isCleared);
    expect((await system.getAlarm(id)).timeline.at(-1)).toMatchObject({ type: 'cleared', cause });
  });
});

describe('faults', () => {
  it('reports a broken fire detector as a technical alarm, and a later fire as a fire', async () => {
    const { broker, waitForAlarm, listAlarms } = await createMqttSystem([SMOKE]);

    await broker.publish('smoke', 'E17');
    expect(await waitForAlarm()).toMatchObject({ type: 'bms', priority: 2 });
    await broker.publish('smoke', 'alarm');

    await expect
      .poll(() => listAlarms().filter(isActive))
      .toMatchObject([{ type: 'fire', priority: 1 }]);
  });

  it('keeps a fire alarm whose detector then fails', async () => {
    const { broker, waitForAlarm } = await createMqttSystem([SMOKE]);

    await broker.publish('smoke', 'alarm');
    await broker.publish('smoke', 'E17');

    const alarm = await waitForAlarm(({ details }) => details?.plant?.condition === 'fault');
    expect(alarm).toMatchObject({ type: 'fire', message: 'Smoke', state: 'new' });
  });
});

describe('GET /alarms/{id}/point', () => {
  it('returns the latest value and the earlier alarms', async () => {
    const { system, broker, technician, waitForAlarm } = await createMqttSystem([FRIDGE]);
    for (const value of ['9', '5', '12']) await broker.publish('fridge', value);
    const earlierAlarm = await waitForAlarm(isCleared);
    const { id } = await waitForAlarm(isActive);

    const { body } = await system.request(technician.token).get(`/alarms/${id}/point`).expect(200);

    expect(body).toMatchObject({
      latestSample: { value: 12 },
      earlierAlarms: [{ id: earlierAlarm.id, isAcknowledged: false }],
    });
  });

  it('downsamples the trend without losing a short peak', async () => {
    const { system, broker, technician, waitForAlarm } = await createMqttSystem([FRIDGE]);
    await broker.publish('fridge', '12');
    const { id, details } = await waitForAlarm();
    // An hour of samples at 4, with one short peak.
    await system.db.query(
      `INSERT INTO point_samples SELECT $1, now() - index * interval '10 s', CASE index WHEN 99 THEN 30 ELSE 4 END
       FROM generate_series(10, 350) AS index`,
      [details?.plant?.pointId],
    );

    const { body } = await system.request(technician.token).get(`/alarms/${id}/point`).expect(200);

    expect(body.samples.length).toBeLessThanOrEqual(121);
    expect(body.samples).toContainEqual(expect.objectContaining({ value: 30 }));
  });

  it('returns 404 to a user who is not a recipient', async () => {
    const { system, broker, waitForAlarm } = await createMqttSystem([FRIDGE]);
    await broker.publish('fridge', '9');
    const { id } = await waitForAlarm();

    await system
      .request((await system.addSignedInUser()).token)
      .get(`/alarms/${id}/point`)
      .expect(404);
  });
});

describe('ackAll', () => {
  it('acknowledges its targets, except those that need a PIN or went to others', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser({ groupNames: ['technicians'] });
    const alarms = [
      await system.raiseAlarm({ type: 'bms' }),
      await system.raiseAlarm({ type: 'bms', requiresPin: true }),
      await system.raiseAlarm({ type: 'nurse' }),
    ];

    const targets = alarms.map(({ id, signalRound }) => ({ alarmId: id, signalRound }));
    const result = await client.sendAction({ type: 'ackAll', targets });

    expect(result.alarms?.map(alarm => alarm.state)).toEqual(['acknowledged', 'new']);
    const storedAlarms = await Promise.all(alarms.map(({ id }) => system.getAlarm(id)));
    expect(storedAlarms.map(alarm => alarm.responderCount)).toEqual([1, 0, 0]);
  });
});
