import type { ApiSchemas } from '../../../shared/api';

type Coordinates = ApiSchemas['Coordinates'];

const EARTH_RADIUS_M = 6_371_000;

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export interface Offset {
  distanceM: number;
  direction: (typeof COMPASS_DIRECTIONS)[number];
}

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance and the initial bearing from `origin` to `target`. */
export function getOffset(origin: Coordinates, target: Coordinates): Offset {
  const { sin, cos, atan2, hypot, PI } = Math;
  const originLat = convertToRadians(origin.lat);
  const targetLat = convertToRadians(target.lat);
  const deltaLng = convertToRadians(target.lng - origin.lng);
  const east = cos(targetLat) * sin(deltaLng);
  const north = cos(originLat) * sin(targetLat) - sin(originLat) * cos(targetLat) * cos(deltaLng);
  const up = sin(originLat) * sin(targetLat) + cos(originLat) * cos(targetLat) * cos(deltaLng);
  const sectorIndex = Math.round((atan2(east, north) / (2 * PI)) * COMPASS_DIRECTIONS.length);
  return {
    distanceM: atan2(hypot(east, north), up) * EARTH_RADIUS_M,
    direction: COMPASS_DIRECTIONS.at(sectorIndex) ?? 'north',
  };
}

export function isOnSitePlan(map: ApiSchemas['SiteMap'] | undefined, position: Coordinates) {
  if (!map?.plan) return false;
  const [west = 0, south = 0, east = 0, north = 0] = map.plan.bbox;
  const { lat, lng } = position;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
