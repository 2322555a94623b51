import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSelector } from 'react-redux';
import { selectNetwork } from '../../../entities/system';
import { SCRIM_COLOR, SIZES, SPACING, THEMES } from '../../../shared/config';
import { useDevice } from '../../../shared/store';
import { IconButton, ThemeContext } from '../../../shared/ui';
import { Playback } from './Playback';
import { VideoMessage } from './VideoMessage';

interface LiveVideoProps {
  url: string;
  /** `unmetered` plays by itself except on mobile data. The user's tap overrides each mode. */
  autoplay: 'always' | 'unmetered' | 'never';
  /** `IconButton`s, shown while the video plays. */
  controls?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** A muted live stream. It holds no connection while its screen or the app is hidden. */
export function LiveVideo({ url, autoplay, controls, style }: LiveVideoProps) {
  const { t } = useTranslation();
  const { appLifecycle } = useDevice();
  const network = useSelector(selectNetwork);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  const [isRequested, setIsRequested] = useState<boolean>();
  const isEnabled =
    isRequested ?? (autoplay === 'unmetered' ? !network.isMetered : autoplay === 'always');

  function renderContent() {
    if (network.type === 'none')
      return <VideoMessage icon="offline" title={t('building.video.offline')} />;
    if (!isEnabled) {
      return (
        <VideoMessage
          icon="webcam"
          description={network.isMetered ? t('building.video.meteredDescription') : undefined}
          action={{
            label: t('building.video.play'),
            icon: 'play',
            onPress: () => setIsRequested(true),
          }}
        />
      );
    }
    if (!isFocused || !isInForeground) return null;
    return (
      <Playback key={url} url={url}>
        <View style={styles.controls}>
          <IconButton
            icon="pause"
            iconSize={22}
            label={t('building.video.stop')}
            onPress={() => setIsRequested(false)}
          />
          {controls}
        </View>
      </Playback>
    );
  }

  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.frame, style]}>{renderContent()}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: THEMES.dark.fill, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    borderRadius: SIZES.radius,
    backgroundColor: SCRIM_COLOR,
  },
});
