import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import type { Clock, DevicePosition, LocationProvider } from '../../shared/device';

const MAX_CACHED_AGE_MS = 15_000;
const MAX_GPS_ACCURACY_M = 20;

function convertPosition({ coords }: GeolocationResponse): DevicePosition {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    source: coords.accuracy <= MAX_GPS_ACCURACY_M ? 'gps' : 'wifi',
  };
}

/**
 * Core Location selects the provider itself. All reads share one watch, because the library's
 * `getCurrentPosition` stops a running watch and does not start it again.
 */
export function createIosLocation(clock: Clock): Omit<LocationProvider, 'readBssid'> {
  const readers = new Set<(position: DevicePosition) => void>();
  let backgroundHoldCount = 0;
  let watchId: number | undefined;

  function handlePosition(response: GeolocationResponse): void {
    // The first event of a watch can be an old cached position. A negative accuracy means invalid.
    const isStale = clock.getNowMs() - response.timestamp > MAX_CACHED_AGE_MS;
    if (isStale || response.coords.accuracy < 0) return;
    [...readers].forEach(onPosition => onPosition(convertPosition(response)));
  }

  /** A restart also resumes updates that iOS paused because the phone was not moving. */
  function restartWatch(): void {
    if (watchId !== undefined) Geolocation.clearWatch(watchId);
    watchId = undefined;
    if (readers.size === 0 && backgroundHoldCount === 0) return;
    // Only the library's request for "always" authorisation enables background updates.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: backgroundHoldCount === 0,
      authorizationLevel: 'always',
    });
    // Errors such as kCLErrorLocationUnknown are transient; each read has its own timeout.
    watchId = Geolocation.watchPosition(handlePosition, () => undefined, {
      enableHighAccuracy: readers.size > 0,
      distanceFilter: 0,
    });
  }

  return {
    readPosition: ({ timeoutMs }) =>
      new Promise(resolve => {
        const finishRead = (position?: DevicePosition) => {
          cancelTimer();
          readers.delete(finishRead);
          restartWatch();
          resolve(position);
        };
        const cancelTimer = clock.setTimer(timeoutMs, finishRead);
        readers.add(finishRead);
        restartWatch();
      }),
    holdBackgroundAccess() {
      backgroundHoldCount += 1;
      restartWatch();
      return () => {
        backgroundHoldCount -= 1;
        restartWatch();
      };
    },
  };
}
