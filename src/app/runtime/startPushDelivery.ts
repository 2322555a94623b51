import { storeAlarms } from '../../entities/alarm';
import { getServerNowMs, selectSystem } from '../../entities/system';
import type { PushMessage } from '../../shared/device';
import { combineUnsubscribes } from '../../shared/lib';
import type { ProcessThunk } from '../../shared/store';
import type { RootState } from './rootReducer';

/**
 * Publishes the connection manager's alarms to the push gateway, and stores what the gateway emits.
 * An alarm that arrives by both paths is stored once, because only a higher version is kept.
 */
export function startPushDelivery(): ProcessThunk<RootState> {
  return (dispatch, getState, { device, realtime }) => {
    function storeMessage({ systemId, alarm }: PushMessage) {
      const system = selectSystem(getState(), systemId);
      if (!system) return;
      const receivedAt = new Date(dispatch(getServerNowMs(systemId))).toISOString();
      dispatch(storeAlarms({ systemId, userId: system.user.id, records: [alarm], receivedAt }));
    }

    return combineUnsubscribes(
      device.pushGateway.onMessage(storeMessage),
      realtime.subscribe((systemId, frame) => {
        if (frame.type === 'alarm.new')
          device.pushGateway.publish({ systemId, alarm: frame.alarm });
      }),
    );
  };
}
