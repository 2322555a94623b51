import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { describeProblem, type Server } from '../../../entities/system';
import {
  RETURN_TO_PRIMARY_DELAY_MS,
  type ServerStatus,
  type SystemStatus,
} from '../../../shared/api';
import { formatDuration, formatTime } from '../../../shared/i18n';
import { useRemainingMs } from '../../../shared/store';
import { ListRow, RowDisc, StatusLine, Tag, Typography } from '../../../shared/ui';

const TONES = { connected: 'success', connecting: 'warning', down: 'danger' } as const;

interface ServerRowProps {
  systemId: string;
  server: Server;
  systemStatus: SystemStatus;
}

function describeStatus(t: TFunction, status: ServerStatus, connectedForMs?: number): string {
  if (status.state === 'connecting') return t('connection.servers.connecting');
  if (status.state === 'down') {
    return status.lastSeenAtMs === undefined
      ? t('connection.servers.down')
      : t('connection.servers.downLastSeen', { time: formatTime(status.lastSeenAtMs) });
  }
  const label =
    connectedForMs === undefined
      ? t('connection.servers.connected')
      : t('connection.servers.connectedFor', { duration: formatDuration(t, connectedForMs) });
  if (status.roundTripMs === undefined) return label;
  return `${label} · ${t('connection.servers.roundTrip', { value: status.roundTripMs })}`;
}

export function ServerRow({ systemId, server, systemStatus }: ServerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = server;
  const status: ServerStatus = systemStatus.servers.find(entry => entry.role === role) ?? {
    role,
    state: 'connecting',
  };
  const remainingMs = useRemainingMs(
    role === 'primary' ? systemStatus.returnToPrimaryAtMonotonicMs : undefined,
  );
  const connectedForMs = remainingMs && RETURN_TO_PRIMARY_DELAY_MS - remainingMs;
  // The notice above the rows already names the system's main problem.
  const hasOwnProblem = status.problem !== systemStatus.problem && status.problem !== 'unreachable';

  return (
    <ListRow
      leading={<RowDisc icon="server" />}
      title={t(`connection.role.${role}`)}
      titleAccessory={
        systemStatus.roleInUse === role && <Tag label={t('connection.servers.inUse')} />
      }
      hasChevron
      onPress={() => navigation.navigate('ServerEditor', { systemId, role })}
    >
      <Typography variant="meta" tone="secondary">
        {server.name.toLowerCase() !== role && `${server.name}\n`}
        {status.url ?? server.url}
      </Typography>
      <StatusLine label={describeStatus(t, status, connectedForMs)} tone={TONES[status.state]} />
      {status.problem && hasOwnProblem && (
        <Typography variant="meta" tone="danger">
          {describeProblem(t, status.problem).title}
        </Typography>
      )}
    </ListRow>
  );
}
