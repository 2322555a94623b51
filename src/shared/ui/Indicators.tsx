import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config';
import { useTheme, useToneColor, type Tone } from './theme';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  fillColor?: string;
  textColor?: string;
}

export function Tag({ label, fillColor, textColor }: TagProps) {
  const theme = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: fillColor ?? theme.foreground }]}>
      <Typography variant="metaBold" color={textColor ?? theme.background}>
        {label}
      </Typography>
    </View>
  );
}

interface StatusLineProps {
  label: string;
  tone: Tone;
  /** An outlined square marks an inactive state. */
  isHollow?: boolean;
}

/** A coloured square with the words that it stands for. */
export function StatusLine({ label, tone, isHollow }: StatusLineProps) {
  const color = useToneColor(tone);
  return (
    <View style={styles.statusLine}>
      <View
        style={[styles.square, { borderColor: color }, !isHollow && { backgroundColor: color }]}
      />
      <Typography variant="meta" tone="secondary" style={styles.statusLabel}>
        {label}
      </Typography>
    </View>
  );
}

const SEGMENT_COUNT = 20;

/** A bar of blocks. It is decorative: the text beside it must state the value. */
export function SegmentedBar({ fraction, color }: { fraction: number; color?: string }) {
  const theme = useTheme();
  const filledCount = Math.ceil(fraction * SEGMENT_COUNT);
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? (color ?? theme.foreground) : theme.fill },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 6, borderRadius: 4 },
  statusLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm, flexShrink: 1 },
  square: { width: 8, height: 8, borderWidth: 1 },
  statusLabel: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 10 },
});
