import type { Task, TaskAction, TaskState, TaskTab, TaskView } from './types';

export const TASK_TABS: TaskTab[] = ['open', 'accepted', 'suspended', 'closed'];

export const TARGET_STATES: Record<TaskAction, TaskState> = {
  accept: 'accepted',
  reject: 'rejected',
  start: 'inProgress',
  suspend: 'suspended',
  continue: 'inProgress',
  closePositive: 'closedPositive',
  closeNegative: 'closedNegative',
  release: 'open',
};

/** The main action comes first. */
const HOLDER_ACTIONS: Partial<Record<TaskState, TaskAction[]>> = {
  accepted: ['start', 'suspend', 'closePositive', 'closeNegative', 'release'],
  inProgress: ['closePositive', 'suspend', 'closeNegative', 'release'],
  suspended: ['continue', 'closePositive', 'closeNegative', 'release'],
};

const TABS_BY_STATE: Record<TaskState, TaskTab> = {
  open: 'open',
  accepted: 'accepted',
  inProgress: 'accepted',
  suspended: 'suspended',
  rejected: 'closed',
  closedPositive: 'closed',
  closedNegative: 'closed',
};

export function listAllowedActions(
  task: Pick<TaskView, 'state' | 'isRecipient' | 'isHeldByUser'>,
): TaskAction[] {
  if (task.state === 'open') return task.isRecipient ? ['accept', 'reject'] : [];
  return task.isHeldByUser ? (HOLDER_ACTIONS[task.state] ?? []) : [];
}

export function isClosingState(state: TaskState): boolean {
  return state === 'closedPositive' || state === 'closedNegative';
}

export function isVerificationRequired(task: Task, action: TaskAction): boolean {
  return task.requiresPin && (action === 'accept' || action === 'reject');
}

export function getTaskTab(task: Task): TaskTab {
  return TABS_BY_STATE[task.state];
}

export function isTaskReadOnly(task: Task): boolean {
  return getTaskTab(task) === 'closed';
}

function getDueMs(task: Task): number {
  return task.dueAt ? Date.parse(task.dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Orders one tab: closed tasks latest first; others the user's own first, then by due time and age. */
export function compareTasks(first: TaskView, second: TaskView): number {
  if (isTaskReadOnly(first)) return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
  return (
    Number(second.isHeldByUser) - Number(first.isHeldByUser) ||
    getDueMs(first) - getDueMs(second) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}
