import { createSocket, type RemoteInfo } from 'node:dgram';
import { ConfirmedServiceChoice, UnconfirmedServiceChoice } from '@bacnet-js/client';
import type { Logger } from '../../logger.js';
import { decodeDatagram, encodeConfirmedRequest, encodeSimpleAck } from './datagram.js';
import type { BacnetConfig, BacnetDevice } from './schema.js';
import { decodeEventNotification, type EventNotification } from './services.js';

const RESPONSE_TIMEOUT_MS = 3000;
const REBIND_DELAY_MS = 2000;
const INVOKE_ID_COUNT = 256;

/** The device answered with an Error, Reject or Abort PDU. */
export class BacnetRefusalError extends Error {}

export interface BacnetEndpoint {
  /** Sends a confirmed request and resolves with the body of its acknowledgement. */
  sendRequest(device: BacnetDevice, service: number, body: Buffer): Promise<Buffer>;
  close(): Promise<void>;
}

interface EndpointOptions {
  config: BacnetConfig;
  logger: Logger;
  /** A confirmed notification is acknowledged only after the returned promise resolves. */
  onNotification: (device: BacnetDevice, notification: EventNotification) => Promise<void>;
}

/** Opens the UDP socket. It sends unicast only, and only to configured devices. */
export function openEndpoint({ config, logger, onNotification }: EndpointOptions): BacnetEndpoint {
  // reuseAddr lets a standby on the same host take the port from a frozen primary.
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  const pendingRequests = new Map<string, (result: Buffer | Error) => void>();
  let nextInvokeId = 0;
  let isListening = false;
  let rebindTimer: NodeJS.Timeout | undefined;

  function sendDatagram(datagram: Buffer, { host, port }: { host: string; port: number }): void {
    socket.send(datagram, port, host, error => {
      if (error) logger.warn({ err: error, host }, 'BACnet datagram was not sent');
    });
  }

  async function handleDatagram(buffer: Buffer, remote: RemoteInfo): Promise<void> {
    const datagram = decodeDatagram(buffer);
    if (!datagram) return;
    const { apdu, route } = datagram;
    const sender = datagram.origin ?? { host: remote.address, port: remote.port };

    if (apdu.kind === 'ack' || apdu.kind === 'refusal') {
      const settleRequest = pendingRequests.get(`${sender.host}/${apdu.invokeId}`);
      const refusalMessage = `device refused the request with ${apdu.body.toString('hex')}`;
      settleRequest?.(apdu.kind === 'ack' ? apdu.body : new BacnetRefusalError(refusalMessage));
      return;
    }

    const notificationService: number =
      apdu.kind === 'confirmedRequest'
        ? ConfirmedServiceChoice.CONFIRMED_EVENT_NOTIFICATION
        : UnconfirmedServiceChoice.UNCONFIRMED_EVENT_NOTIFICATION;
    if (apdu.service !== notificationService) return;

    const notification = decodeEventNotification(apdu.body);
    const { deviceInstance } = notification;
    const device = config.devices.find(
      ({ instance, host }) => instance === deviceInstance && host === sender.host,
    );
    if (!device) {
      logger.warn({ deviceInstance, host: sender.host }, 'BACnet device is not configured');
      return;
    }
    await onNotification(device, notification);
    if (apdu.kind === 'confirmedRequest') sendDatagram(encodeSimpleAck(apdu, route), sender);
  }

  function sendRequest(device: BacnetDevice, service: number, body: Buffer): Promise<Buffer> {
    const invokeId = nextInvokeId;
    nextInvokeId = (nextInvokeId + 1) % INVOKE_ID_COUNT;
    const requestKey = `${device.host}/${invokeId}`;

    return new Promise((resolve, reject) => {
      if (pendingRequests.has(requestKey)) throw new Error(`invokeId ${invokeId} is in use`);
      // Sending on a socket whose bind failed would bind it to every interface.
      if (rebindTimer) throw new Error(`socket is not bound to ${config.listenHost}`);
      sendDatagram(encodeConfirmedRequest({ invokeId, service, body }, device.route), device);

      const timer = setTimeout(() => {
        settleRequest(new Error(`no response from ${device.host} in ${RESPONSE_TIMEOUT_MS} ms`));
      }, RESPONSE_TIMEOUT_MS);
      function settleRequest(result: Buffer | Error): void {
        clearTimeout(timer);
        pendingRequests.delete(requestKey);
        if (result instanceof Error) reject(result);
        else resolve(result);
      }
      pendingRequests.set(requestKey, settleRequest);
    });
  }

  function bindSocket(): void {
    rebindTimer = undefined;
    socket.bind(config.listenPort, config.listenHost);
  }

  socket.on('message', (buffer, remote) => {
    handleDatagram(buffer, remote).catch((error: unknown) => {
      logger.warn({ err: error, host: remote.address }, 'BACnet datagram was not processed');
    });
  });
  socket.on('listening', () => (isListening = true));
  socket.on('error', error => {
    logger.error({ err: error }, 'BACnet socket failed');
    if (!isListening) rebindTimer ??= setTimeout(bindSocket, REBIND_DELAY_MS);
  });
  bindSocket();

  return {
    sendRequest,
    close() {
      clearTimeout(rebindTimer);
      pendingRequests.forEach(settleRequest => settleRequest(new Error('socket was closed')));
      return new Promise(resolve => socket.close(resolve));
    },
  };
}
