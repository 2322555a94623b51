import { formatSqlTimestamp } from '../alarms/alarmRepository.js';
import { USER_SUMMARY_JSON } from '../auth/users.js';
import { queryRows, type Queryable, type Transaction } from '../db/database.js';
import type { NewTask, TaskReader, TaskRecord } from './taskRecord.js';
import type { Recipient } from './transitions.js';

/** The closed tasks that a phone receives without having listed them. */
const RECENT_TASK_LIMIT = 100;
const RECENT_TASK_DAYS = 7;

const TASK_JSON = `json_strip_nulls(json_build_object(
  'id', tasks.id, 'version', version, 'title', title, 'description', description,
  'location', location, 'state', state, 'groupNames', tasks.group_names, 'source', source,
  'creatorId', creator_id, 'rejectedIds', rejected_ids, 'requiresPin', requires_pin,
  'holder', (SELECT ${USER_SUMMARY_JSON} FROM users WHERE users.id = holder_id),
  'notifyManager', notify_manager, 'isOverdue', is_overdue, 'isRejectedByAll', is_rejected_by_all,
  'offerRound', offer_round, 'commentCount', comment_count, 'photoCount', photo_count,
  'templateId', template_id, 'alarmId', alarm_id,
  'dueAt', ${formatSqlTimestamp('due_at')},
  'createdAt', ${formatSqlTimestamp('tasks.created_at')},
  'updatedAt', ${formatSqlTimestamp('updated_at')},
  'closedAt', ${formatSqlTimestamp('closed_at')}))`;

const READER_JSON = `json_build_object('userId', user_id, 'isRecipient', is_recipient)`;

/** Returns false if the id is already in use. */
export async function insertTask(transaction: Transaction, task: NewTask): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `INSERT INTO tasks (id, title, description, location, group_names, assignee_id, source,
       creator_id, requires_pin, template_id, alarm_id, due_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) ON CONFLICT (id) DO NOTHING`,
    [
      task.id,
      task.title,
      task.description,
      task.location ?? '',
      task.groupNames,
      task.assigneeId,
      task.source,
      task.creatorId,
      task.requiresPin ?? false,
      task.templateId,
      task.alarmId,
      task.dueAt,
    ],
  );
  return rowCount === 1;
}

export async function updateTask(transaction: Transaction, task: TaskRecord): Promise<void> {
  await transaction.query(
    `UPDATE tasks SET version = version + 1, updated_at = now(), state = $2, holder_id = $3,
       rejected_ids = $4, offer_round = $5, notify_manager = $6, is_overdue = $7,
       is_rejected_by_all = $8, comment_count = $9, photo_count = $10, closed_at = $11
     WHERE id = $1`,
    [
      task.id,
      task.state,
      task.holder?.id,
      task.rejectedIds,
      task.offerRound,
      task.notifyManager,
      task.isOverdue,
      task.isRejectedByAll,
      task.commentCount,
      task.photoCount,
      task.closedAt,
    ],
  );
}

export async function lockTask(transaction: Transaction, taskId: string): Promise<void> {
  await transaction.query('SELECT FROM tasks WHERE id = $1 FOR NO KEY UPDATE', [taskId]);
}

/** Locks an unfinished task whose holder's account is disabled. */
export async function lockOrphanedTaskId(transaction: Transaction): Promise<string | undefined> {
  const [row] = await queryRows<{ id: string }>(
    transaction,
    `SELECT tasks.id FROM tasks JOIN users ON users.id = holder_id
     WHERE closed_at IS NULL AND disabled_at IS NOT NULL
     LIMIT 1 FOR NO KEY UPDATE OF tasks SKIP LOCKED`,
  );
  return row?.id;
}

export async function lockDueTaskId(transaction: Transaction): Promise<string | undefined> {
  const [row] = await queryRows<{ id: string }>(
    transaction,
    `SELECT id FROM tasks WHERE closed_at IS NULL AND NOT is_overdue AND due_at <= now()
     ORDER BY due_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
  );
  return row?.id;
}

/** With `userId`, finds the task only if that user can read it. */
export async function findTask(db: Queryable, taskId: string, userId?: string) {
  const [row] = await queryRows<{ task: TaskRecord; reader: TaskReader | null }>(
    db,
    `SELECT ${TASK_JSON} AS task,
       (SELECT ${READER_JSON} FROM task_readers WHERE task_id = $1 AND user_id = $2) AS reader
     FROM tasks WHERE id = $1`,
    [taskId, userId],
  );
  if (!row || (userId && !row.reader)) return undefined;
  return { task: row.task, reader: row.reader ?? undefined };
}

export function findTaskDeliveries(db: Queryable, taskIds: string[]) {
  return queryRows<{ task: TaskRecord; readers: TaskReader[] }>(
    db,
    `SELECT ${TASK_JSON} AS task,
       array(SELECT ${READER_JSON} FROM task_readers WHERE task_id = tasks.id) AS readers
     FROM tasks WHERE id = ANY ($1)`,
    [taskIds],
  );
}

export function listRecipients(db: Queryable, taskId: string): Promise<Recipient[]> {
  return queryRows<Recipient>(
    db,
    `SELECT user_id AS "userId", is_on_duty AS "isOnDuty"
     FROM task_readers JOIN users ON users.id = user_id
     WHERE task_id = $1 AND is_recipient AND disabled_at IS NULL`,
    [taskId],
  );
}

/** The users' tasks that are listed, unfinished or recently closed. */
export function findTasksToSync(
  db: Queryable,
  requests: { userId: string; listedIds: string[] }[],
) {
  const userTasks = 'tasks JOIN task_readers ON task_id = tasks.id AND user_id = "userId"';
  return queryRows<{ requestIndex: number; task: TaskRecord; reader: TaskReader }>(
    db,
    `SELECT "requestIndex", ${TASK_JSON} AS task, ${READER_JSON} AS reader
     FROM json_to_recordset($1) AS request ("requestIndex" int, "userId" uuid, "listedIds" uuid[]),
     -- OFFSET 0 keeps one indexed lookup per request, instead of a join with every task.
     LATERAL (
       SELECT tasks.*, user_id, is_recipient FROM ${userTasks}
       WHERE closed_at IS NULL OR tasks.id = ANY ("listedIds" || array(
         SELECT tasks.id FROM ${userTasks} WHERE closed_at > now() - make_interval(days => $2)
         ORDER BY closed_at DESC LIMIT $3))
       OFFSET 0
     ) AS tasks`,
    [
      JSON.stringify(requests.map((request, requestIndex) => ({ ...request, requestIndex }))),
      RECENT_TASK_DAYS,
      RECENT_TASK_LIMIT,
    ],
  );
}
