import { randomInt } from 'node:crypto';
import type { AlarmService } from '../alarms/alarmService.js';
import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import type { Transaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { sendToSessions } from '../realtime/sessionFrames.js';
import { findParticipantId } from '../voice/roomRepository.js';
import { leaveRoom } from '../voice/roomService.js';
import { clearMonitorAlarms, raiseMonitorAlarm, type MonitorAlarmCause } from './monitorAlarms.js';
import * as repository from './monitorRepository.js';

const LOW_BATTERY_PERCENT = 15;
/** Higher than the alarm's level, so that a fluctuating reading raises one alarm. */
const RECOVERED_BATTERY_PERCENT = 20;
const PAIRING_CODE_LENGTH = 6;

type Monitor = Schemas['BabyMonitor'];
type MonitorRecord = repository.MonitorRecord;

function isBatteryLow(reading: Schemas['BabyReading'], wasBatteryLow: boolean): boolean {
  if (reading.isCharging || reading.batteryPercent === undefined) return false;
  return (
    reading.batteryPercent <= (wasBatteryLow ? RECOVERED_BATTERY_PERCENT : LOW_BATTERY_PERCENT)
  );
}

function createView(record: MonitorRecord, parents: repository.Parent[]): Monitor {
  const { id, version, location, state, reading, noiseCount, reportSequence } = record;
  return {
    id,
    version,
    location,
    state,
    reading: reading ?? undefined,
    noiseCount,
    reportSequence,
    parents: parents.map(({ name, isListening }) => ({ name, isListening })),
  };
}

/** Sends the changed monitor to its listener and its parents. */
async function publishMonitor(transaction: Transaction, monitorId: string): Promise<Monitor> {
  const record = await repository.incrementMonitorVersion(transaction, monitorId);
  const parents = await repository.listParents(transaction, monitorId);
  const monitor = createView(record, parents);
  const recipients = [record, ...parents].map(({ userId, sessionId }) => ({ userId, sessionId }));
  await sendToSessions(transaction, recipients, { type: 'babyPhone.monitor', monitor });
  return monitor;
}

export class MonitorService {
  constructor(private readonly alarms: AlarmService) {}

  /** A listener that starts again without having stopped, as after a crash, keeps its parents. */
  async startMonitor(transaction: Transaction, session: Session, location: string) {
    const monitor = await repository.upsertMonitor(transaction, session, location);
    return this.changeMonitor(transaction, { ...monitor, state: 'listening' }, []);
  }

  async stopMonitor(transaction: Transaction, session: Session): Promise<void> {
    const monitor = await repository.lockMonitorOfListener(transaction, session.id);
    if (!monitor) return;
    await this.changeMonitor(transaction, { ...monitor, state: 'stopped' }, ['babyPhoneStopped']);
  }

  async applyReport(
    transaction: Transaction,
    session: Session,
    { monitorId, sequence, noiseCount, reading }: Schemas['BabyReportFrame'],
  ): Promise<void> {
    const previous = await repository.lockMonitorOfListener(transaction, session.id);
    // The listener sends each report to both servers.
    if (previous?.id !== monitorId || sequence <= previous.reportSequence) return;
    const monitor: MonitorRecord = {
      ...previous,
      state: reading.isMicrophoneActive ? 'listening' : 'microphoneStopped',
      reading,
      noiseCount: Math.max(noiseCount, previous.noiseCount),
      reportSequence: sequence,
      isBatteryLow: isBatteryLow(reading, previous.isBatteryLow),
    };
    const causes: MonitorAlarmCause[] = [];
    if (monitor.noiseCount > previous.noiseCount) causes.push('babyPhoneNoise');
    if (monitor.isBatteryLow && !previous.isBatteryLow) causes.push('babyPhoneBatteryLow');
    if (monitor.state === 'microphoneStopped' && previous.state !== 'microphoneStopped') {
      causes.push('babyPhoneMicrophoneStopped');
    }
    await this.changeMonitor(transaction, monitor, causes);
  }

  async createPairingCode(
    transaction: Transaction,
    session: Session,
  ): Promise<Schemas['BabyPairingCode']> {
    const monitor = await repository.lockMonitorOfListener(transaction, session.id);
    if (!monitor) throw new Problem(404, 'notFound', 'This device is not listening');
    for (;;) {
      const code = String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(PAIRING_CODE_LENGTH, '0');
      const expiresAt = await repository.storePairingCode(transaction, monitor.id, code);
      if (expiresAt) return { code, expiresAt: expiresAt.toISOString() };
    }
  }

  /** Returns undefined if `code` is wrong, used or expired, or if it is the session's own. */
  async pairParent(transaction: Transaction, session: Session, code: string) {
    const monitor = await repository.lockMonitorByCode(transaction, code);
    if (!monitor || monitor.sessionId === session.id) return undefined;
    await this.unpairParent(transaction, session);
    await repository.insertParent(transaction, monitor.id, session.id);
    // The next report then raises a low battery again, for the new parent too.
    return this.changeMonitor(transaction, { ...monitor, isBatteryLow: false }, []);
  }

  async unpairParent(transaction: Transaction, session: Session): Promise<void> {
    const monitor = await repository.lockMonitorOfParent(transaction, session.id);
    if (!monitor) return;
    await repository.deleteParent(transaction, session.id);
    const roomKey = { kind: 'babyPhone', key: monitor.id } as const;
    const participantId = await findParticipantId(transaction, roomKey, session);
    if (participantId) await leaveRoom(transaction, { participantId, session });
    const { parents } = await publishMonitor(transaction, monitor.id);
    if (parents.length === 0) await clearMonitorAlarms(transaction, this.alarms, monitor);
  }

  async getPairedMonitor(transaction: Transaction, session: Session): Promise<Monitor> {
    const monitor = await repository.lockMonitorOfParent(transaction, session.id);
    if (!monitor) throw new Problem(404, 'notFound', 'This device is not paired');
    return createView(monitor, await repository.listParents(transaction, monitor.id));
  }

  /** Returns true if a monitor was due. */
  async handleDeadlines(transaction: Transaction): Promise<boolean> {
    const monitors = await repository.lockDueMonitors(transaction);
    for (const monitor of monitors) {
      if (monitor.state === 'disconnected' || monitor.state === 'stopped') {
        await clearMonitorAlarms(transaction, this.alarms, monitor);
        await repository.deleteMonitor(transaction, monitor.id);
      } else {
        const causes: MonitorAlarmCause[] = ['babyPhoneDisconnected'];
        await this.changeMonitor(transaction, { ...monitor, state: 'disconnected' }, causes);
      }
    }
    return monitors.length > 0;
  }

  private async changeMonitor(
    transaction: Transaction,
    monitor: MonitorRecord,
    alarmCauses: MonitorAlarmCause[],
  ): Promise<Monitor> {
    await repository.updateMonitor(transaction, monitor);
    for (const cause of alarmCauses) {
      await raiseMonitorAlarm(transaction, this.alarms, monitor, cause);
    }
    return publishMonitor(transaction, monitor.id);
  }
}
