import {
  selectPendingActionCount,
  type PendingActionsState,
} from '../../../entities/pending-action';
import { selectIsOnline, systemSignedOut, type ConnectionsState } from '../../../entities/system';
import { selectIsTaskStored, type TasksState } from '../../../entities/task';
import {
  getPhotoDirectory,
  getPhotoPath,
  selectOwnUploads,
  uploadChanged,
  type Upload,
  type UploadsState,
} from '../../../entities/upload';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { watchAction, watchState, type AppThunk, type ProcessThunk } from '../../../shared/store';
import { sendUpload } from './sendUpload';

type QueueState = UploadsState & ConnectionsState & PendingActionsState & TasksState;

/** The delay before each of the three automatic retries. */
export const RETRY_DELAYS_MS = [2000, 10_000, 30_000];
const OFFLINE_DELAY_MS = 2000;

function isReadyToSend(state: QueueState, { systemId, parentType, parentId }: Upload): boolean {
  return (
    selectIsOnline(state, systemId) &&
    selectPendingActionCount(state, systemId) === 0 &&
    (parentType === 'alarm' || selectIsTaskStored(state, systemId, parentId))
  );
}

function moveFileToCache(upload: Upload): AppThunk {
  return async (_dispatch, _getState, { device: { files, fileCache } }) => {
    const path = getPhotoPath(upload, upload.id);
    const uri = await files.findFileUri(path);
    if (uri) await fileCache.importFile(uri, path);
    await files.deletePath(path);
  };
}

function notifyFailure({ systemId, parentType, parentId }: Upload): AppThunk {
  return (_dispatch, _getState, { device, i18n }) =>
    device.notifications.post({
      id: `upload:${parentId}`,
      channel: 'task',
      title: i18n.t('media.upload.failedTitle'),
      body: i18n.t('media.upload.failedNotification'),
      route: {
        name: parentType === 'alarm' ? 'AlarmDetail' : 'TaskDetail',
        params: { systemId, id: parentId },
      },
    });
}

/** Sends one photo at a time, and only while its system is online with an empty action queue. */
export function startUploadQueue(): ProcessThunk<QueueState> {
  return (dispatch, getState, { device }) => {
    const cancelDelayById = new Map<string, Unsubscribe>();
    let transfer: { upload: Upload; controller: AbortController } | undefined;
    let isStopped = false;

    const selectNextUpload = (state: QueueState) =>
      state.uploads.length === 0
        ? undefined
        : selectOwnUploads(state).find(
            upload =>
              upload.state === 'pending' &&
              !cancelDelayById.has(upload.id) &&
              isReadyToSend(state, upload),
          );

    function delayUpload(id: string, delayMs: number): void {
      if (isStopped) return;
      const cancelDelay = device.clock.setTimer(delayMs, () => {
        cancelDelayById.delete(id);
        startNextUpload();
      });
      cancelDelayById.set(id, cancelDelay);
    }

    async function runUpload(upload: Upload, signal: AbortSignal): Promise<void> {
      const { id, failureCount } = upload;
      dispatch(uploadChanged({ id, state: 'uploading' }));
      const outcome = await dispatch(sendUpload(upload, signal));
      if (outcome.status === 'done') {
        await dispatch(moveFileToCache(upload)).catch(device.crashReporter.reportError);
        dispatch(uploadChanged({ id, state: 'done' }));
      } else if (outcome.status === 'offline') {
        delayUpload(id, OFFLINE_DELAY_MS);
        dispatch(uploadChanged({ id, state: 'pending' }));
      } else {
        const delayMs = outcome.isTransient ? RETRY_DELAYS_MS[failureCount] : undefined;
        if (delayMs !== undefined) delayUpload(id, delayMs);
        const state = delayMs === undefined ? 'failed' : 'pending';
        dispatch(
          uploadChanged({ id, state, failureCount: failureCount + 1, failureCode: outcome.code }),
        );
        if (state === 'failed') await dispatch(notifyFailure(upload));
      }
    }

    function startNextUpload(): void {
      const upload = selectNextUpload(getState());
      if (transfer || isStopped || !upload) return;
      transfer = { upload, controller: new AbortController() };
      runUpload(upload, transfer.controller.signal)
        .catch(device.crashReporter.reportError)
        .finally(() => {
          transfer = undefined;
          startNextUpload();
        });
    }

    async function deletePhotos({ payload }: ReturnType<typeof systemSignedOut>): Promise<void> {
      await device.fileCache.deletePath(getPhotoDirectory(payload));
      if (payload.reason === 'user') await device.files.deletePath(getPhotoDirectory(payload));
    }

    startNextUpload();
    return combineUnsubscribes(
      dispatch(watchState(selectNextUpload, startNextUpload)),
      // A new action gets the whole link, and the upload starts again after it.
      dispatch(
        watchState(
          (state: QueueState) => transfer !== undefined && !isReadyToSend(state, transfer.upload),
          isBlocked => isBlocked && transfer?.controller.abort(),
        ),
      ),
      dispatch(watchAction(systemSignedOut, deletePhotos)),
      () => {
        isStopped = true;
        transfer?.controller.abort();
        cancelDelayById.forEach(cancelDelay => cancelDelay());
      },
    );
  };
}
