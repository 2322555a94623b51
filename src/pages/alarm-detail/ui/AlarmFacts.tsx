import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import type { AlarmView } from '../../../entities/alarm';
import { selectSystemLabel, type SystemsState } from '../../../entities/system';
import { DetailLine, SectionLabel } from '../../../shared/ui';
import { getAlarmSource } from '../model/getAlarmSource';

export function AlarmFacts({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const systemLabel = useSelector((state: SystemsState) =>
    selectSystemLabel(state, alarm.systemId),
  );
  const facts = [
    { label: t('alarms.detail.system'), value: systemLabel },
    { label: t('alarms.detail.source'), value: getAlarmSource(t, alarm) },
    { label: t('building.equipment'), value: alarm.details?.plant?.equipment },
    {
      label: t('building.repeats'),
      value: alarm.repeatCount > 0 && t('building.repeatCount', { count: alarm.repeatCount }),
    },
    { label: t('alarms.detail.terminal'), value: alarm.bedTerminal },
    { label: t('alarms.detail.next'), value: alarm.escalation?.nextGroupNames.join(', ') },
  ];
  return (
    <>
      <SectionLabel label={t('alarms.detail.details')} />
      {facts.map(({ label, value }) =>
        value ? <DetailLine key={label} label={label} value={value} /> : null,
      )}
    </>
  );
}
