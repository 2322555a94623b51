import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import type { AlarmsState } from '../../../entities/alarm';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import { ApiError } from '../../../shared/api';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { matchesFilter, type HistoryFilter } from './matching';
import { fetchHistoryPage, loadCachedHistory, type HistoryPage } from './thunks';

const SEARCH_DELAY_MS = 200;

export type HistoryStatus = 'offline' | 'loading' | 'failed' | 'partial' | 'complete';

interface Listing {
  /** Identifies the system and the filter. */
  key: string;
  /** The pages that have arrived, joined. */
  result?: HistoryPage;
  status: Exclude<HistoryStatus, 'offline'>;
}

function useCachedAlarms(systemId: string, filter: HistoryFilter, isNeeded: boolean) {
  const dispatch = useAppDispatch();
  const { crashReporter } = useDevice();
  const alarmsById = useSelector((state: AlarmsState) =>
    isNeeded ? state.alarms[systemId] : undefined,
  );
  useEffect(() => {
    dispatch(loadCachedHistory(systemId)).catch(crashReporter.reportError);
  }, [dispatch, crashReporter, systemId]);
  return useMemo(
    () =>
      Object.values(alarmsById ?? {})
        .filter(alarm => alarm.state === 'cleared' && matchesFilter(alarm, filter))
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [alarmsById, filter],
  );
}

/** Pages through a system's cleared alarms. Until the first page arrives, it lists the cache. */
export function useAlarmHistory(systemId: string, filter: HistoryFilter) {
  const dispatch = useAppDispatch();
  const { clock, crashReporter } = useDevice();
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));
  const key = JSON.stringify([systemId, filter, isOnline]);
  const [listing, setListing] = useState<Listing>({ key, status: 'loading' });
  if (listing.key !== key) setListing({ key, status: 'loading' });
  const cachedAlarms = useCachedAlarms(systemId, filter, !listing.result);

  const requestPage = useEffectEvent(async (signal: AbortSignal) => {
    const { alarms = [], nextCursor: cursor } = listing.result ?? {};
    try {
      const page = await dispatch(fetchHistoryPage(systemId, { ...filter, cursor }, signal));
      if (signal.aborted) return;
      const result = { ...page, alarms: [...alarms, ...page.alarms] };
      setListing({ key, result, status: page.nextCursor ? 'partial' : 'complete' });
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      if (!signal.aborted) setListing({ ...listing, status: 'failed' });
    }
  });
  const isLoading = isOnline && listing.status === 'loading';
  const delayMs = filter.query && !listing.result ? SEARCH_DELAY_MS : 0;
  useEffect(() => {
    if (!isLoading) return;
    const controller = new AbortController();
    const cancelTimer = clock.setTimer(delayMs, () => void requestPage(controller.signal));
    return () => {
      cancelTimer();
      controller.abort();
    };
  }, [clock, key, isLoading, delayMs]);

  const status: HistoryStatus = isOnline ? listing.status : 'offline';
  return {
    alarms: listing.result?.alarms ?? cachedAlarms,
    isFromCache: !listing.result,
    status,
    /** Requests the next page, or repeats the request that failed. */
    loadNextPage: () => setListing({ ...listing, status: 'loading' }),
    reloadPages: () => setListing({ key, status: 'loading' }),
  };
}
