import { createSelector } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import {
  ALARM_CATEGORIES,
  ALARM_TYPES,
  isAwaitingResponse,
  selectActiveAlarms,
  type AlarmType,
  type AlarmView,
  type AlarmViewsState,
} from '../../../entities/alarm';
import type { ApiSchemas } from '../../../shared/api';
import type { ChipOption } from '../../../shared/ui';

export type TypeFilter = AlarmType | ApiSchemas['AlarmCategory'] | 'all';
/** A filter that matches no alarm is absent. */
export type AlarmCounts = Partial<Record<TypeFilter, number>>;

function matchesFilter({ type, category }: AlarmView, filter: TypeFilter): boolean {
  return filter === 'all' || filter === type || filter === category;
}

export function listFilterChoices(t: TFunction): ChipOption<TypeFilter>[] {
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

export const selectAlarmCountByFilter = createSelector([selectActiveAlarms], alarms => {
  const counts: AlarmCounts = { all: alarms.length };
  for (const { type, category } of alarms) {
    counts[type] = (counts[type] ?? 0) + 1;
    if (category) counts[category] = (counts[category] ?? 0) + 1;
  }
  return counts;
});

export const selectFilteredAlarms = createSelector(
  [selectActiveAlarms, (_state: AlarmViewsState, filter: TypeFilter) => filter],
  (alarms, filter) => alarms.filter(alarm => matchesFilter(alarm, filter)),
);

export const selectHiddenUnansweredCount = createSelector(
  [selectActiveAlarms, (_state: AlarmViewsState, filter: TypeFilter) => filter],
  (alarms, filter) =>
    alarms.filter(alarm => !matchesFilter(alarm, filter) && isAwaitingResponse(alarm)).length,
);
