import { Timer } from '../../lib';
import { isSessionRefusal } from '../protocol';
import type { ApiSchemas, ConnectionProblem, ServerFrame, ServerRole } from '../types';
import { AddressRace, type AddressFailure } from './AddressRace';
import { getOpenTimeoutMs, getRetryDelayMs } from './backoff';
import { diagnoseFailures } from './diagnoseFailures';
import { selectMainProblem } from './problems';
import { ServerSocket, type SocketFailure } from './ServerSocket';
import type { ConnectionDelegate, RealtimeDevice, ServerStatus, ServerTarget } from './types';

const INITIAL_SYNC_TIMEOUT_MS = 15_000;
const MAX_SYNC_TIMEOUT_MS = 120_000;
/** A connection that ends sooner counts as a failure, so that a flapping server gets backoff. */
const STABLE_CONNECTION_MS = 10_000;

export interface ServerConnectionOptions {
  device: RealtimeDevice;
  systemId: string;
  target: ServerTarget;
  delegate: Pick<ConnectionDelegate, 'getPreferredUrl' | 'onUrlSelected' | 'onRefusal'>;
  createHello(): ApiSchemas['HelloFrame'];
  onFrame(frame: ServerFrame): void;
  onSynchronised(hadFailed: boolean): void;
  onChange(): void;
}

/** Keeps one synchronised socket to one server, through failures and network changes. */
export class ServerConnection {
  readonly role: ServerRole;
  /** The synchronised socket. During a hand-over it is the old one, until the new one is ready. */
  socket?: ServerSocket;

  private race?: AddressRace;
  private diagnosis?: AbortController;
  private problem?: ConnectionProblem;
  private failureCount = 0;
  private syncTimeoutMs = INITIAL_SYNC_TIMEOUT_MS;
  private connectedAtMs?: number;
  private lastSeenAtMs?: number;
  private readonly retryTimer: Timer;

  constructor(private readonly options: ServerConnectionOptions) {
    this.role = options.target.role;
    this.retryTimer = new Timer(options.device.clock);
  }

  get target(): ServerTarget {
    return this.options.target;
  }

  getStatus(): ServerStatus {
    const { role, socket, problem, lastSeenAtMs } = this;
    if (!socket) return { role, state: problem ? 'down' : 'connecting', problem, lastSeenAtMs };
    return {
      role,
      state: 'connected',
      url: socket.url,
      roundTripMs: socket.roundTripMs,
      lastSeenAtMs: socket.lastSeenAtMs,
      connectedAtMonotonicMs: this.connectedAtMs,
    };
  }

  /** The synchronised socket and those that are still opening or synchronising. */
  getSockets(): ServerSocket[] {
    return [...(this.socket ? [this.socket] : []), ...(this.race?.sockets ?? [])];
  }

  /** The addresses in the order of attempts: first the last one that worked on this network type. */
  getUrls(): string[] {
    const { device, delegate, target } = this.options;
    const preferredUrl = delegate.getPreferredUrl(this.role, device.network.getState().type);
    return [
      ...target.urls.filter(url => url === preferredUrl),
      ...target.urls.filter(url => url !== preferredUrl),
    ];
  }

  /** Starts a new attempt at once and resets the backoff. */
  reconnect(): void {
    this.cancelAttempt();
    this.failureCount = 0;
    this.problem = undefined;
    if (this.options.device.network.getState().type === 'none') {
      // Attempts continue all the same, in case the platform's report is wrong.
      this.problem = 'noNetwork';
      this.releaseSocket();
    }
    if (this.target.urls.length === 0) this.problem = 'unconfirmedCleartext';
    else this.startAttempt();
  }

  /** Skips the backoff. Unlike `reconnect`, it keeps the last problem until an attempt succeeds. */
  retryNow(): void {
    if (this.getSockets().some(socket => socket.phase !== 'opening')) return;
    this.cancelAttempt();
    this.failureCount = 0;
    if (this.target.urls.length > 0) this.startAttempt();
  }

  close(): void {
    this.cancelAttempt();
    this.releaseSocket();
  }

