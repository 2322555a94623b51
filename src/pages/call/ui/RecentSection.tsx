import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  callHistoryCleared,
  getCallOutcome,
  missedCallsSeen,
  selectCallRecords,
  selectUnseenMissedCount,
} from '../../../entities/call';
import { SPACING } from '../../../shared/config';
import { formatDate } from '../../../shared/i18n';
import { useAppDispatch, useClockValue, useDevice } from '../../../shared/store';
import { ChipBar, EmptyState, IconButton, SectionLabel, useConfirmation } from '../../../shared/ui';
import { listRecentCalls } from '../model/listItems';
import { RecentRow } from './RecentRow';

const FILTERS = ['all', 'missed'] as const;

function DayHeading({ timeMs }: { timeMs: number }) {
  const { t, i18n } = useTranslation();
  const dayCount = useClockValue(nowMs => differenceInCalendarDays(nowMs, timeMs));
  const relativeLabel = [t('calls.recent.today'), t('calls.recent.yesterday')][dayCount];
  return <SectionLabel label={relativeLabel ?? formatDate(i18n.language, timeMs)} />;
}

/** A call that is missed while the app is in the background stays unseen until the user returns. */
function useMarkMissedCallsSeen(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useDevice();
  const isFocused = useIsFocused();
  const hasUnseenCalls = useSelector(selectUnseenMissedCount) > 0;
  useEffect(() => {
    if (!isFocused || !hasUnseenCalls) return;
    const markSeen = (isInForeground: boolean) => isInForeground && dispatch(missedCallsSeen());
    markSeen(appLifecycle.isInForeground());
    return appLifecycle.subscribe(markSeen);
  }, [appLifecycle, dispatch, hasUnseenCalls, isFocused]);
}

export function RecentSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const records = useSelector(selectCallRecords);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const items = useMemo(
    () =>
      listRecentCalls(
        records.filter(record => filter === 'all' || getCallOutcome(record) === 'missed'),
      ),
    [filter, records],
  );
  useMarkMissedCallsSeen();

  async function clearHistory() {
    const isConfirmed = await requestConfirmation({
      title: t('calls.recent.clearTitle'),
      message: t('calls.recent.clearMessage'),
      confirmLabel: t('calls.recent.clearConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(callHistoryCleared());
  }

  if (records.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('calls.recent.emptyTitle')}
        description={t('calls.recent.emptyDescription')}
      />
    );
  }
  return (
    <>
      <View style={styles.toolbar}>
        <ChipBar
          options={FILTERS.map(value => ({ value, label: t(`calls.recent.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
        <IconButton
          icon="trash"
          iconSize={22}
          label={t('calls.recent.clear')}
          onPress={clearHistory}
        />
      </View>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon="check" title={t('calls.recent.noMissedTitle')} />}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <DayHeading timeMs={item.timeMs} />
          ) : (
            <RecentRow record={item.record} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: SPACING.sm },
});
