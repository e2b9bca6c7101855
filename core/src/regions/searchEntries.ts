import { fieldsOf, rows } from './list';
import { searchKey } from './searchKey';

/** One way to find a region: by its name, an alias or one of its cities. */
export interface SearchEntry {
  row: string;
  city: string | null;
  population: number;
  key: string;
  countryKeys: string[];
  /** Every word of the key, the region and the country, each after a space. */
  words: string;
}

function namesIn(row: string) {
  const { names, countryNames, cities } = fieldsOf(row);
  return { row, cities, text: `${names}|${countryNames}|${cities}` };
}

function entriesOf(row: string, cities: string, keys: string): SearchEntry[] {
  const [regionKeys = [], countryKeys = [], cityKeys = []] = keys
    .split('|')
    .map(field => field.split(';').map(key => key.trim()));
  const context = [...regionKeys, ...countryKeys].join(' ');
  const entry = (key: string, city: string | null, population: number): SearchEntry => {
    return { row, city, population, key, countryKeys, words: ` ${key} ${context}` };
  };

  const cityEntries = (cities ? cities.split(';') : []).map((city, index) => {
    const [name = '', population] = city.split(':');
    const [key = ''] = cityKeys[index]?.split(':') ?? [];
    return entry(key.trim(), name, Number(population));
  });
  const population = cityEntries.reduce((sum, city) => sum + city.population, 0);
  return regionKeys.map(key => entry(key, null, population)).concat(cityEntries);
}

function buildEntries(): SearchEntry[] {
  const regions = rows.map(namesIn);
  // One call for all the names: on a phone, each call to normalize() leaves JavaScript.
  const keys = searchKey(regions.map(region => region.text).join('#')).split('#');
  return regions
    .flatMap(({ row, cities }, index) => entriesOf(row, cities, keys[index] ?? ''))
    .sort((a, b) => b.population - a.population || Number(!b.city) - Number(!a.city));
}

let entries: SearchEntry[] | undefined;

/** The most populous first. Built on first use. */
export function searchEntries(): SearchEntry[] {
  entries ??= buildEntries();
  return entries;
}
