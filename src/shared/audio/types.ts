import type { SoundName, ToneName } from '../device';
import type { Unsubscribe } from '../lib';

/** In order of precedence. Of two leases with the same use, the newer one is active. */
export const AUDIO_USES = ['call', 'conference', 'pushToTalk', 'babyPhone', 'video'] as const;

export type AudioUse = (typeof AUDIO_USES)[number];

export interface AudioLeaseOptions {
  /** Default: off for a call, on for every other use. */
  isSpeakerOn?: boolean;
  /** Another lease takes over: stop capturing and playing. The takeover awaits the result. */
  onSuspend?(): unknown;
  /** The lease is active after it was suspended, or after it had to wait when it was acquired. */
  onResume?(): unknown;
}

export interface AudioLease {
  /** Resolves once the session is configured: `true` if active, `false` if the lease must wait. */
  activation: Promise<boolean>;
  isActive(): boolean;
  setSpeaker(isSpeakerOn: boolean): void;
  release(): void;
}

export type SignalVolume = 'loud' | 'quiet' | 'vibrate';

/** Sound and vibration that demand attention: an alarm, a warning or a ringing call. */
export interface Signal {
  /** 1 is the most urgent. Only the most urgent signal sounds; the others wait. */
  priority: number;
  sound: SoundName;
  /** Replaces `sound`, unless it is missing or unreadable. */
  fileUri?: string;
  /** Default: `loud`. */
  volume?: SignalVolume;
  /** Default: `alarm`. */
  stream?: 'alarm' | 'media';
  /** Spoken after the sound. */
  speech?: { text: string; languageTag: string };
  /** The pause before the signal repeats. Without it, the signal plays once. */
  repeatDelayMs?: number;
  /** Called when not even `sound` can be played. */
  onPlaybackFailure?(): void;
}

/**
 * The one owner of the microphone and the audio session. Signals suspend no lease: they play over
 * push to talk, the baby phone and video, and shrink to a short tone during a call or conference.
 */
export interface AudioManager {
  /** Also keeps the app running with microphone access, for every use except `video`. */
  acquire(use: AudioUse, options?: AudioLeaseOptions): AudioLease;
  getActiveUse(): AudioUse | undefined;
  /** Returns the function that stops the signal. */
  startSignal(signal: Signal): Unsubscribe;
  /** Whether a signal is playing through the speaker, where a level meter would measure it. */
  isSignalAudible(): boolean;
  /** How signals are played now: in full, as a short tone, or as vibration only. */
  getSignalMode(): SignalMode;
  playTone(name: ToneName): void;
  /** Reduces all signals to vibration and mutes tones, until the returned function is called. */
  holdVibrationOnly(): Unsubscribe;
}

export type SignalMode = 'full' | 'call' | 'conference' | 'vibrationOnly';
