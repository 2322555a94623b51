import { EventEmitter } from 'node:events';
import type { Action } from '@reduxjs/toolkit';
import { createFakeClock } from '../../../dev/fakes/clock';
import { alarmsChanged, selectActiveAlarmVersions, type Alarm } from '../../../src/entities/alarm';
import {
  actionResultReceived,
  enqueueAction,
  selectPendingActionCount,
  type ActionInput,
} from '../../../src/entities/pending-action';
import { selectConnectionStatus, systemSignedOut } from '../../../src/entities/system';
import { signIn } from '../../../src/features/sign-in';
import type { ActionFrame } from '../../../src/shared/api';
import type { DeviceServices, OpenSocket } from '../../../src/shared/device';
import { createTestDevice, openNodeSocket } from '../../createTestDevice';
import { FaultProxy } from '../../link/FaultProxy';
import { startLinkRuntime, type LinkRuntime } from '../../link/startLinkRuntime';
import type { History } from './History';
import { PIN } from './site';

/** The app's connection, queue and SQLite code, behind one proxy for each server. */
export class Phone extends EventEmitter<{ alarm: [Alarm] }> {
  private readonly proxiesByHost = new Map<string, FaultProxy>();
  private device!: DeviceServices;
  private runtime?: LinkRuntime;
  private systemId = '';
  private lastAlarmId?: string;

  constructor(
    readonly username: string,
    private readonly history: History,
    private readonly options: { hasAnnunciation: boolean },
  ) {
    super();
  }

  get proxies(): FaultProxy[] {
    return [...this.proxiesByHost.values()];
  }

  get isConnectedToBothServers(): boolean {
    const { servers } = selectConnectionStatus(this.getState(), this.systemId);
    return servers.filter(server => server.state === 'connected').length === 2;
  }

  get pendingActionCount(): number {
    return selectPendingActionCount(this.getState());
  }

  get activeAlarmVersions(): Record<string, number> {
    return selectActiveAlarmVersions(this.getState(), this.systemId);
  }

  async signIn(primaryUrl: string, standbyUrl: string): Promise<void> {
    const { username, history } = this;
    for (const url of [primaryUrl, standbyUrl]) {
      this.proxiesByHost.set(new URL(url).host, await FaultProxy.start(url, createFakeClock()));
    }
    const reportError = (error: unknown) => void history.errors.push(`${username}: ${error}`);
    this.device = await createTestDevice({
      openSocket: this.openSocket,
      crashReporter: { reportError },
    });
    await this.startApp();
    const outcome = await this.getRuntime().dispatch(
      signIn({ address: primaryUrl, username, pin: PIN }),
    );
    if (outcome.status !== 'signedIn') {
      throw new Error(`Sign-in of ${username} gave the status ${outcome.status}`);
    }
    this.systemId = outcome.systemId;
  }

  async startApp(): Promise<void> {
    this.runtime = await startLinkRuntime(
      this.device,
      action => this.recordAction(action),
      this.options,
    );
  }

  /** Discards everything in memory, and keeps the database and the secure store. */
  stopApp(): void {
    this.runtime?.stop();
    this.runtime = undefined;
  }

  /** Does nothing while the app is stopped. */
  async queueAction(input: ActionInput): Promise<ActionFrame | undefined> {
    const frame = await this.runtime?.dispatch(enqueueAction(this.systemId, input));
    if (frame) this.history.actions.push({ username: this.username, frame });
    return frame;
  }

  async addComment(parentId: string, text: string): Promise<void> {
    await this.queueAction({ type: 'comment.add', parentType: 'alarm', parentId, text });
  }

  async commentOnLastAlarm(text: string): Promise<void> {
    if (this.lastAlarmId) await this.addComment(this.lastAlarmId, text);
  }

  private readonly openSocket: OpenSocket = (serverUrl, handlers) => {
    const url = new URL(serverUrl);
    const proxy = this.proxiesByHost.get(url.host);
    if (!proxy) throw new Error(`No proxy for url ${serverUrl}`);
    url.host = new URL(proxy.url).host;
    return openNodeSocket(url.href, handlers);
  };

  private getRuntime(): LinkRuntime {
    if (!this.runtime) throw new Error(`The app of ${this.username} is stopped`);
    return this.runtime;
  }

  private getState() {
    return this.getRuntime().store.getState();
  }

  private recordAction(action: Action): void {
    if (alarmsChanged.match(action)) {
      this.lastAlarmId = action.payload.alarms.at(-1)?.id ?? this.lastAlarmId;
      action.payload.alarms.forEach(alarm => this.emit('alarm', alarm));
    } else if (actionResultReceived.match(action)) {
      const { actionId, type, status, code } = action.payload.result;
      this.history.resultsByActionId.set(actionId, { actionId, type, status, code });
    } else if (systemSignedOut.match(action)) {
      this.history.signOuts.push(`${this.username}: ${action.payload.reason}`);
    }
  }
}
