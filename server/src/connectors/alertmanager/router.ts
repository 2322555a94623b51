import { Router } from 'express';
import type { Schemas } from '../../api/types.js';
import { getApiKey } from '../../auth/authentication.js';
import { runTransaction } from '../../db/database.js';
import { Problem } from '../../http/problem.js';
import type { ValidatedRequest } from '../../http/route.js';
import { DEFAULT_PRIORITY } from '../../points/point.js';
import type { PointService } from '../../points/pointService.js';
import type { ServerContext } from '../../serverModule.js';
import type { Site } from '../../site/siteSchema.js';
import type { SourceEvent } from '../sourceEvent.js';
import { createHeartbeatEvent, listSupervisedPeers } from '../supervision.js';
import type { AlertmanagerConfig } from './schema.js';
import { toSourceEvent } from './toSourceEvent.js';

function findConnector(site: Site, apiKeyName: string): AlertmanagerConfig {
  const candidates = site.connectors.filter(connector => connector.protocol === 'alertmanager');
  const connector =
    candidates.find(candidate => candidate.apiKeyName === apiKeyName) ??
    candidates.find(candidate => candidate.apiKeyName === undefined);
  if (connector) return connector;
  const detail = `The site file has no alertmanager connector for the API key "${apiKeyName}"`;
  throw new Problem(404, 'connectorNotConfigured', detail);
}

/** Both servers accept webhooks without a lease: the sender retries, and the point's row orders them. */
export function createAlertmanagerRouter(
  { db, site, licence }: ServerContext,
  points: PointService,
): Router {
  return Router().post(
    '/webhooks/alertmanager',
    async (request: ValidatedRequest<Schemas['AlertmanagerWebhook']>, response) => {
      licence.assertValid();
      const config = findConnector(site.current, getApiKey(request).name);
      const getPriority = (event: SourceEvent) => event.description?.priority ?? DEFAULT_PRIORITY;
      const events = request.body.alerts
        .filter(alert => alert.labels.alertname !== config.heartbeatAlertName)
        .map(alert => toSourceEvent(config, alert))
        .sort((left, right) => getPriority(left) - getPriority(right));
      events.push(
        ...listSupervisedPeers(config).map(device => createHeartbeatEvent(config, device)),
      );

      for (const event of events) {
        await runTransaction(db, transaction =>
          points.processEvent(transaction, config.name, event),
        );
      }
      response.status(204).end();
    },
  );
}
