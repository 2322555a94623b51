import { createSelector } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { selectSystems, type SystemsState } from '../../../entities/system';
import { selectTasks, type TaskView, type TaskViewsState } from '../../../entities/task';
import type { NotificationRequest } from '../../../shared/device';

export const NOTIFICATION_ID_PREFIX = 'task:';

export interface TaskNotice {
  /** Identifies the event, which notifies once. */
  id: string;
  reason: 'offered' | 'rejectedByAll' | 'overdue';
  task: TaskView;
  /** The user caused the event, so it needs no notification. */
  isOwnAction: boolean;
}

export function getNoticeTaskId(noticeId: string): string | undefined {
  return noticeId.split(':')[1];
}

function listNotices(task: TaskView, userId: string, isOnDuty: boolean): TaskNotice[] {
  const isCreator = task.creatorId === userId;
  const createNotice = (reason: TaskNotice['reason'], round: number, isOwnAction = false) => ({
    id: `${NOTIFICATION_ID_PREFIX}${task.id}:${reason}:${round}`,
    reason,
    task,
    isOwnAction,
  });
  const notices: TaskNotice[] = [];
  if (task.state === 'open' && task.isRecipient) {
    const isOwnAction = task.isPendingSync || (isCreator && task.offerRound === 1);
    if (isOnDuty || isOwnAction)
      notices.push(createNotice('offered', task.offerRound, isOwnAction));
  }
  if (isCreator && task.isRejectedByAll) {
    notices.push(createNotice('rejectedByAll', task.offerRound));
  }
  if ((isCreator || task.isHeldByUser) && task.isOverdue && !task.closedAt) {
    notices.push(createNotice('overdue', 1));
  }
  return notices;
}

/** Everything about tasks that the user should know now, latest first. */
export const selectTaskNotices = createSelector(
  [(state: TaskViewsState & SystemsState) => selectTasks(state), selectSystems],
  (tasks, systems) =>
    systems
      .flatMap(({ id, user }) =>
        tasks
          .filter(task => task.systemId === id)
          .flatMap(task => listNotices(task, user.id, user.isOnDuty)),
      )
      .sort(
        (first, second) => Date.parse(second.task.updatedAt) - Date.parse(first.task.updatedAt),
      ),
);

export function createNotification(
  t: TFunction,
  { id, reason, task }: TaskNotice,
): NotificationRequest {
  const record = { systemId: task.systemId, id: task.id };
  const opensApp = task.requiresPin;
  return {
    id,
    channel: 'task',
    title: t(`tasks.notification.${reason}`),
    body: [task.title, task.location].filter(Boolean).join(' · '),
    route: { name: 'TaskDetail', params: record },
    data: { systemId: task.systemId, taskId: task.id },
    actions:
      reason === 'offered'
        ? [
            { id: 'task.accept', title: t('tasks.action.accept'), opensApp },
            { id: 'task.reject', title: t('tasks.action.reject'), opensApp },
          ]
        : undefined,
  };
}
