import { Router } from 'express';
import { PROTOCOL_VERSION } from '../api/apiDocument.js';
import type { Schemas } from '../api/types.js';
import { runTransaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { createBatcher } from '../lib/batcher.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { siteTopic } from '../site/siteStore.js';
import { CloseCode } from './connections.js';
import { defineFrame } from './frameHandlers.js';
import { startHeartbeats } from './heartbeat.js';
import { deliverSessionFrames, sessionFrameTopic } from './sessionFrames.js';
import { publishMessage, userFrameTopic } from './topics.js';

function createSystemRouter({ bus, licence, site, logger }: ServerContext): Router {
  const router = Router();
  // /health needs no credential, so concurrent requests share one probe.
  const checkDelivery = createBatcher(() => Promise.all([bus.probe(), licence.refresh()]));

  router.get('/health', async (_request, response) => {
    await checkDelivery(null).catch((error: unknown) => {
      logger.warn({ err: error }, 'Health check failed');
      throw new Problem(503, 'unavailable', 'The server cannot commit and deliver');
    });
    licence.assertValid();
    response.json({ status: 'ok' } satisfies Schemas['Health']);
  });

  router.get('/system', (_request, response) => {
    response.json({
      product: 'klaxa',
      systemId: site.systemId,
      protocolVersion: PROTOCOL_VERSION,
    } satisfies Schemas['SystemIdentity']);
  });
  return router;
}

export function createRealtimeModule(context: ServerContext): ServerModule {
  const { bus, connections, site, db, logger } = context;
  let stopHeartbeats: (() => void) | undefined;

  bus.on('interrupted', () => connections.closeAll(CloseCode.tryAgainLater, 'Delivery is down'));
  bus.on('resumed', () => {
    logger.info('Delivery resumed');
    // Publishing reloads the site through the queue, where a failure is retried.
    runTransaction(db, transaction => publishMessage(transaction, siteTopic, null)).catch(
      (error: unknown) => bus.reportFailure(error),
    );
  });
  bus.subscribe(siteTopic, () => site.refresh());
  bus.subscribe(sessionFrameTopic, messages => deliverSessionFrames(connections, messages));
  bus.subscribe(userFrameTopic, messages => {
    for (const { userIds, text } of messages) {
      const data = Buffer.from(text);
      for (const userId of new Set(userIds)) {
        for (const connection of connections.listByUser(userId)) connection.sendEncoded(data);
      }
    }
  });

  return {
    router: createSystemRouter(context),
    frameHandlers: [
      defineFrame('PingFrame', ({ sequence }, connection) =>
        connection.send({ type: 'pong', sequence, timestamp: new Date().toISOString() }),
      ),
    ],
    deadlineJobs: [
      {
        name: 'delete bus messages',
        intervalMs: 60_000,
        run: () => db.query(`DELETE FROM bus_messages WHERE created_at < now() - interval '5 min'`),
      },
    ],
    start() {
      stopHeartbeats = startHeartbeats(context);
    },
    stop: () => stopHeartbeats?.(),
  };
}
