import type { ApiSchemas } from '../../../shared/api';
import type { LocationProvider } from '../../../shared/device';
import type { PositionFix } from './types';

type AccessPoint = ApiSchemas['AccessPoint'];

const GPS_TIMEOUT_MS = 8000;
const NETWORK_TIMEOUT_MS = 5000;
/** Indoors, GPS often gives a position that is worse than the other sources'. */
const MAX_TRUSTED_ACCURACY_M = 20;

/** iOS omits the leading zero of each octet. */
function normaliseBssid(bssid: string): string {
  return bssid
    .toLowerCase()
    .split(':')
    .map(octet => octet.padStart(2, '0'))
    .join(':');
}

export async function locateByAccessPoint(
  location: LocationProvider,
  accessPoints: AccessPoint[],
): Promise<PositionFix | undefined> {
  const reportedBssid = accessPoints.length > 0 ? await location.readBssid() : undefined;
  if (!reportedBssid) return undefined;
  const bssid = normaliseBssid(reportedBssid);
  const accessPoint = accessPoints.find(candidate => candidate.bssid === bssid);
  if (!accessPoint) return undefined;
  const { lat, lng, accuracyM, room, floor } = accessPoint;
  return { lat, lng, accuracyM, room, floor, source: 'wifi' };
}

/** Tries GPS, then the site's access points, then network location. */
export async function locateWorker(
  location: LocationProvider,
  accessPoints: AccessPoint[],
): Promise<PositionFix | undefined> {
  const gpsFix = await location.readPosition({ provider: 'gps', timeoutMs: GPS_TIMEOUT_MS });
  if (gpsFix && gpsFix.accuracyM <= MAX_TRUSTED_ACCURACY_M) return gpsFix;

  const roomFix = await locateByAccessPoint(location, accessPoints);
  if (roomFix) return roomFix;

  const networkFix = await location.readPosition({
    provider: 'network',
    timeoutMs: NETWORK_TIMEOUT_MS,
  });
  return networkFix && networkFix.accuracyM < (gpsFix?.accuracyM ?? Infinity) ? networkFix : gpsFix;
}
