import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  getAlarmMessage,
  isAwaitingResponse,
  type AlarmFlood,
  type AlarmView,
} from '../../../entities/alarm';
import { selectSystemLabel, type SystemsState } from '../../../entities/system';
import { getPriorityColors, SIZES, SPACING } from '../../../shared/config';
import {
  Button,
  Icon,
  PriorityTag,
  RecordRow,
  RowDisc,
  Typography,
  useTheme,
} from '../../../shared/ui';
import { useFloodAcknowledgement } from '../../../widgets/alarm-actions';
import { rowStyles } from './rowStyles';

interface FloodRowProps {
  flood: AlarmFlood<AlarmView>;
  isExpanded: boolean;
  onToggle(): void;
  onPressChange(isPressed: boolean): void;
}

export function FloodRow({ flood, isExpanded, onToggle, onPressChange }: FloodRowProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const acknowledgeFlood = useFloodAcknowledgement();
  const systemLabel = useSelector((state: SystemsState) =>
    selectSystemLabel(state, flood.systemId),
  );
  const { alarms, source } = flood;
  const [mostUrgentAlarm] = alarms;
  if (!mostUrgentAlarm) return null;

  const colors = getPriorityColors(theme, mostUrgentAlarm.priority);
  const unansweredCount = alarms.filter(isAwaitingResponse).length;
  const isUnanswered = unansweredCount > 0;
  const status = [
    isUnanswered
      ? t('building.flood.unanswered', { count: unansweredCount })
      : t('building.flood.allAnswered'),
    alarms.some(alarm => alarm.isPendingSync) && t('common.pendingSync'),
  ];

  return (
    <View style={isUnanswered && { backgroundColor: colors.tint }}>
      <View style={[rowStyles.priorityBar, { backgroundColor: colors.fill }]} />
      <RecordRow
        aria-expanded={isExpanded}
        onPress={onToggle}
        onPressIn={() => onPressChange(true)}
        onPressOut={() => onPressChange(false)}
      >
        <RowDisc
          icon="stack"
          fillColor={isUnanswered ? colors.fill : undefined}
          contentColor={isUnanswered ? colors.onFill : undefined}
        />
        <View style={rowStyles.text}>
          <Typography variant={isUnanswered ? 'bodyBold' : 'bodyMedium'} numberOfLines={4}>
            {t('building.flood.title', { count: alarms.length, source })}
          </Typography>
          <Typography variant="small" tone="secondary" numberOfLines={3}>
            {[systemLabel, getAlarmMessage(i18n, mostUrgentAlarm)].filter(Boolean).join(' · ')}
          </Typography>
          <View style={rowStyles.statusLine}>
            <PriorityTag priority={mostUrgentAlarm.priority} />
            <Typography
              variant={isUnanswered ? 'metaBold' : 'meta'}
              tone={isUnanswered ? 'foreground' : 'secondary'}
              style={rowStyles.text}
            >
              {status.filter(Boolean).join(' · ')}
            </Typography>
          </View>
        </View>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} />
      </RecordRow>
      {isUnanswered && (
        <View style={styles.action}>
          <Button
            variant="outline"
            icon="check"
            label={t('building.flood.acknowledgeAll')}
            onPress={() => acknowledgeFlood(flood)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    paddingLeft: SPACING.gutter + SIZES.iconDisc + SPACING.md,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
});
