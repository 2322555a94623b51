import { Suspense, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ALERT_COLOR, ON_ALERT_COLOR, SPACING } from '../../../shared/config';
import { useDevice } from '../../../shared/store';
import { Tag } from '../../../shared/ui';
import {
  createPlaybackMonitor,
  type PlaybackMonitor,
  type PlaybackStatus,
} from '../model/createPlaybackMonitor';
import { useVideoLease } from '../model/useVideoLease';
import { VideoMessage } from './VideoMessage';

interface PlaybackProps {
  url: string;
  /** The controls over the picture. */
  children: ReactNode;
}

/** One connection to the stream. */
function PlaybackAttempt({ url, children, onRetry }: PlaybackProps & { onRetry(): void }) {
  const { t } = useTranslation();
  const { clock, VideoView } = useDevice();
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  const monitorRef = useRef<PlaybackMonitor>(null);

  useEffect(() => {
    const monitor = createPlaybackMonitor(clock, setStatus);
    monitorRef.current = monitor;
    return monitor.stop;
  }, [clock]);

  if (status === 'error') {
    return (
      <VideoMessage
        title={t('building.video.error')}
        description={t('building.video.errorDescription')}
        action={{ label: t('common.retry'), icon: 'reload', onPress: onRetry }}
      />
    );
  }
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <Suspense>
          <VideoView
            url={url}
            onProgress={positionSec => monitorRef.current?.handleProgress(positionSec)}
            onFailure={() => monitorRef.current?.handleFailure()}
          />
        </Suspense>
      </View>
      {status === 'live' ? (
        <View style={styles.liveTag}>
          <Tag
            label={t('building.video.live')}
            fillColor={ALERT_COLOR}
            textColor={ON_ALERT_COLOR}
          />
        </View>
      ) : (
        <VideoMessage isBusy title={t(`building.video.${status}`)} />
      )}
      {children}
    </>
  );
}

export function Playback(props: PlaybackProps) {
  const { t } = useTranslation();
  const leaseState = useVideoLease();
  const [attemptCount, setAttemptCount] = useState(0);
  if (leaseState === 'pending') return <VideoMessage isBusy title={t('building.video.loading')} />;
  if (leaseState === 'suspended')
    return <VideoMessage icon="pause" title={t('building.video.suspended')} />;
  return (
    <PlaybackAttempt
      key={attemptCount}
      {...props}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  liveTag: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
