import { useTranslation } from 'react-i18next';
import { describeRoom } from '../../../entities/alarm';
import { useServerClockValue } from '../../../entities/system';
import type { PositionFix } from '../../../features/protect-lone-worker';
import { formatDuration } from '../../../shared/i18n';
import { ListRow, RowDisc } from '../../../shared/ui';

interface PositionRowProps {
  systemId: string;
  fix: PositionFix | undefined;
  /** Shown while there is no fix. */
  emptyText: string;
  /** Aligns the row with neighbours that start with a disc. */
  hasDisc?: boolean;
}

/** The room, source, accuracy and age of a fix. */
export function PositionRow({ systemId, fix, emptyText, hasDisc }: PositionRowProps) {
  const { t } = useTranslation();
  const summary = useServerClockValue(
    systemId,
    nowMs =>
      fix &&
      t('loneWorker.position.summary', {
        source: t(`loneWorker.position.${fix.source}`),
        accuracyM: Math.round(fix.accuracyM),
        age: formatDuration(t, fix.measuredAt ? nowMs - Date.parse(fix.measuredAt) : 0),
      }),
  );
  return (
    <ListRow
      icon="locationPin"
      leading={hasDisc ? <RowDisc icon="locationPin" /> : undefined}
      title={(fix && describeRoom(t, fix)) ?? t('loneWorker.position.title')}
      subtitle={summary ?? emptyText}
    />
  );
}
