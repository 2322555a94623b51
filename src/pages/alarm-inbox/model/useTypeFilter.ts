import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ALARM_CATEGORIES,
  ALARM_TYPES,
  isAwaitingResponse,
  type AlarmType,
  type AlarmView,
} from '../../../entities/alarm';
import type { ApiSchemas } from '../../../shared/api';
import type { ChipOption } from '../../../shared/ui';

type TypeFilter = AlarmType | ApiSchemas['AlarmCategory'] | 'all';

function matchesFilter({ type, category }: AlarmView, filter: TypeFilter): boolean {
  return filter === 'all' || filter === type || filter === category;
}

function listChoices(t: TFunction): ChipOption<TypeFilter>[] {
  const categoryChoices = ALARM_CATEGORIES.map(value => ({
    value,
    label: t(`alarms.category.${value}`),
  }));
  return [
    { value: 'all', label: t('alarms.inbox.all') },
    ...ALARM_TYPES.flatMap(value => [
      { value, label: t(`alarms.type.${value}`) },
      ...(value === 'bms' ? categoryChoices : []),
    ]),
  ];
}

function countAlarmsByFilter(alarms: AlarmView[]): Map<TypeFilter, number> {
  const counts = new Map<TypeFilter, number>([['all', alarms.length]]);
  for (const { type, category } of alarms) {
    counts.set(type, (counts.get(type) ?? 0) + 1);
    if (category) counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  return counts;
}

export function useTypeFilter(alarms: AlarmView[]) {
  const { t } = useTranslation();
  const [selectedFilter, selectFilter] = useState<TypeFilter>('all');
  const choices = useMemo(() => listChoices(t), [t]);
  const alarmCounts = useMemo(() => countAlarmsByFilter(alarms), [alarms]);

  const options = choices
    .map(choice => ({ ...choice, count: alarmCounts.get(choice.value) ?? 0 }))
    .filter(({ value, count }) => count > 0 || value === selectedFilter);
  const isShown = (alarm: AlarmView) => matchesFilter(alarm, selectedFilter);

  return {
    options,
    selectedFilter,
    selectFilter,
    filteredAlarms: alarms.filter(isShown),
    hiddenUnansweredCount: alarms.filter(alarm => !isShown(alarm) && isAwaitingResponse(alarm))
      .length,
  };
}
