import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config';
import { formatLogTime } from '../i18n';
import { useIsSingleColumn } from './layout';
import { Typography } from './Typography';

interface LeadLineProps {
  lead: ReactNode;
  isSelectable?: boolean;
  children: ReactNode;
}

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

/** Puts `lead` before the text, or above it if the text is too large for two columns. */
function LeadLine({ lead, isSelectable, children }: LeadLineProps) {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View accessible style={[styles.line, !isSingleColumn && styles.columns]}>
      {lead}
      <Typography
        variant="small"
        selectable={isSelectable}
        style={!isSingleColumn && styles.lineText}
      >
        {children}
      </Typography>
    </View>
  );
}

/** A label and its value, in two columns. */
export function DetailLine({ label, value }: { label: string; value: string }) {
  const isSingleColumn = useIsSingleColumn();
  const lead = (
    <Typography variant="small" tone="secondary" style={!isSingleColumn && styles.detailLabel}>
      {label}
    </Typography>
  );
  return (
    <LeadLine lead={lead} isSelectable>
      {value}
    </LeadLine>
  );
}

/** `[14:31:19]  text`. `children` is text, with nested `Typography` for emphasis. */
export function LogLine({ time, children }: { time: string | number; children: ReactNode }) {
  const lead = (
    <Typography variant="meta" tone="secondary" style={styles.logTime}>
      {`[${formatLogTime(time)}]`}
    </Typography>
  );
  return <LeadLine lead={lead}>{children}</LeadLine>;
}

const styles = StyleSheet.create({
  sectionLabel: {
    textTransform: 'uppercase',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  gutter: { paddingHorizontal: SPACING.gutter },
  columns: { flexDirection: 'row', gap: SPACING.md },
  line: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  detailLabel: { minWidth: 88, maxWidth: '45%' },
  logTime: { lineHeight: 20 },
  lineText: { flex: 1 },
});
