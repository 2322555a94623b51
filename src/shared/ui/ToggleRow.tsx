import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SPRING } from '../config';
import { useDevice } from '../store';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';

type ToggleRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps) {
  const theme = useTheme();
  const { haptics } = useDevice();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.play('selection');
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? theme.foreground : theme.fill }]}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? theme.background : theme.secondary },
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
