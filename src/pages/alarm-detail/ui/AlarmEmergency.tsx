import { useTranslation } from 'react-i18next';
import type { AlarmView } from '../../../entities/alarm';
import { startCall } from '../../../features/start-call';
import { formatTime } from '../../../shared/i18n';
import { useAppDispatch } from '../../../shared/store';
import { IconButton, ListRow, Notice, RowDisc, SectionLabel } from '../../../shared/ui';
import { PositionRow } from '../../../widgets/lone-worker';

/** The worker behind a lone worker emergency. */
export function AlarmEmergency({ alarm }: { alarm: AlarmView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!alarm.details?.emergency) return null;

  const { id: alarmId, systemId } = alarm;
  const { worker, fix, batteryLevel, lastCheckInAt } = alarm.details.emergency;
  const { name, extension: number } = worker;
  const isActive = alarm.state !== 'cleared';
  return (
    <>
      {lastCheckInAt && isActive && (
        <Notice
          icon="stopwatch"
          title={t('loneWorker.responder.lateCheckIn.title', { time: formatTime(lastCheckInAt) })}
          description={t('loneWorker.responder.lateCheckIn.description')}
        />
      )}
      <SectionLabel label={t('loneWorker.sections.loneWorker')} />
      <ListRow
        leading={<RowDisc name={name} />}
        title={name}
        subtitle={
          batteryLevel === undefined
            ? undefined
            : t('loneWorker.responder.battery', { percent: Math.round(batteryLevel * 100) })
        }
        trailing={
          number ? (
            <IconButton
              isTrailing
              icon="phone"
              label={t('loneWorker.responder.call', { name })}
              onPress={() =>
                dispatch(startCall({ number, name, systemId, alarmId, kind: 'person' }))
              }
            />
          ) : undefined
        }
      />
      {(fix ?? isActive) && (
        <PositionRow
          systemId={systemId}
          fix={fix}
          hasDisc
          emptyText={t('loneWorker.responder.noPosition')}
        />
      )}
    </>
  );
}
