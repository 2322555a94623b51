import type { ApiSchemas } from '../../../shared/api';
import { selectOwner, type AppThunk, type OwnedItem } from '../../../shared/store';
import { uploadRemoved, type Upload, type UploadsState } from './uploadsSlice';

export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE_PX = 1600;

type ImageVariant = ApiSchemas['ImageVariant'];

export function getPhotoDirectory({ systemId, userId }: OwnedItem): string {
  return `photos/${encodeURIComponent(systemId)}/${encodeURIComponent(userId)}`;
}

export function getPhotoPath(owner: OwnedItem, id: string, variant: ImageVariant = 'full'): string {
  return `${getPhotoDirectory(owner)}/${encodeURIComponent(id)}-${variant}.jpg`;
}

/**
 * Resolves to a local URI of the photo: the unsent original, a cached copy or a new download.
 * Downloading here, and not in `Image`, keeps photos viewable offline and deletable at sign-out.
 */
export function loadPhoto(
  systemId: string,
  id: string,
  variant: ImageVariant,
): AppThunk<UploadsState, Promise<string | undefined>> {
  return async (_dispatch, getState, { api, device: { files, fileCache } }) => {
    const owner = selectOwner(getState(), systemId);
    if (!owner) return undefined;
    const variantPath = getPhotoPath(owner, id, variant);
    const localUri =
      (await files.findFileUri(getPhotoPath(owner, id))) ??
      (await fileCache.findFileUri(variantPath)) ??
      (await fileCache.findFileUri(getPhotoPath(owner, id)));
    if (localUri) return localUri;

    const source = api.getSource(
      systemId,
      `/attachments/${encodeURIComponent(id)}?variant=${variant}`,
    );
    if (!source) throw new Error(`No usable address for systemId ${systemId}`);
    await fileCache.downloadFile(source, variantPath);
    return fileCache.findFileUri(variantPath);
  };
}

export function removeUpload(upload: Upload): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(uploadRemoved(upload.id));
    await device.files.deletePath(getPhotoPath(upload, upload.id));
  };
}
