import { isSameDay } from 'date-fns/isSameDay';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiSchemas } from '../../../shared/api';
import { formatDate } from '../../../shared/i18n';
import { useDevice } from '../../../shared/store';
import { BusyIndicator, Gutter, LogLine, SectionLabel, Typography } from '../../../shared/ui';
import { describeEntry } from '../lib/describeEntry';

export type TimelineRow = ApiSchemas['TimelineEntry'] & { isPendingSync?: boolean };

interface TimelineProps {
  entries: readonly TimelineRow[];
  /** Whether the server's entries are among `entries`. */
  status: 'loading' | 'loaded' | 'unavailable';
}

function TimelineLine({ entry }: { entry: TimelineRow }) {
  const { t } = useTranslation();
  const isComment = entry.type === 'commented';
  return (
    <LogLine time={entry.occurredAt}>
      <Typography variant={isComment ? 'smallBold' : 'small'}>{describeEntry(t, entry)}</Typography>
      {entry.text ? `${isComment ? '' : ':'} ${entry.text}` : null}
      {entry.isPendingSync && (
        <Typography variant="small" tone="secondary">
          {` · ${t('common.pendingSync')}`}
        </Typography>
      )}
    </LogLine>
  );
}

export function Timeline({ entries, status }: TimelineProps) {
  const { t, i18n } = useTranslation();
  const nowMs = useDevice().clock.getNowMs();
  return (
    <>
      <SectionLabel label={t('alarms.timeline.title')} />
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {!isSameDay(entry.occurredAt, entries[index - 1]?.occurredAt ?? nowMs) && (
            <Typography variant="meta" tone="secondary" isCentered>
              {`── ${formatDate(i18n.language, entry.occurredAt)} ──`}
            </Typography>
          )}
          <TimelineLine entry={entry} />
        </Fragment>
      ))}
      <Gutter>
        {status === 'loading' && <BusyIndicator />}
        {status === 'unavailable' && (
          <Typography variant="small" tone="secondary">
            {t('alarms.timeline.unavailable')}
          </Typography>
        )}
      </Gutter>
    </>
  );
}
