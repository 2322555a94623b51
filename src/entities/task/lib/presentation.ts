import type { TFunction } from 'i18next';
import { formatDuration } from '../../../shared/i18n';
import type { IconName } from '../../../shared/ui';
import type { Task, TaskState, TaskView } from '../model/types';

const DUE_SOON_MS = 15 * 60_000;

const STATE_ICONS: Record<TaskState, IconName> = {
  open: 'wrench',
  accepted: 'wrench',
  inProgress: 'wrench',
  suspended: 'pause',
  rejected: 'undo',
  closedPositive: 'check',
  closedNegative: 'close',
};

export function getTaskIcon(task: Task): IconName {
  return STATE_ICONS[task.state];
}

export function describeDueTime(t: TFunction, dueAt: string, nowMs: number): string {
  const remainingMs = Date.parse(dueAt) - nowMs;
  const duration = formatDuration(t, Math.abs(remainingMs));
  return t(remainingMs < 0 ? 'tasks.time.overdue' : 'tasks.time.dueIn', { duration });
}

export function getDueTone(dueAt: string, nowMs: number): 'danger' | 'warning' | 'secondary' {
  const remainingMs = Date.parse(dueAt) - nowMs;
  if (remainingMs < 0) return 'danger';
  return remainingMs <= DUE_SOON_MS ? 'warning' : 'secondary';
}

export function describeTaskState(t: TFunction, task: TaskView): string {
  return t(task.isRejectedByAll ? 'tasks.state.rejectedByAll' : `tasks.state.${task.state}`);
}
