import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../../../shared/config';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** `step` is 1 for a swipe to the left and -1 for one to the right. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom. A drag moves the zoomed content, and otherwise swipes. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const settleAtScale = (targetScale: number) => {
    'worklet';
    const maxOffsetX = (size.get().width * (targetScale - 1)) / 2;
    const maxOffsetY = (size.get().height * (targetScale - 1)) / 2;
    scale.set(withSpring(targetScale, SPRING));
    offsetX.set(withSpring(clamp(offsetX.get(), -maxOffsetX, maxOffsetX), SPRING));
    offsetY.set(withSpring(clamp(offsetY.get(), -maxOffsetY, maxOffsetY), SPRING));
  };

  const pinch = Gesture.Pinch()
    .onChange(event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAtScale(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      offsetX.set(offsetX.get() + event.changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && scale.get() === 1 && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      settleAtScale(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 3)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={event => size.set(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
