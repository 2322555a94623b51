import type { RequestHandler } from 'express';
import type { Session } from '../auth/sessions.js';
import { Problem } from '../http/problem.js';

// Allow lists, so that a new operation or frame is closed to guests until it is added here.
const GUEST_REQUESTS = [
  /^GET \/(health|system)$/,
  /^POST \/(auth\/login|auth\/logout|test-alarms)$/,
  /^GET \/alarms\/[0-9a-f-]{36}$/,
  /^PUT \/device-status$/,
  /^GET \/voice\/ice-configuration$/,
  /^(PUT|DELETE) \/voice\/participants\/[0-9a-f-]{36}$/,
  /^[A-Z]+ \/baby-phone\/[a-z-]+$/,
];

const GUEST_FRAME_TYPES = new Set([
  'heartbeat',
  'ping',
  'receipt',
  'ack',
  'reject',
  'voice.presence',
  'voice.signal',
  'babyPhone.report',
]);

function createRefusal(): Problem {
  return new Problem(403, 'guestForbidden', 'A guest account can use only the baby phone');
}

export const restrictGuestRequests: RequestHandler = (request, _response, next) => {
  const requestLine = `${request.method} ${request.path}`;
  if (request.session?.isGuest && !GUEST_REQUESTS.some(pattern => pattern.test(requestLine))) {
    throw createRefusal();
  }
  next();
};

export function assertFrameAllowed(session: Session, frameType: string): void {
  if (session.isGuest && !GUEST_FRAME_TYPES.has(frameType)) throw createRefusal();
}
