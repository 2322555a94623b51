import type { NewTimelineEntry } from '../alarms/alarmRecord.js';
import type { AlarmService } from '../alarms/alarmService.js';
import { findAlarmView } from '../alarms/alarmView.js';
import type { Schemas } from '../api/types.js';
import type { Queryable, Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { publishMessage } from '../realtime/topics.js';
import { taskTopic } from './taskDelivery.js';
import { createTaskView, type NewTask, type TaskChange, type TaskReader } from './taskRecord.js';
import { findTask, insertTask, lockTask, updateTask } from './taskRepository.js';
import { insertTaskEntries } from './taskTimeline.js';

/** Returns undefined if there is no such task, or if the user with `userId` cannot read it. */
export async function findTaskView(
  db: Queryable,
  taskId: string,
  userId?: string,
): Promise<Schemas['Task'] | undefined> {
  const snapshot = await findTask(db, taskId, userId);
  return snapshot && createTaskView(snapshot.task, snapshot.reader);
}

export async function getTaskView(
  db: Queryable,
  taskId: string,
  userId?: string,
): Promise<Schemas['Task']> {
  const view = await findTaskView(db, taskId, userId);
  if (!view) throw new Problem(404, 'notFound', `No task has the id ${taskId}`);
  return view;
}

export async function createTask(
  transaction: Transaction,
  alarms: AlarmService,
  task: NewTask,
  origin: Pick<NewTimelineEntry, 'actionId' | 'occurredAt'> = {},
): Promise<void> {
  const { alarmId, creatorId: userId } = task;
  const taskId = task.id.toLowerCase();
  if (alarmId && !(await findAlarmView(transaction, alarmId, userId))) {
    throw new Problem(400, 'alarmNotFound', `No alarm has the alarmId ${alarmId}`);
  }
  if (!(await insertTask(transaction, task))) {
    throw new Problem(409, 'taskExists', `taskId ${taskId} is already in use`);
  }
  await insertTaskEntries(transaction, taskId, [{ type: 'taskCreated', userId, ...origin }]);
  await publishMessage(transaction, taskTopic, { taskId, isNew: true });
  if (alarmId) {
    const entry = { type: 'taskCreated', userId, text: task.title, ...origin } as const;
    await alarms.appendEntry(transaction, alarmId, entry);
  }
}

/** Locks a task that `userId` can read, applies a rule to it, and stores and delivers the result. */
export async function changeTask(
  transaction: Transaction,
  { taskId, userId }: { taskId: string; userId?: string },
  applyRule: (change: TaskChange, reader?: TaskReader) => Promise<void> | void,
): Promise<void> {
  await lockTask(transaction, taskId);
  const snapshot = await findTask(transaction, taskId, userId);
  if (!snapshot) throw new Problem(404, 'taskNotFound', `No task has the id ${taskId}`);

  const change: TaskChange = { task: snapshot.task, entries: [], now: transaction.now };
  await applyRule(change, snapshot.reader);
  await updateTask(transaction, change.task);
  await insertTaskEntries(transaction, taskId, change.entries);
  await publishMessage(transaction, taskTopic, { taskId: change.task.id, isNew: false });
}
