import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { assertFrameAllowed } from '../guests/guestAccess.js';
import { Problem } from '../http/problem.js';
import { getErrorMessage } from '../lib/errors.js';
import { parseJson } from '../lib/json.js';
import type { ServerModule } from '../serverModule.js';
import { getRefusalCode } from './actions.js';
import { CloseCode, Connection, encodeFrame, sendEncodedFrame } from './connections.js';
import type { FrameHandler } from './frameHandlers.js';
import {
  authenticateHello,
  HelloRefusal,
  synchroniseConnection,
  type HandshakeContext,
} from './handshake.js';

const HELLO_TIMEOUT_MS = 10_000;
/** Above this many unprocessed frames, the socket is not read. */
const MAX_QUEUED_FRAMES = 32;

export interface GatewayContext extends HandshakeContext {
  modules: ServerModule[];
  handlersByType: Map<string, FrameHandler>;
}

const envelopeSchema = z.looseObject({ type: z.string() });
const actionEnvelopeSchema = z.object({ actionId: z.guid() });
type Envelope = z.infer<typeof envelopeSchema>;

function parseEnvelope(data: RawData): Envelope | undefined {
  if (!Buffer.isBuffer(data)) return undefined;
  try {
    return envelopeSchema.parse(parseJson(data));
  } catch {
    return undefined;
  }
}

/** Runs one socket: the handshake, then its frames in order. */
export class SocketHandler {
  private connection: Connection | undefined;
  private helloTimer: NodeJS.Timeout | undefined;
  private handshake: Promise<void> | undefined;
  private readonly queues = { action: Promise.resolve(), other: Promise.resolve() };
  private queuedFrameCount = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly gateway: GatewayContext,
  ) {}

  /** Resolves when the socket has closed and its handlers have finished. Never rejects. */
  async run(): Promise<void> {
    const { socket } = this;
    const { logger, connections, modules } = this.gateway;
    this.helloTimer = setTimeout(
      () => socket.close(CloseCode.helloTimeout, `No hello within ${HELLO_TIMEOUT_MS} ms`),
      HELLO_TIMEOUT_MS,
    );
    socket.on('error', error => logger.debug({ err: error }, 'Socket failed'));
    socket.on('message', data => this.receiveFrame(data));
    await new Promise(resolve => socket.once('close', resolve));

    clearTimeout(this.helloTimer);
    await Promise.all([this.handshake, this.queues.action, this.queues.other]);
    if (!this.connection) return;
    connections.remove(this.connection);
    for (const module of modules) {
      try {
        await module.onDisconnect?.(this.connection);
      } catch (error) {
        logger.error({ err: error }, 'onDisconnect failed');
      }
    }
  }

  private receiveFrame(data: RawData): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.connection) this.connection.lastFrameAtMs = performance.now();
    const frame = parseEnvelope(data);
    if (!frame) {
      this.sendError('invalidFrame', 'A frame must be a JSON object with a string `type`');
    } else if (this.handshake) {
      const handler = this.gateway.handlersByType.get(frame.type);
      if (handler) this.enqueueFrame(frame, handler);
    } else if (frame.type === 'hello') {
      clearTimeout(this.helloTimer);
      this.handshake = this.runHandshake(frame);
      this.queues.action = this.handshake;
      this.queues.other = this.handshake;
    } else {
      this.sendError('helloRequired', 'The first frame must be `hello`');
    }
  }

  private async runHandshake(frame: Envelope): Promise<void> {
    const { gateway } = this;
    try {
      const { hello, session } = await authenticateHello(gateway, frame);
      const connection = new Connection(this.socket, session);
      this.connection = connection;
      await synchroniseConnection(gateway, gateway.modules, connection, hello);
      for (const module of gateway.modules) await module.onConnect?.(connection);
    } catch (error) {
      const closable = this.connection ?? this.socket;
      if (error instanceof HelloRefusal) {
        closable.close(error.closeCode, error.message);
      } else if (error instanceof Problem && error.status === 400) {
        this.sendError(error.code, error.message);
        closable.close(CloseCode.malformedHello, 'Malformed hello');
      } else {
        gateway.logger.error({ err: error }, 'Handshake failed');
        closable.close(CloseCode.tryAgainLater, 'Synchronisation failed');
      }
    }
  }

  private enqueueFrame(frame: Envelope, handler: FrameHandler): void {
    const queueName = handler.isAction ? 'action' : 'other';
    if (++this.queuedFrameCount === MAX_QUEUED_FRAMES) this.socket.pause();
    this.queues[queueName] = this.queues[queueName].then(async () => {
      await this.handleFrame(frame, handler);
      if (this.queuedFrameCount-- === MAX_QUEUED_FRAMES) this.socket.resume();
    });
  }

  private async handleFrame(frame: Envelope, handler: FrameHandler): Promise<void> {
    const { connection } = this;
    if (!connection || connection.isClosedByServer) return;
    try {
      assertFrameAllowed(connection.session, frame.type);
      await handler.handle(frame, connection);
    } catch (error) {
      const code = getRefusalCode(error);
      const actionId = handler.isAction && actionEnvelopeSchema.safeParse(frame).data?.actionId;
      if (!code) this.gateway.logger.error({ err: error, type: frame.type }, 'Frame failed');
      else if (!actionId) this.sendError(code, getErrorMessage(error));
      else {
        const detail = getErrorMessage(error);
        connection.send({ type: 'action.result', actionId, status: 'refused', code, detail });
      }
    }
  }

  private sendError(code: string, detail: string): void {
    sendEncodedFrame(this.socket, encodeFrame({ type: 'error', code, detail }));
  }
}
