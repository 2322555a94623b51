import { createSelector } from '@reduxjs/toolkit';
import {
  getAlarmKey,
  isAwaitingResponse,
  selectActiveAlarms,
  type Alarm,
  type AlarmViewsState,
} from '../../../entities/alarm';
import { selectSettings, type SettingsRootState } from '../../../entities/settings';
import type { SoundRulesState } from '../../../entities/sound-rule';
import type { SystemsState } from '../../../entities/system';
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

// Oldest first, unlike the inbox: a new alarm of equal priority must not replace the one on screen.
function compareByUrgency(first: Alarm, second: Alarm): number {
  return (
    first.priority - second.priority || Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Unanswered alarms and information alarms, most urgent first. */
export const selectSignalledAlarms = createSelector([selectActiveAlarms], alarms =>
  alarms
    .filter(alarm => alarm.state === 'new' || alarm.state === 'escalated')
    .sort(compareByUrgency),
);

export const selectFullScreenAlarms = createSelector([selectSignalledAlarms], alarms =>
  alarms.filter(isFullScreenAlarm),
);

/** The queue of the incoming alarm screen. */
export const selectIncomingAlarms = createSelector(
  [selectFullScreenAlarms, (state: AnnunciationState) => state.annunciation.dismissedKeys],
  (alarms, dismissedKeys) => alarms.filter(alarm => !dismissedKeys.includes(getSignalKey(alarm))),
);

/** The most urgent unanswered alarm that is not silenced. */
export const selectSoundingAlarm = createSelector(
  [selectSignalledAlarms, (state: AnnunciationState) => state.annunciation.silencedKeys],
  (alarms, silencedKeys) =>
    alarms.find(alarm => isAwaitingResponse(alarm) && !silencedKeys.includes(getSignalKey(alarm))),
);

export function selectIsSilenced(state: AnnunciationState, alarm: Alarm): boolean {
  return state.annunciation.silencedKeys.includes(getSignalKey(alarm));
}

export function selectAlarmVolume(state: SettingsRootState, alarm: Alarm): SignalVolume {
  return alarm.priority === 1 ? 'loud' : selectSettings(state).nightVolume;
}
