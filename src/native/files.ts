import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  read,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileStorage } from '../shared/device';

const DOWNLOAD_TIMEOUT_MS = 15_000;

/** React Native's FormData takes a file as `{uri, name, type}`, which the DOM's types lack. */
interface NativeFormData {
  append(name: string, value: unknown): void;
}

function createFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (path: string) => `${rootDirectory}/${path}`;
  const getFileUri = (path: string) => `file://${resolvePath(path)}`;

  async function deletePath(path: string): Promise<void> {
    if (await exists(resolvePath(path))) await unlink(resolvePath(path));
  }

  /** Writes through a temporary file, so that `path` never holds a partial one. */
  async function replaceFile(path: string, writeFile: (absolutePath: string) => Promise<void>) {
    const temporaryPath = `${path}.${createUuid()}.part`;
    const parentDirectory = resolvePath(path).replace(/\/[^/]*$/, '');
    await mkdir(parentDirectory, { NSURLIsExcludedFromBackupKey: true });
    try {
      await writeFile(resolvePath(temporaryPath));
      // On iOS, moveFile fails if the destination exists.
      await deletePath(path);
      await moveFile(resolvePath(temporaryPath), resolvePath(path));
    } finally {
      await deletePath(temporaryPath);
    }
  }

  return {
    importFile: (sourceUri, path) => {
      // The library removes the file:// prefix without decoding the rest.
      const source = sourceUri.startsWith('file://') ? decodeURIComponent(sourceUri) : sourceUri;
      return replaceFile(path, absolutePath => copyFile(source, absolutePath));
    },
    downloadFile: ({ uri, headers }, path) =>
      replaceFile(path, async toFile => {
        const { statusCode } = await downloadFile({
          fromUrl: uri,
          toFile,
          headers,
          cacheable: false,
          connectionTimeout: DOWNLOAD_TIMEOUT_MS,
          readTimeout: DOWNLOAD_TIMEOUT_MS,
        }).promise;
        if (statusCode !== 200) throw new Error(`Download to ${path} gave status ${statusCode}`);
      }),
    findFileUri: async path => ((await exists(resolvePath(path))) ? getFileUri(path) : undefined),
    readBytes: async (path, maxByteCount) => {
      // The library's `ascii` encoding gives one character for each byte, also above 127.
      const text = await read(resolvePath(path), maxByteCount, 0, 'ascii');
      return Uint8Array.from(text, character => character.charCodeAt(0));
    },
    appendFileToForm: async (form: NativeFormData, fieldName, path) =>
      form.append(fieldName, {
        uri: getFileUri(path),
        name: path.slice(path.lastIndexOf('/') + 1),
        type: 'application/octet-stream',
      }),
    deletePath,
  };
}

export function createFileServices() {
  return {
    files: createFileStorage(`${DocumentDirectoryPath}/files`),
    fileCache: createFileStorage(`${CachesDirectoryPath}/files`),
  };
}
