import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { queryRows } from '../src/db/database.js';
import type { SiteInput } from '../src/site/siteSchema.js';
import { createTestSystem } from './support/testSystem.js';

const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };
const FIX = { lat: 47.39952, lng: 8.50031, accuracyM: 8, source: 'gps' };
const ROOM_FIX = { ...FIX, lat: 47.4, source: 'wifi', room: 'Boiler room', floor: -1 };

async function createScenario(loneWorker: SiteInput['loneWorker'] = {}) {
  const system = await createTestSystem({ site: { loneWorker } });
  const groupNames = ['security'];
  const worker = await system.addConnectedUser({ name: 'Jonas Weber', groupNames });
  const responder = await system.addConnectedUser({ name: 'Ana Costa', groupNames });
  const countRows = async (table: 'alarms' | 'lone_worker_timers') =>
    (await queryRows(system.db, `SELECT FROM ${table}`)).length;
  return {
    system,
    worker,
    responder,
    countRows,
    checkIn: (fields = {}) =>
      worker.client.sendAction({ type: 'loneWorker.checkIn', intervalMin: 5, ...fields }),
    sendEmergency: (fields = {}) => worker.client.sendAction({ type: 'emergency', ...fields }),
    cancelEmergency: (emergencyActionId: string, client = worker.client) =>
      client.sendAction({ type: 'emergency.cancel', emergencyActionId }),
    reportPosition: (body: object) =>
      system.request(worker.token).put('/lone-worker/position').send(body).expect(204),
    getStatus: async () =>
      (await system.request(worker.token).get('/lone-worker').expect(200)).body,
    advanceTimer: (durationSec: number) =>
      system.db.query(
        'UPDATE lone_worker_timers SET deadline_at = deadline_at - make_interval(secs => $1)',
        [durationSec],
      ),
    waitForEmergency: async () => (await responder.client.waitForFrame('alarm.new')).alarm,
    waitForExpiry: () =>
      vi.waitUntil(async () => (await countRows('lone_worker_timers')) === 0, WAIT_OPTIONS),
  };
}

describe('check-in deadline', () => {
  it('raises an emergency with the last position while the phone is off', async () => {
    const scenario = await createScenario();
    await scenario.checkIn();
    await scenario.reportPosition({ fix: ROOM_FIX, batteryLevel: 0.04 });
    await scenario.worker.client.close();

    await scenario.advanceTimer(360);

    expect(await scenario.waitForEmergency()).toMatchObject({
      type: 'emergency',
      priority: 1,
      message: 'Jonas Weber missed a check-in',
      location: 'Boiler room, level -1',
      lat: ROOM_FIX.lat,
      details: { emergency: { worker: { name: 'Jonas Weber' }, batteryLevel: 0.04 } },
    });
  });

  it("sets the deadline from the check-in's own time", async () => {
    const { system, checkIn } = await createScenario({ graceSec: 20 });
    const occurredAt = new Date(Date.now() - 120_000);

    await checkIn({ intervalMin: 10, occurredAt: occurredAt.toISOString() });

    expect(await queryRows(system.db, 'SELECT deadline_at FROM lone_worker_timers')).toEqual([
      { deadline_at: new Date(occurredAt.getTime() + 620_000) },
    ]);
  });

  it("limits the interval to the site's maxIntervalMin", async () => {
    const { system, checkIn } = await createScenario({ graceSec: 20, maxIntervalMin: 10 });
    const occurredAt = new Date(Date.now() - 120_000);

    await checkIn({ intervalMin: 60, occurredAt: occurredAt.toISOString() });

    expect(await queryRows(system.db, 'SELECT deadline_at FROM lone_worker_timers')).toEqual([
      { deadline_at: new Date(occurredAt.getTime() + 620_000) },
    ]);
  });

  it('does not extend the deadline for a phone whose clock is ahead', async () => {
    const { checkIn, getStatus } = await createScenario();

    await checkIn({ occurredAt: new Date(Date.now() + 3_600_000).toISOString() });

    const { timer, timestamp } = await getStatus();
    expect(Date.parse(timer.nextCheckAt) - Date.parse(timestamp)).toBeLessThanOrEqual(300_000);
  });

  it.each([4, 61, 5.5])('refuses intervalMin %s', async intervalMin => {
    const { checkIn } = await createScenario();

    expect(await checkIn({ intervalMin })).toMatchObject({ status: 'refused' });
  });

  it('raises nothing for a start and a stop that both arrive an hour late', async () => {
    const { worker, checkIn, getStatus, countRows } = await createScenario();
    const occurredAt = new Date(Date.now() - 3_600_000).toISOString();

    await checkIn({ occurredAt });
    const { timer, timestamp } = await getStatus();
    await worker.client.sendAction({ type: 'loneWorker.stop', occurredAt });

    expect(Date.parse(timer.nextCheckAt) + 60_000).toBeGreaterThan(Date.parse(timestamp));
    expect([await countRows('alarms'), await countRows('lone_worker_timers')]).toEqual([0, 0]);
  });

  it('keeps the emergency when a check-in that was made offline arrives late', async () => {
    const { responder, checkIn, advanceTimer, waitForEmergency, getStatus } =
      await createScenario();
    await checkIn();
    await advanceTimer(360);
    const { id } = await waitForEmergency();
    const occurredAt = new Date(Date.now() - 90_000).toISOString();

    const { actionId } = await checkIn({ occurredAt });

    const alarm = await responder.client.waitForAlarm(
      id,
      ({ details }) => details?.emergency?.lastCheckInAt === occurredAt,
    );
    expect(alarm.state).toBe('new');
    expect(await getStatus()).toMatchObject({
      timer: { checkInId: actionId },
      emergency: { cause: 'missedCheckIn' },
    });
  });
});

