import { createHmac } from 'node:crypto';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/plant/loopback.js';
import { createSchemaParser } from '../../src/api/apiDocument.js';
import { startForTest } from '../support/plantSystem.js';
import { createTestSystem } from '../support/testSystem.js';

const SECRET = 'a-test-secret-of-sufficient-length';
const parseEvent = createSchemaParser('WebhookEvent');

async function createWebhookSystem() {
  const requests: { headers: IncomingHttpHeaders; body: string; status: number }[] = [];
  const receiver = { status: 204 };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ headers: request.headers, body, status: receiver.status });
    response.writeHead(receiver.status).end();
  });
  const { port } = await startForTest(listenOnLoopback(server));
  const url = `http://${LOOPBACK_HOST}:${port}/events`;
  const system = await createTestSystem({
    site: { webhooks: [{ name: 'Nurse call', url, secret: SECRET, types: ['nurse'] }] },
  });
  const nurse = await system.addConnectedUser({
    groupNames: ['ward', 'supervisors', 'technicians'],
  });
  const listAcceptedEvents = () =>
    requests.filter(({ status }) => status === 204).map(({ body }) => parseEvent(JSON.parse(body)));
  const clearAlarm = (id: string) => system.request(system.apiKey).post(`/alarms/${id}/clear`);
  return { system, nurse, receiver, requests, listAcceptedEvents, clearAlarm };
}

describe('outgoing webhook', () => {
  it('reports escalation, acknowledgement and clearing', async () => {
    const { system, nurse, listAcceptedEvents, clearAlarm } = await createWebhookSystem();
    const { id } = await system.raiseAlarm();

    await nurse.client.respond('reject', id);
    await nurse.client.respond('ack', id);
    await clearAlarm(id);

    await expect.poll(listAcceptedEvents).toMatchObject([
      { type: 'alarm.escalated', cause: 'rejected', alarm: { id, state: 'escalated' } },
      { type: 'alarm.acknowledged', userId: nurse.id, alarm: { state: 'acknowledged' } },
      { type: 'alarm.cleared', alarm: { state: 'cleared' } },
    ]);
  });

  it('signs the id, the time and the body', async () => {
    const { system, requests, clearAlarm } = await createWebhookSystem();

    await clearAlarm((await system.raiseAlarm({ message: 'Zimmer Süd 火災' })).id);

    await expect.poll(() => requests.length).toBe(1);
    for (const { headers, body } of requests) {
      const content = `${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`;
      const expectedDigest = createHmac('sha256', SECRET).update(content).digest('base64');
      expect(headers['webhook-signature']).toBe(`v1,${expectedDigest}`);
    }
  });

  it('retries in order and with the same id, also from another server', async () => {
    const { system, nurse, receiver, requests, listAcceptedEvents, clearAlarm } =
      await createWebhookSystem();
    receiver.status = 503;
    const { id } = await system.raiseAlarm();
    await nurse.client.respond('ack', id);
    await clearAlarm(id);
    await expect.poll(() => requests.length).toBeGreaterThan(0);

    await system.stopServer();
    receiver.status = 204;
    await system.startServer();

    await expect
      .poll(() => listAcceptedEvents().map(event => event.type))
      .toEqual(['alarm.acknowledged', 'alarm.cleared']);
    expect(new Set(requests.map(({ headers }) => headers['webhook-id'])).size).toBe(2);
  });

  it('sends only the configured alarm types', async () => {
    const { system, listAcceptedEvents, clearAlarm } = await createWebhookSystem();

    await clearAlarm((await system.raiseAlarm({ type: 'bms' })).id);
    await clearAlarm((await system.raiseAlarm({ type: 'nurse' })).id);

    await expect.poll(() => listAcceptedEvents().map(event => event.alarm.type)).toEqual(['nurse']);
  });
});
