import type { ConnectionEvent, ServerStatus, SystemStatus } from './types';

export function getSystemState(servers: ServerStatus[]): SystemStatus['state'] {
  if (servers.some(server => server.state === 'connected')) return 'online';
  return servers.some(server => server.state === 'connecting') ? 'connecting' : 'offline';
}

/** Lists what the connection log records about the step from `previous` to `current`. */
export function listStatusEvents(previous: SystemStatus, current: SystemStatus): ConnectionEvent[] {
  const events: ConnectionEvent[] = [];
  for (const { role, state, problem } of current.servers) {
    if (state === previous.servers.find(server => server.role === role)?.state) continue;
    if (state === 'connected') events.push({ type: 'serverConnected', role });
    if (state === 'down' && problem !== 'noNetwork') events.push({ type: 'serverDown', role });
  }
  if (current.problem === 'noNetwork' && previous.problem !== 'noNetwork') {
    events.push({ type: 'networkLost' });
  }
  if (current.isFailedOver && !previous.isFailedOver) events.push({ type: 'failedOver' });
  if (previous.isFailedOver && current.roleInUse === 'primary') {
    events.push({ type: 'returnedToPrimary' });
  }
  return events;
}
