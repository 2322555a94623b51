import { Pressable, StyleSheet } from 'react-native';
import { SIZES } from '../config';
import { Icon, type IconName } from './Icon';
import { useTheme, type Tone } from './theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  iconSize?: number;
  isDisabled?: boolean;
  isExpanded?: boolean;
  /** At the end of a row: aligns the icon, rather than its touch target, with the gutter. */
  isTrailing?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  iconSize = 26,
  isDisabled,
  isExpanded,
  isTrailing,
}: IconButtonProps) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isTrailing && { marginRight: (iconSize - SIZES.touchTarget) / 2 },
        pressed && { backgroundColor: theme.fill },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
