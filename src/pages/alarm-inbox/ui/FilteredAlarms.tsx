import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectActiveAlarms, selectFloodByAlarm } from '../../../entities/alarm';
import type { RecordListProps } from '../../../shared/navigation';
import { ChipBar, EmptyState, Notice, useHeldValue } from '../../../shared/ui';
import { useTypeFilter } from '../model/useTypeFilter';
import { AlarmList } from './AlarmList';
import { EmptyInbox } from './EmptyInbox';

interface FilteredAlarmsProps extends RecordListProps {
  isRowPressed: boolean;
  onPressChange(isPressed: boolean): void;
}

/** The only part of the inbox that subscribes to the alarms, so an update skips the header. */
export function FilteredAlarms({
  selectedId,
  onSelect,
  isRowPressed,
  onPressChange,
}: FilteredAlarmsProps) {
  const { t } = useTranslation();
  // Changes wait while a finger is down, so that the pressed row does not move.
  const alarms = useHeldValue(useSelector(selectActiveAlarms), isRowPressed);
  const floodByAlarm = useHeldValue(useSelector(selectFloodByAlarm), isRowPressed);
  const filter = useTypeFilter(alarms);
  const showAllAlarms = () => filter.selectFilter('all');

  if (alarms.length === 0) return <EmptyInbox />;
  return (
    <>
      <ChipBar
        options={filter.options}
        selectedValue={filter.selectedFilter}
        onSelect={filter.selectFilter}
      />
      {filter.hiddenUnansweredCount > 0 && (
        <Notice
          icon="filter"
          title={t('alarms.inbox.hiddenUnanswered', { count: filter.hiddenUnansweredCount })}
          onPress={showAllAlarms}
        />
      )}
      {filter.filteredAlarms.length === 0 ? (
        <EmptyState
          icon="filter"
          title={t('alarms.inbox.emptyFilter')}
          action={{ label: t('alarms.inbox.showAll'), onPress: showAllAlarms }}
        />
      ) : (
        <AlarmList
          alarms={filter.filteredAlarms}
          floodByAlarm={floodByAlarm}
          selectedId={selectedId}
          onSelect={onSelect}
          onPressChange={onPressChange}
        />
      )}
    </>
  );
}
