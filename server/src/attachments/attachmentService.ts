import type { AlarmService } from '../alarms/alarmService.js';
import { findAlarmView } from '../alarms/alarmView.js';
import type { Queryable, Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { changeTask, findTaskView } from '../tasks/taskService.js';
import { assertTaskNotClosed } from '../tasks/transitions.js';
import { countAttachments, insertAttachment, type Parent } from './attachmentRepository.js';
import type { EncodedImage } from './images.js';

const MAX_ATTACHMENT_COUNT = 10;

export interface NewAttachment extends Parent, EncodedImage {
  id: string;
  /** Absent for an API key. */
  userId?: string;
  occurredAt?: string;
}

export async function canReadParent(
  db: Queryable,
  parent: Parent,
  userId?: string,
): Promise<boolean> {
  const findView = parent.parentType === 'alarm' ? findAlarmView : findTaskView;
  return (await findView(db, parent.parentId, userId)) !== undefined;
}

/** Locks the parent, adds the timeline entry and increments its version. */
async function recordPhoto(
  transaction: Transaction,
  alarms: AlarmService,
  attachment: NewAttachment,
) {
  const { id, parentType, parentId, userId, occurredAt } = attachment;
  const entry = { type: 'photoAdded', remoteKey: id, userId, occurredAt } as const;
  if (parentType === 'alarm') {
    await alarms.appendEntry(transaction, parentId, entry);
    return;
  }
  await changeTask(transaction, { taskId: parentId, userId }, ({ task, entries }) => {
    // Uploads wait for the action queue, so a photo can arrive after the closing that followed it.
    const wasAddedBeforeClosing = Date.parse(occurredAt ?? '') < Date.parse(task.closedAt ?? '');
    if (!wasAddedBeforeClosing) assertTaskNotClosed(task);
    task.photoCount += 1;
    entries.push(entry);
  });
}

/** Returns false if the parent already has an attachment with this id. */
export async function addAttachment(
  transaction: Transaction,
  alarms: AlarmService,
  attachment: NewAttachment,
): Promise<boolean> {
  const { id, parentType } = attachment;
  // The image is written before the parent is locked, so that it delays no response to an alarm.
  const { isNew, parentId } = await insertAttachment(transaction, attachment);
  if (parentId !== attachment.parentId.toLowerCase()) {
    throw new Problem(409, 'attachmentExists', `id ${id} belongs to another parent`);
  }
  if (!isNew) return false;

  await recordPhoto(transaction, alarms, attachment);
  if ((await countAttachments(transaction, attachment)) > MAX_ATTACHMENT_COUNT) {
    const detail = `The ${parentType} ${parentId} already has ${MAX_ATTACHMENT_COUNT} images`;
    throw new Problem(409, 'tooManyAttachments', detail);
  }
  return true;
}
