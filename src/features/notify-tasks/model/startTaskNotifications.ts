import { createSelector } from '@reduxjs/toolkit';
import type { SystemsState } from '../../../entities/system';
import { selectTasks, type TaskViewsState } from '../../../entities/task';
import { readStoredValue, writeStoredValue } from '../../../shared/db';
import type { NotificationResponse } from '../../../shared/device';
import { combineUnsubscribes, createSerialQueue } from '../../../shared/lib';
import { watchLanguage, watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';
import {
  createNotification,
  getNoticeTaskId,
  NOTIFICATION_ID_PREFIX,
  selectTaskNotices,
} from './taskNotices';

type State = TaskViewsState & SystemsState;

const STORAGE_KEY = 'notifiedTaskNoticeIds';

/** Android drops an app's notifications beyond about 50, and alarms must always find room. */
export const MAX_POSTED_COUNT = 10;

function updateNotifications(): AppThunk<State> {
  return async (_dispatch, getState, { device: { database, notifications }, i18n }) => {
    const notices = selectTaskNotices(getState());
    const taskIds = new Set(selectTasks(getState()).map(task => task.id));
    const notifiedIds = (await readStoredValue<string[]>(database, STORAGE_KEY)) ?? [];
    const shownNotices = notices.slice(0, MAX_POSTED_COUNT);
    for (const id of await notifications.getPostedIds()) {
      const isObsolete = !shownNotices.some(notice => notice.id === id);
      if (id.startsWith(NOTIFICATION_ID_PREFIX) && isObsolete) await notifications.cancel(id);
    }
    for (const notice of shownNotices) {
      if (notice.isOwnAction || notifiedIds.includes(notice.id)) continue;
      await notifications.post(createNotification(i18n.t, notice));
    }
    const retainedIds = notifiedIds.filter(id => taskIds.has(getNoticeTaskId(id) ?? ''));
    const noticeIds = new Set([...retainedIds, ...notices.map(notice => notice.id)]);
    await writeStoredValue(database, STORAGE_KEY, [...noticeIds]);
  };
}

function translatePostedNotifications(): AppThunk<State> {
  return async (_dispatch, getState, { device: { notifications }, i18n }) => {
    const postedIds = await notifications.getPostedIds();
    for (const notice of selectTaskNotices(getState())) {
      if (postedIds.includes(notice.id))
        await notifications.post(createNotification(i18n.t, notice));
    }
  };
}

const selectNoticeSignature = createSelector([selectTaskNotices], notices =>
  notices.map(notice => notice.id).join(),
);

/** Posts each task notice once, across restarts, and removes it when it no longer applies. */
export function startTaskNotifications(): ProcessThunk<State> {
  return (dispatch, _getState, { device }) => {
    const enqueueTask = createSerialQueue(device.crashReporter.reportError);
    const enqueueUpdate = (update: AppThunk<State>) => enqueueTask(() => dispatch(update));
    void enqueueUpdate(updateNotifications());
    return combineUnsubscribes(
      dispatch(watchState(selectNoticeSignature, () => enqueueUpdate(updateNotifications()))),
      dispatch(watchLanguage(() => enqueueUpdate(translatePostedNotifications()))),
    );
  };
}

/** Returns the task and the answer if `response` is a button of a task notification. */
export function parseTaskResponse({ actionId, data: { systemId, taskId } }: NotificationResponse) {
  if (!systemId || !taskId) return undefined;
  const record = { systemId, id: taskId };
  if (actionId === 'task.accept') return { record, action: 'accept' } as const;
  return actionId === 'task.reject' ? ({ record, action: 'reject' } as const) : undefined;
}
