import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getAlarmIcon,
  getAlarmLocation,
  getAlarmMessage,
  getAlarmTypeName,
  type AlarmView,
} from '../../../entities/alarm';
import { getPriorityColors, SPACING } from '../../../shared/config';
import {
  Icon,
  LimitedFontScale,
  PriorityTag,
  Typography,
  useIsSingleColumn,
  useTheme,
} from '../../../shared/ui';

export function AlarmHeadline({ alarm }: { alarm: AlarmView }) {
  const { t, i18n } = useTranslation();
  const { fill } = getPriorityColors(useTheme(), alarm.priority);
  const isSingleColumn = useIsSingleColumn();
  const classification = [
    getAlarmTypeName(t, alarm),
    alarm.category && t(`alarms.category.${alarm.category}`),
    t('alarms.level', { level: alarm.level }),
  ];

  return (
    <View style={styles.container}>
      <View style={[styles.priorityBar, { backgroundColor: fill }]} />
      <View style={styles.classificationLine}>
        <LimitedFontScale>
          <PriorityTag priority={alarm.priority} />
          <Typography variant="metaBold" style={styles.classification}>
            {classification.filter(Boolean).join(' · ')}
          </Typography>
        </LimitedFontScale>
        {!isSingleColumn && <Icon name={getAlarmIcon(alarm)} size={32} />}
      </View>
      <Typography role="heading" variant="headline" selectable>
        {getAlarmMessage(i18n, alarm)}
      </Typography>
      {alarm.location ? (
        <Typography tone="secondary" selectable>
          {getAlarmLocation(t, alarm)}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginVertical: SPACING.sm, paddingHorizontal: SPACING.gutter },
  priorityBar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 6 },
  classificationLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  classification: { flex: 1, textTransform: 'uppercase' },
});
