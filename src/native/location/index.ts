import NetInfo from '@react-native-community/netinfo';
import { lazy } from 'react';
import { Platform } from 'react-native';
import type { Clock, DeviceServices } from '../../shared/device';
import { createAndroidLocation } from './androidLocation';
import { createIosLocation } from './iosLocation';

/** On iOS this needs `shouldFetchWiFiSSID` in NetInfo's configuration and the wifi-info entitlement. */
async function readBssid(): Promise<string | undefined> {
  // NetInfo caches its state unless an interface is named, and roaming emits no event.
  const state = await NetInfo.fetch('wifi');
  return state.type === 'wifi' ? (state.details?.bssid ?? undefined) : undefined;
}

export function createLocationServices(
  clock: Clock,
): Pick<DeviceServices, 'location' | 'MapFrame'> {
  const positions = Platform.OS === 'ios' ? createIosLocation(clock) : createAndroidLocation(clock);
  return {
    location: { ...positions, readBssid },
    MapFrame: lazy(() => import('./WebViewMapFrame')),
  };
}
