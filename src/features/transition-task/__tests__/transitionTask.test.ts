import { randomUUID } from 'node:crypto';
import { startTaskPhone, type TaskPhone } from '../../../../test/startTaskPhone';
import { waitUntil } from '../../../../test/waitUntil';
import { saveDraft, selectDraftText } from '../../../entities/draft';
import type { RecordReference } from '../../../shared/navigation';
import { addComment } from '../../add-comment';
import { launchTask } from '../../launch-task';
import { offerTaskRelease, transitionTask, type TransitionRequest } from '..';

let phone: TaskPhone;
beforeEach(async () => {
  phone = await startTaskPhone();
});
afterEach(() => phone.stop());

const sendTransition = (record: RecordReference, request: TransitionRequest) =>
  phone.runtime.dispatch(transitionTask(record, request));
const publishHeldTask = () => phone.publishTask({ state: 'accepted', holder: phone.system.user });

it('launches and closes a task offline, and sends the actions in order after a restart', async () => {
  const record = { systemId: phone.system.id, id: randomUUID() };
  await phone.setOnline(false);
  phone.runtime.dispatch(
    saveDraft(record, { text: '', launch: { templateId: 'room', location: '12' } }),
  );
  await phone.runtime.dispatch(launchTask(record));
  for (const action of ['accept', 'suspend', 'continue'] as const)
    await sendTransition(record, { action });
  phone.runtime.dispatch(saveDraft(record, { text: ' No linen ' }));
  await sendTransition(record, { action: 'closeNegative', notifyManager: true });

  await phone.restart();

  expect(phone.getTask(record)).toMatchObject({
    title: 'Prepare room',
    state: 'closedNegative',
    isPendingSync: true,
  });
  await phone.setOnline(true);
  await waitUntil(() => phone.getState().pendingActions.length === 0);
  expect(phone.system.appliedActions).toMatchObject([
    { type: 'task.launch', taskId: record.id },
    { state: 'accepted' },
    { state: 'suspended' },
    { state: 'inProgress' },
    { state: 'closedNegative', comment: 'No linen', notifyManager: true },
  ]);
});

it('queues no closing without a comment', async () => {
  const record = await publishHeldTask();
  phone.runtime.dispatch(saveDraft(record, { text: ' \n' }));

  expect(await sendTransition(record, { action: 'closePositive' })).toBe('commentRequired');
});

it.each(['accept', 'reject'] as const)(
  'queues %s of a requiresPin task only after verification',
  async action => {
    const record = await phone.publishTask({ requiresPin: true });

    expect(await sendTransition(record, { action })).toBe('cancelled');
    expect(await sendTransition(record, { action, verifyUser: async () => undefined })).toBe(
      'cancelled',
    );
    await sendTransition(record, { action, verifyUser: async () => 'biometric' });

    await waitUntil(() => phone.system.appliedActions.length > 0);
    expect(phone.system.appliedActions).toMatchObject([{ verificationMethod: 'biometric' }]);
  },
);

it('queues nothing if a colleague accepts during verification', async () => {
  const record = await phone.publishTask({ requiresPin: true });
  const verifyUser = async () => {
    await phone.publishTask({
      id: record.id,
      state: 'accepted',
      holder: { id: randomUUID(), name: 'Ben' },
    });
    return 'pin' as const;
  };

  expect(await sendTransition(record, { action: 'accept', verifyUser })).toBe('notAllowed');
});

it('releases only the tasks that the user holds', async () => {
  const ownTask = await publishHeldTask();
  await phone.publishTask({ state: 'accepted', holder: { id: randomUUID(), name: 'Ben' } });
  await phone.setOnline(false);

  await phone.runtime.dispatch(offerTaskRelease(phone.system.id, async () => true));

  expect(phone.getState().pendingActions).toMatchObject([
    { frame: { taskId: ownTask.id, state: 'open' } },
  ]);
});

describe('addComment', () => {
  const sendComment = ({ systemId, id }: RecordReference) =>
    phone.runtime.dispatch(addComment({ systemId, parentType: 'task', parentId: id }));

  it('queues one comment for a double tap', async () => {
    const record = await publishHeldTask();
    await phone.setOnline(false);
    phone.runtime.dispatch(saveDraft(record, { text: 'Started' }));

    await Promise.all([sendComment(record), sendComment(record)]);

    expect(phone.getTask(record)?.commentCount).toBe(1);
  });

  it('keeps the draft if the action cannot be stored', async () => {
    const record = await publishHeldTask();
    phone.runtime.dispatch(saveDraft(record, { text: 'Started' }));
    await phone.device.database.query('DROP TABLE pending_actions');

    await expect(sendComment(record)).rejects.toThrow('pending_actions');

    expect(selectDraftText(phone.getState(), record)).toBe('Started');
  });

  it('refuses 1,001 characters and keeps the draft across a restart', async () => {
    const record = await publishHeldTask();
    phone.runtime.dispatch(saveDraft(record, { text: 'x'.repeat(1001) }));

    await expect(sendComment(record)).rejects.toThrow('at most 1000 characters');
    await phone.restart();

    expect(selectDraftText(phone.getState(), record)).toHaveLength(1001);
  });
});
