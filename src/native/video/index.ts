import { lazy } from 'react';

export function createVideoServices() {
  return { VideoView: lazy(() => import('./NativeVideoView')) };
}
