import { findAlarmView } from '../alarms/alarmView.js';
import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import type { Queryable, Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { defineAction } from '../realtime/actions.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { changeTask, findTaskView } from '../tasks/taskService.js';
import { assertTaskNotClosed } from '../tasks/transitions.js';

type CommentFrame = Schemas['CommentFrame'];

async function getRecords(db: Queryable, { parentType, parentId }: CommentFrame, session: Session) {
  return parentType === 'task'
    ? { task: await findTaskView(db, parentId, session.userId) }
    : { alarm: await findAlarmView(db, parentId, session.userId) };
}

export function createCommentModule({ db, alarms }: ServerContext): ServerModule {
  async function addComment(transaction: Transaction, frame: CommentFrame, { userId }: Session) {
    const { parentType, parentId, actionId, occurredAt } = frame;
    const text = frame.text.trim();
    if (text === '') throw new Problem(400, 'commentRequired', 'text must not be blank');
    const entry = { type: 'commented', userId, actionId, occurredAt, text } as const;

    if (parentType === 'task') {
      await changeTask(transaction, { taskId: parentId, userId }, ({ task, entries }) => {
        assertTaskNotClosed(task);
        task.commentCount += 1;
        entries.push(entry);
      });
    } else if (await findAlarmView(transaction, parentId, userId)) {
      // Also after clearing: a source can clear while the responder is still writing.
      await alarms.appendEntry(transaction, parentId, entry);
    } else {
      throw new Problem(404, 'alarmNotFound', `No alarm has the id ${parentId}`);
    }
  }

  return { frameHandlers: [defineAction(db, 'CommentFrame', { apply: addComment, getRecords })] };
}
