import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ALARM_TYPES,
  isAwaitingResponse,
  type AlarmType,
  type AlarmView,
} from '../../../entities/alarm';
import type { ChipOption } from '../../../shared/ui';

type TypeFilter = AlarmType | 'all';

export function useTypeFilter(alarms: AlarmView[]) {
  const { t } = useTranslation();
  const [selectedFilter, selectFilter] = useState<TypeFilter>('all');

  const options: ChipOption<TypeFilter>[] = [
    { value: 'all', label: t('alarms.inbox.all'), count: alarms.length },
    ...ALARM_TYPES.map(type => ({
      value: type,
      label: t(`alarms.type.${type}`),
      count: alarms.filter(alarm => alarm.type === type).length,
    })).filter(({ value, count }) => count > 0 || value === selectedFilter),
  ];
  const isShown = (alarm: AlarmView) => selectedFilter === 'all' || alarm.type === selectedFilter;

  return {
    options,
    selectedFilter,
    selectFilter,
    filteredAlarms: alarms.filter(isShown),
    hiddenUnansweredCount: alarms.filter(alarm => !isShown(alarm) && isAwaitingResponse(alarm))
      .length,
  };
}
