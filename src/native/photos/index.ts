import { lazy } from 'react';
import { createPhotoLibrary } from './photoLibrary';

export function createPhotoServices() {
  return {
    CameraView: lazy(() => import('./VisionCameraView')),
    photoLibrary: createPhotoLibrary(),
  };
}
