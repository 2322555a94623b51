import type { ApiSchemas } from '../../../shared/api';
import type { Alarm, AlarmView } from './types';

type AlarmActionFrame = ApiSchemas['AlarmActionFrame'];

/** Whether the user still has to answer. An information alarm needs no answer. */
export function isAwaitingResponse(
  alarm: Pick<ApiSchemas['Alarm'], 'state' | 'responseMode'>,
): boolean {
  return alarm.responseMode !== 'none' && (alarm.state === 'new' || alarm.state === 'escalated');
}

/** Identifies an alarm across systems. */
export function getAlarmKey(alarm: Pick<Alarm, 'systemId' | 'id'>): string {
  return `${alarm.systemId}:${alarm.id}`;
}

/** Orders by priority, and then newest first by the server's time. */
export function compareAlarms(first: Alarm, second: Alarm): number {
  if (first.priority !== second.priority) return first.priority - second.priority;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? -1 : 1;
}

function applyAction(alarm: Alarm, frame: AlarmActionFrame): Alarm {
  // A response counts for one round, so a later round signals again.
  if (alarm.state === 'cleared' || frame.signalRound !== alarm.signalRound) return alarm;
  switch (frame.type) {
    case 'ack':
      return { ...alarm, state: 'acknowledged', ownResponse: 'acknowledged' };
    case 'reject':
    case 'withdraw':
      return { ...alarm, state: 'rejected', ownResponse: 'rejected' };
    case 'resolve':
      // Only the server clears, so the alarm stays in the inbox, silenced.
      return { ...alarm, state: 'acknowledged' };
    case 'requestHelp':
      return alarm;
  }
}

export function overlayPendingActions(alarm: Alarm, ...frames: AlarmActionFrame[]): AlarmView {
  return {
    ...frames.reduce(applyAction, alarm),
    isPendingSync: frames.length > 0,
    pendingActionType: frames.at(-1)?.type,
  };
}
