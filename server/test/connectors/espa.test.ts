import { describe, expect, it } from 'vitest';
import { encodeCallBlock, startEspaPanel } from '../../dev/plant/espaPanel.js';
import { LOOPBACK_HOST } from '../../dev/plant/loopback.js';
import { createPlantSystem, isActive, isCleared, startForTest } from '../support/plantSystem.js';

const ROOM_CALL = { text: 'CALL ROOM 104' };

async function createEspaSystem(sendsResets = true) {
  const panel = await startForTest(startEspaPanel());
  const plant = await createPlantSystem({
    name: 'Nurse call',
    protocol: 'espa',
    host: LOOPBACK_HOST,
    port: panel.port,
    sendsResets,
    rules: [
      { pattern: '^cancel (?<room>\\d+)', key: '{room}', action: 'reset' },
      {
        pattern: '^call room (?<room>\\d+)',
        key: '{room}',
        type: 'nurse',
        location: 'Ward 3, room {room}',
        bedTerminal: '2{room}',
      },
    ],
  });
  return { ...plant, panel };
}

describe('ESPA 4.4.4 connector', () => {
  it('takes the type, location and bed terminal from the matching rule', async () => {
    const { panel, waitForAlarm } = await createEspaSystem();

    await panel.sendCall(ROOM_CALL);

    expect(await waitForAlarm()).toMatchObject({
      type: 'nurse',
      message: 'CALL ROOM 104',
      location: 'Ward 3, room 104',
      bedTerminal: '2104',
      canResolve: false,
    });
  });

  it.each([
    ['a reset call with the same text', { ...ROOM_CALL, isReset: true }],
    ['a reset call without text', { isReset: true }],
    ['a text that matches a reset rule', { text: 'CANCEL 104' }],
  ])('clears the alarm on %s', async (_name, reset) => {
    const { panel, waitForAlarm, listAlarms } = await createEspaSystem();
    await panel.sendCall(ROOM_CALL);

    await panel.sendCall(reset);

    await waitForAlarm(isCleared);
    expect(listAlarms()).toHaveLength(1);
  });

  it('clears nothing on a reset without text that matches two calls', async () => {
    const { system, panel, listAlarms } = await createEspaSystem();
    await panel.sendCall(ROOM_CALL);
    await panel.sendCall({ text: 'CALL ROOM 105' });

    await panel.sendCall({ isReset: true });

    await system.flushDelivery();
    expect(listAlarms().filter(isActive)).toHaveLength(2);
  });

  it('raises a call that matches no rule, with its ESPA priority', async () => {
    const { panel, waitForAlarm } = await createEspaSystem();

    await panel.sendCall({ text: 'Tür Süd', priority: '1' });

    expect(await waitForAlarm()).toMatchObject({ type: 'other', priority: 1, message: 'Tür Süd' });
  });

  it('raises a new alarm for a call after a responder resolved the previous one', async () => {
    const { panel, technician, waitForAlarm } = await createEspaSystem(false);
    await panel.sendCall(ROOM_CALL);
    const { id } = await waitForAlarm();
    await technician.client.respond('ack', id);
    expect((await technician.client.respond('resolve', id)).status).toBe('applied');

    await panel.sendCall(ROOM_CALL);

    expect((await waitForAlarm(alarm => alarm.id !== id)).state).toBe('new');
  });

  it('answers a wrong checksum with NAK and accepts the retransmission', async () => {
    const { panel } = await createEspaSystem();
    const block = encodeCallBlock(ROOM_CALL);

    expect(await panel.sendBytes(Buffer.from(block).fill('X', 12, 13))).toBe('1\x15');
    expect(await panel.sendBytes(block)).toBe('\x06');
  });

  it('answers a poll with EOT', async () => {
    const { panel } = await createEspaSystem();

    expect(await panel.sendBytes('1\x05\x042\x05')).toBe('\x04');
  });

  it('reconnects after the converter drops the connection', async () => {
    const { panel, waitForAlarm } = await createEspaSystem();
    await panel.sendBytes('2\x05');
    panel.setPluggedIn(false);
    await expect.poll(() => panel.sockets.size).toBe(0);
    panel.setPluggedIn(true);

    await panel.sendCall(ROOM_CALL);

    expect((await waitForAlarm()).type).toBe('nurse');
  });
});
