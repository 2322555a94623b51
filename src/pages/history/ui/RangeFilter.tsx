import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  changeRangeEnd,
  RANGE_PRESETS,
  type DayRange,
  type RangePreset,
} from '../../../features/search-history';
import { SPACING } from '../../../shared/config';
import { formatDate } from '../../../shared/i18n';
import { useDevice } from '../../../shared/store';
import { Button, ChipBar, ListRow, Sheet, useTheme, type ChipOption } from '../../../shared/ui';

interface DateRangeSheetProps {
  initialRange: DayRange;
  today: Date;
  onApply(range: DayRange): void;
  onClose(): void;
}

interface RangeFilterProps {
  range: RangePreset | DayRange;
  todayMs: number;
  onChange(range: RangePreset | DayRange): void;
}

const RANGE_ENDS = [
  { end: 'firstDay', labelKey: 'history.dates.from' },
  { end: 'lastDay', labelKey: 'history.dates.to' },
] as const;

function DateRangeSheet({ initialRange, today, onApply, onClose }: DateRangeSheetProps) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { DatePicker } = useDevice();
  const [range, setRange] = useState(initialRange);
  const [editedEnd, setEditedEnd] = useState<keyof DayRange>();
  return (
    <Sheet title={t('history.dates.title')} onClose={onClose}>
      {RANGE_ENDS.map(({ end, labelKey }) => (
        <ListRow
          key={end}
          icon="calendar"
          title={t(labelKey)}
          subtitle={formatDate(i18n.language, range[end].getTime())}
          isSelected={end === editedEnd}
          hasChevron
          onPress={() => setEditedEnd(end === editedEnd ? undefined : end)}
        />
      ))}
      {editedEnd && (
        <Suspense key={editedEnd}>
          <DatePicker
            value={range[editedEnd]}
            maximumDate={today}
            languageTag={i18n.language}
            isDark={isDark}
            onSelect={day => {
              setRange(changeRangeEnd(range, editedEnd, day));
              setEditedEnd(undefined);
            }}
            onDismiss={() => setEditedEnd(undefined)}
          />
        </Suspense>
      )}
      <View style={styles.action}>
        <Button label={t('history.dates.apply')} onPress={() => onApply(range)} />
      </View>
    </Sheet>
  );
}

function describeRange(language: string, { firstDay, lastDay }: DayRange): string {
  const labels = [firstDay, lastDay].map(day =>
    day.toLocaleDateString(language, { day: 'numeric', month: 'short' }),
  );
  return [...new Set(labels)].join(' – ');
}

export function RangeFilter({ range, todayMs, onChange }: RangeFilterProps) {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = new Date(todayMs);
  const dayRange = typeof range === 'string' ? undefined : range;
  const options: ChipOption<RangePreset | 'custom'>[] = [
    ...RANGE_PRESETS.map(value => ({ value, label: t(`history.range.${value}`) })),
    {
      value: 'custom',
      label: dayRange ? describeRange(i18n.language, dayRange) : t('history.range.custom'),
    },
  ];
  return (
    <>
      <ChipBar
        options={options}
        selectedValue={typeof range === 'string' ? range : 'custom'}
        onSelect={value => (value === 'custom' ? setIsSheetOpen(true) : onChange(value))}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={dayRange ?? { firstDay: today, lastDay: today }}
          today={today}
          onApply={chosenRange => {
            setIsSheetOpen(false);
            onChange(chosenRange);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
