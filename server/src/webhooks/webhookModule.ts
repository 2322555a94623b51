import { createHmac } from 'node:crypto';
import type { AlarmEvent } from '../alarms/alarmService.js';
import { getAlarmView } from '../alarms/alarmView.js';
import type { Schemas } from '../api/types.js';
import {
  deleteExpiredMessages,
  enqueueMessage,
  sendDueMessages,
  type OutgoingMessage,
} from '../connectors/outbox.js';
import type { Transaction } from '../db/database.js';
import { matchesPattern } from '../escalation/routing.js';
import { startDeadlineJobs } from '../lib/deadlineJobs.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import type { WebhookConfig } from '../site/sections/webhooks.js';

const REQUEST_TIMEOUT_MS = 10_000;
const EXPIRY_INTERVAL_MS = 60_000;

function getTarget(webhook: WebhookConfig): string {
  return `webhook:${webhook.name}`;
}

function isSubscribed({ types, sources }: WebhookConfig, { alarm }: AlarmEvent): boolean {
  return (
    !alarm.details?.isTest &&
    (types?.includes(alarm.type) ?? true) &&
    (sources?.some(pattern => matchesPattern(alarm.source, pattern)) ?? true)
  );
}

/** The signature covers the id and the time, so that a receiver can refuse a replay. */
async function postMessage(webhook: WebhookConfig, { id, payload }: OutgoingMessage) {
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', webhook.secret).update(`${id}.${timestamp}.${payload}`);
  const response = await fetch(webhook.url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': timestamp,
      'webhook-signature': `v1,${signature.digest('base64')}`,
    },
    body: payload,
    // A redirect would send alarm text to an address that the site file does not name.
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`Webhook ${webhook.name} returned status ${response.status}`);
}

export function createWebhookModule(context: ServerContext): ServerModule {
  const { db, site, alarms, logger } = context;
  let stopSenders = () => Promise.resolve();

  async function enqueueEvent(transaction: Transaction, event: AlarmEvent): Promise<void> {
    const { alarm, entry } = event;
    for (const webhook of site.current.webhooks) {
      const eventName = webhook.events.find(name => name === entry.type);
      if (!eventName || !isSubscribed(webhook, event)) continue;
      const payload: Schemas['WebhookEvent'] = {
        type: `alarm.${eventName}`,
        timestamp: transaction.now.toISOString(),
        cause: entry.cause,
        userId: entry.userId,
        alarm: await getAlarmView(transaction, alarm.id),
      };
      await enqueueMessage(transaction, { target: getTarget(webhook), alarm, payload });
    }
  }

  /** One loop per webhook, so that a receiver that hangs delays no other. */
  function restartSenders(): void {
    const previousStop = stopSenders();
    const jobs = site.current.webhooks.map(webhook => ({
      name: getTarget(webhook),
      run: () =>
        sendDueMessages(context, getTarget(webhook), message => postMessage(webhook, message)),
    }));
    const stopJobs = startDeadlineJobs(jobs, logger);
    stopSenders = async () => {
      await Promise.all([previousStop, stopJobs()]);
    };
  }

  alarms.addListener(enqueueEvent);
  return {
    start() {
      restartSenders();
      site.onChange(restartSenders);
    },
    stop: () => stopSenders(),
    deadlineJobs: [
      {
        name: 'outgoing message expiry',
        intervalMs: EXPIRY_INTERVAL_MS,
        run: () => deleteExpiredMessages(db, logger),
      },
    ],
  };
}
