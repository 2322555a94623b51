import { useNavigation } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectPendingActions } from '../../../entities/pending-action';
import { describeProblem, selectForcedSignOuts, selectSystems } from '../../../entities/system';
import { SPACING } from '../../../shared/config';
import { formatTime } from '../../../shared/i18n';
import { useClockValue } from '../../../shared/store';
import { IsDetailPaneContext, StatusStrip, Typography, useHeldValue } from '../../../shared/ui';
import { isOutage, selectDisconnectedStatuses } from '../lib/connectionSummary';

function useOutages() {
  const systems = useSelector(selectSystems);
  const statuses = useSelector(selectDisconnectedStatuses, shallowEqual);
  // A string, so that a clock tick renders only when the set of systems changes.
  const systemIds = useClockValue(nowMs =>
    Object.entries(statuses)
      .flatMap(([id, status]) => (isOutage(status, nowMs) ? [id] : []))
      .join(),
  );
  return useMemo(
    () =>
      systems.flatMap(system => {
        const status = statuses[system.id];
        return status && systemIds.includes(system.id) ? [{ system, status }] : [];
      }),
    [systems, statuses, systemIds],
  );
}

interface OfflineBannerProps {
  /** Keeps the current content, so that a pressed row below the banner does not move. */
  isHeld?: boolean;
}

/** A red strip for the systems whose alarms cannot arrive. It is empty while all are online. */
export function OfflineBanner({ isHeld = false }: OfflineBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The list beside a detail pane shows the banner.
  const isDetailPane = useContext(IsDetailPaneContext);
  const outages = useHeldValue(useOutages(), isHeld);
  const systemCount = useSelector(selectSystems).length;
  const forcedSignOuts = useHeldValue(useSelector(selectForcedSignOuts), isHeld);
  const actionCount = useSelector(selectPendingActions).filter(action =>
    outages.some(({ system }) => system.id === action.systemId),
  ).length;

  const openServers = () => navigation.navigate('Servers');
  const problem = outages[0]?.status.problem;
  const sinceMs = Math.min(...outages.flatMap(({ status }) => status.offlineSinceMs ?? []));
  const systems = outages.map(({ system }) => system.profile.name).join(', ');

  if (isDetailPane || (outages.length === 0 && forcedSignOuts.length === 0)) return null;
  return (
    <View style={styles.banner}>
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
    </View>
  );
}

const styles = StyleSheet.create({ banner: { gap: 1, marginBottom: SPACING.sm } });
