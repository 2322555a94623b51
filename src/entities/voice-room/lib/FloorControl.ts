import { ApiError } from '../../../shared/api';
import type { Unsubscribe } from '../../../shared/lib';
import type { AppServices } from '../../../shared/store';
import type { FloorState } from '../model/types';
import type { RoomConnection } from './RoomConnection';

export const FLOOR_LIMIT_MS = 60_000;

type FloorServices = {
  audio: Pick<AppServices['audio'], 'playTone'>;
  device: Pick<AppServices['device'], 'clock' | 'crashReporter' | 'haptics'>;
};
type FloorConnection = Pick<RoomConnection, 'hasFloor' | 'releaseFloor' | 'requestFloor'>;

/** Turns presses into floor requests. A channel transmits only in the state `granted`. */
export class FloorControl {
  private state: FloorState = 'idle';
  private pressCount = 0;
  private isReleasePending = false;
  private cancelLimitTimer: Unsubscribe | undefined;
  // Requests are serialised, so that a release cannot overtake the request before it.
  private lastRequest = Promise.resolve();

  constructor(
    private readonly services: FloorServices,
    private readonly connection: FloorConnection,
    private readonly onStateChange: (state: FloorState) => void,
  ) {}

  handlePress(): void {
    if (this.isActive()) return;
    const pressIndex = ++this.pressCount;
    const isCurrent = () => pressIndex === this.pressCount && this.state === 'requesting';
    this.setState('requesting');
    this.lastRequest = this.lastRequest.then(async () => {
      if (!isCurrent()) return;
      // The limit starts before the request, so that it always ends before the server's does.
      const deadlineMs = this.services.device.clock.getMonotonicMs() + FLOOR_LIMIT_MS;
      try {
        await this.connection.requestFloor();
        if (isCurrent()) this.startTransmission(deadlineMs);
      } catch (error) {
        const isBusy = error instanceof ApiError && error.code === 'floorBusy';
        if (isCurrent()) this.interrupt(isBusy ? 'busy' : 'unreachable');
      }
    });
  }

  handleRelease(): void {
    if (!this.isActive()) return;
    this.setState('idle');
    this.releaseFloor();
  }

  handleRoomChange(): void {
    const hasFloor = this.connection.hasFloor();
    if (this.state === 'granted' && !hasFloor) this.interrupt('unreachable');
    // Repeats a release that did not reach the server.
    else if (hasFloor && !this.isActive() && !this.isReleasePending) this.releaseFloor();
  }

  /** Ends a press that the user still holds, and tells them. */
  interrupt(cause: 'busy' | 'expired' | 'unreachable'): void {
    if (!this.isActive()) return;
    this.services.audio.playTone(cause === 'expired' ? 'ended' : 'busy');
    this.services.device.haptics.play('error');
    this.setState(cause);
    if (cause !== 'busy') this.releaseFloor();
  }

  private isActive(): boolean {
    return this.state === 'requesting' || this.state === 'granted';
  }

  private startTransmission(deadlineMs: number): void {
    const { audio, device } = this.services;
    if (!this.connection.hasFloor()) return this.interrupt('busy');
    audio.playTone('granted');
    device.haptics.play('success');
    this.setState('granted');
    this.cancelLimitTimer = device.clock.setTimer(deadlineMs - device.clock.getMonotonicMs(), () =>
      this.interrupt('expired'),
    );
  }

  private setState(state: FloorState): void {
    this.cancelLimitTimer?.();
    this.state = state;
    this.onStateChange(state);
  }

  private releaseFloor(): void {
    this.isReleasePending = true;
    this.lastRequest = this.lastRequest
      .then(() => this.connection.releaseFloor())
      .catch((error: unknown) => {
        if (!(error instanceof ApiError)) this.services.device.crashReporter.reportError(error);
      })
      .finally(() => (this.isReleasePending = false));
  }
}
