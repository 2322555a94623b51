import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_FONT_SCALE, SIZES, SPACING } from '../config';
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
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            onLayout={({ nativeEvent: { layout } }) =>
              setChipCentres(centres => ({ ...centres, [value]: layout.x + layout.width / 2 }))
            }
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
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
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
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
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
  pressed: { opacity: 0.7 },
});
