import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { actionResultReceived, selectPendingActions } from '../../../entities/pending-action';
import { selectSystem, type SystemsState } from '../../../entities/system';
import { readTimeline, writeTimeline } from '../../../entities/timeline';
import type { ActionFrame, ApiSchemas } from '../../../shared/api';
import type { RecordReference } from '../../../shared/navigation';
import { useAppDispatch, useDevice, watchAction, type RemoteData } from '../../../shared/store';
import type { TimelineRow } from '../ui/Timeline';
import { predictEntry } from './pendingEntries';

type TimelineEntry = ApiSchemas['TimelineEntry'];

/** Stores `freshEntries`. Until there are any, returns the entries that were stored last. */
function useCachedEntries(
  { systemId, id }: RecordReference,
  userId: string | undefined,
  freshEntries: TimelineEntry[] | undefined,
): TimelineEntry[] | undefined {
  const { database, crashReporter } = useDevice();
  const [storedEntries, setStoredEntries] = useState<TimelineEntry[]>();
  useEffect(() => {
    if (!userId) return;
    const owner = { systemId, userId };
    const access = freshEntries
      ? writeTimeline(database, owner, id, freshEntries)
      : readTimeline(database, owner, id).then(setStoredEntries);
    access.catch(crashReporter.reportError);
  }, [database, crashReporter, systemId, userId, id, freshEntries]);
  return freshEntries ?? storedEntries;
}

/** A comment leaves the queue before the timeline has been reloaded, and must not vanish between. */
function useAppliedComments(): ActionFrame[] {
  const dispatch = useAppDispatch();
  const [frames, setFrames] = useState<ActionFrame[]>([]);
  useEffect(
    () =>
      dispatch(
        watchAction(actionResultReceived, ({ payload: { frame, result } }) => {
          if (frame.type !== 'comment.add' || result.status !== 'applied') return;
          setFrames(current => [...current, frame]);
        }),
      ),
    [dispatch],
  );
  return frames;
}

/**
 * Combines the server's timeline, or offline its cached copy, with the user's pending actions.
 * `fallbackEntries` stand in when there is neither.
 */
export function useTimeline(
  record: RecordReference,
  { data, error }: RemoteData<{ timeline: TimelineEntry[] }>,
  fallbackEntries: TimelineEntry[] = [],
) {
  const user = useSelector((state: SystemsState) => selectSystem(state, record.systemId)?.user);
  const pendingFrames = useSelector(selectPendingActions).map(action => action.frame);
  const appliedFrames = useAppliedComments();
  const serverEntries = useCachedEntries(record, user?.id, data?.timeline);

  const rows: TimelineRow[] = [...(serverEntries ?? fallbackEntries)];
  for (const frame of [...appliedFrames, ...pendingFrames]) {
    const { actionId, occurredAt } = frame;
    const entry = predictEntry(frame, record.id, rows);
    if (!entry || rows.some(row => row.actionId === actionId)) continue;
    const isPendingSync = pendingFrames.includes(frame);
    rows.push({ ...entry, id: actionId, actionId, occurredAt, user, isPendingSync });
  }
  const missingStatus = error ? 'unavailable' : 'loading';

  return {
    timelineRows: rows,
    timelineStatus: serverEntries ? 'loaded' : missingStatus,
    remoteKeys: rows.flatMap(row => row.remoteKey ?? []),
  } as const;
}
