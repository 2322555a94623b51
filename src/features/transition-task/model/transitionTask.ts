import { selectDraftText, sendDraft, type DraftsState } from '../../../entities/draft';
import { enqueueAction } from '../../../entities/pending-action';
import {
  isClosingState,
  isVerificationRequired,
  listAllowedActions,
  selectTask,
  TARGET_STATES,
  type TaskAction,
  type TaskViewsState,
} from '../../../entities/task';
import type { ApiSchemas } from '../../../shared/api';
import type { RecordReference } from '../../../shared/navigation';
import type { AppThunk } from '../../../shared/store';

type VerificationMethod = ApiSchemas['VerificationMethod'];

export interface TransitionRequest {
  action: TaskAction;
  notifyManager?: boolean;
  /** Opens PIN Verify. Without it, an action that needs verification is cancelled. */
  verifyUser?(): Promise<VerificationMethod | undefined>;
}

export type TransitionOutcome = 'queued' | 'notAllowed' | 'commentRequired' | 'cancelled';

/** Queues a transition. A closing one takes the task's draft as its comment. */
export function transitionTask(
  record: RecordReference,
  { action, notifyManager, verifyUser }: TransitionRequest,
): AppThunk<TaskViewsState & DraftsState, Promise<TransitionOutcome>> {
  return async (dispatch, getState) => {
    const { systemId, id: taskId } = record;
    const findAllowingTask = () => {
      const task = selectTask(getState(), systemId, taskId);
      return task && listAllowedActions(task).includes(action) ? task : undefined;
    };
    const task = findAllowingTask();
    if (!task) return 'notAllowed';
    const input = { type: 'task.transition', taskId, state: TARGET_STATES[action] } as const;

    if (isClosingState(input.state)) {
      if (selectDraftText(getState(), record).trim() === '') return 'commentRequired';
      await dispatch(
        sendDraft(record, comment =>
          dispatch(enqueueAction(systemId, { ...input, comment, notifyManager })),
        ),
      );
      return 'queued';
    }

    let verificationMethod: VerificationMethod | undefined;
    if (isVerificationRequired(task, action)) {
      verificationMethod = await verifyUser?.();
      if (!verificationMethod) return 'cancelled';
      // A colleague can accept the task while PIN Verify is open.
      if (!findAllowingTask()) return 'notAllowed';
    }
    await dispatch(enqueueAction(systemId, { ...input, verificationMethod }));
    return 'queued';
  };
}
