import type { ApiSchemas } from '../../../shared/api';
import type { AppThunk, OwnedItem } from '../../../shared/store';
import { readTasks, writeTaskChanges } from './taskRepository';
import { tasksChanged } from './tasksSlice';
import type { Task, TasksState } from './types';

export const MAX_CLOSED_TASK_COUNT = 200;

function listExcessClosedTaskIds(tasks: Task[]): string[] {
  return tasks
    .flatMap(({ id, closedAt }) => (closedAt ? [{ id, closedAtMs: Date.parse(closedAt) }] : []))
    .sort((first, second) => second.closedAtMs - first.closedAtMs)
    .slice(MAX_CLOSED_TASK_COUNT)
    .map(({ id }) => id);
}

/** Keeps the records that are newer than the stored ones, and drops the oldest closed tasks. */
export function storeTasks(
  { systemId, userId }: OwnedItem,
  records: ApiSchemas['Task'][],
  discardIds: string[] = [],
): AppThunk<TasksState, void> {
  return (dispatch, getState, { device }) => {
    const storedTasks = getState().tasks[systemId] ?? {};
    const tasks = records
      .filter(record => record.version > (storedTasks[record.id]?.version ?? 0))
      .map(record => ({ ...record, systemId }));
    const storedDiscardIds = discardIds.filter(id => id in storedTasks);
    if (tasks.length === 0 && storedDiscardIds.length === 0) return;

    const mergedTasks = {
      ...storedTasks,
      ...Object.fromEntries(tasks.map(task => [task.id, task])),
    };
    const excessIds = listExcessClosedTaskIds(Object.values(mergedTasks));
    const changes = { systemId, tasks, discardIds: [...storedDiscardIds, ...excessIds] };
    writeTaskChanges(device.database, userId, changes).catch(device.crashReporter.reportError);
    dispatch(tasksChanged(changes));
  };
}

export function loadTasks(owner: OwnedItem): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const tasks = await readTasks(device.database, owner);
    dispatch(tasksChanged({ systemId: owner.systemId, tasks, discardIds: [] }));
  };
}
