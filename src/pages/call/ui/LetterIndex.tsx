import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SIZES, SPACING } from '../../../shared/config';
import { useDevice } from '../../../shared/store';
import { Disc, Typography, useTheme } from '../../../shared/ui';

const MIN_LABEL_HEIGHT = 15;
const MAX_LABEL_HEIGHT = 24;

interface LetterIndexProps {
  labels: string[];
  onSelect(label: string): void;
}

/** A strip to tap or drag. If the labels do not fit, it shows fewer, and a drag still reaches all. */
export function LetterIndex({ labels, onSelect }: LetterIndexProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { haptics } = useDevice();
  const [height, setHeight] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const labelHeight = height / labels.length;
  const labelStep = Math.ceil(MIN_LABEL_HEIGHT / labelHeight);

  function selectIndex(requestedIndex: number) {
    const index = Math.max(0, Math.min(labels.length - 1, requestedIndex));
    if (isDragging && index === selectedIndex) return;
    setSelectedIndex(index);
    haptics.play('selection');
    onSelect(labels[index] ?? '');
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => {
      selectIndex(Math.floor(y / labelHeight));
      setIsDragging(true);
    })
    .onUpdate(({ y }) => selectIndex(Math.floor(y / labelHeight)))
    .onFinalize(() => setIsDragging(false));

  return (
    <View style={styles.column}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t('calls.phoneBook.index')}
          aria-valuetext={labels[selectedIndex]}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[styles.strip, { maxHeight: labels.length * MAX_LABEL_HEIGHT }]}
        >
          {labels.map(
            (label, index) =>
              index % labelStep === 0 && (
                <Typography
                  key={label}
                  variant="metaBold"
                  tone="secondary"
                  isCentered
                  selectable={false}
                  allowFontScaling={false}
                  style={[
                    styles.label,
                    { top: (index + 0.5) * labelHeight - MIN_LABEL_HEIGHT / 2 },
                  ]}
                >
                  {label}
                </Typography>
              ),
          )}
        </View>
      </GestureDetector>
      {isDragging && (
        <View style={styles.preview}>
          <Disc
            name={labels[selectedIndex]}
            size={SIZES.button + SPACING.lg}
            fillColor={theme.foreground}
            contentColor={theme.background}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The column overlaps the end padding of the rows, which is not a touch target.
  column: {
    width: SIZES.touchTarget,
    marginLeft: -SPACING.sm,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  strip: { flex: 1 },
  label: { position: 'absolute', left: 0, right: 0, lineHeight: MIN_LABEL_HEIGHT },
  preview: { position: 'absolute', right: SIZES.button + SPACING.xl, pointerEvents: 'none' },
});
