import { createSelector } from '@reduxjs/toolkit';
import { STABLE_LIST_OPTIONS } from '../../../shared/store';
import { canJoinFlood, findAlarmFloods, type AlarmFlood } from './floods';
import { selectActiveAlarms } from './selectors';
import type { AlarmView } from './types';

// A separate step, so that a safety-critical alarm never waits for the grouping of the others.
const selectFloodCandidates = createSelector(
  [selectActiveAlarms],
  alarms => alarms.filter(canJoinFlood),
  STABLE_LIST_OPTIONS,
);

/** The flood of each active alarm that is part of one. */
export const selectFloodByAlarm = createSelector(
  [selectFloodCandidates],
  (alarms): Map<AlarmView, AlarmFlood<AlarmView>> =>
    new Map(findAlarmFloods(alarms).flatMap(flood => flood.alarms.map(alarm => [alarm, flood]))),
);
