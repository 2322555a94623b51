import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../dev/fakes/clock';
import type { ActionFrame, ApiSchemas, ServerFrame } from '../../src/shared/api';
import type { Clock } from '../../src/shared/device';
import { createApiAlarm, createApiUser } from '../apiFactories';
import type { HttpRoute } from './handleHttpRequest';
import { StandInServer } from './StandInServer';

type Alarm = ApiSchemas['Alarm'];
type ActionOutcome = Omit<ApiSchemas['ActionResultFrame'], 'type' | 'actionId'>;

const HEARTBEAT_INTERVAL_MS = 5000;

export interface StandInOptions {
  name?: string;
  hasStandby?: boolean;
  /** Drives heartbeats and delays. Pass the device's clock to advance both sides together. */
  clock?: Clock;
}

/** An alarm system in memory: the state that a primary and a standby share. */
export class StandInSystem {
  readonly clock: Clock;
  readonly primary = new StandInServer(this);
  readonly standby = new StandInServer(this);
  readonly alarms = new Map<string, Alarm>();
  readonly tasks = new Map<string, ApiSchemas['Task']>();
  /** Each action once, in the order of application. */
  readonly appliedActions: ActionFrame[] = [];
  readonly tokens = new Set<string>();
  /** Further HTTP operations, by method and path: `GET /directory`. */
  readonly routes = new Map<string, HttpRoute>();

  profile: ApiSchemas['SystemProfile'];
  user = createApiUser();
  databaseEpoch: string = randomUUID();
  protocolVersion = 1;
  isLicenceValid = true;
  syncPageSize = 100;
  /** Moves the servers' wall clock. */
  clockShiftMs = 0;
  /** Decides an action's result. `undefined` leaves the action to the default handling. */
  handleAction: (frame: ActionFrame) => ActionOutcome | undefined = () => undefined;

  private readonly outcomes = new Map<string, ActionOutcome>();
  private readonly wallOriginMs: number;
  private cancelHeartbeat?: () => void;

  constructor({ name = 'St. Anna Hospital', clock }: StandInOptions) {
    this.clock = clock ?? createFakeClock({ isRunning: true });
    this.wallOriginMs = Date.now() - this.clock.getMonotonicMs();
    this.profile = {
      id: randomUUID(),
      name,
      servers: [],
      siteVersion: 1,
      isBiometricsAllowed: true,
    };
  }

  static async start({ hasStandby = true, ...options }: StandInOptions = {}) {
    const system = new StandInSystem(options);
    await Promise.all([system.primary.start(), hasStandby && system.standby.start()]);
    system.profile.servers = [{ name: 'Primary', role: 'primary', url: system.primary.url }];
    if (hasStandby) {
      system.profile.servers.push({ name: 'Standby', role: 'standby', url: system.standby.url });
    }
    system.scheduleHeartbeat();
    return system;
  }

  get id(): string {
    return this.profile.id;
  }

  async stop(): Promise<void> {
    this.cancelHeartbeat?.();
    await Promise.all([this.primary.stop(), this.standby.stop()]);
  }

  getTimestamp(): string {
    const nowMs = this.wallOriginMs + this.clock.getMonotonicMs() + this.clockShiftMs;
    return new Date(nowMs).toISOString();
  }

  broadcastFrame(frame: ServerFrame): void {
    this.primary.broadcastFrame(frame);
    this.standby.broadcastFrame(frame);
  }

  sendHeartbeat(): void {
    const timestamp = this.getTimestamp();
    this.broadcastFrame({ type: 'heartbeat', timestamp, licenceValid: this.isLicenceValid });
  }

  createProfileFrame(): ApiSchemas['ProfileFrame'] {
    const { user, profile: system } = this;
    return { type: 'profile', timestamp: this.getTimestamp(), user, system };
  }

  updateProfile(changes: Partial<ApiSchemas['SystemProfile']>): void {
    this.profile = { ...this.profile, ...changes };
    this.broadcastFrame(this.createProfileFrame());
  }

