import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  checkIn,
  getWallClockTimes,
  selectIsWorkerOffline,
  selectMonitoringStatus,
  selectTimer,
  selectWorkerSettings,
  startMonitoring,
  stopMonitoring,
  type CheckInTimer,
} from '../../../features/protect-lone-worker';
import { SPACING } from '../../../shared/config';
import { formatTime } from '../../../shared/i18n';
import { useDevice } from '../../../shared/store';
import {
  Button,
  Disc,
  Gutter,
  LimitedFontScale,
  StatusLine,
  ToggleRow,
  Typography,
  useIsShortWindow,
  useTheme,
} from '../../../shared/ui';
import { Countdown, useWorkerAction } from '../../../widgets/lone-worker';
import { MonitoringNotices } from './MonitoringNotices';
import { IntervalRow, SystemRow } from './MonitoringOptions';
import { WorkerPosition } from './WorkerPosition';

function CheckInStatus({ timer }: { timer: CheckInTimer }) {
  const { t } = useTranslation();
  const time = formatTime(getWallClockTimes(timer, useDevice().clock).checkedInAtMs);
  const isOffline = useSelector(selectIsWorkerOffline);
  // In a short window, the offline notice is out of view.
  if (useIsShortWindow() && isOffline) {
    return <StatusLine tone="danger" label={t('loneWorker.offline.title')} />;
  }
  return (
    <StatusLine
      tone={timer.isHeldByServer ? 'success' : 'warning'}
      isHollow={!timer.isHeldByServer}
      label={t(
        timer.isHeldByServer
          ? 'loneWorker.lastCheckIn.confirmed'
          : 'loneWorker.lastCheckIn.unconfirmed',
        { time },
      )}
    />
  );
}

function TimerBlock({ timer }: { timer: CheckInTimer }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const runAction = useWorkerAction();
  return (
    <View style={styles.block}>
      <View>
        <Typography variant="metaBold" tone="secondary" isCentered style={styles.label}>
          {t('loneWorker.nextCheckIn')}
        </Typography>
        <Countdown
          deadlineMonotonicMs={timer.nextCheckAtMonotonicMs}
          durationMs={timer.intervalMin * 60_000}
          color={timer.phase === 'running' ? undefined : theme.danger}
        />
      </View>
      <View style={styles.checkIn}>
        <Button icon="check" label={t('loneWorker.checkIn')} onPress={() => runAction(checkIn())} />
        <CheckInStatus timer={timer} />
      </View>
    </View>
  );
}

function Introduction() {
  const isShortWindow = useIsShortWindow();
  const { t } = useTranslation();
  const runAction = useWorkerAction();
  return (
    <View style={styles.block}>
      <View style={styles.introduction}>
        {!isShortWindow && <Disc icon="guard" size={64} />}
        <Typography role="heading" variant="bodyBold" isCentered>
          {t('loneWorker.intro.title')}
        </Typography>
        <Typography variant="small" tone="secondary" isCentered>
          {t('loneWorker.intro.description')}
        </Typography>
      </View>
      <Button label={t('loneWorker.intro.start')} onPress={() => runAction(startMonitoring())} />
    </View>
  );
}

interface MonitoringViewProps {
  canStart: boolean;
  accessNotice: ReactNode;
}

export function MonitoringView({ canStart, accessNotice }: MonitoringViewProps) {
  const { t } = useTranslation();
  const runAction = useWorkerAction();
  const timer = useSelector(selectTimer);
  const status = useSelector(selectMonitoringStatus);
  const { positionRetentionHours } = useSelector(selectWorkerSettings);
  // In a short window the timer comes first, so that its button needs no scrolling.
  const isTimerFirst = useIsShortWindow();
  const timerBlock = timer && (
    <LimitedFontScale>
      <TimerBlock timer={timer} />
    </LimitedFontScale>
  );
  return (
    <>
      {isTimerFirst && timerBlock}
      <ToggleRow
        icon="guard"
        title={t('loneWorker.monitoring.title')}
        subtitle={t(`loneWorker.monitoring.${status}`)}
        isOn={timer !== undefined}
        isDisabled={!timer && !canStart}
        onChange={isOn => runAction(isOn ? startMonitoring() : stopMonitoring())}
      />
      {!isTimerFirst && timerBlock}
      <MonitoringNotices />
      {!timer && canStart && <Introduction />}
      {!canStart && accessNotice}
      <IntervalRow />
      <SystemRow />
      {canStart && accessNotice}
      {timer && <WorkerPosition />}
      <Gutter>
        <Typography variant="meta" tone="secondary" style={styles.privacy}>
          {t('loneWorker.position.privacy', { count: positionRetentionHours })}
        </Typography>
      </Gutter>
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.gutter, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  label: { textTransform: 'uppercase' },
  checkIn: { gap: SPACING.sm },
  introduction: { alignItems: 'center', gap: SPACING.sm },
  privacy: { paddingTop: SPACING.sm },
});
