import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectConnectionLog,
  selectSystemLabel,
  type ConnectionLogEntry,
  type SystemsState,
} from '../../../entities/system';
import { Gutter, LogLine, SectionLabel, Typography } from '../../../shared/ui';
import { describeEvent } from '../lib/descriptions';

function ConnectionLogLine({ systemId, occurredAtMs, event }: ConnectionLogEntry) {
  const { t } = useTranslation();
  const systemLabel = useSelector((state: SystemsState) => selectSystemLabel(state, systemId));
  return (
    <LogLine time={occurredAtMs}>
      {describeEvent(t, event)}
      {systemLabel ? (
        <Typography variant="meta" tone="secondary">{`\n${systemLabel}`}</Typography>
      ) : null}
    </LogLine>
  );
}

export function ConnectionLog() {
  const { t } = useTranslation();
  const entries = useSelector(selectConnectionLog);
  return (
    <>
      <SectionLabel label={t('connection.log.title')} />
      {entries.map(entry => (
        <ConnectionLogLine key={entry.id} {...entry} />
      ))}
      {entries.length === 0 && (
        <Gutter>
          <Typography variant="small" tone="secondary">
            {t('connection.log.empty')}
          </Typography>
        </Gutter>
      )}
    </>
  );
}
