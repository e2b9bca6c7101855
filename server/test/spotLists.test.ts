import { HOUR_MS, movedBy } from '@tidyround/core';
import { bodyOf, LONDON, outcomeOf, times, useServer } from './support';
import { allPages, idsOf, placed, revisited } from './support/spots';

const server = useServer();
const NEAR = `/spots?near=${LONDON.lat},${LONDON.lng}`;
const sorted = (ids: string[]) => ids.toSorted();

let ann, bob, ids, inRegion;
beforeAll(async () => {
  [ann, bob] = await server.crowd(2);
  // A spiral out to 7 km, and then a pile on one point that the first page's end cuts through.
  const pointAt = (metres: number) =>
    movedBy(LONDON, { north: metres * Math.cos(metres), east: metres * Math.sin(metres) });
  ids = await times(110, n => placed(ann, { ...pointAt(64 * n), waited_s: 60 * (n % 7) }));
  for (let count = 0; count < 12; count++) {
    ids.push(await placed(ann, { ...pointAt(64 * 45), different_from: ids }));
  }
  inRegion = `/spots?region=${(await ann.get(`/spots/${ids[0]}`)).spot.region_id}`;
});

async function byGeography(radiusM: number) {
  const { rows } = await server.db.query(
    `SELECT id, metres FROM spots,
       ST_Distance(ST_Point(lng, lat)::geography, ST_Point($2, $1)::geography) metres
     WHERE metres <= $3 ORDER BY metres, id`,
    [LONDON.lat, LONDON.lng, radiusM],
  );
  return rows.map(({ id, metres }) => ({ id, distance_m: expect.closeTo(metres, 3) }));
}

describe('Nearby', () => {
  it.each([
    ['', 5000],
    ['&r=3000', 3000],
    ['&r=25', 25],
    ['&r=1e-320', 0],
  ])('lists what PostGIS finds, in its order and at its distances (%s)', async (query, radiusM) => {
    expect(await allPages(bob, NEAR + query)).toMatchObject(await byGeography(radiusM));
  });

  it('reaches across the 180th meridian', async () => {
    const west = await placed(ann, { lat: -16.8, lng: 179.99 });
    const east = await placed(ann, { lat: -16.8, lng: -179.998 });

    expect(idsOf((await bob.get('/spots?near=-16.8,179.999')).spots)).toEqual([east, west]);
    expect(idsOf((await bob.get('/spots?near=-16.8,-180')).spots)).toEqual([east, west]);
  });
});

it('lists a region by latest update', async () => {
  const spots = await allPages(bob, inRegion);

  const updatedAt = spots.map(spot => spot.last_update_at);
  expect(sorted(idsOf(spots))).toEqual(sorted(ids));
  expect(updatedAt).toEqual(sorted(updatedAt).reverse());
});

it('filters both lists by status and by what the reader saved', async () => {
  const [cleared, saved, both] = ids;
  await Promise.all([cleared, both].map(id => revisited(ann, id, 'cleared')));
  await Promise.all([saved, both].map(id => bob.send('PUT', `/saved/${id}`)));

  for (const list of [NEAR, inRegion]) {
    const found = async query => sorted(idsOf((await bob.get(`${list}&${query}`)).spots));
    expect(await found('status=cleared&saved=false')).toEqual(sorted([cleared, both]));
    expect(await found('saved=true')).toEqual(sorted([saved, both]));
    expect(await found('saved=true&status=has_trash')).toEqual([saved]);
  }
});

it('lists saved spots with the longest unchecked first, for their saver alone', async () => {
  const [cat] = await server.crowd(1);
  const [fresh, stale, dropped] = [ids[7], ids[13], ids[10]];
  for (const id of [fresh, stale, dropped, stale])
    bodyOf(await cat.send('PUT', `/saved/${id}`), 204);
  bodyOf(await cat.send('DELETE', `/saved/${dropped}`), 204);

  expect(idsOf((await cat.get('/saved')).spots)).toEqual([stale, fresh]);
  expect((await cat.get(`/spots/${stale}`)).saved).toBe(true);
  expect((await ann.get(`/spots/${stale}`)).saved).toBe(false);
  expect(outcomeOf(await cat.send('PUT', `/saved/${cat.id}`))).toBe('not_found');
});

it('neither repeats nor skips an unchanged spot while others are updated between pages', async () => {
  const [reader] = await server.crowd(1);
  await Promise.all(ids.map(id => reader.send('PUT', `/saved/${id}`)));

  for (const [turn, list] of [NEAR, inRegion, '/saved'].entries()) {
    const before = idsOf(await allPages(reader, list));
    const changing = before.filter((_, index) => index % 20 === turn);
    const unchanged = (listed: string[]) => listed.filter(id => !changing.includes(id));

    const during = await allPages(reader, list, async () => {
      server.clock.advance(HOUR_MS);
      await Promise.all(changing.map(id => revisited(ann, id, 'unchanged')));
    });

    expect(unchanged(idsOf(during))).toEqual(unchanged(before));
  }
});

it("refuses another list's cursor", async () => {
  const { next_cursor } = await bob.get(NEAR);

  const { error } = bodyOf(await bob.send('GET', `${inRegion}&cursor=${next_cursor}`), 400);
  expect(error.message).toMatch(/^cursor:/);
});
