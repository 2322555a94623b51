import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { AlarmView } from '../../../entities/alarm';
import { selectSystem, type SystemsState } from '../../../entities/system';
import { Gutter, ListRow, RowDisc, SectionLabel, Typography } from '../../../shared/ui';
import { ResponderCallButton } from './CallButtons';

export function AlarmResponders({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const userId = useSelector((state: SystemsState) => selectSystem(state, alarm.systemId)?.user.id);
  const { responders, responderCount, requiredResponderCount: requiredCount } = alarm;
  if (responderCount === 0) return null;

  const activeLabel =
    responderCount < requiredCount
      ? t('alarms.responderProgress', { responderCount, requiredCount })
      : t('alarms.detail.responding');
  const unlistedCount = responderCount - responders.length;
  return (
    <>
      <SectionLabel
        label={alarm.state === 'cleared' ? t('alarms.detail.responded') : activeLabel}
      />
      {responders.map(responder => (
        <ListRow
          key={responder.id}
          leading={<RowDisc name={responder.name} size={36} />}
          title={responder.id === userId ? t('alarms.responders.you') : responder.name}
          trailing={<ResponderCallButton alarm={alarm} responder={responder} />}
        />
      ))}
      {unlistedCount > 0 && (
        <Gutter>
          <Typography variant="small" tone="secondary">
            {t('alarms.detail.moreResponders', { count: unlistedCount })}
          </Typography>
        </Gutter>
      )}
    </>
  );
}
