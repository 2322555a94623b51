import { getPhotoPath, uploadProgressed, type Upload } from '../../../entities/upload';
import { ApiError } from '../../../shared/api';
import type { AppServices, AppThunk } from '../../../shared/store';

const UPLOAD_TIMEOUT_MS = 120_000;

export type UploadOutcome =
  | { status: 'done' }
  | { status: 'offline' }
  | { status: 'failed'; code: string; isTransient: boolean };

/** The socket notices a lost network only after 15 s, so a failed upload asks the server itself. */
async function isServerReachable({ api }: AppServices, systemId: string): Promise<boolean> {
  try {
    await api.request(systemId, 'get', '/system');
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Makes one attempt. The server stores each `upload.id` once, so a repeat is harmless. */
export function sendUpload(
  upload: Upload,
  signal: AbortSignal,
): AppThunk<unknown, Promise<UploadOutcome>> {
  return async (dispatch, _getState, services) => {
    const { id, systemId } = upload;
    const { files, crashReporter } = services.device;
    try {
      const form = new FormData();
      for (const fieldName of ['id', 'parentType', 'parentId', 'occurredAt'] as const) {
        form.append(fieldName, upload[fieldName]);
      }
      await files.appendFileToForm(form, 'file', getPhotoPath(upload, id));
      await services.api.request(systemId, 'post', '/attachments', {
        body: form,
        signal,
        isLowPriority: true,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) =>
          dispatch(uploadProgressed({ id, fraction: progress })),
      });
      return { status: 'done' };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
        return { status: 'failed', code: 'unreadableFile', isTransient: false };
      }
      if (signal.aborted || !(await isServerReachable(services, systemId))) {
        return { status: 'offline' };
      }
      return { status: 'failed', code: error.code, isTransient: error.isTransient };
    }
  };
}
