import { longitudeSpan, type Bounds } from '@tidyround/core';
import { PEOPLE_PER_UNIT, UNITS_PER_DEGREE } from '../../core/src/regions/format';
import { searchKey } from '../../core/src/regions/searchKey';
import type { City } from './cities';
import { CITY_ALIASES, COUNTRY_ALIASES, NO_COUNTRY } from './corrections';
import { frameOf } from './frame';
import type { SourceRegion } from './regions';

const english = new Intl.DisplayNames('en', { type: 'region' });

function countryNames(code: string) {
  const name = code === NO_COUNTRY.code ? NO_COUNTRY.name : english.of(code);
  return [name, ...(COUNTRY_ALIASES[code] ?? [])].join(';');
}

/** Rounds outwards, so that the frame still holds the whole region. */
function frameField(bounds: Bounds): string {
  const west = Math.floor(bounds.west * UNITS_PER_DEGREE);
  const south = Math.floor(bounds.south * UNITS_PER_DEGREE);
  const east = Math.ceil((bounds.west + longitudeSpan(bounds)) * UNITS_PER_DEGREE);
  const north = Math.ceil(bounds.north * UNITS_PER_DEGREE);
  return [west, south, east - west, north - south].join(';');
}

function citiesField(cities: City[]): string {
  return cities
    .flatMap(({ name, population }) =>
      [name, CITY_ALIASES[name]]
        .filter(Boolean)
        .map(spelling => `${spelling}:${Math.round(population / PEOPLE_PER_UNIT)}`),
    )
    .join(';');
}

function rowOf({ id, name, countryCode, aliases, shape }: SourceRegion, cities: City[]): string {
  const otherNames = aliases.filter(alias => searchKey(alias) !== searchKey(name));
  const frame = frameField(frameOf(shape, cities));
  return [id, countryCode, frame, [name, ...otherNames].join(';'), citiesField(cities)].join('|');
}

/** The list that the phone carries, in the form that core/src/regions/format.ts describes. */
export function listOf(cities: Map<SourceRegion, City[]>) {
  const codes = [...cities.keys()].map(region => region.countryCode);
  return {
    countries: Object.fromEntries(codes.map(code => [code, countryNames(code)])),
    rows: [...cities].map(([region, own]) => rowOf(region, own)),
  };
}
