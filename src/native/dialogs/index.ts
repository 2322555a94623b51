import { lazy } from 'react';
import { Share } from 'react-native';
import type { PickAudioFile, ShareText } from '../../shared/device';

const pickAudioFile: PickAudioFile = async () => {
  const { pick, types, errorCodes, isErrorWithCode } =
    await import('@react-native-documents/picker');
  try {
    // Gives a temporary copy on iOS and a content:// URI on Android. `importFile` reads both.
    const [{ uri, name, size }] = await pick({ mode: 'import', type: types.audio });
    return { uri, name: name ?? uri.slice(uri.lastIndexOf('/') + 1), byteCount: size ?? undefined };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
};

const shareText: ShareText = async (title, message) => {
  await Share.share({ title, message }, { subject: title });
};

export function createDialogServices() {
  return { DatePicker: lazy(() => import('./NativeDatePicker')), pickAudioFile, shareText };
}
