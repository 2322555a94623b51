import { once } from 'node:events';
import { Socket } from 'node:net';
import modbus from 'jsmodbus';
import type { ConnectorDriver, EventSink, RunningConnector } from '../sourceEvent.js';
import { startPolling } from '../startPolling.js';
import { listSupervisedPeers, PEER_DEVICE_KEY } from '../supervision.js';
import {
  createReadRange,
  decodeRawValue,
  planReadRanges,
  toSourceEvent,
  type ReadRange,
} from './registers.js';
import type { ModbusConfig, ModbusPoint } from './schema.js';

const RESPONSE_TIMEOUT_MS = 3000;
/** An unchanged value is stored this often, so that the trend and the time of reading advance. */
const REFRESH_INTERVAL_MS = 60_000;
/** Illegal function, illegal address, illegal value and device failure. */
const POINT_EXCEPTION_CODES = [1, 2, 3, 4];

const READ_METHODS = {
  coil: 'readCoils',
  discreteInput: 'readDiscreteInputs',
  holdingRegister: 'readHoldingRegisters',
  inputRegister: 'readInputRegisters',
} as const;

type Reading = [point: ModbusPoint, rawValue: number];

/** Other exceptions come from a busy device, or from a gateway whose device does not answer. */
function isPointException(error: unknown): boolean {
  if (!modbus.errors.isUserRequestError(error)) return false;
  const response: unknown = error.response;
  const body: unknown = response instanceof modbus.ModbusTCPResponse ? response.body : undefined;
  return (
    body instanceof modbus.responses.ExceptionResponseBody &&
    POINT_EXCEPTION_CODES.includes(body.code)
  );
}

async function readRange(client: modbus.ModbusTCPClient, range: ReadRange): Promise<Reading[]> {
  try {
    const { response } = await client[READ_METHODS[range.table]](range.address, range.count);
    const values = Array.from<number | boolean, number>(response.body.valuesAsArray, Number);
    return range.points.map(point => [point, decodeRawValue(point, range, values)]);
  } catch (error) {
    if (!isPointException(error)) throw error;
    if (range.points.length === 1) return range.points.map(point => [point, NaN]);
    // One wrong address must not hide its neighbours.
    const readings: Reading[] = [];
    for (const point of range.points) {
      readings.push(...(await readRange(client, createReadRange(point))));
    }
    return readings;
  }
}

function startConnector(config: ModbusConfig, sink: EventSink): RunningConnector {
  const ranges = planReadRanges(config.points);
  const lastReports = new Map<ModbusPoint, { rawValue: number; reportedAtMs: number }>();
  let connection: { socket: Socket; client: modbus.ModbusTCPClient } | undefined;

  async function connectClient(): Promise<modbus.ModbusTCPClient> {
    if (connection && !connection.socket.destroyed) return connection.client;
    const socket = new Socket();
    const client = new modbus.ModbusTCPClient(socket, config.unitId, RESPONSE_TIMEOUT_MS);
    connection = { socket, client };
    socket.on('error', error => sink.logger.debug({ err: error }, 'Modbus socket failed'));
    socket.connect(config.port, config.host);
    await once(socket, 'connect', { signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS) });
    return client;
  }

  /** Does not wait for the commit, so that a flood of changes does not delay the next poll. */
  function reportReading([point, rawValue]: Reading): void {
    const lastReport = lastReports.get(point);
    const isFresh = lastReport && performance.now() - lastReport.reportedAtMs < REFRESH_INTERVAL_MS;
    if (isFresh && Object.is(lastReport.rawValue, rawValue)) return;

    lastReports.set(point, { rawValue, reportedAtMs: performance.now() });
    sink.reportEvent(toSourceEvent(point, rawValue)).catch((error: unknown) => {
      lastReports.delete(point);
      sink.logger.warn({ err: error, point: point.name }, 'Modbus reading was not stored');
    });
  }

  async function pollDevice(): Promise<void> {
    try {
      const client = await connectClient();
      for (const range of ranges) (await readRange(client, range)).forEach(reportReading);
      sink.recordHeartbeat(PEER_DEVICE_KEY);
    } catch (error) {
      // A late or malformed response would leave the stream out of step with the requests.
      connection?.socket.destroy();
      throw error;
    }
  }

  const intervalMs = config.pollIntervalSec * 1000;
  const poller = startPolling({ intervalMs, poll: pollDevice, logger: sink.logger });
  return {
    async stop() {
      await poller.stop();
      connection?.socket.destroy();
    },
  };
}

export function createModbusDriver(config: ModbusConfig): ConnectorDriver {
  return {
    supervisedDevices: listSupervisedPeers(config),
    hasPoint: pointKey => config.points.some(point => point.name === pointKey),
    start: sink => startConnector(config, sink),
  };
}
