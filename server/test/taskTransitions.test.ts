import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { queryRows } from '../src/db/database.js';
import type { TaskState } from '../src/tasks/taskRecord.js';
import { sendTransition, useTaskSystem } from './support/taskSystem.js';

const getFixture = useTaskSystem();
const CLOSING_STATES: TaskState[] = ['closedPositive', 'closedNegative'];

/** For each state: the transitions that lead to it, and the states that may follow it. */
const STATE_MODEL: [state: TaskState, steps: TaskState[], allowedStates: TaskState[]][] = [
  ['open', [], ['accepted', 'rejected']],
  ['accepted', ['accepted'], ['open', 'inProgress', 'suspended', ...CLOSING_STATES]],
  ['inProgress', ['accepted', 'inProgress'], ['open', 'suspended', ...CLOSING_STATES]],
  ['suspended', ['accepted', 'suspended'], ['open', 'inProgress', ...CLOSING_STATES]],
  ['rejected', ['rejected'], []],
  ['closedPositive', ['accepted', 'closedPositive'], []],
  ['closedNegative', ['accepted', 'closedNegative'], []],
];

async function createTaskAfter(steps: TaskState[]) {
  const { createTask, mia } = getFixture();
  const { id } = await createTask();
  for (const state of steps) await sendTransition(mia, id, state, { comment: 'Note' });
  return id;
}

async function listEntryTypes(taskId: string) {
  return (await getFixture().getTask(taskId)).timeline.map(entry => entry.type);
}

function listMails(taskId: string) {
  const statement = 'SELECT recipient, subject, body FROM mail_outbox WHERE strpos(body, $1) > 0';
  return queryRows(getFixture().system.db, statement, [taskId]);
}

describe.each(STATE_MODEL)('from %s', (state, steps, allowedStates) => {
  const refusedStates = STATE_MODEL.map(([name]) => name).filter(
    name => !allowedStates.includes(name),
  );

  it.each(allowedStates)('applies %s', async targetState => {
    const taskId = await createTaskAfter(steps);

    const result = await sendTransition(getFixture().mia, taskId, targetState, { comment: 'Note' });

    expect(result).toMatchObject({ status: 'applied', task: { state: targetState } });
  });

  it.each(refusedStates)('refuses %s', async targetState => {
    const taskId = await createTaskAfter(steps);

    const result = await sendTransition(getFixture().mia, taskId, targetState, { comment: 'Note' });

    const code = CLOSING_STATES.includes(state) ? 'taskClosed' : 'invalidTransition';
    expect(result).toMatchObject({
      status: 'refused',
      code,
      task: { state, version: steps.length + 1 },
    });
  });
});

it('starts an accepted task implicitly when it is suspended', async () => {
  const taskId = await createTaskAfter(['accepted', 'suspended', 'inProgress']);

  const expectedTypes = ['taskCreated', 'accepted', 'started', 'suspended', 'continued'];
  expect(await listEntryTypes(taskId)).toEqual(expectedTypes);
});

it.each([undefined, '', ' \n\u3000'])('refuses to close with the comment %j', async comment => {
  const taskId = await createTaskAfter(['accepted']);

  const result = await sendTransition(getFixture().mia, taskId, 'closedPositive', { comment });

  expect(result).toMatchObject({ code: 'commentRequired', task: { state: 'accepted' } });
});

it.each(['accepted', 'rejected'] as const)(
  'needs verificationMethod for %s with requiresPin',
  async state => {
    const { createTask, mia } = getFixture();
    const { id } = await createTask({ requiresPin: true });

    expect((await sendTransition(mia, id, state)).code).toBe('verificationRequired');
    expect((await sendTransition(mia, id, state, { verificationMethod: 'pin' })).status).toBe(
      'applied',
    );
  },
);

