import { describe, expect, it } from 'vitest';
import { startMqttBroker } from '../../dev/plant/mqttBroker.js';
import {
  createMqttSystem,
  createPlantSystem,
  isCleared,
  startForTest,
} from '../support/plantSystem.js';

describe('MQTT connector', () => {
  it('fills a lift alarm from the topic and the JSON payload, and clears it', async () => {
    const lift = { car: '{1}', floor: '{position.floor}' };
    const { broker, waitForAlarm } = await createMqttSystem([
      {
        name: 'Lift {1}',
        topic: 'lifts/+',
        valuePath: 'trapped',
        type: 'lift',
        lift,
        offDelaySec: 0,
      },
    ]);

    await broker.publish('lifts/3', { trapped: true, position: { floor: 4 } });
    expect(await waitForAlarm()).toMatchObject({
      type: 'lift',
      message: 'Lift 3',
      details: { plant: { lift: { car: '3', floor: '4' } } },
    });
    await broker.publish('lifts/3', { trapped: false });

    await waitForAlarm(isCleared);
  });

  it('raises the alarm of a retained message', async () => {
    const broker = await startForTest(startMqttBroker());
    await broker.publish('door', 'OPEN', { retain: true });

    const { waitForAlarm } = await createPlantSystem({
      name: 'Bus',
      protocol: 'mqtt',
      url: broker.url,
      points: [{ name: 'Door', topic: 'door' }],
    });

    expect((await waitForAlarm()).message).toBe('Door');
  });

  it('receives a message that was published while it was disconnected', async () => {
    const { broker, waitForAlarm } = await createMqttSystem([{ name: 'Door', topic: 'door' }]);

    broker.setPluggedIn(false);
    await broker.publish('door', 'open');
    broker.setPluggedIn(true);

    expect((await waitForAlarm()).message).toBe('Door');
  });

  it('delivers a priority 1 alarm that was published after a flood before the flood ends', async () => {
    const { broker, waitForAlarm, listAlarms } = await createMqttSystem([
      { name: 'Room {1}', topic: 'rooms/+' },
      { name: 'Smoke', topic: 'smoke', type: 'fire', priority: 1 },
    ]);
    for (let room = 0; room < 500; room++) await broker.publish(`rooms/${room}`, 'alarm');

    await broker.publish('smoke', 'alarm');

    await waitForAlarm(alarm => alarm.type === 'fire');
    expect(listAlarms().findIndex(alarm => alarm.type === 'fire')).toBeLessThan(500);
  });

  async function raiseAlarmWithText(text: string) {
    const { broker, waitForAlarm } = await createMqttSystem([
      { name: 'Door', topic: 'door', valuePath: 'state', message: '{text}', location: '{text}' },
    ]);
    await broker.publish('door', { state: 1, text });
    return waitForAlarm();
  }

  it('truncates over-long text', async () => {
    const { message, location } = await raiseAlarmWithText(`a${'b'.repeat(5000)}`);

    expect(message).toMatch(/^ab{1990,1998}…$/);
    expect(location).toMatch(/^ab{190,198}…$/);
  });

  it('removes U+0000 from text', async () => {
    expect(await raiseAlarmWithText('a\0b')).toMatchObject({ message: 'ab', location: 'ab' });
  });

  it('raises an alarm for a supervised sensor that stops publishing', async () => {
    const { expireDeadline, waitForAlarm } = await createMqttSystem([
      { name: 'Freezer', topic: 'freezer', highLimit: -18, silenceTimeoutSec: 600 },
    ]);

    await expireDeadline('silence_due_at');

    await waitForAlarm(alarm => alarm.message === 'No connection to Freezer');
  });
});
