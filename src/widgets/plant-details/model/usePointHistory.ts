import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import type { AlarmView } from '../../../entities/alarm';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import { useClockValue, useDevice, useRemoteData, useServices } from '../../../shared/store';

/** A new value arrives as a new alarm version. The poll only advances the chart's time axis. */
const POLL_INTERVAL_MS = 30_000;

export function usePointHistory({ systemId, id, version, state, details }: AlarmView) {
  const { api } = useServices();
  const { appLifecycle } = useDevice();
  const isFocused = useIsFocused();
  const isOnline = useSelector((root: ConnectionsState) => selectIsOnline(root, systemId));
  const refreshKey = useClockValue(nowMs => {
    if (!isFocused || !appLifecycle.isInForeground()) return 'hidden';
    const pollIndex = state === 'cleared' ? 0 : Math.floor(nowMs / POLL_INTERVAL_MS);
    return [version, isOnline, pollIndex].join();
  });

  return useRemoteData(async () => {
    if (!details?.plant?.pointId) return undefined;
    return api.request(systemId, 'get', '/alarms/{id}/point', {
      path: { id },
      isLowPriority: true,
    });
  }, refreshKey);
}
