import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveAlarms, selectFloodByAlarm } from '../../../entities/alarm';
import { selectIsGuest } from '../../../entities/system';
import { SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import {
  ChipBar,
  EmptyState,
  IconButton,
  LimitedFontScale,
  Notice,
  Page,
  useHeldValue,
} from '../../../shared/ui';
import { ConnectionLine, OfflineBanner } from '../../../widgets/connection-status';
import { DutyButton } from '../../../widgets/duty-status';
import { RaiseAlarmButton, RaisedAlarmStatus } from '../../../widgets/raise-alarm';
import { useTypeFilter } from '../model/useTypeFilter';
import { AlarmList } from './AlarmList';
import { EmptyInbox } from './EmptyInbox';

export function AlarmInboxScreen({ selectedId, onSelect }: RecordListProps) {
  const { t } = useTranslation();
  const isGuest = useSelector(selectIsGuest);
  const navigation = useNavigation();
  const [isRowPressed, setIsRowPressed] = useState(false);
  // Changes wait while a finger is down, so that the pressed row does not move.
  const alarms = useHeldValue(useSelector(selectActiveAlarms), isRowPressed);
  const floodByAlarm = useHeldValue(useSelector(selectFloodByAlarm), isRowPressed);
  const filter = useTypeFilter(alarms);
  const showAllAlarms = () => filter.selectFilter('all');

  return (
    <Page
      title={t('alarms.inbox.title')}
      headerActions={
        !isGuest && (
          <>
            <RaiseAlarmButton />
            <IconButton
              icon="archive"
              label={t('building.shelving.open')}
              onPress={() => navigation.navigate('ShelvedPoints')}
            />
            <IconButton
              icon="history"
              label={t('history.title')}
              onPress={() => navigation.navigate('History')}
            />
          </>
        )
      }
    >
      <View style={styles.statusLine}>
        <LimitedFontScale>
          <ConnectionLine />
          {!isGuest && <DutyButton />}
        </LimitedFontScale>
      </View>
      <OfflineBanner isHeld={isRowPressed} />
      <RaisedAlarmStatus />
      {alarms.length === 0 ? (
        <EmptyInbox />
      ) : (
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
              onPressChange={setIsRowPressed}
            />
          )}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
