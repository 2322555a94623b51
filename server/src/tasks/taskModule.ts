import { runTransaction, type Transaction } from '../db/database.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { createTaskActionHandlers } from './taskActions.js';
import { createTaskSync, startTaskDelivery } from './taskDelivery.js';
import { lockDueTaskId, lockOrphanedTaskId } from './taskRepository.js';
import { createTaskRouter } from './taskRoutes.js';
import { changeTask } from './taskService.js';
import { reopenTask } from './transitions.js';

async function markNextOverdueTask(transaction: Transaction): Promise<boolean> {
  const taskId = await lockDueTaskId(transaction);
  if (!taskId) return false;
  await changeTask(transaction, { taskId }, ({ task, entries }) => {
    task.isOverdue = true;
    entries.push({ type: 'overdue' });
  });
  return true;
}

async function releaseNextOrphanedTask(transaction: Transaction): Promise<boolean> {
  const taskId = await lockOrphanedTaskId(transaction);
  if (!taskId) return false;
  await changeTask(transaction, { taskId }, ({ task, entries }) => {
    entries.push({ type: 'released', userId: task.holder?.id });
    reopenTask(task);
  });
  return true;
}

export function createTaskModule(context: ServerContext): ServerModule {
  startTaskDelivery(context);
  return {
    router: createTaskRouter(context),
    frameHandlers: createTaskActionHandlers(context),
    deadlineJobs: [
      {
        name: 'task deadlines',
        intervalMs: 500,
        run: () => runTransaction(context.db, markNextOverdueTask),
      },
      {
        name: 'tasks of disabled users',
        intervalMs: 2000,
        run: () => runTransaction(context.db, releaseNextOrphanedTask),
      },
    ],
    getSyncRecords: createTaskSync(context.db),
  };
}
