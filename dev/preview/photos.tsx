import { useEffect, useImperativeHandle, useRef } from 'react';
import type { CameraViewProps, PhotoLibrary } from '../../src/shared/device';
import { fitImageSize } from '../../src/shared/lib';
import { createFakeFileStorage, type BlobStore } from '../fakes/files';
import { chooseFiles } from './chooseFiles';
import { drawScene } from './drawScene';

async function resizeImage(source: ImageBitmapSource, maxEdgePx: number): Promise<string> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = fitImageSize(bitmap, maxEdgePx);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

function PreviewCameraView({ ref, isTorchOn, onReady }: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const captureCountRef = useRef(0);
  useEffect(() => onReady({ hasTorch: true }), [onReady]);
  useEffect(() => {
    if (canvasRef.current) drawScene(canvasRef.current, captureCountRef.current, isTorchOn);
  });
  useImperativeHandle(ref, () => ({
    capturePhoto: maxEdgePx => {
      if (!canvasRef.current) throw new Error('The camera view is not mounted');
      captureCountRef.current += 1;
      return resizeImage(canvasRef.current, maxEdgePx);
    },
  }));
  return (
    <canvas
      ref={canvasRef}
      width={1500}
      height={2000}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

const previewPhotoLibrary: PhotoLibrary = {
  async pickPhotos({ maxEdgePx }) {
    const files = await chooseFiles({ accept: 'image/*', multiple: true });
    return Promise.all(files.map(file => resizeImage(file, maxEdgePx)));
  },
  deleteTemporaryPhoto: async uri => URL.revokeObjectURL(uri),
};

/** Files outlive a reload in the Cache API, in a cache that belongs to this browser tab. */
async function openBlobStore(name: string): Promise<BlobStore> {
  const cacheName = sessionStorage.getItem(name) ?? crypto.randomUUID();
  sessionStorage.setItem(name, cacheName);
  const cache = await caches.open(cacheName);
  return {
    get: async path => (await cache.match(`/${path}`))?.blob(),
    set: (path, blob) => cache.put(`/${path}`, new Response(blob)),
    delete: path => cache.delete(`/${path}`),
    keys: async () => (await cache.keys()).map(request => new URL(request.url).pathname.slice(1)),
  };
}

export async function createPreviewFileServices() {
  return {
    CameraView: PreviewCameraView,
    files: createFakeFileStorage(await openBlobStore('files')),
    photoLibrary: previewPhotoLibrary,
  };
}
