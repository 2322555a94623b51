import { hostname } from 'node:os';
import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import { runTransaction } from '../db/database.js';
import type { ValidatedRequest } from '../http/route.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { createMetricsHandler } from './metrics.js';
import { SERVER_REPORT_INTERVAL_MS } from './statusRepository.js';

/** Records the state of this server and of the phones, for `status` and `/metrics`. */
export function createStatusModule(context: ServerContext): ServerModule {
  const { db, config, connections, bus } = context;
  const serverName = config.SERVER_NAME ?? `${hostname()}:${config.PORT}`;
  const startedAt = new Date();

  function reportServerState() {
    return db.query(
      `INSERT INTO server_instances (name, started_at, last_seen_at, connection_count, is_delivering)
       VALUES ($1, $2, now(), $3, $4)
       ON CONFLICT (name) DO UPDATE
         SET started_at = $2, last_seen_at = now(), connection_count = $3, is_delivering = $4`,
      [serverName, startedAt, connections.listAll().length, bus.isListening],
    );
  }

  const router = Router();
  router.get('/metrics', createMetricsHandler(context));
  router.put(
    '/device-status',
    async (request: ValidatedRequest<Schemas['DeviceStatus']>, response) => {
      const values = [getSession(request).id, request.body.appVersion, request.body.failedChecks];
      const statement = 'UPDATE sessions SET app_version = $2, failed_checks = $3 WHERE id = $1';
      await runTransaction(db, transaction => transaction.query(statement, values));
      response.status(204).end();
    },
  );

  return {
    router,
    deadlineJobs: [
      { name: 'server status', intervalMs: SERVER_REPORT_INTERVAL_MS, run: reportServerState },
    ],
  };
}
