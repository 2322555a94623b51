import { createSelector } from '@reduxjs/toolkit';
import {
  getAlarmKey,
  isAwaitingResponse,
  selectActiveAlarms,
  selectFloodByAlarm,
  type Alarm,
  type AlarmViewsState,
} from '../../../entities/alarm';
import { selectSettings, type SettingsRootState } from '../../../entities/settings';
import type { SoundRulesState } from '../../../entities/sound-rule';
import { selectIsOnDuty, type DutyState, type SystemsState } from '../../../entities/system';
import type { SignalVolume } from '../../../shared/audio';
import type { Annunciation } from './annunciationSlice';

export type AnnunciationState = AlarmViewsState &
  SettingsRootState &
  SoundRulesState &
  SystemsState & { annunciation: Annunciation };

const LOWEST_FULL_SCREEN_PRIORITY = 2;

/** A phone signals once for each key. */
export function getSignalKey(alarm: Alarm): string {
  return `${getAlarmKey(alarm)}:${alarm.signalRound}`;
}

export function isFullScreenAlarm(alarm: Alarm): boolean {
  return isAwaitingResponse(alarm) && alarm.priority <= LOWEST_FULL_SCREEN_PRIORITY;
}

const selectOnDutySystemIds = createSelector(
  [(state: DutyState) => state.systems, (state: DutyState) => state.pendingActions],
  (systems, pendingActions) =>
    systems.items.map(({ id }) => id).filter(id => selectIsOnDuty({ systems, pendingActions }, id)),
  { memoizeOptions: { resultEqualityCheck: (first, second) => first.join() === second.join() } },
);

/**
 * Unanswered alarms and information alarms by priority. Unlike in the inbox, the oldest comes first,
 * so that a new alarm of equal priority never replaces the one that is sounding and on screen.
 * Off duty, the user keeps the alarms that they had, but only personal ones signal.
 */
export const selectSignalledAlarms = createSelector(
  [selectActiveAlarms, (state: AlarmViewsState) => state.alarms, selectOnDutySystemIds],
  (alarms, alarmsBySystemId, onDutySystemIds) => {
    // The alarms of one server transaction share createdAt. The store keeps their arrival order.
    const storedIds = Object.values(alarmsBySystemId).flatMap(Object.keys);
    const indexesById = new Map(storedIds.map((id, index) => [id, index]));
    return alarms
      .filter(alarm => alarm.state === 'new' || alarm.state === 'escalated')
      .filter(alarm => alarm.isPersonal || onDutySystemIds.includes(alarm.systemId))
      .map(alarm => ({
        alarm,
        timeMs: Date.parse(alarm.createdAt),
        index: indexesById.get(alarm.id) ?? 0,
      }))
      .sort(
        (first, second) =>
          first.alarm.priority - second.alarm.priority ||
          first.timeMs - second.timeMs ||
          first.index - second.index,
      )
      .map(({ alarm }) => alarm);
  },
);

/** The signalled alarms with each flood reduced to one member, which sounds and shows for all. */
export const selectAnnouncedAlarms = createSelector(
  [selectSignalledAlarms, selectFloodByAlarm],
  (alarms, floodByAlarm) => {
    const representatives = new Map<string, Alarm>();
    for (const alarm of [...alarms.filter(isAwaitingResponse), ...alarms]) {
      const flood = floodByAlarm.get(alarm);
      if (flood && !representatives.has(flood.key)) representatives.set(flood.key, alarm);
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
