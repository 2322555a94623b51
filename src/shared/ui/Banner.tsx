import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../config';
import { RowDisc } from './Disc';
import type { IconName } from './Icon';
import { useTheme } from './theme';
import { LimitedFontScale, Typography } from './Typography';

interface BannerProps {
  title?: string;
  description?: string;
  icon: IconName;
  fillColor?: string;
  contentColor?: string;
}

const BANNER_DURATION_MS = 5000;
// Not 0: a JS-driven animation then ends synchronously, and NotifierRoot never hides another banner.
const REDUCED_ANIMATION_DURATION_MS = 1;

function Banner({ title, description, ...discProps }: BannerProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const colors = { backgroundColor: theme.background, borderColor: theme.foreground };
  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}>
      <View role="alert" style={[styles.banner, colors]}>
        <RowDisc {...discProps} />
        <View style={styles.text}>
          <Typography variant="bodyBold" numberOfLines={3}>
            {title}
          </Typography>
          {description ? (
            <Typography variant="small" tone="secondary" numberOfLines={3}>
              {description}
            </Typography>
          ) : null}
        </View>
      </View>
    </View>
  );
}

/** Hosts the banners. The last one stays mounted above the screen, where a screen reader must skip it. */
export function BannerLayer() {
  const isMotionReduced = useReducedMotion();
  const [isShown, setIsShown] = useState(false);
  return (
    <View aria-hidden={!isShown} collapsable={false} style={styles.layer}>
      <LimitedFontScale>
        <NotifierRoot
          animationDuration={isMotionReduced ? REDUCED_ANIMATION_DURATION_MS : undefined}
          onShown={() => setIsShown(true)}
          onHidden={() => setIsShown(false)}
        />
      </LimitedFontScale>
    </View>
  );
}

/** Slides a message in from the top for a few seconds. It takes no focus from a text field. */
export function showBanner(options: BannerProps & { title: string; onPress?(): void }): void {
  const { title, description, onPress, ...componentProps } = options;
  AccessibilityInfo.announceForAccessibility([title, description].filter(Boolean).join('. '));
  Notifier.showNotification({
    title,
    description,
    onPress,
    duration: BANNER_DURATION_MS,
    Component: Banner,
    componentProps,
  });
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  container: { alignItems: 'center', paddingHorizontal: SPACING.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZES.pageWidth,
    padding: SPACING.md,
    borderWidth: SIZES.borderWidth,
    borderRadius: SIZES.radius,
  },
  text: { flex: 1 },
});
