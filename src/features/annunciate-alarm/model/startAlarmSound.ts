import type { i18n } from 'i18next';
import {
  getAlarmLocation,
  getAlarmTypeName,
  isAwaitingResponse,
  type AlarmView,
} from '../../../entities/alarm';
import { selectSettings } from '../../../entities/settings';
import { selectAlarmSound } from '../../../entities/sound-rule';
import type { Signal } from '../../../shared/audio';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { watchAction, watchLanguage, watchState, type ProcessThunk } from '../../../shared/store';
import { alarmsArrived, alarmSoundFailed, silenceEnded, silenceStarted } from './annunciationSlice';
import {
  getSignalKey,
  selectAlarmVolume,
  selectSoundingAlarm,
  type AnnunciationState,
} from './selectors';
import { SILENCE_DURATION_MS } from './thunks';

/** Index 0 is priority 1. The pauses are within the ranges of IEC 60601-1-8. */
const REPEAT_DELAYS_MS = [2500, 5000, 15_000, 30_000];
const LOWEST_PRIORITY_REPEAT_DELAY_MS = 60_000;
/** Information alarms that arrive within this time of each other share one sound. */
const INFORMATION_WINDOW_MS = 10_000;

function buildSignal(state: AnnunciationState, alarm: AlarmView, { t, language }: i18n): Signal {
  const { loudspeaker } = selectSettings(state);
  const { sound, fileUri } = selectAlarmSound(state, alarm);
  // The message is never spoken, because it can name a patient.
  const text = [getAlarmTypeName(t, alarm), getAlarmLocation(t, alarm)].filter(Boolean).join('. ');
  return {
    priority: alarm.priority,
    sound,
    fileUri,
    volume: selectAlarmVolume(state, alarm),
    stream: loudspeaker || alarm.priority === 1 ? 'alarm' : 'media',
    speech: loudspeaker ? { text, languageTag: language } : undefined,
  };
}

function getRepeatDelayMs({ priority }: AlarmView, { sound, fileUri }: Signal): number {
  // The temporal-three file includes the pause of its 4 s cycle.
  if (sound === 'fire' && !fileUri) return 0;
  return REPEAT_DELAYS_MS[priority - 1] ?? LOWEST_PRIORITY_REPEAT_DELAY_MS;
}

/** Repeats the sound of the most urgent unanswered alarm. */
function startRepeatingSound(): ProcessThunk<AnnunciationState> {
  return (dispatch, getState, { audio, i18n }) => {
    let stopSignal: Unsubscribe | undefined;

    // A string, so that an update that changes nothing audible does not restart the sound.
    function selectSignalIdentity(state: AnnunciationState): string | undefined {
      const alarm = selectSoundingAlarm(state);
      return alarm && JSON.stringify([getSignalKey(alarm), buildSignal(state, alarm, i18n)]);
    }

    function restartSignal() {
      stopSignal?.();
      const alarm = selectSoundingAlarm(getState());
      if (!alarm) return;
      const signal = buildSignal(getState(), alarm, i18n);
      stopSignal = audio.startSignal({
        ...signal,
        repeatDelayMs: getRepeatDelayMs(alarm, signal),
        onPlaybackFailure: () => dispatch(alarmSoundFailed(alarm)),
      });
    }

    restartSignal();
    return combineUnsubscribes(
      dispatch(watchState(selectSignalIdentity, restartSignal)),
      dispatch(watchLanguage(restartSignal)),
      () => stopSignal?.(),
    );
  };
}

/** Sounds once for the arrivals that the repeating sound does not announce. */
function startArrivalSounds(): ProcessThunk<AnnunciationState> {
  return (dispatch, getState, { audio, device, i18n }) => {
    let lastInformation: { priority: number; startedAtMs: number; stop: Unsubscribe } | undefined;

    function playInformation(alarm: AlarmView) {
      const { priority } = alarm;
      const nowMs = device.clock.getMonotonicMs();
      const isCoveredByLastSound =
        lastInformation &&
        lastInformation.priority <= priority &&
        nowMs - lastInformation.startedAtMs < INFORMATION_WINDOW_MS;
      if (isCoveredByLastSound) return;
      lastInformation?.stop();
      const stop = audio.startSignal({
        ...buildSignal(getState(), alarm, i18n),
        onPlaybackFailure: () => dispatch(alarmSoundFailed(alarm)),
      });
      lastInformation = { priority, startedAtMs: nowMs, stop };
    }

    function handleArrivals(alarms: AlarmView[]) {
      const informationAlarm = alarms.find(alarm => !isAwaitingResponse(alarm));
      if (informationAlarm) playInformation(informationAlarm);

      const soundingAlarm = selectSoundingAlarm(getState());
      const isQueuedBehindAnother = soundingAlarm && !alarms.includes(soundingAlarm);
      if (isQueuedBehindAnother && audio.getSignalMode() === 'conference')
        audio.playTone('attention');
    }

    return combineUnsubscribes(
      dispatch(watchAction(alarmsArrived, ({ payload }) => handleArrivals(payload))),
      dispatch(watchAction(silenceStarted, () => lastInformation?.stop())),
      () => lastInformation?.stop(),
    );
  };
}

function startSilenceTimer(): ProcessThunk {
  return (dispatch, _getState, { device }) => {
    let cancelTimer: Unsubscribe | undefined;
    function restartTimer() {
      cancelTimer?.();
      cancelTimer = device.clock.setTimer(SILENCE_DURATION_MS, () => dispatch(silenceEnded()));
    }
    return combineUnsubscribes(dispatch(watchAction(silenceStarted, restartTimer)), () =>
      cancelTimer?.(),
    );
  };
}

export function startAlarmSound(): ProcessThunk<AnnunciationState> {
  return dispatch =>
    combineUnsubscribes(
      dispatch(startRepeatingSound()),
      dispatch(startArrivalSounds()),
      dispatch(startSilenceTimer()),
    );
}
