import {
  actionResultReceived,
  deletePendingAction,
  selectPendingAction,
} from '../../../entities/pending-action';
import { selectSystem, systemUpdated, type AlarmSystem } from '../../../entities/system';
import {
  databaseEpochChanged,
  siteVersionChanged,
  type ApiSchemas,
  type ServerFrame,
} from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';
import { resetRecordVersions, storeRecords, type RecordOwner } from './records';
import type { SyncRecordsState } from './types';

type FrameThunk = AppThunk<SyncRecordsState, void>;

function getOwner(system: AlarmSystem): RecordOwner {
  return { systemId: system.id, userId: system.user.id };
}

function applyProfile(system: AlarmSystem, frame: ApiSchemas['ProfileFrame']): FrameThunk {
  return dispatch => {
    const { system: profile, user } = frame;
    if (profile.id !== system.id || user.id !== system.user.id) {
      throw new Error(`Profile of systemId ${profile.id} on a socket of systemId ${system.id}`);
    }
    // Every socket sends the profile. An unchanged one must not render or write anything.
    if (JSON.stringify([profile, user]) === JSON.stringify([system.profile, system.user])) return;
    dispatch(systemUpdated({ id: system.id, profile, user }));
    if (profile.siteVersion !== system.profile.siteVersion) {
      dispatch(siteVersionChanged({ systemId: system.id, siteVersion: profile.siteVersion }));
    }
  };
}

function applySyncPage(system: AlarmSystem, frame: ApiSchemas['SyncFrame']): FrameThunk {
  return (dispatch, _getState, { device }) => {
    const owner = getOwner(system);
    const { databaseEpoch } = frame;
    if (databaseEpoch !== system.databaseEpoch) {
      dispatch(databaseEpochChanged(owner));
      resetRecordVersions(device.database, owner).catch(device.crashReporter.reportError);
      dispatch(systemUpdated({ id: system.id, databaseEpoch }));
    }
    dispatch(storeRecords(owner, frame));
  };
}

function applyActionResult(
  system: AlarmSystem,
  result: ApiSchemas['ActionResultFrame'],
): FrameThunk {
  return (dispatch, getState, { device }) => {
    // The record comes first, so that the screen never shows the state from before the action.
    const records = {
      alarms: result.alarm ? [result.alarm] : result.alarms,
      tasks: result.task && [result.task],
    };
    dispatch(storeRecords(getOwner(system), records));

    const action = selectPendingAction(getState(), result.actionId);
    if (action?.systemId !== system.id) return;
    if (action.frame.type === 'duty.set' && result.status === 'applied') {
      const user = { ...system.user, isOnDuty: action.frame.isOnDuty };
      dispatch(systemUpdated({ id: system.id, user }));
    }
    deletePendingAction(device.database, result.actionId).catch(device.crashReporter.reportError);
    dispatch(actionResultReceived({ ...action, result }));
  };
}

export function applyFrame(systemId: string, frame: ServerFrame): FrameThunk {
  return (dispatch, getState, { device }) => {
    const system = selectSystem(getState(), systemId);
    if (!system) return;
    switch (frame.type) {
      case 'profile':
        return dispatch(applyProfile(system, frame));
      case 'sync':
        return dispatch(applySyncPage(system, frame));
      case 'alarm.new':
      case 'alarm.update':
      case 'alarm.cleared':
        return dispatch(storeRecords(getOwner(system), { alarms: [frame.alarm] }));
      case 'task.new':
      case 'task.update':
        return dispatch(storeRecords(getOwner(system), { tasks: [frame.task] }));
      case 'action.result':
        return dispatch(applyActionResult(system, frame));
      case 'error':
        return device.crashReporter.reportError(
          new Error(`The server refused a frame with code ${frame.code}: ${frame.detail}`),
        );
      default:
        // Features receive their own frames through `realtime.subscribe`.
        return;
    }
  };
}
