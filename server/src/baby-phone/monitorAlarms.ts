import { isDeepStrictEqual } from 'node:util';
import { findAlarm } from '../alarms/alarmRepository.js';
import type { AlarmService } from '../alarms/alarmService.js';
import type { Transaction } from '../db/database.js';
import { getUnique } from '../lib/collections.js';
import { listParents, type MonitorRecord } from './monitorRepository.js';

const REPEAT_INTERVAL_SEC = 60;

/** Keyed by the text's key in the app's server.json. */
const MESSAGES = {
  babyPhoneNoise: 'Baby phone: there is noise in the room.',
  babyPhoneDisconnected: 'Baby phone: the listening phone is not connected.',
  babyPhoneStopped: 'Baby phone: listening was stopped.',
  babyPhoneMicrophoneStopped: "Baby phone: the listening phone's microphone has stopped.",
  babyPhoneBatteryLow: "Baby phone: the listening phone's battery is low.",
};

export type MonitorAlarmCause = keyof typeof MESSAGES;

function getDedupeKey(monitor: MonitorRecord, cause: string): string {
  return `klaxa:${cause}:${monitor.id}`;
}

/** Raises an alarm that reaches only the paired devices, and repeats until one acknowledges it. */
export async function raiseMonitorAlarm(
  transaction: Transaction,
  alarms: AlarmService,
  monitor: MonitorRecord,
  cause: MonitorAlarmCause,
): Promise<void> {
  const parents = await listParents(transaction, monitor.id);
  if (parents.length === 0) return;
  const sessionIds = parents.map(parent => parent.sessionId);
  const userIds = getUnique(parents.map(parent => parent.userId));
  const dedupeKey = getDedupeKey(monitor, cause);

  // A repeat of the active alarm would miss a parent who paired after it was raised.
  const activeAlarm = await findAlarm(transaction, { dedupeKey });
  if (activeAlarm && !isDeepStrictEqual(activeAlarm.details?.sessionIds, sessionIds)) {
    await alarms.clear(transaction, activeAlarm.id);
  }
  await alarms.raise(transaction, {
    type: 'other',
    level: 3,
    priority: 2,
    source: 'Klaxa',
    location: monitor.location,
    message: MESSAGES[cause],
    messageText: { key: cause },
    details: { sessionIds },
    dedupeKey,
    policy: {
      steps: [{ groupNames: [], userIds, timeoutSec: REPEAT_INTERVAL_SEC }],
      clearsOnAcknowledgement: true,
    },
  });
}

export async function clearMonitorAlarms(
  transaction: Transaction,
  alarms: AlarmService,
  monitor: MonitorRecord,
): Promise<void> {
  for (const cause of Object.keys(MESSAGES)) {
    await alarms.clear(transaction, { dedupeKey: getDedupeKey(monitor, cause) });
  }
}
