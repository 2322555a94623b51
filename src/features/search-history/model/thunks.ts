import {
  alarmsChanged,
  readClearedAlarms,
  storeAlarms,
  type Alarm,
  type AlarmsState,
} from '../../../entities/alarm';
import { getServerNowMs, type SystemsState } from '../../../entities/system';
import { isOwnerSignedIn, selectOwner, type AppThunk } from '../../../shared/store';
import type { HistoryFilter } from './matching';

type State = AlarmsState & SystemsState;

export interface HistoryPage {
  alarms: Alarm[];
  nextCursor?: string;
}

/** Requests one page, and adds it to the bounded cache of cleared alarms. */
export function fetchHistoryPage(
  systemId: string,
  filter: HistoryFilter & { cursor?: string },
  signal?: AbortSignal,
): AppThunk<State, Promise<HistoryPage>> {
  return async (dispatch, getState, { api }) => {
    const owner = selectOwner(getState(), systemId);
    const { items, nextCursor } = await api.request(systemId, 'get', '/alarms', {
      query: { ...filter, isCleared: true },
      isLowPriority: true,
      signal,
    });
    if (!owner || !isOwnerSignedIn(getState(), owner)) return { alarms: [] };
    const receivedAt = new Date(dispatch(getServerNowMs(systemId))).toISOString();
    dispatch(storeAlarms({ ...owner, records: items, receivedAt }));
    return {
      alarms: items.map(item => ({ ...item, systemId, receivedAt })),
      nextCursor: nextCursor ?? undefined,
    };
  };
}

/** Start-up loads only the active alarms, so History loads the cleared ones. */
export function loadCachedHistory(systemId: string): AppThunk<State> {
  return async (dispatch, getState, { device }) => {
    const owner = selectOwner(getState(), systemId);
    if (!owner) return;
    const cachedAlarms = await readClearedAlarms(device.database, owner);
    if (!isOwnerSignedIn(getState(), owner)) return;
    const alarms = cachedAlarms.filter(({ id }) => !getState().alarms[systemId]?.[id]);
    if (alarms.length > 0) dispatch(alarmsChanged({ systemId, alarms, discardIds: [] }));
  };
}
