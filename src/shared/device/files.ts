export interface DownloadSource {
  uri: string;
  headers: Record<string, string>;
}

/**
 * A private directory of the app, outside the gallery and backups. Each `path` is relative to it.
 * Store paths and not URIs: iOS moves the directory when the app is updated.
 */
export interface FileStorage {
  /** Copies the file at `sourceUri` to `path`, which it replaces. Creates parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects, and leaves no file, unless the whole response arrives with status 200. */
  downloadFile(source: DownloadSource, path: string): Promise<void>;
  /** Resolves to `undefined` if there is no file at `path`. */
  findFileUri(path: string): Promise<string | undefined>;
  /** Reads the start of a file. */
  readBytes(path: string, maxByteCount: number): Promise<Uint8Array>;
  appendFileToForm(form: FormData, fieldName: string, path: string): Promise<void>;
  /** Deletes a file, or a directory with its content. An absent path is no error. */
  deletePath(path: string): Promise<void>;
}
