import { selectTask } from '../../entities/task';
import { parseTaskResponse } from '../../features/notify-tasks';
import { transitionTask } from '../../features/transition-task';
import { verifyIdentity } from '../../features/verify-pin';
import type { ProcessThunk } from '../../shared/store';
import type { RootState } from './rootReducer';

/** Connects the Accept and Reject buttons of a task's notification with PIN Verify and the queue. */
export function startTaskResponses(): ProcessThunk<RootState> {
  return (dispatch, getState, { device }) =>
    device.notifications.subscribe(async response => {
      const taskResponse = parseTaskResponse(response);
      if (!taskResponse) return;
      const { record, action } = taskResponse;
      const subject = selectTask(getState(), record.systemId, record.id)?.title;
      const verifyUser = () => dispatch(verifyIdentity({ systemId: record.systemId, subject }));
      await dispatch(transitionTask(record, { action, verifyUser }));
    });
}
