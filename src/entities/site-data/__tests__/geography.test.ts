import { getOffset } from '..';

it('gives the distance and direction from London to Paris', () => {
  const offset = getOffset({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

  expect(Math.round(offset.distanceM / 1000)).toBe(344);
  expect(offset.direction).toBe('southEast');
});

it.each([
  ['north', 1, 0],
  ['east', 0, 1],
  ['south', -1, 0],
  ['south', -1, -0.1],
  ['southWest', -1, -1],
  ['west', 0, -1],
  ['northWest', 1, -1],
])('gives %s for lat %d, lng %d', (expectedDirection, lat, lng) => {
  expect(getOffset({ lat: 0, lng: 0 }, { lat, lng }).direction).toBe(expectedDirection);
});

it('takes the short way across the antimeridian', () => {
  const offset = getOffset({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });

  expect([Math.round(offset.distanceM / 1000), offset.direction]).toEqual([111, 'east']);
});
