import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSchemaParser } from '../src/api/apiDocument.js';
import type { Schemas } from '../src/api/types.js';
import type { TestClient } from './support/testClient.js';
import { createTestSystem, type TestSystem } from './support/testSystem.js';

const parseMonitor = createSchemaParser('BabyMonitor');
const parsePairingCode = createSchemaParser('BabyPairingCode');

const READING: Schemas['BabyReading'] = {
  levelDb: 35,
  thresholdDb: 60,
  isMicrophoneActive: true,
  batteryPercent: 80,
  isCharging: false,
};

async function startListener() {
  const system = await createTestSystem();
  const listener = await system.addConnectedUser();
  const agent = system.request(listener.token);
  const response = await agent.put('/baby-phone/listener').send({ location: ' Room 214 ' });
  const monitorId = parseMonitor(response.body).id;
  const { code } = parsePairingCode((await agent.post('/baby-phone/pairing-codes')).body);
  let sequence = 0;

  async function sendReport(noiseCount: number, changes: Partial<Schemas['BabyReading']> = {}) {
    sequence += 1;
    const reading = { ...READING, ...changes };
    listener.client.send({ type: 'babyPhone.report', monitorId, sequence, noiseCount, reading });
    await listener.client.waitForFrame(
      'babyPhone.monitor',
      ({ monitor }) => monitor.reportSequence === sequence,
    );
    await system.flushDelivery();
  }

  const pairParent = ({ token }: { token: string }, typedCode = code) =>
    system.request(token).put('/baby-phone/parent').send({ code: typedCode });
  return { system, listener, monitorId, code, sendReport, pairParent };
}

/** The parent is a second device on the listener's account. */
async function startPairedListener() {
  const context = await startListener();
  const session = await context.system.signIn(context.listener.username);
  await context.pairParent(session).expect(200);
  return { ...context, parent: { ...session, client: await context.system.connect(session) } };
}

function getAlarmKeys(client: TestClient) {
  return client.getFrames('alarm.new').map(({ alarm }) => alarm.messageText?.key);
}

describe('pairing', () => {
  it('shows the reading to a parent on another account', async () => {
    const { system, sendReport, pairParent } = await startListener();
    const parent = await system.addConnectedUser({ name: 'Ana' });
    await pairParent(parent).expect(200);

    await sendReport(0, { levelDb: 42 });

    expect(parent.client.getFrames('babyPhone.monitor').at(-1)?.monitor).toMatchObject({
      location: 'Room 214',
      reading: { levelDb: 42, batteryPercent: 80 },
      parents: [{ name: 'Ana', isListening: false }],
    });
  });

  it('accepts a code once', async () => {
    const { system, pairParent } = await startPairedListener();

    const response = await pairParent(await system.addSignedInUser());

    expect(response.body).toMatchObject({ code: 'pairingCodeInvalid' });
  });

  it('refuses a code after 5 min', async () => {
    const { system, pairParent } = await startListener();
    await system.db.query(
      `UPDATE baby_monitors SET pairing_expires_at = pairing_expires_at - interval '5 min'`,
    );

    expect((await pairParent(await system.addSignedInUser())).status).toBe(404);
  });

  it('throttles a user after five wrong codes', async () => {
    const { system, code, pairParent } = await startListener();
    const user = await system.addSignedInUser();
    const wrongCode = code === '000000' ? '000001' : '000000';
    for (let count = 0; count < 5; count++) await pairParent(user, wrongCode).expect(404);

    expect((await pairParent(user)).status).toBe(429);
  });

  it('keeps the parents when the listener starts again without having stopped', async () => {
    const { system, listener } = await startPairedListener();

    const agent = system.request(listener.token);
    const response = await agent.put('/baby-phone/listener').send({ location: '' });

    expect(parseMonitor(response.body).parents).toHaveLength(1);
  });

  function joinListenIn(system: TestSystem, token: string, monitorId: string) {
    return system
      .request(token)
      .put(`/voice/participants/${randomUUID()}`)
      .send({ kind: 'babyPhone', subjectId: monitorId });
  }

  it('tells the listener that a parent listens in', async () => {
    const { system, parent, monitorId, listener, sendReport } = await startPairedListener();

    await joinListenIn(system, parent.token, monitorId).expect(200);
    await sendReport(0);

    const { parents } = listener.client.getFrames('babyPhone.monitor').at(-1)?.monitor ?? {};
    expect(parents).toMatchObject([{ isListening: true }]);
  });

  it('allows listen-in only while the device is paired', async () => {
    const { system, parent, monitorId } = await startPairedListener();
    await joinListenIn(system, parent.token, monitorId).expect(200);

    await system.request(parent.token).delete('/baby-phone/parent').expect(204);

    expect((await system.db.query('SELECT FROM voice_rooms')).rowCount).toBe(0);
    await joinListenIn(system, parent.token, monitorId).expect(404);
  });
});

