import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ALERT_COLOR, SIZES, SPACING } from '../config';
import { Icon, type IconName } from './Icon';
import { useIsSingleColumn } from './layout';
import { useTheme, useToneColor, type Tone } from './theme';
import { LimitedFontScale, Typography } from './Typography';
import { useLiveRegion } from './useLiveRegion';

interface NoticeContentProps {
  icon: IconName;
  title: string;
  description?: string;
  onPress?(): void;
  children?: ReactNode;
}

type NoticeLayoutProps = NoticeContentProps & {
  iconTone: Tone;
  titleTone: Tone;
  descriptionTone: Tone;
};

function NoticeLayout(props: NoticeLayoutProps) {
  const isSingleColumn = useIsSingleColumn();
  return (
    <>
      {!isSingleColumn && <Icon name={props.icon} size={28} tone={props.iconTone} />}
      <View style={styles.text}>
        <Typography variant="bodyBold" tone={props.titleTone}>
          {props.title}
        </Typography>
        {props.description ? (
          <Typography variant="meta" tone={props.descriptionTone}>
            {props.description}
          </Typography>
        ) : null}
        {props.children}
      </View>
      {props.onPress && <Icon name="chevronRight" size={20} tone={props.titleTone} />}
    </>
  );
}

/** An outlined message inside a screen's content. */
export function Notice({ tone = 'warning', ...content }: NoticeContentProps & { tone?: Tone }) {
  const borderColor = useToneColor(tone);
  return (
    <Pressable
      role={content.onPress && 'button'}
      accessible={!content.children}
      onPress={content.onPress}
      style={({ pressed }) => [
        styles.row,
        styles.notice,
        { borderColor },
        pressed && content.onPress && styles.pressed,
      ]}
    >
      <NoticeLayout
        {...content}
        iconTone={tone}
        titleTone="foreground"
        descriptionTone="secondary"
      />
    </Pressable>
  );
}

/** A full-width strip: red for a fault that stops alarms, inverted for a state or an activity. */
export function StatusStrip({ isAlert, ...content }: NoticeContentProps & { isAlert?: boolean }) {
  const theme = useTheme();
  const tone = isAlert ? 'onAlert' : 'background';
  useLiveRegion(isAlert ? content.title : undefined);
  return (
    <Pressable
      role={content.onPress ? 'button' : 'alert'}
      aria-live={isAlert ? 'assertive' : undefined}
      onPress={content.onPress}
      style={({ pressed }) => [
        styles.row,
        styles.strip,
        { backgroundColor: isAlert ? ALERT_COLOR : theme.foreground },
        pressed && content.onPress && styles.pressed,
      ]}
    >
      <LimitedFontScale>
        <NoticeLayout {...content} iconTone={tone} titleTone={tone} descriptionTone={tone} />
      </LimitedFontScale>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  notice: {
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
    borderWidth: SIZES.borderWidth,
    borderRadius: SIZES.radius,
  },
  strip: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  pressed: { opacity: 0.8 },
});
