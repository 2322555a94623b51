import type { VideoViewProps } from '../../src/shared/device';

/** Plays HLS with the browser's own player. */
export function HtmlVideoView({ url, onProgress, onFailure }: VideoViewProps) {
  return (
    <video
      src={url}
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'contain' }}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onError={onFailure}
      onEnded={onFailure}
    />
  );
}
