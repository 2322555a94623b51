import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import type { ApiSchemas } from '../../../shared/api';
import { SPACING, TEXT_VARIANTS } from '../../../shared/config';
import { formatDateTime, formatTime } from '../../../shared/i18n';
import { Typography, useTheme } from '../../../shared/ui';
import { formatValue } from '../lib/formatValue';
import { layOutTrend } from '../lib/layOutTrend';

export const TREND_HEIGHT = 120;
const MARKER_SIZE = 8;
const MAX_UNDATED_SPAN_MS = 12 * 3_600_000;

interface TrendChartProps {
  history: ApiSchemas['PointHistory'];
  plant: ApiSchemas['PlantDetails'];
  alarmColor: string;
  isCurrent: boolean;
}

export function TrendChart({ history, plant, alarmColor, isCurrent }: TrendChartProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const { lowLimit, highLimit, unit } = plant;
  const { latestSample, trendEndAt } = history;
  const samples =
    latestSample && latestSample.sampledAt <= trendEndAt
      ? [...history.samples, latestSample]
      : history.samples;
  const endMs = Date.parse(trendEndAt);
  const layout = layOutTrend({ samples, endMs, lowLimit, highLimit, width, height: TREND_HEIGHT });
  if (!layout) {
    return (
      <Typography variant="small" tone="secondary">
        {t('building.trend.empty')}
      </Typography>
    );
  }

  const { startMs, lastPoint, getY } = layout;
  const format = (value: number) => formatValue(i18n.language, value, unit);
  const values = samples.map(sample => sample.value);
  const limits = [...new Set([highLimit, lowLimit])].filter(limit => limit !== undefined);
  const bandTop = highLimit === undefined ? 0 : getY(highLimit);
  const bandBottom = lowLimit === undefined ? TREND_HEIGHT : getY(lowLimit);
  const startTime =
    endMs - startMs > MAX_UNDATED_SPAN_MS
      ? formatDateTime(i18n.language, startMs)
      : formatTime(startMs);

  return (
    <View
      accessible
      role="img"
      aria-label={t('building.trend.label', {
        time: startTime,
        min: format(Math.min(...values)),
        max: format(Math.max(...values)),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={TREND_HEIGHT}>
        <Rect
          y={bandTop}
          width={width}
          height={Math.max(0, bandBottom - bandTop)}
          fill={theme.faintFill}
        />
        {limits.map(limit => (
          <Line
            key={limit}
            x2={width}
            y1={getY(limit)}
            y2={getY(limit)}
            stroke={theme.secondary}
            strokeDasharray="4 4"
          />
        ))}
        <Path
          d={layout.normalPath}
          fill="none"
          stroke={theme.foreground}
          strokeWidth={2}
          strokeLinecap="square"
        />
        <Path
          d={layout.alarmPath}
          fill="none"
          stroke={alarmColor}
          strokeWidth={3}
          strokeLinecap="square"
        />
        <Rect
          x={lastPoint.x - MARKER_SIZE / 2}
          y={lastPoint.y - MARKER_SIZE / 2}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          fill={lastPoint.isInAlarm ? alarmColor : theme.foreground}
        />
      </Svg>
      {limits.map(limit => (
        <Typography
          key={limit}
          variant="meta"
          tone="secondary"
          allowFontScaling={false}
          style={[
            styles.limit,
            { top: getY(limit) - (limit === highLimit ? TEXT_VARIANTS.meta.lineHeight : 0) },
          ]}
        >
          {format(limit)}
        </Typography>
      ))}
      <View style={styles.timeAxis}>
        <Typography variant="meta" tone="secondary">
          {startTime}
        </Typography>
        <Typography variant="meta" tone="secondary">
          {isCurrent ? t('building.trend.now') : formatTime(endMs)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  limit: { position: 'absolute', left: 0 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
});
