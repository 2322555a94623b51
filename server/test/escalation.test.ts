import { describe, expect, it } from 'vitest';
import { queryRows } from '../src/db/database.js';
import { createTestSystem } from './support/testSystem.js';
import { createWardSystem, listTimeline, waitForDeadlineJob } from './support/wardSystem.js';

describe('escalation', () => {
  it('adds the next step after the timeout, and earlier recipients keep the alarm', async () => {
    const { system, anna, supervisor } = await createWardSystem();
    const { id } = await system.raiseAlarm();

    await system.advanceAlarm(id, 60);

    const { alarm } = await supervisor.client.waitForFrame('alarm.new');
    expect(alarm).toMatchObject({ id, state: 'escalated', signalRound: 1, recipientCount: 3 });
    await anna.client.waitForFrame('alarm.update', frame => frame.state === 'escalated');
    expect((await anna.client.respond('ack', id)).alarm?.state).toBe('acknowledged');
  });

  it('does not escalate or signal again after an acknowledgement before the timeout', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await system.advanceAlarm(id, 45);
    await anna.client.respond('ack', id);

    await system.advanceAlarm(id, 120);
    await waitForDeadlineJob(system);

    expect(await listTimeline(system, id)).toEqual(['created', 'acknowledged']);
    expect(await system.getAlarm(id)).toMatchObject({ signalRound: 1, recipientCount: 2 });
  });

  it('escalates exactly once across a restart, with two servers', async () => {
    const { system } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await system.advanceAlarm(id, 30);
    await system.stopServer();
    await Promise.all([system.startServer(), system.startServer()]);
    expect(await listTimeline(system, id)).toEqual(['created']);

    await system.advanceAlarm(id, 30);
    await waitForDeadlineJob(system);

    await expect.poll(() => listTimeline(system, id)).toEqual(['created', 'escalated:timeout']);
  });

  it('escalates at once if the group is empty', async () => {
    const system = await createTestSystem();
    const supervisor = await system.addConnectedUser({ groupNames: ['supervisors'] });

    const { id, state } = await system.raiseAlarm();

    expect(state).toBe('escalated');
    await supervisor.client.waitForAlarm(id);
    expect(await listTimeline(system, id)).toEqual(['created', 'escalated:unreachable']);
  });

  it('escalates a nurse call on the first rejection', async () => {
    const { system, anna, supervisor } = await createWardSystem();
    const { id } = await system.raiseAlarm();

    const result = await anna.client.respond('reject', id, { comment: 'With a patient' });

    expect(result.alarm?.state).toBe('rejected');
    expect((await supervisor.client.waitForAlarm(id)).state).toBe('escalated');
    const { timeline } = await system.getAlarm(id);
    expect(timeline[1]).toMatchObject({ text: 'With a patient', user: { name: 'Anna' } });
  });

  it('escalates another alarm only when everyone has rejected it', async () => {
    const { system, anna, ben } = await createWardSystem();
    const { id } = await system.raiseAlarm({ type: 'bms' });

    await anna.client.respond('reject', id);
    expect((await system.getAlarm(id)).state).toBe('new');
    await ben.client.respond('reject', id);

    expect((await listTimeline(system, id)).at(-1)).toBe('escalated:rejected');
  });

  it('signals an alarm that everyone rejected again when the policy repeats', async () => {
    const { system, anna, ben, supervisor } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    for (const { client } of [anna, ben, supervisor]) await client.respond('reject', id);
    expect((await system.getAlarm(id)).signalRound).toBe(1);

    await system.advanceAlarm(id, 60);

    const alarm = await anna.client.waitForAlarm(id, ({ signalRound }) => signalRound === 2);
    expect(alarm.state).toBe('escalated');
    expect(alarm.ownResponse).toBeUndefined();
  });

  it('waits for the full timeout of the last step if nobody is connected', async () => {
    const system = await createTestSystem();
    const { id } = await system.raiseAlarm();

    await system.advanceAlarm(id, 60);
    await waitForDeadlineJob(system);
    await waitForDeadlineJob(system);

    expect(await listTimeline(system, id)).toEqual([
      'created',
      'escalated:unreachable',
      'escalated:policyRepeated',
      'escalated:unreachable',
    ]);
  });

  it('mails the contact on the first repeat only', async () => {
    const system = await createTestSystem();
    const { id } = await system.raiseAlarm();

    for (const expectedRound of [2, 3]) {
      await system.advanceAlarm(id, 60);
      await expect.poll(async () => (await system.getAlarm(id)).signalRound).toBe(expectedRound);
    }

    expect(await queryRows(system.db, 'SELECT recipient, body FROM mail_outbox')).toEqual([
      { recipient: 'duty@hospital.example', body: expect.stringContaining('Ward 3, room 12') },
    ]);
  });

  it('signals an acknowledged alarm again if it is not cleared in time', async () => {
    const { system, anna } = await createWardSystem();
    const { id } = await system.raiseAlarm();
    await anna.client.respond('ack', id);

    await system.advanceAlarm(id, 1800);

    const alarm = await anna.client.waitForAlarm(id, ({ signalRound }) => signalRound === 2);
    expect(alarm).toMatchObject({ state: 'new', responderCount: 0 });
    expect((await listTimeline(system, id)).at(-1)).toBe('reopened:notCleared');
  });

  it('expires information without escalating it', async () => {
    const system = await createTestSystem();
    const { id, escalation } = await system.raiseAlarm({ type: 'other', priority: 5 });

    await system.advanceAlarm(id, 3600);

    expect(escalation).toBeUndefined();
    await expect.poll(() => listTimeline(system, id)).toEqual(['created', 'cleared:expired']);
  });
});
