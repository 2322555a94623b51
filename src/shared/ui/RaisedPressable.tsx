import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SIZES, SPRING } from '../config';

export interface RaisedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  faceColor: string;
  borderColor: string;
  shadowColor: string;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bordered face over a hard offset shadow. The face moves onto the shadow while pressed. */
export function RaisedPressable({
  faceColor,
  borderColor,
  shadowColor,
  radius = SIZES.radius,
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }, { translateY: offset.value }],
  }));

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        offset.value = withSpring(SIZES.shadowOffset, SPRING);
        pressableProps.onPressIn?.(event);
      }}
      onPressOut={event => {
        offset.value = withSpring(0, SPRING);
        pressableProps.onPressOut?.(event);
      }}
      style={[styles.container, style]}
    >
      <View style={[styles.shadow, { backgroundColor: shadowColor, borderRadius: radius }]} />
      <Animated.View
        style={[
          styles.face,
          { backgroundColor: faceColor, borderColor, borderRadius: radius },
          faceStyle,
          offsetStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: SIZES.shadowOffset, paddingBottom: SIZES.shadowOffset },
  shadow: {
    position: 'absolute',
    top: SIZES.shadowOffset,
    left: SIZES.shadowOffset,
    right: 0,
    bottom: 0,
  },
  face: {
    flexGrow: 1,
    borderWidth: SIZES.borderWidth,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
