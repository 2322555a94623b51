import initSqlJs from 'sql.js';
import WebSocket from 'ws';
import type { FakeClock } from '../dev/fakes/clock';
import { createFakeDevice } from '../dev/fakes/createFakeDevice';
import { createSqlJsDatabase } from '../dev/fakes/storage';
import type { OpenSocket } from '../src/shared/device';

export const openNodeSocket: OpenSocket = (url, handlers, subprotocol) => {
  const socket = new WebSocket(url, subprotocol);
  let errorMessage = '';
  socket.on('open', () => handlers.onOpen());
  socket.on('message', data => handlers.onMessage(String(data)));
  socket.on('error', error => (errorMessage = error.message));
  socket.on('close', (code, reason) => handlers.onClose(code, String(reason) || errorMessage));
  return {
    send: text => socket.readyState === WebSocket.OPEN && socket.send(text),
    close: () => socket.terminate(),
  };
};

export async function createTestDatabase() {
  const { Database } = await initSqlJs();
  return createSqlJsDatabase(new Database());
}

/** A device for Node: stand-ins, real SQLite and real sockets. It loads no React Native. */
export async function createTestDevice(overrides: { clock?: FakeClock } = {}) {
  return {
    ...createFakeDevice(overrides.clock),
    database: await createTestDatabase(),
    openSocket: openNodeSocket,
    ...overrides,
  };
}
