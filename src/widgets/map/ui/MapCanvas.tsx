import { Suspense, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOnSitePlan } from '../../../entities/site-data';
import type { ApiSchemas } from '../../../shared/api';
import { SIZES, SPACING } from '../../../shared/config';
import type { MapFrameHandle } from '../../../shared/device';
import type { MapPosition } from '../../../shared/navigation';
import { useDevice } from '../../../shared/store';
import { Button, IconButton, Typography, useTheme, type IconName } from '../../../shared/ui';
import type { MapMessage } from '../model/mapMessages';

export interface MapCanvasProps {
  position: MapPosition;
  siteMap: ApiSchemas['SiteMap'] | undefined;
  /** Makes this a small map in a scrolling page, which cannot be dragged. */
  onExpand?(): void;
}

const INLINE_HEIGHT = 220;

function MapButton(props: { icon: IconName; label: string; onPress(): void }) {
  const { background, secondary } = useTheme();
  return (
    <View style={[styles.button, { backgroundColor: background, borderColor: secondary }]}>
      <IconButton {...props} iconSize={22} />
    </View>
  );
}

export function MapCanvas({ position, siteMap, onExpand }: MapCanvasProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { MapFrame } = useDevice();
  const frameRef = useRef<MapFrameHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const handleLoad = useCallback(() => setLoadCount(count => count + 1), []);
  const sendMessage = (message: MapMessage) =>
    frameRef.current?.postMessage(JSON.stringify(message));

  const { lat, lng, accuracyM, floor } = position;
  useEffect(() => {
    if (loadCount === 0) return;
    const { background, foreground, secondary, fill, faintFill, danger } = theme;
    sendMessage({
      type: 'view',
      colors: { background, foreground, secondary, fill, faintFill, marker: danger },
      position: { lat, lng, accuracyM, floor },
      plan: siteMap?.plan,
      isOnSitePlan: isOnSitePlan(siteMap, { lat, lng }),
    });
  }, [loadCount, theme, siteMap, lat, lng, accuracyM, floor]);

  const frameStyle = [
    styles.frame,
    onExpand ? styles.inline : styles.fill,
    { borderColor: theme.foreground },
  ];
  if (hasFailed) {
    return (
      <View style={[frameStyle, styles.failure]}>
        <Typography isCentered>{t('map.failed')}</Typography>
        <Button variant="outline" label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <View aria-hidden style={[styles.fill, onExpand && styles.inert]}>
        <Suspense>
          <MapFrame ref={frameRef} onLoad={handleLoad} onError={() => setHasFailed(true)} />
        </Suspense>
      </View>
      <View style={styles.buttons}>
        {onExpand ? (
          <MapButton icon="expand" label={t('map.fullScreen')} onPress={onExpand} />
        ) : (
          <MapButton
            icon="locationPin"
            label={t('map.center')}
            onPress={() => sendMessage({ type: 'center' })}
          />
        )}
        <MapButton
          icon="plus"
          label={t('map.zoomIn')}
          onPress={() => sendMessage({ type: 'zoom', delta: 1 })}
        />
        <MapButton
          icon="minus"
          label={t('map.zoomOut')}
          onPress={() => sendMessage({ type: 'zoom', delta: -1 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: SIZES.borderWidth, borderRadius: SIZES.radius, overflow: 'hidden' },
  inline: { height: INLINE_HEIGHT },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  failure: {
    height: 'auto',
    minHeight: INLINE_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.gutter,
  },
  buttons: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.xs },
  button: { borderWidth: 1, borderRadius: SIZES.radius },
});
