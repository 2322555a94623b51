import type { NewTimelineEntry } from '../alarms/alarmRecord.js';
import type { Schemas } from '../api/types.js';

export type TaskState = Schemas['TaskState'];

/** A row of `tasks`, the same for every reader. */
export interface TaskRecord extends Omit<Schemas['Task'], 'isRecipient'> {
  rejectedIds: string[];
}

export type NewTask = Schemas['TaskInput'] &
  Pick<TaskRecord, 'id' | 'source' | 'creatorId' | 'templateId'>;

export interface TaskReader {
  userId: string;
  isRecipient: boolean;
}

/** A locked task while rules are applied to it. The rules mutate `task` and add `entries`. */
export interface TaskChange {
  task: TaskRecord;
  entries: NewTimelineEntry[];
  readonly now: Date;
}

/** The task as `reader` sees it. Without a reader, as an integration sees it. */
export function createTaskView(
  { rejectedIds, ...task }: TaskRecord,
  reader?: TaskReader,
): Schemas['Task'] {
  const hasRejected = reader !== undefined && rejectedIds.includes(reader.userId);
  return {
    ...task,
    state: hasRejected ? 'rejected' : task.state,
    isRecipient: reader?.isRecipient ?? false,
  };
}
