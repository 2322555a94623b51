import { useEffect } from 'react';
import { Notifier } from 'react-native-notifier';
import {
  getAlarmIcon,
  getAlarmLocation,
  getAlarmMessage,
  type AlarmView,
} from '../../../entities/alarm';
import {
  alarmsArrived,
  isFullScreenAlarm,
  openAlarmDetail,
} from '../../../features/annunciate-alarm';
import { getPriorityColors } from '../../../shared/config';
import { useAppDispatch, useServices, watchAction } from '../../../shared/store';
import { showBanner, useTheme } from '../../../shared/ui';

/** Shows a banner for the most urgent of the new alarms that get no incoming alarm screen. */
export function useAlarmBanners(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const { device, i18n } = useServices();

  useEffect(() => {
    function showAlarmBanner(alarms: AlarmView[]) {
      const [alarm] = alarms;
      if (!alarm || isFullScreenAlarm(alarm) || !device.appLifecycle.isInForeground()) return;
      const { fill, onFill } = getPriorityColors(theme, alarm.priority);
      const priorityTag = i18n.t('alarms.priorityTag', { priority: alarm.priority });
      showBanner({
        icon: getAlarmIcon(alarm),
        fillColor: fill,
        contentColor: onFill,
        title: getAlarmMessage(i18n, alarm),
        description: [priorityTag, getAlarmLocation(i18n.t, alarm)].filter(Boolean).join(' · '),
        onPress: () => dispatch(openAlarmDetail(alarm)),
      });
    }
    if (!isEnabled) {
      Notifier.hideNotification();
      return;
    }
    return dispatch(watchAction(alarmsArrived, ({ payload }) => showAlarmBanner(payload)));
  }, [isEnabled, dispatch, theme, device, i18n]);
}
