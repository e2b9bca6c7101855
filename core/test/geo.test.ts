import fc from 'fast-check';
import {
  bearingBetween,
  boundsAround,
  boundsContain,
  centreOf,
  longitudeSpan,
  metresBetween,
  movedBy,
  wrapLongitude,
} from '../src';

const SEEDED = { seed: 25, numRuns: 500 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({
  lat: fc.integer({ min: -84_000, max: 84_000 }).map(n => n / 1000),
  lng: fc.oneof(between(-180, 180), fc.constantFrom(179.99995, -179.99995, 180)),
});

// The last two columns are where PostGIS's ST_Project puts the second point.
test.each([
  [-16.8, 179.9999, 24.9, 90, -16.7999999999, -179.9998664124],
  [-16.8, 179.9999, 25.1, 90, -16.7999999999, -179.9998645362],
  [0, 30, 24.9, 0, 0.000225188, 30.0],
  [0, 30, 25.1, 0, 0.0002269967, 30.0],
  [0, 30, 24.9, 90, 0.0, 30.0002236805],
  [0, 30, 25.1, 90, 0.0, 30.0002254771],
  [70, 25, 24.9, 0, 70.0002231942, 25.0],
  [70, 25, 25.1, 0, 70.0002249869, 25.0],
  [70, 25, 24.9, 225, 69.9998421773, 24.9995389259],
  [70, 25, 25.1, 225, 69.9998409096, 24.9995352225],
])('from %d, %d, %d m at %d° measures as in PostGIS', (lat, lng, metres, bearing, toLat, toLng) => {
  const to = { lat: toLat, lng: toLng };
  expect(metresBetween({ lat, lng }, to)).toBeCloseTo(metres, 3);
  expect(bearingBetween({ lat, lng }, to)).toBeCloseTo(bearing, 1);
});

test('long distances follow the globe', () => {
  const londonToSydney = metresBetween(
    { lat: 51.5074, lng: -0.1278 },
    { lat: -33.8688, lng: 151.2093 },
  );
  expect(londonToSydney / 17_000_000).toBeCloseTo(1, 2);
});

test.each([
  [180, 180],
  [181, -179],
  [-181, 179],
  [725, 5],
])('longitude %d wraps to %d', (lng, wrapped) => {
  expect(wrapLongitude(lng)).toBe(wrapped);
});

test('a box across the 180th meridian holds both sides and nothing between', () => {
  const box = { west: 179, south: -17, east: -177, north: -16 };
  const holds = lng => boundsContain(box, { lat: -16.5, lng });
  expect([179.9999, -179.9999, 0, 178].map(holds)).toEqual([true, true, false, false]);
  expect(longitudeSpan(box)).toBe(4);
  expect(centreOf(box)).toEqual({ lat: -16.5, lng: -179 });
});

test('a short walk measures the same there and back, to a centimetre', () => {
  fc.assert(
    fc.property(anywhere, between(-100, 100), between(-100, 100), (from, north, east) => {
      const to = movedBy(from, { north, east });
      expect(Math.abs(metresBetween(from, to) - Math.hypot(north, east))).toBeLessThan(0.01);
      expect(metresBetween(to, from)).toBeCloseTo(metresBetween(from, to), 6);
    }),
    SEEDED,
  );
});

test('the box around a point holds its circle and is centred on it', () => {
  fc.assert(
    fc.property(anywhere, between(1, 5000), between(0, 2 * Math.PI), (centre, radius, angle) => {
      const box = boundsAround(centre, radius);
      const at = share =>
        movedBy(centre, {
          north: share * radius * Math.cos(angle),
          east: share * radius * Math.sin(angle),
        });
      expect(boundsContain(box, at(0.999))).toBe(true);
      expect(boundsContain(box, at(1.5))).toBe(false);
      expect(metresBetween(centreOf(box), centre)).toBeLessThan(0.01);
    }),
    SEEDED,
  );
});

test('at a pole the box takes in every longitude', () => {
  const box = boundsAround({ lat: -90, lng: 10 }, 100);
  expect(box).toMatchObject({ west: -180, south: -90, east: 180 });
});
