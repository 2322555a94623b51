import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../db/database.js';
import { clearAlarm, reopenAlarm, startPolicy, type Origin } from '../escalation/escalation.js';
import { loadRoster } from '../escalation/roster.js';
import { selectPolicy } from '../escalation/routing.js';
import { publishMessages } from '../realtime/topics.js';
import type { SiteStore } from '../site/siteStore.js';
import { addConferenceRoom } from '../voice/conferenceRoom.js';
import { alarmTopic, createAlarmNotice } from './alarmNotice.js';
import type {
  AlarmChange,
  AlarmContent,
  AlarmRecord,
  EscalationPolicy,
  NewAlarm,
  NewTimelineEntry,
} from './alarmRecord.js';
import { insertAlarms, lockAlarm, updateAlarms, type AlarmReference } from './alarmRepository.js';
import { insertTimelineEntries } from './timeline.js';

export interface AlarmEvent {
  /** The alarm after the whole change. */
  alarm: AlarmRecord;
  /** `entry.type` is `created`, `acknowledged`, `escalated`, `cleared` and so on. */
  entry: NewTimelineEntry;
}

export type AlarmListener = (transaction: Transaction, event: AlarmEvent) => Promise<void>;

export type AlarmUpdate = Partial<Omit<AlarmContent, 'type' | 'priority' | 'source'>>;

function createRecord(input: NewAlarm, policy: EscalationPolicy, now: Date): AlarmRecord {
  return {
    type: input.type,
    category: input.category,
    level: input.level,
    priority: input.priority,
    message: input.message,
    messageText: input.messageText,
    location: input.location,
    source: input.source,
    lat: input.lat,
    lng: input.lng,
    bedTerminal: input.bedTerminal,
    conferenceRoom: input.conferenceRoom,
    videoUrl: input.videoUrl,
    details: input.details,
    dedupeKey: input.dedupeKey,
    id: randomUUID(),
    version: 1,
    policy,
    stepIndex: 0,
    isEscalated: false,
    signalRound: 1,
    firstValidRound: 1,
    repeatCount: 0,
    policyRepeatCount: 0,
    requiredResponderCount: policy.requiredResponderCount,
    groupNames: [],
    recipientIds: [],
    excludedUserIds: input.excludedUserIds ?? [],
    acknowledgedIds: [],
    rejectedIds: [],
    createdAt: now.toISOString(),
  };
}

/**
 * Every write to an alarm. Each method runs in the caller's transaction; the recipients receive
 * the change when it commits. To read, use `findAlarm` or `getAlarmView`.
 */
export class AlarmService {
  private readonly listeners: AlarmListener[] = [];

  constructor(private readonly site: SiteStore) {}

  /** `listener` runs for every timeline entry, in the transaction that writes it. */
  addListener(listener: AlarmListener): void {
    this.listeners.push(listener);
  }

  /** Raises an alarm, or counts a repeat of the active alarm with the same `dedupeKey`. */
  async raise(
    transaction: Transaction,
    input: NewAlarm,
  ): Promise<{ alarm: AlarmRecord; isNew: boolean }> {
    const { dedupeKey } = input;
    // Loops only if a concurrent transaction inserts the same dedupeKey first.
    for (;;) {
      const existing =
        dedupeKey === undefined ? undefined : await lockAlarm(transaction, { dedupeKey });
      if (existing) {
        await this.recordRepeat(transaction, existing, input);
        return { alarm: existing, isNew: false };
      }
      const [alarm] = await this.createAlarms(transaction, [input]);
      if (alarm) return { alarm, isNew: true };
    }
  }

  /** Returns one element per input: undefined where its `dedupeKey` is already active. */
  async createAlarms(
    transaction: Transaction,
    inputs: NewAlarm[],
  ): Promise<(AlarmRecord | undefined)[]> {
    const records = inputs.map(input =>
      createRecord(
        addConferenceRoom(this.site.current, input),
        selectPolicy(this.site.current, input),
        transaction.now,
      ),
    );
    const changes = await beginChanges(transaction, records);
    changes.forEach(startPolicy);
    const insertedIds = await insertAlarms(transaction, records);
    const insertedChanges = changes.filter(change => insertedIds.has(change.alarm.id));
    await this.publishChanges(transaction, insertedChanges, new Map());
    return records.map(record => (insertedIds.has(record.id) ? record : undefined));
  }

