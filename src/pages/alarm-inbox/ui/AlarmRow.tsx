import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  getAlarmIcon,
  getAlarmLocation,
  getAlarmMessage,
  isAwaitingResponse,
  type AlarmView,
} from '../../../entities/alarm';
import {
  selectSystemLabel,
  useServerClockValue,
  type SystemsState,
} from '../../../entities/system';
import { getPriorityColors } from '../../../shared/config';
import { formatDuration } from '../../../shared/i18n';
import type { RecordReference } from '../../../shared/navigation';
import {
  Icon,
  LimitedFontScale,
  PriorityTag,
  RecordRow,
  RowDisc,
  Typography,
  useTheme,
} from '../../../shared/ui';
import { AlarmRowStatus } from './AlarmRowStatus';
import { rowStyles } from './rowStyles';

interface AlarmRowProps {
  alarm: AlarmView;
  isSelected: boolean;
  onSelect(record: RecordReference): void;
  onPressChange(isPressed: boolean): void;
}

function AlarmAge({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const age = useServerClockValue(alarm.systemId, nowMs =>
    formatDuration(t, nowMs - Date.parse(alarm.createdAt)),
  );
  return (
    <Typography variant="meta" tone="secondary" style={rowStyles.age}>
      {age}
    </Typography>
  );
}

export const AlarmRow = memo(function AlarmRow({
  alarm,
  isSelected,
  onSelect,
  onPressChange,
}: AlarmRowProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const systemLabel = useSelector((state: SystemsState) =>
    selectSystemLabel(state, alarm.systemId),
  );
  const colors = getPriorityColors(theme, alarm.priority);
  const isUnanswered = isAwaitingResponse(alarm);
  const locationText = [systemLabel, getAlarmLocation(t, alarm)].filter(Boolean).join(' · ');

  return (
    <RecordRow
      isSelected={isSelected}
      accessibilityHint={t(`alarms.type.${alarm.type}`)}
      onPress={() => onSelect({ systemId: alarm.systemId, id: alarm.id })}
      onPressIn={() => onPressChange(true)}
      onPressOut={() => onPressChange(false)}
      tintColor={isUnanswered ? colors.tint : undefined}
    >
      <View style={[rowStyles.priorityBar, { backgroundColor: colors.fill }]} />
      <RowDisc
        icon={getAlarmIcon(alarm)}
        fillColor={isUnanswered ? colors.fill : undefined}
        contentColor={isUnanswered ? colors.onFill : undefined}
      />
      <View style={rowStyles.text}>
        <View style={rowStyles.titleLine}>
          <Typography
            variant={isUnanswered ? 'bodyBold' : 'bodyMedium'}
            numberOfLines={4}
            style={rowStyles.text}
          >
            {getAlarmMessage(i18n, alarm)}
          </Typography>
          <LimitedFontScale>
            <AlarmAge alarm={alarm} />
          </LimitedFontScale>
        </View>
        {locationText ? (
          <Typography variant="small" tone="secondary" numberOfLines={3}>
            {locationText}
          </Typography>
        ) : null}
        <View style={rowStyles.statusLine}>
          <PriorityTag priority={alarm.priority} />
          {alarm.requiresPin && isUnanswered && <Icon name="lock" size={16} />}
          <AlarmRowStatus alarm={alarm} />
        </View>
      </View>
    </RecordRow>
  );
});
