import { request } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import type { ApiSchemas } from '../../../src/shared/api';
import type { Cluster } from './Cluster';
import type { History } from './History';
import { retryUntilResolved } from './retry';

/** On a slow machine, a shorter timeout keeps the servers busy with abandoned requests. */
const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 400;
const EXPIRY_BATCH_INTERVAL_MS = 2000;

/** Takes a fraction of the CPU time of `fetch`. */
function sendPost(url: string, headers: Record<string, string>, body?: object) {
  return new Promise<{ status: number; text: string }>((resolve, reject) => {
    const outgoing = request(url, { method: 'POST', headers, timeout: REQUEST_TIMEOUT_MS });
    outgoing.on('timeout', () => outgoing.destroy()).on('error', reject);
    outgoing.on('response', response => {
      let text = '';
      response
        .setEncoding('utf8')
        .on('data', chunk => (text += chunk))
        .on('error', reject);
      response.on('end', () => resolve({ status: response.statusCode ?? 500, text }));
    });
    outgoing.end(body && JSON.stringify(body));
  });
}

/** An integration as the docs advise it: each request is repeated until a server accepts it. */
export class AlarmSource {
  pendingRequestCount = 0;
  /** Different at first, so that both servers write. A failure moves one to the other server. */
  private readonly usesPrimary = { raise: true, clear: false };

  private expiryBatch?: { alarmIds: string[]; completion: Promise<void> };

  constructor(
    private readonly cluster: Cluster,
    private readonly history: History,
  ) {}

  /** `input.message` is also the idempotency key. Resolves to the alarm's id. */
  async raiseAlarm(input: ApiSchemas['AlarmInput']): Promise<string> {
    const { message } = input;
    const headers = { 'content-type': 'application/json', 'idempotency-key': message };
    const { status, text } = await this.sendUntilAnswered('raise', '/alarms', headers, input);
    const { id }: ApiSchemas['Alarm'] = JSON.parse(text);
    if (status === 200) this.history.repeatedIntakeCount += 1;
    this.history.acceptedAlarms.push({ id, message });
    return id;
  }

  async clearAlarm(alarmId: string): Promise<void> {
    await this.sendUntilAnswered('clear', `/alarms/${alarmId}/clear`);
  }

  /** Moves an information alarm's deadline to the present, so that a server's deadline job clears it. */
  expireAlarm(alarmId: string): Promise<void> {
    if (!this.expiryBatch) {
      const alarmIds: string[] = [];
      this.expiryBatch = { alarmIds, completion: this.expireBatch(alarmIds) };
    }
    this.expiryBatch.alarmIds.push(alarmId);
    return this.expiryBatch.completion;
  }

  private async expireBatch(alarmIds: string[]): Promise<void> {
    await delay(EXPIRY_BATCH_INTERVAL_MS);
    this.expiryBatch = undefined;
    const sql = 'UPDATE alarms SET deadline_at = now() WHERE id = ANY ($1) AND cleared_at IS NULL';
    await retryUntilResolved(() => this.cluster.postgres.query(sql, [alarmIds]));
  }

  private async sendUntilAnswered(
    operation: 'raise' | 'clear',
    path: string,
    headers: Record<string, string> = {},
    body?: object,
  ) {
    const { servers, apiKey } = this.cluster;
    this.pendingRequestCount += 1;
    for (;;) {
      const isPrimary = this.usesPrimary[operation];
      const url = `${servers[isPrimary ? 'primary' : 'standby'].url}${path}`;
      const allHeaders = { ...headers, authorization: `Bearer ${apiKey}` };
      const response = await sendPost(url, allHeaders, body).catch(() => undefined);
      if (response && response.status < 500) {
        this.pendingRequestCount -= 1;
        if (response.status < 300) return response;
        throw new Error(`POST ${path} returned ${response.status}: ${response.text}`);
      }
      this.usesPrimary[operation] = !isPrimary;
      await delay(RETRY_DELAY_MS);
    }
  }
}
