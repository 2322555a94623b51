import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { ActionFrame, ApiSchemas } from '../../../shared/api';
import { getFrameTaskId, overlayTaskActions, predictLaunchedTask } from './overlay';
import { compareTasks, getTaskTab, listAllowedActions } from './rules';
import type { TasksState, TaskTab, TaskView } from './types';

export interface TaskViewsState extends TasksState {
  pendingActions: { systemId: string; frame: ActionFrame }[];
  systems: { items: { id: string; user: ApiSchemas['UserProfile'] }[] };
  templates: Record<string, ApiSchemas['Templates']>;
}

// Keyed by the identity of the record and the frames, so that an unchanged row keeps its object.
const getCachedView = weakMapMemoize(overlayTaskActions);

/** The tasks of all systems, with pending launches and transitions applied. */
export const selectTasks = createSelector(
  [
    (state: TaskViewsState) => state.tasks,
    (state: TaskViewsState) => state.pendingActions,
    (state: TaskViewsState) => state.systems.items,
    (state: TaskViewsState) => state.templates,
  ],
  (tasks, pendingActions, systems, templates): TaskView[] =>
    systems.flatMap(system => {
      const storedTasks = tasks[system.id] ?? {};
      const frames = pendingActions
        .filter(action => action.systemId === system.id)
        .map(action => action.frame);
      const launchedTasks = frames.flatMap(frame => {
        if (frame.type !== 'task.launch' || frame.taskId in storedTasks) return [];
        const template = templates[system.id]?.taskTemplates.find(
          ({ id }) => id === frame.templateId,
        );
        return predictLaunchedTask(system, frame, template);
      });
      return [...Object.values(storedTasks), ...launchedTasks].map(task =>
        getCachedView(
          task,
          system.user,
          ...frames.filter(frame => getFrameTaskId(frame) === task.id),
        ),
      );
    }),
);

export const selectTasksByTab = createSelector([selectTasks], tasks => {
  const listTabTasks = (tab: TaskTab) =>
    tasks.filter(task => getTaskTab(task) === tab).sort(compareTasks);
  return {
    open: listTabTasks('open'),
    accepted: listTabTasks('accepted'),
    suspended: listTabTasks('suspended'),
    closed: listTabTasks('closed'),
  };
});

export function selectTask(
  state: TaskViewsState,
  systemId: string,
  taskId: string,
): TaskView | undefined {
  return selectTasks(state).find(task => task.systemId === systemId && task.id === taskId);
}

export function selectOfferedTaskCount(state: TaskViewsState): number {
  return selectTasksByTab(state).open.filter(task => task.isRecipient).length;
}

/** The unfinished tasks that the user holds in `systemId`. */
export function selectReleasableTasks(state: TaskViewsState, systemId: string): TaskView[] {
  return selectTasks(state).filter(
    task => task.systemId === systemId && listAllowedActions(task).includes('release'),
  );
}

/** Whether the server is known to have the task. */
export function selectIsTaskStored(state: TasksState, systemId: string, taskId: string): boolean {
  return state.tasks[systemId]?.[taskId] !== undefined;
}

export function selectTaskVersions(
  state: TasksState,
  systemId: string,
): ApiSchemas['RecordVersions'] {
  return Object.fromEntries(
    Object.values(state.tasks[systemId] ?? {}).map(task => [task.id, task.version]),
  );
}
