import { randomUUID } from 'node:crypto';
import { createApiTask, startTaskPhone, type TaskPhone } from '../../../../test/startTaskPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { saveDraft, selectDraftText, selectLaunchDrafts } from '../../../entities/draft';
import { enqueueAction } from '../../../entities/pending-action';
import { launchTask } from '../../launch-task';
import { transitionTask } from '../../transition-task';
import { describeRefusal, selectNextRefusal } from '..';

let phone: TaskPhone;
beforeEach(async () => {
  phone = await startTaskPhone();
});
afterEach(() => phone.stop());

async function waitForRefusalText() {
  await waitUntil(() => selectNextRefusal(phone.getState()));
  const refusal = selectNextRefusal(phone.getState());
  return refusal && describeRefusal(phone.runtime.services.i18n.t, refusal);
}

it('tells an offline accepter once who has the task, and keeps their text', async () => {
  const { dispatch } = phone.runtime;
  const record = await phone.publishTask();
  await phone.setOnline(false);
  await dispatch(transitionTask(record, { action: 'accept' }));
  dispatch(saveDraft(record, { text: 'Seal replaced' }));
  await dispatch(transitionTask(record, { action: 'closePositive' }));
  const holder = { id: randomUUID(), name: 'Ben Okafor' };
  const task = createApiTask({ id: record.id, version: 2, state: 'accepted', holder });
  phone.system.handleAction = () => ({ status: 'refused', code: 'taskTaken', task });

  await phone.setOnline(true);

  expect(await waitForRefusalText()).toEqual({
    title: 'Ben Okafor has this task',
    message: expect.stringContaining('Seal replaced'),
  });
  expect(phone.getState().recordRefusals).toHaveLength(1);
  expect(selectDraftText(phone.getState(), record)).toBe('Seal replaced');
  expect(phone.getTask(record)).toMatchObject({ state: 'accepted', isHeldByUser: false });
});

it('turns a refused launch back into its draft', async () => {
  const record = { systemId: phone.system.id, id: randomUUID() };
  const content = { text: 'By noon', launch: { templateId: 'room', location: 'Room 12' } };
  phone.system.handleAction = () => ({ status: 'refused', code: 'templateNotFound' });
  phone.runtime.dispatch(saveDraft(record, content));

  await phone.runtime.dispatch(launchTask(record));

  expect((await waitForRefusalText())?.title).toBe("The task wasn't launched");
  expect(selectLaunchDrafts(phone.getState())).toMatchObject([{ ...record, ...content }]);
});

it('posts a notification for an alarm that is refused in the background', async () => {
  phone.device.appLifecycle.setForeground(false);
  phone.system.handleAction = () => ({ status: 'refused', code: 'raiseNotAllowed' });

  const input = { type: 'alarm.raise', templateId: 'fire', location: 'Kitchen' } as const;
  await phone.runtime.dispatch(enqueueAction(phone.system.id, input));

  await waitForRefusalText();
  expect([...phone.device.notifications.posted.values()]).toMatchObject([
    { title: "The alarm wasn't raised", body: 'Kitchen' },
  ]);
});

it('explains a refused resolution of an alarm, with the note', async () => {
  const frame = { type: 'resolve', alarmId: randomUUID(), signalRound: 1, comment: 'Valve reset' };
  phone.system.handleAction = () => ({ status: 'refused', code: 'resolveNotAllowed' });

  await phone.runtime.dispatch(enqueueAction(phone.system.id, frame));

  expect(await waitForRefusalText()).toEqual({
    title: "Your answer wasn't accepted",
    message: 'Only its source can clear this alarm.\n\nYour text is kept: Valve reset',
  });
});
