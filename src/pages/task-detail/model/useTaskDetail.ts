import { useSelector } from 'react-redux';
import { selectIsOnline, type ConnectionsState } from '../../../entities/system';
import { selectTask, type TaskViewsState } from '../../../entities/task';
import type { RecordReference } from '../../../shared/navigation';
import { useRemoteData, useServices } from '../../../shared/store';
import { useTimeline } from '../../../widgets/timeline';

export function useTaskDetail(record: RecordReference) {
  const { systemId, id } = record;
  const { api } = useServices();
  const task = useSelector((state: TaskViewsState) => selectTask(state, systemId, id));
  const isOnline = useSelector((state: ConnectionsState) => selectIsOnline(state, systemId));
  const remoteData = useRemoteData(
    // Version 0 is a launch that is still in the queue.
    async () =>
      task?.version === 0 && task.isPendingSync
        ? { timeline: [] }
        : api.request(systemId, 'get', '/tasks/{id}', { path: { id } }),
    [task?.version, isOnline].join(),
  );
  return { task, ...useTimeline(record, remoteData) };
}
