import { wrapLongitude, type Bounds } from '../geo';
import type { Region } from '../schemas/places';
import { UNITS_PER_DEGREE } from './format';
import list from './list.json';

export interface ListedRegion extends Region {
  country_name: string;
  /** Frames the region's main land, without its far-flung islands. */
  bounds: Bounds;
}

const countries: Record<string, string> = list.countries;

export const rows: readonly string[] = list.rows;

export function fieldsOf(row: string) {
  const [id = '', countryCode = '', frame = '', names = '', cities = ''] = row.split('|');
  return { id, countryCode, countryNames: countries[countryCode] ?? '', frame, names, cities };
}

function boundsOf(frame: string): Bounds {
  const [west = 0, south = 0, width = 0, height = 0] = frame.split(';').map(Number);
  return {
    west: west / UNITS_PER_DEGREE,
    south: south / UNITS_PER_DEGREE,
    east: wrapLongitude((west + width) / UNITS_PER_DEGREE),
    north: (south + height) / UNITS_PER_DEGREE,
  };
}

const withoutAliases = (names: string) => names.replace(/;.*/, '');

export function regionOf(row: string): ListedRegion {
  const { id, countryCode, countryNames, frame, names } = fieldsOf(row);
  return {
    id,
    name: withoutAliases(names),
    country_code: countryCode,
    country_name: withoutAliases(countryNames),
    bounds: boundsOf(frame),
  };
}

const lookedUp = new Map<string, ListedRegion>();

/** Gives the same object each time, so it is safe in a hook's dependencies. */
export function regionById(id: string): ListedRegion | undefined {
  if (!lookedUp.has(id)) {
    const start = `${id}|`;
    const row = rows.find(candidate => candidate.startsWith(start));
    if (row) lookedUp.set(id, regionOf(row));
  }
  return lookedUp.get(id);
}
