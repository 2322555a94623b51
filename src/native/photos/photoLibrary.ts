import { unlink } from '@dr.pogodin/react-native-fs';
import type { PhotoLibrary } from '../../shared/device';

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async pickPhotos({ maxCount, maxEdgePx }) {
      const { launchImageLibrary } = await import('react-native-image-picker');
      // The picker resizes, because it keeps the EXIF orientation; nitro-image ignores it on Android.
      const { assets, errorCode, errorMessage } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        maxWidth: maxEdgePx,
        maxHeight: maxEdgePx,
        quality: 0.8,
        // Converts HEIC, which the server does not decode, to JPEG.
        assetRepresentationMode: 'compatible',
      });
      if (errorCode) throw new Error(`The photo picker failed with ${errorCode}: ${errorMessage}`);
      return (assets ?? []).flatMap(asset => asset.uri ?? []);
    },
    deleteTemporaryPhoto: uri => unlink(decodeURIComponent(uri)),
  };
}
