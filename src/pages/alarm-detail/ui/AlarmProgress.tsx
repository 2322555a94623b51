import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeResponders,
  getRemainingEscalationMs,
  type AlarmView,
} from '../../../entities/alarm';
import { useServerClockValue } from '../../../entities/system';
import { getPriorityColors, SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { Icon, SegmentedBar, Typography, useTheme, type IconName } from '../../../shared/ui';

const STATE_ICONS: Record<AlarmView['state'], IconName> = {
  new: 'warning',
  escalated: 'warning',
  acknowledged: 'check',
  rejected: 'close',
  cleared: 'check',
};

/** The alarm's state for this user, and the countdown while its escalation timer runs. */
export function AlarmProgress({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const { fill } = getPriorityColors(useTheme(), alarm.priority);
  const { escalation, isPendingSync, state } = alarm;
  const remainingMs = useServerClockValue(alarm.systemId, nowMs =>
    escalation ? getRemainingEscalationMs(escalation, nowMs) : 0,
  );
  const stateLabel = t(`alarms.state.${state}`);
  const responders = state === 'acknowledged' && describeResponders(t, alarm);
  const detail = isPendingSync ? t('common.pendingSync') : responders;

  return (
    <View style={styles.container}>
      <View accessible style={styles.line}>
        <View style={styles.state}>
          <Icon name={isPendingSync ? 'clock' : STATE_ICONS[state]} size={18} />
          <Typography variant="smallBold" style={styles.label}>
            {[stateLabel, detail].filter(Boolean).join(' · ')}
          </Typography>
        </View>
        {escalation && !isPendingSync && (
          <Typography variant="small">
            {t(state === 'escalated' ? 'alarms.detail.nextGroupIn' : 'alarms.escalatesIn', {
              time: formatTimer(remainingMs),
            })}
          </Typography>
        )}
      </View>
      {escalation && !isPendingSync && (
        <SegmentedBar fraction={remainingMs / (escalation.timeoutSec * 1000)} color={fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
