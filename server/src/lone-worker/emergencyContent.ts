import type { AlarmRecord, NewAlarm } from '../alarms/alarmRecord.js';
import type { Schemas } from '../api/types.js';

type WorkerReport = Schemas['WorkerReport'];
type PositionFix = Schemas['PositionFix'];

const ENGLISH_MESSAGES = {
  sos: (name: string) => `SOS from ${name}`,
  missedCheckIn: (name: string) => `${name} missed a check-in`,
};

/** A phone's time can be wrong, so a time in the future counts as `now`. */
export function limitToPresent(timestamp: string, now: Date): Date {
  return new Date(Math.min(Date.parse(timestamp) || Infinity, now.getTime()));
}

/** Keeps the declared properties only, and gives the fix a time. */
export function normaliseReport(report: WorkerReport, defaultAt: string, now: Date): WorkerReport {
  const { fix, batteryLevel } = report;
  if (!fix) return { batteryLevel };
  const { lat, lng, accuracyM, source, room, floor } = fix;
  const measuredAt = limitToPresent(fix.measuredAt ?? defaultAt, now).toISOString();
  return { fix: { lat, lng, accuracyM, source, room, floor, measuredAt }, batteryLevel };
}

/** Reports can arrive out of order, so the more recent fix is kept. */
export function mergeReports(stored: WorkerReport, received: WorkerReport): WorkerReport {
  const isNewer = (received.fix?.measuredAt ?? '') >= (stored.fix?.measuredAt ?? '');
  return {
    fix: isNewer ? received.fix : stored.fix,
    batteryLevel: received.batteryLevel ?? stored.batteryLevel,
  };
}

function describeLocation({ room, floor, lat, lng }: PositionFix): string {
  if (!room) return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return floor === undefined ? room : `${room}, level ${floor}`;
}

function getPositionContent(fix: PositionFix | undefined) {
  return { location: fix ? describeLocation(fix) : '', lat: fix?.lat, lng: fix?.lng };
}

export function composeMessage(cause: Schemas['EmergencyCause'], name: string) {
  return {
    message: ENGLISH_MESSAGES[cause](name),
    messageText: { key: `emergency.${cause}`, parameters: { name } },
  };
}

export function composeEmergency(
  cause: Schemas['EmergencyCause'],
  worker: Schemas['UserSummary'],
  report: WorkerReport,
): NewAlarm {
  return {
    ...composeMessage(cause, worker.name),
    ...getPositionContent(report.fix),
    type: 'emergency',
    level: 1,
    priority: 1,
    source: 'Lone worker',
    details: { emergency: { worker, ...report } },
    dedupeKey: `klaxa:lone-worker:${worker.id}`,
    excludedUserIds: [worker.id],
    policy: { canResolve: true, responseMode: 'all' },
  };
}

export function applyReport(alarm: AlarmRecord, report: WorkerReport): void {
  const emergency = alarm.details?.emergency;
  if (!emergency || alarm.clearedAt) return;
  Object.assign(emergency, mergeReports(emergency, report));
  Object.assign(alarm, getPositionContent(emergency.fix));
}

export function erasePosition(alarm: AlarmRecord): void {
  delete alarm.details?.emergency?.fix;
  Object.assign(alarm, getPositionContent(undefined));
}
