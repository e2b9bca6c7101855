import { type Bounds, boundsAround, boundsContain, MAX_MAP_ITEMS, movedBy } from '@tidyround/core';
import fc from 'fast-check';
import { seedDatabase } from '../../bench/seeding';
import { cellDegrees, windowOver } from '../src/mapGrid';
import { LONDON, times, useServer } from './support';
import { moderatorOf } from './support/hiding';
import { deleted, idsOf, placed, revisited } from './support/spots';

const server = useServer();
const FIJI = { lat: -16.8, lng: 180 };
const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

let ann, everySpot;
const mapOf = ({ west, south, east, north }: Bounds) =>
  ann.get(`/spots?bbox=${[west, south, east, north].map(encodeURIComponent)}`);

beforeAll(async () => {
  await seedDatabase(server.db, 4000, 1, server.clock.now());
  const crowd = await server.crowd(8);
  const moderate = await moderatorOf(server);
  [ann] = crowd;
  // More than one view can hold, 26 m apart on both sides of the 180th meridian.
  await times(360, async n => {
    const user = crowd[n % crowd.length];
    const offset = { north: 26 * (Math.floor(n / 19) - 9), east: 26 * ((n % 19) - 9) };
    const id = await placed(user, movedBy(FIJI, offset));
    if (n % 30 === 0) await deleted(user, id);
    if (n % 30 === 1) await moderate('hide', 'spot', id);
    if (n % 10 === 2) await revisited(user, id, 'cleared');
  });
  everySpot = (await server.db.query('SELECT id, lat, lng, status FROM spots WHERE visible')).rows;
}, 180_000);

it.each([
  { west: -180, south: -90, east: 180, north: 90 },
  { west: 10.0000001, south: -90, east: 10, north: 90 },
])('counts every spot in the world once (from $west°)', async world => {
  const { spots, clusters } = await mapOf(world);

  const isOpen = spot => spot.status === 'has_trash';
  expect(spots.length + total(clusters, 'count')).toBe(everySpot.length);
  expect(spots.filter(isOpen).length + total(clusters, 'open_count')).toBe(
    everySpot.filter(isOpen).length,
  );
});

it('puts each spot of any view in a pin, or in a cluster with true counts', async () => {
  const views = fc
    .record({
      centre: fc.oneof(
        fc.constantFrom(LONDON, FIJI),
        fc.nat(3000).map(n => everySpot[n]),
      ),
      zoom: fc.integer({ min: 30, max: 130 }),
      drift: fc.integer({ min: -9, max: 9 }),
    })
    .map(({ centre, zoom, drift }) => {
      const radiusM = 10 ** (zoom / 20);
      return boundsAround(movedBy(centre, { east: (drift / 10) * radiusM }), radiusM);
    });

  const showsItAll = fc.asyncProperty(views, async view => {
    const { spots, clusters } = await mapOf(view);
    const degrees = cellDegrees(windowOver(view).level);
    const cellOf = ({ lat, lng }) =>
      Math.floor((lat + 90) / degrees) * 1e6 + Math.floor((lng + 180) / degrees);
    const shown = idsOf(spots);
    for (const cluster of clusters) {
      const members = everySpot.filter(spot => cellOf(spot) === cellOf(cluster));
      expect(cluster).toEqual({
        lat: expect.closeTo(total(members, 'lat') / members.length, 5),
        lng: expect.closeTo(total(members, 'lng') / members.length, 5),
        count: members.length,
        open_count: members.filter(spot => spot.status === 'has_trash').length,
      });
      shown.push(...idsOf(members));
    }

    const distinct = new Set(shown);
    expect(spots.length + clusters.length).toBeLessThanOrEqual(MAX_MAP_ITEMS);
    expect(distinct.size).toBe(shown.length);
    expect(spots.filter(spot => !boundsContain(view, spot))).toEqual([]);
    expect(everySpot.filter(spot => boundsContain(view, spot) && !distinct.has(spot.id))).toEqual(
      [],
    );
  });
  await fc.assert(showsItAll, { seed: 7, numRuns: 120, examples: [[boundsAround(FIJI, 300)]] });
});

it('opens clusters into pins as the view closes in, across the 180th meridian too', async () => {
  const wide = await mapOf(boundsAround(FIJI, 300));
  const close = await mapOf(boundsAround(FIJI, 100));

  expect(wide.clusters.length).toBeGreaterThan(3);
  expect(close.clusters).toEqual([]);
  expect(new Set(close.spots.map(spot => Math.sign(spot.lng)))).toEqual(new Set([1, -1]));
});

it('shows each of a few spots on the very same point, at once and however wide the view', async () => {
  const reykjavik = { lat: 64.1466, lng: -21.9426 };
  const first = await placed(ann, reykjavik);
  const second = await placed(ann, { ...reykjavik, different_from: [first] });

  for (const radiusM of [0, 300_000]) {
    const { spots } = await mapOf(boundsAround(reykjavik, radiusM));
    expect(idsOf(spots).sort()).toEqual([first, second].sort());
  }
});
