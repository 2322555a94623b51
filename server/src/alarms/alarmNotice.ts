import { z } from 'zod';
import { defineTopic } from '../realtime/topics.js';
import { isCovered, type AlarmRecord } from './alarmRecord.js';
import { createInitialSnapshot, type AlarmDelivery } from './alarmRepository.js';

/** With more recipients, a new alarm would not fit into one NOTIFY payload. */
const MAX_EMBEDDED_RECIPIENT_COUNT = 150;

const noticeSchema = z.object({
  id: z.string(),
  /** This many recipients, at the start of the list, had the alarm before the change. */
  knownCount: z.int(),
  /** Whether the change starts or stops a signal. */
  isUrgent: z.boolean(),
  /** A new alarm. Without it, each server reads the alarm from the database. */
  delivery: z.custom<AlarmDelivery>().optional(),
});

/** Tells both servers of a committed change to an alarm. */
export type AlarmNotice = z.infer<typeof noticeSchema>;

export const alarmTopic = defineTopic('alarm', noticeSchema);

export function createAlarmNotice(alarm: AlarmRecord, original?: AlarmRecord): AlarmNotice {
  const { id, recipientIds } = alarm;
  if (!original) {
    const isEmbedded = recipientIds.length <= MAX_EMBEDDED_RECIPIENT_COUNT;
    const delivery = isEmbedded
      ? { snapshot: createInitialSnapshot(alarm), recipientIds }
      : undefined;
    return { id, knownCount: 0, isUrgent: true, delivery };
  }
  const isUrgent =
    recipientIds.length !== original.recipientIds.length ||
    alarm.signalRound !== original.signalRound ||
    alarm.stepIndex !== original.stepIndex ||
    alarm.clearedAt !== original.clearedAt ||
    isCovered(alarm) !== isCovered(original);
  return { id, knownCount: original.recipientIds.length, isUrgent };
}
