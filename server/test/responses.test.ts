import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { testSite } from './support/testSite.js';
import { createWardSystem, listTimeline } from './support/wardSystem.js';

const TWO_RESPONDER_SITE = {
  policies: {
    ...testSite.policies,
    fire: { ...testSite.policies.fire, requiredResponderCount: 2 },
  },
};

describe('response modes', () => {
  it('keeps a fire alarm signalling for those who have not answered', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm({ type: 'fire' });

    await anna.client.respond('ack', id);

    const alarm = await ben.client.waitForAlarm(id, ({ responderCount }) => responderCount === 1);
    expect(alarm.state).toBe('new');
    expect(alarm.escalation).toBeUndefined();
  });

  it('silences a nurse call for the others and names the responder', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm();

    await anna.client.respond('ack', id);

    const alarm = await ben.client.waitForAlarm(id, ({ responderCount }) => responderCount === 1);
    expect(alarm).toMatchObject({ state: 'acknowledged', responders: [{ name: 'Anna' }] });
  });

  it('counts carried-over and late acknowledgements after a policy repeat', async () => {
    const { system, anna, ben } = await createWardSystem({ site: TWO_RESPONDER_SITE });
    const { id } = await system.raiseAlarm({ type: 'fire' });
    await anna.client.respond('ack', id);
    await system.advanceAlarm(id, 60);
    await ben.client.waitForAlarm(id, ({ state }) => state === 'escalated');
    await system.advanceAlarm(id, 60);
    await ben.client.waitForAlarm(id, ({ signalRound }) => signalRound === 2);

    const { alarm } = await ben.client.respond('ack', id, { signalRound: 1 });

    expect(alarm).toMatchObject({ state: 'acknowledged', responderCount: 2 });
    expect(alarm?.escalation).toBeUndefined();
  });

  it('counts concurrent acknowledgements on two servers, and lists five responders', async () => {
    const { system } = await createWardSystem();
    const servers = [system.server, await system.startServer()];
    const users = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        system.addConnectedUser({ groupNames: ['security'] }, servers[index % 2]),
      ),
    );
    const { id } = await system.raiseAlarm({ type: 'fire' });

    const results = await Promise.all(users.map(({ client }) => client.respond('ack', id)));

    expect(results.every(result => result.alarm?.ownResponse === 'acknowledged')).toBe(true);
    const alarm = await system.getAlarm(id);
    expect(alarm.responderCount).toBe(20);
    expect(alarm.responders).toHaveLength(5);
  });
});

describe('actions', () => {
  it('applies an actionId once when both servers receive it', async () => {
    const { system, anna } = await createWardSystem();
    const standbyClient = await system.connect(anna, { server: await system.startServer() });
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);
    const fields = { actionId: randomUUID() };

    const results = await Promise.all(
      [anna.client, standbyClient].map(client => client.respond('requestHelp', id, fields)),
    );

    expect(results.map(result => result.status)).toEqual(['applied', 'applied']);
    const expectedTimeline = ['created', 'acknowledged', 'escalated:helpRequested'];
    expect(await listTimeline(system, id)).toEqual(expectedTimeline);
  });

  it('answers a repeat with the stored status and the current record', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm({ type: 'bms' });
    const fields = { actionId: randomUUID() };
    await anna.client.respond('resolve', id, fields);
    await anna.client.respond('ack', id);

    expect(await anna.client.respond('resolve', id, fields)).toMatchObject({
      status: 'refused',
      code: 'notResponder',
      alarm: { state: 'acknowledged' },
    });
  });

  it('records an acknowledgement after clearing with both times, without reopening', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await system.db.query(`UPDATE alarms SET created_at = created_at - interval '10 minutes'`);
    await system.request(system.apiKey).post(`/alarms/${id}/clear`).expect(200);
    const occurredAt = new Date(Date.now() - 60_000).toISOString();

    const result = await anna.client.respond('ack', id, { occurredAt });

    expect(result).toMatchObject({ status: 'applied', alarm: { state: 'cleared' } });
    const entry = (await system.getAlarm(id)).timeline.at(-1);
    expect(entry).toMatchObject({ type: 'acknowledged', occurredAt });
    expect(Date.parse(entry?.recordedAt ?? '')).toBeGreaterThan(Date.parse(occurredAt));
  });

  it('limits the time of a wrong phone clock to the lifetime of the alarm', async () => {
    const { system, anna } = await createWardSystem();
    const { id, createdAt } = await system.raiseAlarm();
    const result = await anna.client.respond('ack', id, { occurredAt: '1999-01-01T00:00:00Z' });
    expect(result.alarm?.ackAt).toBe(createdAt);
  });

  it('does not count an acknowledgement made before the priority rose', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm({ dedupeKey: 'bed 12' });
    await system.raiseAlarm({ dedupeKey: 'bed 12', priority: 1 });

    const result = await anna.client.respond('ack', id, { signalRound: 1 });

    expect(result).toMatchObject({ status: 'applied', alarm: { state: 'new', signalRound: 2 } });
  });

  it('refuses a non-recipient without revealing the alarm', async () => {
    const { system, supervisor } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    const result = await supervisor.client.sendAction({ type: 'ack', alarmId: id, signalRound: 1 });
    expect(result).toMatchObject({ status: 'refused', code: 'alarmNotFound' });
    expect(result.alarm).toBeUndefined();
  });

  it('requires verificationMethod on a requiresPin alarm', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm({ requiresPin: true });
    expect((await anna.client.respond('ack', id)).code).toBe('verificationRequired');
    const result = await anna.client.respond('ack', id, { verificationMethod: 'pin' });
    expect(result.status).toBe('applied');
  });

  it('reopens the alarm when its responder withdraws', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);

    await anna.client.respond('withdraw', id);

    const alarm = await ben.client.waitForAlarm(id, ({ signalRound }) => signalRound === 2);
    expect(alarm).toMatchObject({ state: 'new', responders: [], escalation: { timeoutSec: 60 } });
  });

  it('does not reopen the alarm while another responder remains', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    for (const { client } of [anna, ben]) await client.respond('ack', id);
    const { alarm } = await anna.client.respond('withdraw', id);
    expect(alarm).toMatchObject({ signalRound: 1, responders: [{ name: 'Ben' }] });
  });

  it('signals the next step on a request for help, until one more person responds', async () => {
    const { system, anna, supervisor } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);

    const result = await anna.client.respond('requestHelp', id);

    expect(result.alarm?.state).toBe('acknowledged');
    expect((await supervisor.client.waitForAlarm(id)).state).toBe('escalated');
    expect((await supervisor.client.respond('ack', id)).alarm?.escalation).toBeUndefined();
  });

  it('refuses to resolve an alarm that only its source can clear', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);
    expect((await anna.client.respond('resolve', id)).code).toBe('resolveNotAllowed');
  });

  it('resolves an emergency only with a comment', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm({ type: 'emergency' });
    await anna.client.respond('ack', id);
    const refusal = await anna.client.respond('resolve', id, { comment: ' ' });
    const result = await anna.client.respond('resolve', id, { comment: 'Found unhurt' });
    expect(refusal.code).toBe('commentRequired');
    expect(result.alarm?.state).toBe('cleared');
  });
});
