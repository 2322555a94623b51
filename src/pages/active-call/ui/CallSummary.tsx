import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  describeCallStatus,
  describeParty,
  formatCallTimer,
  getPartyIcon,
  getPartyName,
  hasCallFailed,
  type Call,
} from '../../../entities/call';
import { SIZES, SPACING } from '../../../shared/config';
import { useClockValue } from '../../../shared/store';
import { Disc, Icon, Typography, useLiveRegion, useTheme } from '../../../shared/ui';

const DISC_SIZE = 120;
/** In a shorter window the disc would push the timer out of view. */
const MIN_HEIGHT_FOR_DISC = 640;

function AlarmLink({ systemId, id, label }: { systemId: string; id: string; label: string }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('calls.actions.openAlarm')}
      onPress={() => navigation.navigate('AlarmDetail', { systemId, id }, { pop: true })}
      style={({ pressed }) => [
        styles.link,
        { backgroundColor: pressed ? theme.fill : theme.faintFill },
      ]}
    >
      <Icon name="alarmBell" size={20} />
      <Typography variant="small" numberOfLines={2} style={styles.linkLabel}>
        {label || t('calls.actions.openAlarm')}
      </Typography>
      <Icon name="chevronRight" size={20} tone="secondary" />
    </Pressable>
  );
}

export function CallSummary({ call, isCompact }: { call: Call; isCompact: boolean }) {
  const { t } = useTranslation();
  const hasDisc = useWindowDimensions().height >= MIN_HEIGHT_FOR_DISC;
  const timer = useClockValue(nowMs => formatCallTimer(call, nowMs));
  const name = getPartyName(t, call);
  const status = describeCallStatus(t, call);
  useLiveRegion(status);

  if (isCompact) {
    return (
      <Typography variant="small" tone="secondary" isCentered>
        {[name, status, timer].filter(Boolean).join(' · ')}
      </Typography>
    );
  }
  const statusTone = call.phase === 'reconnecting' ? 'warning' : 'foreground';
  return (
    <View style={styles.summary}>
      {hasDisc && <Disc size={DISC_SIZE} icon={getPartyIcon(call)} name={call.name} />}
      <View>
        <Typography role="heading" variant="headline" isCentered>
          {name}
        </Typography>
        <Typography tone="secondary" isCentered>
          {describeParty(t, call)}
        </Typography>
      </View>
      <View style={styles.status}>
        {timer ? (
          <Typography role="timer" variant="numeral" isCentered>
            {timer}
          </Typography>
        ) : null}
        <Typography
          aria-live="polite"
          variant={timer ? 'body' : 'headline'}
          tone={hasCallFailed(call) ? 'danger' : statusTone}
          isCentered
        >
          {status}
        </Typography>
      </View>
      {call.alarm && <AlarmLink systemId={call.systemId} {...call.alarm} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.lg },
  // The height of the timer and its line, so that nothing moves when the call connects.
  status: { minHeight: 66, justifyContent: 'center' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: SIZES.radius,
  },
  linkLabel: { flexShrink: 1 },
});
