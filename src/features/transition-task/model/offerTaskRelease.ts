import { selectReleasableTasks, type TaskViewsState } from '../../../entities/task';
import type { AppThunk } from '../../../shared/store';
import type { ConfirmationOptions } from '../../../shared/ui';
import { transitionTask } from './transitionTask';

/** Asks whether to release the user's unfinished tasks, if any. Resolves to whether it queued that. */
export function offerTaskRelease(
  systemId: string,
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>,
): AppThunk<TaskViewsState, Promise<boolean>> {
  return async (dispatch, getState, { i18n: { t } }) => {
    const tasks = selectReleasableTasks(getState(), systemId);
    if (tasks.length === 0) return false;
    const isConfirmed = await requestConfirmation({
      title: t('tasks.release.offDutyTitle', { count: tasks.length }),
      message: t('tasks.release.offDutyMessage'),
      confirmLabel: t('tasks.release.confirm'),
      cancelLabel: t('tasks.release.keep'),
    });
    if (!isConfirmed) return false;
    for (const task of tasks) await dispatch(transitionTask(task, { action: 'release' }));
    return true;
  };
}
