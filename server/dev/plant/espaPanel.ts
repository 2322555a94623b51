import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { listenOnLoopback } from './loopback.js';

const REPLY_TIMEOUT_MS = 20_000;

export interface PanelCall {
  text?: string;
  callAddress?: string;
  isReset?: boolean;
  priority?: string;
}

export function encodeCallBlock({
  text,
  callAddress = '100',
  isReset,
  priority,
}: PanelCall): Buffer {
  const records = Object.entries({ 1: callAddress, 2: text, 4: isReset ? '1' : '3', 6: priority })
    .filter(([, value]) => value !== undefined)
    .map(([identifier, value]) => `${identifier}\x1f${value}`);
  const block = Buffer.from(`1\x02${records.join('\x1e')}\x03`, 'latin1');
  return Buffer.of(
    0x01,
    ...block,
    block.reduce((checksum, byte) => checksum ^ byte),
  );
}

/** A nurse call system or fire panel behind a serial-to-TCP converter, as ESPA control station 1. */
export async function startEspaPanel() {
  const server = createServer({ noDelay: true });
  const listener = await listenOnLoopback(server);

  async function waitForLine(): Promise<Socket> {
    const [socket] = listener.sockets;
    if (socket) return socket;
    await once(server, 'connection', { signal: AbortSignal.timeout(REPLY_TIMEOUT_MS) });
    return waitForLine();
  }

  /** Resolves with the reply. */
  async function sendBytes(bytes: Buffer | string): Promise<string> {
    const socket = await waitForLine();
    socket.write(bytes);
    return String(await once(socket, 'data', { signal: AbortSignal.timeout(REPLY_TIMEOUT_MS) }));
  }

  /** Polls itself, selects station 2 and sends the call. Rejects unless both are acknowledged. */
  async function sendCall(call: PanelCall): Promise<void> {
    for (const bytes of ['1\x052\x05', encodeCallBlock(call)]) {
      const reply = await sendBytes(bytes);
      if (reply !== '\x06') throw new Error(`Expected ACK, received ${JSON.stringify(reply)}`);
    }
    (await waitForLine()).write('\x04');
  }

  return { ...listener, sendBytes, sendCall };
}
