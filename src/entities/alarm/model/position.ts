import type { ApiSchemas } from '../../../shared/api';
import type { MapPosition } from '../../../shared/navigation';

export function getAlarmPosition({
  lat,
  lng,
  details,
}: ApiSchemas['Alarm']): MapPosition | undefined {
  if (lat === undefined || lng === undefined) return undefined;
  return details?.emergency?.fix ?? { lat, lng };
}
