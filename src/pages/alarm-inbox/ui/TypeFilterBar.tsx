import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ChipBar } from '../../../shared/ui';
import { useHeldSelector } from '../model/heldState';
import { listFilterChoices, selectAlarmCountByFilter, type TypeFilter } from '../model/typeFilter';

interface TypeFilterBarProps {
  filter: TypeFilter;
  onChange(filter: TypeFilter): void;
}

export function TypeFilterBar({ filter, onChange }: TypeFilterBarProps) {
  const { t } = useTranslation();
  const choices = useMemo(() => listFilterChoices(t), [t]);
  const alarmCounts = useHeldSelector(selectAlarmCountByFilter, shallowEqual);
  const options = choices
    .map(choice => ({ ...choice, count: alarmCounts[choice.value] ?? 0 }))
    .filter(({ value, count }) => count > 0 || value === filter);
  return <ChipBar options={options} selectedValue={filter} onSelect={onChange} />;
}
