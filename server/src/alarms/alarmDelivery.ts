import { z } from 'zod';
import { defineTopic } from '../realtime/topics.js';
import { encodeFrame, type ConnectionRegistry } from '../realtime/connections.js';
import type { ServerContext } from '../serverModule.js';
import { isCovered, type AlarmRecord } from './alarmRecord.js';
import { findAlarmDeliveries, type AlarmDelivery } from './alarmRepository.js';
import { createRecipientView, type OwnResponse } from './alarmView.js';

/** Updates that start or stop no signal are sent at most once per alarm in this interval. */
const COALESCING_INTERVAL_MS = 250;

/** `knownCount` recipients, at the start of the list, had the alarm before the change. */
const noticeSchema = z.tuple([z.string(), z.int(), z.boolean()]);
type AlarmNotice = [alarmId: string, knownCount: number, isUrgent: boolean];

export const alarmTopic = defineTopic<AlarmNotice[]>('alarm', z.array(noticeSchema));

export function createAlarmNotice(alarm: AlarmRecord, original?: AlarmRecord): AlarmNotice {
  const isUrgent =
    !original ||
    alarm.recipientIds.length !== original.recipientIds.length ||
    alarm.signalRound !== original.signalRound ||
    alarm.stepIndex !== original.stepIndex ||
    alarm.clearedAt !== original.clearedAt ||
    isCovered(alarm) !== isCovered(original);
  return [alarm.id, original?.recipientIds.length ?? 0, isUrgent];
}

function sendAlarm(
  connections: ConnectionRegistry,
  { snapshot, recipientIds }: AlarmDelivery,
  knownCount: number,
): void {
  const timestamp = new Date().toISOString();
  const responses = new Map<string, OwnResponse>([
    ...snapshot.acknowledgedIds.map(id => [id, 'acknowledged'] as const),
    ...snapshot.rejectedIds.map(id => [id, 'rejected'] as const),
  ]);
  const encodedFrames = new Map<string, Buffer>();

  function getEncodedFrame(isNew: boolean, ownResponse: OwnResponse): Buffer {
    const key = `${isNew}:${ownResponse}`;
    let data = encodedFrames.get(key);
    if (!data) {
      const alarm = createRecipientView(snapshot, ownResponse);
      const activeType = isNew ? 'alarm.new' : 'alarm.update';
      const type = snapshot.clearedAt ? 'alarm.cleared' : activeType;
      data = encodeFrame({ type, id: alarm.id, state: alarm.state, timestamp, alarm });
      encodedFrames.set(key, data);
    }
    return data;
  }

  recipientIds.forEach((userId, index) => {
    for (const connection of connections.listByUser(userId)) {
      if (snapshot.details?.sessionIds?.includes(connection.session.id) === false) continue;
      connection.sendEncoded(getEncodedFrame(index >= knownCount, responses.get(userId)));
    }
  });
}

/** Sends committed alarm changes to this server's sockets. Returns a function that stops it. */
export function startAlarmDelivery({ bus, connections, deliveryDb }: ServerContext): () => void {
  const deferredIds = new Set<string>();
  let timer: NodeJS.Timeout | undefined;

  async function deliverAlarms(knownCounts: Map<string, number>): Promise<void> {
    if (knownCounts.size === 0 || connections.isEmpty) return;
    for (const delivery of await findAlarmDeliveries(deliveryDb, [...knownCounts.keys()])) {
      sendAlarm(connections, delivery, knownCounts.get(delivery.snapshot.id) ?? 0);
    }
  }

  function deliverDeferredAlarms(): void {
    const knownCounts = new Map([...deferredIds].map(id => [id, Infinity]));
    deferredIds.clear();
    timer = undefined;
    deliverAlarms(knownCounts).catch((error: unknown) => bus.reportFailure(error));
  }

  bus.subscribe(alarmTopic, async noticeLists => {
    const knownCounts = new Map<string, number>();
    for (const [id, knownCount, isUrgent] of noticeLists.flat()) {
      if (isUrgent) knownCounts.set(id, Math.min(knownCount, knownCounts.get(id) ?? Infinity));
      else deferredIds.add(id);
    }
    for (const id of knownCounts.keys()) deferredIds.delete(id);
    if (deferredIds.size > 0) timer ??= setTimeout(deliverDeferredAlarms, COALESCING_INTERVAL_MS);
    await deliverAlarms(knownCounts);
  });

  return () => clearTimeout(timer);
}
