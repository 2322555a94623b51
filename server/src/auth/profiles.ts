import type { Schemas } from '../api/types.js';
import { getUnique } from '../lib/collections.js';
import { CloseCode } from '../realtime/connections.js';
import type { ServerContext } from '../serverModule.js';
import { findLiveSessionIds } from './sessions.js';
import { findUserProfiles } from './users.js';

export function getSystemProfile({ site, licence }: ServerContext): Schemas['SystemProfile'] {
  const { name, servers, isBiometricsAllowed } = site.current;
  return {
    id: site.systemId,
    name,
    servers,
    siteVersion: site.version,
    isBiometricsAllowed,
    licence: licence.current && {
      organisation: licence.current.organisation,
      expiresAt: licence.current.expiresAt.toISOString(),
    },
  };
}

export function createProfileFrame(
  context: ServerContext,
  user: Schemas['UserProfile'],
): Schemas['ProfileFrame'] {
  const timestamp = new Date().toISOString();
  return { type: 'profile', timestamp, user, system: getSystemProfile(context) };
}

/** Closes the users' sockets whose session has ended, and sends the others the current profile. */
export async function refreshConnections(context: ServerContext, userIds: string[]): Promise<void> {
  const { connections, deliveryDb } = context;
  const userConnections = userIds.flatMap(userId => connections.listByUser(userId));
  if (userConnections.length === 0) return;
  const sessionIds = userConnections.map(connection => connection.session.id);
  const [liveSessionIds, users] = await Promise.all([
    findLiveSessionIds(deliveryDb, sessionIds),
    findUserProfiles(deliveryDb, userIds),
  ]);
  const usersById = new Map(users.map(user => [user.id, user]));
  for (const connection of userConnections) {
    const user = usersById.get(connection.session.userId);
    if (user && liveSessionIds.has(connection.session.id)) {
      connection.send(createProfileFrame(context, user));
    } else {
      connection.close(CloseCode.sessionRefused, 'Session revoked');
    }
  }
}

export function refreshAllConnections(context: ServerContext): Promise<void> {
  const userIds = context.connections.listAll().map(connection => connection.session.userId);
  return refreshConnections(context, getUnique(userIds));
}
