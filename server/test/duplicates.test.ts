import { randomUUID } from 'node:crypto';
import { bodyOf, outcomeOf, tally, times, useServer } from './support';
import { moderatorOf } from './support/hiding';
import { deleted, freePlace, idsOf, placed, revisited, withPhoto } from './support/spots';

const server = useServer();

let ann, bob;
beforeAll(async () => {
  [ann, bob] = await server.crowd(2);
});

/** Measured by PostGIS's geography type, and so apart from the server's own arithmetic. */
async function away({ lat, lng }, metres: number, bearing = 90) {
  const { rows } = await server.db.query(
    `SELECT ST_Y(moved::geometry) AS lat, ST_X(moved::geometry) AS lng
     FROM ST_Project(ST_Point($2, $1)::geography, $3::float8, radians($4)) moved`,
    [lat, lng, metres, bearing],
  );
  return rows[0];
}

const PLACES = {
  'on the equator': { lat: 0, lng: 32.5 },
  'at 70° north': { lat: 70, lng: 25 },
  'on the 180th meridian': { lat: -16.8, lng: 179.9999 },
};

describe('the 25 m rule', () => {
  it.each(Object.entries({ ...PLACES, 'across the South Pole': { lat: -89.9999, lng: 10 } }))(
    'tells 24.9 m from 25.1 m %s',
    async (_, point) => {
      const id = await placed(ann, point);

      for (const bearing of [0, 45, 90, 180, 270]) {
        const { spots } = bodyOf(await bob.place(await away(point, 24.9, bearing)), 409);
        expect(spots).toMatchObject([{ id, distance_m: expect.closeTo(24.9, 3) }]);
        await deleted(bob, await placed(bob, await away(point, 25.1, bearing)));
      }
      await deleted(ann, id);
    },
  );

  it('ignores a border between regions', async () => {
    const { rows } = await server.db.query(
      `SELECT ST_Y(edge) AS lat, ST_X(edge) AS lng FROM regions,
         ST_ClosestPoint(ST_Boundary(polygon), ST_Point(-106, 41, 4326)) edge
       WHERE name = 'Colorado'`,
    );
    const [south, north] = [await away(rows[0], 10, 180), await away(rows[0], 10, 0)];
    const first = bodyOf(await ann.place(south), 201).spot;

    expect(idsOf(bodyOf(await bob.place(north), 409).spots)).toEqual([first.id]);
    const second = bodyOf(await bob.place(north, { different_from: [first.id] }), 201).spot;
    expect(second.region_id).not.toBe(first.region_id);
  });

  it('counts a cleared spot, and not a hidden one', async () => {
    const moderate = await moderatorOf(server);
    const point = freePlace();
    const id = await placed(ann, point);

    await revisited(ann, id, 'cleared');
    expect(outcomeOf(await bob.place(point))).toBe('duplicate_spot');
    await moderate('hide', 'spot', id);
    expect(outcomeOf(await bob.place(point))).toBe(201);
  });

  it.each(Object.entries(PLACES))('makes one spot of twenty sent at once %s', async (_, point) => {
    const crowd = await server.crowd(20);
    const points = await times(20, index => away(point, 12, index * 18));

    const replies = await times(20, index => crowd[index].place(points[index]));

    expect(tally(replies)).toEqual({ 201: 1, duplicate_spot: 19 });
  });
});

describe('"It\'s a different place"', () => {
  it('covers only the spots that were shown, which come nearest first', async () => {
    const point = freePlace();
    const seen = await placed(ann, await away(point, 20, 0));
    const unseen = await placed(ann, await away(point, 10, 180));

    const askedAgain = await bob.place(point, { different_from: [seen] });

    expect(idsOf(bodyOf(askedAgain, 409).spots)).toEqual([unseen, seen]);
    const different_from = [seen, unseen.toUpperCase()];
    expect(outcomeOf(await bob.place(point, { different_from }))).toBe(201);
  });
});

it('lets a refused report become an update, with the same id and the same upload', async () => {
  const point = freePlace();
  const spotId = await placed(ann, point);
  const report = { id: randomUUID(), text: 'Cans all over', ...(await withPhoto(bob)) };
  bodyOf(await bob.place(point, report), 409);

  expect((await revisited(bob, spotId, 'has_trash', report)).update).toMatchObject(report);
});

it('takes a spot in coastal waters, and none in the open sea', async () => {
  expect(outcomeOf(await ann.place({ lat: 10.0956, lng: 99.8404 }))).toBe(201);
  expect(outcomeOf(await ann.place({ lat: 35, lng: -40 }))).toBe('outside_regions');
});
