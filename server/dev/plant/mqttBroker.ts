import { createServer } from 'node:net';
import { Aedes } from 'aedes';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.js';

export async function startMqttBroker() {
  const broker = await Aedes.createBroker();
  const listener = await listenOnLoopback(createServer(socket => broker.handle(socket)));
  const subscribedTopics = new Set<string>();
  broker.on('subscribe', subscriptions =>
    subscriptions.forEach(({ topic }) => subscribedTopics.add(topic)),
  );
  const firstSubscription = new Promise(resolve => broker.once('subscribe', resolve));

  return {
    ...listener,
    url: `mqtt://${LOOPBACK_HOST}:${listener.port}`,
    firstSubscription,
    subscribedTopics,
    /** An object is sent as JSON. */
    publish(topic: string, value: string | object, { retain = false } = {}): Promise<void> {
      const payload = typeof value === 'string' ? value : JSON.stringify(value);
      return new Promise((resolve, reject) => {
        broker.publish({ cmd: 'publish', topic, payload, retain, qos: 1, dup: false }, error =>
          error ? reject(error) : resolve(),
        );
      });
    },
    async stop() {
      await listener.stop();
      await new Promise<void>(resolve => broker.close(resolve));
    },
  };
}
