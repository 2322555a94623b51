import { expect, it } from 'vitest';
import { loneWorkerSchema } from '../src/site/sections/loneWorker.js';
import { mapSchema } from '../src/site/sections/map.js';
import { createTestSystem } from './support/testSystem.js';

const ACCESS_POINT = { room: 'Boiler room', lat: 47.4, lng: 8.5 };

function createPlan(end: [number, number], properties = {}) {
  const start: [number, number] = [8, 47];
  const geometry = { type: 'LineString' as const, coordinates: [start, end] };
  return { type: 'FeatureCollection' as const, features: [{ geometry, properties }] };
}

it.each(['02-4B-4C-00-00-01', '024b.4c00.0001', ' 024B4C000001 '])('accepts bssid %j', bssid => {
  const { accessPoints } = loneWorkerSchema.parse({ accessPoints: [{ ...ACCESS_POINT, bssid }] });

  expect(accessPoints[0]?.bssid).toBe('02:4b:4c:00:00:01');
});

it('refuses one bssid in two notations', () => {
  const accessPoints = ['024b4c000001', '02:4B:4C:00:00:01'].map(bssid => ({
    ...ACCESS_POINT,
    bssid,
  }));

  expect(() => loneWorkerSchema.parse({ accessPoints })).toThrow('listed twice');
});

it('refuses a grace time above 60 s', () => {
  expect(loneWorkerSchema.safeParse({ graceSec: 61 }).success).toBe(false);
});

it('refuses a plan in projected coordinates', () => {
  expect(() => mapSchema.parse({ plan: createPlan([2_683_000, 1_248_000]) })).toThrow('WGS 84');
});

async function requestSiteMap(plan: ReturnType<typeof createPlan>) {
  const system = await createTestSystem({ site: { map: { plan } } });
  const { token } = await system.addSignedInUser();
  return system.request(token).get('/site-map').expect(200);
}

it("serves the plan's bounds and centre", async () => {
  const { body } = await requestSiteMap(createPlan([9, 48]));

  expect(body).toMatchObject({ center: { lat: 47.5, lng: 8.5 }, plan: { bbox: [8, 47, 9, 48] } });
});

it('serves only the properties that the map draws', async () => {
  const { body } = await requestSiteMap(
    createPlan([9, 48], { name: 'Plant', level: '-1', doorCode: '1234' }),
  );

  expect(body.plan.features[0].properties).toEqual({ name: 'Plant', level: -1 });
});

it('serves defaults for a site file without the two sections', async () => {
  const system = await createTestSystem();
  const { token } = await system.addSignedInUser();

  await system.request(token).get('/site-map').expect(200, {});
  await system.request(token).get('/lone-worker/settings').expect(200, {
    graceSec: 60,
    maxIntervalMin: 60,
    positionRetentionHours: 24,
    accessPoints: [],
  });
});
