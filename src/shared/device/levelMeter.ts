import type { Unsubscribe } from '../lib';

export interface LevelSample {
  /** Decibels relative to full scale: 0 at most. */
  dbfs: number;
  /** Android and WebRTC report the interval's peak, iOS its root mean square. */
  measure: 'peak' | 'rms';
}

/** Measures the microphone's level. The caller must hold an audio lease. */
export interface LevelMeter {
  /** Reports a sample about every 100 ms. Samples cease, with no error, if the microphone is lost. */
  start(onSample: (sample: LevelSample) => void): Promise<void>;
  /** Releases the microphone and deletes whatever was recorded. Has no effect when stopped. */
  stop(): Promise<void>;
}

/** Prevents the screen from locking until the returned function is called. */
export type KeepScreenAwake = () => Unsubscribe;
