import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config';
import { formatLogTime } from '../i18n';
import { Typography } from './Typography';

export function SectionLabel({ label }: { label: string }) {
  return (
    <Typography role="heading" variant="metaBold" tone="secondary" style={styles.sectionLabel}>
      {label}
    </Typography>
  );
}

/** Indents content to the page gutter and spaces its children. */
export function Gutter({ children, gap = SPACING.sm }: { children: ReactNode; gap?: number }) {
  return <View style={[styles.gutter, { gap }]}>{children}</View>;
}

/** A label and its value, in two columns. */
export function DetailLine({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.line}>
      <Typography variant="small" tone="secondary" style={styles.detailLabel}>
        {label}
      </Typography>
      <Typography variant="small" selectable style={styles.lineText}>
        {value}
      </Typography>
    </View>
  );
}

/** `[14:31:19]  text`. `children` is text, with nested `Typography` for emphasis. */
export function LogLine({ time, children }: { time: string | number; children: ReactNode }) {
  return (
    <View accessible style={styles.line}>
      <Typography variant="meta" tone="secondary" style={styles.logTime}>
        {`[${formatLogTime(time)}]`}
      </Typography>
      <Typography variant="small" style={styles.lineText}>
        {children}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  sectionLabel: {
    textTransform: 'uppercase',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  gutter: { paddingHorizontal: SPACING.gutter },
  line: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  detailLabel: { minWidth: 88, maxWidth: '45%' },
  logTime: { lineHeight: 20 },
  lineText: { flex: 1 },
});
