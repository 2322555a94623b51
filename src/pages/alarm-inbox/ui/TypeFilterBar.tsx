import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ChipBar } from '../../../shared/ui';
import { useHeldSelector } from '../model/heldState';
import {
  listFilterChoices,
  selectAlarmCountByFilter,
  type AlarmCounts,
  type TypeFilter,
} from '../model/typeFilter';

interface TypeFilterBarProps {
  filter: TypeFilter;
  onChange(filter: TypeFilter): void;
}

const FilterChips = memo(function FilterChips({
  alarmCounts,
  filter,
  onChange,
}: TypeFilterBarProps & { alarmCounts: AlarmCounts }) {
  const { t } = useTranslation();
  const choices = useMemo(() => listFilterChoices(t), [t]);
  const options = choices
    .map(choice => ({ ...choice, count: alarmCounts[choice.value] ?? 0 }))
    .filter(({ value, count }) => count > 0 || value === filter);
  return <ChipBar options={options} selectedValue={filter} onSelect={onChange} />;
});

/** Updates the counts in a later render, so that a new alarm's row does not wait for the chips. */
export function TypeFilterBar(props: TypeFilterBarProps) {
  const alarmCounts = useDeferredValue(useHeldSelector(selectAlarmCountByFilter, shallowEqual));
  return <FilterChips alarmCounts={alarmCounts} {...props} />;
}
