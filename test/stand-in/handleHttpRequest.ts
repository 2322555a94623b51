import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type { ApiSchemas } from '../../src/shared/api';
import type { StandInSystem } from './StandInSystem';

export const STAND_IN_PIN = '2468';

export interface HttpReply {
  status?: number;
  body?: unknown;
}

export type HttpRoute = (request: { url: URL; body: string }) => HttpReply | Promise<HttpReply>;

export function createProblemReply(status: number, code: string, fields = {}): HttpReply {
  return { status, body: { title: code, status, code, ...fields } };
}

function signIn(system: StandInSystem, { username, pin }: ApiSchemas['SignInRequest']): HttpReply {
  if (username.toLowerCase() !== system.user.username || pin !== STAND_IN_PIN) {
    return createProblemReply(401, 'wrongCredentials');
  }
  if (!system.isLicenceValid) return { body: { licenceValid: false } };
  const token = randomUUID();
  system.tokens.add(token);
  const { user, profile } = system;
  const expiresAt = '2099-01-01T00:00:00.000Z';
  return { body: { licenceValid: true, token, expiresAt, user, system: profile } };
}

async function createReply(
  system: StandInSystem,
  basePath: string,
  request: IncomingMessage,
): Promise<HttpReply> {
  const url = new URL(request.url ?? '/', 'http://127.0.0.1');
  if (!url.pathname.startsWith(`${basePath}/`)) return createProblemReply(404, 'notFound');
  const operation = `${request.method} ${url.pathname.slice(basePath.length)}`;
  const body = await readText(request);
  const token = request.headers.authorization?.replace('Bearer ', '') ?? '';

  const isPublic = operation === 'GET /system' || operation === 'POST /auth/login';
  if (!isPublic && !system.tokens.has(token)) return createProblemReply(401, 'unauthorised');
  const route = system.routes.get(operation);
  if (route) return route({ url, body });

  switch (operation) {
    case 'GET /system': {
      const { id: systemId, protocolVersion } = system;
      return { body: { product: 'klaxa', systemId, protocolVersion } };
    }
    case 'POST /auth/login':
      return signIn(system, JSON.parse(body));
    case 'POST /auth/logout':
      system.tokens.delete(token);
      return { status: 204 };
    case 'POST /test-alarms':
      return { status: 201, body: system.raiseAlarm({ details: { isTest: true } }) };
  }
  const alarm = system.alarms.get(operation.replace('GET /alarms/', ''));
  return alarm ? { body: { ...alarm, timeline: [] } } : createProblemReply(404, 'notFound');
}

export async function handleHttpRequest(
  system: StandInSystem,
  basePath: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  // The browser preview runs on another origin.
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
  if (request.method === 'OPTIONS') return void response.writeHead(204).end();

  const { status = 200, body } = await createReply(system, basePath, request);
  const contentType = status < 400 ? 'application/json' : 'application/problem+json';
  response.writeHead(status, { 'Content-Type': contentType, Connection: 'close' });
  response.end(JSON.stringify(body));
}
