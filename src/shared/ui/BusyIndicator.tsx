import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from './theme';

const BLOCK_COUNT = 3;
const BLOCK_SIZE = 6;
const BLOCK_GAP = 3;
const CYCLE_DURATION_MS = 750;

/** A bright block that steps along a row of dim ones. It stands still under reduced motion. */
export function BusyIndicator({ color }: { color?: string }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const fill = { backgroundColor: color ?? theme.foreground };
  const position = useSharedValue(0);
  const stepStyle = useAnimatedStyle(() => {
    const blockIndex = Math.floor(position.value) % BLOCK_COUNT;
    return { transform: [{ translateX: blockIndex * (BLOCK_SIZE + BLOCK_GAP) }] };
  });

  useEffect(() => {
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    position.value = withRepeat(withTiming(BLOCK_COUNT, timing), -1);
  }, [position]);

  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.row}>
      {Array.from({ length: BLOCK_COUNT }, (_, index) => (
        <View key={index} style={[styles.block, styles.dimBlock, fill]} />
      ))}
      <Animated.View style={[styles.block, styles.brightBlock, fill, stepStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', gap: BLOCK_GAP },
  block: { width: BLOCK_SIZE, height: BLOCK_SIZE },
  dimBlock: { opacity: 0.3 },
  brightBlock: { position: 'absolute', left: 0 },
});
