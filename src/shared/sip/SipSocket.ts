import type { Socket as JsSipSocket } from 'jssip';
import type { DeviceServices, Socket } from '../device';
import { Timer } from '../lib';

const CONNECT_TIMEOUT_MS = 5000;

/**
 * JsSIP's transport on the device's WebSocket. It opens all of the PBX's addresses at once and keeps
 * the first that answers, because the on-site address does not fail quickly on mobile data.
 */
export class SipSocket implements JsSipSocket {
  url: string;
  via_transport: string;
  readonly sip_uri: string;
  receivedMessageCount = 0;

  // JsSIP assigns these three before it calls connect().
  onconnect: JsSipSocket['onconnect'] = () => undefined;
  ondisconnect: JsSipSocket['ondisconnect'] = () => undefined;
  ondata: JsSipSocket['ondata'] = () => undefined;

  private readonly connectingSockets = new Set<Socket>();
  private openSocket?: Socket;
  private readonly connectTimer: Timer;

  constructor(
    private readonly device: Pick<DeviceServices, 'clock' | 'openSocket'>,
    private readonly urls: string[],
    domain: string,
  ) {
    this.url = urls[0] ?? '';
    this.via_transport = getViaTransport(this.url);
    this.sip_uri = `sip:${domain};transport=ws`;
    this.connectTimer = new Timer(device.clock);
  }

  /** Both JsSIP and `SipRegistration` reconnect, so a second call has no effect. */
  connect(): void {
    if (this.isConnected() || this.isConnecting()) return;
    this.connectTimer.start(CONNECT_TIMEOUT_MS, () => this.reset());
    this.urls.forEach(url => this.connectTo(url));
  }

  disconnect(): void {
    const sockets = [...this.connectingSockets, this.openSocket];
    this.connectTimer.cancel();
    this.connectingSockets.clear();
    this.openSocket = undefined;
    sockets.forEach(socket => socket?.close());
  }

  /** Drops the connection without waiting for its close event, so that JsSIP reconnects. */
  reset(): void {
    if (!this.isConnected() && !this.isConnecting()) return;
    this.disconnect();
    this.ondisconnect(true);
  }

  send(message: unknown): boolean {
    this.openSocket?.send(String(message));
    return this.isConnected();
  }

  isConnected(): boolean {
    return this.openSocket !== undefined;
  }

  isConnecting(): boolean {
    return this.connectingSockets.size > 0;
  }

  private connectTo(url: string): void {
    const socket = this.device.openSocket(
      url,
      {
        onOpen: () => {
          if (!this.connectingSockets.delete(socket)) return socket.close();
          this.disconnect();
          this.openSocket = socket;
          this.url = url;
          this.via_transport = getViaTransport(url);
          this.onconnect();
        },
        onMessage: text => {
          if (socket !== this.openSocket) return;
          this.receivedMessageCount += 1;
          this.ondata(text);
        },
        onClose: () => {
          const isLastAttempt =
            this.connectingSockets.has(socket) && this.connectingSockets.size === 1;
          if (socket === this.openSocket || isLastAttempt) this.reset();
          else this.connectingSockets.delete(socket);
        },
      },
      'sip',
    );
    this.connectingSockets.add(socket);
  }
}

function getViaTransport(url: string): string {
  return url.startsWith('wss:') ? 'WSS' : 'WS';
}
