import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlarmView } from '../../../entities/alarm';
import { useServerClockValue } from '../../../entities/system';
import type { ApiSchemas } from '../../../shared/api';
import { getPriorityColors, SPACING } from '../../../shared/config';
import { formatTime } from '../../../shared/i18n';
import type { RemoteData } from '../../../shared/store';
import { BusyIndicator, Typography, useTheme } from '../../../shared/ui';
import { describeLimits, formatValue } from '../lib/formatValue';
import { TREND_HEIGHT, TrendChart } from './TrendChart';

/** An older reading shows its time, so that nobody takes it for the present value. */
const MAX_LIVE_AGE_MS = 120_000;

interface LiveValueProps {
  alarm: AlarmView;
  plant: ApiSchemas['PlantDetails'];
  value: number;
  history: RemoteData<ApiSchemas['PointHistory'] | undefined>;
}

function TrendPlaceholder({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={[styles.placeholder, { backgroundColor: theme.faintFill }]}>
      {hasFailed ? (
        <Typography variant="small" tone="secondary" isCentered>
          {t('building.trend.unavailable')}
        </Typography>
      ) : (
        <BusyIndicator />
      )}
    </View>
  );
}

export function LiveValue({ alarm, plant, value, history }: LiveValueProps) {
  const { t, i18n } = useTranslation();
  const { fill } = getPriorityColors(useTheme(), alarm.priority);
  const isCleared = alarm.state === 'cleared';
  const readAt = isCleared ? undefined : history.data?.latestSample?.sampledAt;
  const staleTime = useServerClockValue(alarm.systemId, nowMs =>
    readAt && nowMs - Date.parse(readAt) > MAX_LIVE_AGE_MS ? formatTime(readAt) : undefined,
  );
  const isOutdated = Boolean(staleTime) || plant.condition === 'fault';

  return (
    <View style={styles.container}>
      <View accessible style={styles.valueLine}>
        <Typography variant="numeral" tone={isOutdated ? 'secondary' : 'foreground'}>
          {formatValue(i18n.language, value)}
          {plant.unit ? <Typography variant="bodyBold">{` ${plant.unit}`}</Typography> : null}
        </Typography>
        <Typography variant="meta" tone="secondary">
          {describeLimits(i18n, plant)}
        </Typography>
      </View>
      {staleTime && (
        <Typography variant="metaBold" tone="warning">
          {t('building.value.readAt', { time: staleTime })}
        </Typography>
      )}
      {history.data ? (
        <TrendChart
          history={history.data}
          plant={plant}
          alarmColor={fill}
          isCurrent={!isCleared && !history.error}
        />
      ) : (
        plant.pointId && <TrendPlaceholder hasFailed={Boolean(history.error)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  placeholder: { minHeight: TREND_HEIGHT, justifyContent: 'center', padding: SPACING.lg },
});
