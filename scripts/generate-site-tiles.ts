/** Builds street-level map tiles for one site from GeoJSON. See docs/maps.md. */
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { buildSiteTiles } from './map-tiles/buildSiteTiles';

const USAGE =
  'Usage: npm run generate:site-tiles -- <file.geojson> [--bounds=west,south,east,north] [--max-zoom=17] [--attribution=text] [--output=directory]';

const longitudeSchema = z.coerce.number<string>().min(-180).max(180);
const latitudeSchema = z.coerce.number<string>().min(-90).max(90);
const argumentSchema = z.object({
  'max-zoom': z.coerce.number().int().min(12).max(19).default(17),
  bounds: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
    .optional(),
  attribution: z.string().default('© OpenStreetMap contributors'),
  output: z.string().default(join(__dirname, '../assets/map/site')),
});

async function generateSiteTiles(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(Object.keys(argumentSchema.shape).map(key => [key, stringOption])),
  });
  const [inputPath] = positionals;
  if (!inputPath || positionals.length > 1) throw new Error(USAGE);
  const result = argumentSchema.safeParse(values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);

  const { 'max-zoom': maxZoom, output: outputDirectory, ...options } = result.data;
  const tileCount = await buildSiteTiles({ ...options, inputPath, outputDirectory, maxZoom });
  console.log(`Wrote ${tileCount} tiles to ${outputDirectory}`);
}

generateSiteTiles().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
