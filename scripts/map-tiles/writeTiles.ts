import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import {
  areBoxesOverlapping,
  getBoundingBox,
  type Box,
  type Point,
  type ProjectedGeometry,
} from './projection';

/** Tiles have no colour. Their opacity is the share of the theme's foreground in each pixel. */
export interface ShapeStyle {
  fillOpacity?: number;
  strokeOpacity?: number;
  strokeWidthPx?: number;
}

/** An SVG element in the pixel coordinates of one zoom level. */
export interface Drawing {
  svg: string;
  box: Box;
}

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

export const TILE_SIZE_PX = 256;

const PIXEL_RATIO = 2;
const PALETTE_SIZE = 16;

export function scalePoint([x, y]: Point, zoom: number): Point {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return [x * worldSizePx, y * worldSizePx];
}

export function drawShape(geometry: ProjectedGeometry, style: ShapeStyle, zoom: number): Drawing {
  const { fillOpacity = 0, strokeOpacity = 0, strokeWidthPx = 1 } = style;
  const paths = geometry.paths.map(path => path.map(point => scalePoint(point, zoom)));
  const pathData = paths
    .map(path => `M${path.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  const box = getBoundingBox(paths.flat());
  return {
    svg: `<path d="${pathData}" fill-opacity="${geometry.isArea ? fillOpacity : 0}" stroke-opacity="${strokeOpacity}" stroke-width="${strokeWidthPx}"/>`,
    box: {
      minX: box.minX - strokeWidthPx,
      minY: box.minY - strokeWidthPx,
      maxX: box.maxX + strokeWidthPx,
      maxY: box.maxY + strokeWidthPx,
    },
  };
}

/** Returns the first and the last tile index of each axis that `box` touches at `zoom`. */
export function getTileRange(box: Box, zoom: number): Box {
  const tileCount = 2 ** zoom;
  const getIndex = (value: number) =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(value * tileCount)));
  return {
    minX: getIndex(box.minX),
    minY: getIndex(box.minY),
    maxX: getIndex(box.maxX),
    maxY: getIndex(box.maxY),
  };
}

async function writeTile(outputDirectory: string, tile: Tile, drawings: Drawing[]): Promise<void> {
  const minX = tile.x * TILE_SIZE_PX;
  const minY = tile.y * TILE_SIZE_PX;
  const box = { minX, minY, maxX: minX + TILE_SIZE_PX, maxY: minY + TILE_SIZE_PX };
  const sizePx = TILE_SIZE_PX * PIXEL_RATIO;
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${minX} ${minY} ${TILE_SIZE_PX} ${TILE_SIZE_PX}">`,
    '<g stroke="#000" stroke-linejoin="round" fill-rule="evenodd">',
    ...drawings.filter(drawing => areBoxesOverlapping(drawing.box, box)).map(({ svg }) => svg),
    '</g></svg>',
  ].join('');
  const path = join(outputDirectory, `${tile.zoom}/${tile.x}/${tile.y}.png`);
  await mkdir(dirname(path), { recursive: true });
  await sharp(Buffer.from(svg), { unlimited: true })
    .png({ palette: true, colours: PALETTE_SIZE, dither: 0, compressionLevel: 9 })
    .toFile(path);
}

/** Writes `<zoom>/<x>/<y>.png` for each tile that `box` touches. */
export async function writeTiles(
  outputDirectory: string,
  { box, zoom }: { box: Box; zoom: number },
  drawings: Drawing[],
): Promise<void> {
  const range = getTileRange(box, zoom);
  for (let x = range.minX; x <= range.maxX; x++) {
    for (let y = range.minY; y <= range.maxY; y++) {
      await writeTile(outputDirectory, { zoom, x, y }, drawings);
    }
  }
}
