import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';

const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

export const CloseCode = {
  goingAway: 1001,
  tryAgainLater: 1013,
  malformedHello: 4400,
  sessionRefused: 4401,
  licenceRefused: 4402,
  helloTimeout: 4408,
  protocolRefused: 4426,
} as const;

/** Serialises a frame once, for any number of sockets. */
export function encodeFrame(frame: Schemas['ServerFrame']): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

export function sendEncodedFrame(socket: WebSocket, data: Buffer): void {
  if (socket.readyState !== socket.OPEN) return;
  // A close frame would queue behind the unsent data, so the socket is destroyed instead.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(data, { binary: false });
}

/** An authenticated socket. */
export class Connection {
  readonly id = randomUUID();
  /** On the `performance.now()` clock. */
  lastFrameAtMs = performance.now();
  isClosedByServer = false;

  constructor(
    private readonly socket: WebSocket,
    readonly session: Session,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: Schemas['ServerFrame']): void {
    this.sendEncoded(encodeFrame(frame));
  }

  sendEncoded(data: Buffer): void {
    sendEncodedFrame(this.socket, data);
  }

  /** Resolves when the operating system has accepted the frame, which gives backpressure. */
  sendAndFlush(frame: Schemas['ServerFrame']): Promise<void> {
    return new Promise(resolve => this.socket.send(JSON.stringify(frame), () => resolve()));
  }

  close(code: number, reason: string): void {
    this.isClosedByServer = true;
    this.socket.close(code, reason);
  }
}

/** The authenticated sockets of this server, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUser = new Map<string, Connection[]>();

  get isEmpty(): boolean {
    return this.connectionsByUser.size === 0;
  }

  add(connection: Connection): void {
    const { userId } = connection.session;
    this.connectionsByUser.set(userId, [...this.listByUser(userId), connection]);
  }

  remove(connection: Connection): void {
    const { userId } = connection.session;
    const remaining = this.listByUser(userId).filter(other => other !== connection);
    if (remaining.length > 0) this.connectionsByUser.set(userId, remaining);
    else this.connectionsByUser.delete(userId);
  }

  listByUser(userId: string): readonly Connection[] {
    return this.connectionsByUser.get(userId) ?? [];
  }

  listAll(): Connection[] {
    return [...this.connectionsByUser.values()].flat();
  }

  closeAll(code: number, reason: string): void {
    for (const connection of this.listAll()) connection.close(code, reason);
  }
}
