import type { TFunction } from 'i18next';
import { isAlarmActionFrame } from '../../../entities/alarm';
import type { ActionFrame, ConnectionEvent } from '../../../shared/api';

const ALARM_ACTION_KEYS = {
  ack: 'alarms.action.acknowledge',
  reject: 'alarms.action.reject',
  withdraw: 'alarms.action.withdraw',
  requestHelp: 'alarms.action.requestHelp',
  resolve: 'alarms.action.resolve',
} as const;

export function describeAction(t: TFunction, frame: ActionFrame): string {
  const type: string = frame.type;
  if (isAlarmActionFrame(frame)) return t(ALARM_ACTION_KEYS[frame.type]);
  if (frame.type === 'ackAll') return t('building.flood.acknowledgeAll');
  if (frame.type === 'duty.set') return t(frame.isOnDuty ? 'alarms.duty.on' : 'alarms.duty.off');
  if (type === 'emergency') return t('connection.queue.emergency');
  if (type === 'alarm.raise') return t('tasks.raise.title');
  if (type.startsWith('comment')) return t('connection.queue.comment');
  return t(type.startsWith('task') ? 'connection.queue.task' : 'connection.queue.other');
}

export function describeEvent(t: TFunction, event: ConnectionEvent): string {
  switch (event.type) {
    case 'serverConnected':
      return t(`connection.log.${event.role}Connected`);
    case 'serverDown':
      return t(`connection.log.${event.role}Down`);
    case 'handedOver':
      return t('connection.log.handedOver', {
        from: t(`connection.network.${event.from}`),
        to: t(`connection.network.${event.to}`),
        seconds: Math.ceil(event.durationMs / 100) / 10,
      });
    default:
      return t(`connection.log.${event.type}`);
  }
}
