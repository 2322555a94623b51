import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPendingActions } from '../../../entities/pending-action';
import {
  describeProblem,
  selectConnectionStatuses,
  selectForcedSignOuts,
  selectSystems,
} from '../../../entities/system';
import { formatTime } from '../../../shared/i18n';
import { useClockValue } from '../../../shared/store';
import { StatusStrip, Typography } from '../../../shared/ui';
import { isOutage } from '../lib/connectionSummary';

function useOutages() {
  const systems = useSelector(selectSystems);
  const statuses = useSelector(selectConnectionStatuses);
  const entries = systems.flatMap(system => {
    const status = statuses[system.id];
    return status ? [{ system, status }] : [];
  });
  // A string, so that a clock tick renders only when the set of systems changes.
  const systemIds = useClockValue(nowMs =>
    entries.flatMap(({ system, status }) => (isOutage(status, nowMs) ? [system.id] : [])).join(),
  );
  return entries.filter(({ system }) => systemIds.includes(system.id));
}

/** A red strip for the systems whose alarms cannot arrive. It is empty while all are online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outages = useOutages();
  const systemCount = useSelector(selectSystems).length;
  const forcedSignOuts = useSelector(selectForcedSignOuts);
  const actionCount = useSelector(selectPendingActions).filter(action =>
    outages.some(({ system }) => system.id === action.systemId),
  ).length;

  const openServers = () => navigation.navigate('Servers');
  const problem = outages[0]?.status.problem;
  const sinceMs = Math.min(...outages.flatMap(({ status }) => status.offlineSinceMs ?? []));
  const systems = outages.map(({ system }) => system.profile.name).join(', ');

  return (
    <>
      {outages.length > 0 && (
        <StatusStrip
          isAlert
          icon="offline"
          title={
            outages.length === systemCount
              ? t('connection.banner.offline')
              : t('connection.banner.systemsOffline', { systems })
          }
          description={
            problem ? describeProblem(t, problem).title : t('connection.line.connecting')
          }
          onPress={openServers}
        >
          <Typography variant="meta" tone="onAlert">
            {t('connection.banner.since', { time: formatTime(sinceMs) })}
            {actionCount > 0 &&
              ` · ${t('connection.banner.pendingActions', { count: actionCount })}`}
          </Typography>
        </StatusStrip>
      )}
      {forcedSignOuts.map(({ system, reason }) => (
        <StatusStrip
          key={system.id}
          isAlert
          icon="signOut"
          title={t('connection.banner.signedOut', { system: system.profile.name })}
          description={describeProblem(t, reason).title}
          onPress={openServers}
        />
      ))}
    </>
  );
}
