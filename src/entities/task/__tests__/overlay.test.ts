import { createApiTask } from '../../../../test/startTaskPhone';
import type { ActionFrame, ApiSchemas } from '../../../shared/api';
import { overlayTaskActions } from '../model/overlay';

const USER: ApiSchemas['UserProfile'] = {
  id: 'user',
  username: 'ana',
  name: 'Ana Costa',
  groupNames: ['Ward 3'],
  isOnDuty: true,
};

it('clears isRejectedByAll for a pending acceptance, as the server will', () => {
  const task = { ...createApiTask({ isRejectedByAll: true }), systemId: 'system' };
  const frame: ActionFrame = {
    type: 'task.transition',
    taskId: task.id,
    state: 'accepted',
    actionId: 'action',
    occurredAt: task.createdAt,
  };

  expect(overlayTaskActions(task, USER, frame)).toMatchObject({
    state: 'accepted',
    isRejectedByAll: false,
  });
});
