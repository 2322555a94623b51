import type { NewTimelineEntry } from '../alarms/alarmRecord.js';
import type { Schemas } from '../api/types.js';
import { Problem } from '../http/problem.js';
import type { TaskChange, TaskRecord, TaskState } from './taskRecord.js';

type Transition = Schemas['TaskTransitionFrame'];
type EntryType = NewTimelineEntry['type'];

export interface Actor {
  user: Schemas['UserSummary'];
  isRecipient: boolean;
}

export interface Recipient {
  userId: string;
  isOnDuty: boolean;
}

/** The timeline entries of each allowed transition, by current state and then by target state. */
const TRANSITIONS: Partial<Record<TaskState, Partial<Record<TaskState, EntryType[]>>>> = {
  open: { accepted: ['accepted'], rejected: ['rejected'] },
  accepted: {
    inProgress: ['started'],
    suspended: ['started', 'suspended'],
    closedPositive: ['started', 'closedPositive'],
    closedNegative: ['started', 'closedNegative'],
    open: ['released'],
  },
  inProgress: {
    suspended: ['suspended'],
    closedPositive: ['closedPositive'],
    closedNegative: ['closedNegative'],
    open: ['released'],
  },
  suspended: {
    inProgress: ['continued'],
    closedPositive: ['closedPositive'],
    closedNegative: ['closedNegative'],
    open: ['released'],
  },
};

function isClosingState(state: TaskState): boolean {
  return state === 'closedPositive' || state === 'closedNegative';
}

export function assertTaskNotClosed(task: TaskRecord): void {
  if (task.closedAt) throw new Problem(409, 'taskClosed', `Task ${task.id} is ${task.state}`);
}

/** Returns the entries of the transition, and throws a Problem if it is refused. */
function validateTransition(task: TaskRecord, frame: Transition, actor: Actor): EntryType[] {
  assertTaskNotClosed(task);
  if (task.holder && task.holder.id !== actor.user.id) {
    throw new Problem(409, 'taskTaken', `Task ${task.id} is held by user ${task.holder.id}`);
  }
  const state = task.rejectedIds.includes(actor.user.id) ? 'rejected' : task.state;
  const entryTypes = TRANSITIONS[state]?.[frame.state];
  if (!entryTypes) {
    throw new Problem(409, 'invalidTransition', `state ${state} cannot become ${frame.state}`);
  }
  if (state === 'open' && !actor.isRecipient) {
    throw new Problem(403, 'notRecipient', `Task ${task.id} is not offered to this user`);
  }
  if (state === 'open' && task.requiresPin && !frame.verificationMethod) {
    throw new Problem(403, 'verificationRequired', 'verificationMethod is required');
  }
  if (isClosingState(frame.state) && !frame.comment?.trim()) {
    throw new Problem(400, 'commentRequired', `comment must not be blank for ${frame.state}`);
  }
  return entryTypes;
}

/** Colleagues who are off duty can still accept, so only their rejections too close the task. */
function applyRejection(change: TaskChange, userId: string, recipients: Recipient[]): void {
  const { task } = change;
  task.rejectedIds.push(userId);
  const remaining = recipients.filter(recipient => !task.rejectedIds.includes(recipient.userId));
  if (!task.isRejectedByAll && !remaining.some(recipient => recipient.isOnDuty)) {
    task.isRejectedByAll = true;
    change.entries.push({ type: 'rejectedByAll' });
  }
  if (remaining.length === 0) {
    task.state = 'rejected';
    task.closedAt = change.now.toISOString();
  }
}

export function reopenTask(task: TaskRecord): void {
  task.state = 'open';
  task.holder = undefined;
  task.offerRound += 1;
}

export function applyTransition(
  change: TaskChange,
  frame: Transition,
  actor: Actor,
  recipients: Recipient[],
): void {
  const { task } = change;
  const { state, actionId, occurredAt } = frame;
  const userId = actor.user.id;
  const text = frame.comment?.trim() || undefined;
  const entryTypes = validateTransition(task, frame, actor);
  change.entries.push(
    ...entryTypes.map((type, index) => {
      const isLast = index === entryTypes.length - 1;
      return { type, userId, actionId, occurredAt, text: isLast ? text : undefined };
    }),
  );
  if (state === 'rejected') return applyRejection(change, userId, recipients);
  if (state === 'open') return reopenTask(task);

  task.state = state;
  task.holder = actor.user;
  task.isRejectedByAll = false;
  if (isClosingState(state)) {
    task.closedAt = change.now.toISOString();
    task.notifyManager = frame.notifyManager ?? false;
  }
}
