import { connect, type IPublishPacket } from 'mqtt';
import type { ConnectorDriver, EventSink, RunningConnector } from '../sourceEvent.js';
import { listSupervisedPeers, PEER_DEVICE_KEY } from '../supervision.js';
import type { MqttConfig, MqttPoint } from './schema.js';
import { getPointKeyPrefix, toSourceEvent } from './toSourceEvent.js';

const KEEPALIVE_SEC = 10;
const RECONNECT_DELAY_MS = 2000;
const HEARTBEAT_INTERVAL_MS = 1000;

function openSession(
  config: MqttConfig,
  sink: EventSink,
  { clientId, points }: { clientId: string; points: MqttPoint[] },
) {
  const client = connect(config.url, {
    username: config.username,
    password: config.password,
    clientId,
    // The broker keeps QoS 1 messages while neither server is connected.
    clean: false,
    resubscribe: false,
    keepalive: KEEPALIVE_SEC,
    reconnectPeriod: RECONNECT_DELAY_MS,
    reconnectOnConnackError: true,
  });
  let isSubscribed = false;

  async function subscribeToTopics(): Promise<void> {
    await client.subscribeAsync([...new Set(points.map(point => point.topic))], { qos: 1 });
    isSubscribed = true;
  }

  async function reportMessage({ topic, payload, retain, dup }: IPublishPacket): Promise<void> {
    const message = { topic, payload: Buffer.from(payload), isReplay: retain || dup };
    for (const point of points) {
      const event = toSourceEvent(point, message);
      if (!event) continue;
      // A retained message can be of any age, so it is not a heartbeat.
      if (point.silenceTimeoutSec && !retain) sink.recordHeartbeat(getPointKeyPrefix(point));
      await sink.reportEvent(event);
    }
  }

  // The library sends PUBACK only after `done`. Dropping the connection makes the broker redeliver.
  client.handleMessage = (packet, done) => {
    const { stream } = client;
    const isRedeliverable = packet.qos > 0;
    reportMessage(packet).then(
      () => {
        if (!isRedeliverable) return;
        // During a backlog, PINGRESP waits behind the messages and the keepalive would time out.
        client.reschedulePing();
        done();
      },
      (error: unknown) => {
        sink.logger.warn({ err: error, topic: packet.topic }, 'MQTT message was not stored');
        if (isRedeliverable) stream.destroy();
      },
    );
    if (!isRedeliverable) done();
  };
  client.on('connect', () => {
    subscribeToTopics().catch((error: unknown) => {
      sink.logger.error({ err: error }, 'MQTT subscription failed');
    });
  });
  client.on('close', () => (isSubscribed = false));
  client.on('error', error => sink.logger.warn({ err: error }, 'MQTT connection failed'));

  return { isSubscribed: () => isSubscribed, close: () => client.endAsync(true) };
}

function startConnector(config: MqttConfig, sink: EventSink): RunningConnector {
  const { clientId = `klaxa-${config.name}`, points } = config;
  // A session delivers in order, so priority 1 has its own and never waits behind a flood.
  const sessions = [
    { clientId, points: points.filter(point => point.priority !== 1) },
    { clientId: `${clientId}-p1`, points: points.filter(point => point.priority === 1) },
  ]
    .filter(options => options.points.length > 0)
    .map(options => openSession(config, sink, options));
  const heartbeatTimer = setInterval(() => {
    if (sessions.every(session => session.isSubscribed())) sink.recordHeartbeat(PEER_DEVICE_KEY);
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      await Promise.all(sessions.map(session => session.close()));
    },
  };
}

export function createMqttDriver(config: MqttConfig): ConnectorDriver {
  const supervisedPoints = config.points.flatMap(point => {
    const { name, silenceTimeoutSec } = point;
    return silenceTimeoutSec ? [{ key: getPointKeyPrefix(point), name, silenceTimeoutSec }] : [];
  });
  return {
    supervisedDevices: [...listSupervisedPeers(config), ...supervisedPoints],
    hasPoint: pointKey =>
      config.points.some(point => pointKey.startsWith(getPointKeyPrefix(point))),
    start: sink => startConnector(config, sink),
  };
}
