import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../shared/config';
import { Typography, useTheme, type Tone } from '../../../shared/ui';

interface RowWithActionProps {
  leading: ReactNode;
  title: string;
  tone?: Tone;
  isSelected?: boolean;
  onPress?(): void;
  /** A second target beside the row. Nested in it, screen readers could not reach it. */
  action: ReactNode;
  children: ReactNode;
}

export function RowWithAction(props: RowWithActionProps) {
  const { leading, title, tone, isSelected, onPress, action, children } = props;
  const highlight = { backgroundColor: useTheme().faintFill };
  return (
    <View style={[styles.row, isSelected && highlight]}>
      <Pressable
        role={onPress && 'button'}
        aria-selected={isSelected}
        onPress={onPress}
        style={({ pressed }) => [styles.target, pressed && onPress && highlight]}
      >
        {leading}
        <View style={styles.text}>
          <Typography variant="bodyMedium" tone={tone}>
            {title}
          </Typography>
          {children}
        </View>
      </Pressable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
