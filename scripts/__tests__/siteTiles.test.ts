import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { buildSiteTiles } from '../map-tiles/buildSiteTiles';

let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'klaxa-tiles-'));
});
afterEach(() => rm(outputDirectory, { recursive: true }));

async function buildRoad(coordinates: number[][], { name = 'Main Street', maxZoom = 12 } = {}) {
  const inputPath = join(outputDirectory, 'site.geojson');
  const road = {
    geometry: { type: 'LineString', coordinates },
    properties: { highway: 'primary', name },
  };
  // Windows programs save JSON with a byte order mark.
  await writeFile(inputPath, `\uFEFF${JSON.stringify({ features: [road] })}`);
  return buildSiteTiles({ inputPath, outputDirectory, maxZoom, attribution: 'Site survey' });
}

it('draws a road into its Web Mercator tile', async () => {
  // prettier-ignore
  const tileCount = await buildRoad([[0.01, -0.01], [0.02, -0.02]]);

  const { channels } = await sharp(join(outputDirectory, 'tiles/12/2048/2048.png')).stats();
  expect(tileCount).toBe(1);
  expect(channels[3]).toMatchObject({ min: 0, max: expect.closeTo(61, -1) });
});

it('describes the tileset in tileset.js', async () => {
  // prettier-ignore
  await buildRoad([[0.01, -0.01], [0.02, -0.02]]);

  expect(await readFile(join(outputDirectory, 'tileset.js'), 'utf8')).toContain('"maxZoom":12');
});

it('draws a street name that contains markup', async () => {
  // prettier-ignore
  const build = buildRoad([[0.0001, -0.001], [0.0025, -0.001]], { name: 'A & <b>', maxZoom: 17 });

  expect(await build).toBe(6);
});

it('refuses projected coordinates', async () => {
  // prettier-ignore
  await expect(buildRoad([[2_683_000, 1_248_000], [0, 0]])).rejects.toThrow('WGS 84');
});

it('refuses an area that needs too many tiles', async () => {
  // prettier-ignore
  await expect(buildRoad([[0, 0], [30, 30]])).rejects.toThrow('the limit is 20000');
});
