import { v4 as createUuid } from 'uuid';
import { getServerNowMs } from '../../../entities/system';
import {
  getPhotoPath,
  MAX_PHOTO_COUNT,
  MAX_PHOTO_EDGE_PX,
  selectParentUploads,
  uploadAdded,
  uploadChanged,
  type Upload,
  type UploadsState,
} from '../../../entities/upload';
import type { PhotoTarget } from '../../../shared/navigation';
import { selectOwner, type AppThunk } from '../../../shared/store';

/** The photos of the target, those on the server first. */
export function selectPhotoIds(state: UploadsState, { parent, remoteKeys }: PhotoTarget): string[] {
  return [...new Set([...remoteKeys, ...selectParentUploads(state, parent).map(({ id }) => id)])];
}

export function selectRemainingPhotoCount(state: UploadsState, target: PhotoTarget): number {
  return Math.max(0, MAX_PHOTO_COUNT - selectPhotoIds(state, target).length);
}

/** Moves temporary photos to app storage and queues them. Resolves to the number that exceeded the limit. */
export function addPhotos(
  target: PhotoTarget,
  sourceUris: string[],
): AppThunk<UploadsState, Promise<number>> {
  return async (dispatch, getState, { device }) => {
    const { parent } = target;
    const owner = selectOwner(getState(), parent.systemId);
    if (!owner) throw new Error(`No user is signed in to systemId ${parent.systemId}`);

    const acceptedUris = sourceUris.slice(0, selectRemainingPhotoCount(getState(), target));
    const occurredAt = new Date(dispatch(getServerNowMs(parent.systemId))).toISOString();
    for (const sourceUri of acceptedUris) {
      const id = createUuid();
      await device.files.importFile(sourceUri, getPhotoPath(owner, id));
      dispatch(
        uploadAdded({ ...owner, ...parent, id, occurredAt, state: 'pending', failureCount: 0 }),
      );
    }
    await Promise.all(sourceUris.map(device.photoLibrary.deleteTemporaryPhoto)).catch(
      device.crashReporter.reportError,
    );
    return sourceUris.length - acceptedUris.length;
  };
}

/** Opens the library and adds what the user selects. Resolves like `addPhotos`. */
export function pickPhotos(target: PhotoTarget): AppThunk<UploadsState, Promise<number>> {
  return async (dispatch, getState, { device }) => {
    // The picker reads a limit of 0 as unlimited.
    const maxCount = Math.max(1, selectRemainingPhotoCount(getState(), target));
    const uris = await device.photoLibrary.pickPhotos({ maxCount, maxEdgePx: MAX_PHOTO_EDGE_PX });
    return dispatch(addPhotos(target, uris));
  };
}

export function retryUpload({ id }: Upload) {
  return uploadChanged({ id, state: 'pending', failureCount: 0, failureCode: undefined });
}
