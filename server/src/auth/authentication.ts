import type { RequestHandler } from 'express';
import type { Queryable } from '../db/database.js';
import { Problem } from '../http/problem.js';
import { createBatcher } from '../lib/batcher.js';
import { findApiKey, type ApiKey } from './apiKeys.js';
import { findSessions, type Session } from './sessions.js';

/** At most one is set. */
interface Credentials {
  session?: Session;
  apiKey?: ApiKey;
}

declare module 'express-serve-static-core' {
  interface Request {
    session?: Session;
    apiKey?: ApiKey;
  }
}

/**
 * Resolves the bearer credential. It runs outside the validator's security handlers, which would
 * report a database error as 401 and thereby sign the user out.
 */
export function createAuthenticator(db: Queryable): RequestHandler {
  // Waiting requests with the same secret share a lookup. Nothing is cached, so revoking is immediate.
  const findCredentials = createBatcher(async (_requests: null[], secret): Promise<Credentials> => {
    const apiKey = await findApiKey(db, secret);
    return apiKey ? { apiKey } : { session: (await findSessions(db, [secret])).get(secret) };
  });

  return async (request, _response, next) => {
    const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (secret) Object.assign(request, await findCredentials(null, secret));
    next();
  };
}

function createRefusal({ session, apiKey }: Credentials, requiredKind: string): Problem {
  return (session ?? apiKey)
    ? new Problem(403, 'forbidden', `This operation requires ${requiredKind}`)
    : new Problem(401, 'unauthorized', 'The bearer credential is missing, revoked or expired');
}

export function getSession(request: Credentials): Session {
  if (!request.session) throw createRefusal(request, 'a session token');
  return request.session;
}

export function getApiKey(request: Credentials): ApiKey {
  if (!request.apiKey) throw createRefusal(request, 'an API key');
  return request.apiKey;
}

/** Enforces the `security` of each operation in openapi.yaml. */
export const securityHandlers = {
  sessionToken: (request: Credentials) => Boolean(getSession(request)),
  apiKey: (request: Credentials) => Boolean(getApiKey(request)),
};
