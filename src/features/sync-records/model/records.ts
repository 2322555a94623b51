// Everything that depends on the kinds of synchronised record is in this file.
import {
  deleteAlarms,
  loadActiveAlarms,
  resetAlarmVersions,
  selectActiveAlarmVersions,
  storeAlarms,
} from '../../../entities/alarm';
import { getServerNowMs } from '../../../entities/system';
import {
  deleteTasks,
  loadTasks,
  resetTaskVersions,
  selectTaskVersions,
  storeTasks,
} from '../../../entities/task';
import { deleteTimelines } from '../../../entities/timeline';
import type { ApiSchemas, SyncState } from '../../../shared/api';
import type { SqlDatabase } from '../../../shared/device';
import type { AppThunk } from '../../../shared/store';
import type { SyncRecordsState } from './types';

export interface RecordOwner {
  systemId: string;
  userId: string;
}

export type ReceivedRecords = Partial<
  Pick<ApiSchemas['SyncFrame'], 'alarms' | 'tasks' | 'discardIds'>
>;

export function selectRecordVersions(state: SyncRecordsState, systemId: string): SyncState {
  return {
    alarmVersions: selectActiveAlarmVersions(state, systemId),
    taskVersions: selectTaskVersions(state, systemId),
  };
}

/** Updates the store synchronously, so that a system is never online with stale records. */
export function storeRecords(
  owner: RecordOwner,
  { alarms = [], tasks = [], discardIds }: ReceivedRecords,
): AppThunk<unknown, void> {
  return dispatch => {
    const receivedAt = new Date(dispatch(getServerNowMs(owner.systemId))).toISOString();
    dispatch(storeAlarms({ ...owner, records: alarms, discardIds, receivedAt }));
    dispatch(storeTasks(owner, tasks, discardIds));
  };
}

export function loadRecords(owner: RecordOwner): AppThunk {
  return async dispatch => {
    await Promise.all([dispatch(loadActiveAlarms(owner)), dispatch(loadTasks(owner))]);
  };
}

export async function resetRecordVersions(
  database: SqlDatabase,
  owner: RecordOwner,
): Promise<void> {
  await Promise.all([resetAlarmVersions(database, owner), resetTaskVersions(database, owner)]);
}

export async function deleteRecords(database: SqlDatabase, owner: RecordOwner): Promise<void> {
  await Promise.all([
    deleteAlarms(database, owner),
    deleteTasks(database, owner),
    deleteTimelines(database, owner),
  ]);
}