describe('alarms', () => {
  it('sends a noise alarm to the parent device and not to the listener on its account', async () => {
    const { system, listener, parent, sendReport } = await startPairedListener();

    await sendReport(1);

    expect(parent.client.getFrames('alarm.new')).toMatchObject([
      { alarm: { type: 'other', location: 'Room 214', messageText: { key: 'babyPhoneNoise' } } },
    ]);
    expect(getAlarmKeys(listener.client)).toEqual([]);
    expect((await system.connect(listener)).getFrames('sync')[0]?.alarms).toEqual([]);
    expect((await system.connect(parent)).getFrames('sync')[0]?.alarms).toHaveLength(1);
  });

  it('alarms a parent who is off duty', async () => {
    const { parent, sendReport } = await startPairedListener();
    await parent.client.sendAction({ type: 'duty.set', isOnDuty: false });

    await sendReport(1);

    expect(getAlarmKeys(parent.client)).toEqual(['babyPhoneNoise']);
  });

  it('clears a noise alarm on acknowledgement', async () => {
    const { parent, sendReport } = await startPairedListener();
    await sendReport(1);
    const { id } = await parent.client.waitForFrame('alarm.new');

    const result = await parent.client.respond('ack', id);

    expect(result.alarm?.state).toBe('cleared');
  });

  it('raises another noise alarm only for a new alert', async () => {
    const { parent, sendReport } = await startPairedListener();
    await sendReport(1);
    await parent.client.respond('ack', (await parent.client.waitForFrame('alarm.new')).id);

    await sendReport(1);
    expect(getAlarmKeys(parent.client)).toHaveLength(1);

    await sendReport(2);
    expect(getAlarmKeys(parent.client)).toHaveLength(2);
  });

  it('raises a repeating alarm after 20 s without a report', async () => {
    const { system, parent } = await startPairedListener();

    await system.db.query(`UPDATE baby_monitors SET deadline_at = deadline_at - interval '20 s'`);
    const { alarm } = await parent.client.waitForFrame('alarm.new');
    await system.advanceAlarm(alarm.id, 60);

    expect(alarm.messageText?.key).toBe('babyPhoneDisconnected');
    await parent.client.waitForFrame(
      'babyPhone.monitor',
      ({ monitor }) => monitor.state === 'disconnected',
    );
    await parent.client.waitForAlarm(alarm.id, ({ signalRound }) => signalRound === 2);
  });

  it('raises an alarm when the microphone stops', async () => {
    const { parent, sendReport } = await startPairedListener();

    await sendReport(0, { isMicrophoneActive: false });

    expect(getAlarmKeys(parent.client)).toEqual(['babyPhoneMicrophoneStopped']);
  });

  it.each([{ batteryPercent: 10, isCharging: true }, { batteryPercent: 16 }])(
    'raises no battery alarm for %j',
    async battery => {
      const { parent, sendReport } = await startPairedListener();

      await sendReport(0, battery);

      expect(getAlarmKeys(parent.client)).toEqual([]);
    },
  );

  it('raises one alarm for a battery level that fluctuates around 15 %', async () => {
    const { parent, sendReport } = await startPairedListener();

    await sendReport(0, { batteryPercent: 15 });
    await parent.client.respond('ack', (await parent.client.waitForFrame('alarm.new')).id);
    await sendReport(0, { batteryPercent: 16 });
    await sendReport(0, { batteryPercent: 15 });

    expect(getAlarmKeys(parent.client)).toEqual(['babyPhoneBatteryLow']);
  });

  it('raises an alarm when listening is stopped', async () => {
    const { system, listener, parent } = await startPairedListener();

    await system.request(listener.token).delete('/baby-phone/listener').expect(204);
    await system.flushDelivery();

    expect(getAlarmKeys(parent.client)).toEqual(['babyPhoneStopped']);
    const response = await system.request(parent.token).get('/baby-phone/parent');
    expect(parseMonitor(response.body).state).toBe('stopped');
  });
});
