import type { NetworkType } from '../../device';
import { Timer } from '../../lib';
import { PROTOCOL_VERSION } from '../protocol';
import type { ActionFrame, AppFrame, ServerFrame, ServerRole } from '../types';
import { ActionSender } from './ActionSender';
import { selectServerInUse } from './failover';
import { selectMainProblem } from './problems';
import { ServerConnection } from './ServerConnection';
import type { ServerSocket } from './ServerSocket';
import { getSystemState, listStatusEvents } from './statusChanges';
import type { ConnectOptions, Endpoint, RealtimeDevice, ServerTarget, SystemStatus } from './types';

const FOREGROUND_PROBE_TIMEOUT_MS = 5000;

/** The connections to one system's servers, and the choice of the one in use. */
export class SystemConnection {
  status: SystemStatus = { state: 'connecting', servers: [], isFailedOver: false };

  private connections: ServerConnection[] = [];
  private handOver?: { from: NetworkType; startedAtMs: number };
  private serverClockOriginMs?: number;
  private isClosed = false;
  private readonly actionSender: ActionSender;
  private readonly returnTimer: Timer;

  constructor(
    private readonly device: RealtimeDevice,
    private readonly options: Omit<ConnectOptions, 'servers'>,
  ) {
    this.actionSender = new ActionSender(device.clock, () => this.getSynchronisedSockets());
    this.returnTimer = new Timer(device.clock);
  }

  /** Keeps the connections of servers whose addresses are unchanged. */
  setServers(targets: ServerTarget[]): void {
    const previousConnections = this.connections;
    this.connections = targets.map(
      target =>
        previousConnections.find(
          ({ role, target: { urls } }) =>
            role === target.role && urls.join() === target.urls.join(),
        ) ?? this.createConnection(target),
    );
    const removedConnections = previousConnections.filter(
      entry => !this.connections.includes(entry),
    );
    const addedConnections = this.connections.filter(entry => !previousConnections.includes(entry));
    removedConnections.forEach(connection => connection.close());
    addedConnections.forEach(connection => connection.reconnect());
    if (removedConnections.length + addedConnections.length > 0) this.updateStatus();
  }

  handleNetworkChange(previousType: NetworkType): void {
    this.handOver = { from: previousType, startedAtMs: this.device.clock.getMonotonicMs() };
    this.connections.forEach(connection => connection.reconnect());
    this.updateStatus();
  }

  probe(): void {
    for (const connection of this.connections) {
      if (connection.socket) connection.socket.probe(FOREGROUND_PROBE_TIMEOUT_MS);
      else connection.retryNow();
    }
  }

  sendFrame(frame: AppFrame, target: 'inUse' | 'all'): boolean {
    const sockets =
      target === 'all'
        ? this.getAllSockets().filter(socket => socket.databaseEpoch !== undefined)
        : [...this.getSynchronisedSockets().values()].slice(0, 1);
    sockets.forEach(socket => socket.send(frame));
    return sockets.length > 0;
  }

  setHeadAction(frame: ActionFrame | undefined): void {
    this.actionSender.setFrame(frame);
  }

  /** Whether no synchronisation or action is using the link. */
  isIdle(): boolean {
    const isSendingAction = this.status.state === 'online' && this.actionSender.frame !== undefined;
    const isSynchronising = this.status.state === 'connecting' || this.handOver !== undefined;
    return this.status.state === 'offline' || (!isSendingAction && !isSynchronising);
  }

  /** The connected servers, that in use first; with none, each server's most likely address. */
  getEndpoints(): Endpoint[] {
    const connectedUrls = [...this.getSynchronisedSockets().values()].map(socket => socket.url);
    const baseUrls =
      connectedUrls.length > 0
        ? connectedUrls
        : this.connections.flatMap(connection => connection.getUrls().slice(0, 1));
    return baseUrls.map(baseUrl => ({ baseUrl, token: this.options.token }));
  }

  /** The server's time minus the phone's, once it was measured. It stays correct while offline. */
  getClockOffsetMs(): number | undefined {
    if (this.serverClockOriginMs === undefined) return undefined;
    const { clock } = this.device;
    return Math.round(this.serverClockOriginMs + clock.getMonotonicMs() - clock.getNowMs());
  }

