import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ALARM_TYPES, type AlarmType } from '../../../entities/alarm';
import { selectSystems } from '../../../entities/system';
import {
  getTimeBounds,
  useAlarmHistory,
  type DayRange,
  type RangePreset,
} from '../../../features/search-history';
import { SPACING } from '../../../shared/config';
import type { RecordListProps } from '../../../shared/navigation';
import { useClockValue } from '../../../shared/store';
import {
  ChipBar,
  EmptyState,
  LimitedFontScale,
  LoadingState,
  Notice,
  Page,
  SearchField,
  type ChipOption,
} from '../../../shared/ui';
import { HistoryList } from './HistoryList';
import { RangeFilter } from './RangeFilter';

const MAX_QUERY_LENGTH = 200;

export function HistoryScreen(listProps: RecordListProps) {
  const { t } = useTranslation();
  const systems = useSelector(selectSystems).filter(system => !system.user.isGuest);
  const [chosenSystemId, setChosenSystemId] = useState<string>();
  const systemId = (systems.find(({ id }) => id === chosenSystemId) ?? systems[0])?.id ?? '';
  const [query, setQuery] = useState('');
  const [type, setType] = useState<AlarmType | 'all'>('all');
  const [range, setRange] = useState<RangePreset | DayRange>('all');
  const todayMs = useClockValue(nowMs => new Date(nowMs).setHours(0, 0, 0, 0));
  const filter = useMemo(
    () => ({
      query: query.trim(),
      type: type === 'all' ? undefined : type,
      ...getTimeBounds(range, todayMs),
    }),
    [query, type, range, todayMs],
  );
  const history = useAlarmHistory(systemId, filter);
  const hasLoadFailed = history.status === 'failed' && history.isFromCache;
  const typeOptions: ChipOption<AlarmType | 'all'>[] = [
    { value: 'all', label: t('history.allTypes') },
    ...ALARM_TYPES.map(value => ({ value, label: t(`alarms.type.${value}`) })),
  ];

  function clearFilters() {
    setQuery('');
    setType('all');
    setRange('all');
  }

  function renderEmptyState() {
    if (history.status === 'loading') return <LoadingState />;
    if (hasLoadFailed) {
      return (
        <EmptyState
          icon="warning"
          title={t('history.loadFailed')}
          description={t('history.loadFailedAdvice')}
          action={{ label: t('common.retry'), onPress: history.loadNextPage }}
        />
      );
    }
    return filter.query || filter.type || filter.from ? (
      <EmptyState
        icon="search"
        title={t('history.noMatch')}
        action={{ label: t('history.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="history"
        title={t('history.empty')}
        description={t('history.emptyDescription')}
      />
    );
  }

  return (
    <Page title={t('history.title')}>
      <View style={styles.search}>
        <SearchField
          label={t('history.search')}
          value={query}
          onChangeText={text => setQuery(text.slice(0, MAX_QUERY_LENGTH))}
        />
      </View>
      {systems.length > 1 && (
        <ChipBar
          options={systems.map(({ id, profile }) => ({ value: id, label: profile.name }))}
          selectedValue={systemId}
          onSelect={setChosenSystemId}
        />
      )}
      <RangeFilter range={range} todayMs={todayMs} onChange={setRange} />
      <ChipBar options={typeOptions} selectedValue={type} onSelect={setType} />
      <LimitedFontScale>
        {history.status === 'offline' && (
          <Notice
            icon="offline"
            title={t('history.offline')}
            description={t('history.offlineDescription')}
          />
        )}
        {hasLoadFailed && history.alarms.length > 0 && (
          <Notice
            icon="warning"
            title={t('history.loadFailed')}
            description={t('history.loadFailedDescription')}
            onPress={history.loadNextPage}
          />
        )}
      </LimitedFontScale>
      {history.alarms.length === 0 ? (
        renderEmptyState()
      ) : (
        <HistoryList
          key={JSON.stringify([systemId, filter])}
          history={history}
          query={filter.query}
          todayMs={todayMs}
          {...listProps}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
