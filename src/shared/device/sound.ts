/** A bundled file, `assets/sounds/<name>.wav`, that can sound an alarm. */
export type AlarmSoundName =
  'fire' | 'emergency' | 'intrusion' | 'high' | 'medium' | 'low' | 'information';

export type ToneName =
  | 'attention'
  | 'granted'
  | 'busy'
  | 'ended'
  | 'ringback'
  | `dtmf_${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 'star' | 'pound'}`;

export type SoundName = AlarmSoundName | ToneName | 'warning' | 'reminder' | 'ringtone';

export type SoundSource = { name: SoundName } | { fileUri: string };

export interface PlaybackOptions {
  /** `alarm` is audible in silent mode where the OS allows it; `media` follows the media volume. */
  stream: 'alarm' | 'media';
  /** From 0 to 1. At 1, a low alarm stream volume is raised during playback. */
  volume: number;
}

/** The sound output. Features use it through `services.audio`, which arbitrates between them. */
export interface AlarmPlayer {
  /** Resolves when the sound ends or is stopped, and rejects if it cannot be played. */
  playSound(source: SoundSource, options: PlaybackOptions): Promise<void>;
  /** Resolves when the speech ends or is stopped, and rejects if no voice is available. */
  speakText(text: string, languageTag: string, volume: number): Promise<void>;
  /** `patternMs` alternates between on and off, and starts with on. */
  vibrate(patternMs: readonly number[]): void;
  /** Stops sound, speech and vibration, but not tones. */
  stopPlayback(): void;
  /** Plays a short tone on the current route, mixed with any other audio. */
  playTone(name: ToneName): void;
  /** If `false`, a notification that is posted in the background should carry its own sound. */
  isReliableInBackground(): boolean;
}

export type AudioSessionMode = 'playback' | 'recording' | 'earpiece' | 'speaker';

export interface AudioSession {
  /** `earpiece` and `speaker` are voice modes; `earpiece` also enables the proximity sensor. */
  setMode(mode: AudioSessionMode): Promise<void>;
}
