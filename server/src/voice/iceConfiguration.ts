import { createHmac } from 'node:crypto';
import type { Schemas } from '../api/types.js';
import type { Site } from '../site/siteSchema.js';

const CREDENTIAL_LIFETIME_SEC = 24 * 3600;

/** Issues credentials for coturn's `use-auth-secret`. With no TURN server, peers connect directly. */
export function createIceConfiguration(
  { turn }: Site['voice'],
  userId: string,
  nowMs: number,
): Schemas['IceConfiguration'] {
  if (!turn) return { iceServers: [], iceTransportPolicy: 'all' };
  const username = `${Math.floor(nowMs / 1000) + CREDENTIAL_LIFETIME_SEC}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return {
    iceServers: [{ urls: turn.urls, username, credential }],
    iceTransportPolicy: turn.isRelayOnly ? 'relay' : 'all',
  };
}
