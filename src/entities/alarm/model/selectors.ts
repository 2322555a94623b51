import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { ActionFrame, ApiSchemas } from '../../../shared/api';
import { compareAlarms, overlayPendingActions } from './rules';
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

/** The frames on single alarms that an action stands for, by alarm id. */
const indexAlarmFrames = weakMapMemoize((frame: ActionFrame): Map<string, AlarmActionFrame> => {
  if (isAlarmActionFrame(frame)) return new Map([[frame.alarmId, frame]]);
  if (frame.type !== 'ackAll') return new Map();
  const { actionId, occurredAt } = frame;
  return new Map(
    frame.targets.map(target => [target.alarmId, { type: 'ack', actionId, occurredAt, ...target }]),
  );
});

function getAlarmView(alarm: Alarm, pendingActions: QueuedActions): AlarmView {
  const frames = pendingActions
    .filter(({ systemId }) => systemId === alarm.systemId)
    .flatMap(({ frame }) => indexAlarmFrames(frame).get(alarm.id) ?? []);
  return getCachedView(alarm, ...frames);
}

/** The active alarms of all systems with pending actions applied, by priority and then time. */
export const selectActiveAlarms = createSelector(
  [(state: AlarmViewsState) => state.alarms, (state: AlarmViewsState) => state.pendingActions],
  (alarms, pendingActions) =>
    Object.values(alarms)
      .flatMap(alarmsById => Object.values(alarmsById))
      .filter(alarm => alarm.state !== 'cleared')
      .map(alarm => getAlarmView(alarm, pendingActions))
      .sort(compareAlarms),
);

/** An active or recently cleared alarm with pending actions applied. */
export function selectAlarm(
  state: AlarmViewsState,
  systemId: string,
  alarmId: string,
): AlarmView | undefined {
  const alarm = state.alarms[systemId]?.[alarmId];
  return alarm && getAlarmView(alarm, state.pendingActions);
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
