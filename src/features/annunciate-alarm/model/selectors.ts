import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  getAlarmKey,
  isAwaitingResponse,
  selectActiveAlarmsByArrival,
  selectFloodByAlarm,
  type Alarm,
  type AlarmViewsState,
} from '../../../entities/alarm';
import { selectSettings, type SettingsRootState } from '../../../entities/settings';
import type { SoundRulesState } from '../../../entities/sound-rule';
import { selectIsOnDuty, type DutyState, type SystemsState } from '../../../entities/system';
import type { SignalVolume } from '../../../shared/audio';
import { STABLE_LIST_OPTIONS } from '../../../shared/store';
import type { Annunciation } from './annunciationSlice';

export type AnnunciationState = AlarmViewsState &
  SettingsRootState &
  SoundRulesState &
  SystemsState & { annunciation: Annunciation };

const LOWEST_FULL_SCREEN_PRIORITY = 2;

// Each change looks up the key of every signalled alarm.
const getCachedSignalKey = weakMapMemoize(
  (alarm: Alarm) => `${getAlarmKey(alarm)}:${alarm.signalRound}`,
);

/** A phone signals once for each key. */
export function getSignalKey(alarm: Alarm): string {
  return getCachedSignalKey(alarm);
}

export function isFullScreenAlarm(alarm: Alarm): boolean {
  return isAwaitingResponse(alarm) && alarm.priority <= LOWEST_FULL_SCREEN_PRIORITY;
}

const selectOnDutySystemIds = createSelector(
  [(state: DutyState) => state.systems, (state: DutyState) => state.pendingActions],
  (systems, pendingActions) =>
    systems.items.map(({ id }) => id).filter(id => selectIsOnDuty({ systems, pendingActions }, id)),
  STABLE_LIST_OPTIONS,
);

/** Off duty, the user keeps the alarms that they had, but only personal ones signal. */
const selectSignalledAlarmsByArrival = createSelector(
  [selectActiveAlarmsByArrival, selectOnDutySystemIds],
  (alarms, onDutySystemIds) =>
    alarms.filter(
      ({ state, isPersonal, systemId }) =>
        (state === 'new' || state === 'escalated') &&
        (isPersonal || onDutySystemIds.includes(systemId)),
    ),
  STABLE_LIST_OPTIONS,
);

function compareSignalOrder(first: Alarm, second: Alarm): number {
  if (first.priority !== second.priority) return first.priority - second.priority;
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? -1 : 1;
}

/**
 * Unanswered alarms and information alarms by priority. Unlike in the inbox, the oldest comes first,
 * so that a new alarm of equal priority never replaces the one that is sounding and on screen.
 */
export const selectSignalledAlarms = createSelector(
  [selectSignalledAlarmsByArrival],
  // The alarms of one server transaction share createdAt, and the stable sort keeps their order.
  alarms => [...alarms].sort(compareSignalOrder),
);

/** The signalled alarms with each flood reduced to one member, which sounds and shows for all. */
export const selectAnnouncedAlarms = createSelector(
  [selectSignalledAlarms, selectFloodByAlarm],
  (alarms, floodByAlarm) => {
    const representatives = new Map<string, Alarm>();
    for (const alarm of alarms) {
      const flood = floodByAlarm.get(alarm);
      if (!flood) continue;
      const other = representatives.get(flood.key);
      const isPreferred = !other || (!isAwaitingResponse(other) && isAwaitingResponse(alarm));
      if (isPreferred) representatives.set(flood.key, alarm);
    }
    return alarms.filter(alarm => {
      const flood = floodByAlarm.get(alarm);
      return !flood || representatives.get(flood.key) === alarm;
    });
  },
);

export const selectFullScreenAlarms = createSelector([selectSignalledAlarms], alarms =>
  alarms.filter(isFullScreenAlarm),
);

/** The queue of the lock screen, where a flood counts once. */
export const selectLockScreenAlarms = createSelector([selectAnnouncedAlarms], alarms =>
  alarms.filter(isFullScreenAlarm),
);

/** The queue of the incoming alarm screen. */
export const selectIncomingAlarms = createSelector(
  [selectAnnouncedAlarms, (state: AnnunciationState) => state.annunciation.dismissedKeys],
  (alarms, dismissedKeys) =>
    alarms.filter(
      alarm => isFullScreenAlarm(alarm) && !dismissedKeys.includes(getSignalKey(alarm)),
    ),
);

/** The most urgent unanswered alarm that is not silenced. */
export const selectSoundingAlarm = createSelector(
  [selectAnnouncedAlarms, (state: AnnunciationState) => state.annunciation.silencedKeys],
  (alarms, silencedKeys) =>
    alarms.find(alarm => isAwaitingResponse(alarm) && !silencedKeys.includes(getSignalKey(alarm))),
);

export function selectIsSilenced(state: AnnunciationState, alarm: Alarm): boolean {
  return state.annunciation.silencedKeys.includes(getSignalKey(alarm));
}

export function selectAlarmVolume(state: SettingsRootState, alarm: Alarm): SignalVolume {
  return alarm.priority === 1 ? 'loud' : selectSettings(state).nightVolume;
}
