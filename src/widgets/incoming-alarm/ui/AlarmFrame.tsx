import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import {
  getAlarmIcon,
  getAlarmLocation,
  getAlarmTypeName,
  type AlarmView,
} from '../../../entities/alarm';
import { selectSystemLabel, type SystemsState } from '../../../entities/system';
import { createPriorityTheme, SIZES, SPACING } from '../../../shared/config';
import {
  EdgedScrollView,
  LimitedFontScale,
  ThemeContext,
  Title,
  Typography,
  useIsSingleColumn,
} from '../../../shared/ui';
import { PulsingIcon } from './PulsingIcon';
import { SilenceButton } from './SilenceButton';

interface AlarmFrameProps {
  alarm: AlarmView;
  queueLength: number;
  /** Absent on the lock screen. */
  message?: string;
  /** The controls at the bottom. */
  children: ReactNode;
}

/** Below this window height, divided by the font scale, the icon shrinks to leave room for the message. */
const COMPACT_HEIGHT = 740;
/** A longer message and location need the icon's height, to keep the location in view. */
const MAX_SHORT_TEXT_LENGTH = 64;

/** Fills the screen with an alarm's priority colour, type and location. */
export function AlarmFrame({ alarm, queueLength, message, children }: AlarmFrameProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { priority, level } = alarm;
  const location = getAlarmLocation(t, alarm);
  const theme = useMemo(() => createPriorityTheme(priority), [priority]);
  const systemLabel = useSelector((state: SystemsState) =>
    selectSystemLabel(state, alarm.systemId),
  );
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const isSingleColumn = useIsSingleColumn();
  const isTextLong = `${message ?? ''}${location}`.length > MAX_SHORT_TEXT_LENGTH;
  const isCrowded = isCompact && isTextLong;
  const emphasis = isCrowded ? 'bodyBold' : 'headline';
  const typeName = getAlarmTypeName(t, alarm);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView
        role="alertdialog"
        aria-modal
        aria-label={typeName}
        style={[StyleSheet.absoluteFill, { backgroundColor: theme.background }]}
      >
        <LimitedFontScale>
          <View style={styles.header}>
            <Typography variant="metaBold" style={styles.priority}>
              {`${t('alarms.priority', { priority })} · ${t('alarms.level', { level })}`}
            </Typography>
            {queueLength > 1 && (
              <Typography variant="metaBold">
                {t('annunciation.queuePosition', { total: queueLength })}
              </Typography>
            )}
          </View>
          <EdgedScrollView
            persistentScrollbar
            contentContainerStyle={[styles.column, styles.summary]}
          >
            {!isSingleColumn && !isCrowded && (
              <PulsingIcon icon={getAlarmIcon(alarm)} size={isCompact || isTextLong ? 64 : 148} />
            )}
            <Title text={typeName.toUpperCase()} size={isCompact ? 22 : 32} isCentered />
            {message ? (
              <Typography variant={emphasis} isCentered numberOfLines={isSingleColumn ? 3 : 5}>
                {message}
              </Typography>
            ) : null}
            {location ? (
              <Typography variant={message ? 'bodyMedium' : emphasis} isCentered>
                {location}
              </Typography>
            ) : null}
            {systemLabel ? (
              <Typography variant="small" isCentered>
                {systemLabel}
              </Typography>
            ) : null}
          </EdgedScrollView>
          <View style={[styles.column, styles.controls]}>
            {children}
            <SilenceButton alarm={alarm} />
          </View>
        </LimitedFontScale>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
  },
  priority: { flex: 1, textTransform: 'uppercase' },
  column: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  controls: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
