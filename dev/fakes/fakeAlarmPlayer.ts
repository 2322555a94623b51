import type {
  AlarmPlayer,
  Clock,
  PlaybackOptions,
  SoundSource,
  ToneName,
} from '../../src/shared/device';

const FAKE_PLAYBACK_DURATION_MS = 2000;

export interface FakeAlarmPlayer extends AlarmPlayer {
  playedSounds: (SoundSource & PlaybackOptions)[];
  playedTones: ToneName[];
  spokenTexts: string[];
  vibrationPatterns: (readonly number[])[];
  /** Sound names and file URIs that fail to play. */
  unreadableSources: Set<string>;
  isPlaying(): boolean;
}

/** Records what is played. Each sound and each text takes `FAKE_PLAYBACK_DURATION_MS` on `clock`. */
export function createFakeAlarmPlayer(clock: Clock): FakeAlarmPlayer {
  let finishPlayback: (() => void) | undefined;

  function startPlayback(): Promise<void> {
    return new Promise(resolve => {
      const cancelTimer = clock.setTimer(FAKE_PLAYBACK_DURATION_MS, () => finishPlayback?.());
      finishPlayback = () => {
        finishPlayback = undefined;
        cancelTimer();
        resolve();
      };
    });
  }

  const player: FakeAlarmPlayer = {
    playedSounds: [],
    playedTones: [],
    spokenTexts: [],
    vibrationPatterns: [],
    unreadableSources: new Set(),
    isPlaying: () => finishPlayback !== undefined,
    async playSound(source, options) {
      const sourceId = 'name' in source ? source.name : source.fileUri;
      if (player.unreadableSources.has(sourceId)) throw new Error(`Cannot read ${sourceId}`);
      player.playedSounds.push({ ...source, ...options });
      await startPlayback();
    },
    async speakText(text) {
      player.spokenTexts.push(text);
      await startPlayback();
    },
    vibrate: patternMs => void player.vibrationPatterns.push(patternMs),
    stopPlayback: () => finishPlayback?.(),
    playTone: name => void player.playedTones.push(name),
    isReliableInBackground: () => true,
  };
  return player;
}
