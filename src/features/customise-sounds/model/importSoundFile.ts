import { v4 as createUuid } from 'uuid';
import type { SoundRule } from '../../../entities/sound-rule';
import type { PickedFile } from '../../../shared/device';
import type { AppThunk } from '../../../shared/store';

const MAX_FILE_BYTE_COUNT = 2 * 1024 * 1024;
const SIGNATURE_BYTE_COUNT = 12;

/** The formats that both platforms play. iOS selects its decoder by the file's extension. */
const AUDIO_FORMATS = [
  { extension: 'wav', signature: /^RIFF[^]{4}WAVE/ },
  { extension: 'm4a', signature: /^[^]{4}ftyp/ },
  { extension: 'mp3', signature: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/ },
];

export type ImportFailure = 'tooLarge' | 'unsupported' | 'unreadable';
export type StoredSound = Pick<SoundRule, 'file' | 'fileUri'>;

/** Validates the file at `temporaryPath`, and copies it to `basePath` with its format's extension. */
export function storeSoundFile(
  temporaryPath: string,
  basePath: string,
  name: string,
): AppThunk<unknown, Promise<StoredSound | ImportFailure>> {
  return async (_dispatch, _getState, { device: { files, fileCache } }) => {
    try {
      const bytes = await fileCache.readBytes(temporaryPath, MAX_FILE_BYTE_COUNT + 1);
      if (bytes.length > MAX_FILE_BYTE_COUNT) return 'tooLarge';
      const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
      const format = AUDIO_FORMATS.find(({ signature }) => signature.test(header));
      if (!format) return 'unsupported';

      const sourceUri = await fileCache.findFileUri(temporaryPath);
      if (!sourceUri) return 'unreadable';
      const path = `${basePath}.${format.extension}`;
      await files.importFile(sourceUri, path);
      return { file: { name, path }, fileUri: await files.findFileUri(path) };
    } finally {
      await fileCache.deletePath(temporaryPath);
    }
  };
}

export function importSoundFile({
  uri,
  name,
  byteCount = 0,
}: PickedFile): AppThunk<unknown, Promise<StoredSound | ImportFailure>> {
  return async (dispatch, _getState, { device }) => {
    if (byteCount > MAX_FILE_BYTE_COUNT) return 'tooLarge';
    const path = `sounds/user/${createUuid()}`;
    await device.fileCache.importFile(uri, path);
    return dispatch(storeSoundFile(path, path, name));
  };
}