  /**
   * Changes the content of an active alarm, without signalling again. `details` is merged. A new
   * `message` without `messageText` removes the old `messageText`.
   */
  update(
    transaction: Transaction,
    reference: AlarmReference,
    update: AlarmUpdate,
  ): Promise<AlarmRecord | undefined> {
    return this.change(transaction, reference, ({ alarm }) => {
      if (alarm.clearedAt) return;
      const details = update.details ? { ...alarm.details, ...update.details } : alarm.details;
      if (update.message !== undefined) delete alarm.messageText;
      Object.assign(alarm, omitUndefined({ ...update, details }));
    });
  }

  /** Clearing a cleared alarm changes nothing. Returns undefined if there is no such alarm. */
  clear(
    transaction: Transaction,
    reference: AlarmReference,
    origin: Origin = {},
  ): Promise<AlarmRecord | undefined> {
    return this.change(transaction, reference, change =>
      clearAlarm(change, { cause: 'source', ...origin }),
    );
  }

  /** Appends a timeline entry and increments the version, also on a cleared alarm. */
  appendEntry(
    transaction: Transaction,
    reference: AlarmReference,
    entry: NewTimelineEntry,
  ): Promise<AlarmRecord | undefined> {
    return this.change(transaction, reference, change => change.entries.push(entry));
  }

  /** Locks one alarm and applies a rule to it. */
  async change(
    transaction: Transaction,
    reference: AlarmReference,
    applyRule: (change: AlarmChange) => unknown,
  ): Promise<AlarmRecord | undefined> {
    const record = await lockAlarm(transaction, reference);
    if (record) await this.changeLocked(transaction, [record], applyRule);
    return record;
  }

  /** Applies a rule to each locked record in place, and stores those that it changed. */
  async changeLocked(
    transaction: Transaction,
    records: AlarmRecord[],
    applyRule: (change: AlarmChange) => unknown,
  ): Promise<void> {
    if (records.length === 0) return;
    const originals = new Map(records.map(record => [record.id, structuredClone(record)]));
    const changes = (await beginChanges(transaction, records)).filter(change => {
      applyRule(change);
      const isEqual = isDeepStrictEqual(change.alarm, originals.get(change.alarm.id));
      return change.entries.length > 0 || !isEqual;
    });
    if (changes.length === 0) return;
    for (const { alarm } of changes) alarm.version += 1;
    await updateAlarms(
      transaction,
      changes.map(change => change.alarm),
    );
    await this.publishChanges(transaction, changes, originals);
  }

  /** A higher priority is routed again, because the site can send it to other groups. */
  private recordRepeat(transaction: Transaction, record: AlarmRecord, input: NewAlarm) {
    const isMoreUrgent = input.priority < record.priority;
    if (isMoreUrgent) {
      const { priority, level, message, messageText } = input;
      const policy = selectPolicy(this.site.current, input);
      Object.assign(record, { priority, level, message, messageText, policy });
    }
    return this.changeLocked(transaction, [record], change => {
      change.alarm.repeatCount += 1;
      if (input.details) change.alarm.details = { ...change.alarm.details, ...input.details };
      if (isMoreUrgent) reopenAlarm(change, { cause: 'priorityRaised' });
    });
  }

  private async publishChanges(
    transaction: Transaction,
    changes: AlarmChange[],
    originals: Map<string, AlarmRecord>,
  ): Promise<void> {
    if (changes.length === 0) return;
    await insertTimelineEntries(transaction, changes);
    await publishMessages(
      transaction,
      alarmTopic,
      changes.map(({ alarm }) => createAlarmNotice(alarm, originals.get(alarm.id))),
    );
    for (const { alarm, entries } of changes) {
      for (const entry of entries) {
        for (const listener of this.listeners) await listener(transaction, { alarm, entry });
      }
    }
  }
}

async function beginChanges(
  transaction: Transaction,
  records: AlarmRecord[],
): Promise<AlarmChange[]> {
  const steps = records.flatMap(record => record.policy.steps);
  const roster = await loadRoster(transaction, steps);
  return records.map(alarm => ({ alarm, entries: [], roster, now: transaction.now }));
}

function omitUndefined(values: object): object {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}
