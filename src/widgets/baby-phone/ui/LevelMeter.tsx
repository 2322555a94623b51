import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { LEVEL_HISTORY_LENGTH, MAX_LEVEL_DB } from '../../../entities/baby-monitor';
import { getPriorityColors, SPACING } from '../../../shared/config';
import { Gutter, Typography, useTheme } from '../../../shared/ui';

const ROW_COUNT = 15;
const FLOOR_DB = 15;
const DB_PER_ROW = 5;
const CELL = { width: 14, height: 10, gap: 3 };
const CHART_WIDTH = LEVEL_HISTORY_LENGTH * CELL.width - CELL.gap;
const CHART_HEIGHT = ROW_COUNT * CELL.height;
const MIN_WINDOW_HEIGHT_FOR_FULL_SIZE = 700;

interface LevelMeterProps {
  /** Oldest first. */
  levelsDb: number[];
  /** Absent until the listener has reported it. */
  thresholdDb?: number;
  location: string;
}

/** One path per colour, because 360 views would be too slow to update four times a second. */
function createCellPaths(levelsDb: number[], thresholdDb: number) {
  const paths = { empty: '', quiet: '', loud: '' };
  for (let column = 0; column < LEVEL_HISTORY_LENGTH; column++) {
    const levelDb = levelsDb[levelsDb.length - LEVEL_HISTORY_LENGTH + column] ?? 0;
    for (let row = 0; row < ROW_COUNT; row++) {
      const rowDb = FLOOR_DB + row * DB_PER_ROW;
      const litKind = rowDb >= thresholdDb ? 'loud' : 'quiet';
      const [width, height] = [CELL.width - CELL.gap, CELL.height - CELL.gap];
      const top = CHART_HEIGHT - row * CELL.height - height;
      paths[levelDb > rowDb ? litKind : 'empty'] +=
        `M${column * CELL.width} ${top}h${width}v${height}h${-width}z`;
    }
  }
  return paths;
}

export function LevelMeter({ levelsDb, thresholdDb = MAX_LEVEL_DB, location }: LevelMeterProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_FULL_SIZE;
  const level = levelsDb.at(-1);
  const loudness = (level ?? 0) > thresholdDb ? 'loud' : 'quiet';
  const loudColor = getPriorityColors(theme, 2).fill;
  const paths = createCellPaths(levelsDb, thresholdDb);
  const thresholdY =
    CHART_HEIGHT - ((thresholdDb - FLOOR_DB) / DB_PER_ROW) * CELL.height + CELL.gap / 2;

  return (
    <Gutter gap={SPACING.md}>
      <View accessible aria-label={t('babyPhone.level', { level: level ?? 0 })}>
        <View style={styles.level}>
          <Typography variant="numeral" style={!isCompact && styles.largeNumeral}>
            {level ?? '–'}
          </Typography>
          <Typography variant="bodyBold">{t('babyPhone.unit')}</Typography>
        </View>
        <Typography variant="small" tone="secondary" isCentered>
          {level === undefined
            ? location
            : t(location ? `babyPhone.${loudness}In` : `babyPhone.${loudness}`, { location })}
        </Typography>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={isCompact ? CHART_HEIGHT * 0.6 : CHART_HEIGHT}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={paths.empty} fill={theme.faintFill} />
        <Path d={paths.quiet} fill={theme.foreground} />
        <Path d={paths.loud} fill={loudColor} />
        <Line
          x2={CHART_WIDTH}
          y1={thresholdY}
          y2={thresholdY}
          stroke={loudColor}
          strokeWidth={2}
          strokeDasharray="6 3"
        />
      </Svg>
    </Gutter>
  );
}

const styles = StyleSheet.create({
  level: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  largeNumeral: { fontSize: 56, lineHeight: 68 },
});
