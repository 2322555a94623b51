import type { Clock } from '../../device';
import type { Unsubscribe } from '../../lib';

/** A restartable one-shot timer. */
export class Timer {
  private cancelCallback?: Unsubscribe;

  constructor(private readonly clock: Clock) {}

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelCallback = this.clock.setTimer(Math.max(0, delayMs), callback);
  }

  cancel(): void {
    this.cancelCallback?.();
    this.cancelCallback = undefined;
  }
}
