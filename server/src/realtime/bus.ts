import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import { z } from 'zod';
import { getClientConfig, queryOne, runTransaction, type Database } from '../db/database.js';
import { readDatabaseEpoch } from '../db/databaseEpoch.js';
import { createBatcher } from '../lib/batcher.js';
import { groupBy } from '../lib/collections.js';
import type { Logger } from '../logger.js';
import { BUS_CHANNEL, defineTopic, publishStoredMessage, type Topic } from './topics.js';

const RECONNECT_DELAY_MS = 250;
const PROBE_TIMEOUT_MS = 10_000;

const probeTopic = defineTopic('probe', z.string());
const messageSchema = z.object({
  topic: z.string(),
  payload: z.unknown().optional(),
  storedId: z.string().optional(),
});
type Message = z.infer<typeof messageSchema>;

/**
 * Receives the messages of `publishMessage` through LISTEN and hands them to subscribers in one
 * ordered queue. Emits `interrupted` when a message may have been missed, and `resumed` after that.
 */
export class Bus extends EventEmitter<{ interrupted: []; resumed: [] }> {
  private readonly subscribers = new Map<string, ((payloads: unknown[]) => Promise<void>)[]>();
  private readonly probes = new EventEmitter();
  private readonly enqueue = createBatcher((texts: string[]) => this.dispatchMessages(texts));
  private client: pg.Client | undefined;
  private databaseEpoch: string | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly db: Database,
    private readonly logger: Logger,
  ) {
    super();
  }

  get isListening(): boolean {
    return this.client !== undefined;
  }

  /**
   * `handler` receives the payloads that arrived since its last call, in order. It delays alarm
   * delivery while it runs. If it throws, this server's sockets close and the apps resynchronise.
   */
  subscribe<Payload>(
    topic: Topic<Payload>,
    handler: (payloads: Payload[]) => Promise<void> | void,
  ): void {
    const subscriber = async (payloads: unknown[]) =>
      handler(payloads.map(payload => topic.schema.parse(payload)));
    this.subscribers.set(topic.name, [...(this.subscribers.get(topic.name) ?? []), subscriber]);
  }

  async start(): Promise<void> {
    const client = new pg.Client(getClientConfig(this.databaseUrl));
    client.on('error', error => this.interrupt(client, error));
    client.on('notification', ({ payload = '' }) => {
      this.enqueue(payload).catch((error: unknown) => this.reportFailure(error));
    });
    try {
      await client.connect();
      this.databaseEpoch = await readDatabaseEpoch(client);
      await client.query(`LISTEN ${BUS_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isStopped) await client.end();
    else this.client = client;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  /** Resolves once a new message has been committed and has passed through the queue. */
  async probe(): Promise<void> {
    const { client } = this;
    if (!client) throw new Error('The LISTEN connection is down');
    const probeId = randomUUID();
    try {
      await Promise.all([
        once(this.probes, probeId, { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }),
        // NOTIFY alone writes no WAL, so it would succeed while commits wait for a replica.
        runTransaction(this.db, transaction =>
          publishStoredMessage(transaction, probeTopic, probeId),
        ),
        this.assertSameEpoch(),
      ]);
    } catch (error) {
      this.interrupt(client, error);
      throw error;
    }
  }

  /** For a delivery that failed outside a subscriber. It has the effect of a thrown error. */
  reportFailure(error: unknown): void {
    if (this.client) this.interrupt(this.client, error);
  }

  /** `pg_restore --clean` replaces every record, and leaves the LISTEN connection open. */
  private async assertSameEpoch(): Promise<void> {
    const epoch = await readDatabaseEpoch(this.db);
    if (epoch !== this.databaseEpoch) {
      throw new Error(`databaseEpoch changed from ${this.databaseEpoch} to ${epoch}`);
    }
  }

  private async dispatchMessages(texts: string[]): Promise<void> {
    const messages = texts.map(text => messageSchema.parse(JSON.parse(text)));
    const messagesByTopic = groupBy(messages, message => message.topic);
    for (const [topicName, topicMessages] of messagesByTopic) {
      const subscribers = this.subscribers.get(topicName);
      if (!subscribers) continue;
      const payloads = await Promise.all(topicMessages.map(message => this.readPayload(message)));
      for (const subscriber of subscribers) await subscriber(payloads);
    }
    // Last, so that a probe also proves the delivery of every earlier message.
    for (const message of messagesByTopic.get(probeTopic.name) ?? []) {
      this.probes.emit(probeTopic.schema.parse(await this.readPayload(message)));
    }
  }

  private async readPayload({ payload, storedId }: Message): Promise<unknown> {
    if (!storedId) return payload;
    const statement = 'SELECT payload FROM bus_messages WHERE id = $1';
    return (await queryOne<{ payload: unknown }>(this.db, statement, [storedId])).payload;
  }

  private interrupt(client: pg.Client, error: unknown): void {
    if (this.client !== client) return;
    this.logger.error({ err: error }, 'Delivery interrupted');
    this.client = undefined;
    void client.end();
    this.emit('interrupted');
    this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    this.reconnectTimer = setTimeout(() => {
      this.start().then(
        () => this.isListening && this.emit('resumed'),
        (error: unknown) => {
          this.logger.debug({ err: error }, 'LISTEN connection failed');
          this.scheduleReconnect();
        },
      );
    }, RECONNECT_DELAY_MS);
  }
}
