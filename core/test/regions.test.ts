import { boundsContain, longitudeSpan, regionIdSchema } from '../src';
import { regionById, searchRegions } from '../src/regions';
import { regionOf, rows } from '../src/regions/list';

const first = (text: string) => searchRegions(text)[0];

describe('searching regions', () => {
  test.each([
    ['Chicago', 'Illinois', 'United States', 'Chicago'],
    ['london', 'Greater London', 'United Kingdom', 'London'],
    ['sao paulo', 'São Paulo', 'Brazil', null],
    ['Mumbai', 'Maharashtra', 'India', 'Mumbai'],
    ['  SÃO   PAULO ', 'São Paulo', 'Brazil', null],
    ['lodz', 'Łódź', 'Poland', null],
    ['İSTANBUL', 'Istanbul', 'Türkiye', null],
    ['munchen', 'Bayern', 'Germany', 'München'],
    ['san fran', 'California', 'United States', 'San Francisco'],
    ['saint louis', 'Missouri', 'United States', 'St. Louis'],
    ['hawke’s bay', "Hawke's Bay", 'New Zealand', null],
    ['brighton & hove', 'Brighton and Hove', 'United Kingdom', null],
    ['London, Canada', 'Ontario', 'Canada', 'London'],
    ['portland maine', 'Maine', 'United States', 'Portland'],
    ['wales', 'Cardiff', 'United Kingdom', null],
  ])('"%s" puts %s first', (text, name, country_name, city) => {
    expect(first(text)).toMatchObject({ name, country_name, city });
  });

  test('a country lists its own regions before names that only start the same', () => {
    const countries = searchRegions('india').map(match => match.country_code);
    expect(countries.lastIndexOf('IN')).toBeGreaterThan(30);
    expect(countries.indexOf('US')).toBeGreaterThan(countries.lastIndexOf('IN'));
  });

  test('each region comes once, up to the limit', () => {
    expect(new Set(searchRegions('s').map(match => match.id)).size).toBe(50);
    expect(searchRegions('s', 3)).toHaveLength(3);
  });

  test.each(['', '  ', '.', '.*', '(', '|', '🗑', 'qqqq'])('"%s" finds nothing', text => {
    expect(searchRegions(text)).toEqual([]);
  });
});

describe('the region list', () => {
  test('gives a region by its whole id only', () => {
    const { id } = first('Chicago');
    expect(regionById(id)).toMatchObject({ id, name: 'Illinois', country_code: 'US' });
    expect(regionById(id)).toBe(regionById(id));
    expect(regionById(id.slice(0, -1))).toBeUndefined();
  });

  test('has a usable id, a name of its own and a real frame for every region', () => {
    const regions = rows.map(regionOf);
    const faulty = regions.filter(
      ({ id, name, country_name, bounds }) =>
        !regionIdSchema.safeParse(id).success ||
        !(name && country_name) ||
        !(bounds.south < bounds.north && longitudeSpan(bounds) > 0),
    );
    expect(faulty).toEqual([]);
    expect(new Set(regions.map(({ id }) => id)).size).toBe(rows.length);
    expect(new Set(regions.map(one => one.name + one.country_code)).size).toBe(rows.length);
  });

  test('frames the main land without far-flung islands, but with islands that hold a city', () => {
    expect(first('Tokyo').bounds.south).toBeGreaterThan(35);
    expect(longitudeSpan(first('Alaska').bounds)).toBeLessThan(45);
    expect(boundsContain(first('Hawaii').bounds, { lat: 21.31, lng: -157.86 })).toBe(true);
  });

  test('frames a region across the 180th meridian the short way', () => {
    const { bounds } = first('Chukotka');
    expect(bounds.west).toBeGreaterThan(bounds.east);
    expect(longitudeSpan(bounds)).toBeLessThan(35);
  });
});
