import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Disc, useTheme, type IconName } from '../../../shared/ui';

const PULSE_DURATION_MS = 700;
const RINGS = [
  { scale: 1.4, opacity: 0.12 },
  { scale: 1.2, opacity: 0.24 },
];

/** Reanimated leaves the rings still if the user has asked for reduced motion. */
export function PulsingIcon({ icon, size }: { icon: IconName; size: number }) {
  const { foreground, background } = useTheme();
  const pulseScale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: pulseScale.value }] }));

  useEffect(() => {
    pulseScale.value = withRepeat(withTiming(0.9, { duration: PULSE_DURATION_MS }), -1, true);
  }, [pulseScale]);

  return (
    <View aria-hidden style={{ margin: size * 0.2 }}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        {RINGS.map(({ scale, opacity }) => (
          <View
            key={scale}
            style={[
              StyleSheet.absoluteFill,
              { borderRadius: size, backgroundColor: foreground, opacity, transform: [{ scale }] },
            ]}
          />
        ))}
      </Animated.View>
      <Disc icon={icon} size={size} fillColor={foreground} contentColor={background} />
    </View>
  );
}
