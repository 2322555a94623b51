import { areBoxesOverlapping, type Point, type ProjectedGeometry } from './projection';
import { drawShape, scalePoint, type Drawing, type ShapeStyle } from './writeTiles';

export interface TaggedGeometry extends ProjectedGeometry {
  /** OpenStreetMap tags. */
  tags: Record<string, unknown>;
}

const MAJOR_ROAD_PATTERN = /^(motorway|trunk|primary|secondary|tertiary)/;
const FOOTPATH_PATTERN = /^(footway|path|steps|cycleway|corridor|track)$/;
const DETAIL_MIN_ZOOM = 15;
const LABEL_MIN_ZOOM = 17;
const LABEL_FONT_SIZE_PX = 10;
const LABEL_CHARACTER_WIDTH_PX = 6;
const LABEL_REPEAT_DISTANCE_PX = 300;

function getShapeStyle({ tags, isArea }: TaggedGeometry, zoom: number): ShapeStyle | undefined {
  const scale = 2 ** (zoom - 16);
  const hasDetail = zoom >= DETAIL_MIN_ZOOM;
  if (tags.boundary || tags.route || (tags.tunnel && tags.tunnel !== 'no')) return undefined;
  if (tags.building) {
    return { fillOpacity: 0.1, strokeOpacity: hasDetail ? 0.4 : 0, strokeWidthPx: 0.5 };
  }
  if (typeof tags.highway === 'string' && !isArea) {
    if (FOOTPATH_PATTERN.test(tags.highway)) {
      return hasDetail ? { strokeOpacity: 0.16, strokeWidthPx: 0.75 } : undefined;
    }
    const widthPx = MAJOR_ROAD_PATTERN.test(tags.highway) ? 5 : 3;
    return { strokeOpacity: 0.24, strokeWidthPx: Math.max(0.75, widthPx * scale) };
  }
  if (tags.natural === 'coastline' || tags.railway || tags.waterway) return { strokeOpacity: 0.5 };
  if (tags.natural === 'water') return { fillOpacity: 0.2 };
  if (tags.landuse || tags.leisure) return { fillOpacity: 0.04 };
  // Untagged data, such as an export from a CAD drawing, is drawn as outlines.
  const isTagged = ['highway', 'natural', 'amenity', 'barrier', 'place'].some(key => key in tags);
  return isTagged || !hasDetail ? undefined : { strokeOpacity: 0.25, strokeWidthPx: 0.5 };
}

function escapeXml(text: string): string {
  // XML has no representation for control characters.
  return text.replace(/\p{Cc}/gu, ' ').replace(/[&<>]/g, symbol => `&#${symbol.charCodeAt(0)};`);
}

/** Finds the first nearly straight part of `path` that is at least `lengthPx` long. */
function findStraightSection(path: Point[], lengthPx: number): [Point, Point] | undefined {
  for (const [startIndex, start] of path.entries()) {
    let pathLengthPx = 0;
    let previous = start;
    for (const end of path.slice(startIndex + 1)) {
      pathLengthPx += Math.hypot(end[0] - previous[0], end[1] - previous[1]);
      previous = end;
      const chordLengthPx = Math.hypot(end[0] - start[0], end[1] - start[1]);
      if (chordLengthPx < 0.99 * pathLengthPx) break;
      if (chordLengthPx >= lengthPx) return [start, end];
    }
  }
  return undefined;
}

function drawLabel(name: string, path: Point[]): Drawing | undefined {
  const widthPx = name.length * LABEL_CHARACTER_WIDTH_PX;
  const section = findStraightSection(path, widthPx);
  if (!section) return undefined;
  const [[startX, startY], [endX, endY]] = section;
  const [x, y] = [(startX + endX) / 2, (startY + endY) / 2];
  const angle = Math.atan((endY - startY) / (endX - startX));
  const halfWidthPx = (Math.abs(Math.cos(angle)) * widthPx + LABEL_FONT_SIZE_PX) / 2;
  const halfHeightPx = (Math.abs(Math.sin(angle)) * widthPx + LABEL_FONT_SIZE_PX) / 2;
  return {
    svg: `<text transform="translate(${x} ${y}) rotate(${(angle * 180) / Math.PI})" y="3.5" stroke="none" text-anchor="middle" font-family="monospace" font-size="${LABEL_FONT_SIZE_PX}">${escapeXml(name)}</text>`,
    box: {
      minX: x - halfWidthPx,
      minY: y - halfHeightPx,
      maxX: x + halfWidthPx,
      maxY: y + halfHeightPx,
    },
  };
}

function drawStreetNames(geometries: TaggedGeometry[], zoom: number): Drawing[] {
  const labels: (Drawing & { name: string })[] = [];
  for (const { tags, paths, isArea } of geometries) {
    const { name } = tags;
    if (!tags.highway || tags.tunnel || isArea || typeof name !== 'string') continue;
    const label = drawLabel(
      name,
      (paths[0] ?? []).map(point => scalePoint(point, zoom)),
    );
    if (!label) continue;
    const hasConflict = labels.some(
      ({ box, name: otherName }) =>
        areBoxesOverlapping(box, label.box) ||
        (otherName === name &&
          Math.hypot(box.minX - label.box.minX, box.minY - label.box.minY) <
            LABEL_REPEAT_DISTANCE_PX),
    );
    if (!hasConflict) labels.push({ ...label, name });
  }
  return labels;
}

export function drawStreets(geometries: TaggedGeometry[], zoom: number): Drawing[] {
  const shapes = geometries.flatMap(geometry => {
    const style = getShapeStyle(geometry, zoom);
    return style ? drawShape(geometry, style, zoom) : [];
  });
  return zoom >= LABEL_MIN_ZOOM ? [...shapes, ...drawStreetNames(geometries, zoom)] : shapes;
}
