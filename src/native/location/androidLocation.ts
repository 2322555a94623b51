import Geolocation from '@react-native-community/geolocation';
import type { Clock, LocationProvider } from '../../shared/device';

const MAX_CACHED_AGE_MS = 5000;
const CALLBACK_MARGIN_MS = 1000;

export function createAndroidLocation(clock: Clock): Omit<LocationProvider, 'readBssid'> {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  return {
    readPosition: ({ provider, timeoutMs }) =>
      new Promise(resolve => {
        // After a SecurityException the library calls neither callback.
        const cancelTimer = clock.setTimer(timeoutMs + CALLBACK_MARGIN_MS, () =>
          resolve(undefined),
        );
        Geolocation.getCurrentPosition(
          ({ coords }) => {
            cancelTimer();
            resolve({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: coords.accuracy,
              source: provider === 'gps' ? 'gps' : 'wifi',
            });
          },
          () => {
            cancelTimer();
            resolve(undefined);
          },
          {
            enableHighAccuracy: provider === 'gps',
            timeout: timeoutMs,
            maximumAge: MAX_CACHED_AGE_MS,
            distanceFilter: 0,
          },
        );
      }),
    // The foreground service's `location` type grants background access on Android.
    holdBackgroundAccess: () => () => undefined,
  };
}
