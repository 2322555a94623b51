import type { Clock } from '../../device';
import { Timer } from '../../lib';
import type { ActionFrame, ServerRole } from '../types';
import type { ServerSocket } from './ServerSocket';

const RESULT_TIMEOUT_MS = 2000;
const MAX_RESEND_INTERVAL_MS = 10_000;

/** Sends the head of the action queue, and repeats it until the owner replaces it. */
export class ActionSender {
  frame?: ActionFrame;
  /** The server that last answered first, which gets the next action first. */
  private preferredRole?: ServerRole;
  private resendCount = 0;
  private readonly resendTimer: Timer;

  /** `getSockets` returns the synchronised sockets, that of the server in use first. */
  constructor(
    clock: Clock,
    private readonly getSockets: () => Map<ServerRole, ServerSocket>,
  ) {
    this.resendTimer = new Timer(clock);
  }

  setFrame(frame: ActionFrame | undefined): void {
    if (frame?.actionId === this.frame?.actionId) return;
    this.frame = frame;
    this.restart();
  }

  handleResult(actionId: string, role: ServerRole): void {
    if (actionId === this.frame?.actionId) this.preferredRole = role;
  }

  /** Sends through `role`'s socket, or through the preferred one. */
  restart(role = this.preferredRole): void {
    this.resendTimer.cancel();
    this.resendCount = 0;
    const sockets = this.getSockets();
    const socket = (role && sockets.get(role)) ?? [...sockets.values()][0];
    if (!this.frame || !socket) return;
    this.resendTimer.start(RESULT_TIMEOUT_MS, () => this.resend());
    socket.send(this.frame);
  }

  resetPreference(): void {
    this.preferredRole = undefined;
  }

  private resend(): void {
    this.resendCount += 1;
    const delayMs = Math.min(MAX_RESEND_INTERVAL_MS, RESULT_TIMEOUT_MS * 2 ** this.resendCount);
    this.resendTimer.start(delayMs, () => this.resend());
    for (const socket of this.getSockets().values()) {
      if (this.frame) socket.send(this.frame);
      // Heartbeats still arrive when only the direction to the server is lost.
      socket.probe();
    }
  }
}
