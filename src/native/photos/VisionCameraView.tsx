import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../shared/device';
import { fitImageSize } from '../../shared/lib';

const JPEG_QUALITY_PERCENT = 80;

async function captureResizedPhoto(output: CameraPhotoOutput, maxEdgePx: number): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    // toImageAsync applies the orientation. A file would carry it as EXIF, which resizing ignores.
    const image = await photo.toImageAsync();
    const { width, height } = fitImageSize(image, maxEdgePx);
    const resizedImage = await image.resizeAsync(width, height);
    const path = await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
    return `file://${path}`;
  } finally {
    photo.dispose();
  }
}

export default function VisionCameraView(props: CameraViewProps) {
  const { ref, isActive, isTorchOn, onReady, onError } = props;
  const device = useCameraDevice('back');
  const output = usePhotoOutput({ targetResolution: CommonResolutions.QHD_4_3 });
  const [isRunning, setIsRunning] = useState(false);
  useImperativeHandle(ref, () => ({
    capturePhoto: maxEdgePx => captureResizedPhoto(output, maxEdgePx),
  }));

  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // Setting a torch mode rejects on a camera without a torch, or one that is not running.
      torchMode={device.hasTorch && isActive && isRunning ? torchMode : undefined}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
