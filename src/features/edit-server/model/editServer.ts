import {
  isUrlAllowed,
  listServers,
  listServerUrls,
  selectSystem,
  systemUpdated,
  type AlarmSystem,
  type Server,
  type SystemsState,
} from '../../../entities/system';
import { probeServer, type ConnectionProblem, type ServerRole } from '../../../shared/api';
import type { AppThunk } from '../../../shared/store';

export type AddressField = 'url' | 'externalUrl';

export type AddressCheck =
  { problem: ConnectionProblem | 'duplicate' } | { problem?: undefined; roundTripMs: number };

export type AddressChecks = Partial<Record<AddressField, AddressCheck>>;

const ADDRESS_FIELDS: AddressField[] = ['url', 'externalUrl'];

function listOwnUrls(system: AlarmSystem, isIncluded: (role: ServerRole) => boolean): string[] {
  return listServers(system)
    .filter(server => isIncluded(server.role))
    .flatMap(server => listServerUrls(system, server));
}

export function listUnconfirmedUrls(system: AlarmSystem, server: Server): string[] {
  return ADDRESS_FIELDS.flatMap(field => server[field] ?? []).filter(
    url => !isUrlAllowed(system, url),
  );
}

/** Checks that the addresses in `fields` lead to `system`. It sends no credentials. */
export function testServer(
  system: AlarmSystem,
  server: Server,
  fields = ADDRESS_FIELDS,
): AppThunk<unknown, Promise<AddressChecks>> {
  return async (_dispatch, _getState, { device }) => {
    const otherServerUrls = listOwnUrls(system, role => role !== server.role);
    const checkAddress = async (url: string): Promise<AddressCheck> => {
      if (otherServerUrls.includes(url)) return { problem: 'duplicate' };
      const result = await probeServer(device, url);
      if (!result.isKlaxaServer) return { problem: result.diagnosis };
      if (result.systemId !== system.id) return { problem: 'otherSystem' };
      return { roundTripMs: result.roundTripMs };
    };

    const checks: AddressChecks = {};
    await Promise.all(
      fields.map(async field => {
        const url = server[field];
        if (url) checks[field] = await checkAddress(url);
      }),
    );
    return checks;
  };
}

/**
 * Saves `server` if each new address is proven to belong to the system, because it will receive the
 * token. The caller has had the user confirm `listUnconfirmedUrls`.
 */
export function saveServer(
  system: AlarmSystem,
  server: Server,
): AppThunk<SystemsState, Promise<{ isSaved: boolean; checks: AddressChecks }>> {
  return async (dispatch, getState) => {
    // An unchanged address is not tested: the on-site one is unreachable from outside.
    const knownUrls = listOwnUrls(system, role => role === server.role);
    const newFields = ADDRESS_FIELDS.filter(field => !knownUrls.includes(server[field] ?? ''));
    const checks = await dispatch(testServer(system, server, newFields));
    const currentSystem = selectSystem(getState(), system.id);
    if (!currentSystem || Object.values(checks).some(check => check.problem)) {
      return { isSaved: false, checks };
    }

    const { serverEdits, confirmedCleartextUrls } = currentSystem;
    const currentServer = listServers(currentSystem).find(({ role }) => role === server.role);
    // A server that was only confirmed keeps following the site file.
    const isUnchanged = (['name', ...ADDRESS_FIELDS] as const).every(
      field => server[field] === currentServer?.[field],
    );
    dispatch(
      systemUpdated({
        id: system.id,
        serverEdits: isUnchanged ? serverEdits : { ...serverEdits, [server.role]: server },
        confirmedCleartextUrls: [...confirmedCleartextUrls, ...listUnconfirmedUrls(system, server)],
      }),
    );
    return { isSaved: true, checks };
  };
}

export function deleteServer(system: AlarmSystem, role: ServerRole) {
  if (listServers(system).every(server => server.role === role)) {
    throw new RangeError(`The ${role} is the only server of systemId ${system.id}`);
  }
  return systemUpdated({ id: system.id, serverEdits: { ...system.serverEdits, [role]: null } });
}

/** Discards the user's changes to a server, so that it follows the site file again. */
export function restoreServer(system: AlarmSystem, role: ServerRole) {
  return systemUpdated({
    id: system.id,
    serverEdits: { ...system.serverEdits, [role]: undefined },
  });
}
