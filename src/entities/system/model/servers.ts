import {
  isCleartextUrl,
  normaliseServerAddress,
  type ServerRole,
  type ServerTarget,
} from '../../../shared/api';
import type { AlarmSystem, Server } from './types';

export const SERVER_ROLES: ServerRole[] = ['primary', 'standby'];

function normaliseUrls(server: Server): string[] {
  return [server.url, server.externalUrl].flatMap(url => normaliseServerAddress(url ?? '') ?? []);
}

/** The system's servers, primary first: those that the site lists, with the user's changes. */
export function listServers({ profile, serverEdits, signInUrl }: AlarmSystem): Server[] {
  const siteServers: Server[] =
    profile.servers.length > 0
      ? profile.servers
      : [{ name: profile.name, role: 'primary', url: signInUrl }];
  return SERVER_ROLES.flatMap(role => {
    const editedServer = serverEdits[role];
    if (editedServer !== undefined) return editedServer ?? [];
    return siteServers.find(server => server.role === role) ?? [];
  });
}

/** Every address of `server`, including those that the user has not confirmed. */
export function listServerUrls(system: AlarmSystem, server: Server): string[] {
  const urls = normaliseUrls(server);
  const isSignInUrlListed = system.profile.servers
    .flatMap(normaliseUrls)
    .includes(system.signInUrl);
  const isFirstServer = server.role === listServers(system)[0]?.role;
  // The sign-in address is known to work, even if the site file names the server differently.
  const needsSignInUrl = !isSignInUrlListed && isFirstServer && !system.serverEdits[server.role];
  return [...new Set(needsSignInUrl ? [...urls, system.signInUrl] : urls)];
}

export function isUrlAllowed(system: AlarmSystem, url: string): boolean {
  return !isCleartextUrl(url) || system.confirmedCleartextUrls.includes(url);
}

/** The addresses that may receive the session token. */
export function listServerTargets(system: AlarmSystem): ServerTarget[] {
  return listServers(system).map(server => ({
    role: server.role,
    urls: listServerUrls(system, server).filter(url => isUrlAllowed(system, url)),
  }));
}
