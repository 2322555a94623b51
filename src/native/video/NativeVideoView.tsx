import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType } from 'react-native-video';
import type { VideoViewProps } from '../../shared/device';

const PROGRESS_INTERVAL_MS = 500;

export default function NativeVideoView({ url, onProgress, onFailure }: VideoViewProps) {
  // Android picks the format from the file extension, which a recorder's URL often lacks.
  const source = useMemo(() => ({ uri: url, type: 'm3u8' }), [url]);
  return (
    <Video
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      // A SurfaceView ignores the rounded corners of its parent.
      viewType={ViewType.TEXTURE}
      muted
      // The audio manager owns the session. On iOS, see also AppDelegate.
      disableFocus
      disableAudioSessionManagement
      allowsExternalPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onError={onFailure}
      onEnd={onFailure}
    />
  );
}
