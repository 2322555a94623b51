import type { ApiSchemas } from '../../../shared/api';

export type TaskState = ApiSchemas['TaskState'];
export type Task = ApiSchemas['Task'] & { systemId: string };

/** A task as the user sees it: the server's record with the pending actions applied. */
export type TaskView = Task & { isPendingSync: boolean; isHeldByUser: boolean };

export type TaskAction =
  | 'accept'
  | 'reject'
  | 'start'
  | 'suspend'
  | 'continue'
  | 'closePositive'
  | 'closeNegative'
  | 'release';

export type TaskTab = 'open' | 'accepted' | 'suspended' | 'closed';

export interface TasksState {
  /** By system id, then by task id. */
  tasks: Record<string, Record<string, Task>>;
}