describe('one emergency for each missed check-in', () => {
  it('raises one when the phone and two servers report it together', async () => {
    const scenario = await createScenario();
    await scenario.system.startServer();
    const { actionId } = await scenario.checkIn();

    await Promise.all([
      scenario.advanceTimer(360),
      scenario.sendEmergency({ missedCheckInId: actionId, fix: FIX }),
    ]);
    await scenario.waitForExpiry();

    const { id } = await scenario.waitForEmergency();
    expect(await scenario.countRows('alarms')).toBe(1);
    expect(await scenario.system.getAlarm(id)).toMatchObject({ repeatCount: 0, lat: FIX.lat });
  });

  it("raises none when the phone's report arrives after the resolution", async () => {
    const scenario = await createScenario();
    const { actionId } = await scenario.checkIn();
    await scenario.advanceTimer(360);
    const { id } = await scenario.waitForEmergency();
    await scenario.responder.client.respond('ack', id);
    await scenario.responder.client.respond('resolve', id, { comment: 'Found, unhurt' });

    await scenario.sendEmergency({ missedCheckInId: actionId });

    expect(await scenario.countRows('alarms')).toBe(1);
    expect((await scenario.getStatus()).emergency).toBeUndefined();
  });

  it('raises one when the report arrives before its own queued check-in', async () => {
    const scenario = await createScenario();
    const actionId = randomUUID();
    const emergency = await scenario.sendEmergency({ missedCheckInId: actionId });
    await scenario.checkIn({ actionId });
    await scenario.cancelEmergency(emergency.actionId);

    await scenario.advanceTimer(360);
    await scenario.waitForExpiry();

    expect(await scenario.countRows('alarms')).toBe(1);
  });
});

