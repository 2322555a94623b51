import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAreAllSystemsOnline, selectSystems } from '../../../entities/system';
import { describeShelvingError, loadShelvings } from '../../../features/shelve-point';
import { useAppDispatch, useClockValue, useRemoteData } from '../../../shared/store';
import {
  EmptyState,
  Gutter,
  LoadingState,
  Notice,
  Page,
  SectionLabel,
  Typography,
} from '../../../shared/ui';
import { ActiveShelvingRow, EndedShelvingRow } from './ShelvingRows';

const POLL_INTERVAL_MS = 15_000;

/** Merges the shelvings of all systems. One that is unreachable does not hide the others. */
function useShelvings() {
  const dispatch = useAppDispatch();
  const systems = useSelector(selectSystems);
  const isOnline = useSelector(selectAreAllSystemsOnline);
  const pollIndex = useClockValue(nowMs => Math.floor(nowMs / POLL_INTERVAL_MS));
  const [reloadCount, setReloadCount] = useState(0);
  const { data: results } = useRemoteData(
    () => Promise.allSettled(systems.map(system => dispatch(loadShelvings(system.id)))),
    [isOnline, pollIndex, reloadCount].join(),
  );
  const lists = results?.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
  return {
    isLoading: !results,
    active: lists?.flatMap(list => list.active) ?? [],
    ended: lists?.flatMap(list => list.ended) ?? [],
    failure: results?.find(result => result.status === 'rejected'),
    reload: () => setReloadCount(count => count + 1),
  };
}

export function ShelvedPointsScreen() {
  const { t } = useTranslation();
  const { isLoading, active, ended, failure, reload } = useShelvings();
  const title = t('building.shelving.title');
  const failureText = failure && {
    title: t('building.shelving.loadFailed'),
    description: describeShelvingError(t, failure.reason),
  };

  if (active.length + ended.length === 0) {
    const emptyState = failureText ? (
      <EmptyState
        icon="offline"
        {...failureText}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    ) : (
      <EmptyState
        icon="archive"
        title={t('building.shelving.empty')}
        description={t('building.shelving.emptyDescription')}
      />
    );
    return <Page title={title}>{isLoading ? <LoadingState /> : emptyState}</Page>;
  }

  return (
    <Page title={title} isScrollable>
      {failureText && <Notice icon="offline" {...failureText} onPress={reload} />}
      <SectionLabel label={t('building.shelving.active')} />
      {active.map(shelving => (
        <ActiveShelvingRow key={shelving.id} shelving={shelving} onEnded={reload} />
      ))}
      {active.length === 0 && (
        <Gutter>
          <Typography variant="small" tone="secondary">
            {t('building.shelving.noneActive')}
          </Typography>
        </Gutter>
      )}
      {ended.length > 0 && <SectionLabel label={t('building.shelving.ended')} />}
      {ended.map(shelving => (
        <EndedShelvingRow key={shelving.id} shelving={shelving} />
      ))}
    </Page>
  );
}
