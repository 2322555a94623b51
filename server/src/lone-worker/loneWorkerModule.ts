import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import { runTransaction } from '../db/database.js';
import type { ValidatedRequest } from '../http/route.js';
import { defineAction } from '../realtime/actions.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { LoneWorkerService } from './loneWorkerService.js';

const ERASURE_INTERVAL_MS = 5000;

function createRouter({ db, site }: ServerContext, service: LoneWorkerService): Router {
  return Router()
    .get('/lone-worker', async (request, response) => {
      const worker = getSession(request);
      response.json(
        await runTransaction(db, transaction => service.getStatus(transaction, worker)),
      );
    })
    .put(
      '/lone-worker/position',
      async (request: ValidatedRequest<Schemas['WorkerReport']>, response) => {
        const worker = getSession(request);
        await runTransaction(db, transaction =>
          service.reportPosition(transaction, request.body, worker),
        );
        response.status(204).end();
      },
    )
    .get('/lone-worker/settings', (_request, response) => {
      response.json(site.current.loneWorker satisfies Schemas['LoneWorkerSettings']);
    })
    .get('/site-map', (_request, response) => {
      response.json(site.current.map satisfies Schemas['SiteMap']);
    });
}

export function createLoneWorkerModule(context: ServerContext): ServerModule {
  const { db, alarms, site } = context;
  const service = new LoneWorkerService(alarms, site);
  return {
    router: createRouter(context, service),
    frameHandlers: [
      defineAction(db, 'CheckInFrame', { apply: service.checkIn.bind(service) }),
      defineAction(db, 'MonitoringStopFrame', { apply: service.stopMonitoring.bind(service) }),
      defineAction(db, 'EmergencyFrame', { apply: service.reportEmergency.bind(service) }),
      defineAction(db, 'EmergencyCancelFrame', { apply: service.cancelEmergency.bind(service) }),
    ],
    deadlineJobs: [
      {
        name: 'check-in deadlines',
        run: () => runTransaction(db, transaction => service.expireNextTimer(transaction)),
      },
      {
        name: 'position retention',
        intervalMs: ERASURE_INTERVAL_MS,
        run: () => runTransaction(db, transaction => service.eraseNextPosition(transaction)),
      },
    ],
  };
}
