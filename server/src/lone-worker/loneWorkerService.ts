import { findAlarmSnapshot, lockAlarm } from '../alarms/alarmRepository.js';
import type { AlarmService } from '../alarms/alarmService.js';
import type { Schemas } from '../api/types.js';
import { getUserProfile } from '../auth/users.js';
import type { Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import type { SiteStore } from '../site/siteStore.js';
import {
  applyReport,
  composeEmergency,
  composeMessage,
  erasePosition,
  limitToPresent,
  mergeReports,
  normaliseReport,
} from './emergencyContent.js';
import {
  deleteTimer,
  findTimer,
  lockNextDueTimer,
  lockTimer,
  updateTimerReport,
  upsertTimer,
  type Worker,
} from './timerRepository.js';
import {
  claimAlarmToErase,
  countReceipts,
  findActiveTrigger,
  findMissedCheckInTrigger,
  findTrigger,
  hasLaterTrigger,
  insertTrigger,
  type Trigger,
} from './triggerRepository.js';

/** Lets the rest of an offline phone's queue arrive before a late check-in's deadline fires. */
const MIN_DEADLINE_DELAY_MS = 30_000;

function getCause(trigger: Trigger): Schemas['EmergencyCause'] {
  return trigger.missedCheckInId ? 'missedCheckIn' : 'sos';
}

/** Every method locks the worker's timer before their alarm. */
export class LoneWorkerService {
  constructor(
    private readonly alarms: AlarmService,
    private readonly site: SiteStore,
  ) {}

  /** An interval above the site's limit is shortened: a refusal would leave the worker unprotected. */
  async checkIn(transaction: Transaction, frame: Schemas['CheckInFrame'], worker: Worker) {
    const { graceSec, maxIntervalMin } = this.site.current.loneWorker;
    const intervalMin = Math.min(frame.intervalMin, maxIntervalMin);
    const checkedInAt = limitToPresent(frame.occurredAt, transaction.now);
    const deadlineMs = Math.max(
      checkedInAt.getTime() + (intervalMin * 60 + graceSec) * 1000,
      transaction.now.getTime() + MIN_DEADLINE_DELAY_MS,
    );
    await upsertTimer(transaction, {
      ...worker,
      checkInId: frame.actionId,
      intervalMin,
      graceSec,
      deadlineAt: new Date(deadlineMs),
    });
    await this.recordLateCheckIn(transaction, worker, checkedInAt);
  }

  async stopMonitoring(
    transaction: Transaction,
    frame: Schemas['MonitoringStopFrame'],
    worker: Worker,
  ) {
    await deleteTimer(transaction, worker);
    const stoppedAt = limitToPresent(frame.occurredAt, transaction.now);
    await this.recordLateCheckIn(transaction, worker, stoppedAt);
  }

  async reportEmergency(
    transaction: Transaction,
    frame: Schemas['EmergencyFrame'],
    worker: Worker,
  ) {
    const missedCheckInId = frame.missedCheckInId?.toLowerCase();
    const timer = await lockTimer(transaction, worker);
    if (timer && timer.checkInId === missedCheckInId) await deleteTimer(transaction, worker);
    const report = normaliseReport(frame, frame.occurredAt, transaction.now);
    const occurredAt = limitToPresent(frame.occurredAt, transaction.now);
    await this.raiseEmergency(
      transaction,
      { ...worker, id: frame.actionId, missedCheckInId, occurredAt },
      mergeReports(timer?.report ?? {}, report),
    );
  }

  async cancelEmergency(
    transaction: Transaction,
    frame: Schemas['EmergencyCancelFrame'],
    { userId }: Worker,
  ) {
    const { emergencyActionId } = frame;
    const trigger = await findTrigger(transaction, userId, emergencyActionId);
    if (!trigger) {
      throw new Problem(404, 'emergencyNotFound', `No emergency has actionId ${emergencyActionId}`);
    }
    // The lock orders this check against an SOS that the other server is applying.
    await lockAlarm(transaction, trigger.alarmId);
    const cancelledAt = limitToPresent(frame.occurredAt, transaction.now);
    if (await hasLaterTrigger(transaction, trigger, cancelledAt)) {
      throw new Problem(
        409,
        'laterEmergency',
        `An emergency followed actionId ${emergencyActionId}`,
      );
    }
    await this.alarms.clear(transaction, trigger.alarmId, {
      userId,
      occurredAt: cancelledAt.toISOString(),
      cause: 'falseAlarm',
    });
  }

  /** Stores nothing unless the device has a timer or an active emergency. */
  async reportPosition(transaction: Transaction, input: Schemas['WorkerReport'], worker: Worker) {
    const report = normaliseReport(input, transaction.now.toISOString(), transaction.now);
    const timer = await lockTimer(transaction, worker);
    if (timer) await updateTimerReport(transaction, worker, mergeReports(timer.report, report));
    const trigger = await findActiveTrigger(transaction, worker);
    if (!trigger) return;
    await this.alarms.change(transaction, trigger.alarmId, ({ alarm }) =>
      applyReport(alarm, report),
    );
  }

  /** Returns whether a timer was due. */
  async expireNextTimer(transaction: Transaction): Promise<boolean> {
    const timer = await lockNextDueTimer(transaction);
    if (!timer) return false;
    const { userId, deviceId, checkInId, deadlineAt: occurredAt, report } = timer;
    await deleteTimer(transaction, timer);
    const trigger = { userId, deviceId, id: checkInId, missedCheckInId: checkInId, occurredAt };
    await this.raiseEmergency(transaction, trigger, report);
    return true;
  }

  /** Returns whether an alarm was past the retention time. */
  async eraseNextPosition(transaction: Transaction): Promise<boolean> {
    const { positionRetentionHours } = this.site.current.loneWorker;
    const alarmId = await claimAlarmToErase(transaction, positionRetentionHours);
    if (!alarmId) return false;
    await this.alarms.change(transaction, alarmId, ({ alarm }) => erasePosition(alarm));
    return true;
  }

  async getStatus(transaction: Transaction, worker: Worker): Promise<Schemas['LoneWorkerStatus']> {
    // In this order, a timer that expires between the two reads is seen as an emergency.
    const timer = await findTimer(transaction, worker);
    const trigger = await findActiveTrigger(transaction, worker);
    const alarm = trigger && (await findAlarmSnapshot(transaction, trigger.alarmId));
    return {
      timestamp: transaction.now.toISOString(),
      timer: timer && {
        checkInId: timer.checkInId,
        intervalMin: timer.intervalMin,
        nextCheckAt: new Date(timer.deadlineAt.getTime() - timer.graceSec * 1000).toISOString(),
      },
      emergency: alarm && {
        id: trigger.id,
        cause: getCause(trigger),
        raisedAt: alarm.createdAt,
        reachedCount: await countReceipts(transaction, alarm.id),
        responders: alarm.responders,
      },
    };
  }

  private async raiseEmergency(
    transaction: Transaction,
    trigger: Trigger,
    report: Schemas['WorkerReport'],
  ): Promise<void> {
    const { userId, missedCheckInId } = trigger;
    // The phone and the server both report a missed check-in. The second report joins the first
    // one's alarm, even if responders have already resolved it.
    const firstTrigger =
      missedCheckInId && (await findMissedCheckInTrigger(transaction, userId, missedCheckInId));
    const alarmId = firstTrigger
      ? firstTrigger.alarmId
      : await this.raiseAlarm(transaction, trigger, report);
    await insertTrigger(transaction, { ...trigger, alarmId });
    await this.alarms.change(transaction, alarmId, ({ alarm }) => applyReport(alarm, report));
  }

  /** A worker has at most one active alarm. A further SOS counts as a repeat of it. */
  private async raiseAlarm(
    transaction: Transaction,
    trigger: Trigger,
    report: Schemas['WorkerReport'],
  ): Promise<string> {
    const { id, name, extension } = await getUserProfile(transaction, trigger.userId);
    const cause = getCause(trigger);
    const input = composeEmergency(cause, { id, name, extension }, report);
    const { alarm, isNew } = await this.alarms.raise(transaction, input);
    if (!isNew && cause === 'sos') {
      await this.alarms.change(transaction, alarm.id, change => {
        Object.assign(change.alarm, composeMessage(cause, name));
        delete change.alarm.details?.emergency?.lastCheckInAt;
      });
    }
    return alarm.id;
  }

  /** A late check-in never clears an emergency; the responders only see its time. */
  private async recordLateCheckIn(transaction: Transaction, worker: Worker, checkedInAt: Date) {
    const trigger = await findActiveTrigger(transaction, worker);
    // A check-in that an SOS overtook in the queue must not suggest that the worker is safe.
    if (!trigger?.missedCheckInId) return;
    await this.alarms.change(transaction, trigger.alarmId, ({ alarm }) => {
      const emergency = alarm.details?.emergency;
      if (emergency) emergency.lastCheckInAt = checkedInAt.toISOString();
    });
  }
}
