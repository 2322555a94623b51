import { setTimeout as delay } from 'node:timers/promises';
import type { ApiSchemas } from '../../../src/shared/api';
import type { Cluster } from './Cluster';
import type { History } from './History';

const REQUEST_TIMEOUT_MS = 4000;
const RETRY_DELAY_MS = 400;

/** An integration as the docs advise it: each request is repeated until a server accepts it. */
export class AlarmSource {
  pendingRequestCount = 0;
  /** Different at first, so that both servers write. A failure moves one to the other server. */
  private readonly usesPrimary = { raise: true, clear: false };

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
      const response = await fetch(`${servers[isPrimary ? 'primary' : 'standby'].url}${path}`, {
        method: 'POST',
        headers: { ...headers, authorization: `Bearer ${apiKey}` },
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      })
        .then(async result => ({ status: result.status, text: await result.text() }))
        .catch(() => undefined);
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
