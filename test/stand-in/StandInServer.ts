import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ApiSchemas, AppFrame, ServerFrame } from '../../src/shared/api';
import { listenOnLoopback } from '../listenOnLoopback';
import { handleHttpRequest } from './handleHttpRequest';
import type { StandInSystem } from './StandInSystem';

type FrameFilter = (frame: AppFrame | ServerFrame) => boolean;

/** One server of a `StandInSystem`. It can drop, delay and refuse. */
export class StandInServer {
  /** The frames from the app that were not dropped. */
  readonly receivedFrames: AppFrame[] = [];
  /** Each HTTP request and upgrade, as `GET /path`. */
  readonly requestLog: string[] = [];
  /** The sub-path under which the server answers, as behind a reverse proxy. */
  basePath = '';

  private port = 0;
  private httpServer?: Server;
  private socketServer?: WebSocketServer;
  private readonly subscribedSockets = new Set<WebSocket>();
  private dropFilter?: FrameFilter;
  private delay?: { durationMs: number; filter: FrameFilter };
  private refusalCode?: number;

  constructor(private readonly system: StandInSystem) {}

  get url(): string {
    return `http://127.0.0.1:${this.port}${this.basePath}`;
  }

  /** The number of sockets whose `hello` was accepted. */
  get socketCount(): number {
    return this.subscribedSockets.size;
  }

  /** Listens on an OS-assigned port, and after `stop` on the same port again. */
  async start(): Promise<void> {
    const server = createServer((request, response) => {
      this.requestLog.push(`${request.method} ${request.url}`);
      handleHttpRequest(this.system, this.basePath, request, response).catch(error =>
        response.destroy(error),
      );
    });
    this.httpServer = server;
    this.socketServer = new WebSocketServer({ server });
    this.socketServer.on('connection', (socket, request) => {
      this.requestLog.push(`GET ${request.url}`);
      socket.on('error', () => socket.terminate());
      if (request.url !== `${this.basePath}/realtime`) return socket.terminate();
      socket.on('close', () => this.subscribedSockets.delete(socket));
      socket.on('message', data => {
        const frame: AppFrame = JSON.parse(String(data));
        this.applyFaults(frame, () => this.handleFrame(socket, frame));
      });
    });
    this.port = await listenOnLoopback(server, this.port);
  }

  async stop(): Promise<void> {
    if (!this.httpServer?.listening) return;
    const closed = once(this.httpServer.close(), 'close');
    this.httpServer.closeAllConnections();
    this.terminateSockets();
    await closed;
  }

  terminateSockets(): void {
    this.socketServer?.clients.forEach(socket => socket.terminate());
  }

  /** Discards matching frames, in both directions. */
  dropFrames(filter: FrameFilter = () => true): void {
    this.dropFilter = filter;
  }

  /** Delays matching frames, in both directions. Other frames are not delayed. */
  delayFrames(durationMs: number, filter: FrameFilter = () => true): void {
    this.delay = { durationMs, filter };
  }

  /** Closes the open sockets with `code`, and answers each later `hello` with it. */
  refuseSockets(code: 4401 | 4402 | 4426): void {
    this.refusalCode = code;
    this.subscribedSockets.forEach(socket => socket.close(code));
  }

  clearFaults(): void {
    this.dropFilter = undefined;
    this.delay = undefined;
    this.refusalCode = undefined;
  }

  broadcastFrame(frame: ServerFrame): void {
    this.subscribedSockets.forEach(socket => this.sendFrame(socket, frame));
  }

  broadcastText(text: string): void {
    this.subscribedSockets.forEach(socket => socket.send(text));
  }

  private applyFaults(frame: AppFrame | ServerFrame, deliverFrame: () => void): void {
    if (this.dropFilter?.(frame)) return;
    if (this.delay?.filter(frame)) this.system.clock.setTimer(this.delay.durationMs, deliverFrame);
    else deliverFrame();
  }

  private sendFrame(socket: WebSocket, frame: ServerFrame): void {
    const text = JSON.stringify(frame);
    this.applyFaults(frame, () => socket.send(text));
  }

  private handleFrame(socket: WebSocket, frame: AppFrame): void {
    this.receivedFrames.push(frame);
    if (frame.type === 'hello') return this.handleHello(socket, frame);
    if (frame.type === 'ping') {
      const timestamp = this.system.getTimestamp();
      return this.sendFrame(socket, { type: 'pong', sequence: frame.sequence, timestamp });
    }
    if ('actionId' in frame && 'occurredAt' in frame) {
      this.sendFrame(socket, this.system.applyAction(frame));
    }
  }

  private handleHello(socket: WebSocket, hello: ApiSchemas['HelloFrame']): void {
    const { system } = this;
    if (this.refusalCode) return socket.close(this.refusalCode);
    if (hello.protocolVersion !== system.protocolVersion) return socket.close(4426);
    if (!system.tokens.has(hello.token)) return socket.close(4401);
    if (!system.isLicenceValid) return socket.close(4402);
    if (socket.readyState !== socket.OPEN) return;

    this.subscribedSockets.add(socket);
    this.sendFrame(socket, system.createProfileFrame());
    system.createSyncFrames(hello).forEach(frame => this.sendFrame(socket, frame));
  }
}
