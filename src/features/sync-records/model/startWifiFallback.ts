import {
  selectConnectionStatus,
  selectNetwork,
  selectSystems,
  type ConnectionsState,
  type SystemsState,
} from '../../../entities/system';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { watchState, type ProcessThunk } from '../../../shared/store';

const ROUTE_SWITCH_DELAY_MS = 2000;

type State = SystemsState & ConnectionsState;

function selectFailedWifiRoute(state: State) {
  const states = selectSystems(state).map(({ id }) => selectConnectionStatus(state, id).state);
  const isEverySystemOffline = states.length > 0 && states.every(value => value === 'offline');
  return isEverySystemOffline ? selectNetwork(state).wifiRoute : undefined;
}

/**
 * Android routes over mobile data when the Wi-Fi has no internet, which hides an on-site server.
 * While no system is reachable, this alternates between that Wi-Fi and the default route.
 */
export function startWifiFallback(): ProcessThunk<State> {
  return (dispatch, _getState, { device }) => {
    let cancelSwitch: Unsubscribe | undefined;
    return combineUnsubscribes(
      dispatch(
        watchState(selectFailedWifiRoute, failedRoute => {
          cancelSwitch?.();
          if (!failedRoute) return;
          cancelSwitch = device.clock.setTimer(ROUTE_SWITCH_DELAY_MS, () =>
            device.network.setWifiBinding(failedRoute === 'unused'),
          );
        }),
      ),
      () => cancelSwitch?.(),
    );
  };
}
