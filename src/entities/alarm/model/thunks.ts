import type { ApiSchemas } from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';
import { readActiveAlarms, writeAlarmChanges } from './alarmRepository';
import { alarmsChanged } from './alarmsSlice';
import type { Alarm, AlarmOwner, AlarmsState } from './types';

const MAX_RECEIPT_ALARM_COUNT = 1000;

interface ReceivedAlarms extends AlarmOwner {
  records: ApiSchemas['Alarm'][];
  discardIds?: string[];
  receivedAt: string;
}

/**
 * Keeps the records that are newer than the stored ones, in one store update and one transaction.
 * The store changes first, so that a slow or full disk never delays an alarm. A lost write is
 * repaired by the next start's synchronisation.
 */
export function storeAlarms({
  systemId,
  userId,
  records,
  discardIds = [],
  receivedAt,
}: ReceivedAlarms): AppThunk<AlarmsState, void> {
  return (dispatch, getState, { device }) => {
    const storedAlarms = getState().alarms[systemId] ?? {};
    const alarms = records.flatMap((record): Alarm[] => {
      if (typeof record.id !== 'string' || typeof record.version !== 'number') {
        throw new TypeError(`Invalid alarm record: id ${record.id}, version ${record.version}`);
      }
      const storedAlarm = storedAlarms[record.id];
      if (storedAlarm && storedAlarm.version >= record.version) return [];
      return [{ ...record, systemId, receivedAt: storedAlarm?.receivedAt ?? receivedAt }];
    });
    const changes = { systemId, alarms, discardIds: discardIds.filter(id => id in storedAlarms) };
    if (changes.alarms.length === 0 && changes.discardIds.length === 0) return;

    dispatch(alarmsChanged(changes));
    writeAlarmChanges(device.database, userId, changes).catch(device.crashReporter.reportError);
  };
}

export function loadActiveAlarms(owner: AlarmOwner): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const alarms = await readActiveAlarms(device.database, owner);
    dispatch(alarmsChanged({ systemId: owner.systemId, alarms, discardIds: [] }));
  };
}

/** Tells the servers that the alarms were signalled. Returns `false` if no socket was open. */
export function sendReceipts(systemId: string, alarmIds: string[]): AppThunk<unknown, boolean> {
  return (_dispatch, _getState, { realtime }) => {
    for (let index = 0; index < alarmIds.length; index += MAX_RECEIPT_ALARM_COUNT) {
      const batchIds = alarmIds.slice(index, index + MAX_RECEIPT_ALARM_COUNT);
      // Through both servers, because the one in use may be frozen.
      if (!realtime.sendFrame(systemId, { type: 'receipt', alarmIds: batchIds }, 'all'))
        return false;
    }
    return true;
  };
}
