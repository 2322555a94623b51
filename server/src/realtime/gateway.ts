import { once } from 'node:events';
import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { CloseCode } from './connections.js';
import { createHandshakeContext } from './handshake.js';
import { SocketHandler, type GatewayContext } from './socketHandler.js';

const MAX_FRAME_BYTES = 1024 * 1024;
const CLOSE_TIMEOUT_MS = 1000;

/** Serves `/realtime`. Returns a function that closes every socket. */
export function attachGateway(
  httpServer: Server,
  context: ServerContext,
  modules: ServerModule[],
): () => Promise<void> {
  const handlers = modules.flatMap(module => module.frameHandlers ?? []);
  const gateway: GatewayContext = {
    ...createHandshakeContext(context),
    modules,
    handlersByType: new Map(
      handlers.flatMap(handler => handler.types.map(type => [type, handler])),
    ),
  };
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/realtime',
    maxPayload: MAX_FRAME_BYTES,
  });
  const runningHandlers = new Set<Promise<void>>();

  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, socket => {
      const running = new SocketHandler(socket, gateway).run();
      runningHandlers.add(running);
      void running.then(() => runningHandlers.delete(running));
    });
  });

  return async () => {
    const closed = once(socketServer, 'close');
    socketServer.close();
    for (const socket of socketServer.clients) socket.close(CloseCode.goingAway, 'Server stopping');
    const timer = setTimeout(() => {
      for (const socket of socketServer.clients) socket.terminate();
    }, CLOSE_TIMEOUT_MS);
    await Promise.all([closed, ...runningHandlers]);
    clearTimeout(timer);
  };
}
