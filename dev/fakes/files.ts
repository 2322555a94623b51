import type { FileStorage, PhotoLibrary } from '../../src/shared/device';

export interface BlobStore {
  get(path: string): Blob | undefined | Promise<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

/** Keeps files as blobs. A source URI is anything that `fetch` reads, such as a `data:` URI. */
export function createFakeFileStorage(blobs: BlobStore = new Map<string, Blob>()) {
  async function storeResponse(response: Response, path: string): Promise<void> {
    if (response.status !== 200) throw new Error(`Status ${response.status} for path ${path}`);
    await blobs.set(path, await response.blob());
  }
  async function getBlob(path: string): Promise<Blob> {
    const blob = await blobs.get(path);
    if (!blob) throw new Error(`No file at path ${path}`);
    return blob;
  }
  const listPaths = async () => [...(await blobs.keys())];

  const storage: FileStorage = {
    importFile: async (sourceUri, path) => storeResponse(await fetch(sourceUri), path),
    downloadFile: async ({ uri, headers }, path) =>
      storeResponse(await fetch(uri, { headers }), path),
    findFileUri: async path => {
      const blob = await blobs.get(path);
      return blob && URL.createObjectURL(blob);
    },
    readBytes: async (path, maxByteCount) =>
      new Uint8Array(await (await getBlob(path)).slice(0, maxByteCount).arrayBuffer()),
    appendFileToForm: async (form, fieldName, path) => form.append(fieldName, await getBlob(path)),
    deletePath: async path => {
      for (const storedPath of await listPaths()) {
        if (`${storedPath}/`.startsWith(`${path}/`)) await blobs.delete(storedPath);
      }
    },
  };
  return { ...storage, listPaths };
}

function createFakePhotoLibrary() {
  let selectedUris: string[] = [];
  const library: PhotoLibrary = {
    pickPhotos: async () => selectedUris,
    deleteTemporaryPhoto: async uri => URL.revokeObjectURL(uri),
  };
  return {
    ...library,
    setSelection(uris: string[]) {
      selectedUris = uris;
    },
  };
}

export function createFakeFileServices() {
  return {
    CameraView: () => null,
    fileCache: createFakeFileStorage(),
    files: createFakeFileStorage(),
    photoLibrary: createFakePhotoLibrary(),
  };
}
