import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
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
import {
  Disc,
  Icon,
  Typography,
  useIsShortWindow,
  useLiveRegion,
  useTheme,
} from '../../../shared/ui';

const DISC_SIZE = { regular: 120, short: 80 };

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
      <Typography variant="small" numberOfLines={2} style={styles.shrinkingText}>
        {label || t('calls.actions.openAlarm')}
      </Typography>
      <Icon name="chevronRight" size={20} tone="secondary" />
    </Pressable>
  );
}

export function CallSummary({ call, isCompact }: { call: Call; isCompact: boolean }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const timer = useClockValue(nowMs => formatCallTimer(call, nowMs));
  const name = getPartyName(t, call);
  const status = describeCallStatus(t, call);
  useLiveRegion(status);

  if (isCompact) {
    return (
      <View style={styles.compactSummary}>
        <Typography variant="small" tone="secondary" numberOfLines={1} style={styles.shrinkingText}>
          {name}
        </Typography>
        <Typography variant="smallBold">{call.phase === 'connected' ? timer : status}</Typography>
      </View>
    );
  }
  // In a short window, the controls of an ongoing call leave no room for the disc.
  const hasDisc = !isShortWindow || (!call.alarm && ['incoming', 'ended'].includes(call.phase));
  const statusTone = call.phase === 'reconnecting' ? 'warning' : 'foreground';
  return (
    <View style={styles.summary}>
      {hasDisc && (
        <Disc
          size={DISC_SIZE[isShortWindow ? 'short' : 'regular']}
          icon={getPartyIcon(call)}
          name={call.name}
        />
      )}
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
  compactSummary: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
  // The height of the timer and its line, so that nothing moves when the call connects.
  status: { minHeight: 66, justifyContent: 'center' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SIZES.radius,
  },
  shrinkingText: { flexShrink: 1 },
});
