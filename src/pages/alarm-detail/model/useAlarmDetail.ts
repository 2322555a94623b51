import { useSelector } from 'react-redux';
import { selectAlarm, type AlarmView, type AlarmViewsState } from '../../../entities/alarm';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import type { RecordReference } from '../../../shared/navigation';
import { useClockValue, useRemoteData, useServices } from '../../../shared/store';
import { useTimeline } from '../../../widgets/timeline';

/** A delivery receipt adds to the timeline without a new version, so an escalating alarm is polled. */
const POLL_INTERVAL_MS = 5000;

/** Combines the stored alarm, the server's timeline and the user's pending actions. */
export function useAlarmDetail({ systemId, id }: RecordReference) {
  const { api } = useServices();
  const storedAlarm = useSelector((state: AlarmViewsState) => selectAlarm(state, systemId, id));
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));
  const pollIndex = useClockValue(nowMs =>
    storedAlarm?.escalation ? Math.floor(nowMs / POLL_INTERVAL_MS) : 0,
  );
  const { data, error } = useRemoteData(
    () => api.request(systemId, 'get', '/alarms/{id}', { path: { id } }),
    [storedAlarm?.version, isOnline, pollIndex].join(),
  );

  const alarm: AlarmView | undefined =
    storedAlarm ??
    (data && { ...data, systemId, receivedAt: data.createdAt, isPendingSync: false });
  const timeline = useTimeline(
    { systemId, id },
    { data, error },
    alarm && [{ id: 'created', type: 'created', occurredAt: alarm.createdAt }],
  );
  return { alarm, ...timeline };
}
