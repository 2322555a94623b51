/** Builds the bundled low-zoom world tiles from Natural Earth (public domain). */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { projectGeometry, type Point, type ProjectedGeometry } from './map-tiles/projection';
import { drawShape, writeTiles } from './map-tiles/writeTiles';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/map/world');
const MAX_ZOOM = 3;
const WORLD_BOX = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

/** Makes a path that crosses the antimeridian continuous, and closes one that circles the pole. */
function unwrapPath(path: Point[]): Point[] {
  let previousX = path[0]?.[0] ?? 0;
  const startX = previousX;
  const points = path.map(([x, y]): Point => {
    previousX = x + Math.round(previousX - x);
    return [previousX, y];
  });
  const isPolar = Math.abs(previousX - startX) > 0.99;
  return isPolar ? [...points, [previousX, 1], [startX, 1]] : points;
}

/** Repeats `geometry` to the west and the east, so that an unwrapped path shows at both edges. */
function repeatGeometry({ paths, isArea }: ProjectedGeometry): ProjectedGeometry[] {
  return [-1, 0, 1].map(offsetX => ({
    isArea,
    paths: paths.map(path => unwrapPath(path).map(([x, y]): Point => [x + offsetX, y])),
  }));
}

async function generateWorldTiles(): Promise<void> {
  const topology: Topology<{ land: GeometryCollection; countries: GeometryCollection }> =
    JSON.parse(await readFile(require.resolve('world-atlas/countries-50m.json'), 'utf8'));
  const { land, countries } = topology.objects;
  const landAreas = feature(topology, land)
    .features.flatMap(({ geometry }) => projectGeometry(geometry))
    .flatMap(repeatGeometry);
  const borders = projectGeometry(mesh(topology, countries, (first, second) => first !== second));

  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    await writeTiles(OUTPUT_DIRECTORY, { box: WORLD_BOX, zoom }, [
      ...landAreas.map(area => drawShape(area, { fillOpacity: 0.16 }, zoom)),
      ...borders.map(line => drawShape(line, { strokeOpacity: 0.35, strokeWidthPx: 0.4 }, zoom)),
    ]);
  }
}

void generateWorldTiles();
