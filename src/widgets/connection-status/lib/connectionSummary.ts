import type { TFunction } from 'i18next';
import {
  selectConnectionStatus,
  selectConnectionStatuses,
  selectForcedSignOuts,
  selectNetwork,
  selectSystems,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import type { SystemStatus } from '../../../shared/api';
import type { Tone } from '../../../shared/ui';

/** A start or a hand-over that finishes within this time shows no banner. */
const CONNECTING_GRACE_PERIOD_MS = 3000;

export function isOutage(status: SystemStatus, nowMs: number): boolean {
  if (status.state !== 'connecting') return status.state === 'offline';
  return nowMs - (status.offlineSinceMs ?? nowMs) >= CONNECTING_GRACE_PERIOD_MS;
}

/** Omits the systems that are online, whose status changes with each heartbeat. */
export function selectDisconnectedStatuses(state: ConnectionsState): Record<string, SystemStatus> {
  const entries = Object.entries(selectConnectionStatuses(state));
  return Object.fromEntries(entries.filter(([, status]) => status.state !== 'online'));
}

export function selectConnectionSummary(
  state: SystemsState & ConnectionsState,
  t: TFunction,
): { label: string; tone: Tone } {
  const statuses = selectSystems(state).map(system => selectConnectionStatus(state, system.id));
  const systemCount = statuses.length + selectForcedSignOuts(state).length;
  const onlineCount = statuses.filter(status => status.state === 'online').length;
  const roleInUse = statuses[0]?.roleInUse;

  if (onlineCount === 0) {
    return statuses.some(status => status.state === 'connecting')
      ? { label: t('connection.line.connecting'), tone: 'warning' }
      : { label: t('connection.line.offline'), tone: 'danger' };
  }
  const serverLabel =
    systemCount === 1 && roleInUse
      ? t(`connection.role.${roleInUse}`)
      : t('connection.line.systemsOnline', { onlineCount, systemCount });
  const hasServerDown = statuses.some(({ servers }) => servers.some(({ problem }) => problem));
  const isDegraded =
    onlineCount < systemCount || hasServerDown || statuses.some(status => status.isFailedOver);
  return {
    label: `${serverLabel} · ${t(`connection.network.${selectNetwork(state).type}`)}`,
    tone: isDegraded ? 'warning' : 'success',
  };
}
