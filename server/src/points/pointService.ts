import type { NewAlarm } from '../alarms/alarmRecord.js';
import type { AlarmService } from '../alarms/alarmService.js';
import type { SourceEvent } from '../connectors/sourceEvent.js';
import type { Transaction } from '../db/database.js';
import { clearAlarm, type Origin } from '../escalation/escalation.js';
import { addSeconds, applyEvent, isDue, type Point, type PointChange } from './point.js';
import { createPlantDetails, createPointAlarm, isShelvable } from './pointAlarm.js';
import { storeSample } from './pointHistory.js';
import { linkAlarm, lockDuePoint, lockEventPoint, updatePoint } from './pointRepository.js';
import { endShelving } from './shelvingRepository.js';

/** A point that returns to alarm within this time continues the same alarm. */
const DEFAULT_OFF_DELAY_SEC = 10;
/** Each update wakes the radio of every recipient's phone. */
const MIN_VALUE_UPDATE_INTERVAL_SEC = 5;

function getAlarmKind(point: Point, alarm: NewAlarm): string {
  return point.condition === 'fault' ? 'fault' : alarm.type;
}

/**
 * Turns the events of all connectors into alarms. Each method runs in the caller's transaction,
 * and locks the point before its alarm.
 */
export class PointService {
  constructor(private readonly alarms: AlarmService) {}

  async processEvent(transaction: Transaction, source: string, event: SourceEvent): Promise<void> {
    const point = await lockEventPoint(transaction, source, event);
    if (!point) return;
    const change = applyEvent(point, event, transaction.now);
    if (Number.isFinite(event.value)) await storeSample(transaction, point);
    await this.reconcileAlarm(transaction, point, change);
  }

  /** Returns whether a deadline was due. */
  async processDeadline(transaction: Transaction): Promise<boolean> {
    const point = await lockDuePoint(transaction);
    if (!point) return false;
    if (isDue(point.silenceDueAt, transaction.now)) {
      point.silenceDueAt = null;
      point.condition = 'silent';
    }
    if (isDue(point.shelvedUntil, transaction.now)) {
      point.shelvedUntil = null;
      await endShelving(transaction, point.id);
    }
    await this.reconcileAlarm(transaction, point, 'state');
    return true;
  }

  /** Raises, repeats, updates or clears the alarm of a locked point, and stores the point. */
  async reconcileAlarm(transaction: Transaction, point: Point, change: PointChange): Promise<void> {
    const { now } = transaction;
    const { onDelaySec = 0, offDelaySec = DEFAULT_OFF_DELAY_SEC } = point.description;
    const alarm = point.condition === 'normal' ? undefined : createPointAlarm(point);
    const isSuppressed = alarm && point.shelvedUntil && isShelvable(alarm);
    const requiredAlarm = isSuppressed ? undefined : alarm;

    if (Boolean(requiredAlarm) === Boolean(point.alarmId)) point.transitionDueAt = null;
    else point.transitionDueAt ??= addSeconds(now, requiredAlarm ? onDelaySec : offDelaySec);

    if (isDue(point.transitionDueAt, now)) {
      point.transitionDueAt = null;
      if (requiredAlarm) await this.raiseAlarm(transaction, point, requiredAlarm);
      else await this.clearAlarm(transaction, point);
    } else if (requiredAlarm && point.alarmId && change === 'report') {
      await this.repeatAlarm(transaction, point, requiredAlarm);
    } else {
      await this.updateAlarm(transaction, point, change);
    }
    await updatePoint(transaction, point);
  }

  /** Without `origin`, the source cleared the alarm. The caller stores the point. */
  async clearAlarm(transaction: Transaction, point: Point, origin?: Origin): Promise<void> {
    if (!point.alarmId) return;
    await this.alarms.change(transaction, point.alarmId, change => {
      const { alarm } = change;
      if (alarm.clearedAt) return;
      const isUnanswered = !alarm.ackAt && alarm.policy.responseMode !== 'none';
      alarm.details = { ...alarm.details, plant: createPlantDetails(point) };
      clearAlarm(change, origin ?? { cause: isUnanswered ? 'returnedUnanswered' : 'source' });
    });
    Object.assign(point, { alarmId: null, alarmKind: null, alarmUpdateDueAt: null });
  }

  private async raiseAlarm(transaction: Transaction, point: Point, input: NewAlarm): Promise<void> {
    const { alarm, isNew } = await this.alarms.raise(transaction, input);
    if (!isNew) return;
    point.alarmId = alarm.id;
    point.alarmKind = getAlarmKind(point, input);
    await linkAlarm(transaction, point);
  }

  private async repeatAlarm(
    transaction: Transaction,
    point: Point,
    input: NewAlarm,
  ): Promise<void> {
    const isSameKind = getAlarmKind(point, input) === point.alarmKind;
    if (!isSameKind && (point.condition === 'fault' || point.alarmKind === 'fire')) {
      // A detector that fails or drops to pre-alarm during a fire has not ended the fire.
      await this.updateAlarm(transaction, point, 'state');
      return;
    }
    // An alarm's type selects its recipients, so a new type needs a new alarm.
    if (!isSameKind) await this.clearAlarm(transaction, point, { cause: 'source' });
    await this.raiseAlarm(transaction, point, input);
    const { message, messageText, location, details } = input;
    const update = { message, messageText, location, details };
    if (point.alarmId) await this.alarms.update(transaction, point.alarmId, update);
  }

  private async updateAlarm(transaction: Transaction, point: Point, change: PointChange) {
    if (!point.alarmId || change === 'none') return;
    const { now } = transaction;
    const nextUpdateAt =
      point.alarmUpdatedAt && addSeconds(point.alarmUpdatedAt, MIN_VALUE_UPDATE_INTERVAL_SEC);
    if (change === 'value' && nextUpdateAt && nextUpdateAt > now) {
      point.alarmUpdateDueAt = nextUpdateAt;
      return;
    }
    point.alarmUpdatedAt = now;
    point.alarmUpdateDueAt = null;
    const details = { plant: createPlantDetails(point) };
    await this.alarms.update(transaction, point.alarmId, { details });
  }
}
