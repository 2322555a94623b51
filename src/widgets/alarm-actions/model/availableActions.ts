import { isAwaitingResponse, type AlarmActionType, type AlarmView } from '../../../entities/alarm';

/** The actions that the user can take now, the most likely first. */
export function getAvailableActions(alarm: AlarmView): AlarmActionType[] {
  if (alarm.state === 'cleared' || alarm.pendingActionType === 'resolve') return [];
  if (isAwaitingResponse(alarm)) return ['ack', 'reject'];
  if (alarm.ownResponse !== 'acknowledged') return ['ack'];
  if (alarm.responseMode === 'none') return [];
  return alarm.canResolve ? ['resolve', 'requestHelp', 'withdraw'] : ['requestHelp', 'withdraw'];
}

export const ACTION_LABEL_KEYS = {
  ack: 'alarms.action.acknowledge',
  reject: 'alarms.action.reject',
  withdraw: 'alarms.action.withdraw',
  requestHelp: 'alarms.action.requestHelp',
  resolve: 'alarms.action.resolve',
} as const;
