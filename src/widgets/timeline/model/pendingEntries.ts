import { isAlarmActionFrame } from '../../../entities/alarm';
import type { ActionFrame, ApiSchemas } from '../../../shared/api';

type EntryType = ApiSchemas['TimelineEntry']['type'];

const ALARM_ENTRY_TYPES: Record<ApiSchemas['AlarmActionFrame']['type'], EntryType> = {
  ack: 'acknowledged',
  reject: 'rejected',
  withdraw: 'withdrawn',
  requestHelp: 'escalated',
  resolve: 'cleared',
};

const TASK_ENTRY_TYPES: Record<ApiSchemas['TaskState'], EntryType> = {
  open: 'released',
  accepted: 'accepted',
  rejected: 'rejected',
  inProgress: 'started',
  suspended: 'suspended',
  closedPositive: 'closedPositive',
  closedNegative: 'closedNegative',
};

/** The entry that the server will write for a queued action on the record with `recordId`. */
export function predictEntry(
  frame: ActionFrame,
  recordId: string,
  earlierEntries: { type: EntryType }[],
): Pick<ApiSchemas['TimelineEntry'], 'type' | 'text' | 'call'> | undefined {
  if (isAlarmActionFrame(frame) && frame.alarmId === recordId) {
    return { type: ALARM_ENTRY_TYPES[frame.type], text: frame.comment };
  }
  if (frame.type === 'call.report' && frame.alarmId === recordId) {
    const { number, outcome, durationSec } = frame;
    return { type: outcome ? 'callEnded' : 'callStarted', call: { number, outcome, durationSec } };
  }
  if (frame.type === 'comment.add' && frame.parentId === recordId) {
    return { type: 'commented', text: frame.text };
  }
  if (frame.type === 'task.launch' && [frame.taskId, frame.alarmId].includes(recordId)) {
    return { type: 'taskCreated' };
  }
  if (frame.type !== 'task.transition' || frame.taskId !== recordId) return undefined;

  const earlierTypes = earlierEntries.map(entry => entry.type);
  const isSuspended = earlierTypes.lastIndexOf('suspended') > earlierTypes.lastIndexOf('accepted');
  const isContinued = frame.state === 'inProgress' && isSuspended;
  return { type: isContinued ? 'continued' : TASK_ENTRY_TYPES[frame.state], text: frame.comment };
}
