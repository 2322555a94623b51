import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { Server, Socket } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackListener {
  port: number;
  sockets: Set<Socket>;
  /** An unplugged device drops its connections and every new one. */
  setPluggedIn: (isPluggedIn: boolean) => void;
  stop: () => Promise<void>;
}

/** Listens on a port that the OS assigns. */
export async function listenOnLoopback(server: Server): Promise<LoopbackListener> {
  const sockets = new Set<Socket>();
  let isAccepting = true;
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    if (!isAccepting) socket.destroy();
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('The server has no TCP address');

  function setPluggedIn(isPluggedIn: boolean): void {
    isAccepting = isPluggedIn;
    if (!isPluggedIn) sockets.forEach(socket => socket.destroy());
  }
  return {
    port: address.port,
    sockets,
    setPluggedIn,
    async stop() {
      setPluggedIn(false);
      await once(server.close(), 'close');
    },
  };
}

export async function findFreeUdpPort(): Promise<number> {
  const socket = createSocket('udp4').bind(0, LOOPBACK_HOST);
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}
