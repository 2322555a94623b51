import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRemainingEscalationMs, type AlarmView } from '../../../entities/alarm';
import { useServerClockValue } from '../../../entities/system';
import { SPACING } from '../../../shared/config';
import { formatTimer } from '../../../shared/lib';
import { SegmentedBar, Typography } from '../../../shared/ui';

export function EscalationCountdown({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const { escalation, responderCount, requiredResponderCount: requiredCount } = alarm;
  const remainingMs = useServerClockValue(alarm.systemId, nowMs =>
    escalation ? getRemainingEscalationMs(escalation, nowMs) : 0,
  );
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <Typography variant="meta">
          {t('alarms.responderProgress', { responderCount, requiredCount })}
        </Typography>
        {escalation && (
          <Typography variant="meta">
            {t('alarms.escalatesIn', { time: formatTimer(remainingMs) })}
          </Typography>
        )}
      </View>
      {escalation && <SegmentedBar fraction={remainingMs / (escalation.timeoutSec * 1000)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
