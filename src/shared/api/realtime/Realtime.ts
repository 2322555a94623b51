import type { NetworkState } from '../../device';
import { combineUnsubscribes, createEmitter, type Unsubscribe } from '../../lib';
import type { ActionFrame, AppFrame, ServerFrame } from '../types';
import { SystemConnection } from './SystemConnection';
import type { ConnectOptions, Endpoint, RealtimeDevice, ServerTarget, SystemStatus } from './types';

const MAX_IDLE_WAIT_MS = 10_000;
/** A smaller difference between two clock offsets is measurement noise. */
const CLOCK_OFFSET_TOLERANCE_MS = 1000;

function isSameNetwork(first: NetworkState, second: NetworkState): boolean {
  return (
    first.type === second.type &&
    first.ipAddress === second.ipAddress &&
    first.isCaptivePortal === second.isCaptivePortal
  );
}

/** The connection manager. It keeps a socket open to every server of every signed-in system. */
export class Realtime {
  private readonly systems = new Map<string, SystemConnection>();
  private readonly frames = createEmitter<{ systemId: string; frame: ServerFrame }>();
  private readonly activityChanges = createEmitter();

  constructor(private readonly device: RealtimeDevice) {}

  /**
   * Delivers each frame, except heartbeats and pongs, after the store has applied it. Both servers
   * send every event, so a listener must tolerate duplicates.
   */
  subscribe(listener: (systemId: string, frame: ServerFrame) => void): Unsubscribe {
    return this.frames.subscribe(({ systemId, frame }) => {
      try {
        listener(systemId, frame);
      } catch (error) {
        // One feature's error must not interrupt the delivery of alarms.
        this.device.crashReporter.reportError(error);
      }
    });
  }

  /** Sends without queueing or confirmation, and returns `false` if no socket could take it. */
  sendFrame(systemId: string, frame: AppFrame, target: 'inUse' | 'all' = 'inUse'): boolean {
    return this.systems.get(systemId)?.sendFrame(frame, target) ?? false;
  }

  getStatus(systemId: string): SystemStatus | undefined {
    return this.systems.get(systemId)?.status;
  }

  getEndpoints(systemId: string): Endpoint[] {
    return this.systems.get(systemId)?.getEndpoints() ?? [];
  }

  /** The time of the system's server. The stored offset is stale after the phone's clock jumped. */
  getServerNowMs(systemId: string, storedOffsetMs: number): number {
    const offsetMs = this.systems.get(systemId)?.getClockOffsetMs() ?? storedOffsetMs;
    const isStale = Math.abs(offsetMs - storedOffsetMs) >= CLOCK_OFFSET_TOLERANCE_MS;
    return this.device.clock.getNowMs() + (isStale ? offsetMs : storedOffsetMs);
  }

  /** Checks every open socket, and retries every failed server without waiting for the backoff. */
  probeServers(): void {
    this.systems.forEach(system => system.probe());
  }

  /** Resolves when no synchronisation or action is using the link, or after 10 s. */
  waitUntilIdle(systemId: string): Promise<void> {
    const isIdle = () => this.systems.get(systemId)?.isIdle() ?? true;
    if (isIdle()) return Promise.resolve();
    return new Promise(resolve => {
      const finishWaiting = () => {
        unsubscribe();
        resolve();
      };
      const unsubscribe = combineUnsubscribes(
        this.device.clock.setTimer(MAX_IDLE_WAIT_MS, finishWaiting),
        this.activityChanges.subscribe(() => isIdle() && finishWaiting()),
      );
    });
  }

  // The remaining methods are for `features/sync-records`, which owns the connections.

  /** Follows network changes and returns to the foreground. The result also disconnects. */
  start(): Unsubscribe {
    const { network, appLifecycle } = this.device;
    let currentNetwork = network.getState();
    return combineUnsubscribes(
      network.subscribe(nextNetwork => {
        const previousNetwork = currentNetwork;
        currentNetwork = nextNetwork;
        if (isSameNetwork(previousNetwork, nextNetwork)) return;
        this.systems.forEach(system => system.handleNetworkChange(previousNetwork.type));
      }),
      appLifecycle.subscribe(isInForeground => isInForeground && this.probeServers()),
      () => [...this.systems.keys()].forEach(systemId => this.disconnect(systemId)),
    );
  }

  connect({ systemId, token, servers, delegate }: ConnectOptions): void {
    this.disconnect(systemId);
    const system = new SystemConnection(this.device, {
      systemId,
      token,
      delegate: {
        ...delegate,
        onFrame: frame => {
          delegate.onFrame(frame);
          this.frames.emit({ systemId, frame });
        },
        onStatus: status => {
          delegate.onStatus(status);
          this.activityChanges.emit();
        },
      },
    });
    this.systems.set(systemId, system);
    system.setServers(servers);
  }

  setServers(systemId: string, servers: ServerTarget[]): void {
    this.systems.get(systemId)?.setServers(servers);
  }

  /** Sets the one action in flight. It is repeated, on both servers, until it is replaced. */
  setHeadAction(systemId: string, frame: ActionFrame | undefined): void {
    this.systems.get(systemId)?.setHeadAction(frame);
    this.activityChanges.emit();
  }

  disconnect(systemId: string): void {
    this.systems.get(systemId)?.close();
    this.systems.delete(systemId);
    this.activityChanges.emit();
  }
}
