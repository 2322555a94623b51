import { setImmediate } from 'node:timers/promises';
import { startTaskPhone, type TaskPhone } from '../../../../test/startTaskPhone';
import { selectIsOnline } from '../../../entities/system';
import { waitUntil } from '../../../../test/waitUntil';
import { setDuty } from '../../set-duty';
import { transitionTask } from '../../transition-task';
import { MAX_POSTED_COUNT } from '../model/startTaskNotifications';

let phone: TaskPhone;
beforeEach(async () => {
  phone = await startTaskPhone();
});
afterEach(() => phone.stop());

async function listNotifications() {
  // The stand-ins resolve in microtasks, so one macrotask completes every queued update.
  await setImmediate();
  return [...phone.device.notifications.posted.values()];
}

async function changeDuty(isOnDuty: boolean) {
  await phone.runtime.dispatch(setDuty(isOnDuty));
  await waitUntil(() => phone.getState().pendingActions.length === 0);
}

it('notifies of a new task once, across updates and a restart', async () => {
  const { id } = await phone.publishTask();
  expect(await listNotifications()).toMatchObject([
    { title: 'New task', body: 'Replace seal · Pharmacy' },
  ]);
  phone.device.notifications.posted.clear();

  await phone.publishTask({ id, commentCount: 1 });
  await phone.restart();
  await waitUntil(() => selectIsOnline(phone.getState(), phone.system.id));

  expect(await listNotifications()).toEqual([]);
});

it('removes the notification when a colleague accepts, and notifies again after a release', async () => {
  const { id } = await phone.publishTask();

  await phone.publishTask({ id, state: 'accepted' });
  expect(await listNotifications()).toEqual([]);

  await phone.publishTask({ id, state: 'open', offerRound: 2 });
  expect(await listNotifications()).toHaveLength(1);
});

it('does not notify of a task that the user launched or released', async () => {
  await phone.publishTask({ creatorId: phone.system.user.id });
  const record = await phone.publishTask({ state: 'accepted', holder: phone.system.user });
  await phone.setOnline(false);

  await phone.runtime.dispatch(transitionTask(record, { action: 'release' }));

  expect(await listNotifications()).toEqual([]);
});

it('notifies an off-duty user only when they come on duty', async () => {
  await changeDuty(false);
  await phone.publishTask();
  expect(await listNotifications()).toEqual([]);

  await changeDuty(true);

  expect(await listNotifications()).toHaveLength(1);
});

it('does not notify again when the user returns to duty', async () => {
  await phone.publishTask();
  await changeDuty(false);

  await changeDuty(true);

  expect(await listNotifications()).toEqual([]);
});

it.each([
  [{ isRejectedByAll: true }, 'Everyone on duty rejected your task'],
  [{ isOverdue: true }, 'Task overdue'],
])('tells the creator of %j', async (fields, title) => {
  await phone.publishTask({ creatorId: phone.system.user.id, isRecipient: false, ...fields });

  expect(await listNotifications()).toMatchObject([{ title }]);
});

it('opens the app for the actions of a requiresPin task', async () => {
  await phone.publishTask({ requiresPin: true });

  expect(await listNotifications()).toMatchObject([
    { actions: [{ opensApp: true }, { opensApp: true }] },
  ]);
});

it('keeps only the latest notifications posted', async () => {
  for (let index = 0; index <= MAX_POSTED_COUNT; index += 1) {
    await phone.publishTask({
      title: `Task ${index}`,
      updatedAt: new Date(index * 1000).toISOString(),
    });
  }

  const bodies = (await listNotifications()).map(notification => notification.body);
  expect(bodies).toHaveLength(MAX_POSTED_COUNT);
  expect(bodies).not.toContain('Task 0 · Pharmacy');
});
