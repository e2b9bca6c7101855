import { movedBy } from '@tidyround/core';
import { regionOf, rows } from '../../core/src/regions/list';
import { loadRegions } from '../src/services/regions';
import { bodyOf, useServer } from './support';

const server = useServer();
let ann;

beforeAll(async () => {
  ann = await server.signUp('ann');
});

const lookUp = point => ann.send('GET', `/regions/at?point=${point}`);

test.each([
  ['Chicago', '41.88,-87.63', 'Illinois', 'US'],
  ['Camden', '51.54,-0.14', 'Greater London', 'GB'],
  ['Croydon', '51.37,-0.1', 'Greater London', 'GB'],
  ['the National Mall', '38.889,-77.023', 'District of Columbia', 'US'],
  ['the end of Brighton Pier', '50.815,-0.137', 'Brighton and Hove', 'GB'],
  ['Koh Tao, which the data lacks', '10.0956,99.8404', 'Surat Thani', 'TH'],
  ['Taveuni from the east', '-16.8,180', 'Northern', 'FJ'],
  ['Taveuni from the west', '-16.8,-180', 'Northern', 'FJ'],
  ['Simferopol', '44.95,34.1', 'Crimea', 'UA'],
  ['the South Pole', '-90,0', 'Antarctica', 'AQ'],
])('%s has a region', async (_, point, name, country_code) => {
  expect(bodyOf(await lookUp(point), 200).region).toMatchObject({ name, country_code });
});

test.each(['30,-40', '0,0', '90,0'])('%s is mid-ocean', async point => {
  expect(bodyOf(await lookUp(point), 422).error.code).toBe('outside_regions');
});

test('coastal waters end 50 km out', async () => {
  const { rows: capes } = await server.db.query(
    `SELECT ST_Y(geom) AS lat, ST_X(geom) AS lng FROM regions, ST_DumpPoints(polygon)
     WHERE name = 'Western Cape' AND ST_X(geom) < 30 ORDER BY lat LIMIT 1`,
  );
  const statusAt = async metresOut => {
    const { lat, lng } = movedBy(capes[0], { north: -metresOut });
    return (await lookUp(`${lat},${lng}`)).status;
  };
  expect([await statusAt(49_900), await statusAt(50_100)]).toEqual([200, 422]);
});

test.each(['', '51.5', '91,0', '0,181', 'London'])('"%s" is no point', async point => {
  expect(bodyOf(await lookUp(point), 400).error.message).toMatch(/^point/);
});

test("the phone's list and the server hold the same regions, each with some land", async () => {
  const { rows: loaded } = await server.db.query(
    'SELECT id, name, country_code FROM regions WHERE id IN (SELECT region_id FROM region_pieces)',
  );
  const lines = regions => regions.map(one => `${one.id} ${one.country_code} ${one.name}`).sort();
  expect(lines(loaded)).toEqual(lines(rows.map(regionOf)));
});

test('loading again, even twice at once, rewrites nothing', async () => {
  const lastWrites = async () =>
    (await server.db.query('SELECT xmin::text, count(*) FROM region_pieces GROUP BY 1')).rows;
  const before = await lastWrites();
  await Promise.all([loadRegions(server.db), loadRegions(server.db)]);
  expect(await lastWrites()).toEqual(before);
});
