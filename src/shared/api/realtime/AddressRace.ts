import type { Clock } from '../../device';
import { Timer } from '../../lib';
import type { ServerSocket, SocketFailure } from './ServerSocket';

const STAGGER_DELAY_MS = 250;

export interface AddressFailure extends SocketFailure {
  url: string;
}

interface AddressRaceOptions {
  clock: Clock;
  urls: string[];
  createSocket(url: string): ServerSocket;
  onAllFailed(failures: AddressFailure[]): void;
}

/**
 * Tries a server's addresses staggered, as in RFC 8305. Only one socket synchronises at a time, so
 * that a weak link does not carry the records twice.
 */
export class AddressRace {
  readonly sockets = new Set<ServerSocket>();
  private readonly remainingUrls: string[];
  private readonly failures: AddressFailure[] = [];
  private readonly staggerTimer: Timer;

  constructor(private readonly options: AddressRaceOptions) {
    this.remainingUrls = [...options.urls];
    this.staggerTimer = new Timer(options.clock);
  }

  openNextSocket(): void {
    const url = this.remainingUrls.shift();
    if (url === undefined) {
      if (this.sockets.size === 0) this.options.onAllFailed(this.failures);
      return;
    }
    const socket = this.options.createSocket(url);
    this.sockets.add(socket);
    this.staggerTimer.start(STAGGER_DELAY_MS, () => this.openNextSocket());
    socket.open();
  }

  /** Closes every socket except `openSocket`. Their addresses are tried again if it fails. */
  selectSocket(openSocket: ServerSocket): void {
    this.staggerTimer.cancel();
    for (const socket of this.sockets) {
      if (socket === openSocket) continue;
      socket.close();
      this.sockets.delete(socket);
      this.remainingUrls.push(socket.url);
    }
  }

  handleFailure(socket: ServerSocket, failure: SocketFailure): void {
    this.staggerTimer.cancel();
    this.sockets.delete(socket);
    this.failures.push({ ...failure, url: socket.url });
    this.openNextSocket();
  }

  cancel(): void {
    this.staggerTimer.cancel();
    this.sockets.forEach(socket => socket.close());
    this.sockets.clear();
  }
}
