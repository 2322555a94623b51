import { runTransaction } from '../db/database.js';
import { recordUptime } from '../presence/presence.js';
import type { ServerContext } from '../serverModule.js';
import { CloseCode, encodeFrame } from './connections.js';

const HEARTBEAT_INTERVAL_MS = 5000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

/** Sends one heartbeat to every socket, provided that the whole delivery path works. */
export async function sendHeartbeat(context: ServerContext): Promise<void> {
  const { bus, licence, connections } = context;
  await bus.probe();
  const licenceValid = await licence.refresh();
  const data = encodeFrame({
    type: 'heartbeat',
    timestamp: new Date().toISOString(),
    licenceValid,
  });
  const idleBeforeMs = performance.now() - IDLE_SOCKET_TIMEOUT_MS;
  for (const connection of connections.listAll()) {
    connection.sendEncoded(data);
    if (!licenceValid) connection.close(CloseCode.licenceRefused, 'Licence invalid');
    else if (connection.lastFrameAtMs < idleBeforeMs) {
      connection.close(CloseCode.tryAgainLater, 'No heartbeat received');
    }
  }
  await runTransaction(context.db, recordUptime);
}

/** Runs on wall-clock boundaries, so that both servers wake a phone's radio once. */
export function startHeartbeats(context: ServerContext): () => void {
  let timer: NodeJS.Timeout;
  function scheduleHeartbeat(): void {
    // A timer can fire 1 ms early, which must not schedule the same boundary twice.
    const delayMs = HEARTBEAT_INTERVAL_MS - ((Date.now() + 50) % HEARTBEAT_INTERVAL_MS) + 50;
    timer = setTimeout(() => {
      scheduleHeartbeat();
      sendHeartbeat(context).catch((error: unknown) =>
        context.logger.error({ err: error }, 'Heartbeat failed'),
      );
    }, delayMs);
  }
  scheduleHeartbeat();
  return () => clearTimeout(timer);
}
