import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../config';
import { useDevice } from '../store';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { Typography } from './Typography';

interface KeypadKeyProps {
  /** The key's text, or its accessible name if it has an icon. */
  label: string;
  caption?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
  longPress?: { label: string; onPress(): void };
}

export function KeypadKey({
  label,
  caption,
  icon,
  isDisabled,
  onPress,
  longPress,
}: KeypadKeyProps) {
  const theme = useTheme();
  const { haptics } = useDevice();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      onLongPress={longPress?.onPress}
      accessibilityActions={longPress && [{ name: 'longpress', label: longPress.label }]}
      onAccessibilityAction={longPress?.onPress}
      style={({ pressed }) => [
        styles.cell,
        styles.key,
        { backgroundColor: pressed ? theme.fill : theme.faintFill },
        isDisabled && styles.disabled,
      ]}
    >
      {icon ? <Icon name={icon} size={28} /> : <Typography variant="headline">{label}</Typography>}
      {caption ? (
        <Typography variant="meta" tone="secondary" allowFontScaling={false} style={styles.caption}>
          {caption}
        </Typography>
      ) : null}
    </Pressable>
  );
}

export function KeypadGap() {
  return <View style={styles.cell} />;
}

/** A grid of three columns, for `KeypadKey` and `KeypadGap`. */
export function Keypad({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
  },
  cell: { flexBasis: '30%', flexGrow: 1, minHeight: SIZES.button },
  key: { borderRadius: SIZES.radius, alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -SPACING.xs },
  disabled: { opacity: 0.4 },
});
