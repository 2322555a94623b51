import type { Unsubscribe } from './emitter';

export interface TimerSource {
  setTimer(delayMs: number, callback: () => void): Unsubscribe;
}

/** A restartable one-shot timer. */
export class Timer {
  private cancelCallback?: Unsubscribe;

  constructor(private readonly clock: TimerSource) {}

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelCallback = this.clock.setTimer(Math.max(0, delayMs), callback);
  }

  cancel(): void {
    this.cancelCallback?.();
    this.cancelCallback = undefined;
  }
}
