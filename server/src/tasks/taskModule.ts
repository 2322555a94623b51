import { runTransaction, type Transaction } from '../db/database.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { createTaskActionHandlers } from './taskActions.js';
import { getTaskSyncRecords, startTaskDelivery } from './taskDelivery.js';
import { lockDueTaskId } from './taskRepository.js';
import { createTaskRouter } from './taskRoutes.js';
import { changeTask } from './taskService.js';

async function markNextOverdueTask(transaction: Transaction): Promise<boolean> {
  const taskId = await lockDueTaskId(transaction);
  if (!taskId) return false;
  await changeTask(transaction, { taskId }, ({ task, entries }) => {
    task.isOverdue = true;
    entries.push({ type: 'overdue' });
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
    ],
    getSyncRecords: request => getTaskSyncRecords(context, request),
  };
}
