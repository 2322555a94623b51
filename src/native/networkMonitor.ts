import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkState } from '../shared/device';
import { createEmitter } from '../shared/lib';
import WifiRoute, { type WifiState } from './specs/NativeWifiRoute';

function toNetworkState(
  route: NetInfoState | undefined,
  wifi: WifiState | undefined,
): NetworkState {
  const isCaptivePortal = wifi?.isCaptivePortal;
  // NetInfo follows the default route, not the one to which this process is bound.
  if (wifi?.isBound) return { type: 'wifi', isMetered: false, isCaptivePortal, wifiRoute: 'bound' };

  const isMetered = route?.details?.isConnectionExpensive ?? false;
  switch (route?.type) {
    case 'none':
      return { type: 'none', isMetered };
    case 'wifi':
      return {
        type: 'wifi',
        isMetered,
        isCaptivePortal,
        ipAddress: route.details.ipAddress ?? undefined,
      };
    case 'cellular':
      return {
        type: 'cellular',
        isMetered: true,
        wifiRoute: wifi?.isConnected ? 'unused' : undefined,
      };
    default:
      return { type: 'other', isMetered };
  }
}

export function createNetworkMonitor(): NetworkMonitor {
  const changes = createEmitter<NetworkState>();
  let route: NetInfoState | undefined;
  let wifi = WifiRoute?.getWifiState();
  const getState = () => toNetworkState(route, wifi);

  function updateWifi(nextWifi: WifiState | undefined): void {
    wifi = nextWifi;
    changes.emit(getState());
  }

  // The default probes a Google address. Only our own server's heartbeat decides what is online.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });
  NetInfo.addEventListener(nextRoute => {
    route = nextRoute;
    changes.emit(getState());
  });
  WifiRoute?.onWifiChange(() => updateWifi(WifiRoute?.getWifiState()));

  return {
    getState,
    subscribe: changes.subscribe,
    setWifiBinding: isBound => updateWifi(WifiRoute?.setBinding(isBound)),
  };
}
