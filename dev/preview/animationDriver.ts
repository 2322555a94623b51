import { Animated } from 'react-native';

/**
 * Makes `Animated` use its JS driver, the only one in a browser. react-native-notifier always asks
 * for the native driver and has no option for it, and react-native-web warns when it falls back.
 */
export function selectJsAnimationDriver(): void {
  const { event, timing } = Animated;
  Object.assign(Animated, {
    event: (mapping, config) => event(mapping, { ...config, useNativeDriver: false }),
    timing: (value, config) => timing(value, { ...config, useNativeDriver: false }),
  } satisfies Pick<typeof Animated, 'event' | 'timing'>);
}