  private cancelAttempt(): void {
    this.retryTimer.cancel();
    this.diagnosis?.abort();
    this.diagnosis = undefined;
    this.race?.cancel();
    this.race = undefined;
  }

  private releaseSocket(): void {
    this.lastSeenAtMs = this.socket?.lastSeenAtMs ?? this.lastSeenAtMs;
    this.socket?.close();
    this.socket = undefined;
    this.connectedAtMs = undefined;
  }

  private startAttempt(): void {
    const { clock } = this.options.device;
    const startedAtMs = clock.getMonotonicMs();
    this.race = new AddressRace({
      clock,
      urls: this.getUrls(),
      createSocket: url => this.createSocket(url),
      onAllFailed: failures => {
        this.race = undefined;
        // A page that is too large for a weak link would otherwise time out on every attempt.
        if (failures.some(failure => failure.isSyncTimeout)) {
          this.syncTimeoutMs = Math.min(MAX_SYNC_TIMEOUT_MS, this.syncTimeoutMs * 2);
        }
        this.problem ??= selectMainProblem(failures.map(failure => failure.problem));
        this.scheduleRetry(clock.getMonotonicMs() - startedAtMs);
        this.startDiagnosis(failures);
        this.options.onChange();
      },
    });
    this.race.openNextSocket();
  }

  private createSocket(url: string): ServerSocket {
    const { device, createHello, onFrame, onChange } = this.options;
    const socket: ServerSocket = new ServerSocket({
      device,
      url,
      openTimeoutMs: getOpenTimeoutMs(this.failureCount),
      syncTimeoutMs: this.syncTimeoutMs,
      createHello,
      onFrame,
      onMeasurement: onChange,
      onOpen: () => this.race?.selectSocket(socket),
      onSynchronised: () => this.adoptSocket(socket),
      onFailure: failure => {
        if (socket === this.socket) this.handleConnectionLoss(socket.url, failure);
        else this.race?.handleFailure(socket, failure);
      },
    });
    return socket;
  }

  private adoptSocket(socket: ServerSocket): void {
    const { device, delegate } = this.options;
    const hadFailed = this.problem !== undefined;
    this.race?.sockets.delete(socket);
    this.cancelAttempt();
    this.socket?.close();
    this.socket = socket;
    this.problem = undefined;
    this.connectedAtMs ??= device.clock.getMonotonicMs();
    this.syncTimeoutMs = INITIAL_SYNC_TIMEOUT_MS;
    this.options.onSynchronised(hadFailed);
    delegate.onUrlSelected(this.role, device.network.getState().type, socket.url);
  }

  private handleConnectionLoss(url: string, failure: SocketFailure): void {
    const nowMs = this.options.device.clock.getMonotonicMs();
    if (nowMs - (this.connectedAtMs ?? nowMs) >= STABLE_CONNECTION_MS) this.failureCount = 0;
    this.releaseSocket();
    // During a hand-over the old socket is expected to fail, and the running attempt decides.
    if (!this.race) {
      this.problem = failure.problem;
      this.scheduleRetry(0);
      if (isSessionRefusal(failure.problem)) this.startDiagnosis([{ ...failure, url }]);
    }
    this.options.onChange();
  }

  /** The delay counts from the start of the failed attempt, which took `elapsedMs`. */
  private scheduleRetry(elapsedMs: number): void {
    const delayMs = getRetryDelayMs(this.failureCount, Math.random());
    this.failureCount += 1;
    this.retryTimer.start(delayMs - elapsedMs, () => this.startAttempt());
  }

  private startDiagnosis(failures: AddressFailure[]): void {
    if (this.diagnosis) return;
    const { device, systemId, delegate, onChange } = this.options;
    this.diagnosis = new AbortController();
    const { signal } = this.diagnosis;
    diagnoseFailures({ device, systemId, failures, signal })
      .then(problem => {
        if (signal.aborted) return;
        this.diagnosis = undefined;
        this.problem = problem;
        onChange();
        if (isSessionRefusal(problem)) delegate.onRefusal(problem);
      })
      .catch(device.crashReporter.reportError);
  }
}
