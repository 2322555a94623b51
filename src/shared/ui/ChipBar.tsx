import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../config';
import { useDevice } from '../store';
import { useTheme } from './theme';
import { Typography } from './Typography';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChipBarProps<Value> {
  options: ChipOption<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: NoInfer<Value>): void;
}

const CHIP_HEIGHT = 36;

/** A horizontally scrolling single choice: filters and the sections of a tab. */
export function ChipBar<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: ChipBarProps<Value>) {
  const theme = useTheme();
  const { haptics } = useDevice();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              haptics.play('selection');
              onSelect(value);
            }}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <Typography
              variant={isSelected ? 'smallBold' : 'small'}
              tone={isSelected ? 'background' : 'foreground'}
              style={[styles.chip, { backgroundColor: isSelected ? theme.foreground : theme.fill }]}
            >
              {count ? `${label} ${count}` : label}
            </Typography>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.gutter, gap: SPACING.sm },
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.radius,
    overflow: 'hidden',
    textAlign: 'center',
  },
  pressed: { opacity: 0.7 },
});
