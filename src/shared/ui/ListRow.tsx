import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
} from 'react-native';
import { SIZES, SPACING, TEXT_VARIANTS } from '../config';
import { Icon, type IconName } from './Icon';
import { useIsSingleColumn } from './layout';
import { useTheme, type Tone } from './theme';
import { Typography } from './Typography';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  /** Follows the title, for example a `Tag`. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with a `Disc`. */
  leading?: ReactNode;
  /** The current value, at the end of the row. */
  value?: string;
  valueTone?: Tone;
  trailing?: ReactNode;
  hasChevron?: boolean;
  tone?: Tone;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

/** Each glyph of JetBrains Mono is 0.6 em wide, and each CJK glyph 1 em. */
function getTitleWidth(title: string): number {
  const cjkCount = title.match(/[\u3000-\u9fff\uff01-\uff60]/g)?.length ?? 0;
  return (0.6 * (title.length - cjkCount) + cjkCount) * TEXT_VARIANTS.bodyMedium.fontSize;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, value, tone, onPress } = props;
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const isSingleColumn = useIsSingleColumn();
  // The value moves under the text if it would make the title wrap.
  const titleWidth = getTitleWidth(title) * fontScale;
  return (
    <Pressable
      role={props.role ?? (onPress && 'button')}
      aria-checked={props['aria-checked']}
      aria-selected={props.isSelected}
      accessible={onPress !== undefined}
      disabled={props.isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        ((pressed && onPress) || props.isSelected) && { backgroundColor: theme.faintFill },
        props.isDisabled && styles.disabled,
      ]}
    >
      {leading ?? (icon && !isSingleColumn && <Icon name={icon} size={26} tone={tone} />)}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: titleWidth }]}>
          <View style={styles.titleLine}>
            <Typography variant="bodyMedium" tone={tone} style={styles.title}>
              {title}
            </Typography>
            {props.titleAccessory}
          </View>
          {subtitle ? (
            <Typography variant="small" tone="secondary">
              {subtitle}
            </Typography>
          ) : null}
          {props.children}
        </View>
        {value ? (
          <Typography
            variant={props.valueTone ? 'smallBold' : 'small'}
            tone={props.valueTone ?? 'secondary'}
            style={styles.value}
          >
            {value}
          </Typography>
        ) : null}
      </View>
      {props.trailing}
      {props.hasChevron && <Icon name="chevronRight" size={20} tone="secondary" />}
    </Pressable>
  );
}

type ChoiceRowProps = Omit<ListRowProps, 'trailing'> & { isChecked: boolean };

/** One option of a single choice. */
export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      trailing={isChecked && <Icon name="check" />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  value: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