describe('SOS', () => {
  it('is raised without a fix, and the position follows', async () => {
    const { responder, sendEmergency, waitForEmergency, reportPosition } = await createScenario();
    await sendEmergency();
    const alarm = await waitForEmergency();

    await reportPosition({ fix: FIX });

    expect(alarm.message).toBe('SOS from Jonas Weber');
    expect(alarm.lat).toBeUndefined();
    expect(await responder.client.waitForAlarm(alarm.id, ({ lat }) => !!lat)).toMatchObject({
      location: '47.39952, 8.50031',
      signalRound: 1,
    });
  });

  it('keeps the newer fix when an older one arrives later', async () => {
    const { system, sendEmergency, waitForEmergency, reportPosition } = await createScenario();
    await sendEmergency({ fix: FIX });

    await reportPosition({ fix: { ...ROOM_FIX, measuredAt: '2020-01-01T00:00:00Z' } });

    expect((await system.getAlarm((await waitForEmergency()).id)).lat).toBe(FIX.lat);
  });

  it('never makes the worker a recipient', async () => {
    const { system, worker, sendEmergency, waitForEmergency } = await createScenario();

    await sendEmergency();

    const { id, recipientCount } = await waitForEmergency();
    expect(recipientCount).toBe(1);
    await system.request(worker.token).get(`/alarms/${id}`).expect(404);
  });

  it('tells the worker who has the alarm and who is coming', async () => {
    const { responder, sendEmergency, waitForEmergency, getStatus } = await createScenario();
    await sendEmergency();
    const { id } = await waitForEmergency();
    expect((await getStatus()).emergency).toMatchObject({ reachedCount: 0, responders: [] });

    responder.client.send({ type: 'receipt', alarmIds: [id] });
    await responder.client.respond('ack', id);

    await expect
      .poll(async () => (await getStatus()).emergency, WAIT_OPTIONS)
      .toMatchObject({ reachedCount: 1, responders: [{ name: 'Ana Costa' }] });
  });

  it('needs a comment to be resolved', async () => {
    const { responder, sendEmergency, waitForEmergency } = await createScenario();
    await sendEmergency();
    const { id } = await waitForEmergency();
    await responder.client.respond('ack', id);

    const result = await responder.client.respond('resolve', id, { comment: '  ' });

    expect(result).toMatchObject({ status: 'refused', code: 'commentRequired' });
  });
});

describe('false alarm', () => {
  it('clears the emergency and records the worker', async () => {
    const { system, sendEmergency, cancelEmergency, waitForEmergency } = await createScenario();

    await cancelEmergency((await sendEmergency()).actionId);

    const { timeline } = await system.getAlarm((await waitForEmergency()).id);
    expect(timeline.at(-1)).toMatchObject({
      type: 'cleared',
      cause: 'falseAlarm',
      user: { name: 'Jonas Weber' },
    });
  });

  it('clears nothing if a later SOS exists', async () => {
    const { sendEmergency, cancelEmergency, getStatus } = await createScenario();
    const first = await sendEmergency();
    const second = await sendEmergency();

    expect(await cancelEmergency(first.actionId)).toMatchObject({ code: 'laterEmergency' });
    expect((await getStatus()).emergency).toMatchObject({ id: second.actionId });
  });

  it('clears nothing if a check-in was missed after the worker reported it offline', async () => {
    const { worker, sendEmergency } = await createScenario();
    const sos = await sendEmergency();
    await sendEmergency({ missedCheckInId: randomUUID() });

    const result = await worker.client.sendAction({
      type: 'emergency.cancel',
      emergencyActionId: sos.actionId,
      occurredAt: new Date(Date.now() - 600_000).toISOString(),
    });

    expect(result).toMatchObject({ status: 'refused', code: 'laterEmergency' });
  });

  it("refuses another user's emergency", async () => {
    const { responder, sendEmergency, cancelEmergency } = await createScenario();

    const result = await cancelEmergency((await sendEmergency()).actionId, responder.client);

    expect(result).toMatchObject({ status: 'refused', code: 'emergencyNotFound' });
  });
});

describe('position retention', () => {
  it('stores no position that is reported after the stop', async () => {
    const scenario = await createScenario();
    await scenario.checkIn();
    await scenario.reportPosition({ fix: FIX });
    await scenario.worker.client.sendAction({ type: 'loneWorker.stop' });
    await scenario.reportPosition({ fix: FIX });

    await scenario.sendEmergency();

    expect((await scenario.waitForEmergency()).lat).toBeUndefined();
  });

  it('erases the position of an emergency after the retention time', async () => {
    const scenario = await createScenario({ positionRetentionHours: 2 });
    await scenario.cancelEmergency((await scenario.sendEmergency({ fix: ROOM_FIX })).actionId);
    const { id } = await scenario.waitForEmergency();

    await scenario.system.db.query(`UPDATE alarms SET cleared_at = now() - interval '2 hours'`);

    await expect
      .poll(async () => JSON.stringify(await scenario.system.getAlarm(id)), WAIT_OPTIONS)
      .not.toMatch(/Boiler room|"lat"|"lng"/);
  });
});
