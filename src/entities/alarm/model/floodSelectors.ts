import { createSelector } from '@reduxjs/toolkit';
import { groupAlarmFloods, type AlarmFlood } from './floods';
import { selectActiveAlarms } from './selectors';
import type { AlarmView } from './types';

/** The flood of each active alarm that is part of one. */
export const selectFloodByAlarm = createSelector(
  [selectActiveAlarms],
  (alarms): Map<AlarmView, AlarmFlood<AlarmView>> =>
    new Map(
      groupAlarmFloods(alarms).floods.flatMap(flood => flood.alarms.map(alarm => [alarm, flood])),
    ),
);
