import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import { runThrottled } from '../auth/throttling.js';
import { runTransaction } from '../db/database.js';
import { Problem } from '../http/problem.js';
import type { ValidatedRequest } from '../http/route.js';
import { defineFrame } from '../realtime/frameHandlers.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { MonitorService } from './monitorService.js';

type StartRequest = ValidatedRequest<Schemas['BabyMonitorInput']>;
type PairRequest = ValidatedRequest<Schemas['BabyPairingRequest']>;

export function createBabyPhoneModule({ db, alarms }: ServerContext): ServerModule {
  const monitors = new MonitorService(alarms);
  const router = Router();

  async function pairParent(session: Session, code: string): Promise<Schemas['BabyMonitor']> {
    const monitor = await runThrottled(db, `pairing:${session.userId}`, transaction =>
      monitors.pairParent(transaction, session, code),
    );
    if (!monitor) throw new Problem(404, 'pairingCodeInvalid', 'code is wrong, used or expired');
    return monitor;
  }

  router.put('/baby-phone/listener', async (request: StartRequest, response) => {
    const monitor = await runTransaction(db, transaction =>
      monitors.startMonitor(transaction, getSession(request), request.body.location.trim()),
    );
    response.json(monitor);
  });

  router.delete('/baby-phone/listener', async (request, response) => {
    await runTransaction(db, transaction => monitors.stopMonitor(transaction, getSession(request)));
    response.status(204).end();
  });

  router.post('/baby-phone/pairing-codes', async (request, response) => {
    const pairingCode = await runTransaction(db, transaction =>
      monitors.createPairingCode(transaction, getSession(request)),
    );
    response.set('Cache-Control', 'no-store').json(pairingCode);
  });

  router.put('/baby-phone/parent', async (request: PairRequest, response) => {
    response.json(await pairParent(getSession(request), request.body.code));
  });

  router.get('/baby-phone/parent', async (request, response) => {
    const monitor = await runTransaction(db, transaction =>
      monitors.getPairedMonitor(transaction, getSession(request)),
    );
    response.json(monitor);
  });

  router.delete('/baby-phone/parent', async (request, response) => {
    const session = getSession(request);
    await runTransaction(db, transaction => monitors.unpairParent(transaction, session));
    response.status(204).end();
  });

  return {
    router,
    frameHandlers: [
      defineFrame('BabyReportFrame', (frame, { session }) =>
        runTransaction(db, transaction => monitors.applyReport(transaction, session, frame)),
      ),
    ],
    deadlineJobs: [
      {
        name: 'supervise baby monitors',
        intervalMs: 500,
        run: () => runTransaction(db, transaction => monitors.handleDeadlines(transaction)),
      },
    ],
  };
}
