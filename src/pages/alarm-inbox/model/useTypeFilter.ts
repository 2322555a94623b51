import { useState } from 'react';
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

export function useTypeFilter(alarms: AlarmView[]) {
  const { t } = useTranslation();
  const [selectedFilter, selectFilter] = useState<TypeFilter>('all');

  const categoryChoices = ALARM_CATEGORIES.map(value => ({
    value,
    label: t(`alarms.category.${value}`),
  }));
  const choices: ChipOption<TypeFilter>[] = [
    { value: 'all', label: t('alarms.inbox.all') },
    ...ALARM_TYPES.flatMap(value => [
      { value, label: t(`alarms.type.${value}`) },
      ...(value === 'bms' ? categoryChoices : []),
    ]),
  ];
  const options = choices
    .map(choice => ({
      ...choice,
      count: alarms.filter(alarm => matchesFilter(alarm, choice.value)).length,
    }))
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