  close(): void {
    this.isClosed = true;
    this.returnTimer.cancel();
    this.actionSender.setFrame(undefined);
    this.connections.forEach(connection => connection.close());
  }

  private getAllSockets(): ServerSocket[] {
    return this.connections.flatMap(connection => connection.getSockets());
  }

  private getSynchronisedSockets(): Map<ServerRole, ServerSocket> {
    const isInUse = (connection: ServerConnection) => connection.role === this.status.roleInUse;
    return new Map(
      [...this.connections]
        .sort((first, second) => Number(isInUse(second)) - Number(isInUse(first)))
        .flatMap(({ role, socket }) => (socket ? [[role, socket] as const] : [])),
    );
  }

  private createConnection(target: ServerTarget): ServerConnection {
    const { systemId, token, delegate } = this.options;
    return new ServerConnection({
      device: this.device,
      systemId,
      target,
      delegate: {
        ...delegate,
        onRefusal: refusal => {
          // While another server accepts the session, or still may, the refusing one is at fault.
          if (this.status.state === 'offline') delegate.onRefusal(refusal);
        },
      },
      createHello: () => ({
        type: 'hello',
        protocolVersion: PROTOCOL_VERSION,
        token,
        ...delegate.getSyncState(),
      }),
      onFrame: frame => this.handleFrame(frame, target.role),
      onSynchronised: hadFailed => this.handleSynchronised(target.role, hadFailed),
      onChange: () => this.updateStatus(),
    });
  }

  private handleFrame(frame: ServerFrame, role: ServerRole): void {
    if (frame.type === 'action.result') this.actionSender.handleResult(frame.actionId, role);
    if (frame.type === 'sync') {
      // A socket from another epoch could still deliver version numbers that were since reused.
      this.getAllSockets()
        .filter(({ databaseEpoch }) => databaseEpoch && databaseEpoch !== frame.databaseEpoch)
        .forEach(socket => socket.fail({ problem: 'unreachable' }));
    }
    if (!this.isClosed) this.options.delegate.onFrame(frame);
  }

  private handleSynchronised(role: ServerRole, hadFailed: boolean): void {
    const { delegate } = this.options;
    const { handOver } = this;
    // The second server of a start or a hand-over adds nothing that features must react to.
    const isRedundant = this.status.state === 'online' && !handOver && !hadFailed;
    this.handOver = undefined;
    // The head may have gone into a socket that no longer works.
    this.actionSender.restart(role);
    this.updateStatus();
    if (handOver) {
      delegate.onEvent({
        type: 'handedOver',
        from: handOver.from,
        to: this.device.network.getState().type,
        durationMs: Math.round(this.device.clock.getMonotonicMs() - handOver.startedAtMs),
      });
    }
    if (!isRedundant) delegate.onSynchronised();
  }

  private updateStatus(): void {
    if (this.isClosed) return;
    const { clock } = this.device;
    const { delegate } = this.options;
    const previous = this.status;
    const servers = this.connections.map(connection => connection.getStatus());
    const state = getSystemState(servers);
    const selection = selectServerInUse(servers, previous.isFailedOver, clock.getMonotonicMs());
    const problems = servers.map(server => server.problem);
    const status: SystemStatus = {
      ...selection,
      state,
      servers,
      problem: state === 'offline' ? selectMainProblem(problems) : undefined,
      offlineSinceMs:
        state === 'online' ? undefined : (previous.offlineSinceMs ?? clock.getNowMs()),
    };
    this.status = status;

    this.returnTimer.cancel();
    if (selection.returnToPrimaryAtMonotonicMs !== undefined) {
      const delayMs = selection.returnToPrimaryAtMonotonicMs - clock.getMonotonicMs();
      this.returnTimer.start(delayMs, () => this.updateStatus());
    }
    if (selection.roleInUse !== previous.roleInUse) this.actionSender.resetPreference();

    const [socket] = [...this.getSynchronisedSockets().values(), ...this.getAllSockets()];
    this.serverClockOriginMs = socket?.serverClockOriginMs ?? this.serverClockOriginMs;
    const clockOffsetMs = this.getClockOffsetMs();
    if (clockOffsetMs !== undefined) delegate.onClockOffset(clockOffsetMs);
    delegate.onStatus(status);
    listStatusEvents(previous, status).forEach(delegate.onEvent);
  }
}
