import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Action } from '@reduxjs/toolkit';
import { createFakeClock, type FakeClock } from '../../dev/fakes/clock';
import { createFakeAlertServices } from '../../dev/fakes/fakeAlertServices';
import { createFakeAppLifecycle } from '../../dev/fakes/phone';
import { selectActiveAlarms, selectAlarm } from '../../src/entities/alarm';
import { selectConnectionStatus, selectSystem } from '../../src/entities/system';
import { respondToAlarm } from '../../src/features/respond-to-alarm';
import type { ServerRole } from '../../src/shared/api';
import type { OpenSocket } from '../../src/shared/device';
import type { AppDispatch } from '../../src/shared/store';
import { createTestDevice, openNodeSocket } from '../createTestDevice';
import { signInToStandIn, StandInSystem, type StandInOptions } from '../stand-in';
import { FaultProxy } from './FaultProxy';
import { startLinkRuntime, type LinkRuntime } from './startLinkRuntime';

const TIME_STEP_MS = 100;
/** Enough event-loop iterations for a connection, an upgrade and a sync through a proxy. */
const FLUSH_ITERATION_COUNT = 24;

export interface ProxiedSystem {
  system: StandInSystem;
  proxies: Record<ServerRole, FaultProxy>;
}

async function createDevice(clock: FakeClock) {
  const appLifecycle = createFakeAppLifecycle();
  const errors: unknown[] = [];
  const device = await createTestDevice();
  const openSocket: OpenSocket = (url, handlers) => {
    if (device.network.getState().type !== 'none') return openNodeSocket(url, handlers);
    queueMicrotask(() => handlers.onClose(1006, 'Network is unreachable'));
    return { send: () => undefined, close: () => undefined };
  };
  return {
    ...device,
    ...createFakeAlertServices(clock, appLifecycle),
    appLifecycle,
    clock,
    openSocket,
    crashReporter: { errors, reportError: (error: unknown) => void errors.push(error) },
  };
}

/**
 * The real connection manager, queue and SQLite, connected to stand-in servers through fault proxies.
 * All of them share one manual clock, so results do not depend on the speed of the machine.
 */
export class TestBed {
  /** Every Redux action after the loaders, across restarts. */
  readonly actions: Action[] = [];
  device!: Awaited<ReturnType<typeof createDevice>>;
  runtime!: LinkRuntime;
  system!: StandInSystem;
  proxies!: ProxiedSystem['proxies'];

  /** Stopped with the test bed. */
  readonly resources: { stop(): Promise<void> }[] = [];

  readonly dispatch: AppDispatch = (action: never) => this.runtime.dispatch(action);

  constructor(readonly clock = createFakeClock()) {}

  get state() {
    return this.runtime.store.getState();
  }

  get status() {
    return selectConnectionStatus(this.state, this.system.id);
  }

  get storedSystem() {
    const system = selectSystem(this.state, this.system.id);
    if (!system) throw new Error(`No user is signed in to systemId ${this.system.id}`);
    return system;
  }

  get alarmIds(): string[] {
    return selectActiveAlarms(this.state).map(alarm => alarm.id);
  }

  async start(): Promise<void> {
    this.device = await createDevice(this.clock);
    Object.assign(this, await this.addSystem());
    await this.startApp();
  }

  async stop(): Promise<void> {
    this.runtime.stop();
    await Promise.all(this.resources.map(resource => resource.stop()));
  }

  async addSystem(options: StandInOptions = {}): Promise<ProxiedSystem> {
    const system = await StandInSystem.start({ clock: this.clock, ...options });
    this.resources.push(system);
    const proxies = {
      primary: await this.addProxy(system.primary.url),
      standby: await this.addProxy(system.standby.url),
    };
    for (const server of system.profile.servers) server.url = proxies[server.role].url;
    return { system, proxies };
  }

  async addProxy(targetUrl: string): Promise<FaultProxy> {
    const proxy = await FaultProxy.start(targetUrl, this.clock);
    this.resources.push(proxy);
    return proxy;
  }

  async signIn(system = this.system): Promise<void> {
    await signInToStandIn(this.runtime, system);
    await this.flushSockets();
  }

  async startApp(): Promise<void> {
    this.runtime = await startLinkRuntime(this.device, action => this.actions.push(action));
  }

  /** Discards everything in memory, and keeps the database and the secure store. */
  async restartApp(): Promise<void> {
    this.runtime.stop();
    await this.startApp();
    await this.flushSockets();
  }

  getServerStatus(role: ServerRole) {
    return this.status.servers.find(server => server.role === role);
  }

  getAlarm(alarmId: string) {
    return selectAlarm(this.state, this.system.id, alarmId);
  }

  async acknowledgeAlarm(alarmId: string): Promise<void> {
    await this.dispatch(respondToAlarm({ systemId: this.system.id, alarmId, type: 'ack' }));
    await this.flushSockets();
  }

  /** Delivers what is in flight on loopback, without moving the clock. */
  async flushSockets(): Promise<void> {
    for (let index = 0; index < FLUSH_ITERATION_COUNT; index += 1) await yieldToEventLoop();
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.flushSockets();
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
      this.clock.advance(Math.min(TIME_STEP_MS, remainingMs));
      await this.flushSockets();
    }
  }

  /** Returns the time on the manual clock that passed until `condition` held. */
  async advanceUntil(condition: () => unknown, timeoutMs = 60_000): Promise<number> {
    await this.flushSockets();
    let elapsedMs = 0;
    for (; !condition(); elapsedMs += TIME_STEP_MS) {
      if (elapsedMs >= timeoutMs)
        throw new Error(`Still false after ${timeoutMs} ms: ${condition}`);
      this.clock.advance(TIME_STEP_MS);
      await this.flushSockets();
    }
    return elapsedMs;
  }
}
