import type { Ref } from 'react';

export interface PhotoLibrary {
  /**
   * Opens the system's picker. Resolves to the URIs of temporary copies whose long edge is at most
   * `maxEdgePx`, or to none if the user cancels.
   */
  pickPhotos(options: { maxCount: number; maxEdgePx: number }): Promise<string[]>;
  /** Deletes a temporary file from `pickPhotos` or `capturePhoto`. */
  deleteTemporaryPhoto(uri: string): Promise<void>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary, upright JPEG whose long edge is at most `maxEdgePx`. */
  capturePhoto(maxEdgePx: number): Promise<string>;
}

/** The viewfinder of the back camera. It fills its parent and needs the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  onError(error: Error): void;
}
