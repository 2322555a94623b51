import { useTranslation } from 'react-i18next';
import type { ApiSchemas } from '../../../shared/api';
import { formatDateTime, formatDuration } from '../../../shared/i18n';
import { DetailLine, Gutter, SectionLabel, Typography } from '../../../shared/ui';

export function EarlierAlarms({ history }: { history: ApiSchemas['PointHistory'] }) {
  const { t, i18n } = useTranslation();
  const { earlierAlarms, earlierAlarmCount } = history;
  const unlistedCount = earlierAlarmCount - earlierAlarms.length;
  return (
    <>
      <SectionLabel label={t('building.earlier.title')} />
      {earlierAlarms.map(({ id, createdAt, clearedAt = createdAt, isAcknowledged }) => (
        <DetailLine
          key={id}
          label={formatDateTime(i18n.language, createdAt)}
          value={t(
            isAcknowledged ? 'building.earlier.acknowledged' : 'building.earlier.unanswered',
            {
              duration: formatDuration(t, Date.parse(clearedAt) - Date.parse(createdAt)),
            },
          )}
        />
      ))}
      {(earlierAlarmCount === 0 || unlistedCount > 0) && (
        <Gutter>
          <Typography variant="small" tone="secondary">
            {earlierAlarmCount === 0
              ? t('building.earlier.none')
              : t('building.earlier.more', { count: unlistedCount })}
          </Typography>
        </Gutter>
      )}
    </>
  );
}
