import type { ActionFrame, ApiSchemas } from '../../../shared/api';
import { isClosingState, listAllowedActions, TARGET_STATES } from './rules';
import type { Task, TaskView } from './types';

type User = ApiSchemas['UserProfile'];

const MS_PER_MINUTE = 60_000;

export function getFrameTaskId(frame: ActionFrame): string | undefined {
  if (frame.type === 'task.launch' || frame.type === 'task.transition') return frame.taskId;
  return frame.type === 'comment.add' && frame.parentType === 'task' ? frame.parentId : undefined;
}

/** The record that the server will create for a launch that is still in the queue. */
export function predictLaunchedTask(
  { id: systemId, user }: { id: string; user: User },
  frame: ApiSchemas['TaskLaunchFrame'],
  template: ApiSchemas['TaskTemplate'] | undefined,
): Task {
  const groupNames = template?.groupNames ?? [];
  const dueInMs = template?.dueInMin && template.dueInMin * MS_PER_MINUTE;
  return {
    systemId,
    id: frame.taskId,
    version: 0,
    title: template?.title ?? frame.templateId,
    description: [template?.description, frame.note].filter(Boolean).join('\n\n'),
    location: frame.location,
    state: 'open',
    groupNames,
    source: user.name,
    creatorId: user.id,
    requiresPin: template?.requiresPin ?? false,
    notifyManager: false,
    isRecipient: groupNames.some(name => user.groupNames.includes(name)),
    isOverdue: false,
    isRejectedByAll: false,
    offerRound: 1,
    commentCount: 0,
    photoCount: 0,
    templateId: frame.templateId,
    alarmId: frame.alarmId,
    dueAt: dueInMs ? new Date(Date.parse(frame.occurredAt) + dueInMs).toISOString() : undefined,
    createdAt: frame.occurredAt,
    updatedAt: frame.occurredAt,
  };
}

function applyTransition(
  task: TaskView,
  { state, occurredAt, notifyManager = false }: ApiSchemas['TaskTransitionFrame'],
  user: User,
): TaskView {
  // The record can have changed since the action, for example if a colleague accepted first.
  if (!listAllowedActions(task).some(action => TARGET_STATES[action] === state)) return task;
  const changedTask = { ...task, state, updatedAt: occurredAt };
  if (state === 'accepted') {
    const holder = { id: user.id, name: user.name };
    return { ...changedTask, holder, isHeldByUser: true, isRejectedByAll: false };
  }
  if (state === 'open') {
    const offerRound = task.offerRound + 1;
    return { ...changedTask, holder: undefined, isHeldByUser: false, offerRound };
  }
  return isClosingState(state) ? { ...changedTask, notifyManager } : changedTask;
}

export function overlayTaskActions(task: Task, user: User, ...frames: ActionFrame[]): TaskView {
  let view: TaskView = {
    ...task,
    isPendingSync: frames.length > 0,
    isHeldByUser: task.holder?.id === user.id,
  };
  for (const frame of frames) {
    if (frame.type === 'task.transition') view = applyTransition(view, frame, user);
    if (frame.type === 'comment.add') view = { ...view, commentCount: view.commentCount + 1 };
  }
  return view;
}
