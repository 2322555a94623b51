import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  getEmergencyProgress,
  reportFalseAlarm,
  selectIsWorkerOffline,
  selectWorkerSettings,
  type Emergency,
} from '../../../features/protect-lone-worker';
import { ALERT_COLOR, MAX_FONT_SCALE, SIZES, SPACING } from '../../../shared/config';
import { useClockValue, useDevice } from '../../../shared/store';
import {
  Button,
  Icon,
  ListRow,
  Notice,
  RowDisc,
  Typography,
  useConfirmation,
  useIsShortWindow,
  useLiveRegion,
} from '../../../shared/ui';
import { useWorkerAction } from '../../../widgets/lone-worker';
import { WorkerPosition } from './WorkerPosition';

function useProgress(emergency: Emergency) {
  const { clock } = useDevice();
  const isOffline = useSelector(selectIsWorkerOffline);
  return useClockValue(() => getEmergencyProgress(emergency, !isOffline, clock.getMonotonicMs()));
}

interface EmergencyViewProps {
  emergency: Emergency;
  accessNotice: ReactNode;
}

export function EmergencyView({ emergency, accessNotice }: EmergencyViewProps) {
  const { t } = useTranslation();
  const progress = useProgress(emergency);
  const isOffline = useSelector(selectIsWorkerOffline);
  const { cause, status, reachedCount, responders, isCancellationRefused } = emergency;
  const isShortWindow = useIsShortWindow();
  const title = t(`loneWorker.emergency.${progress}.title`);
  useLiveRegion(title);
  return (
    <>
      <View accessible role="alert" aria-live="assertive" style={styles.summary}>
        {!isShortWindow && <Icon name="siren" size={56} tone="onAlert" />}
        <Typography
          variant="metaBold"
          tone="onAlert"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.cause}
        >
          {t(`loneWorker.emergency.cause.${cause}`)}
        </Typography>
        <Typography variant="headline" tone="onAlert" isCentered>
          {title}
        </Typography>
        <Typography variant="small" tone="onAlert" isCentered>
          {t(`loneWorker.emergency.${progress}.description`)}
        </Typography>
      </View>
      {isCancellationRefused && (
        <Notice icon="warning" title={t('loneWorker.emergency.cancellationRefused')} />
      )}
      {isOffline && status === 'received' && (
        <Notice tone="danger" icon="offline" title={t('loneWorker.emergency.offline')} />
      )}
      {responders.map(({ id, name }) => (
        <ListRow
          key={id}
          leading={<RowDisc name={name} />}
          title={name}
          subtitle={t('loneWorker.emergency.responderStatus')}
        />
      ))}
      {progress === 'received' && reachedCount > 0 && (
        <ListRow
          leading={<RowDisc icon="people" />}
          title={t('loneWorker.emergency.reached', { count: reachedCount })}
        />
      )}
      {cause === 'sos' && (
        <ListRow leading={<RowDisc icon="mutedBell" />} title={t('loneWorker.emergency.silent')} />
      )}
      <WorkerPosition hasDisc />
      {accessNotice}
    </>
  );
}

export function EmergencyActions({ emergency }: { emergency: Emergency }) {
  const { t } = useTranslation();
  const { openSystemDialler } = useDevice();
  const requestConfirmation = useConfirmation();
  const runAction = useWorkerAction();
  const { emergencyNumber } = useSelector(selectWorkerSettings);
  const isOffline = useSelector(selectIsWorkerOffline);
  const progress = useProgress(emergency);
  const isCallOffered =
    isOffline || progress === 'notSent' || progress === 'refused' || progress === 'nobodyReached';

  async function callEmergencyNumber(number: string) {
    if (await openSystemDialler(number.replace('(0)', '').replace(/[^+\d]/g, ''))) return;
    await requestConfirmation({
      title: t('loneWorker.emergency.noDialler', { number }),
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  }

  async function confirmFalseAlarm() {
    const isConfirmed = await requestConfirmation({
      title: t('loneWorker.emergency.falseAlarmTitle'),
      message: t('loneWorker.emergency.falseAlarmMessage'),
      confirmLabel: t('loneWorker.emergency.falseAlarmConfirm'),
    });
    if (isConfirmed) runAction(reportFalseAlarm());
  }

  return (
    <>
      {isCallOffered && emergencyNumber && (
        <Button
          icon="phone"
          // A non-breaking number wraps as a whole.
          label={t('loneWorker.emergency.call', {
            number: emergencyNumber.replaceAll(' ', '\u00a0'),
          })}
          onPress={() => callEmergencyNumber(emergencyNumber)}
        />
      )}
      <Button
        variant="outline"
        label={t('loneWorker.emergency.falseAlarm')}
        onPress={confirmFalseAlarm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: SIZES.radius,
    backgroundColor: ALERT_COLOR,
  },
  cause: { textTransform: 'uppercase', paddingTop: SPACING.xs },
});
