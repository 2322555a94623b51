import { z } from 'zod';

const MAX_FEATURE_COUNT = 5000;
const POSITION_ERROR = 'must be WGS 84 degrees, as [longitude, latitude]';

export const coordinatesSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const positionSchema = z.tuple(
  [
    z.number().min(-180, POSITION_ERROR).max(180, POSITION_ERROR),
    z.number().min(-90, POSITION_ERROR).max(90, POSITION_ERROR),
  ],
  z.number(),
);
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

/** GIS programs export an empty attribute as null, and often a level as text. */
const propertiesSchema = z.object({
  name: z.coerce.string().max(100).nullish(),
  kind: z.string().max(50).nullish(),
  level: z.coerce.number().int().nullish(),
});

const featureSchema = z.object({
  type: z.literal('Feature').default('Feature'),
  geometry: geometrySchema,
  properties: propertiesSchema.nullish().transform(properties => properties ?? {}),
});

function listPositions(geometry: z.output<typeof geometrySchema>) {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    default:
      return geometry.coordinates.flat();
  }
}

function getBounds(features: z.output<typeof featureSchema>[]) {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lng, lat] of features.flatMap(feature => listPositions(feature.geometry))) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

const planSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema).min(1).max(MAX_FEATURE_COUNT),
});

/** The output is the API's SiteMap. Without `center`, the middle of the plan is used. */
export const mapSchema = z
  .strictObject({ center: coordinatesSchema.optional(), plan: planSchema.optional() })
  .transform(({ center, plan }) => {
    if (!plan) return { center };
    const { west, south, east, north } = getBounds(plan.features);
    return {
      center: center ?? { lat: (south + north) / 2, lng: (west + east) / 2 },
      plan: { ...plan, bbox: [west, south, east, north] },
    };
  })
  .prefault({});
