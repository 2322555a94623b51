import type { Geometry, Position } from 'geojson';

/** Web Mercator coordinates from 0 to 1, with the origin in the north-west. */
export type Point = [x: number, y: number];

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface ProjectedGeometry {
  paths: Point[][];
  isArea: boolean;
}

const MAX_LATITUDE = 85.0511;

export function projectPosition([lng = 0, lat = 0]: Position): Point {
  const sine = Math.sin((Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180);
  return [lng / 360 + 0.5, 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)];
}

/** Returns the lines and the rings of `geometry`. Points are not drawn, and give no result. */
export function projectGeometry(geometry: Geometry): ProjectedGeometry[] {
  const projectPaths = (paths: Position[][], isArea: boolean) => [
    { paths: paths.map(path => path.map(projectPosition)), isArea },
  ];
  switch (geometry.type) {
    case 'LineString':
      return projectPaths([geometry.coordinates], false);
    case 'MultiLineString':
      return projectPaths(geometry.coordinates, false);
    case 'Polygon':
      return projectPaths(geometry.coordinates, true);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(rings => projectPaths(rings, true));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(projectGeometry);
    default:
      return [];
  }
}

export function getBoundingBox(points: Point[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}
