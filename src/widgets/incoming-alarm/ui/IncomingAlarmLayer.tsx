import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  getAlarmLocation,
  getAlarmMessage,
  getAlarmTypeName,
  selectFloodByAlarm,
  type AlarmFlood,
  type AlarmView,
} from '../../../entities/alarm';
import {
  dismissIncomingAlarms,
  getSignalKey,
  openAlarmDetail,
  openInbox,
  selectIncomingAlarms,
} from '../../../features/annunciate-alarm';
import { useAppDispatch } from '../../../shared/store';
import { Button, ButtonRow, useBackButton, useIsShortWindow } from '../../../shared/ui';
import { showAcknowledgedAlarm } from '../model/showAcknowledgedAlarm';
import { useAlarmBanners } from '../model/useAlarmBanners';
import { useIsArmed } from '../model/useIsArmed';
import { AlarmFrame } from './AlarmFrame';
import { EscalationCountdown } from './EscalationCountdown';

/** Resolves to whether the response was saved. */
export type RespondToAlarm = (alarm: AlarmView, type: 'ack' | 'reject') => Promise<boolean>;

interface IncomingAlarmProps {
  alarm: AlarmView;
  queueLength: number;
  onRespond: RespondToAlarm;
  onAcknowledgeFlood(flood: AlarmFlood): unknown;
}

function IncomingAlarm({ alarm, queueLength, onRespond, onAcknowledgeFlood }: IncomingAlarmProps) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const isDisabled = !useIsArmed();
  const isTall = !useIsShortWindow();
  const message = getAlarmMessage(i18n, alarm);
  const location = getAlarmLocation(t, alarm);
  const flood = useSelector(selectFloodByAlarm).get(alarm);
  const announcement = [getAlarmTypeName(t, alarm), message, location].join('. ');

  useBackButton(true, () => dispatch(dismissIncomingAlarms()));
  // The keyboard would cover the buttons. The field underneath stays mounted and keeps its text.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  async function acknowledgeAlarm() {
    if (await onRespond(alarm, 'ack')) dispatch(showAcknowledgedAlarm(alarm));
  }

  if (flood) {
    const title = t('building.flood.title', { count: flood.alarms.length, source: flood.source });
    return (
      <AlarmFrame alarm={{ ...alarm, location: '' }} queueLength={queueLength} message={title}>
        <EscalationCountdown alarm={alarm} />
        <Button
          icon="check"
          label={t('building.flood.acknowledgeAll')}
          isTall={isTall}
          isDisabled={isDisabled}
          onPress={() => onAcknowledgeFlood(flood)}
        />
        <Button
          variant="outline"
          label={t('annunciation.details')}
          isDisabled={isDisabled}
          onPress={() => dispatch(openInbox())}
        />
      </AlarmFrame>
    );
  }
  return (
    <AlarmFrame alarm={alarm} queueLength={queueLength} message={message}>
      <EscalationCountdown alarm={alarm} />
      <Button
        icon="check"
        label={t('alarms.action.acknowledge')}
        isTall={isTall}
        isDisabled={isDisabled}
        onPress={acknowledgeAlarm}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('alarms.action.reject')}
          isDisabled={isDisabled}
          onPress={() => onRespond(alarm, 'reject')}
        />
        <Button
          variant="outline"
          label={t('annunciation.details')}
          isDisabled={isDisabled}
          onPress={() => dispatch(openAlarmDetail(alarm))}
        />
      </ButtonRow>
    </AlarmFrame>
  );
}

/** Covers `children` with the most urgent incoming alarm, and shows banners for less urgent ones. */
export function IncomingAlarmLayer({
  children,
  ...handlers
}: Omit<IncomingAlarmProps, 'alarm' | 'queueLength'> & { children: ReactNode }) {
  const alarms = useSelector(selectIncomingAlarms, shallowEqual);
  const [alarm] = alarms;
  useAlarmBanners(alarm === undefined);

  return (
    <>
      <View aria-hidden={alarm !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {alarm && (
        <IncomingAlarm
          key={getSignalKey(alarm)}
          alarm={alarm}
          queueLength={alarms.length}
          {...handlers}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
