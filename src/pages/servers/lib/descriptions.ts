import type { ParseKeys, TFunction } from 'i18next';
import type { ActionFrame, ConnectionEvent } from '../../../shared/api';

const ACTION_KEYS: Partial<Record<ActionFrame['type'], ParseKeys>> = {
  ack: 'alarms.action.acknowledge',
  ackAll: 'building.flood.acknowledgeAll',
  reject: 'alarms.action.reject',
  withdraw: 'alarms.action.withdraw',
  requestHelp: 'alarms.action.requestHelp',
  resolve: 'alarms.action.resolve',
  'alarm.raise': 'connection.queue.raisedAlarm',
  'call.report': 'connection.queue.call',
  'comment.add': 'connection.queue.comment',
  emergency: 'connection.queue.emergency',
  'emergency.cancel': 'connection.queue.emergencyCancel',
  'loneWorker.checkIn': 'connection.queue.loneWorker',
  'loneWorker.stop': 'connection.queue.loneWorker',
  'task.launch': 'connection.queue.task',
  'task.transition': 'connection.queue.task',
};

export function describeAction(t: TFunction, frame: ActionFrame): string {
  if (frame.type === 'duty.set') return t(frame.isOnDuty ? 'alarms.duty.on' : 'alarms.duty.off');
  return t(ACTION_KEYS[frame.type] ?? 'connection.queue.other');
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
