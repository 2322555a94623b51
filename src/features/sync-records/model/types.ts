import type { AlarmsState } from '../../../entities/alarm';
import type { PendingActionsState } from '../../../entities/pending-action';
import type { SystemsState } from '../../../entities/system';

export type SyncRecordsState = AlarmsState & PendingActionsState & SystemsState;
