import type { AlarmsState } from '../../../entities/alarm';
import type { PendingActionsState } from '../../../entities/pending-action';
import type { SystemsState } from '../../../entities/system';
import type { TasksState } from '../../../entities/task';

export type SyncRecordsState = AlarmsState & PendingActionsState & SystemsState & TasksState;
