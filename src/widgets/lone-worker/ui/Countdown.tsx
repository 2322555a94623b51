import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { useRemainingMs } from '../../../shared/store';
import { SegmentedBar, Typography } from '../../../shared/ui';

interface CountdownProps {
  deadlineMonotonicMs: number;
  durationMs: number;
  color?: string;
}

export function Countdown({ deadlineMonotonicMs, durationMs, color }: CountdownProps) {
  const remainingMs = useRemainingMs(deadlineMonotonicMs) ?? 0;
  return (
    <View style={styles.container}>
      <Typography role="timer" variant="numeral" color={color} isCentered style={styles.digits}>
        {formatTimer(remainingMs, 2)}
      </Typography>
      <SegmentedBar fraction={remainingMs / durationMs} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: SPACING.sm },
  digits: { fontSize: 64, lineHeight: 76 },
});
