import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SIZES, SPACING, SPRING } from '../../../shared/config';
import { Icon, Typography, useTheme } from '../../../shared/ui';

interface SlideToConfirmProps {
  label: string;
  /** What a screen reader's double tap does, in place of the slide. */
  accessibilityLabel: string;
  onConfirm(): void;
}

const THUMB_SIZE = 64;
const TRACK_INSET = SIZES.borderWidth + SPACING.xs;
const CONFIRM_FRACTION = 0.8;

/** A control that a touch in a pocket cannot trigger. */
export function SlideToConfirm({ label, accessibilityLabel, onConfirm }: SlideToConfirmProps) {
  const { foreground } = useTheme();
  const [maxOffset, setMaxOffset] = useState(0);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const slideGesture = Gesture.Pan()
    .withTestId('slide-to-confirm')
    .runOnJS(true)
    .onUpdate(({ translationX }) => {
      offset.value = Math.min(Math.max(translationX, 0), maxOffset);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && maxOffset > 0 && translationX >= maxOffset * CONFIRM_FRACTION) onConfirm();
    })
    .onFinalize(() => {
      offset.value = withSpring(0, SPRING);
    });

  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onConfirm}
      onAccessibilityTap={onConfirm}
      onLayout={({ nativeEvent }) =>
        setMaxOffset(nativeEvent.layout.width - THUMB_SIZE - 2 * TRACK_INSET)
      }
      style={[styles.track, { borderColor: foreground }]}
    >
      <Typography variant="bodyBold" isCentered style={styles.label}>
        {label}
      </Typography>
      <GestureDetector gesture={slideGesture}>
        <Animated.View style={[styles.thumb, { backgroundColor: foreground }, thumbStyle]}>
          <Icon name="chevronRight" size={36} tone="background" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: 'center',
    minHeight: THUMB_SIZE + 2 * TRACK_INSET,
    borderWidth: SIZES.borderWidth,
    borderRadius: SIZES.radius,
  },
  label: { marginLeft: THUMB_SIZE + SPACING.md, marginRight: SPACING.sm },
  thumb: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: SPACING.xs,
    width: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xs,
  },
});
