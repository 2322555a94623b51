import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { ActionFrame, ApiSchemas } from '../../../shared/api';
import { createIncrementalSort } from './incrementalSort';
import { compareAlarms, getAlarmKey, overlayPendingActions } from './rules';
import type { Alarm, AlarmActionType, AlarmsState, AlarmView } from './types';

type AlarmActionFrame = ApiSchemas['AlarmActionFrame'];
type QueuedActions = { systemId: string; frame: ActionFrame }[];

export interface AlarmViewsState extends AlarmsState {
  pendingActions: QueuedActions;
}

const ALARM_ACTION_TYPES: string[] = [
  'ack',
  'reject',
  'withdraw',
  'requestHelp',
  'resolve',
] satisfies AlarmActionType[];

export function isAlarmActionFrame(frame: ActionFrame): frame is AlarmActionFrame {
  return ALARM_ACTION_TYPES.includes(frame.type);
}

// Keyed by the identity of the record and the frames, so that an unchanged row keeps its object.
const getCachedView = weakMapMemoize(overlayPendingActions);

/** The frames on single alarms that an action stands for. */
const listAlarmFrames = weakMapMemoize((frame: ActionFrame): AlarmActionFrame[] => {
  if (isAlarmActionFrame(frame)) return [frame];
  if (frame.type !== 'ackAll') return [];
  const { actionId, occurredAt } = frame;
  return frame.targets.map(target => ({ type: 'ack', actionId, occurredAt, ...target }));
});

/** The pending frames of each alarm in queue order, by alarm key. */
const selectPendingFrames = createSelector(
  [(state: AlarmViewsState) => state.pendingActions],
  pendingActions => {
    const framesByKey = new Map<string, AlarmActionFrame[]>();
    for (const { systemId, frame } of pendingActions) {
      for (const alarmFrame of listAlarmFrames(frame)) {
        const key = getAlarmKey({ systemId, id: alarmFrame.alarmId });
        framesByKey.set(key, [...(framesByKey.get(key) ?? []), alarmFrame]);
      }
    }
    return framesByKey;
  },
);

function getAlarmView(alarm: Alarm, framesByKey: Map<string, AlarmActionFrame[]>): AlarmView {
  const frames = framesByKey.size > 0 && framesByKey.get(getAlarmKey(alarm));
  return frames ? getCachedView(alarm, ...frames) : getCachedView(alarm);
}

/** The active alarms with pending actions applied, each system's in the order of their arrival. */
export const selectActiveAlarmsByArrival = createSelector(
  [(state: AlarmViewsState) => state.alarms, selectPendingFrames],
  (alarms, framesByKey) =>
    Object.values(alarms)
      .flatMap(alarmsById => Object.values(alarmsById))
      .filter(alarm => alarm.state !== 'cleared')
      .map(alarm => getAlarmView(alarm, framesByKey)),
);

/** The active alarms of all systems with pending actions applied, by priority and then time. */
export const selectActiveAlarms = createSelector(
  [selectActiveAlarmsByArrival],
  createIncrementalSort<AlarmView>(compareAlarms),
);

/** An active or recently cleared alarm with pending actions applied. */
export function selectAlarm(
  state: AlarmViewsState,
  systemId: string,
  alarmId: string,
): AlarmView | undefined {
  const alarm = state.alarms[systemId]?.[alarmId];
  return alarm && getAlarmView(alarm, selectPendingFrames(state));
}

export function selectActiveAlarmVersions(
  state: AlarmsState,
  systemId: string,
): ApiSchemas['RecordVersions'] {
  return Object.fromEntries(
    Object.values(state.alarms[systemId] ?? {})
      .filter(alarm => alarm.state !== 'cleared')
      .map(alarm => [alarm.id, alarm.version]),
  );
}

/** Counts the acknowledgements that going off duty or signing out would withdraw. */
export function selectAcknowledgedAlarmCount(state: AlarmViewsState, systemId?: string): number {
  return selectActiveAlarms(state).filter(
    alarm => alarm.ownResponse === 'acknowledged' && (!systemId || alarm.systemId === systemId),
  ).length;
}
