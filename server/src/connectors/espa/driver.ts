import { connect, type Socket } from 'node:net';
import type { ConnectorDriver, EventSink, RunningConnector } from '../sourceEvent.js';
import { startPolling } from '../startPolling.js';
import { listSupervisedPeers, PEER_DEVICE_KEY } from '../supervision.js';
import { ACK, createEspaParser, EOT, NAK, type EspaCall, type EspaMessage } from './parser.js';
import type { EspaConfig } from './schema.js';
import { toSourceEvent } from './toSourceEvent.js';

const RECONNECT_DELAY_MS = 1000;
const CONNECT_TIMEOUT_MS = 5000;
const KEEPALIVE_DELAY_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 1000;
const TRANSMISSION_ERROR_REPLY = Buffer.of(0x31, NAK);
const BUSY_REPLY = Buffer.of(0x32, NAK);

/** A reset without text names only a pager, which can have calls from several rooms. */
async function resetByCallAddress(sink: EventSink, callAddress?: string): Promise<void> {
  const points = await sink.listAbnormalPoints();
  const [point, ...otherPoints] = points.filter(
    ({ reference }) => reference?.callAddress === callAddress,
  );
  if (otherPoints.length > 0) {
    sink.logger.warn({ callAddress }, 'ESPA reset without text matches several calls');
  } else if (point) {
    await sink.reportEvent({ pointKey: point.pointKey, condition: 'normal' });
  }
}

async function receiveCall(config: EspaConfig, sink: EventSink, call: EspaCall): Promise<Buffer> {
  try {
    if (call.isReset && !call.text) {
      await resetByCallAddress(sink, call.callAddress);
    } else {
      const event = toSourceEvent(config, call);
      if (event) await sink.reportEvent(event);
    }
    return Buffer.of(ACK);
  } catch (error) {
    sink.logger.warn({ err: error }, 'ESPA call was not stored');
    return BUSY_REPLY;
  }
}

/** Answers the control station until the connection ends. */
async function serveLine(config: EspaConfig, sink: EventSink, socket: Socket): Promise<void> {
  const parseChunk = createEspaParser(config.encoding);
  let hasMasterStation = false;

  async function createReply(message: EspaMessage): Promise<Buffer | undefined> {
    switch (message.kind) {
      case 'enquiry':
        if (message.address !== String(config.address)) {
          hasMasterStation = true;
          return undefined;
        }
        // A selection is answered with ACK. A poll is answered with EOT: Klaxa has nothing to send.
        return Buffer.of(hasMasterStation || config.selectsWithoutPoll ? ACK : EOT);
      case 'endOfTransmission':
        hasMasterStation = false;
        return undefined;
      case 'call':
        return receiveCall(config, sink, message.call);
      case 'otherBlock':
        return Buffer.of(ACK);
      case 'corruptBlock':
        return TRANSMISSION_ERROR_REPLY;
    }
  }

  const chunks: AsyncIterable<Buffer> = socket;
  for await (const chunk of chunks) {
    for (const message of parseChunk(chunk)) {
      if (message.kind !== 'corruptBlock') sink.recordHeartbeat(PEER_DEVICE_KEY);
      const reply = await createReply(message);
      if (reply) socket.write(reply);
    }
  }
}

function startConnector(config: EspaConfig, sink: EventSink): RunningConnector {
  let currentSocket: Socket | undefined;

  function connectAndServe(): Promise<void> {
    const socket = connect({
      host: config.host,
      port: config.port,
      noDelay: true,
      keepAlive: true,
      keepAliveInitialDelay: KEEPALIVE_DELAY_MS,
      timeout: CONNECT_TIMEOUT_MS,
    });
    currentSocket = socket;
    socket.once('connect', () => socket.setTimeout(0));
    socket.once('timeout', () => {
      socket.destroy(new Error(`no connection to ${config.host} in ${CONNECT_TIMEOUT_MS} ms`));
    });
    return serveLine(config, sink, socket);
  }

  const poller = startPolling({
    intervalMs: RECONNECT_DELAY_MS,
    poll: connectAndServe,
    logger: sink.logger,
  });
  const heartbeatTimer = setInterval(() => {
    const isConnected = currentSocket?.readyState === 'open';
    if (isConnected && config.supervision === 'connection') sink.recordHeartbeat(PEER_DEVICE_KEY);
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      const stopped = poller.stop();
      currentSocket?.destroy();
      await stopped;
    },
  };
}

export function createEspaDriver(config: EspaConfig): ConnectorDriver {
  return {
    supervisedDevices: listSupervisedPeers(config),
    hasPoint: () => true,
    start: sink => startConnector(config, sink),
  };
}
