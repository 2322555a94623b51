import { selectAlarm } from '../../entities/alarm';
import {
  dismissIncomingAlarms,
  parseAlarmResponse,
  silenceAlarms,
} from '../../features/annunciate-alarm';
import type { NotificationResponse } from '../../shared/device';
import { routeRequested } from '../../shared/navigation';
import type { ProcessThunk } from '../../shared/store';
import { verifyAndRespond } from '../../widgets/alarm-actions';
import type { RootState } from './rootReducer';

/** Opens the route of any pressed notification, and performs the actions of alarm notifications. */
export function startNotificationResponses(): ProcessThunk<RootState> {
  return (dispatch, getState, { device }) => {
    async function handleResponse(response: NotificationResponse) {
      if (response.route) dispatch(routeRequested(response.route));

      const alarmResponse = parseAlarmResponse(response);
      if (!alarmResponse) return;
      // The incoming alarm screen would cover the Alarm Detail that the user asked for.
      if (response.route) dispatch(dismissIncomingAlarms());

      const { action, signalRound, alarm: reference } = alarmResponse;
      const alarm = selectAlarm(getState(), reference.systemId, reference.id);
      if (action === 'silence') dispatch(silenceAlarms());
      // The OS can replay an old press, which must not answer a round that the user has not seen.
      else if (action && alarm?.signalRound === signalRound) {
        await dispatch(verifyAndRespond(alarm, action));
      }
    }

    return device.notifications.subscribe(handleResponse);
  };
}
