import { FlashList } from '@shopify/flash-list';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { useAlarmHistory } from '../../../features/search-history';
import { SIZES } from '../../../shared/config';
import { formatDate } from '../../../shared/i18n';
import type { RecordListProps } from '../../../shared/navigation';
import { BusyIndicator, ListRow, SectionLabel } from '../../../shared/ui';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps extends RecordListProps {
  history: ReturnType<typeof useAlarmHistory>;
  query: string;
  todayMs: number;
}

export function HistoryList({ history, query, todayMs, selectedId, onSelect }: HistoryListProps) {
  const { t, i18n } = useTranslation();
  const { alarms, status, isFromCache, loadNextPage, reloadPages } = history;

  function describeDay(time: string): string {
    const dayCount = differenceInCalendarDays(todayMs, time);
    if (dayCount === 0) return t('history.today');
    return dayCount === 1 ? t('history.yesterday') : formatDate(i18n.language, time);
  }

  return (
    <FlashList
      data={alarms}
      keyExtractor={alarm => alarm.id}
      renderItem={({ item: alarm, index }) => (
        <>
          {!isSameDay(alarm.createdAt, alarms[index - 1]?.createdAt ?? 0) && (
            <SectionLabel label={describeDay(alarm.createdAt)} />
          )}
          <HistoryRow
            alarm={alarm}
            query={query}
            isSelected={alarm.id === selectedId}
            onSelect={onSelect}
          />
        </>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={false}
      onRefresh={reloadPages}
      onEndReached={() => status === 'partial' && loadNextPage()}
      ListFooterComponent={
        <>
          {status === 'loading' && (
            <View style={styles.loadingRow}>
              <BusyIndicator />
            </View>
          )}
          {status === 'failed' && !isFromCache && (
            <ListRow
              icon="reload"
              title={t('history.moreFailed')}
              subtitle={t('common.retry')}
              onPress={loadNextPage}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  loadingRow: { height: SIZES.button, justifyContent: 'center' },
});
