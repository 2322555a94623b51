import {
  getAlarmLocation,
  getAlarmMessage,
  isBabyPhoneAlarm,
  type AlarmView,
} from '../../../entities/alarm';
import { routeRequested, selectCurrentRouteName } from '../../../shared/navigation';
import type { AppThunk } from '../../../shared/store';
import { showBanner } from '../../../shared/ui';

type State = Parameters<typeof selectCurrentRouteName>[0];

/** Any other screen can hold a form, a call or a running monitor. */
const INTERRUPTIBLE_ROUTE_NAMES = ['Alarms', 'Tasks', 'Call', 'Settings'];

/** Opens the alarm's detail, or offers it in a banner if that would interrupt the user. */
export function showAcknowledgedAlarm(alarm: AlarmView): AppThunk<State, void> {
  return (dispatch, getState, { i18n }) => {
    // A fire alarm opens its conference, and a baby phone alarm clears at once.
    if (alarm.type === 'fire' || isBabyPhoneAlarm(alarm)) return;

    const params = { systemId: alarm.systemId, id: alarm.id };
    const openDetail = () => dispatch(routeRequested({ name: 'AlarmDetail', params }));
    if (INTERRUPTIBLE_ROUTE_NAMES.includes(selectCurrentRouteName(getState()) ?? '')) {
      openDetail();
      return;
    }
    showBanner({
      icon: 'check',
      title: getAlarmMessage(i18n, alarm),
      description: [i18n.t('alarms.state.acknowledged'), getAlarmLocation(i18n.t, alarm)]
        .filter(Boolean)
        .join(' · '),
      onPress: openDetail,
    });
  };
}
