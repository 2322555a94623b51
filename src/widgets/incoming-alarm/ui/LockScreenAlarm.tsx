import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectFloodByAlarm, type AlarmView } from '../../../entities/alarm';
import {
  getSignalKey,
  isAnsweredInApp,
  openAlarmDetail,
  selectLockScreenAlarms,
} from '../../../features/annunciate-alarm';
import { acknowledgeFlood } from '../../../features/respond-to-alarm';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { Button } from '../../../shared/ui';
import { AlarmFrame } from './AlarmFrame';
import type { RespondToAlarm } from './IncomingAlarmLayer';
import { SlideToConfirm } from './SlideToConfirm';

/** The content of Android's lock-screen activity. It never shows an alarm's message. */
export function LockScreenAlarm({ onRespond }: { onRespond: RespondToAlarm }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { lockScreen, haptics, crashReporter } = useDevice();
  const alarms = useSelector(selectLockScreenAlarms);
  const [alarm] = alarms;
  const floodByAlarm = useSelector(selectFloodByAlarm);
  const flood = alarm && floodByAlarm.get(alarm);

  useEffect(() => {
    if (!alarm) lockScreen.close();
  }, [alarm, lockScreen]);

  async function openApp(shownAlarm: AlarmView): Promise<boolean> {
    const isUnlocked = await lockScreen.unlockAndOpenApp();
    if (isUnlocked) dispatch(openAlarmDetail(shownAlarm));
    return isUnlocked;
  }

  async function acknowledgeAlarm(shownAlarm: AlarmView) {
    haptics.play('success');
    if (flood) return dispatch(acknowledgeFlood(flood)).catch(crashReporter.reportError);
    const isAppOpen = isAnsweredInApp(shownAlarm) && (await openApp(shownAlarm));
    // A responder who cannot unlock the phone, in gloves or a mask, has still acknowledged.
    if (isAppOpen || !shownAlarm.requiresPin) await onRespond(shownAlarm, 'ack');
  }

  if (!alarm) return null;
  return (
    <AlarmFrame
      key={getSignalKey(alarm)}
      alarm={flood ? { ...alarm, location: '' } : alarm}
      queueLength={alarms.length}
      message={
        flood && t('building.flood.title', { count: flood.alarms.length, source: flood.source })
      }
    >
      <SlideToConfirm
        label={t('annunciation.slideToAcknowledge')}
        accessibilityLabel={t(
          flood ? 'building.flood.acknowledgeAll' : 'alarms.action.acknowledge',
        )}
        onConfirm={() => acknowledgeAlarm(alarm)}
      />
      <Button variant="outline" label={t('annunciation.open')} onPress={() => openApp(alarm)} />
    </AlarmFrame>
  );
}
