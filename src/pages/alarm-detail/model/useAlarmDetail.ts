import { useSelector } from 'react-redux';
import {
  isAlarmActionFrame,
  selectAlarm,
  type AlarmView,
  type AlarmViewsState,
} from '../../../entities/alarm';
import { selectPendingActions } from '../../../entities/pending-action';
import {
  selectIsOnline,
  selectSystem,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import type { ApiSchemas } from '../../../shared/api';
import type { RecordReference } from '../../../shared/navigation';
import { useClockValue, useRemoteData, useServices } from '../../../shared/store';
import type { TimelineRow } from '../../../widgets/timeline';

/** A delivery receipt adds to the timeline without a new version, so an escalating alarm is polled. */
const POLL_INTERVAL_MS = 5000;

const PENDING_ENTRY_TYPES = {
  ack: 'acknowledged',
  reject: 'rejected',
  withdraw: 'withdrawn',
  requestHelp: 'escalated',
  resolve: 'cleared',
} as const;

function createPendingRow(
  frame: ApiSchemas['AlarmActionFrame'],
  user?: ApiSchemas['UserSummary'],
): TimelineRow {
  return {
    id: frame.actionId,
    actionId: frame.actionId,
    type: PENDING_ENTRY_TYPES[frame.type],
    occurredAt: frame.occurredAt,
    text: frame.comment,
    user,
    isPendingSync: true,
  };
}

/** Combines the stored alarm, the server's timeline and the user's pending actions. */
export function useAlarmDetail({ systemId, id }: RecordReference) {
  const { api } = useServices();
  const storedAlarm = useSelector((state: AlarmViewsState) => selectAlarm(state, systemId, id));
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));
  const user = useSelector((state: SystemsState) => selectSystem(state, systemId)?.user);
  const pendingActions = useSelector(selectPendingActions);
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
  const serverRows: TimelineRow[] =
    data?.timeline ??
    (alarm ? [{ id: 'created', type: 'created', occurredAt: alarm.createdAt }] : []);
  const pendingRows = pendingActions
    .flatMap(({ frame }) => (isAlarmActionFrame(frame) && frame.alarmId === id ? [frame] : []))
    .filter(frame => !serverRows.some(row => row.actionId === frame.actionId))
    .map(frame => createPendingRow(frame, user));
  const missingTimelineStatus = error ? 'unavailable' : 'loading';

  return {
    alarm,
    timelineRows: [...serverRows, ...pendingRows],
    timelineStatus: data ? 'loaded' : missingTimelineStatus,
  } as const;
}
