import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectActiveAlarms } from '../../../entities/alarm';
import type { RecordListProps } from '../../../shared/navigation';
import { EmptyState, LimitedFontScale, Notice } from '../../../shared/ui';
import { useHeldSelector } from '../model/heldState';
import {
  selectFilteredAlarms,
  selectHiddenUnansweredCount,
  type TypeFilter,
} from '../model/typeFilter';
import { AlarmList } from './AlarmList';
import { EmptyInbox } from './EmptyInbox';
import { TypeFilterBar } from './TypeFilterBar';

interface FilteredAlarmsProps extends RecordListProps {
  onPressChange(isPressed: boolean): void;
}

export function FilteredAlarms(listProps: FilteredAlarmsProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TypeFilter>('all');
  const hasAlarms = useHeldSelector(state => selectActiveAlarms(state).length > 0);
  const hasMatches = useHeldSelector(state => selectFilteredAlarms(state, filter).length > 0);
  const hiddenCount = useHeldSelector(state => selectHiddenUnansweredCount(state, filter));
  const showAllAlarms = () => setFilter('all');

  if (!hasAlarms) return <EmptyInbox />;
  return (
    <>
      <TypeFilterBar filter={filter} onChange={setFilter} />
      {hiddenCount > 0 && (
        <LimitedFontScale>
          <Notice
            icon="filter"
            title={t('alarms.inbox.hiddenUnanswered', { count: hiddenCount })}
            onPress={showAllAlarms}
          />
        </LimitedFontScale>
      )}
      {hasMatches ? (
        <AlarmList filter={filter} {...listProps} />
      ) : (
        <EmptyState
          icon="filter"
          title={t('alarms.inbox.emptyFilter')}
          action={{ label: t('alarms.inbox.showAll'), onPress: showAllAlarms }}
        />
      )}
    </>
  );
}
