import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_FONT_SCALE, SIZES, SPACING } from '../config';
import { useDevice } from '../store';
import { useIsNarrowWindow } from './layout';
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

interface ChipProps extends Omit<ChipOption<unknown>, 'value'>, Pick<ViewProps, 'onLayout'> {
  role: 'tab' | 'radio';
  isSelected: boolean;
  onPress(): void;
}

const CHIP_HEIGHT = 36;

function Chip({ role, label, count, isSelected, onPress, onLayout }: ChipProps) {
  const theme = useTheme();
  const { haptics } = useDevice();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Pressable
      role={role}
      onLayout={onLayout}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Typography
        variant={isSelected ? 'smallBold' : 'small'}
        tone={isSelected ? 'background' : 'foreground'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={[
          styles.chip,
          isNarrowWindow && styles.narrowChip,
          { backgroundColor: isSelected ? theme.foreground : theme.fill },
        ]}
      >
        {count ? `${label} ${count}` : label}
      </Typography>
    </Pressable>
  );
}

/** A single choice in a form. It wraps, so that every option is visible. */
export function ChipGroup<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: ChipBarProps<Value>) {
  return (
    <View role="radiogroup" style={[styles.content, styles.group]}>
      {options.map(({ value, ...text }) => (
        <Chip
          key={value}
          role="radio"
          {...text}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

/** A horizontally scrolling single choice: filters and the sections of a tab. */
export function ChipBar<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: ChipBarProps<Value>) {
  const isNarrowWindow = useIsNarrowWindow();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [chipCentres, setChipCentres] = useState<Record<string, number>>({});
  const selectedCentre = chipCentres[String(selectedValue)];

  useEffect(() => {
    if (selectedCentre === undefined || barWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCentre - barWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCentre, barWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.content, isNarrowWindow && styles.narrowContent]}
    >
      {options.map(({ value, ...text }) => (
        <Chip
          key={value}
          role="tab"
          {...text}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCentres(centres => ({ ...centres, [value]: layout.x + layout.width / 2 }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.gutter, columnGap: SPACING.sm },
  narrowContent: { columnGap: SPACING.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.radius,
    overflow: 'hidden',
    textAlign: 'center',
  },
  narrowChip: { paddingHorizontal: SPACING.sm },
  pressed: { opacity: 0.7 },
});
