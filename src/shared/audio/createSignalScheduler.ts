import type { DeviceServices, PlaybackOptions } from '../device';
import type { Unsubscribe } from '../lib';
import type { Signal, SignalMode } from './types';

const QUIET_VOLUME = 0.2;
/** The minimum length of a cycle that has no sound to time it. */
const SILENT_CYCLE_MS = 4000;
/** Ends a step whose completion the OS never reports, as after an audio interruption. */
const PLAYBACK_TIMEOUT_MS = 30_000;
const URGENT_VIBRATION_MS = [500, 500, 500, 500, 500];
const NORMAL_VIBRATION_MS = [300, 200, 300];

interface Playback {
  signal: Signal;
  mode: SignalMode;
  cancelTimer?: Unsubscribe;
  isAudible: boolean;
}

export function createSignalScheduler(
  device: Pick<DeviceServices, 'alarmPlayer' | 'clock' | 'crashReporter'>,
  getSignalMode: () => SignalMode,
) {
  const { alarmPlayer, clock, crashReporter } = device;
  /** Oldest first, which decides between equal priorities. */
  const signals = new Set<Signal>();
  let currentPlayback: Playback | undefined;

  function waitForTimer(playback: Playback, delayMs: number): Promise<void> {
    return new Promise(resolve => {
      playback.cancelTimer = clock.setTimer(delayMs, resolve);
    });
  }

  /** Resolves to `false` if `startStep` failed, and skips it if `playback` was superseded. */
  async function runStep(playback: Playback, startStep: () => Promise<void>): Promise<boolean> {
    if (playback !== currentPlayback) return true;
    try {
      await Promise.race([waitForTimer(playback, PLAYBACK_TIMEOUT_MS), startStep()]);
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    } finally {
      playback.cancelTimer?.();
    }
  }

  async function playSoundAndSpeech(playback: Playback): Promise<boolean> {
    const { sound, fileUri, speech, stream = 'alarm', volume } = playback.signal;
    const options: PlaybackOptions = { stream, volume: volume === 'quiet' ? QUIET_VOLUME : 1 };
    playback.isAudible = true;
    const hasPlayed =
      (fileUri && (await runStep(playback, () => alarmPlayer.playSound({ fileUri }, options)))) ||
      (await runStep(playback, () => alarmPlayer.playSound({ name: sound }, options)));
    if (!hasPlayed) playback.signal.onPlaybackFailure?.();
    if (speech) {
      const { text, languageTag } = speech;
      await runStep(playback, () => alarmPlayer.speakText(text, languageTag, options.volume));
    }
    playback.isAudible = false;
    return hasPlayed;
  }

  /** Resolves to `true` if the cycle's sound was played in full. */
  async function playCycle(playback: Playback, isFirstCycle: boolean): Promise<boolean> {
    const { signal, mode } = playback;
    alarmPlayer.vibrate(signal.priority === 1 ? URGENT_VIBRATION_MS : NORMAL_VIBRATION_MS);
    if (mode === 'vibrationOnly' || signal.volume === 'vibrate') return false;
    if (mode === 'full') return playSoundAndSpeech(playback);
    if (isFirstCycle || (mode === 'call' && signal.priority === 1)) {
      alarmPlayer.playTone('attention');
    }
    return false;
  }

  async function runPlayback(playback: Playback) {
    const { repeatDelayMs } = playback.signal;
    for (let isFirstCycle = true; playback === currentPlayback; isFirstCycle = false) {
      const hasPlayed = await playCycle(playback, isFirstCycle);
      if (playback !== currentPlayback) return;
      await waitForTimer(playback, Math.max(repeatDelayMs ?? 0, hasPlayed ? 0 : SILENT_CYCLE_MS));
      if (repeatDelayMs === undefined) stopSignal(playback.signal);
    }
  }

  /** Plays the most urgent signal in the current mode, and interrupts any other. */
  function updatePlayback() {
    const [signal] = [...signals].sort((first, second) => first.priority - second.priority);
    const mode = getSignalMode();
    if (currentPlayback) {
      if (currentPlayback.signal === signal && currentPlayback.mode === mode) return;
      currentPlayback.cancelTimer?.();
      alarmPlayer.stopPlayback();
    }
    currentPlayback = signal && { signal, mode, isAudible: false };
    if (currentPlayback) runPlayback(currentPlayback).catch(crashReporter.reportError);
  }

  function stopSignal(signal: Signal) {
    if (signals.delete(signal)) updatePlayback();
  }

  function startSignal(options: Signal): Unsubscribe {
    // A copy, so that two callers can pass the same constant.
    const signal = { ...options };
    signals.add(signal);
    updatePlayback();
    return () => stopSignal(signal);
  }

  return {
    startSignal,
    updatePlayback,
    isSignalAudible: () => currentPlayback?.isAudible ?? false,
  };
}
