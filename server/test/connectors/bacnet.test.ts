import { createSocket } from 'node:dgram';
import { EventState, ObjectType, TimeStamp } from '@bacnet-js/client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startBacnetDevice } from '../../dev/plant/bacnetDevice.js';
import { LOOPBACK_HOST } from '../../dev/plant/loopback.js';
import { createPlantSystem, isCleared, startForTest } from '../support/plantSystem.js';

type Device = Awaited<ReturnType<typeof startBacnetDevice>>;

const HIGH_EVENT = { instance: 1, state: EventState.HIGH_LIMIT, value: 9.4, limit: 8 };
const NORMAL_EVENT = { instance: 1, state: EventState.NORMAL, value: 5 };

async function connectDevice(device: Device, pollIntervalSec = 3600) {
  const plant = await createPlantSystem({
    name: 'Roof plant',
    protocol: 'bacnet',
    listenHost: LOOPBACK_HOST,
    listenPort: device.recipientPort,
    pollIntervalSec,
    silenceTimeoutSec: 7200,
    devices: [
      {
        instance: 77,
        name: 'AHU-2',
        host: LOOPBACK_HOST,
        port: device.port,
        defaults: { offDelaySec: 0 },
        points: [{ object: 'analogInput 1', name: 'Supply air', unit: '°C' }],
      },
    ],
  });
  await device.firstPoll;
  return { ...plant, device };
}

async function createBacnetSystem(pollIntervalSec?: number) {
  return connectDevice(await startForTest(startBacnetDevice(77)), pollIntervalSec);
}

describe('BACnet connector', () => {
  it.each([
    ['sequence number', { type: TimeStamp.SEQUENCE_NUMBER, value: 300 }],
    ['time', { type: TimeStamp.TIME, value: new Date(2030, 4, 6, 7, 8, 9) }],
    ['date and time', { type: TimeStamp.DATETIME, value: new Date(2030, 4, 6, 7, 8, 9) }],
  ])('raises, acknowledges and clears an event stamped with a %s', async (_form, timeStamp) => {
    const { device, technician, waitForAlarm } = await createBacnetSystem();

    await device.sendConfirmed(device.setEvent({ ...HIGH_EVENT, timeStamp }));
    const alarm = await waitForAlarm();
    expect(alarm).toMatchObject({
      type: 'bms',
      priority: 3,
      source: 'Roof plant',
      message: 'Supply air above 8 °C',
      details: { plant: { value: 9.4, highLimit: 8, equipment: 'AHU-2' } },
    });

    await technician.client.respond('ack', alarm.id);
    await expect.poll(() => device.acknowledgements.length).toBe(1);
    expect(device.acknowledgements[0]).toMatchObject({
      eventObjectId: { type: ObjectType.ANALOG_INPUT, instance: 1 },
      eventStateAcknowledged: EventState.HIGH_LIMIT,
      acknowledgeSource: 'Jonas Weber',
    });

    device.sendUnconfirmed(device.setEvent(NORMAL_EVENT));
    expect((await waitForAlarm(isCleared)).id).toBe(alarm.id);
  });

  it('does not count a retransmitted notification as a repeat', async () => {
    const { device, system, waitForAlarm } = await createBacnetSystem();
    const notification = device.setEvent(HIGH_EVENT);

    await device.sendConfirmed(notification);
    await device.sendConfirmed(notification);

    expect((await system.getAlarm((await waitForAlarm()).id)).repeatCount).toBe(0);
  });

  it('reports a fault as a sensor fault', async () => {
    const { device, waitForAlarm } = await createBacnetSystem();

    await device.sendConfirmed(device.setEvent({ ...NORMAL_EVENT, state: EventState.FAULT }));

    expect((await waitForAlarm()).message).toBe('Sensor fault: Supply air');
  });

  it('ignores a device that is not configured', async () => {
    const { device, listAlarms, waitForAlarm } = await createBacnetSystem();
    const initiatingObjectId = { type: ObjectType.DEVICE, instance: 78 };

    device.sendUnconfirmed({ ...device.setEvent(HIGH_EVENT), initiatingObjectId });
    await device.sendConfirmed(device.setEvent({ ...HIGH_EVENT, instance: 2, text: 'Accepted' }));

    await waitForAlarm(alarm => alarm.message === 'Accepted');
    expect(listAlarms()).toHaveLength(1);
  });

  it('accepts a notification after a malformed datagram', async () => {
    const { device, waitForAlarm } = await createBacnetSystem();
    const socket = createSocket('udp4').bind(0, LOOPBACK_HOST);
    onTestFinished(() => void socket.close());
    const datagram = Buffer.from('810a000b010010030e0e0e', 'hex');
    await new Promise(resolve =>
      socket.send(datagram, device.recipientPort, LOOPBACK_HOST, resolve),
    );

    await device.sendConfirmed(device.setEvent(HIGH_EVENT));

    expect((await waitForAlarm()).state).toBe('new');
  });

  it('reads every page of the events that were active before it started', async () => {
    const device = await startForTest(startBacnetDevice(77));
    for (const instance of [1, 2, 3, 4, 5]) device.setEvent({ ...HIGH_EVENT, instance });

    const { listAlarms } = await connectDevice(device);

    await expect.poll(() => listAlarms().length).toBe(5);
  });

  it('clears an alarm whose return to normal was not notified', async () => {
    const { device, waitForAlarm } = await createBacnetSystem(0.2);
    await device.sendConfirmed(device.setEvent(HIGH_EVENT));

    device.setEvent(NORMAL_EVENT);

    expect((await waitForAlarm(isCleared)).repeatCount).toBe(0);
  });

  it('polls the value and keeps the text and limit of the notification', async () => {
    const { device, waitForAlarm } = await createBacnetSystem(0.2);
    await device.sendConfirmed(device.setEvent({ ...HIGH_EVENT, text: 'Zuluft zu warm' }));

    device.setValue(1, 11.5);

    expect(await waitForAlarm(alarm => alarm.details?.plant?.value === 11.5)).toMatchObject({
      message: 'Zuluft zu warm',
      repeatCount: 0,
      details: { plant: { highLimit: 8 } },
    });
  });
});
