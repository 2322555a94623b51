import { Router } from 'express';
import type { Schemas } from '../api/types.js';
import { getClientOrigin } from '../http/clientOrigin.js';
import type { ValidatedRequest } from '../http/route.js';
import { getUnique } from '../lib/collections.js';
import { createLimiter } from '../lib/limiter.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { siteTopic } from '../site/siteStore.js';
import { getSession } from './authentication.js';
import { changePin } from './changePin.js';
import { refreshAllConnections, refreshConnections } from './profiles.js';
import { signIn, signOut } from './signIn.js';
import { deleteExpiredFailures } from './throttling.js';
import { userTopic } from './users.js';

/** Fewer than the connections of either pool, so that a shift change exhausts neither. */
const SIGN_IN_CONCURRENCY = 4;

export function createAuthModule(context: ServerContext): ServerModule {
  const { bus, db } = context;
  bus.subscribe(userTopic, userIds => refreshConnections(context, getUnique(userIds)));
  // Runs after the realtime module's subscriber, which reloads the site.
  bus.subscribe(siteTopic, () => refreshAllConnections(context));

  const limitSignIns = createLimiter(SIGN_IN_CONCURRENCY);
  const router = Router();
  router.post(
    '/auth/login',
    async (request: ValidatedRequest<Schemas['SignInRequest']>, response) => {
      const origin = getClientOrigin(request);
      const result = await limitSignIns(() => signIn(context, request.body, origin));
      response.set('Cache-Control', 'no-store').json(result);
    },
  );
  router.post('/auth/pin', async (request: ValidatedRequest<Schemas['PinChange']>, response) => {
    await changePin(db, getSession(request), request.body, getClientOrigin(request));
    response.status(204).end();
  });
  router.post('/auth/logout', async (request, response) => {
    await signOut(context, getSession(request));
    response.status(204).end();
  });

  return {
    router,
    deadlineJobs: [
      {
        name: 'delete sign-in failures',
        intervalMs: 600_000,
        run: () => deleteExpiredFailures(db),
      },
    ],
  };
}
