import { once } from 'node:events';
import type { Server } from 'node:net';

/** Listens on 127.0.0.1, by default on an OS-assigned port, and returns the port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new TypeError(`Not a TCP address: ${address}`);
  return address.port;
}
