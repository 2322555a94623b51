import type { SystemStatus, ServerStatus } from './types';

export const RETURN_TO_PRIMARY_DELAY_MS = 60_000;

export type ServerSelection = Pick<
  SystemStatus,
  'roleInUse' | 'isFailedOver' | 'returnToPrimaryAtMonotonicMs'
>;

/** Applies the failover rule. `wasFailedOver` is the previous selection's `isFailedOver`. */
export function selectServerInUse(
  servers: ServerStatus[],
  wasFailedOver: boolean,
  monotonicMs: number,
): ServerSelection {
  const primary = servers.find(server => server.role === 'primary');
  const standby = servers.find(server => server.role === 'standby');

  if (standby?.state !== 'connected') {
    const roleInUse = primary?.state === 'connected' ? 'primary' : undefined;
    return { roleInUse, isFailedOver: false };
  }
  if (primary?.connectedAtMonotonicMs === undefined) {
    // A standby that only synchronised first is not a failover, and yields without the delay.
    return { roleInUse: 'standby', isFailedOver: wasFailedOver || primary?.state === 'down' };
  }
  const returnToPrimaryAtMonotonicMs = primary.connectedAtMonotonicMs + RETURN_TO_PRIMARY_DELAY_MS;
  return wasFailedOver && monotonicMs < returnToPrimaryAtMonotonicMs
    ? { roleInUse: 'standby', isFailedOver: true, returnToPrimaryAtMonotonicMs }
    : { roleInUse: 'primary', isFailedOver: false };
}
