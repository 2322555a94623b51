import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import { getUserProfile } from '../auth/users.js';
import type { Queryable, Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { enqueueMail } from '../mail/outbox.js';
import { defineAction } from '../realtime/actions.js';
import type { FrameHandler } from '../realtime/frameHandlers.js';
import type { ServerContext } from '../serverModule.js';
import { composeManagerMail } from './managerMail.js';
import type { TaskChange } from './taskRecord.js';
import { listRecipients } from './taskRepository.js';
import { changeTask, createTask, findTaskView } from './taskService.js';
import { applyTransition } from './transitions.js';

const MS_PER_MINUTE = 60_000;

async function getRecords(db: Queryable, { taskId }: { taskId: string }, { userId }: Session) {
  return { task: await findTaskView(db, taskId, userId) };
}

export function createTaskActionHandlers({
  db,
  alarms,
  site,
  logger,
}: ServerContext): FrameHandler[] {
  async function notifyManager(transaction: Transaction, change: TaskChange, comment: string) {
    const { name, managerEmail, contactEmail } = site.current;
    const to = managerEmail ?? contactEmail;
    if (!to) {
      logger.warn({ taskId: change.task.id }, 'The site file has no managerEmail or contactEmail');
      return;
    }
    await enqueueMail(transaction, { to, ...composeManagerMail(name, change.task, comment) });
    change.entries.push({ type: 'managerNotified' });
  }

  async function transitionTask(
    transaction: Transaction,
    frame: Schemas['TaskTransitionFrame'],
    { userId }: Session,
  ): Promise<void> {
    const { taskId } = frame;
    const user = await getUserProfile(transaction, userId);
    await changeTask(transaction, { taskId, userId }, async (change, reader) => {
      const actor = { user, isRecipient: reader?.isRecipient ?? false };
      const recipients =
        frame.state === 'rejected' ? await listRecipients(transaction, taskId) : [];
      applyTransition(change, frame, actor, recipients);
      if (change.task.notifyManager) await notifyManager(transaction, change, frame.comment ?? '');
    });
  }

  async function launchTask(
    transaction: Transaction,
    {
      taskId,
      templateId,
      location,
      note,
      alarmId,
      actionId,
      occurredAt,
    }: Schemas['TaskLaunchFrame'],
    { userId }: Session,
  ): Promise<void> {
    const template = site.current.taskTemplates.find(({ id }) => id === templateId);
    if (!template) {
      throw new Problem(400, 'templateNotFound', `No task template has the id ${templateId}`);
    }
    const { dueInMin, description, ...fields } = template;
    // The time runs from the delivery, because nobody could see the task before it.
    const dueAtMs = dueInMin && transaction.now.getTime() + dueInMin * MS_PER_MINUTE;
    const task = {
      ...fields,
      id: taskId,
      description: [description, note?.trim()].filter(Boolean).join('\n\n'),
      location: location.trim(),
      dueAt: dueAtMs ? new Date(dueAtMs).toISOString() : undefined,
      source: (await getUserProfile(transaction, userId)).name,
      creatorId: userId,
      templateId,
      alarmId,
    };
    await createTask(transaction, alarms, task, { actionId, occurredAt });
  }

  return [
    defineAction(db, 'TaskTransitionFrame', { apply: transitionTask, getRecords }),
    defineAction(db, 'TaskLaunchFrame', { apply: launchTask, getRecords }),
  ];
}
