import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { SPACING } from '../config';
import { useTheme } from './theme';

interface RecordRowProps extends Pick<
  PressableProps,
  'onPress' | 'onPressIn' | 'onPressOut' | 'accessibilityHint' | 'aria-expanded'
> {
  isSelected?: boolean;
  /** The background of a row that is neither pressed nor selected. */
  tintColor?: string;
  children: ReactNode;
}

/** The frame of a multi-line row, such as an alarm or a task. It is a button if it has `onPress`. */
export function RecordRow({ isSelected, tintColor, ...pressableProps }: RecordRowProps) {
  const theme = useTheme();
  const isButton = pressableProps.onPress !== undefined;
  const activeColor = tintColor ? theme.fill : theme.faintFill;
  return (
    <Pressable
      {...pressableProps}
      role={isButton ? 'button' : undefined}
      accessible={isButton}
      aria-selected={isSelected}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: (pressed && isButton) || isSelected ? activeColor : tintColor },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
});
