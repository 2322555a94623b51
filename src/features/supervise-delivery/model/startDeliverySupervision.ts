import { selectIsOnDutyInAnySystem } from '../../../entities/system';
import { combineUnsubscribes } from '../../../shared/lib';
import { runWhile, type ProcessThunk } from '../../../shared/store';
import { startOutageWarnings, startSignOutWarnings } from './connectionWarnings';
import { startBatteryWarnings } from './startBatteryWarnings';
import { startServiceStatus } from './startServiceStatus';
import { startWatchdog } from './startWatchdog';
import type { DeliveryState } from './types';

function startOnDutySupervision(): ProcessThunk<DeliveryState> {
  return (dispatch, _getState, { device }) =>
    combineUnsubscribes(
      device.pushGateway.register(),
      dispatch(startWatchdog()),
      dispatch(startBatteryWarnings()),
    );
}

/** Keeps the app running while the user is on duty, and warns when alarms cannot reach them. */
export function startDeliverySupervision(): ProcessThunk<DeliveryState> {
  return dispatch =>
    combineUnsubscribes(
      dispatch(startServiceStatus()),
      dispatch(startSignOutWarnings()),
      dispatch(startOutageWarnings()),
      dispatch(runWhile(selectIsOnDutyInAnySystem, startOnDutySupervision)),
    );
}
