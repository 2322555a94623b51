import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import type { Clock } from '../../src/shared/device';
import { listenOnLoopback } from '../listenOnLoopback';

export type Direction = 'toServer' | 'toApp';

/**
 * - `blackHole`: every byte and every close is lost.
 * - `reset`: open and new connections get a TCP reset.
 * - `dropToServer`, `dropToApp`: one direction is lost.
 * - `noUpgrade`: new connections are accepted and never answered.
 * - `captivePortal`: open connections stall, and new ones get a sign-in page.
 * - `stopReading`: the server's side of open connections is not read until the fault ends. Nothing is lost.
 */
export type Fault =
  | 'blackHole'
  | 'reset'
  | 'dropToServer'
  | 'dropToApp'
  | 'noUpgrade'
  | 'captivePortal'
  | 'stopReading';

export interface LinkShape {
  /** In each direction. */
  latencyMs: number;
  bitsPerSecond?: number;
}

const PORTAL_PAGE = '<html><body>Sign in to Guest Wi-Fi</body></html>';
const PORTAL_RESPONSE = [
  'HTTP/1.1 200 OK',
  'Content-Type: text/html',
  `Content-Length: ${PORTAL_PAGE.length}`,
  'Connection: close',
  '',
  PORTAL_PAGE,
].join('\r\n');

const LOST_DIRECTIONS: Partial<Record<Fault, Direction[]>> = {
  blackHole: ['toServer', 'toApp'],
  captivePortal: ['toServer', 'toApp'],
  dropToServer: ['toServer'],
  dropToApp: ['toApp'],
};

/** A TCP proxy on loopback, in front of a test's own server. Its delays follow `clock`. */
export class FaultProxy {
  connectionCount = 0;
  /** The size of each chunk that was forwarded. */
  readonly chunkSizes: number[] = [];
  shape: LinkShape = { latencyMs: 0 };
  /** Round trips before a new connection carries data: 1 for TCP, and 2 with TLS 1.3. */
  handshakeRoundTripCount = 1;

  private port = 0;
  private fault?: Fault;
  private readonly server = createServer({ noDelay: true, allowHalfOpen: true }, socket =>
    this.acceptConnection(socket),
  );
  private readonly sockets = new Set<Socket>();
  private readonly serverSockets = new Set<Socket>();
  /** A TCP stream cannot continue after a gap, so one lost chunk ends its direction for good. */
  private readonly stalledSources = new WeakSet<Socket>();
  private readonly linkFreeAtMs: Record<Direction, number> = { toServer: 0, toApp: 0 };

  private constructor(
    private readonly targetPort: number,
    private readonly clock: Clock,
  ) {}

  /** `targetUrl` is a server that the caller started on 127.0.0.1. */
  static async start(targetUrl: string, clock: Clock): Promise<FaultProxy> {
    const proxy = new FaultProxy(Number(new URL(targetUrl).port), clock);
    proxy.port = await listenOnLoopback(proxy.server);
    return proxy;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  setFault(fault: Fault | undefined): void {
    this.fault = fault;
    if (fault === 'reset') this.resetConnections();
    this.serverSockets.forEach(socket =>
      fault === 'stopReading' ? socket.pause() : socket.resume(),
    );
  }

  resetConnections(): void {
    this.sockets.forEach(socket => this.resetSocket(socket));
  }

  /** Silently ends the open connections, as a change of address does. New ones work. */
  stallConnections(): void {
    this.sockets.forEach(socket => this.stalledSources.add(socket));
  }

  async stop(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.sockets.forEach(socket => socket.destroy());
    await closed;
  }

  private resetSocket(socket: Socket): void {
    if (socket.connecting || socket.writableEnded) socket.destroy();
    else socket.resetAndDestroy();
  }

  private trackSocket(socket: Socket): Socket {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    return socket.on('error', () => socket.destroy());
  }

  private acceptConnection(appSocket: Socket): void {
    this.connectionCount += 1;
    this.trackSocket(appSocket);
    if (this.fault === 'reset') return this.resetSocket(appSocket);
    if (this.fault === 'noUpgrade') return;
    if (this.fault === 'captivePortal') {
      appSocket.once('data', () => appSocket.end(PORTAL_RESPONSE));
      return;
    }
    const serverSocket = this.trackSocket(
      connect({ host: '127.0.0.1', port: this.targetPort, noDelay: true, allowHalfOpen: true }),
    );
    this.serverSockets.add(serverSocket.on('close', () => this.serverSockets.delete(serverSocket)));
    const handshakeMs = 2 * this.shape.latencyMs * this.handshakeRoundTripCount;
    this.forwardStream(appSocket, serverSocket, 'toServer', handshakeMs);
    this.forwardStream(serverSocket, appSocket, 'toApp', 0);
  }

  private forwardStream(source: Socket, target: Socket, direction: Direction, delayMs: number) {
    const readyAtMs = this.clock.getMonotonicMs() + delayMs;
    const deliveries: (() => void)[] = [];

    const scheduleDelivery = (byteCount: number, deliver: () => void) => {
      if (this.fault && LOST_DIRECTIONS[this.fault]?.includes(direction)) {
        this.stalledSources.add(source);
      }
      if (this.stalledSources.has(source)) return;
      if (byteCount > 0) this.chunkSizes.push(byteCount);

      const { latencyMs, bitsPerSecond = Infinity } = this.shape;
      const nowMs = this.clock.getMonotonicMs();
      const transferMs = (byteCount * 8 * 1000) / bitsPerSecond;
      this.linkFreeAtMs[direction] = Math.max(nowMs, this.linkFreeAtMs[direction]) + transferMs;
      const arrivalMs = Math.max(readyAtMs + transferMs, this.linkFreeAtMs[direction]) + latencyMs;
      // Each timer delivers the oldest chunk, which keeps the order when the shape changes.
      deliveries.push(deliver);
      const deliverOldest = () => deliveries.shift()?.();
      if (arrivalMs <= nowMs) deliverOldest();
      else this.clock.setTimer(arrivalMs - nowMs, deliverOldest);
    };

    source.on('data', chunk => scheduleDelivery(chunk.length, () => target.write(chunk)));
    source.on('end', () => scheduleDelivery(0, () => target.end()));
    source.on('error', () => scheduleDelivery(0, () => target.destroy()));
  }
}
