import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALERT_COLOR, MAX_FONT_SCALE, ON_ALERT_COLOR, SIZES, SPACING, type Theme } from '../config';
import { blendColors } from '../lib';
import { useDevice } from '../store';
import { BusyIndicator } from './BusyIndicator';
import { Icon, type IconName } from './Icon';
import { useIsSingleColumn } from './layout';
import { RaisedPressable } from './RaisedPressable';
import { useTheme } from './theme';
import { Typography } from './Typography';

export type ButtonVariant = 'primary' | 'outline' | 'danger' | 'alert';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For the one action of an urgent screen, which is pressed in a hurry. */
  isTall?: boolean;
}

const IsInRowContext = createContext(false);

function getButtonColors(theme: Theme, variant: ButtonVariant | 'disabled') {
  const createFilled = (face: string, label: string) => ({
    face,
    label,
    border: face,
    shadow: blendColors(face, theme.background, 0.45),
  });
  const createOutlined = (label: string) => ({
    face: theme.background,
    label,
    border: label,
    shadow: label,
  });
  switch (variant) {
    case 'primary':
      return createFilled(theme.foreground, theme.background);
    case 'alert':
      return createFilled(ALERT_COLOR, ON_ALERT_COLOR);
    case 'disabled':
      return createFilled(theme.fill, theme.secondary);
    case 'outline':
      return createOutlined(theme.foreground);
    case 'danger':
      return createOutlined(theme.danger);
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isTall,
}: ButtonProps) {
  const { haptics } = useDevice();
  const isInRow = useContext(IsInRowContext);
  const isSingleColumn = useIsSingleColumn();
  const colors = getButtonColors(useTheme(), isDisabled ? 'disabled' : variant);
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        haptics.play('impact');
        onPress();
      }}
      faceColor={colors.face}
      borderColor={colors.border}
      shadowColor={colors.shadow}
      faceStyle={[styles.face, isTall && styles.tallFace]}
      style={isInRow ? styles.rowItem : styles.button}
    >
      {isBusy && <BusyIndicator color={colors.label} />}
      {icon && !isBusy && !isSingleColumn && <Icon name={icon} size={20} color={colors.label} />}
      <Typography
        variant="bodyBold"
        color={colors.label}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.label}
      >
        {label}
      </Typography>
    </RaisedPressable>
  );
}

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      <IsInRowContext value>{children}</IsInRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
  face: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  tallFace: { minHeight: 76 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowItem: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
