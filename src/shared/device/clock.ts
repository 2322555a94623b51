import type { Unsubscribe } from '../lib';

export interface Clock {
  /** Wall-clock time. It can be wrong or jump, so deadlines never depend on it. */
  getNowMs(): number;
  /** Time since an arbitrary origin. It never decreases, and includes the device's sleep. */
  getMonotonicMs(): number;
  /** Like `setTimeout`, but it also fires while Android has paused JS timers. */
  setTimer(delayMs: number, callback: () => void): Unsubscribe;
}