  raiseAlarm(overrides: Partial<Alarm> = {}): Alarm {
    const alarm = createApiAlarm({ createdAt: this.getTimestamp(), ...overrides });
    return this.publishAlarm('alarm.new', alarm);
  }

  updateAlarm(id: string, changes: Partial<Alarm>): Alarm {
    const alarm = this.alarms.get(id);
    if (!alarm) throw new RangeError(`No alarm has the id ${id}`);
    const type = changes.state === 'cleared' ? 'alarm.cleared' : 'alarm.update';
    return this.publishAlarm(type, { ...alarm, ...changes, version: alarm.version + 1 });
  }

  clearAlarm(id: string): Alarm {
    return this.updateAlarm(id, { state: 'cleared', clearedAt: this.getTimestamp() });
  }

  /** Applies each `actionId` once, and answers a repeat with the current record. */
  applyAction(frame: ActionFrame): ApiSchemas['ActionResultFrame'] {
    let outcome = this.outcomes.get(frame.actionId);
    if (!outcome) {
      outcome = this.handleAction(frame) ?? this.applyDefaultEffect(frame);
      this.outcomes.set(frame.actionId, outcome);
      if (outcome.status === 'applied') this.appliedActions.push(frame);
    }
    const alarm = 'alarmId' in frame ? this.alarms.get(String(frame.alarmId)) : undefined;
    return { type: 'action.result', actionId: frame.actionId, alarm, ...outcome };
  }

  createSyncFrames(hello: ApiSchemas['HelloFrame']): ApiSchemas['SyncFrame'][] {
    const { databaseEpoch, syncPageSize } = this;
    const listedVersions = { ...hello.alarmVersions, ...hello.taskVersions };
    const isNeeded = ({ id, version, state }: Alarm | ApiSchemas['Task']) =>
      id in listedVersions
        ? hello.databaseEpoch !== databaseEpoch || listedVersions[id] !== version
        : state !== 'cleared';
    const alarms = [...this.alarms.values()].filter(isNeeded);
    const pageCount = Math.max(1, Math.ceil(alarms.length / syncPageSize));

    return Array.from({ length: pageCount }, (_, index) => {
      const isComplete = index === pageCount - 1;
      const lastPageIds = isComplete ? Object.keys(listedVersions) : [];
      return {
        type: 'sync',
        databaseEpoch,
        alarms: alarms.slice(index * syncPageSize, (index + 1) * syncPageSize),
        tasks: isComplete ? [...this.tasks.values()].filter(isNeeded) : [],
        discardIds: lastPageIds.filter(id => !this.alarms.has(id) && !this.tasks.has(id)),
        isComplete,
      };
    });
  }

  private publishAlarm(type: ApiSchemas['AlarmFrame']['type'], alarm: Alarm): Alarm {
    this.alarms.set(alarm.id, alarm);
    const { id, state } = alarm;
    this.broadcastFrame({ type, id, state, timestamp: this.getTimestamp(), alarm });
    return alarm;
  }

  private applyDefaultEffect(frame: ActionFrame): ActionOutcome {
    if (frame.type === 'duty.set') this.user = { ...this.user, isOnDuty: frame.isOnDuty };
    if (frame.type === 'ack' || frame.type === 'reject' || frame.type === 'resolve') {
      const alarm = this.alarms.get(frame.alarmId);
      if (!alarm) return { status: 'refused', code: 'notFound' };
      if (alarm.state === 'cleared') return { status: 'applied' };
      const response = frame.type === 'ack' ? 'acknowledged' : 'rejected';
      if (frame.type === 'resolve') this.clearAlarm(alarm.id);
      else this.updateAlarm(alarm.id, { state: response, ownResponse: response });
    }
    return { status: 'applied' };
  }

  private scheduleHeartbeat(): void {
    this.cancelHeartbeat = this.clock.setTimer(HEARTBEAT_INTERVAL_MS, () => {
      this.scheduleHeartbeat();
      this.sendHeartbeat();
    });
  }
}