it('gives the task to one of two users who accept at once on different servers', async () => {
  const { createTask, mia, ben } = getFixture();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    const { id } = await createTask();

    const results = await Promise.all([mia, ben].map(user => sendTransition(user, id, 'accepted')));

    const winner = results[0]?.status === 'applied' ? mia : ben;
    expect(results.filter(result => result.status === 'refused')).toMatchObject([
      { code: 'taskTaken', task: { holder: { id: winner.id, name: winner.name } } },
    ]);
  }
});

it.each(['open', 'suspended', 'closedPositive'] as const)(
  'refuses %s from a user who is not the holder',
  async state => {
    const taskId = await createTaskAfter(['accepted']);

    const result = await sendTransition(getFixture().ben, taskId, state, { comment: 'Note' });

    expect(result.code).toBe('taskTaken');
  },
);

it('refuses a non-recipient without revealing the task', async () => {
  const result = await sendTransition(getFixture().ana, await createTaskAfter([]), 'accepted');

  expect(result.code).toBe('taskNotFound');
  expect(result.task).toBeUndefined();
});

it('leaves the task open for the others after one rejection', async () => {
  const taskId = await createTaskAfter(['rejected']);

  expect(await getFixture().getTask(taskId)).toMatchObject({
    state: 'open',
    isRejectedByAll: false,
  });
  expect((await sendTransition(getFixture().ben, taskId, 'accepted')).status).toBe('applied');
});

it('closes the task as rejected when its last recipient rejects', async () => {
  const taskId = await createTaskAfter(['rejected']);

  await sendTransition(getFixture().ben, taskId, 'rejected');

  const task = await getFixture().getTask(taskId);
  expect(task).toMatchObject({ state: 'rejected', isRejectedByAll: true });
  expect(task.closedAt).toBeDefined();
});

it('keeps a task that everyone on duty rejected open for those off duty', async () => {
  const { system, createTask, getTask, ana } = getFixture();
  await system.addUser({ groupNames: ['security'] });
  const { id } = await createTask({ groupNames: ['security'] });

  await sendTransition(ana, id, 'rejected');

  expect(await getTask(id)).toMatchObject({ state: 'open', isRejectedByAll: true });
});

it('offers a released task to the group in a new round', async () => {
  const taskId = await createTaskAfter(['accepted', 'open']);

  const result = await sendTransition(getFixture().ben, taskId, 'accepted');

  expect(result.task).toMatchObject({ offerRound: 2, holder: { name: 'Ben' } });
});

it('releases the tasks of a holder whose account is disabled', async () => {
  const { system, createTask, jonas } = getFixture();
  const holder = await system.addConnectedUser({ groupNames: ['technicians'] });
  const { id } = await createTask({ groupNames: ['technicians'] });
  await sendTransition(holder, id, 'accepted');

  await system.db.query('UPDATE users SET disabled_at = now() WHERE id = $1', [holder.id]);

  const { task } = await jonas.client.waitForFrame(
    'task.update',
    frame => frame.id === id && frame.state === 'open',
  );
  expect(task.holder).toBeUndefined();
});

it('queues one mail to the manager when the closing action is repeated', async () => {
  const { mia, getTask } = getFixture();
  const taskId = await createTaskAfter(['accepted']);
  const fields = { actionId: randomUUID(), comment: 'No spare part', notifyManager: true };

  await sendTransition(mia, taskId, 'closedNegative', fields);
  const repeat = await sendTransition(mia, taskId, 'closedNegative', fields);

  expect(repeat.status).toBe('applied');
  expect((await getTask(taskId)).notifyManager).toBe(true);
  expect(await listMails(taskId)).toEqual([
    {
      recipient: 'manager@hospital.example',
      subject: 'Test Hospital: task closed negative: Prepare room',
      body: expect.stringContaining('Comment: No spare part') as unknown,
    },
  ]);
});

it('queues no mail without notifyManager', async () => {
  expect(await listMails(await createTaskAfter(['accepted', 'closedPositive']))).toEqual([]);
});
