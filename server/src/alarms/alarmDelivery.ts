import { encodeFrame, type ConnectionRegistry } from '../realtime/connections.js';
import type { ServerContext } from '../serverModule.js';
import { alarmTopic, type AlarmNotice } from './alarmNotice.js';
import { findAlarmDeliveries, type AlarmDelivery } from './alarmRepository.js';
import { createRecipientView, type OwnResponse } from './alarmView.js';

/** Updates that start or stop no signal are sent at most once per alarm in this interval. */
const COALESCING_INTERVAL_MS = 250;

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
  const deferredNotices = new Map<string, AlarmNotice>();
  let timer: NodeJS.Timeout | undefined;

  async function deliverAlarms(notices: Map<string, AlarmNotice>): Promise<void> {
    if (connections.isEmpty) return;
    const deliveries = [...notices.values()].flatMap(notice => notice.delivery ?? []);
    const unreadIds = [...notices.values()].flatMap(notice => (notice.delivery ? [] : notice.id));
    if (unreadIds.length > 0)
      deliveries.push(...(await findAlarmDeliveries(deliveryDb, unreadIds)));
    deliveries.sort((first, second) => first.snapshot.priority - second.snapshot.priority);
    for (const delivery of deliveries) {
      sendAlarm(connections, delivery, notices.get(delivery.snapshot.id)?.knownCount ?? 0);
    }
  }

  function deliverDeferredAlarms(): void {
    const notices = new Map(deferredNotices);
    deferredNotices.clear();
    timer = undefined;
    deliverAlarms(notices).catch((error: unknown) => bus.reportFailure(error));
  }

  bus.subscribe(alarmTopic, async notices => {
    const urgentNotices = new Map<string, AlarmNotice>();
    for (const notice of notices) {
      const { id } = notice;
      if (!notice.isUrgent) {
        deferredNotices.set(id, notice);
        continue;
      }
      const knownCount = Math.min(notice.knownCount, urgentNotices.get(id)?.knownCount ?? Infinity);
      urgentNotices.set(id, { ...notice, knownCount });
      deferredNotices.delete(id);
    }
    if (deferredNotices.size > 0)
      timer ??= setTimeout(deliverDeferredAlarms, COALESCING_INTERVAL_MS);
    await deliverAlarms(urgentNotices);
  });

  return () => clearTimeout(timer);
}
