import * as Speech from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import type { AlarmPlayer, CrashReporter, SoundSource } from '../../shared/device';
import type { Spec as AlarmModule } from '../specs/NativeAlarmModule';
import { startFilePlayback, type FilePlayback } from './expoAudio';

/** From this API level, background playback needs the exact alarm permission. */
const BACKGROUND_AUDIO_RESTRICTION_API_LEVEL = 37;

function createMediaPlayer() {
  let playback: FilePlayback | undefined;
  return {
    async playSound(source: SoundSource, volume: number) {
      playback = startFilePlayback(source, volume);
      await playback.completion;
    },
    stop: () => playback?.stop(),
  };
}

export function createAndroidAlarmPlayer(alarmModule: AlarmModule): AlarmPlayer {
  const mediaPlayer = createMediaPlayer();
  return {
    playSound: (source, { stream, volume }) =>
      stream === 'alarm'
        ? alarmModule.playSound('name' in source ? source.name : source.fileUri, volume)
        : mediaPlayer.playSound(source, volume),
    speakText: (text, languageTag, volume) => alarmModule.speakText(text, languageTag, volume),
    vibrate: patternMs => alarmModule.vibrate(patternMs),
    stopPlayback() {
      mediaPlayer.stop();
      alarmModule.stopPlayback();
    },
    playTone: name => alarmModule.playTone(name),
    isReliableInBackground: () =>
      Number(Platform.Version) < BACKGROUND_AUDIO_RESTRICTION_API_LEVEL ||
      alarmModule.getDeviceStatus().canScheduleExactAlarms,
  };
}

/** iOS has no alarm stream: the playback category ignores the mute switch for both streams. */
export function createIosAlarmPlayer(crashReporter: CrashReporter): AlarmPlayer {
  const mediaPlayer = createMediaPlayer();
  const tonePlayer = createMediaPlayer();
  return {
    playSound: (source, { volume }) => mediaPlayer.playSound(source, volume),
    speakText: (text, language, volume) =>
      new Promise((resolve, reject) => {
        Speech.speak(text, {
          language,
          volume,
          useApplicationAudioSession: true,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      }),
    vibrate(patternMs) {
      // An iOS vibration has a fixed length, so the pattern lists the time between the starts.
      const intervalsMs = patternMs.flatMap((offMs, index) =>
        index % 2 === 1 ? offMs + (patternMs[index - 1] ?? 0) : [],
      );
      Vibration.vibrate([0, ...intervalsMs]);
    },
    stopPlayback() {
      mediaPlayer.stop();
      Vibration.cancel();
      Speech.stop().catch(crashReporter.reportError);
    },
    playTone(name) {
      tonePlayer.stop();
      tonePlayer.playSound({ name }, 1).catch(crashReporter.reportError);
    },
    isReliableInBackground: () => false,
  };
}
