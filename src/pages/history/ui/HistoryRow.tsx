import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import {
  describeResponders,
  getAlarmIcon,
  getAlarmLocation,
  getAlarmMessage,
  type Alarm,
} from '../../../entities/alarm';
import { splitAtMatches } from '../../../features/search-history';
import { MAX_FONT_SCALE, SPACING } from '../../../shared/config';
import { formatDuration, formatTime } from '../../../shared/i18n';
import type { RecordReference } from '../../../shared/navigation';
import {
  Icon,
  PriorityTag,
  RecordRow,
  RowDisc,
  Typography,
  useTheme,
  type IconName,
  type Tone,
} from '../../../shared/ui';

interface HistoryRowProps {
  alarm: Alarm;
  query: string;
  isSelected: boolean;
  onSelect(record: RecordReference): void;
}

function getOutcome(t: TFunction, alarm: Alarm): { icon: IconName; label: string; tone: Tone } {
  const responders = describeResponders(t, alarm);
  if (responders) {
    const { ackAt, createdAt } = alarm;
    const duration = ackAt && formatDuration(t, Date.parse(ackAt) - Date.parse(createdAt));
    const parts = [responders, duration && t('history.responseTime', { duration })];
    return { icon: 'check', label: parts.filter(Boolean).join(' · '), tone: 'foreground' };
  }
  if (alarm.responseMode === 'none') {
    return { icon: 'information', label: t('history.outcome.information'), tone: 'secondary' };
  }
  return alarm.ownResponse === 'rejected'
    ? { icon: 'close', label: t('history.outcome.rejected'), tone: 'secondary' }
    : { icon: 'warning', label: t('history.outcome.unanswered'), tone: 'warning' };
}

function HighlightedText({ text, query }: { text: string; query: string }) {
  const theme = useTheme();
  const matchStyle = { backgroundColor: theme.foreground, color: theme.background };
  return splitAtMatches(text, query).map((segment, index) => (
    <Text key={index} style={segment.isMatch && matchStyle}>
      {segment.text}
    </Text>
  ));
}

export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps) {
  const { alarm, query, isSelected, onSelect } = props;
  const { t, i18n } = useTranslation();
  const { icon, label, tone } = getOutcome(t, alarm);
  return (
    <RecordRow
      isSelected={isSelected}
      accessibilityHint={t(`alarms.type.${alarm.type}`)}
      onPress={() => onSelect({ systemId: alarm.systemId, id: alarm.id })}
    >
      <RowDisc icon={getAlarmIcon(alarm)} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Typography variant="bodyMedium" numberOfLines={query ? 6 : 4} style={styles.fill}>
            <HighlightedText text={getAlarmMessage(i18n, alarm)} query={query} />
          </Typography>
          <Typography
            variant="meta"
            tone="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            style={styles.time}
          >
            {formatTime(alarm.createdAt)}
          </Typography>
        </View>
        {alarm.location ? (
          <Typography variant="small" tone="secondary">
            <HighlightedText text={getAlarmLocation(t, alarm)} query={query} />
          </Typography>
        ) : null}
        <View style={[styles.line, styles.outcome]}>
          <PriorityTag priority={alarm.priority} />
          <Icon name={icon} size={16} tone={tone} />
          <Typography variant="meta" tone={tone} style={styles.fill}>
            {label}
          </Typography>
        </View>
      </View>
    </RecordRow>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: 6 },
  time: { lineHeight: 22 },
  outcome: { alignItems: 'center', marginTop: SPACING.xs },
});
